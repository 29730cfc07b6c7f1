import { getErrorMessage } from '@cutline/shared';
import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import pLimit from 'p-limit';
import type { AlertServices } from '../services';
import { compareAndSet } from '../store/operations';
import { deliverOutboxes } from './delivery';
import { fanOutAlerts } from './fanOut';
import { queueDueReminders } from './reminders';

export const TICK_TIMEOUT_SECONDS = 150;
/** Longer than the function's timeout, so two ticks never hold the lease at once. */
const LEASE_MS = (TICK_TIMEOUT_SECONDS + 20) * 1000;
/** Each phase stops taking pages after this long. The next tick continues. */
const PHASE_BUDGET_MS = 35_000;

async function drainQuery<Document>(
  query: Query<Document>,
  pageSize: number,
  handlePage: (page: QueryDocumentSnapshot<Document>[]) => Promise<unknown>,
): Promise<void> {
  const deadline = performance.now() + PHASE_BUDGET_MS;
  while (performance.now() < deadline) {
    const { docs } = await query.limit(pageSize).get();
    if (docs.length > 0) await handlePage(docs);
    if (docs.length < pageSize) return;
  }
}

/** Sends everything that is due at `now`. It does nothing while another tick is running. */
export async function tick(services: AlertServices, now: number): Promise<void> {
  const { store, logger } = services;
  const startedAt = performance.now();
  // Quiet hours go by the time of sending, which in a long tick is later than `now`.
  const getSendingTime = () => now + Math.round(performance.now() - startedAt);

  const lease = await store.leases.doc('alerts').get();
  if (
    (lease.data()?.heldUntil ?? 0) > now ||
    !(await compareAndSet(lease, { heldUntil: now + LEASE_MS }))
  )
    return;

  const phases = {
    reminders: () =>
      drainQuery(store.snapshots.where('reminderDueAt', '<=', now).select(), 100, (page) =>
        pLimit(10).map(page, ({ id }) => queueDueReminders(store, id, now)),
      ),
    fanOut: () =>
      drainQuery(store.alerts.where('dueAt', '<=', now), 100, (page) =>
        fanOutAlerts(store, page, now),
      ),
    delivery: () =>
      drainQuery(store.outboxes.where('dueAt', '<=', now), 500, (page) =>
        deliverOutboxes(services, page, getSendingTime()),
      ),
  };
  for (const [phase, runPhase] of Object.entries(phases)) {
    // A failed phase leaves its work due, and must not hold back what is already queued.
    await runPhase().catch((error: unknown) =>
      logger.error('Alert phase failed', { phase, error: getErrorMessage(error) }),
    );
  }
  await lease.ref.set({ heldUntil: 0 });
}
