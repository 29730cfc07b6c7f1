import { colors, layout, spacing } from '@cutline/design-tokens';
import { formatCount, formatDate } from '@cutline/shared';
import { FlatList, StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

export interface GameDay {
  date: string;
  gameCount: number;
  hasClash: boolean;
}

interface DayButtonProps {
  spokenDetail: string;
  caption: string;
  figure: string;
  isSelected: boolean;
  hasClash?: boolean;
  onPress: () => void;
}

function DayButton({
  spokenDetail,
  caption,
  figure,
  isSelected,
  hasClash,
  onPress,
}: DayButtonProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={`${caption} ${figure} ${spokenDetail}`}
      onPress={onPress}
      style={styles.day}
    >
      <Text
        variant="label"
        color={isSelected ? colors.accent : colors.textMuted}
        style={styles.caption}
      >
        {caption}
      </Text>
      <View style={[styles.disc, isSelected && styles.selectedDisc]}>
        <Text variant="number" color={isSelected ? colors.textOnAccent : colors.text}>
          {figure}
        </Text>
      </View>
      {hasClash && (
        <View style={styles.clashMark}>
          <Icon name="warning" size={14} color={colors.warning} />
        </View>
      )}
    </Touchable>
  );
}

interface DayStripProps {
  days: readonly GameDay[];
  today: string;
  /** Undefined selects all days. */
  selectedDate: string | undefined;
  onSelect: (date: string | undefined) => void;
}

export function DayStrip({ days, today, selectedDate, onSelect }: DayStripProps) {
  return (
    <View role="radiogroup" aria-label="Game days">
      <FlatList
        horizontal
        data={days}
        initialNumToRender={7}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.strip}
        keyExtractor={({ date }) => date}
        ListHeaderComponent={
          <DayButton
            spokenDetail="upcoming games"
            caption="Days"
            figure="All"
            isSelected={selectedDate === undefined}
            onPress={() => onSelect(undefined)}
          />
        }
        renderItem={({ item: { date, gameCount, hasClash } }) => (
          <DayButton
            spokenDetail={`${formatDate(date, 'month')}, ${formatCount(gameCount, 'game')}${hasClash ? ', has a clash' : ''}`}
            caption={date === today ? 'Today' : formatDate(date, 'shortWeekday')}
            figure={formatDate(date, 'day')}
            isSelected={date === selectedDate}
            hasClash={hasClash}
            onPress={() => onSelect(date)}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    paddingHorizontal: layout.gutter - spacing.xxs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxs,
  },
  day: { alignItems: 'center', gap: spacing.xxs, marginHorizontal: spacing.xxs },
  caption: { letterSpacing: 0.4 },
  disc: {
    width: layout.touchTarget,
    height: layout.touchTarget,
    borderRadius: layout.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.panelRaised,
  },
  selectedDisc: { borderColor: colors.accent, backgroundColor: colors.accent },
  clashMark: {
    position: 'absolute',
    right: -3,
    bottom: -2,
    padding: 2,
    borderRadius: spacing.sm,
    backgroundColor: colors.background,
  },
});
