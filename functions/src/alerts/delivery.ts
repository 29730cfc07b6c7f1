import { getErrorMessage, MINUTE_MS } from '@cutline/shared';
import { countBy, groupBy, uniq } from 'es-toolkit';
import { GrpcStatus, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { removeDeviceToken } from '../accounts/deviceTokens';
import { readTeamSchedules } from '../league/teamSchedule';
import type { AlertServices } from '../services';
import type { OutboxDocument, OutboxItem } from '../store/alertDocuments';
import { computeDigest } from '../store/digest';
import { hasStatus, readDocuments } from '../store/operations';
import type { Store } from '../store/store';
import { planDelivery, type DeliveryPlan, type PlannedPush } from './deliveryPlan';
import { decodeOutbox, encodeOutbox } from './outbox';
import type { PushResult } from './pushSender';

/** Under a minute, so that the very next tick makes the first retry. */
const MIN_RETRY_DELAY_MS = 30_000;
const MAX_RETRY_DELAY_MS = 15 * MINUTE_MS;

type OutboxSnapshot = QueryDocumentSnapshot<OutboxDocument>;
type PushResults = ReadonlyMap<PlannedPush, PushResult>;

/** Returns one plan per outbox, or null where the account no longer exists. */
async function planDeliveries(
  store: Store,
  snapshots: readonly OutboxSnapshot[],
  now: number,
): Promise<(DeliveryPlan | null)[]> {
  const owners = snapshots.map((snapshot) => ({
    userId: snapshot.id,
    outbox: decodeOutbox(snapshot.data()),
  }));
  const followKeys = owners.flatMap(({ userId, outbox }) =>
    uniq(outbox.pending.flatMap((item) => item.teamIds)).map((teamId) => ({ userId, teamId })),
  );
  const [users, deviceLists, follows, teamSchedules] = await Promise.all([
    readDocuments(owners.map(({ userId }) => store.users.doc(userId))),
    readDocuments(owners.map(({ userId }) => store.deviceTokens.doc(userId))),
    readDocuments(followKeys.map(({ userId, teamId }) => store.getFollows(userId).doc(teamId))),
    readTeamSchedules(store, uniq(followKeys.map(({ teamId }) => teamId))),
  ]);
  const schedules = new Map(teamSchedules.map((schedule) => [schedule.teamId, schedule]));
  const followsByUserId = groupBy(
    followKeys.map(({ userId }, index) => ({ userId, follow: follows[index] })),
    ({ userId }) => userId,
  );

  return owners.map(({ userId, outbox }, index) => {
    const user = users[index];
    const userFollows = (followsByUserId[userId] ?? []).flatMap(({ follow }) => follow ?? []);
    return user
      ? planDelivery({
          outbox,
          user,
          devices: deviceLists[index]?.devices ?? [],
          follows: userFollows,
          schedules,
          now,
        })
      : null;
  });
}

async function sendPushes(
  { pushSender, logger }: AlertServices,
  pushes: readonly PlannedPush[],
): Promise<PushResults> {
  if (pushes.length === 0) return new Map();
  const results = await pushSender
    .send(pushes.map(({ message }) => message))
    .catch((error: unknown): PushResult[] => {
      logger.error('Push sender failed', { error: getErrorMessage(error) });
      return [];
    });
  logger.info('Pushes attempted', {
    pushCount: pushes.length,
    ...countBy(results, (result) => result),
  });
  return new Map(pushes.map((push, index) => [push, results[index] ?? 'FAILED']));
}

/** Keeps the items that some device has yet to receive, and notes the devices that have them. */
function selectUndelivered({ outbox, pushes }: DeliveryPlan, results: PushResults): OutboxItem[] {
  return outbox.pending.flatMap((item) => {
    const attempts = pushes.filter(({ itemIds }) => itemIds.includes(item.id));
    if (!attempts.some((push) => results.get(push) === 'FAILED')) return [];
    const delivered = attempts
      .filter((push) => results.get(push) === 'SENT')
      .map(({ message }) => computeDigest(message.device.token));
    return {
      ...item,
      failureCount: item.failureCount + 1,
      deliveredTo: [...item.deliveredTo, ...delivered],
    };
  });
}

function buildNextDocument(plan: DeliveryPlan, results: PushResults, now: number): OutboxDocument {
  if (plan.heldUntil !== null) return encodeOutbox(plan.outbox, plan.heldUntil, now);
  const pending = selectUndelivered(plan, results);
  const failureCount = Math.min(...pending.map((item) => item.failureCount));
  const retryDelayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return encodeOutbox({ ...plan.outbox, pending }, now + retryDelayMs, now);
}

/** Sends first and records afterwards, so a crash in between repeats a push instead of losing it. */
export async function deliverOutboxes(
  services: AlertServices,
  snapshots: readonly OutboxSnapshot[],
  now: number,
): Promise<void> {
  const { store } = services;
  const plans = await planDeliveries(store, snapshots, now);
  const results = await sendPushes(
    services,
    plans.flatMap((plan) => plan?.pushes ?? []),
  );

  const writer = store.db.bulkWriter({ throttling: false });
  const writes = snapshots.map(async ({ id: userId, ref }, index) => {
    const plan = plans[index];
    try {
      // `update` cannot recreate the outbox of an account that was deleted during the send.
      await (plan ? writer.update(ref, buildNextDocument(plan, results, now)) : writer.delete(ref));
    } catch (error) {
      if (!hasStatus(error, GrpcStatus.NOT_FOUND)) throw error;
    }
    const invalidTokens = plan?.pushes
      .filter((push) => results.get(push) === 'INVALID_TOKEN')
      .map(({ message }) => message.device.token);
    for (const token of uniq(invalidTokens ?? [])) await removeDeviceToken(store, userId, token);
  });
  await Promise.all([...writes, writer.close()]);
}
