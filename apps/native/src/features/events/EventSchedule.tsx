import { colors, motion, spacing } from '@cutline/design-tokens';
import {
  formatCount,
  formatRelativeDate,
  getGameDate,
  hasMovedRecently,
  involvesTeam,
  type EventDetail,
  type Game,
} from '@cutline/shared';
import { groupBy, partition } from 'es-toolkit/array';
import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import Collapsible from 'react-native-collapsible';
import { useReducedMotion } from 'react-native-reanimated';
import { useDeviceTime } from '../../lib/time';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Column, sharedStyles } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { GameCard } from '../games/GameCard';
import { WeatherAttribution } from '../weather/WeatherAttribution';
import { EventGameRow } from './EventGameRow';

export interface EventViewProps {
  detail: EventDetail;
  teamId: string;
}

interface EventDayProps extends EventViewProps {
  title: string;
  games: Game[];
  isInitiallyExpanded: boolean;
}

function EventDay({ detail, teamId, title, games, isInitiallyExpanded }: EventDayProps) {
  const now = useDeviceTime((time) => time.now);
  const isMotionReduced = useReducedMotion();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  // Collapsible measures its content only when it opens, so it has to mount closed.
  const isCollapsed = !useDeferredValue(isExpanded, false);
  const [isShowingAll, setIsShowingAll] = useState(false);
  const [ownGames, otherGames] = partition(games, (game) => involvesTeam(game, teamId));
  const summary =
    ownGames.length > 0
      ? `We play ${ownGames.length} of ${games.length}`
      : formatCount(games.length, 'game');

  return (
    <Column>
      <Touchable
        label={`${title}, ${summary}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Text variant="label" size="sm" color={colors.text} style={sharedStyles.flexible}>
          {title}
        </Text>
        <Text variant="caption">{summary}</Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      <Collapsible
        collapsed={isCollapsed}
        renderChildrenCollapsed={false}
        duration={isMotionReduced ? 0 : motion.durationMs}
      >
        <Column gap="sm" style={styles.games}>
          {ownGames.map((game) => (
            <GameCard
              key={game.id}
              game={game}
              teamId={teamId}
              venues={detail.venues}
              hasMoved={hasMovedRecently(game, detail.changes, now)}
            />
          ))}
          {ownGames.length > 0 && otherGames.length > 0 && (
            <Button
              variant="text"
              label={
                isShowingAll
                  ? 'Hide other games'
                  : `Show ${formatCount(otherGames.length, 'other game')}`
              }
              onPress={() => setIsShowingAll(!isShowingAll)}
            />
          )}
          {(isShowingAll || ownGames.length === 0) &&
            otherGames.map((game) => <EventGameRow key={game.id} game={game} teamId={teamId} />)}
        </Column>
      </Collapsible>
    </Column>
  );
}

export function EventSchedule({ detail, teamId }: EventViewProps) {
  const { today, zone } = useDeviceTime();
  const days = useMemo(
    () => Object.entries(groupBy(detail.games, (game) => getGameDate(game, zone) ?? '')),
    [detail.games, zone],
  );
  const ownDates = days
    .filter(([, games]) => games.some((game) => involvesTeam(game, teamId)))
    .map(([date]) => date);
  const upcomingDates = ownDates.filter((date) => date >= today);
  const expandedDates = upcomingDates.length > 0 ? upcomingDates : ownDates.slice(-1);

  return (
    <>
      {days.map(([date, games]) => (
        <EventDay
          key={date}
          detail={detail}
          teamId={teamId}
          title={formatRelativeDate(date || null, today)}
          games={games}
          isInitiallyExpanded={expandedDates.includes(date)}
        />
      ))}
      <WeatherAttribution />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.panelRaised,
  },
  games: { paddingTop: spacing.sm },
});
