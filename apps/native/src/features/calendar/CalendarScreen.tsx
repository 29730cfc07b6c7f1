import { formatTeamTitle } from '@cutline/shared';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { ACCOUNT_QUERY_KEY } from '../../lib/cache/persister';
import { useRuntime } from '../../lib/runtime';
import { useAction } from '../../lib/useAction';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Panel } from '../../ui/layout';
import { ListRow } from '../../ui/rows';
import { Screen } from '../../ui/Screen';
import { ScreenScrollView } from '../../ui/scrolling';
import { SectionHeader } from '../../ui/SectionHeader';
import { ConfirmSheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/toast';
import { useIsSignedIn } from '../account/session';
import { useFollowedSchedules } from '../teams/teamSchedule';
import { buildTeamCalendarUrl, SubscribeSheet } from './SubscribeSheet';

const LINK_QUERY_KEY = [ACCOUNT_QUERY_KEY, 'calendarLink'];

function FamilyCalendarActions({ onSubscribe }: { onSubscribe: (url: string | null) => void }) {
  const { api, queryClient } = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);
  const link = useQuery({ queryKey: LINK_QUERY_KEY, queryFn: api.getCalendarLink }).data;
  const storeUrl = async (url: string | null) => {
    // A read that started before the change would overwrite it.
    await queryClient.cancelQueries({ queryKey: LINK_QUERY_KEY });
    queryClient.setQueryData(LINK_QUERY_KEY, { url });
  };
  const subscription = useAction('Couldn’t get your calendar address', async () => {
    const { url } = await api.createCalendarLink();
    await storeUrl(url);
    onSubscribe(url);
  });
  const revocation = useAction('Couldn’t revoke the address', async () => {
    await api.revokeCalendarLink();
    await storeUrl(null);
    showToast({ title: 'Calendar address revoked' });
  });

  return (
    <>
      <Button
        icon="calendar-outline"
        label="Subscribe to all teams"
        isBusy={subscription.isPending}
        onPress={subscription.mutate}
      />
      {link?.url ? (
        <Button
          variant="danger"
          label="Revoke address"
          isBusy={revocation.isPending}
          onPress={() => setIsConfirming(true)}
        />
      ) : null}
      {isConfirming && (
        <ConfirmSheet
          title="Revoke the address?"
          message="Every calendar that uses it stops updating. Subscribing again gives you a new one."
          confirmLabel="Revoke"
          onConfirm={revocation.mutate}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function CalendarScreen() {
  const navigation = useAppNavigation();
  const { settings } = useRuntime();
  const isSignedIn = useIsSignedIn();
  const teams = useFollowedSchedules().data?.flatMap(({ overview }) => overview ?? []) ?? [];
  const [subscribeUrl, setSubscribeUrl] = useState<string | null>(null);

  return (
    <Screen title="Calendar">
      <ScreenScrollView>
        <SectionHeader title="All your teams" />
        <Panel>
          <Text>One private calendar that keeps up as you follow and unfollow teams.</Text>
          {isSignedIn ? (
            <FamilyCalendarActions onSubscribe={setSubscribeUrl} />
          ) : (
            <Button label="Sign in to subscribe" onPress={() => navigation.navigate('SignIn')} />
          )}
        </Panel>
        {teams.length > 0 && <SectionHeader title="One team" />}
        {teams.map((overview) => (
          <ListRow
            key={overview.team.id}
            icon="calendar-outline"
            title={formatTeamTitle(overview)}
            onPress={() => setSubscribeUrl(buildTeamCalendarUrl(settings, overview.team.id))}
          />
        ))}
      </ScreenScrollView>
      {subscribeUrl !== null && (
        <SubscribeSheet url={subscribeUrl} onClose={() => setSubscribeUrl(null)} />
      )}
    </Screen>
  );
}
