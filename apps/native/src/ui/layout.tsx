import { colors, layout, spacing } from '@cutline/design-tokens';
import { useState } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
  type ViewProps,
} from 'react-native';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  /** Takes the remaining space in the parent. */
  isFlexible?: boolean;
}

export function Column({ gap = 'none', isFlexible, style, ...props }: StackProps) {
  return (
    <View
      style={[gap !== 'none' && { gap: spacing[gap] }, isFlexible && sharedStyles.flexible, style]}
      {...props}
    />
  );
}

export function Row({ gap = 'xs', canWrap, style, ...props }: StackProps & { canWrap?: boolean }) {
  return <Column gap={gap} style={[styles.row, canWrap && styles.wrapping, style]} {...props} />;
}

export function Panel({ gap = 'sm', style, ...props }: StackProps) {
  return <Column gap={gap} style={[sharedStyles.panel, style]} {...props} />;
}

/** Returns a view's width, which is 0 until the returned handler gets its first layout. */
export function useMeasuredWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  return [width, (event) => setWidth(event.nativeEvent.layout.width)];
}

/** The width between a screen's gutters. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, layout.maxContentWidth) - 2 * layout.gutter;
}

export const sharedStyles = StyleSheet.create({
  flexible: { flex: 1 },
  panel: {
    backgroundColor: colors.panel,
    borderColor: colors.border,
    borderWidth: 1,
    padding: spacing.sm,
  },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
