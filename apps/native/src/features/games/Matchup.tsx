import { colors, spacing } from '@cutline/design-tokens';
import {
  describeStatus,
  formatRelativeDate,
  formatScore,
  formatShootout,
  formatTime,
  getGameDate,
  getTeamResult,
  hasResult,
  involvesTeam,
  isCalledOff,
  shortenTeamName,
  type Game,
  type Side,
} from '@cutline/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDeviceTime } from '../../lib/time';
import { OutlinedCard } from '../../ui/OutlinedCard';
import { RESULT_STYLES } from '../../ui/results';
import { TeamBadge } from '../../ui/TeamBadge';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

function GameHero({ game, teamId }: { game: Game; teamId: string }) {
  const { now, today, zone } = useDeviceTime();
  const status = describeStatus(game, now, today);
  const result =
    hasResult(game) && involvesTeam(game, teamId)
      ? RESULT_STYLES[getTeamResult(game, teamId)]
      : undefined;
  const shootout = formatShootout(game);
  const kickoff = isCalledOff(game) ? null : game.kickoffUtc;

  return (
    <View style={styles.hero}>
      <Text variant="label" color={colors.text} isCentered>
        {formatRelativeDate(getGameDate(game, zone), today)}
      </Text>
      {hasResult(game) && <Text variant="score">{formatScore(game)}</Text>}
      {!hasResult(game) && kickoff !== null && (
        <Text variant="number" size="xl" isCentered>
          {formatTime(kickoff, zone)}
        </Text>
      )}
      {status === null && kickoff === null && (
        <Text variant="number" size="lg" isCentered>
          Time TBD
        </Text>
      )}
      {status !== null && (
        <Text
          variant="label"
          size={isCalledOff(game) ? 'md' : 'xs'}
          isCentered
          color={hasResult(game) ? result?.color : colors.warning}
        >
          {result && !shootout ? result.pastLabel : status}
        </Text>
      )}
      {shootout !== null && (
        <Text variant="caption" isCentered>
          {shootout}
        </Text>
      )}
    </View>
  );
}

interface MatchupProps {
  game: Game;
  /** The team whose result is named. */
  teamId: string;
  onPressTeam?: (teamId: string) => void;
  children?: ReactNode;
}

function TeamSide({
  game,
  side,
  onPressTeam,
}: Pick<MatchupProps, 'game' | 'onPressTeam'> & { side: Side }) {
  const teamId = game[`${side}TeamId`];
  const name = shortenTeamName(game[`${side}Name`]);
  const content = (
    <>
      <Text variant="label">{side}</Text>
      <TeamBadge name={teamId ? name : '?'} crestUrl={game[`${side}CrestUrl`]} />
      <Text variant="teamName" isCentered>
        {name}
      </Text>
    </>
  );
  if (!onPressTeam || !teamId) return <View style={styles.side}>{content}</View>;
  return (
    <Touchable label={null} onPress={() => onPressTeam(teamId)} style={styles.side}>
      {content}
    </Touchable>
  );
}

export function Matchup({ game, teamId, onPressTeam, children }: MatchupProps) {
  const isLeague = game.competition === 'LEAGUE';
  const isFriendly = !isLeague && game.eventId === null;
  const label = isLeague
    ? 'League'
    : [isFriendly ? game.eventName : 'Tournament', game.stage].filter(Boolean).join(' · ');
  return (
    <OutlinedCard label={label} color={isLeague ? colors.league : colors.tournament}>
      <View style={styles.row}>
        <TeamSide game={game} side="home" onPressTeam={onPressTeam} />
        <GameHero game={game} teamId={teamId} />
        <TeamSide game={game} side="away" onPressTeam={onPressTeam} />
      </View>
      {children}
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  side: { flex: 1, alignItems: 'center', justifyContent: 'flex-start', gap: spacing.xxs },
  hero: { maxWidth: '46%', alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
});
