import { colors, fontSizes, spacing } from '@cutline/design-tokens';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { Field } from './Field';

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
}

export function TextField({ label, error, ...props }: TextFieldProps) {
  return (
    <Field label={label} error={error}>
      <TextInput
        aria-label={label}
        keyboardAppearance="dark"
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        maxFontSizeMultiplier={2}
        style={styles.input}
        {...props}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 48,
    paddingHorizontal: spacing.sm,
    color: colors.text,
    fontSize: fontSizes.md,
  },
});
