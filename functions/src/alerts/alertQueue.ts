import { DAY_MS } from '@cutline/shared';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import type { Alert, AlertDocument } from '../store/alertDocuments';
import { readDocuments } from '../store/operations';
import type { Store } from '../store/store';
import { getChangeDueAt, isAlertableChange, type IdentifiedAlert } from './triggers';

/** A sent alert's document prevents a repeat, so it outlives the season. */
const RETENTION_MS = 365 * DAY_MS;

/** Returns null when `stored` already covers `alert`. */
function mergeAlert(
  alert: Alert,
  stored: AlertDocument | undefined,
  now: number,
): Omit<AlertDocument, 'expiresAt'> | null {
  if (alert.kind !== 'CHANGE') return stored ? null : { alert, dueAt: now, revision: 0 };

  const earlier = stored?.alert.kind === 'CHANGE' ? stored.alert : undefined;
  // Two conferences can both carry a game and report the same change.
  if (earlier && !isAlertableChange(earlier.game, alert.game)) return null;
  const before = earlier?.before ?? alert.before;
  return {
    alert: { ...alert, before },
    dueAt: getChangeDueAt(before, alert.game, now),
    revision: (stored?.revision ?? 0) + 1,
  };
}

/** Adds `alerts` to `transaction`. It reads first, so call it before the transaction's other writes. */
export async function queueAlerts(
  store: Store,
  transaction: Transaction,
  alerts: readonly IdentifiedAlert[],
  now: number,
): Promise<void> {
  const storedDocuments = await readDocuments(
    alerts.map(({ id }) => store.alerts.doc(id)),
    transaction,
  );
  alerts.forEach(({ id, alert }, index) => {
    const fields = mergeAlert(alert, storedDocuments[index], now);
    if (fields)
      transaction.set(store.alerts.doc(id), {
        ...fields,
        expiresAt: Timestamp.fromMillis(now + RETENTION_MS),
      });
  });
}
