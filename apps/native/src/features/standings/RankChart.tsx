import { colors, fonts, fontSizes } from '@cutline/design-tokens';
import { computeRankHistory, formatDate, formatOrdinal, type Standings } from '@cutline/shared';
import { uniq } from 'es-toolkit/array';
import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Polyline, Text as SvgText } from 'react-native-svg';
import { Panel, Row, sharedStyles, useMeasuredWidth } from '../../ui/layout';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';

const HEIGHT = 132;
const AXIS_WIDTH = 36;
const PADDING = 10;

export function RankChart({
  standings: { teams, games, conference },
  teamId,
}: {
  standings: Standings;
  teamId: string;
}) {
  const [width, measureWidth] = useMeasuredWidth();
  const history = useMemo(() => computeRankHistory(teams, games, teamId), [teams, games, teamId]);
  const [firstWeek, lastWeek] = [history[0], history.at(-1)];
  if (!firstWeek || !lastWeek || history.length < 2) return null;

  const getX = (index: number) =>
    AXIS_WIDTH + (index * (width - AXIS_WIDTH - PADDING)) / (history.length - 1);
  const getY = (rank: number) =>
    PADDING + ((rank - 1) * (HEIGHT - 2 * PADDING)) / Math.max(1, teams.length - 1);
  const cutLineY = getY(conference.playoffSpots + 0.5);

  return (
    <>
      <SectionHeader title="The season so far" />
      <Panel
        gap="xxs"
        accessible
        role="img"
        aria-label={`Rank week by week: ${history.map(({ rank }) => formatOrdinal(rank)).join(', ')}`}
      >
        <View onLayout={measureWidth} style={{ height: HEIGHT }}>
          {width > 0 && (
            <Svg width={width} height={HEIGHT}>
              {uniq([1, Math.ceil(teams.length / 2), teams.length]).map((rank) => (
                <G key={rank}>
                  <Line
                    x1={AXIS_WIDTH}
                    x2={width}
                    y1={getY(rank)}
                    y2={getY(rank)}
                    stroke={colors.border}
                  />
                  <SvgText
                    x={0}
                    y={getY(rank) + 4}
                    fill={colors.textMuted}
                    fontFamily={fonts.numeric}
                    fontSize={fontSizes.xs}
                  >
                    {formatOrdinal(rank)}
                  </SvgText>
                </G>
              ))}
              {conference.playoffSpots > 0 && (
                <Line
                  x1={AXIS_WIDTH}
                  x2={width}
                  y1={cutLineY}
                  y2={cutLineY}
                  stroke={colors.warning}
                  strokeDasharray="6 5"
                />
              )}
              <Polyline
                points={history.map(({ rank }, index) => `${getX(index)},${getY(rank)}`).join(' ')}
                fill="none"
                stroke={colors.accent}
                strokeWidth={2}
              />
              {history.map((week, index) => (
                <Circle
                  key={week.date}
                  cx={getX(index)}
                  cy={getY(week.rank)}
                  r={week === lastWeek ? 5 : 2.5}
                  fill={colors.accent}
                />
              ))}
            </Svg>
          )}
        </View>
        <Row style={{ paddingLeft: AXIS_WIDTH }}>
          <Text variant="label" style={sharedStyles.flexible}>
            {formatDate(firstWeek.date, 'monthDay')}
          </Text>
          <Text variant="label" color={colors.accent}>
            Now {formatOrdinal(lastWeek.rank)}
          </Text>
        </Row>
      </Panel>
    </>
  );
}
