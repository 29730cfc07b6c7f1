import { colors } from '@cutline/design-tokens';
import { LIMITS, shareLinkListSchema } from '@cutline/shared';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { ACCOUNT_QUERY_KEY, createPersister } from '../../lib/cache/persister';
import { reloadQueries } from '../../lib/cache/queryClient';
import { shareText } from '../../lib/handOff';
import { useRuntime } from '../../lib/runtime';
import { useAction } from '../../lib/useAction';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { ScreenScrollView } from '../../ui/scrolling';
import { SectionHeader } from '../../ui/SectionHeader';
import { QueryContent } from '../../ui/states';
import { Text } from '../../ui/Text';
import { useIsSignedIn } from '../account/session';
import { SignInRequired } from '../account/SignInRequired';
import { NoTeamsState } from '../teams/NoTeamsState';
import { useFollowedSchedules, type TeamSchedule } from '../teams/teamSchedule';
import { ShareLinkCard } from './ShareLinkCard';
import { TeamChecklist } from './TeamChecklist';

const LINKS_QUERY_KEY = [ACCOUNT_QUERY_KEY, 'shareLinks'];

const persister = createPersister(shareLinkListSchema, { priorityDays: 21 });

function ShareTeams({ schedules }: { schedules: TeamSchedule[] }) {
  const { api, queryClient } = useRuntime();
  const teams = schedules.flatMap(({ overview }) =>
    overview && !overview.isSeasonEnded ? overview : [],
  );
  const [chosenIds, setChosenIds] = useState<string[]>();
  const selectedIds =
    chosenIds ?? teams.slice(0, LIMITS.teamsPerShareLink).map(({ team }) => team.id);
  const isOverLimit = selectedIds.length > LIMITS.teamsPerShareLink;

  const { data: { links } = { links: [] } } = useQuery({
    queryKey: LINKS_QUERY_KEY,
    queryFn: api.getShareLinks,
    persister: persister.persisterFn,
  });
  const reloadLinks = () => reloadQueries(queryClient, { queryKey: LINKS_QUERY_KEY });
  const creation = useAction('Couldn’t create the link', async () => {
    const { url } = await api.createShareLink(selectedIds);
    await Promise.all([reloadLinks(), shareText(url)]);
  });
  const revocation = useAction('Couldn’t revoke the link', async (code: string) => {
    await api.revokeShareLink(code);
    await reloadLinks();
  });

  return (
    <ScreenScrollView canRefresh>
      {teams.length === 0 ? (
        <NoTeamsState
          icon="share-social-outline"
          title="No teams to share"
          message="Follow a team, then send it to other families in one link."
        />
      ) : (
        <>
          <Text color={colors.textMuted}>
            Send teams to another family in one link. Your labels and alert settings stay private.
          </Text>
          <TeamChecklist teams={teams} selectedIds={selectedIds} onChange={setChosenIds} />
          {isOverLimit && (
            <Banner
              isAlert
              tone="warning"
              icon="alert-circle-outline"
              title={`A link holds up to ${LIMITS.teamsPerShareLink} teams`}
            />
          )}
          <Button
            icon="link"
            label="Create link"
            isDisabled={selectedIds.length === 0 || isOverLimit}
            isBusy={creation.isPending}
            onPress={creation.mutate}
          />
        </>
      )}
      {links.length > 0 && <SectionHeader title="Your links" />}
      {links.map((link) => (
        <ShareLinkCard key={link.code} link={link} onRevoke={() => revocation.mutate(link.code)} />
      ))}
    </ScreenScrollView>
  );
}

export function ShareTeamsScreen() {
  const query = useFollowedSchedules();
  return (
    <Screen title="Share teams">
      {useIsSignedIn() ? (
        <QueryContent query={query} subject="Your list of teams">
          {(schedules) => <ShareTeams schedules={schedules} />}
        </QueryContent>
      ) : (
        <SignInRequired
          icon="share-social-outline"
          title="Sign in to share"
          message="Creating a link takes a free account. Opening one doesn’t."
        />
      )}
    </Screen>
  );
}
