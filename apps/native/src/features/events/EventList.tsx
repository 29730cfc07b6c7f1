import { colors } from '@cutline/design-tokens';
import { formatDateRange, type TournamentEvent } from '@cutline/shared';
import { useQueries } from '@tanstack/react-query';
import { sortBy, uniqBy } from 'es-toolkit/array';
import { memo } from 'react';
import { useRuntime } from '../../lib/runtime';
import { useDeviceTime } from '../../lib/time';
import { useAppNavigation } from '../../navigation/routes';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { OutlinedCard } from '../../ui/OutlinedCard';
import { ScreenList } from '../../ui/scrolling';
import { EmptyState, QueryContent } from '../../ui/states';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { FollowTag } from '../teams/FollowTag';
import { useFollow } from '../teams/follows';
import { MissingTeamsBanner } from '../teams/MissingTeamsBanner';
import { NoTeamsState } from '../teams/NoTeamsState';
import { combineTeamQueries } from '../teams/teamSchedule';
import { buildTeamEventsQuery } from './eventQueries';

function describeProgress(
  { startDate, endDate, schedulePosted }: TournamentEvent,
  today: string,
): { label: string; color: string } {
  if (endDate < today) return { label: 'Finished', color: colors.textMuted };
  if (!schedulePosted) return { label: 'Schedule not posted', color: colors.textMuted };
  return startDate <= today
    ? { label: 'In progress', color: colors.positive }
    : { label: 'Schedule posted', color: colors.accent };
}

const EventCard = memo(function EventCard({
  event,
  teamId,
}: {
  event: TournamentEvent;
  teamId: string;
}) {
  const navigation = useAppNavigation();
  const progress = describeProgress(
    event,
    useDeviceTime((time) => time.today),
  );
  const follow = useFollow(teamId);
  const dates = formatDateRange(event.startDate, event.endDate);
  return (
    <Touchable
      label={null}
      onPress={() => navigation.push('EventDetail', { teamId, eventId: event.id })}
    >
      <OutlinedCard label={dates} color={colors.tournament}>
        <Row gap="sm">
          <Icon name="trophy-outline" size={30} color={colors.tournament} />
          <Column isFlexible>
            <Text variant="teamName" size="xl">
              {event.name}
            </Text>
            <Text variant="caption">
              {[event.division, event.location].filter(Boolean).join(' · ')}
            </Text>
          </Column>
          <Icon name="chevron-forward" />
        </Row>
        <Row canWrap>
          {follow && <FollowTag follow={follow} />}
          <Tag {...progress} />
        </Row>
      </OutlinedCard>
    </Touchable>
  );
});

/** Lists an event once for each of `teamIds` that is entered in it, upcoming events first. */
export function EventList({
  teamIds,
  includesPast,
}: {
  teamIds: readonly string[];
  includesPast?: boolean;
}) {
  const runtime = useRuntime();
  const today = useDeviceTime((time) => time.today);
  const query = useQueries({
    queries: teamIds.map((teamId) => buildTeamEventsQuery(runtime, teamId)),
    combine: combineTeamQueries<TournamentEvent[]>,
  });
  const listEntries = (eventLists: TournamentEvent[][]) => {
    const events = uniqBy(eventLists.flat(), ({ id }) => id).filter(
      ({ endDate }) => includesPast || endDate >= today,
    );
    return sortBy(events, [({ endDate }) => Number(endDate < today), 'startDate']).flatMap(
      (event) =>
        teamIds
          .filter((teamId) => event.teamIds.includes(teamId))
          .map((teamId) => ({ event, teamId })),
    );
  };

  return (
    <QueryContent query={query} subject="The list of tournaments">
      {(eventLists) => (
        <ScreenList
          canRefresh
          data={listEntries(eventLists)}
          keyExtractor={({ event, teamId }) => `${event.id} ${teamId}`}
          renderItem={({ item }) => <EventCard {...item} />}
          ListHeaderComponent={<MissingTeamsBanner failedCount={query.failedCount} />}
          ListEmptyComponent={
            teamIds.length === 0 ? (
              <NoTeamsState
                icon="trophy-outline"
                title="No tournaments yet"
                message="Follow a team to see its showcases, playoffs and brackets here."
              />
            ) : (
              <EmptyState
                icon="trophy-outline"
                title="No tournaments coming up"
                message="Showcases and playoffs appear here once a team is entered."
              />
            )
          }
        />
      )}
    </QueryContent>
  );
}
