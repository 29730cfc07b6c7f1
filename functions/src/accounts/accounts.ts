import {
  applyFollowEdits,
  LIMITS,
  sortFollows,
  type Account,
  type AccountRequest,
  type Follow,
  type FollowEdit,
} from '@cutline/shared';
import { isEqual } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import type { Caller } from '../api/authentication';
import { ApiError } from '../api/errors';
import { userDocumentSchema, type UserDocument } from '../store/accountDocuments';
import type { Store } from '../store/store';

const MAX_TOMBSTONES = 1000;

interface AccountState {
  user: UserDocument;
  follows: Follow[];
}

async function readState(
  store: Store,
  transaction: Transaction,
  { userId, email, provider }: Caller,
) {
  const [userSnapshot, followSnapshots] = await Promise.all([
    transaction.get(store.users.doc(userId)),
    transaction.get(store.getFollows(userId)),
  ]);
  const storedUser = userSnapshot.data();
  const user = { ...(storedUser ?? userDocumentSchema.parse({})), email, provider };
  return {
    storedUser,
    user,
    follows: sortFollows(followSnapshots.docs.map((follow) => follow.data())),
  };
}

/** `mergeFields` leaves the fields that only the operator writes, such as `role` and `plan`. */
function writeUser(
  store: Store,
  transaction: Transaction,
  userId: string,
  user: UserDocument,
  storedUser: UserDocument | undefined,
): void {
  if (isEqual(user, storedUser)) return;
  transaction.set(store.users.doc(userId), user, {
    mergeFields: [...Object.keys(user), 'formatVersion'],
  });
}

function toAccount(userId: string, { user, follows }: AccountState): Account {
  const { quietHoursEditedAt, followsRemovedAt, ...profile } = user;
  const followTimes = follows.flatMap(({ addedAt, editedAt }) => [
    addedAt,
    ...Object.values(editedAt),
  ]);
  return {
    user: { id: userId, ...profile },
    follows,
    latestEditAt: Math.max(quietHoursEditedAt, ...Object.values(followsRemovedAt), ...followTimes),
  };
}

export function readAccount(store: Store, caller: Caller): Promise<Account> {
  return store.db.runTransaction(
    async (transaction) => toAccount(caller.userId, await readState(store, transaction, caller)),
    { readOnly: true },
  );
}

export function editFollows(
  store: Store,
  caller: Caller,
  edits: readonly FollowEdit[],
): Promise<Account> {
  return store.db.runTransaction(async (transaction) => {
    const stored = await readState(store, transaction, caller);
    const { follows, removedAt } = applyFollowEdits(
      { follows: stored.follows, removedAt: stored.user.followsRemovedAt },
      edits,
    );
    if (follows.length > Math.max(LIMITS.followsPerAccount, stored.follows.length)) {
      throw new ApiError(
        422,
        'limit_exceeded',
        `An account can follow up to ${LIMITS.followsPerAccount} teams.`,
      );
    }

    const collection = store.getFollows(caller.userId);
    for (const { teamId } of stored.follows) {
      if (!follows.some((follow) => follow.teamId === teamId))
        transaction.delete(collection.doc(teamId));
    }
    for (const follow of follows) {
      if (!stored.follows.includes(follow)) transaction.set(collection.doc(follow.teamId), follow);
    }
    const newestTombstones = Object.entries(removedAt)
      .sort((first, second) => second[1] - first[1])
      .slice(0, MAX_TOMBSTONES);
    const user = { ...stored.user, followsRemovedAt: Object.fromEntries(newestTombstones) };
    writeUser(store, transaction, caller.userId, user, stored.storedUser);
    return toAccount(caller.userId, { user, follows });
  });
}

export function updateAccount(
  store: Store,
  caller: Caller,
  { timeZone, quietHours }: AccountRequest,
  now: number,
): Promise<Account> {
  return store.db.runTransaction(async (transaction) => {
    const stored = await readState(store, transaction, caller);
    const isNewerEdit = quietHours !== undefined && quietHours.at >= stored.user.quietHoursEditedAt;
    const user = {
      ...stored.user,
      ...(timeZone && { timeZone }),
      ...(isNewerEdit && { ...quietHours.value, quietHoursEditedAt: quietHours.at }),
    };

    if (!isEqual(user, stored.user)) {
      // Held alerts wait for the old end of quiet hours, so the next tick must look at them again.
      const outbox = await transaction.get(store.outboxes.doc(caller.userId));
      if (outbox.data()?.dueAt) transaction.update(outbox.ref, { dueAt: now });
    }
    writeUser(store, transaction, caller.userId, user, stored.storedUser);
    return toAccount(caller.userId, { user, follows: stored.follows });
  });
}

/** Idempotent. Follows go first, so that no new alert can be queued for the user meanwhile. */
export async function deleteAccountData(store: Store, userId: string): Promise<void> {
  await store.db.recursiveDelete(store.users.doc(userId));
  const shareLinks = await store.shareLinks.where('createdBy', '==', userId).select().get();
  const batch = store.db.batch();
  for (const { ref } of shareLinks.docs) batch.delete(ref);
  await batch
    .delete(store.deviceTokens.doc(userId))
    .delete(store.calendarLinks.doc(userId))
    .delete(store.outboxes.doc(userId))
    .commit();
}
