import { Mutex } from 'es-toolkit/promise';
import { createDurableStore } from '../../lib/storage/durableStore';
import { accountStateSchema, SIGNED_OUT_STATE } from './accountState';

export const { useStore: useAccountStore, hydrate: hydrateAccountStore } = createDurableStore({
  name: 'account',
  description: 'teams',
  schema: accountStateSchema,
  initialState: SIGNED_OUT_STATE,
});

const accountLock = new Mutex();

/** Serializes account requests, so that a late sync cannot undo a sign-out or a deletion. */
export async function runWithAccountLock<Result>(
  operation: () => Promise<Result>,
): Promise<Result> {
  await accountLock.acquire();
  try {
    return await operation();
  } finally {
    accountLock.release();
  }
}
