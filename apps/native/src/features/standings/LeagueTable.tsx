import { applyAlpha, colors, spacing } from '@cutline/design-tokens';
import type { TableRow } from '@cutline/shared';
import { memoize } from 'es-toolkit/function';
import { sumBy } from 'es-toolkit/math';
import { memo } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useAppNavigation } from '../../navigation/routes';
import { useProgressiveCount } from '../../ui/Deferred';
import { Icon, type IconName } from '../../ui/Icon';
import { sharedStyles, useContentWidth } from '../../ui/layout';
import { getTeamColor } from '../../ui/TeamBadge';
import { MAX_DISPLAY_FONT_SCALE, Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import type { TableColumn } from './columns';

const HEADER_HEIGHT = 38;
const ROW_HEIGHT = 52;
const INITIAL_ROW_COUNT = 6;
const MIN_NAME_WIDTH = 124;
const EMPHASIS_COLORS = { primary: colors.accent, secondary: colors.text, none: colors.textMuted };

const getRowTint = memoize((name: string) => applyAlpha(getTeamColor(name), 0.07));

export interface RowMarker {
  icon: IconName;
  color: string;
  description: string;
}

interface NameCellProps {
  teamId: string;
  position: number;
  name: string;
  spokenFigures: string;
  marker: RowMarker | undefined;
  isHighlighted: boolean;
  isAboveCut: boolean;
  height: number;
  onPress: (teamId: string) => void;
}

const NameCell = memo(function NameCell({
  teamId,
  position,
  name,
  spokenFigures,
  marker,
  isHighlighted,
  isAboveCut,
  height,
  onPress,
}: NameCellProps) {
  const label = [position, name, marker?.description, spokenFigures].filter(Boolean).join(', ');
  return (
    <Touchable
      label={label}
      onPress={() => onPress(teamId)}
      style={[
        styles.row,
        styles.nameCell,
        { height, backgroundColor: getRowTint(name) },
        isHighlighted && styles.highlighted,
      ]}
    >
      {isHighlighted && <View style={styles.highlightBar} />}
      <Text
        variant="number"
        size="sm"
        color={isAboveCut ? colors.positive : colors.textMuted}
        isCentered
        style={styles.position}
      >
        {position}
      </Text>
      <Text
        variant="teamName"
        size={name.length > 22 ? 'sm' : 'md'}
        color={isHighlighted ? colors.accent : colors.text}
        numberOfLines={3}
        style={sharedStyles.flexible}
      >
        {name}
      </Text>
      {marker && <Icon name={marker.icon} size={14} color={marker.color} />}
    </Touchable>
  );
});

const FigureCell = memo(function FigureCell({
  value,
  width,
  color,
}: {
  value: string | number;
  width: number;
  color: string;
}) {
  return (
    <Text variant="number" isCentered style={[styles.figure, { width, color }]}>
      {value}
    </Text>
  );
});

interface LeagueTableProps<Row> {
  rows: readonly Row[];
  names: ReadonlyMap<string, string>;
  keyColumns: readonly TableColumn<Row>[];
  /** Reached by scrolling, unless every column fits. */
  detailColumns?: readonly TableColumn<Row>[];
  highlightedTeamId: string;
  /** Draws the cut line below this many rows. */
  playoffSpots?: number;
  getMarker?: (row: Row) => RowMarker | undefined;
}

/** Position and name stay fixed while the figures scroll. */
export function LeagueTable<Row extends TableRow>({
  rows,
  names,
  keyColumns,
  detailColumns = [],
  highlightedTeamId,
  playoffSpots = 0,
  getMarker,
}: LeagueTableProps<Row>) {
  const navigation = useAppNavigation();
  const scale = Math.max(1, Math.min(useWindowDimensions().fontScale, MAX_DISPLAY_FONT_SCALE));
  const availableWidth = useContentWidth() - MIN_NAME_WIDTH;
  const columns = [...keyColumns, ...detailColumns];
  const columnEdges = columns.map(
    (_, index) => scale * sumBy(columns.slice(0, index + 1), ({ width }) => width),
  );
  const fittingCount = columnEdges.filter((edge) => edge <= availableWidth).length;
  const visibleCount =
    fittingCount === columns.length ? fittingCount : Math.min(fittingCount, keyColumns.length);
  const renderedRows = rows.slice(0, useProgressiveCount(rows.length, INITIAL_ROW_COUNT));
  const renderedColumns = columns.slice(0, useProgressiveCount(columns.length, visibleCount));
  const rowHeight = ROW_HEIGHT * scale;
  const openTeam = (teamId: string) => navigation.push('TeamDetail', { teamId });

  return (
    <View>
      <View style={[styles.table, { minHeight: HEADER_HEIGHT + rows.length * rowHeight }]}>
        <View style={sharedStyles.flexible}>
          <View style={[styles.header, styles.nameHeader]}>
            <Text variant="label">Team</Text>
          </View>
          {renderedRows.map((row, index) => (
            <NameCell
              key={row.teamId}
              teamId={row.teamId}
              position={index + 1}
              name={names.get(row.teamId) ?? ''}
              spokenFigures={columns
                .map(({ spokenName, format }) => `${spokenName} ${format(row)}`)
                .join(', ')}
              marker={getMarker?.(row)}
              isHighlighted={row.teamId === highlightedTeamId}
              isAboveCut={index < playoffSpots}
              height={rowHeight}
              onPress={openTeam}
            />
          ))}
        </View>
        <ScrollView
          horizontal
          tabIndex={0}
          role="group"
          aria-label="Table figures"
          style={[styles.figures, { width: columnEdges[visibleCount - 1] }]}
        >
          {/* A screen reader gets each row's figures from its name cell. */}
          <View aria-hidden>
            <View style={styles.header}>
              {renderedColumns.map(({ header, width }) => (
                <Text
                  key={header}
                  variant="label"
                  isCentered
                  style={[styles.headerText, { width: width * scale }]}
                >
                  {header}
                </Text>
              ))}
            </View>
            {renderedRows.map((row) => (
              <View
                key={row.teamId}
                testID={`figures-${row.teamId}`}
                style={[
                  styles.row,
                  { height: rowHeight, backgroundColor: getRowTint(names.get(row.teamId) ?? '') },
                  row.teamId === highlightedTeamId && styles.highlighted,
                ]}
              >
                {renderedColumns.map(({ header, width, format, emphasis }) => (
                  <FigureCell
                    key={header}
                    value={format(row)}
                    width={width * scale}
                    color={EMPHASIS_COLORS[emphasis ?? 'none']}
                  />
                ))}
              </View>
            ))}
          </View>
        </ScrollView>
        {playoffSpots > 0 && playoffSpots < rows.length && (
          <View
            testID="cut-line"
            style={[styles.cutLine, { top: HEADER_HEIGHT + playoffSpots * rowHeight - 1 }]}
          >
            <Svg width="100%" height={3}>
              <Line
                x1={0}
                x2="100%"
                y1={1.5}
                y2={1.5}
                stroke={colors.warning}
                strokeWidth={2}
                strokeDasharray="8 5"
              />
            </Svg>
          </View>
        )}
      </View>
      {visibleCount < columns.length && (
        <Text aria-hidden variant="caption" style={styles.hint}>
          Swipe for{' '}
          {columns
            .slice(visibleCount)
            .map(({ header }) => header)
            .join(', ')}{' '}
          ›
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  table: {
    flexDirection: 'row',
    backgroundColor: colors.panel,
    borderWidth: 1,
    borderColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    height: HEADER_HEIGHT,
    backgroundColor: colors.panelRaised,
  },
  nameHeader: { paddingLeft: spacing.xs },
  headerText: { textTransform: 'none', letterSpacing: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  nameCell: { gap: spacing.xxs, paddingHorizontal: spacing.xxs },
  highlighted: { backgroundColor: colors.accentSurface },
  highlightBar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 3,
    backgroundColor: colors.accent,
  },
  position: { minWidth: 20, flexShrink: 0 },
  figures: { flexGrow: 0, flexShrink: 0 },
  figure: { fontSize: 14 },
  cutLine: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  hint: { textAlign: 'right', marginTop: spacing.xxs },
});
