import { formatTimestamp, recentAlertListSchema, type AlertKind } from '@cutline/shared';
import { useQuery } from '@tanstack/react-query';
import { ACCOUNT_QUERY_KEY, createPersister } from '../../lib/cache/persister';
import { useRuntime } from '../../lib/runtime';
import { useDeviceTime } from '../../lib/time';
import type { IconName } from '../../ui/Icon';
import { ListRow } from '../../ui/rows';
import { Screen } from '../../ui/Screen';
import { ScreenList } from '../../ui/scrolling';
import { EmptyState, QueryContent } from '../../ui/states';
import { useIsSignedIn } from '../account/session';
import { SignInRequired } from '../account/SignInRequired';
import { openAlertTarget } from './usePushHandling';

const ICONS: Record<AlertKind, IconName> = {
  SCORE: 'football-outline',
  CHANGE: 'swap-horizontal',
  SCHEDULE: 'trophy-outline',
  REMINDER: 'alarm-outline',
};

const persister = createPersister(recentAlertListSchema, { priorityDays: 21 });

function RecentAlertList() {
  const { api } = useRuntime();
  const { now, zone } = useDeviceTime();
  const query = useQuery({
    queryKey: [ACCOUNT_QUERY_KEY, 'recentAlerts'],
    queryFn: api.getRecentAlerts,
    persister: persister.persisterFn,
    staleTime: 0,
  });
  return (
    <QueryContent query={query} subject="The list of alerts">
      {({ alerts }) => (
        <ScreenList
          canRefresh
          data={alerts}
          initialNumToRender={8}
          renderItem={({ item: { kind, title, body, at, target } }) => (
            <ListRow
              icon={ICONS[kind]}
              title={body}
              detail={`${title} · ${formatTimestamp(at, now, zone)}`}
              onPress={() => openAlertTarget(target)}
            />
          )}
          ListEmptyComponent={
            <EmptyState
              icon="notifications-outline"
              title="No alerts yet"
              message="To get alerts, open a team and tap its bell."
            />
          }
        />
      )}
    </QueryContent>
  );
}

export function RecentAlertsScreen() {
  return (
    <Screen title="Recent alerts" subtitle="The last 30 days">
      {useIsSignedIn() ? (
        <RecentAlertList />
      ) : (
        <SignInRequired
          icon="notifications-outline"
          title="Alerts need an account"
          message="Sign in to hear about scores, changes and schedules."
        />
      )}
    </Screen>
  );
}
