import { layout } from '@cutline/design-tokens';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** Required, so that no control is silent to a screen reader. Null has it read the visible text. */
  label: string | null;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a 44-point target that shows when it is pressed. */
export function Touchable({ label, role = 'button', style, disabled, ...props }: TouchableProps) {
  return (
    <Pressable
      role={role}
      aria-label={label ?? undefined}
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, (pressed || disabled) && styles.dimmed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: layout.touchTarget, minWidth: layout.touchTarget, justifyContent: 'center' },
  dimmed: { opacity: 0.55 },
});
