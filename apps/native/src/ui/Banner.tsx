import { colors, layout, spacing } from '@cutline/design-tokens';
import { StyleSheet } from 'react-native';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';

/** An action that would leave the text narrower than this wraps below it. */
const MIN_TEXT_WIDTH = 152;

const TONES = {
  info: { color: colors.accent, backgroundColor: colors.accentSurface },
  warning: { color: colors.warning, backgroundColor: colors.warningSurface },
  error: { color: colors.negative, backgroundColor: colors.negativeSurface },
};

export interface BannerProps {
  tone?: keyof typeof TONES;
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
  /** Announces the banner to screen readers when it appears. */
  isAlert?: boolean;
}

export function Banner({ tone = 'info', icon, title, message, action, isAlert }: BannerProps) {
  const { color, backgroundColor } = TONES[tone];
  return (
    <Row
      gap="sm"
      role={isAlert ? 'alert' : undefined}
      aria-live={isAlert ? 'polite' : undefined}
      style={[styles.banner, { backgroundColor, borderColor: color }]}
    >
      <Icon name={icon} color={color} />
      <Row isFlexible canWrap gap="none" style={styles.content}>
        <Column style={styles.text}>
          <Text variant="caption" color={color} style={styles.title}>
            {title}
          </Text>
          {message ? (
            <Text variant="caption" color={colors.text}>
              {message}
            </Text>
          ) : null}
        </Column>
        {action && <Button variant="text" style={styles.action} {...action} />}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: layout.touchTarget, borderLeftWidth: 3, paddingHorizontal: spacing.sm },
  content: { columnGap: spacing.sm },
  text: { flexGrow: 1, flexBasis: MIN_TEXT_WIDTH, paddingVertical: spacing.xs },
  title: { fontWeight: '700' },
  action: { paddingHorizontal: 0 },
});
