import { colors } from '@cutline/design-tokens';
import type { TeamResult } from '@cutline/shared';

export const RESULT_STYLES: Record<
  TeamResult,
  { label: string; pastLabel: string; color: string }
> = {
  WIN: { label: 'Win', pastLabel: 'Won', color: colors.positive },
  DRAW: { label: 'Draw', pastLabel: 'Drew', color: colors.textMuted },
  LOSS: { label: 'Loss', pastLabel: 'Lost', color: colors.negative },
};
