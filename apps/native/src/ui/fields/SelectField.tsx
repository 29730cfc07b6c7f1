import { colors, fontSizes, spacing } from '@cutline/design-tokens';
import { Picker } from '@react-native-picker/picker';
import { StyleSheet } from 'react-native';
import { Field, type SelectFieldProps } from './Field';

export function SelectField({
  label,
  options,
  value,
  onChange,
  isDisabled,
  error,
}: SelectFieldProps) {
  return (
    <Field label={label} error={error}>
      <Picker
        aria-label={label}
        accessibilityLabel={label}
        prompt={label}
        enabled={!isDisabled}
        selectedValue={value}
        onValueChange={(selected) => onChange(selected)}
        dropdownIconColor={colors.accent}
        style={[styles.picker, isDisabled && styles.disabled]}
      >
        {options.map((option) => (
          <Picker.Item key={option.value} {...option} />
        ))}
      </Picker>
    </Field>
  );
}

const styles = StyleSheet.create({
  picker: {
    minHeight: 48,
    borderWidth: 0,
    marginHorizontal: spacing.xs,
    backgroundColor: colors.panel,
    color: colors.text,
    fontSize: fontSizes.md,
  },
  disabled: { opacity: 0.5 },
});
