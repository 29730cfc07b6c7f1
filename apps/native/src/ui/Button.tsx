import { colors, spacing } from '@cutline/design-tokens';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: {
    backgroundColor: colors.accent,
    borderColor: colors.accent,
    color: colors.textOnAccent,
  },
  secondary: { backgroundColor: 'transparent', borderColor: colors.accent, color: colors.accent },
  danger: { backgroundColor: 'transparent', borderColor: colors.negative, color: colors.negative },
  text: { backgroundColor: 'transparent', borderColor: 'transparent', color: colors.accent },
};

export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Replaces `label` for screen readers where it is unclear out of context. */
  spokenLabel?: string;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Grows to share the width of a row. */
  isFlexible?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  spokenLabel = label,
  onPress,
  variant = 'primary',
  icon,
  isBusy,
  isDisabled,
  isFlexible,
  style,
}: ButtonProps) {
  const { color, ...surface } = VARIANTS[variant];
  return (
    <Touchable
      label={spokenLabel}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      style={[styles.button, surface, isFlexible && styles.flexible, style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <Text variant="label" size="sm" color={color} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Action {
  icon: IconName;
  color?: string;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  color = colors.text,
  isDisabled,
}: IconButtonProps) {
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.iconButton}
    >
      <Icon name={icon} size={24} color={isDisabled ? colors.borderStrong : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  flexible: { flexGrow: 1 },
  iconButton: { alignItems: 'center' },
});
