import { expect, test } from 'vitest';
import { colors, palette } from './index';

/** WCAG 2 relative luminance. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const DARK_COLORS = [
  'background',
  'backgroundTint',
  'panel',
  'panelRaised',
  'accentSurface',
  'warningSurface',
  'negativeSurface',
  'textOnAccent',
].map((name) => colors[name]);
const TEXT_COLORS = [
  'text',
  'textMuted',
  'wordmark',
  'accent',
  'league',
  'tournament',
  'warning',
  'positive',
  'negative',
].map((name) => colors[name]);

test.each([...TEXT_COLORS, ...Object.values(palette)])(
  '%s has 4.5:1 contrast with every dark color',
  (color) => {
    expect(
      (getLuminance(color) + 0.05) / (Math.max(...DARK_COLORS.map(getLuminance)) + 0.05),
    ).toBeGreaterThanOrEqual(4.5);
  },
);
