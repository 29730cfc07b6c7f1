import { countBy } from 'es-toolkit/array';
import { getTeamResult, hasResult, involvesTeam } from '../games/results';
import type { LeagueCode } from '../model/catalog';
import type { Fixture } from '../model/game';
import { compareGoals, getGoalDifference, RESULT_POINTS, type TableRow } from './table';

/** IEEE division is correctly rounded, so equal fractions give equal results. */
function divideByPlayed(total: number, row: TableRow): number {
  return row.played === 0 ? 0 : total / row.played;
}

export function getPointsPerGame(row: TableRow): number {
  return divideByPlayed(row.points, row);
}

function compareHeadToHead(first: TableRow, second: TableRow, games: readonly Fixture[]): number {
  return games
    .filter((game) => involvesTeam(game, first.teamId) && involvesTeam(game, second.teamId))
    .filter(hasResult)
    .reduce(
      (lead, game) =>
        lead +
        RESULT_POINTS[getTeamResult(game, second.teamId)] -
        RESULT_POINTS[getTeamResult(game, first.teamId)],
      0,
    );
}

function comparePerGameRecords(first: TableRow, second: TableRow): number {
  const compareRates = (getTotal: (row: TableRow) => number) =>
    divideByPlayed(getTotal(second), second) - divideByPlayed(getTotal(first), first);
  return (
    compareRates((row) => row.won) ||
    compareRates(getGoalDifference) ||
    compareRates((row) => row.goalsFor)
  );
}

/** Orders team IDs as the league does: points per game, head-to-head between two, then goals. */
export function computeLeagueOrder(
  table: readonly TableRow[],
  games: readonly Fixture[],
  league: LeagueCode,
): string[] {
  const tiedCounts = countBy(table, getPointsPerGame);
  const compareRecords = league === 'MLS_NEXT' ? comparePerGameRecords : compareGoals;
  return [...table]
    .sort(
      (first, second) =>
        getPointsPerGame(second) - getPointsPerGame(first) ||
        (tiedCounts[getPointsPerGame(first)] === 2 ? compareHeadToHead(first, second, games) : 0) ||
        compareRecords(first, second) ||
        first.rank - second.rank,
    )
    .map((row) => row.teamId);
}
