// Reminders are derived from the stored games at the moment they are due. A game that moved, was
// called off or left the feed therefore leaves nothing behind to cancel.
import { MINUTE_MS, REMINDER_MINUTES, type Game } from '@cutline/shared';
import { readSnapshot } from '../league/snapshots';
import type { Store } from '../store/store';
import { queueAlerts } from './alertQueue';
import type { IdentifiedAlert } from './triggers';

function listReminders(
  games: readonly Game[],
  now: number,
): (IdentifiedAlert & { dueAt: number })[] {
  return games.flatMap((game) => {
    const kickoff =
      game.status === 'SCHEDULED' && game.kickoffUtc ? Date.parse(game.kickoffUtc) : 0;
    if (kickoff <= now) return [];
    return REMINDER_MINUTES.map((reminderMinutes) => ({
      id: `reminder_${game.id}_${kickoff}_${reminderMinutes}`,
      alert: { kind: 'REMINDER', game, reminderMinutes } as const,
      dueAt: kickoff - reminderMinutes * MINUTE_MS,
    }));
  });
}

function findEarliestDueAt(reminders: readonly { dueAt: number }[]): number | null {
  return reminders.length > 0 ? Math.min(...reminders.map(({ dueAt }) => dueAt)) : null;
}

/** The result can be in the past: a move can make a reminder overdue while kickoff is still ahead. */
export function getReminderDueAtAfterImport(games: readonly Game[], now: number): number | null {
  return findEarliestDueAt(listReminders(games, now));
}

export function queueDueReminders(store: Store, sourceId: string, now: number): Promise<void> {
  return store.db.runTransaction(async (transaction) => {
    const snapshot = await readSnapshot(store, sourceId, transaction);
    const reminders = listReminders(snapshot?.games ?? [], now);
    await queueAlerts(
      store,
      transaction,
      reminders.filter(({ dueAt }) => dueAt <= now),
      now,
    );
    transaction.update(store.snapshots.doc(sourceId), {
      reminderDueAt: findEarliestDueAt(reminders.filter(({ dueAt }) => dueAt > now)),
    });
  });
}
