import { queryOptions, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { ACCOUNT_QUERY_KEY } from '../../lib/cache/persister';
import { reloadQueries } from '../../lib/cache/queryClient';
import { useRuntime, type Runtime } from '../../lib/runtime';
import { useDeviceTime } from '../../lib/time';
import { runWithAccountLock, useAccountStore } from './accountStore';
import { useIsSignedIn } from './session';
import { sendAccountSettings, sendPendingChanges } from './syncRequests';

const EDIT_DEBOUNCE_MS = 300;
const SYNC_QUERY_KEY = [ACCOUNT_QUERY_KEY, 'sync'];

/** As a query, a sync also runs on foregrounding, on pull-to-refresh and when the connection returns. */
function buildSyncQuery({ api }: Runtime) {
  return queryOptions({
    queryKey: SYNC_QUERY_KEY,
    queryFn: () =>
      runWithAccountLock(async () => {
        if (!useAccountStore.getState().user) return null;
        await sendAccountSettings(api, useDeviceTime.getState().zone);
        await sendPendingChanges(api);
        return null;
      }),
    refetchOnWindowFocus: 'always',
  });
}

function startSync({ queryClient }: Runtime): void {
  void reloadQueries(queryClient, { queryKey: SYNC_QUERY_KEY });
}

export function useAccountSync(): void {
  const runtime = useRuntime();
  const isSignedIn = useIsSignedIn();
  useQuery({ ...buildSyncQuery(runtime), enabled: isSignedIn });
  const newestPendingAt = useAccountStore((state) =>
    Math.max(state.pendingEdits.at(-1)?.at ?? 0, state.pendingQuietHours?.at ?? 0),
  );

  useEffect(() => {
    if (!isSignedIn || newestPendingAt === 0) return;
    const timer = setTimeout(() => startSync(runtime), EDIT_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [isSignedIn, newestPendingAt, runtime]);

  useEffect(
    () =>
      useDeviceTime.subscribe((time, previous) => {
        if (isSignedIn && time.zone !== previous.zone) startSync(runtime);
      }),
    [isSignedIn, runtime],
  );
}

export function useSyncError(): Error | null {
  return useQuery({ ...buildSyncQuery(useRuntime()), enabled: false }).error;
}
