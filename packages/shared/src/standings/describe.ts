import type { StandingRow } from '../model/standings';
import { formatOrdinal } from '../text/strings';
import type { Qualification } from './clinching';

/** Only a proven outcome reads 100% or 0%. */
export function formatChance(percent: number, qualification: Qualification = 'OPEN'): string {
  if (qualification !== 'OPEN') return qualification === 'CLINCHED' ? '100%' : '0%';
  if (percent < 1) return '<1%';
  return percent > 99 ? '>99%' : `${Math.round(percent)}%`;
}

function toQualification(isClinched: boolean, isEliminated: boolean): Qualification {
  if (isClinched) return 'CLINCHED';
  return isEliminated ? 'ELIMINATED' : 'OPEN';
}

export function formatFirstChance(row: StandingRow): string {
  return formatChance(row.pctFirst, toQualification(row.clinchedFirst, row.eliminatedFirst));
}

export function formatPlayoffChance(row: StandingRow, playoffSpots: number): string {
  if (playoffSpots === 0) return '–';
  return formatChance(row.pctPlayoff, toQualification(row.clinchedPlayoff, row.eliminatedPlayoff));
}

/** Returns null when the two ranks agree. */
export function describeRankDifference(rank: number, leagueRank: number): string | null {
  if (rank === leagueRank) return null;
  return `${formatOrdinal(rank)} on points · ${formatOrdinal(leagueRank)} in league order`;
}

export function formatRecord({
  won,
  drawn,
  lost,
}: Pick<StandingRow, 'won' | 'drawn' | 'lost'>): string {
  return `${won}W ${drawn}D ${lost}L`;
}
