import { spacing } from '@cutline/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from './layout';
import { Text } from './Text';

const BORDER_WIDTH = 1.5;

/** A card whose label is set into its top border. */
export function OutlinedCard({
  label,
  color,
  children,
}: {
  label: string;
  color: string;
  children: ReactNode;
}) {
  const renderCorner = (edgeStyle: object) => (
    <View style={styles.cornerSlot}>
      <View style={[styles.corner, edgeStyle, { borderColor: color }]} />
    </View>
  );
  return (
    <View>
      <View style={styles.top}>
        {renderCorner(styles.leftEdge)}
        <Text variant="label" size="sm" color={color} isCentered>
          {label}
        </Text>
        {renderCorner(styles.rightEdge)}
      </View>
      <Column gap="xs" style={[styles.body, { borderColor: color }]}>
        {children}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', gap: spacing.xs },
  cornerSlot: { flexGrow: 1, minWidth: spacing.sm },
  corner: {
    position: 'absolute',
    top: '45%',
    bottom: 0,
    left: 0,
    right: 0,
    borderTopWidth: BORDER_WIDTH,
  },
  leftEdge: { borderLeftWidth: BORDER_WIDTH },
  rightEdge: { borderRightWidth: BORDER_WIDTH },
  body: {
    borderWidth: BORDER_WIDTH,
    borderTopWidth: 0,
    padding: spacing.sm,
    paddingTop: spacing.xxs,
  },
});
