import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProgressiveCount } from './Deferred';

/** The selected segment finishes its own render passes before the others start. */
const PASSES_BEFORE_PRERENDER = 3;

/** Holds every `SegmentContent` of one segmented control. */
export function SegmentStack({ children }: { children: ReactNode }) {
  return <View style={styles.stack}>{children}</View>;
}

interface SegmentContentProps {
  isSelected: boolean;
  children: ReactNode;
}

/** An unselected segment waits off screen, so a switch needs no mounting or layout. */
export function SegmentContent({ isSelected, children }: SegmentContentProps) {
  const passCount = useProgressiveCount(PASSES_BEFORE_PRERENDER, 0, 1);
  return (
    <View
      testID="segment"
      aria-hidden={!isSelected}
      style={[StyleSheet.absoluteFill, !isSelected && styles.hidden]}
    >
      {(isSelected || passCount === PASSES_BEFORE_PRERENDER) && children}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flex: 1 },
  hidden: { opacity: 0, transform: [{ translateX: '-200%' }] },
});
