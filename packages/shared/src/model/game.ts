import { z } from 'zod';
import { timeZoneSchema } from '../time/zones';
import { calendarDateSchema, countSchema, idSchema, instantSchema } from './primitives';

export const venueSchema = z.object({
  id: idSchema,
  name: z.string(),
  address: z.string().nullable(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  /** False for a ZIP or city centroid, which is good for weather and wrong for directions. */
  hasExactCoordinates: z.boolean(),
  timeZone: timeZoneSchema.nullable(),
});
export type Venue = z.infer<typeof venueSchema>;

export const gameSchema = z.object({
  id: idSchema,
  competition: z.enum(['LEAGUE', 'TOURNAMENT']),
  conferenceId: idSchema.nullable(),
  eventId: idSchema.nullable(),
  eventName: z.string().nullable(),
  /** The tournament group or round, such as "Group A" or "Final". */
  stage: z.string().nullable(),
  homeTeamId: idSchema.nullable(),
  awayTeamId: idSchema.nullable(),
  homeName: z.string(),
  awayName: z.string(),
  homeCrestUrl: z.string().nullable(),
  awayCrestUrl: z.string().nullable(),
  /** Null while the time is TBD. */
  kickoffUtc: instantSchema.nullable(),
  /** The calendar date at the field. Null while the date is TBD. */
  localDate: calendarDateSchema.nullable(),
  timeZone: timeZoneSchema.nullable(),
  venueId: idSchema.nullable(),
  venueName: z.string().nullable(),
  fieldLabel: z.string().nullable(),
  status: z.enum(['SCHEDULED', 'LIVE', 'FINAL', 'POSTPONED', 'CANCELLED']),
  homeScore: countSchema.nullable(),
  awayScore: countSchema.nullable(),
  homeShootout: countSchema.nullable(),
  awayShootout: countSchema.nullable(),
  updatedAt: instantSchema,
});
export type Game = z.infer<typeof gameSchema>;
export type GameStatus = Game['status'];

/** The fields of a game that standings depend on. */
export interface Fixture {
  id: string;
  competition: Game['competition'];
  status: GameStatus;
  homeTeamId: string | null;
  awayTeamId: string | null;
  homeScore?: number | null;
  awayScore?: number | null;
}

export const SIDES = ['home', 'away'] as const;
export type Side = (typeof SIDES)[number];

export const outcomeSchema = z.enum(['HOME', 'DRAW', 'AWAY']);
export type Outcome = z.infer<typeof outcomeSchema>;

/**
 * `oldValue` and `newValue` by kind. TIME: an instant, a date (time TBD) or "" (date TBD).
 * FIELD: the display text or "". SCORE: "2-1" or "". STATUS: a `GameStatus`.
 */
export const gameChangeSchema = z.object({
  id: z.string(),
  gameId: idSchema,
  kind: z.enum(['TIME', 'FIELD', 'SCORE', 'STATUS']),
  oldValue: z.string(),
  newValue: z.string(),
  at: instantSchema,
});
export type GameChange = z.infer<typeof gameChangeSchema>;
