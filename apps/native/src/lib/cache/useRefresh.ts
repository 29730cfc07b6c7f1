import { useMutation, useQueryClient } from '@tanstack/react-query';
import { showErrorToast } from '../../ui/toast';
import { describeError } from '../api/errors';

/** Backs pull-to-refresh and the Refresh buttons. A failure shows a toast and keeps the cached data. */
export function useRefresh(): { refresh: () => void; isRefreshing: boolean } {
  const queryClient = useQueryClient();
  const { mutate, isPending } = useMutation({
    mutationFn: () =>
      queryClient.refetchQueries({ type: 'active' }, { throwOnError: true, cancelRefetch: false }),
    onError: (error) => showErrorToast('Couldn’t refresh', describeError(error)),
  });
  return { refresh: () => mutate(), isRefreshing: isPending };
}
