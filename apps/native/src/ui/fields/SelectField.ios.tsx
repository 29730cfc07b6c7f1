import { colors, spacing } from '@cutline/design-tokens';
import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { sharedStyles } from '../layout';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field, type SelectFieldProps } from './Field';

/** On iOS the picker is a tall wheel, so it opens in a sheet instead of sitting in the form. */
export function SelectField({
  label,
  options,
  value,
  onChange,
  isDisabled,
  error,
}: SelectFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;
  return (
    <Field label={label} error={error}>
      <Touchable
        label={`${label}: ${selectedLabel}`}
        disabled={isDisabled}
        onPress={() => setIsOpen(true)}
        style={styles.trigger}
      >
        <Text style={sharedStyles.flexible}>{selectedLabel}</Text>
        <Icon name="chevron-down" color={colors.accent} />
      </Touchable>
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <Picker
            accessibilityLabel={label}
            selectedValue={value}
            onValueChange={(selected) => onChange(selected)}
          >
            {options.map((option) => (
              <Picker.Item key={option.value} color={colors.text} {...option} />
            ))}
          </Picker>
          <Button label="Done" onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  trigger: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
});
