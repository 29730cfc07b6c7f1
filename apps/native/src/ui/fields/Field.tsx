import { colors } from '@cutline/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '../layout';
import type { Option } from '../SegmentedControl';
import { Text } from '../Text';

export interface SelectFieldProps {
  label: string;
  options: readonly Option<string>[];
  value: string;
  onChange: (value: string) => void;
  isDisabled?: boolean;
  error?: string;
}

export function Field({
  label,
  error,
  children,
}: {
  label: string;
  error?: string;
  children: ReactNode;
}) {
  return (
    <Column gap="xxs">
      <Text variant="label">{label}</Text>
      <View style={[styles.frame, error !== undefined && styles.invalid]}>{children}</View>
      {error !== undefined && (
        <Text role="alert" aria-live="polite" variant="caption" color={colors.negative}>
          {error}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderColor: colors.borderStrong, backgroundColor: colors.panel },
  invalid: { borderColor: colors.negative },
});
