import { colors, spacing } from '@cutline/design-tokens';
import {
  describeKickoff,
  involvesTeam,
  SIDES,
  type BracketLayout,
  type BracketNode,
  type BracketSlot,
  type Game,
} from '@cutline/shared';
import { sortBy, uniqBy } from 'es-toolkit/array';
import { Fragment } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useDeviceTime } from '../../lib/time';
import { useAppNavigation } from '../../navigation/routes';
import { useProgressiveCount } from '../../ui/Deferred';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { ScoreLine } from './ScoreLine';

const BOX_WIDTH = 208;
const BOX_HEIGHT = 92;
const CONNECTOR_WIDTH = 28;
const ROW_PITCH = BOX_HEIGHT + spacing.sm;
const COLUMN_PITCH = BOX_WIDTH + CONNECTOR_WIDTH;
const HEADING_HEIGHT = 26;
const STROKE_WIDTH = 3;

function getBoxOrigin({ column, row }: BracketNode) {
  return { left: column * COLUMN_PITCH, top: HEADING_HEIGHT + row * ROW_PITCH };
}

/** Each connector is its own small SVG: Android rasterizes an SVG whole, and a 64-team tree would not fit in memory. */
function Connector({ from, to, isLit }: { from: BracketNode; to: BracketNode; isLit: boolean }) {
  const [start, end] = [getBoxOrigin(from), getBoxOrigin(to)];
  const top = Math.min(start.top, end.top) - STROKE_WIDTH;
  const width = end.left - start.left - BOX_WIDTH;
  return (
    <View
      aria-hidden
      style={[styles.positioned, { left: start.left + BOX_WIDTH, top: top + BOX_HEIGHT / 2 }]}
    >
      <Svg width={width} height={Math.abs(end.top - start.top) + 2 * STROKE_WIDTH}>
        <Path
          d={`M0,${start.top - top}H${width - CONNECTOR_WIDTH / 2}V${end.top - top}H${width}`}
          fill="none"
          stroke={isLit ? colors.accent : colors.borderStrong}
          strokeWidth={isLit ? STROKE_WIDTH : 1}
        />
      </Svg>
    </View>
  );
}

function BracketBox({ node, game, teamId }: { node: BracketNode; game: Game; teamId: string }) {
  const navigation = useAppNavigation();
  const { today, zone } = useDeviceTime();
  const { label, eventId } = node.slot;
  return (
    <Touchable
      label={null}
      onPress={() => navigation.push('GameDetail', { teamId, gameId: game.id, eventId })}
      style={[
        styles.positioned,
        styles.box,
        getBoxOrigin(node),
        involvesTeam(game, teamId) && styles.litBox,
      ]}
    >
      <Text
        variant="number"
        size="xs"
        color={colors.textMuted}
        numberOfLines={1}
      >{`#${label} · ${describeKickoff(game, today, zone)}`}</Text>
      {SIDES.map((side) => (
        <ScoreLine key={side} game={game} side={side} highlightedTeamId={teamId} lineCount={1} />
      ))}
    </Touchable>
  );
}

interface BracketTreeProps {
  layout: BracketLayout;
  getGame: (slot: BracketSlot) => Game | undefined;
  teamId: string;
}

export function BracketTree({
  layout: { nodes, columnCount, rowCount },
  getGame,
  teamId,
}: BracketTreeProps) {
  const renderedCount = useProgressiveCount(nodes.length, 6);
  const isOnPath = ({ slot }: BracketNode) => {
    const game = getGame(slot);
    return game !== undefined && involvesTeam(game, teamId);
  };
  return (
    <ScrollView horizontal role="group" aria-label="Knockout bracket">
      <View
        style={{
          width: columnCount * COLUMN_PITCH - CONNECTOR_WIDTH,
          height: HEADING_HEIGHT + rowCount * ROW_PITCH,
        }}
      >
        {uniqBy(nodes, ({ column }) => column).map(({ column, slot }) => (
          <Text
            key={column}
            variant="label"
            size="sm"
            color={colors.tournament}
            style={[styles.positioned, { left: column * COLUMN_PITCH, width: BOX_WIDTH }]}
          >
            {slot.round}
          </Text>
        ))}
        {sortBy(nodes, ['row'])
          .slice(0, renderedCount)
          .map((node) => {
            const game = getGame(node.slot);
            return (
              <Fragment key={node.slot.id}>
                {node.feeders.map((feeder) => (
                  <Connector
                    key={feeder.slot.id}
                    from={feeder}
                    to={node}
                    isLit={isOnPath(feeder) && isOnPath(node)}
                  />
                ))}
                {game && <BracketBox node={node} game={game} teamId={teamId} />}
              </Fragment>
            );
          })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  positioned: { position: 'absolute' },
  box: {
    width: BOX_WIDTH,
    height: BOX_HEIGHT,
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.panel,
  },
  litBox: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
});
