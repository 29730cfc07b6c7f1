import { colors, spacing } from '@cutline/design-tokens';
import {
  describeField,
  describeKickoff,
  findNextGames,
  type NextGames,
  type PossibleGame,
} from '@cutline/shared';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useDeviceTime } from '../../lib/time';
import type { IconName } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { OutlinedCard } from '../../ui/OutlinedCard';
import { SectionHeader } from '../../ui/SectionHeader';
import { EmptyState } from '../../ui/states';
import { TeamBadge } from '../../ui/TeamBadge';
import { Text } from '../../ui/Text';
import type { EventViewProps } from './EventSchedule';

const EMPTY_STATES: Record<
  NextGames['status'],
  { icon: IconName; title: string; message: string }
> = {
  CHAMPION: { icon: 'trophy', title: 'Champions', message: 'We won the final.' },
  OUT: {
    icon: 'flag-outline',
    title: 'We’re out',
    message: 'We have no more games in this tournament.',
  },
  PLAYING: {
    icon: 'calendar-outline',
    title: 'No knockout game in reach',
    message:
      'Our remaining games are under Schedule. No published knockout game follows from them.',
  },
  UNDETERMINED: {
    icon: 'hourglass-outline',
    title: 'Nothing announced',
    message: 'The organizer hasn’t listed another game for us. Any new one will appear here.',
  },
};

function PossibleGameCard({ slot, game, condition, opponentSource, candidates }: PossibleGame) {
  const { today, zone } = useDeviceTime();
  const opponents =
    candidates.length > 0 ? candidates : [{ opponentName: opponentSource || 'TBD', condition }];
  return (
    <OutlinedCard
      label={`${slot.round} · Game ${slot.label}`}
      color={condition ? colors.tournament : colors.accent}
    >
      {game && (
        <Column gap="xxs">
          <Text variant="number" size="lg">
            {describeKickoff(game, today, zone)}
          </Text>
          <Text variant="caption">{describeField(game)}</Text>
        </Column>
      )}
      {opponents.map((opponent) => (
        <Row
          key={`${opponent.opponentName} ${opponent.condition}`}
          gap="sm"
          style={styles.opponent}
        >
          <TeamBadge name={candidates.length > 0 ? opponent.opponentName : '?'} size={34} />
          <Column isFlexible>
            <Text variant="teamName">{opponent.opponentName}</Text>
            <Text variant="caption">{opponent.condition ?? 'We’re in this game'}</Text>
          </Column>
        </Row>
      ))}
    </OutlinedCard>
  );
}

export function PossibleNextGames({ detail, teamId }: EventViewProps) {
  const { status, possibleGames } = useMemo(() => findNextGames(detail, teamId), [detail, teamId]);
  if (possibleGames.length === 0) return <EmptyState {...EMPTY_STATES[status]} />;
  return (
    <>
      <SectionHeader title="Possible next games" />
      {possibleGames.map((possibleGame) => (
        <PossibleGameCard
          key={`${possibleGame.slot.id} ${possibleGame.condition}`}
          {...possibleGame}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  opponent: { borderTopWidth: 1, borderColor: colors.border, paddingTop: spacing.xs },
});
