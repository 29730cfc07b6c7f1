import {
  conferenceSchema,
  eventDetailSchema,
  eventSchema,
  gameChangeSchema,
  gameSchema,
  idSchema,
  standingsSchema,
  teamOverviewSchema,
  teamSchema,
  venueSchema,
} from '@cutline/shared';
import { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';
import { platformSchema, sourceSpecSchema } from '../feeds/sourceSpecs';
import { bytesSchema } from './payload';

const gameListsShape = {
  games: z.array(gameSchema),
  venues: z.array(venueSchema),
  changes: z.array(gameChangeSchema),
};
/** Games that left the feed. They are hidden, and kept in case they return. */
const withdrawnShape = { withdrawnGames: z.array(gameSchema) };

export const snapshotSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('conference'),
    ...gameListsShape,
    ...withdrawnShape,
    standings: standingsSchema.omit({ checkedAt: true }),
    listedTeamIds: z.array(idSchema).nullable(),
  }),
  z.object({ kind: z.literal('event'), ...eventDetailSchema.shape, ...withdrawnShape }),
]);
/** Everything stored for one conference or event. */
export type Snapshot = z.infer<typeof snapshotSchema>;
export type ConferenceSnapshot = Extract<Snapshot, { kind: 'conference' }>;
export type EventSnapshot = Extract<Snapshot, { kind: 'event' }>;

export const teamSliceSchema = z.object({
  ...gameListsShape,
  event: eventSchema.nullable(),
  conference: conferenceSchema.nullable(),
  /** Null in an event, and for a visitor from another conference. */
  membership: teamOverviewSchema
    .pick({ team: true, standing: true, leagueRank: true })
    .extend({ isListed: z.boolean() })
    .nullable(),
  isRetired: z.boolean(),
});
/** One team's part of one snapshot. */
export type TeamSlice = z.infer<typeof teamSliceSchema>;

export const catalogEntrySchema = z.object({
  conference: conferenceSchema,
  teams: z.array(teamSchema),
});
export type CatalogEntry = z.infer<typeof catalogEntrySchema>;

export const snapshotDocumentSchema = z.object({
  payload: bytesSchema,
  /** When the next reminder for one of the snapshot's games is due. */
  reminderDueAt: z.number().nullable(),
});

export const teamDocumentSchema = z.object({
  /** `TeamSlice` payloads by source ID. */
  slices: z.record(z.string(), bytesSchema).default({}),
  requestedAt: z.number().default(0),
});
export type TeamDocument = z.infer<typeof teamDocumentSchema>;

export const venueDocumentSchema = z.object({
  venue: venueSchema,
  /** The lookup key under which other venues can reuse these coordinates. */
  matchKey: z.string().nullable(),
  /** Estimated kickoffs of unplayed games, by source ID. */
  kickoffs: z.record(z.string(), z.array(z.number())),
});

/** `payload` is null once the conference has left the catalog. */
export const catalogEntryDocumentSchema = z.object({
  payload: bytesSchema.nullable(),
  updatedAt: z.instanceof(Timestamp),
});

export const catalogDocumentSchema = z.object({
  payload: bytesSchema,
  version: z.string(),
  newestEntryAt: z.instanceof(Timestamp),
});

export const sourceDocumentSchema = z.object({
  spec: sourceSpecSchema,
  platform: platformSchema,
  parentId: z.string().nullable(),
  isRetired: z.boolean(),
  dueAt: z.number().nullable(),
  leaseUntil: z.number().default(0),
  /** The digest of the last imported content. Null forces the next poll to import. */
  fingerprint: z.string().nullable().default(null),
  checkedAt: z.number().nullable().default(null),
  failureCount: z.number().default(0),
  lastError: z.string().nullable().default(null),
  skippedRows: z.array(z.string()).default([]),
  tableMismatches: z.array(z.string()).default([]),
  teamIds: z.array(z.string()).default([]),
  pendingKickoffs: z.array(z.number()).default([]),
  /** When a device last asked for one of the source's teams. */
  requestedAt: z.number().default(0),
  /** Incremented when another source changes this one's table. It is part of `fingerprint`. */
  invalidationCount: z.number().default(0),
});
export type SourceDocument = z.infer<typeof sourceDocumentSchema>;

/** `resumeAt` is null when only the operator can resume polling. */
export const feedPauseDocumentSchema = z.object({
  reason: z.string(),
  resumeAt: z.number().nullable(),
});

export const forecastDocumentSchema = z.object({
  payload: bytesSchema.nullable(),
  fetchedAt: z.number(),
  /** No provider call starts before this time. It is both the refresh lease and the failure backoff. */
  lockedUntil: z.number(),
  isRefreshing: z.boolean(),
  expiresAt: z.instanceof(Timestamp),
});
export type ForecastDocument = z.infer<typeof forecastDocumentSchema>;
