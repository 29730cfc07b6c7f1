// One document per user holds the alerts still to push and the list of recent ones.
import { DAY_MS, type RecentAlert } from '@cutline/shared';
import { Timestamp } from 'firebase-admin/firestore';
import { outboxSchema, type Outbox, type OutboxDocument } from '../store/alertDocuments';
import { decodePayload, encodePayload } from '../store/payload';

const RETENTION_MS = 30 * DAY_MS;
const MAX_RECENT_ALERTS = 1000;

export function decodeOutbox(document: OutboxDocument | undefined): Outbox {
  return document ? decodePayload(outboxSchema, document.payload) : { pending: [], recent: [] };
}

/** Returns the alerts of the last 30 days, newest first. */
export function selectRecentAlerts({ recent }: Outbox, now: number): RecentAlert[] {
  return recent
    .filter(({ at }) => now - Date.parse(at) < RETENTION_MS)
    .sort((first, second) => Date.parse(second.at) - Date.parse(first.at))
    .slice(0, MAX_RECENT_ALERTS);
}

export function encodeOutbox(outbox: Outbox, dueAt: number, now: number): OutboxDocument {
  return {
    payload: encodePayload({ pending: outbox.pending, recent: selectRecentAlerts(outbox, now) }),
    dueAt: outbox.pending.length > 0 ? dueAt : null,
    expiresAt: Timestamp.fromMillis(now + RETENTION_MS),
  };
}
