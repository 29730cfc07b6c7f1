import { colors } from '@cutline/design-tokens';
import type { StandingRow } from '@cutline/shared';
import type { RowMarker } from './LeagueTable';

const CLINCHED_FIRST: RowMarker = {
  icon: 'trophy',
  color: colors.tournament,
  description: 'Clinched 1st',
};
const CLINCHED_PLAYOFF: RowMarker = {
  icon: 'checkmark-circle',
  color: colors.positive,
  description: 'Clinched a playoff place',
};
const ELIMINATED_PLAYOFF: RowMarker = {
  icon: 'close-circle-outline',
  color: colors.negative,
  description: 'Eliminated from the playoffs',
};
const ELIMINATED_FIRST: RowMarker = { ...ELIMINATED_PLAYOFF, description: 'Can’t finish 1st' };

export function getQualificationMarker(
  row: StandingRow,
  playoffSpots: number,
): RowMarker | undefined {
  if (row.clinchedFirst) return CLINCHED_FIRST;
  if (row.clinchedPlayoff) return CLINCHED_PLAYOFF;
  if (row.eliminatedPlayoff) return ELIMINATED_PLAYOFF;
  return playoffSpots === 0 && row.eliminatedFirst ? ELIMINATED_FIRST : undefined;
}
