import { colors, motion, spacing } from '@cutline/design-tokens';
import { useEffect, useState } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Text } from './Text';

function Flash() {
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(isMotionReduced ? 0 : 0.3));
  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    Animated.timing(opacity, { toValue: 0, duration: motion.durationMs, useNativeDriver }).start();
  }, [opacity]);
  return <Animated.View style={[StyleSheet.absoluteFill, styles.flash, { opacity }]} />;
}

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
  const [shown, setShown] = useState({ value, hasChanged: false });
  if (shown.value !== value) setShown({ value, hasChanged: true });

  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.tile}>
      {shown.hasChanged && <Flash key={value} />}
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
