import { colors } from '@cutline/design-tokens';
import { formatCount, INVALID_LINK_MESSAGE, type SharedTeams } from '@cutline/shared';
import { useQuery } from '@tanstack/react-query';
import { difference } from 'es-toolkit/array';
import { useEffect, useState } from 'react';
import { hasErrorCode } from '../../lib/api/errors';
import { useRuntime } from '../../lib/runtime';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { ScreenScrollView } from '../../ui/scrolling';
import { LoadingState, QueryContent } from '../../ui/states';
import { Text } from '../../ui/Text';
import { followTeams, useFollowedTeamIds } from '../teams/follows';
import { NoTeamsState } from '../teams/NoTeamsState';
import { TeamChecklist } from './TeamChecklist';

function SharedTeamList({ teams, skippedCount }: SharedTeams) {
  const navigation = useAppNavigation();
  const followedIds = useFollowedTeamIds();
  const teamIds = teams.map(({ team }) => team.id);
  const [selectedIds, setSelectedIds] = useState(() => difference(teamIds, followedIds));
  const onlyTeamId = teams.length === 1 && skippedCount === 0 ? teamIds[0] : undefined;
  const isFollowingAll = difference(teamIds, followedIds).length === 0;
  const followSelected = () => {
    if (followTeams(teamIds.filter((teamId) => selectedIds.includes(teamId))))
      navigation.popTo('Tabs', { screen: 'MyTeams' });
  };

  useEffect(() => {
    if (onlyTeamId) navigation.replace('TeamDetail', { teamId: onlyTeamId });
  }, [onlyTeamId, navigation]);
  if (onlyTeamId) return <LoadingState />;

  return (
    <ScreenScrollView>
      {skippedCount > 0 && (
        <Banner
          icon="information-circle-outline"
          title={`Skipped ${formatCount(skippedCount, 'team')}`}
          message="No longer listed by the league."
        />
      )}
      {teams.length === 0 ? (
        <NoTeamsState
          icon="flag-outline"
          title="No teams left in this link"
          message="Search for the club to find this season’s teams."
        />
      ) : (
        <>
          <Text color={colors.textMuted}>
            {isFollowingAll
              ? 'You already follow all of these teams.'
              : 'Choose the teams to add to My Teams. No account needed.'}
          </Text>
          <TeamChecklist
            teams={teams}
            selectedIds={selectedIds}
            followedIds={followedIds}
            onChange={setSelectedIds}
          />
          <Button
            label={isFollowingAll ? 'Go to My Teams' : 'Follow selected'}
            isDisabled={!isFollowingAll && selectedIds.length === 0}
            onPress={followSelected}
          />
        </>
      )}
    </ScreenScrollView>
  );
}

export function SharedLinkScreen({ route }: ScreenProps<'SharedLink'>) {
  const { code } = route.params;
  const { api } = useRuntime();
  // Never cached: a link can be revoked at any time.
  const query = useQuery({
    queryKey: ['sharedTeams', code],
    queryFn: () => api.getSharedTeams(code),
    gcTime: 0,
    staleTime: Infinity,
  });
  return (
    <Screen title="Shared teams">
      {hasErrorCode(query.error, 'not_found') ? (
        <NoTeamsState
          icon="unlink-outline"
          title={INVALID_LINK_MESSAGE}
          message="Ask for a new link, or find the team yourself."
        />
      ) : (
        <QueryContent query={query} subject="This link">
          {(shared) => <SharedTeamList key={code} {...shared} />}
        </QueryContent>
      )}
    </Screen>
  );
}
