import { colors } from '@cutline/design-tokens';
import {
  ALERT_SETTINGS,
  describeConference,
  shortenTeamName,
  type TeamOverview,
} from '@cutline/shared';
import { useState } from 'react';
import { useAppNavigation, type ScreenProps, type TeamSegment } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';
import { Button, IconButton } from '../../ui/Button';
import { Screen, Toolbar } from '../../ui/Screen';
import { SegmentContent, SegmentStack } from '../../ui/SegmentContent';
import { SegmentedControl, type Option } from '../../ui/SegmentedControl';
import { EmptyState, QueryContent } from '../../ui/states';
import { EventList } from '../events/EventList';
import { TeamGames } from '../games/TeamGames';
import { Predict } from '../predict/Predict';
import { TeamStandings } from '../standings/TeamStandings';
import { followTeams, useFollow } from './follows';
import { useTeamSchedule, type TeamSchedule } from './teamSchedule';

const SEGMENTS: Option<TeamSegment>[] = [
  { value: 'standings', label: 'Standings' },
  { value: 'games', label: 'Games' },
  { value: 'events', label: 'Events' },
  { value: 'predict', label: 'Predict' },
];

function FollowPrompt({
  overview: { team, conference, isSeasonEnded },
}: {
  overview: TeamOverview;
}) {
  const navigation = useAppNavigation();
  const follow = useFollow(team.id);
  if (isSeasonEnded) {
    const findTeam = () =>
      navigation.navigate('AddTeam', {
        query: `${team.clubName} ${conference.gender.toLowerCase()}`,
        replacedTeamId: team.id,
      });
    return (
      <Banner
        tone="warning"
        icon="flag-outline"
        title="Season ended"
        message={`See ${team.clubName}’s current teams.`}
        action={{ label: 'Find team', onPress: findTeam }}
      />
    );
  }
  return follow ? null : (
    <Button icon="add" label="Follow" onPress={() => followTeams([team.id])} />
  );
}

function TeamSegments({
  schedule,
  initialSegment,
}: {
  schedule: TeamSchedule;
  initialSegment: TeamSegment;
}) {
  const [segment, setSegment] = useState(initialSegment);
  const { overview, teamId } = schedule;
  if (!overview)
    return (
      <EmptyState
        icon="help-circle-outline"
        title="Not in our leagues"
        message="Cutline doesn’t cover this team’s league, so it can’t be followed."
      />
    );
  return (
    <>
      <Toolbar>
        <FollowPrompt overview={overview} />
        <SegmentedControl
          label="Team sections"
          options={SEGMENTS}
          value={segment}
          onChange={setSegment}
        />
      </Toolbar>
      <SegmentStack>
        <SegmentContent isSelected={segment === 'standings'}>
          <TeamStandings overview={overview} />
        </SegmentContent>
        <SegmentContent isSelected={segment === 'games'}>
          <TeamGames schedule={schedule} />
        </SegmentContent>
        <SegmentContent isSelected={segment === 'events'}>
          <EventList teamIds={[teamId]} includesPast />
        </SegmentContent>
        <SegmentContent isSelected={segment === 'predict'}>
          <Predict overview={overview} />
        </SegmentContent>
      </SegmentStack>
    </>
  );
}

export function TeamDetailScreen({ navigation, route: { params } }: ScreenProps<'TeamDetail'>) {
  const { teamId } = params;
  const query = useTeamSchedule(teamId);
  const follow = useFollow(teamId);
  const overview = query.data?.overview;
  const hasAlerts = ALERT_SETTINGS.some((setting) => follow?.[setting]);
  // A link can carry any text as `segment`.
  const initialSegment =
    SEGMENTS.find(({ value }) => value === params.segment)?.value ?? 'standings';

  return (
    <Screen
      title={overview ? shortenTeamName(overview.team.name) : 'Team'}
      subtitle={overview ? describeConference(overview.conference) : undefined}
      trailing={
        overview && (
          <IconButton
            label="Team alerts"
            icon={hasAlerts ? 'notifications' : 'notifications-outline'}
            color={colors.accent}
            onPress={() => navigation.navigate('TeamAlerts', { teamId })}
          />
        )
      }
    >
      <QueryContent query={query} subject="This team">
        {(schedule) => (
          <TeamSegments
            key={`${teamId} ${initialSegment}`}
            schedule={schedule}
            initialSegment={initialSegment}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
