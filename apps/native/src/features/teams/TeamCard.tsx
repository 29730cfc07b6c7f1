import { colors, spacing } from '@cutline/design-tokens';
import {
  describeConference,
  describeField,
  describeKickoff,
  describeOpponent,
  describeRankDifference,
  findNextGame,
  formatOrdinal,
  hasMovedRecently,
  shortenTeamName,
  type Follow,
  type Game,
} from '@cutline/shared';
import { StyleSheet, View } from 'react-native';
import { useDeviceTime } from '../../lib/time';
import { Column, Panel, Row } from '../../ui/layout';
import { Tag } from '../../ui/Tag';
import { TeamBadge } from '../../ui/TeamBadge';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { MovedTag } from '../games/MovedTag';
import { useGameWeather } from '../weather/useGameWeather';
import { WeatherChip } from '../weather/WeatherChip';
import { getFollowColor } from './follows';
import type { TeamSchedule } from './teamSchedule';

function NextGame({ game, schedule }: { game: Game; schedule: TeamSchedule }) {
  const { now, today, zone } = useDeviceTime();
  const weather = useGameWeather(game, schedule.venues);
  return (
    <>
      <Row canWrap>
        <Text
          variant="number"
          color={game.competition === 'LEAGUE' ? colors.league : colors.tournament}
        >
          {describeKickoff(game, today, zone)}
        </Text>
        {hasMovedRecently(game, schedule.changes, now) && <MovedTag />}
      </Row>
      <Text variant="strong">{describeOpponent(game, schedule.teamId)}</Text>
      <Text variant="caption">{describeField(game)}</Text>
      <WeatherChip weather={weather} />
    </>
  );
}

function UnavailableTeamCard({
  schedule,
  hasFailed,
}: Pick<TeamCardProps, 'schedule' | 'hasFailed'>) {
  const pendingMessage = hasFailed
    ? 'This team hasn’t loaded yet. Refresh when you have a signal.'
    : 'Loading…';
  return (
    <Panel style={styles.unavailable}>
      <Text variant="caption">
        {schedule ? 'This team is no longer listed. Swipe left to unfollow it.' : pendingMessage}
      </Text>
    </Panel>
  );
}

interface TeamCardProps {
  follow: Follow;
  schedule: TeamSchedule | undefined;
  hasFailed: boolean;
  onPress: () => void;
  onLongPress: () => void;
}

export function TeamCard({ follow, schedule, hasFailed, onPress, onLongPress }: TeamCardProps) {
  const { now, today } = useDeviceTime();
  if (!schedule?.overview) return <UnavailableTeamCard schedule={schedule} hasFailed={hasFailed} />;

  const { team, conference, standing, leagueRank, isSeasonEnded } = schedule.overview;
  const name = shortenTeamName(team.name);
  const color = getFollowColor(follow, team.name);
  const rankDifference = describeRankDifference(standing.rank, leagueRank);
  const nextGame = isSeasonEnded ? undefined : findNextGame(schedule.games, now, today);
  const noGameMessage = isSeasonEnded
    ? 'Season ended. Tap to find this season’s team.'
    : 'No upcoming games';

  return (
    <View style={[styles.card, { borderLeftColor: color }]}>
      <Touchable label={null} onPress={onPress} onLongPress={onLongPress}>
        <Column gap="xs" style={styles.section}>
          <Row gap="sm">
            <TeamBadge name={team.name} crestUrl={team.crestUrl} size={44} />
            <Column isFlexible>
              <Text variant="teamName" size="xl">
                {name}
              </Text>
              <Text variant="caption">{describeConference(conference)}</Text>
            </Column>
            <View style={styles.rank}>
              <Text variant="number" size="xl" color={colors.accent}>
                {formatOrdinal(standing.rank)}
              </Text>
              <Text variant="label">{standing.points} pts</Text>
            </View>
          </Row>
          {Boolean(follow.label || rankDifference) && (
            <Row canWrap>
              {follow.label ? <Tag isFilled label={follow.label} color={color} /> : null}
              {rankDifference ? (
                <Text variant="caption" color={colors.accent}>
                  {rankDifference}
                </Text>
              ) : null}
            </Row>
          )}
        </Column>
        <Column gap="xxs" style={[styles.section, styles.nextGame]}>
          {nextGame ? (
            <NextGame game={nextGame} schedule={schedule} />
          ) : (
            <Text color={isSeasonEnded ? colors.warning : colors.textMuted}>{noGameMessage}</Text>
          )}
        </Column>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.panel,
    borderColor: colors.border,
    borderWidth: 1,
    borderLeftWidth: 3,
  },
  section: { padding: spacing.sm },
  rank: { alignItems: 'flex-end', gap: 2 },
  nextGame: { borderTopWidth: 1, borderColor: colors.border },
  unavailable: { minHeight: 120, justifyContent: 'center' },
});
