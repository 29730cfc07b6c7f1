import { applyAlpha, colors, layout, spacing } from '@cutline/design-tokens';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from './layout';
import { Text } from './Text';

const RULE_COLORS = [
  applyAlpha(colors.accent, 0),
  colors.accent,
  applyAlpha(colors.accent, 0),
] as const;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ScreenHeader({ title, subtitle, leading, trailing }: ScreenHeaderProps) {
  const letterSpacing = title.length <= 9 ? 7 : 2;
  return (
    <View>
      <Row gap="none" style={styles.bar}>
        <View style={styles.slot}>{leading}</View>
        <Column isFlexible>
          <Text
            role="heading"
            variant="title"
            size={title.length > 22 ? 'lg' : 'xl'}
            color={colors.wordmark}
            isCentered
            style={{ letterSpacing }}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="label" color={colors.accent} isCentered style={styles.subtitle}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        <View style={styles.slot}>{trailing}</View>
      </Row>
      <LinearGradient colors={RULE_COLORS} start={[0, 0]} end={[1, 0]} style={styles.rule} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, padding: spacing.xxs },
  slot: { width: layout.touchTarget },
  subtitle: { letterSpacing: 0.5 },
  rule: { height: 2 },
});
