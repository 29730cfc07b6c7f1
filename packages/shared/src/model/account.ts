import { z } from 'zod';
import { timeZoneSchema } from '../time/zones';
import { LIMITS } from './limits';
import { countSchema, idSchema, wallTimeSchema } from './primitives';

export const REMINDER_MINUTES = [30, 60, 120, 180] as const;
export const FOLLOW_COLORS = [
  'cyan',
  'green',
  'yellow',
  'orange',
  'red',
  'pink',
  'violet',
  'blue',
] as const;

export const followSettingsSchema = z.strictObject({
  sortOrder: z.int().min(0).max(1_000_000),
  alertScore: z.boolean(),
  alertChange: z.boolean(),
  alertSchedule: z.boolean(),
  alertReminder: z.boolean(),
  reminderMinutes: z.literal(REMINDER_MINUTES),
  label: z.string().max(LIMITS.labelLength).nullable(),
  color: z.enum(FOLLOW_COLORS).nullable(),
});
export type FollowSettings = z.infer<typeof followSettingsSchema>;

export const DEFAULT_FOLLOW_SETTINGS: FollowSettings = {
  sortOrder: 0,
  alertScore: false,
  alertChange: false,
  alertSchedule: false,
  alertReminder: false,
  reminderMinutes: 120,
  label: null,
  color: null,
};

export const ALERT_SETTINGS = [
  'alertScore',
  'alertChange',
  'alertSchedule',
  'alertReminder',
] as const;
export type AlertSetting = (typeof ALERT_SETTINGS)[number];

export const followSchema = z.object({
  ...followSettingsSchema.shape,
  teamId: idSchema,
  /** Epoch milliseconds, like every edit timestamp. */
  addedAt: countSchema,
  /** The timestamp of the last update to each setting. */
  editedAt: z.partialRecord(followSettingsSchema.keyof(), countSchema),
});
export type Follow = z.infer<typeof followSchema>;

const editFields = { teamId: idSchema, at: countSchema };
export const followEditSchema = z.discriminatedUnion('type', [
  z.strictObject({
    type: z.literal('add'),
    ...editFields,
    settings: followSettingsSchema.partial(),
  }),
  z.strictObject({
    type: z.literal('update'),
    ...editFields,
    settings: followSettingsSchema.partial(),
  }),
  z.strictObject({ type: z.literal('remove'), ...editFields }),
]);
export type FollowEdit = z.infer<typeof followEditSchema>;

export const followsRequestSchema = z.strictObject({
  edits: z.array(followEditSchema).max(LIMITS.editsPerRequest),
});

export const quietHoursSchema = z
  .object({ quietOn: z.boolean(), quietStart: wallTimeSchema, quietEnd: wallTimeSchema })
  .refine(({ quietStart, quietEnd }) => quietStart !== quietEnd, {
    path: ['quietEnd'],
    message: 'Start and end must be different times.',
  });
export type QuietHours = z.infer<typeof quietHoursSchema>;

export const DEFAULT_QUIET_HOURS: QuietHours = {
  quietOn: false,
  quietStart: '22:00',
  quietEnd: '07:00',
};

export const quietHoursEditSchema = z.strictObject({ value: quietHoursSchema, at: countSchema });

export const accountRequestSchema = z.strictObject({
  timeZone: timeZoneSchema.optional(),
  quietHours: quietHoursEditSchema.optional(),
});
export type AccountRequest = z.infer<typeof accountRequestSchema>;

export const providerSchema = z.enum(['APPLE', 'GOOGLE', 'EMAIL']);
export type Provider = z.infer<typeof providerSchema>;

/** Maps a Firebase provider ID. The e-mail link signs in as `password`. */
export function toProvider(firebaseProviderId: string | null | undefined): Provider {
  if (firebaseProviderId === 'apple.com') return 'APPLE';
  return firebaseProviderId === 'google.com' ? 'GOOGLE' : 'EMAIL';
}

export const accountSchema = z.object({
  user: z.object({
    id: z.string(),
    email: z.string().nullable(),
    provider: providerSchema,
    timeZone: timeZoneSchema,
    ...quietHoursSchema.shape,
  }),
  follows: z.array(followSchema),
  /** The newest edit timestamp in the account. A device stamps its next edit later than this. */
  latestEditAt: countSchema,
});
export type Account = z.infer<typeof accountSchema>;

export const deviceTokenSchema = z.strictObject({
  token: z.string().regex(/^[\w:.-]{8,1024}$/, 'must be a device push token'),
  platform: z.enum(['ios', 'android']),
  /** APNs rejects a token that is sent to the other environment. */
  environment: z.enum(['production', 'sandbox']).default('production'),
});
export type DeviceToken = z.infer<typeof deviceTokenSchema>;

export const oauthProviderSchema = z.enum(['apple', 'google']);
export type OAuthProviderName = z.infer<typeof oauthProviderSchema>;

export const oauthTokensSchema = z.object({
  idToken: z.string(),
  authorizationCode: z.string().nullable(),
});
export type OAuthTokens = z.infer<typeof oauthTokensSchema>;

export const calendarLinkSchema = z.object({ url: z.string().nullable() });

export const errorResponseSchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});
