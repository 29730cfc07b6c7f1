import { colors } from '@cutline/design-tokens';
import { formatCount, getGameDate, hasMovedRecently, type Game } from '@cutline/shared';
import { groupBy } from 'es-toolkit/array';
import { useMemo, useState } from 'react';
import { useRuntime } from '../../lib/runtime';
import { useDeviceTime } from '../../lib/time';
import { Button } from '../../ui/Button';
import { Freshness } from '../../ui/Freshness';
import { Column } from '../../ui/layout';
import { ScreenList } from '../../ui/scrolling';
import { SectionHeader } from '../../ui/SectionHeader';
import { EmptyState } from '../../ui/states';
import { buildTeamCalendarUrl, SubscribeSheet } from '../calendar/SubscribeSheet';
import type { TeamSchedule } from '../teams/teamSchedule';
import { WeatherAttribution } from '../weather/WeatherAttribution';
import { GameCard } from './GameCard';

function getSectionTitle(date: string | null, today: string): 'Today' | 'Earlier' | 'Coming up' {
  if (date === today) return 'Today';
  return date !== null && date < today ? 'Earlier' : 'Coming up';
}

function toListItems(heading: string, games: readonly Game[] = []) {
  return games.map((game, index) => ({ game, heading: index === 0 ? heading : null }));
}

export function TeamGames({ schedule }: { schedule: TeamSchedule }) {
  const { teamId, games, venues, changes, overview } = schedule;
  const { settings } = useRuntime();
  const { now, today, zone } = useDeviceTime();
  const [isExpanded, setIsExpanded] = useState(false);
  const [isSubscribing, setIsSubscribing] = useState(false);
  const sections: Partial<Record<string, Game[]>> = useMemo(
    () => groupBy(games, (game) => getSectionTitle(getGameDate(game, zone), today)),
    [games, today, zone],
  );

  // While games remain, only the latest result comes before them, so the next game needs no scrolling.
  const earlierGames = sections.Earlier ?? [];
  const hiddenCount =
    isExpanded || earlierGames.length === games.length ? 0 : Math.max(0, earlierGames.length - 1);
  const items = [
    ...toListItems('Today', sections.Today),
    ...toListItems('Earlier', earlierGames.slice(hiddenCount)),
    ...toListItems('Coming up', sections['Coming up']),
  ];

  return (
    <>
      <ScreenList
        canRefresh
        data={items}
        initialNumToRender={2}
        keyExtractor={({ game }) => game.id}
        renderItem={({ item: { game, heading } }) => (
          <Column gap="sm">
            {heading !== null && (
              <SectionHeader
                title={heading}
                color={heading === 'Today' ? colors.accent : undefined}
              />
            )}
            {heading === 'Earlier' && hiddenCount > 0 && (
              <Button
                variant="text"
                icon="chevron-up"
                label={`Show ${formatCount(hiddenCount, 'earlier game')}`}
                onPress={() => setIsExpanded(true)}
              />
            )}
            <GameCard
              game={game}
              teamId={teamId}
              venues={venues}
              hasMoved={hasMovedRecently(game, changes, now)}
            />
          </Column>
        )}
        ListHeaderComponent={
          <Freshness receivedAt={schedule.receivedAt} checkedAt={overview?.checkedAt} />
        }
        ListEmptyComponent={
          <EmptyState
            icon="calendar-outline"
            title="No games yet"
            message="Games appear here as soon as the league posts the schedule."
          />
        }
        ListFooterComponent={
          <Column gap="xs">
            <Button
              variant="secondary"
              icon="calendar-outline"
              label="Add to calendar"
              onPress={() => setIsSubscribing(true)}
            />
            <WeatherAttribution />
          </Column>
        }
      />
      {isSubscribing && (
        <SubscribeSheet
          url={buildTeamCalendarUrl(settings, teamId)}
          onClose={() => setIsSubscribing(false)}
        />
      )}
    </>
  );
}
