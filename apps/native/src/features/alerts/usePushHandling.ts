import type { AlertTarget } from '@cutline/shared';
import { useEffect } from 'react';
import { reloadQueries } from '../../lib/cache/queryClient';
import { useRuntime } from '../../lib/runtime';
import { navigationRef } from '../../navigation/routes';
import { showToast } from '../../ui/toast';

const QUERY_NAMES_AFFECTED_BY_PUSH = [
  'teamSchedule',
  'standings',
  'teamEvents',
  'event',
  'recentAlerts',
];

export function openAlertTarget(target: AlertTarget): void {
  if (target.type === 'game')
    navigationRef.navigate('GameDetail', { teamId: target.teamId, gameId: target.gameId });
  else if (target.type === 'event')
    navigationRef.navigate('EventDetail', { teamId: target.teamId, eventId: target.eventId });
  else navigationRef.navigate('RecentAlerts');
}

export function usePushHandling(): void {
  const { push, queryClient } = useRuntime();
  useEffect(
    () =>
      push.onReceive(({ title, body, target, wasTapped }) => {
        void reloadQueries(queryClient, {
          predicate: ({ queryKey }) =>
            QUERY_NAMES_AFFECTED_BY_PUSH.some((name) => queryKey.includes(name)),
        });
        if (wasTapped) openAlertTarget(target);
        else
          showToast({
            icon: 'notifications',
            title,
            message: body,
            action: { label: 'View', onPress: () => openAlertTarget(target) },
          });
      }),
    [push, queryClient],
  );
}
