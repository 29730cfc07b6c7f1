import type { TableRow } from './table';

export type Qualification = 'CLINCHED' | 'ELIMINATED' | 'OPEN';

/** Decides from points alone whether `row` is certain to finish inside or outside the top `spotCount`. */
export function getQualification(
  row: TableRow,
  table: readonly TableRow[],
  spotCount: number,
): Qualification {
  if (spotCount === 0) return 'OPEN';
  if (table.every(({ points, maxPoints }) => points === maxPoints)) {
    return row.rank <= spotCount ? 'CLINCHED' : 'ELIMINATED';
  }
  const rivalsInReach = table.filter((rival) => rival !== row && rival.maxPoints >= row.points);
  if (rivalsInReach.length < spotCount) return 'CLINCHED';
  const lastQualifier = table[spotCount - 1];
  return lastQualifier && row.maxPoints < lastQualifier.points ? 'ELIMINATED' : 'OPEN';
}
