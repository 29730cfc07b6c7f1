import { colors } from '@cutline/design-tokens';
import {
  formatTeamTitle,
  formatRelativeDate,
  hasMovedRecently,
  involvesTeam,
  type Game,
} from '@cutline/shared';
import { useMemo, useState } from 'react';
import { useDeviceTime } from '../../lib/time';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { ScreenList } from '../../ui/scrolling';
import { SectionHeader } from '../../ui/SectionHeader';
import { QueryContent } from '../../ui/states';
import { Text } from '../../ui/Text';
import { FollowedFreshness } from '../teams/FollowedFreshness';
import { useFollows } from '../teams/follows';
import { MissingTeamsBanner } from '../teams/MissingTeamsBanner';
import { NoTeamsState } from '../teams/NoTeamsState';
import { useFollowedSchedules, type TeamSchedule } from '../teams/teamSchedule';
import { WeatherAttribution } from '../weather/WeatherAttribution';
import { ClashBanner } from './ClashBanner';
import { DayStrip } from './DayStrip';
import { buildAgenda, type AgendaDay } from './familyAgenda';
import { GameCard } from './GameCard';

const MAX_CLASH_BANNERS = 3;

function DayHeader({ day, today }: { day: AgendaDay; today: string }) {
  const follows = useFollows();
  const hiddenClashCount = day.clashes.length - MAX_CLASH_BANNERS;
  const getOwnerName = (game: Game) => {
    const overview = day.entries.find((entry) => entry.game === game)?.schedule.overview;
    return (
      follows.find(({ teamId }) => involvesTeam(game, teamId))?.label ??
      (overview ? formatTeamTitle(overview) : 'A game')
    );
  };
  return (
    <>
      <SectionHeader
        title={formatRelativeDate(day.date, today)}
        color={day.date === today ? colors.accent : colors.text}
      />
      {day.clashes.slice(0, MAX_CLASH_BANNERS).map((clash) => (
        <ClashBanner
          key={`${clash.first.id} ${clash.second.id}`}
          clash={clash}
          getOwnerName={getOwnerName}
        />
      ))}
      {hiddenClashCount > 0 && (
        <Text variant="caption">And {hiddenClashCount} more, marked on the games below.</Text>
      )}
    </>
  );
}

function Agenda({ schedules, failedCount }: { schedules: TeamSchedule[]; failedCount: number }) {
  const { now, today, zone } = useDeviceTime();
  const [requestedDate, setRequestedDate] = useState<string>();
  const days = useMemo(() => buildAgenda(schedules, today, zone), [schedules, today, zone]);
  const selectedDay = days.find(({ date }) => date === requestedDate);
  const items = (selectedDay ? [selectedDay] : days).flatMap((day) =>
    day.entries.map((entry, index) => ({ ...entry, day, startsDay: index === 0 })),
  );
  const stripDays = days.flatMap(({ date, entries, clashes }) =>
    date ? { date, gameCount: entries.length, hasClash: clashes.length > 0 } : [],
  );
  const emptyMessage =
    schedules.length > 0
      ? 'Your teams have nothing scheduled. New games appear here when they’re posted.'
      : 'Follow a team to see its times, fields and weather here.';

  return (
    <>
      {stripDays.length > 0 && (
        <DayStrip
          days={stripDays}
          today={today}
          selectedDate={selectedDay && requestedDate}
          onSelect={setRequestedDate}
        />
      )}
      <ScreenList
        key={selectedDay?.date}
        canRefresh
        data={items}
        initialNumToRender={3}
        keyExtractor={({ game }) => game.id}
        renderItem={({ item: { game, schedule, day, startsDay } }) => (
          <Column gap="sm">
            {startsDay && <DayHeader day={day} today={today} />}
            <GameCard
              showsFollows
              game={game}
              teamId={schedule.teamId}
              venues={schedule.venues}
              hasMoved={hasMovedRecently(game, schedule.changes, now)}
              hasClash={day.clashes.some(({ first, second }) => first === game || second === game)}
            />
          </Column>
        )}
        ListHeaderComponent={
          <>
            <MissingTeamsBanner failedCount={failedCount} />
            <FollowedFreshness />
          </>
        }
        ListEmptyComponent={
          <NoTeamsState icon="football-outline" title="No upcoming games" message={emptyMessage} />
        }
        ListFooterComponent={items.length > 0 ? <WeatherAttribution /> : null}
      />
    </>
  );
}

export function GamesScreen() {
  const query = useFollowedSchedules();
  return (
    <Screen isTab title="Games">
      <QueryContent query={query} subject="Your schedule">
        {(schedules) => <Agenda schedules={schedules} failedCount={query.failedCount} />}
      </QueryContent>
    </Screen>
  );
}
