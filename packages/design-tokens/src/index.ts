export const colors = {
  background: '#050809',
  backgroundTint: '#07171a',
  panel: '#0b111c',
  panelRaised: '#121829',
  border: '#232d42',
  borderStrong: '#5a6a8a',
  text: '#f4f7ff',
  textMuted: '#a6b2ce',
  textOnAccent: '#031014',
  wordmark: '#f3e7d3',
  accent: '#22d3ee',
  accentSurface: '#0a2a33',
  league: '#4da6ff',
  tournament: '#e8c547',
  warning: '#fbbf24',
  warningSurface: '#2a2108',
  positive: '#34d399',
  negative: '#f87171',
  negativeSurface: '#2c1215',
  qrBackground: '#ffffff',
} as const;

/** Every entry has at least 4.5:1 contrast against the panels and against `textOnAccent`. */
export const palette = {
  cyan: '#22d3ee',
  green: '#4ade80',
  yellow: '#facc15',
  orange: '#fb923c',
  red: '#fb7185',
  pink: '#f0abfc',
  violet: '#a78bfa',
  blue: '#60a5fa',
} as const;

/** Appends an alpha channel (0–1) to a six-digit hex color. */
export function applyAlpha(hexColor: string, alpha: number): string {
  return (
    hexColor +
    Math.round(alpha * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

export const fonts = {
  display: 'BebasNeue_400Regular',
  numeric: 'Oxanium_700Bold',
  score: 'Montserrat_900Black_Italic',
} as const;

export const fontSizes = { xs: 11, sm: 13, md: 16, lg: 18, xl: 24, xxl: 32 } as const;

export const spacing = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32 } as const;

export const layout = {
  gutter: 12,
  touchTarget: 44,
  maxContentWidth: 680,
  tabBarHeight: 62,
  chamfer: 14,
  slantDegrees: 14,
} as const;

export const motion = { durationMs: 280 } as const;
