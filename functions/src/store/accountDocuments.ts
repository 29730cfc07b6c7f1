import {
  DEFAULT_FOLLOW_SETTINGS,
  DEFAULT_QUIET_HOURS,
  deviceTokenSchema,
  followSchema,
  oauthProviderSchema,
  oauthTokensSchema,
  providerSchema,
  timeZoneSchema,
} from '@cutline/shared';
import { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';

const DEFAULT_TIME_ZONE = 'America/New_York';

/** The owner can write this document directly, so every field tolerates being absent. */
export const userDocumentSchema = z.object({
  email: z.string().nullable().default(null),
  provider: providerSchema.default('EMAIL'),
  timeZone: timeZoneSchema.catch(DEFAULT_TIME_ZONE),
  quietOn: z.boolean().default(DEFAULT_QUIET_HOURS.quietOn),
  quietStart: z.string().default(DEFAULT_QUIET_HOURS.quietStart),
  quietEnd: z.string().default(DEFAULT_QUIET_HOURS.quietEnd),
  quietHoursEditedAt: z.number().default(0),
  followsRemovedAt: z.record(z.string(), z.number()).default({}),
});
export type UserDocument = z.infer<typeof userDocumentSchema>;

export const followDocumentSchema = z.preprocess(
  (fields: object) => ({ ...DEFAULT_FOLLOW_SETTINGS, addedAt: 0, editedAt: {}, ...fields }),
  followSchema.extend({ label: followSchema.shape.label.catch(null) }),
);

export const devicesDocumentSchema = z.object({
  devices: z.array(deviceTokenSchema.extend({ updatedAt: z.number() })),
  /** Repeats the tokens of `devices`, so that a query can find a token's owner. */
  tokens: z.array(z.string()),
});
export type Device = z.infer<typeof devicesDocumentSchema>['devices'][number];

export const shareLinkDocumentSchema = z.object({
  teamIds: z.array(z.string()),
  createdBy: z.string(),
  createdAt: z.number(),
  revoked: z.boolean(),
  expiresAt: z.instanceof(Timestamp),
});
export type ShareLinkDocument = z.infer<typeof shareLinkDocumentSchema>;

export const calendarLinkDocumentSchema = z.object({ token: z.string() });

export const signInSessionDocumentSchema = z.object({
  provider: oauthProviderSchema,
  appState: z.string(),
  codeChallenge: z.string(),
  nonce: z.string(),
  /** Null until the provider has called back. */
  tokens: oauthTokensSchema.nullable(),
  expiresAt: z.instanceof(Timestamp),
});
export type SignInSession = z.infer<typeof signInSessionDocumentSchema>;

export const rateLimitDocumentSchema = z.object({
  count: z.number(),
  expiresAt: z.instanceof(Timestamp),
});
