import { colors, layout, spacing } from '@cutline/design-tokens';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SHAPE_HEIGHT = 38;
const SLANT_WIDTH = SHAPE_HEIGHT * Math.tan((layout.slantDegrees * Math.PI) / 180);
/** The shapes are drawn for a typical phone and stretched, which avoids a layout pass per segment. */
const NOMINAL_WIDTH = 360;

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly (Option<Value> & { color?: string })[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Tabs switch views. Radios set a value. */
  role?: 'tab' | 'radio';
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  role = 'tab',
}: SegmentedControlProps<Value>) {
  const width = NOMINAL_WIDTH / options.length;
  // Android does not apply a skew transform to views, so the slant is an SVG shape.
  const points = `${SLANT_WIDTH},1 ${width - 1},1 ${width - SLANT_WIDTH},${SHAPE_HEIGHT - 1} 1,${SHAPE_HEIGHT - 1}`;

  return (
    <View role={role === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.row}>
      {options.map(({ color = colors.accent, ...option }) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={role}
            label={option.label}
            {...(role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View aria-hidden style={styles.shape}>
              <Svg
                width="100%"
                height="100%"
                viewBox={`0 0 ${width} ${SHAPE_HEIGHT}`}
                preserveAspectRatio="none"
              >
                <Polygon
                  points={points}
                  fill={isSelected ? color : 'none'}
                  stroke={isSelected || role === 'tab' ? color : colors.borderStrong}
                />
              </Svg>
            </View>
            <Text
              variant="label"
              isCentered
              style={[
                styles.label,
                { color: role === 'tab' ? color : colors.text },
                isSelected && { color: colors.textOnAccent, backgroundColor: color },
              ]}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: 2 },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    marginHorizontal: -2,
    paddingHorizontal: spacing.xs,
  },
  shape: { position: 'absolute', top: 3, bottom: 3, left: 0, right: 0 },
  label: { fontSize: 12, letterSpacing: 0.5 },
});
