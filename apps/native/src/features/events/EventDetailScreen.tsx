import { colors } from '@cutline/design-tokens';
import {
  compareStrings,
  formatCount,
  formatDateRange,
  shortenTeamNames,
  type EventDetail,
} from '@cutline/shared';
import { useState } from 'react';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { Deferred } from '../../ui/Deferred';
import { Freshness } from '../../ui/Freshness';
import { Panel } from '../../ui/layout';
import { Screen, Toolbar } from '../../ui/Screen';
import { ScreenScrollView } from '../../ui/scrolling';
import { SectionHeader } from '../../ui/SectionHeader';
import { SegmentContent, SegmentStack } from '../../ui/SegmentContent';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { EmptyState, QueryContent } from '../../ui/states';
import { Text } from '../../ui/Text';
import { useFollow } from '../teams/follows';
import { EventBracket } from './EventBracket';
import { useEvent } from './eventQueries';
import { EventSchedule, type EventViewProps } from './EventSchedule';
import { PossibleNextGames } from './PossibleNextGames';

function EntrantList({ detail, teamId }: EventViewProps) {
  const entrants = [...shortenTeamNames(detail.entrants)].sort(([, first], [, second]) =>
    compareStrings(first, second),
  );
  return (
    <Deferred>
      <SectionHeader title={`${formatCount(entrants.length, 'team')} entered`} />
      <Panel gap="xs">
        {entrants.map(([id, name]) => (
          <Text key={id} variant="teamName" color={id === teamId ? colors.accent : colors.text}>
            {name}
          </Text>
        ))}
      </Panel>
    </Deferred>
  );
}

function UnpostedSchedule({ detail, teamId }: EventViewProps) {
  const navigation = useAppNavigation();
  const isAlertOn = useFollow(teamId)?.alertSchedule;
  return (
    <>
      <EmptyState
        icon="hourglass-outline"
        title="Schedule not posted yet — we'll alert you."
        message={
          isAlertOn
            ? 'Times and fields appear here as soon as the organizer posts them.'
            : 'Turn on this team’s schedule alert so that we can reach you.'
        }
        action={
          isAlertOn
            ? undefined
            : {
                label: 'Set up alerts',
                onPress: () => navigation.navigate('TeamAlerts', { teamId }),
              }
        }
      />
      <EntrantList detail={detail} teamId={teamId} />
    </>
  );
}

function listViews({ event, groups, slots }: EventDetail) {
  const hasKnockout = slots.length > 0;
  const views = [
    {
      value: 'schedule',
      label: 'Schedule',
      Content: event.schedulePosted ? EventSchedule : UnpostedSchedule,
      isAvailable: true,
    },
    {
      value: 'bracket',
      label: hasKnockout ? 'Bracket' : 'Table',
      Content: EventBracket,
      isAvailable: hasKnockout || groups.length > 0,
    },
    { value: 'next', label: 'Next games', Content: PossibleNextGames, isAvailable: hasKnockout },
    {
      value: 'teams',
      label: 'Teams',
      Content: EntrantList,
      isAvailable: event.schedulePosted && !hasKnockout && groups.length === 0,
    },
  ];
  return views.filter(({ isAvailable }) => isAvailable);
}

function EventContent({
  detail,
  teamId,
}: {
  detail: EventDetail & { receivedAt: number };
  teamId: string;
}) {
  const [selectedView, setSelectedView] = useState('schedule');
  const views = listViews(detail);
  const view = views.find(({ value }) => value === selectedView) ?? views[0];
  const { startDate, endDate, location, teamIds } = detail.event;
  return (
    <>
      <Toolbar>
        <Text variant="label" color={colors.tournament} isCentered>
          {[formatDateRange(startDate, endDate), location, formatCount(teamIds.length, 'team')]
            .filter(Boolean)
            .join(' · ')}
        </Text>
        {views.length > 1 && (
          <SegmentedControl
            label="Event sections"
            options={views}
            value={view?.value}
            onChange={setSelectedView}
          />
        )}
      </Toolbar>
      <SegmentStack>
        {views.map(({ value, Content }) => (
          <SegmentContent key={value} isSelected={value === view?.value}>
            <ScreenScrollView canRefresh>
              <Content detail={detail} teamId={teamId} />
              <Freshness receivedAt={detail.receivedAt} />
            </ScreenScrollView>
          </SegmentContent>
        ))}
      </SegmentStack>
    </>
  );
}

export function EventDetailScreen({ route }: ScreenProps<'EventDetail'>) {
  const { eventId, teamId } = route.params;
  const query = useEvent(eventId);
  return (
    <Screen title={query.data?.event.name ?? 'Event'} subtitle={query.data?.event.division}>
      <QueryContent query={query} subject="This tournament">
        {(detail) => <EventContent detail={detail} teamId={teamId} />}
      </QueryContent>
    </Screen>
  );
}
