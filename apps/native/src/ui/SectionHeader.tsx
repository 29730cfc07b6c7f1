import { colors, spacing } from '@cutline/design-tokens';
import { StyleSheet, View } from 'react-native';
import { Row } from './layout';
import { Text } from './Text';

export function SectionHeader({
  title,
  color = colors.textMuted,
}: {
  title: string;
  color?: string;
}) {
  return (
    <Row style={styles.header}>
      <Text role="heading" variant="label" size="sm" color={color}>
        {title}
      </Text>
      <View style={styles.rule} />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.xs },
  rule: { flexGrow: 1, minWidth: spacing.md, height: 1, backgroundColor: colors.border },
});
