import { LIMITS } from '@cutline/shared';
import { chunk } from 'es-toolkit/array';
import type { Api } from '../../lib/api/endpoints';
import { adoptAccount } from './accountState';
import { useAccountStore } from './accountStore';

/** Sends any pending quiet hours along with `timeZone`, and adopts the account that comes back. */
export async function sendAccountSettings(api: Api, timeZone?: string): Promise<void> {
  const { pendingQuietHours } = useAccountStore.getState();
  const account = await api.updateAccount({ timeZone, quietHours: pendingQuietHours ?? undefined });
  useAccountStore.setState((state) => adoptAccount(state, account, { pendingQuietHours }));
}

export async function sendPendingChanges(api: Api): Promise<void> {
  if (useAccountStore.getState().pendingQuietHours) await sendAccountSettings(api);
  for (const pendingEdits of chunk(
    useAccountStore.getState().pendingEdits,
    LIMITS.editsPerRequest,
  )) {
    const account = await api.editFollows(pendingEdits);
    useAccountStore.setState((state) => adoptAccount(state, account, { pendingEdits }));
  }
}
