import {
  buildTable,
  computeLeagueOrder,
  type Fixture,
  type LeagueCode,
  type TableRow,
} from '@cutline/shared';
import { getTeam, type DemoGame, type DemoTeam } from './model';

/** Builds the table that a league would publish, in the league's order. Knockout games do not count. */
export function buildDemoTable(
  teams: readonly DemoTeam[],
  games: readonly DemoGame[],
  league: LeagueCode,
): (TableRow & { team: DemoTeam })[] {
  const fixtures = games
    .filter((game) => game.number === undefined)
    .map(({ id, home, away, score }): Fixture => ({
      id: String(id),
      competition: 'LEAGUE',
      status: score ? 'FINAL' : 'SCHEDULED',
      homeTeamId: String(getTeam(home)?.id),
      awayTeamId: String(getTeam(away)?.id),
      homeScore: score?.[0],
      awayScore: score?.[1],
    }));
  const table = buildTable(
    teams.map(({ id, name }) => ({ id: String(id), name })),
    fixtures,
  );
  return computeLeagueOrder(table, fixtures, league).flatMap((teamId) => {
    const row = table.find((candidate) => candidate.teamId === teamId);
    const team = teams.find(({ id }) => String(id) === teamId);
    return row && team ? { ...row, team } : [];
  });
}
