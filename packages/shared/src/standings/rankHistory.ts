import { hasResult } from '../games/results';
import type { ConferenceGame } from '../model/standings';
import { getEndOfWeek } from '../time/zones';
import { buildTable, type NamedTeam } from './table';

export interface WeeklyRank {
  /** The Sunday that ends the week. */
  date: string;
  rank: number;
}

/** Returns the team's rank after each week with results, from its own first game on. */
export function computeRankHistory(
  teams: readonly NamedTeam[],
  games: readonly ConferenceGame[],
  teamId: string,
): WeeklyRank[] {
  const results = games.filter(hasResult);
  const resultDates = new Set(results.flatMap((game) => game.localDate ?? []));
  const weekEndDates = [...new Set([...resultDates].map(getEndOfWeek))].sort();
  const lastDate = weekEndDates.at(-1) ?? '';

  return weekEndDates.flatMap((date) => {
    // An undated result counts in the last week, so that the history ends at the current rank.
    const table = buildTable(
      teams,
      results.filter((game) => (game.localDate ?? lastDate) <= date),
    );
    const row = table.find((candidate) => candidate.teamId === teamId);
    return row && row.played > 0 ? [{ date, rank: row.rank }] : [];
  });
}
