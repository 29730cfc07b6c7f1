import { eventSchema, gameSchema, recentAlertListSchema } from '@cutline/shared';
import { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';
import { bytesSchema } from './payload';

const alertSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('SCORE'), game: gameSchema }),
  /** `before` is the game as followers last heard of it. */
  z.object({ kind: z.literal('CHANGE'), game: gameSchema, before: gameSchema }),
  z.object({ kind: z.literal('REMINDER'), game: gameSchema, reminderMinutes: z.number() }),
  z.object({
    kind: z.literal('SCHEDULE'),
    event: eventSchema.pick({ id: true, name: true }),
    teamId: z.string(),
  }),
]);
export type Alert = z.infer<typeof alertSchema>;

export const alertDocumentSchema = z.object({
  alert: alertSchema,
  /** Null once the alert is in its followers' outboxes. The document then prevents a repeat. */
  dueAt: z.number().nullable(),
  /** Counts the changes that this document has carried. */
  revision: z.number(),
  expiresAt: z.instanceof(Timestamp),
});
export type AlertDocument = z.infer<typeof alertDocumentSchema>;

const outboxItemSchema = z.object({
  id: z.string(),
  alert: alertSchema,
  /** The user's followed teams that the alert concerns. */
  teamIds: z.array(z.string()),
  queuedAt: z.number(),
  isHeld: z.boolean(),
  failureCount: z.number(),
  /** Digests of the device tokens that already have this alert. */
  deliveredTo: z.array(z.string()),
});
export type OutboxItem = z.infer<typeof outboxItemSchema>;

export const outboxSchema = z.object({
  pending: z.array(outboxItemSchema),
  recent: recentAlertListSchema.shape.alerts,
});
export type Outbox = z.infer<typeof outboxSchema>;

export const outboxDocumentSchema = z.object({
  payload: bytesSchema,
  dueAt: z.number().nullable(),
  expiresAt: z.instanceof(Timestamp),
});
export type OutboxDocument = z.infer<typeof outboxDocumentSchema>;

export const leaseDocumentSchema = z.object({ heldUntil: z.number() });
