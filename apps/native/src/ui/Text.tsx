import { colors, fonts, fontSizes } from '@cutline/design-tokens';
import { clamp } from 'es-toolkit/math';
import {
  Dimensions,
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';

/** Display type sits in columns, so it grows only as far as the screen's width allows. */
export const MAX_DISPLAY_FONT_SCALE = clamp(Dimensions.get('window').width / 300, 1, 1.3);
const MAX_PROSE_FONT_SCALE = 2;

const variants = StyleSheet.create({
  title: { fontFamily: fonts.display, fontSize: fontSizes.xl, letterSpacing: 1.5 },
  teamName: {
    fontFamily: fonts.display,
    fontSize: fontSizes.lg,
    letterSpacing: 0.6,
    transform: [{ skewX: '-6deg' }],
  },
  label: {
    fontFamily: fonts.numeric,
    fontSize: fontSizes.xs,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
    color: colors.textMuted,
  },
  number: { fontFamily: fonts.numeric, fontSize: fontSizes.md },
  score: { fontFamily: fonts.score, fontSize: fontSizes.xxl },
  body: { fontSize: fontSizes.md, lineHeight: 22 },
  strong: { fontSize: fontSizes.md, lineHeight: 22, fontWeight: '600' },
  caption: { fontSize: fontSizes.sm, lineHeight: 18, color: colors.textMuted },
});

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  color?: string;
  size?: keyof typeof fontSizes;
  isCentered?: boolean;
}

export function Text({ variant = 'body', color, size, isCentered, style, ...props }: TextProps) {
  const isProse = variant === 'body' || variant === 'strong' || variant === 'caption';
  return (
    <NativeText
      maxFontSizeMultiplier={isProse ? MAX_PROSE_FONT_SCALE : MAX_DISPLAY_FONT_SCALE}
      style={[
        styles.base,
        variants[variant],
        color !== undefined && { color },
        size && { fontSize: fontSizes[size] },
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  base: { color: colors.text, flexShrink: 1 },
  centered: { textAlign: 'center' },
});
