import { colors, motion, spacing } from '@cutline/design-tokens';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { Text } from './Text';

/** A labeled figure that flashes once when its value changes. */
export function StatTile({
  label,
  value,
  color = colors.text,
}: {
  label: string;
  value: string;
  color?: string;
}) {
  const isMotionReduced = useReducedMotion();
  const previousValue = useRef(value);
  const flashOpacity = useSharedValue(0);
  const flashStyle = useAnimatedStyle(() => ({ opacity: flashOpacity.get() }));

  useEffect(() => {
    if (previousValue.current !== value && !isMotionReduced) {
      flashOpacity.set(
        withSequence(
          withTiming(0.3, { duration: 0 }),
          withTiming(0, { duration: motion.durationMs }),
        ),
      );
    }
    previousValue.current = value;
  }, [value, isMotionReduced, flashOpacity]);

  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.tile}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.flash, flashStyle]} />
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
      <Text variant="number" size="xl" color={color}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    gap: spacing.xxs,
    justifyContent: 'space-between',
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
    padding: spacing.xs,
  },
  label: { letterSpacing: 0.6 },
  flash: { backgroundColor: colors.accent },
});
