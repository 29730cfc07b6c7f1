import {
  getOutcome,
  hasResult,
  isRemaining,
  toTeamResult,
  type TeamResult,
} from '../games/results';
import type { Fixture, Outcome } from '../model/game';
import type { StandingRow } from '../model/standings';
import { compareStrings, normalizeText } from '../text/strings';

export const RESULT_POINTS: Record<TeamResult, number> = { WIN: 3, DRAW: 1, LOSS: 0 };

/** Predicted outcomes by game ID. */
export type Picks = Readonly<Record<string, Outcome>>;

export interface NamedTeam {
  id: string;
  name: string;
}

export type TableRow = Pick<
  StandingRow,
  | 'teamId'
  | 'played'
  | 'won'
  | 'drawn'
  | 'lost'
  | 'goalsFor'
  | 'goalsAgainst'
  | 'points'
  | 'maxPoints'
  | 'rank'
>;
type Goals = Pick<TableRow, 'goalsFor' | 'goalsAgainst'>;

export function getGoalDifference(row: Goals): number {
  return row.goalsFor - row.goalsAgainst;
}

/** Orders by goal difference, then goals for, best first. */
export function compareGoals(first: Goals, second: Goals): number {
  return getGoalDifference(second) - getGoalDifference(first) || second.goalsFor - first.goalsFor;
}

function createEmptyRow(teamId: string): TableRow {
  return {
    teamId,
    played: 0,
    won: 0,
    drawn: 0,
    lost: 0,
    goalsFor: 0,
    goalsAgainst: 0,
    points: 0,
    maxPoints: 0,
    rank: 0,
  };
}

function addResult(
  row: TableRow,
  result: TeamResult,
  goalsFor: number,
  goalsAgainst: number,
): void {
  row.played += 1;
  if (result === 'WIN') row.won += 1;
  else if (result === 'DRAW') row.drawn += 1;
  else row.lost += 1;
  row.goalsFor += goalsFor;
  row.goalsAgainst += goalsAgainst;
  row.points += RESULT_POINTS[result];
  row.maxPoints += RESULT_POINTS[result];
}

/** Builds the ranked table of `teams`. A pick counts as a played game that adds no goals. */
export function buildTable(
  teams: readonly NamedTeam[],
  games: readonly Fixture[],
  picks: Picks = {},
): TableRow[] {
  const entries = teams.map((team) => ({ team, row: createEmptyRow(team.id) }));
  const rowsById = new Map<string | null, TableRow>(entries.map(({ row }) => [row.teamId, row]));

  for (const game of games) {
    const home = rowsById.get(game.homeTeamId);
    const away = rowsById.get(game.awayTeamId);
    const isPlayed = hasResult(game);
    if (!isPlayed && !isRemaining(game)) continue;
    const outcome = isPlayed ? getOutcome(game) : picks[game.id];
    if (outcome) {
      const homeGoals = isPlayed ? game.homeScore : 0;
      const awayGoals = isPlayed ? game.awayScore : 0;
      if (home) addResult(home, toTeamResult(outcome, 'home'), homeGoals, awayGoals);
      if (away) addResult(away, toTeamResult(outcome, 'away'), awayGoals, homeGoals);
    } else {
      if (home) home.maxPoints += RESULT_POINTS.WIN;
      if (away) away.maxPoints += RESULT_POINTS.WIN;
    }
  }

  return entries
    .sort(
      (first, second) =>
        second.row.points - first.row.points ||
        compareGoals(first.row, second.row) ||
        compareStrings(normalizeText(first.team.name), normalizeText(second.team.name)) ||
        compareStrings(first.team.id, second.team.id),
    )
    .map(({ row }, index) => ({ ...row, rank: index + 1 }));
}
