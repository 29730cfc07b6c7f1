import { DAY_MS, MINUTE_MS } from '@cutline/shared';
import { focusManager, QueryClient, type Query, type QueryFilters } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useConnection } from '../api/connection';
import { hasErrorCode } from '../api/errors';

const OFFLINE_RETRY_INTERVAL_MS = 15_000;
const REFRESH_INTERVAL_MS = 2 * MINUTE_MS;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: MINUTE_MS,
        gcTime: DAY_MS,
        // Offline, the retry timer does the refetching, and opening a screen adds none.
        refetchOnMount: () => !useConnection.getState().isOffline,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Refetches after a change. `refetch` alone would adopt the older answer of a first load still in flight. */
export async function reloadQueries(
  queryClient: QueryClient,
  filters: QueryFilters,
): Promise<void> {
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

/** The banner can come from a request that nothing repeats, so `meta.probesConnection` queries test for it. */
function needsRetry({ state, meta }: Query): boolean {
  return (
    hasErrorCode(state.error, 'offline') ||
    (useConnection.getState().isOffline && meta?.probesConnection === true)
  );
}

/** Refreshes stale data in the foreground, and retries failed requests until the connection is back. */
export function useAutomaticRefresh(queryClient: QueryClient): void {
  useEffect(() => {
    // Shared timers keep the teams' requests in one batch, which per-query intervals would not.
    const refetchStale = () => {
      if (focusManager.isFocused())
        void queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
    };
    const retryFailed = () => {
      if (!focusManager.isFocused()) return;
      void queryClient.refetchQueries(
        { type: 'active', predicate: needsRetry },
        { cancelRefetch: false },
      );
    };

    const timers = [
      setInterval(refetchStale, REFRESH_INTERVAL_MS),
      setInterval(retryFailed, OFFLINE_RETRY_INTERVAL_MS),
    ];
    const appStateSubscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    const unsubscribeFromConnection = useConnection.subscribe((state, previous) => {
      if (previous.isOffline && !state.isOffline) retryFailed();
    });
    return () => {
      timers.forEach(clearInterval);
      appStateSubscription.remove();
      unsubscribeFromConnection();
    };
  }, [queryClient]);
}
