import { queryOptions, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { ACCOUNT_QUERY_KEY } from '../../lib/cache/persister';
import { useRuntime, type Runtime } from '../../lib/runtime';
import { useDeviceTime } from '../../lib/time';
import { runWithAccountLock, useAccountStore } from './accountStore';
import { useIsSignedIn } from './session';
import { sendAccountSettings, sendPendingChanges } from './syncRequests';

const EDIT_DEBOUNCE_MS = 300;

/** As a query, a sync also runs on foregrounding, on pull-to-refresh and when the connection returns. */
function buildSyncQuery({ api }: Runtime) {
  return queryOptions({
    queryKey: [ACCOUNT_QUERY_KEY, 'sync'],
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

export function useAccountSync(): void {
  const isSignedIn = useIsSignedIn();
  const { refetch } = useQuery({ ...buildSyncQuery(useRuntime()), enabled: isSignedIn });
  const newestPendingAt = useAccountStore((state) =>
    Math.max(state.pendingEdits.at(-1)?.at ?? 0, state.pendingQuietHours?.at ?? 0),
  );

  useEffect(() => {
    if (!isSignedIn || newestPendingAt === 0) return;
    const timer = setTimeout(() => void refetch(), EDIT_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [isSignedIn, newestPendingAt, refetch]);

  useEffect(
    () =>
      useDeviceTime.subscribe((time, previous) => {
        if (isSignedIn && time.zone !== previous.zone) void refetch();
      }),
    [isSignedIn, refetch],
  );
}

export function useSyncError(): Error | null {
  return useQuery({ ...buildSyncQuery(useRuntime()), enabled: false }).error;
}
