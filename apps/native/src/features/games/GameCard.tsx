import { colors, spacing } from '@cutline/design-tokens';
import { describeField, getTeamIds, type Game, type Venue } from '@cutline/shared';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useFollows } from '../teams/follows';
import { FollowTag } from '../teams/FollowTag';
import { useGameWeather } from '../weather/useGameWeather';
import { WeatherChip } from '../weather/WeatherChip';
import { Matchup } from './Matchup';
import { MovedTag } from './MovedTag';

interface GameCardProps {
  game: Game;
  teamId: string;
  venues: readonly Venue[];
  hasMoved: boolean;
  hasClash?: boolean;
  showsFollows?: boolean;
}

export const GameCard = memo(function GameCard({
  game,
  teamId,
  venues,
  hasMoved,
  hasClash,
  showsFollows,
}: GameCardProps) {
  const navigation = useAppNavigation();
  const weather = useGameWeather(game, venues);
  const follows = useFollows().filter(
    (follow) => showsFollows && getTeamIds(game).includes(follow.teamId),
  );
  const hasTags = follows.length > 0 || hasMoved || hasClash || weather.status !== 'NONE';

  return (
    <Touchable
      label={null}
      onPress={() => navigation.push('GameDetail', { teamId, gameId: game.id })}
    >
      <Matchup game={game} teamId={teamId}>
        <Column gap="xs" style={styles.footer}>
          <Row gap="xxs">
            <Icon name="location-outline" size={16} />
            <Text variant="caption" color={colors.text}>
              {[describeField(game), game.eventId && game.eventName].filter(Boolean).join(' · ')}
            </Text>
          </Row>
          {hasTags && (
            <Row canWrap>
              {follows.map((follow) => (
                <FollowTag key={follow.teamId} follow={follow} />
              ))}
              {hasMoved && <MovedTag />}
              {hasClash && <Tag icon="warning" label="Clash" color={colors.warning} />}
              <WeatherChip weather={weather} />
            </Row>
          )}
        </Column>
      </Matchup>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  footer: { borderTopWidth: 1, borderColor: colors.border, paddingTop: spacing.xs },
});
