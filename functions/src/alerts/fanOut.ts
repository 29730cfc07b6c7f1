import { getTeamIds, type AlertKind, type AlertSetting } from '@cutline/shared';
import { chunk, groupBy } from 'es-toolkit';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import pLimit from 'p-limit';
import type { Alert, AlertDocument, OutboxItem } from '../store/alertDocuments';
import { compareAndSet, readDocuments } from '../store/operations';
import type { Store } from '../store/store';
import { decodeOutbox, encodeOutbox } from './outbox';
import { isAlertableChange } from './triggers';

const OUTBOXES_PER_BATCH = 250;
const CONCURRENCY = 8;

export const SETTING_BY_KIND: Record<AlertKind, AlertSetting> = {
  SCORE: 'alertScore',
  CHANGE: 'alertChange',
  SCHEDULE: 'alertSchedule',
  REMINDER: 'alertReminder',
};

type AlertSnapshot = QueryDocumentSnapshot<AlertDocument>;

/** One ID per user-visible alert. A reminder's omits the lead time, which can differ between two follows. */
function buildItemId(alertId: string, alert: Alert, revision: number): string {
  return alert.kind === 'REMINDER'
    ? `reminder_${alert.game.id}_${alert.game.kickoffUtc}`
    : `${alertId}_${revision}`;
}

async function listRecipients(
  store: Store,
  snapshot: AlertSnapshot,
  now: number,
): Promise<{ userId: string; item: OutboxItem }[]> {
  const { alert, revision } = snapshot.data();
  const teamIds = alert.kind === 'SCHEDULE' ? [alert.teamId] : getTeamIds(alert.game);
  const isUndone = alert.kind === 'CHANGE' && !isAlertableChange(alert.before, alert.game);
  if (isUndone || teamIds.length === 0) return [];

  let query = store.allFollows
    .where('teamId', 'in', teamIds)
    .where(SETTING_BY_KIND[alert.kind], '==', true);
  if (alert.kind === 'REMINDER')
    query = query.where('reminderMinutes', '==', alert.reminderMinutes);
  const { docs } = await query.select().get();

  const id = buildItemId(snapshot.id, alert, revision);
  return Object.entries(groupBy(docs, (follow) => follow.ref.parent.parent?.id ?? '')).map(
    ([userId, follows]) => ({
      userId,
      item: {
        id,
        alert,
        teamIds: follows.map((follow) => follow.id),
        queuedAt: now,
        isHeld: false,
        failureCount: 0,
        deliveredTo: [],
      },
    }),
  );
}

async function appendToOutboxes(
  store: Store,
  entries: readonly [string, { item: OutboxItem }[]][],
  now: number,
): Promise<void> {
  const documents = await readDocuments(entries.map(([userId]) => store.outboxes.doc(userId)));
  const batch = store.db.batch();
  entries.forEach(([userId, recipients], index) => {
    const { pending, recent } = decodeOutbox(documents[index]);
    const knownIds = new Set([...pending, ...recent].map(({ id }) => id));
    for (const { item } of recipients) {
      if (!knownIds.has(item.id)) pending.push(item);
      knownIds.add(item.id);
    }
    batch.set(store.outboxes.doc(userId), encodeOutbox({ pending, recent }, now, now));
  });
  await batch.commit();
}

/** If an import has changed the game again meanwhile, the alert stays due, from the state just sent. */
async function completeAlert(snapshot: AlertSnapshot): Promise<void> {
  const { alert } = snapshot.data();
  const sentAlert = alert.kind === 'CHANGE' ? { ...alert, before: alert.game } : alert;
  const isCompleted = await compareAndSet(snapshot, { alert: sentAlert, dueAt: null });
  if (!isCompleted && alert.kind === 'CHANGE')
    await snapshot.ref.update('alert.before', alert.game);
}

/** Copies due alerts into their followers' outboxes. Repeating it after a crash adds nothing twice. */
export async function fanOutAlerts(
  store: Store,
  snapshots: readonly AlertSnapshot[],
  now: number,
): Promise<void> {
  const limit = pLimit(CONCURRENCY);
  const recipients = await limit.map(snapshots, (snapshot) => listRecipients(store, snapshot, now));
  const entries = Object.entries(groupBy(recipients.flat(), ({ userId }) => userId));
  await limit.map(chunk(entries, OUTBOXES_PER_BATCH), (batch) =>
    appendToOutboxes(store, batch, now),
  );
  await limit.map(snapshots, completeAlert);
}
