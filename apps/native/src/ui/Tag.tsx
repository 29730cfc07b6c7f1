import { colors, spacing } from '@cutline/design-tokens';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

interface TagProps {
  label: string;
  color?: string;
  icon?: IconName;
  isFilled?: boolean;
}

export function Tag({ label, color = colors.textMuted, icon, isFilled }: TagProps) {
  const contentColor = isFilled ? colors.textOnAccent : color;
  return (
    <Row
      gap="xxs"
      style={[styles.tag, { borderColor: color }, isFilled && { backgroundColor: color }]}
    >
      {icon && <Icon name={icon} size={13} color={contentColor} />}
      <Text variant="label" color={contentColor} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: { borderWidth: 1, paddingHorizontal: 6, paddingVertical: spacing.xxs, flexShrink: 1 },
  label: { letterSpacing: 0.6 },
});
