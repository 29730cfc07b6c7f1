import { colors, spacing } from '@cutline/design-tokens';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Switch, type AccessibilityProps } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Column, Row, sharedStyles } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowContentProps {
  title: string;
  detail?: string;
  icon?: IconName;
  leading?: ReactNode;
}

function RowContent({ title, detail, icon, leading }: RowContentProps) {
  return (
    <>
      {icon ? <Icon name={icon} size={22} color={colors.accent} /> : leading}
      <Column isFlexible>
        <Text variant="strong">{title}</Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </Column>
    </>
  );
}

interface ListRowProps extends RowContentProps, Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  onPress: () => void;
  trailing?: ReactNode;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  detail,
  icon,
  leading,
  trailing,
  isDisabled,
  ...props
}: ListRowProps) {
  return (
    <Touchable
      label={null}
      disabled={isDisabled}
      style={[sharedStyles.panel, styles.row]}
      {...props}
    >
      <RowContent title={title} detail={detail} icon={icon} leading={leading} />
      {trailing ?? <Icon name="chevron-forward" />}
    </Touchable>
  );
}

export function CheckRow({
  isChecked,
  ...props
}: Omit<ListRowProps, 'trailing'> & { isChecked: boolean }) {
  const checkbox = (
    <Icon
      name={isChecked ? 'checkbox' : 'square-outline'}
      size={26}
      color={isChecked ? colors.accent : colors.textMuted}
    />
  );
  return <ListRow role="checkbox" aria-checked={isChecked} trailing={checkbox} {...props} />;
}

export function InfoRow(content: RowContentProps) {
  return (
    <Row gap="sm" style={[sharedStyles.panel, styles.row]}>
      <RowContent {...content} />
    </Row>
  );
}

export function SwitchRow({
  value,
  onChange,
  ...content
}: RowContentProps & { value: boolean; onChange: (value: boolean) => void }) {
  return (
    <Row gap="sm" style={[sharedStyles.panel, styles.switchRow]}>
      {/* The text extends the switch's touch target. A screen reader uses the switch itself. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={[sharedStyles.flexible, styles.row]}
      >
        <RowContent {...content} />
      </Pressable>
      <Switch
        aria-label={content.title}
        value={value}
        onValueChange={onChange}
        hitSlop={spacing.sm}
        trackColor={{ false: colors.borderStrong, true: colors.accent }}
        ios_backgroundColor={colors.borderStrong}
        thumbColor={colors.text}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 56 },
  switchRow: { paddingVertical: spacing.xxs },
});
