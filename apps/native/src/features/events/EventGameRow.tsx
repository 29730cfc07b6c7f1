import { colors, spacing } from '@cutline/design-tokens';
import { describeField, describeKickoff, describeStatus, SIDES, type Game } from '@cutline/shared';
import { StyleSheet } from 'react-native';
import { useDeviceTime } from '../../lib/time';
import { useAppNavigation } from '../../navigation/routes';
import { Row, sharedStyles } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { ScoreLine } from './ScoreLine';

export function EventGameRow({ game, teamId }: { game: Game; teamId: string }) {
  const navigation = useAppNavigation();
  const { now, today, zone } = useDeviceTime();
  return (
    <Touchable
      label={null}
      onPress={() =>
        navigation.push('GameDetail', {
          teamId,
          gameId: game.id,
          eventId: game.eventId ?? undefined,
        })
      }
      style={[sharedStyles.panel, styles.row]}
    >
      <Row canWrap>
        <Text variant="label" color={colors.tournament}>
          {describeKickoff(game, today, zone)}
        </Text>
        <Text variant="label">
          {[game.stage, game.status === 'FINAL' ? null : describeStatus(game, now, today)]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </Row>
      {SIDES.map((side) => (
        <ScoreLine key={side} game={game} side={side} highlightedTeamId={teamId} />
      ))}
      <Text variant="caption">{describeField(game)}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xxs },
});
