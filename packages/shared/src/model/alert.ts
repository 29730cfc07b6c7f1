import { z } from 'zod';
import { idSchema, instantSchema } from './primitives';

export const ANDROID_CHANNEL_ID = 'team-alerts';

const alertKindSchema = z.enum(['SCORE', 'CHANGE', 'SCHEDULE', 'REMINDER']);
export type AlertKind = z.infer<typeof alertKindSchema>;

/** What a push opens when tapped. */
export const alertTargetSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('game'), teamId: idSchema, gameId: idSchema }),
  z.object({ type: z.literal('event'), teamId: idSchema, eventId: idSchema }),
  z.object({ type: z.literal('summary') }),
]);
export type AlertTarget = z.infer<typeof alertTargetSchema>;

export const pushContentSchema = z.object({
  title: z.string(),
  body: z.string(),
  target: alertTargetSchema,
});
export type PushContent = z.infer<typeof pushContentSchema>;

const recentAlertSchema = pushContentSchema.extend({
  id: z.string(),
  kind: alertKindSchema,
  at: instantSchema,
});
export type RecentAlert = z.infer<typeof recentAlertSchema>;

export const recentAlertListSchema = z.object({ alerts: z.array(recentAlertSchema) });
