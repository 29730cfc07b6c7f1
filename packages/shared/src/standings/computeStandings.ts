import { hasResult, isRemaining } from '../games/results';
import type { Conference } from '../model/catalog';
import type { Fixture } from '../model/game';
import type { StandingRow } from '../model/standings';
import { runTask, type Task } from '../task';
import { compareStrings, hashString } from '../text/strings';
import { getQualification, type Qualification } from './clinching';
import { simulateSeason, type Simulation } from './simulation';
import { buildTable, type NamedTeam, type Picks } from './table';

export interface StandingsInput {
  conference: Pick<Conference, 'id' | 'playoffSpots'>;
  teams: readonly (NamedTeam & { conferenceId?: string })[];
  games: readonly Fixture[];
  /** An ISO instant, stored as `computedAt`. */
  now: string;
  picks?: Picks;
}

/** Depends only on pairings and results, so a new kickoff time leaves the chances unchanged. */
function deriveSeed(games: readonly Fixture[]): number {
  const describeFixture = (game: Fixture) =>
    `${game.homeTeamId}|${game.awayTeamId}|${hasResult(game) ? `${game.homeScore}-${game.awayScore}` : ''}`;
  return hashString(games.map(describeFixture).join());
}

function resolveChance(qualification: Qualification, simulatedChance = 0): number {
  if (qualification === 'OPEN') return simulatedChance;
  return qualification === 'CLINCHED' ? 100 : 0;
}

/** Like `computeStandings`, and also returns the simulation for further analysis. */
export function* simulateStandings(
  { conference, teams, games, now, picks = {} }: StandingsInput,
  watchedTeamId?: string,
): Task<{ rows: StandingRow[]; simulation: Simulation }> {
  const members = teams.filter(
    ({ conferenceId = conference.id }) => conferenceId === conference.id,
  );
  const memberIds = new Set<string | null>(members.map((team) => team.id));
  const countedGames = games
    .filter((game) => game.competition === 'LEAGUE' && (hasResult(game) || isRemaining(game)))
    .filter((game) => memberIds.has(game.homeTeamId) || memberIds.has(game.awayTeamId))
    .sort((first, second) => compareStrings(first.id, second.id));

  const table = buildTable(members, countedGames, picks);
  const openGames = countedGames.filter((game) => isRemaining(game) && !picks[game.id]);
  const simulation = yield* simulateSeason({
    table,
    openGames,
    spotCount: conference.playoffSpots || 1,
    seed: deriveSeed(countedGames),
    watchedTeamId,
  });
  const playoffChances = conference.playoffSpots > 0 ? simulation.spotChances : null;

  const rows = table.map((row) => {
    const first = getQualification(row, table, 1);
    const playoff = getQualification(row, table, conference.playoffSpots);
    return {
      conferenceId: conference.id,
      ...row,
      pctFirst: resolveChance(first, simulation.firstChances.get(row.teamId)),
      pctPlayoff: resolveChance(playoff, playoffChances?.get(row.teamId)),
      clinchedFirst: first === 'CLINCHED',
      eliminatedFirst: first === 'ELIMINATED',
      clinchedPlayoff: playoff === 'CLINCHED',
      eliminatedPlayoff: playoff === 'ELIMINATED',
      computedAt: now,
    };
  });
  return { rows, simulation };
}

/** Returns the conference table in rank order, with max points and chances. */
export function computeStandings(input: StandingsInput): StandingRow[] {
  return runTask(simulateStandings(input)).rows;
}
