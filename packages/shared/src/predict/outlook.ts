import {
  getSide,
  involvesTeam,
  isRemaining,
  TEAM_RESULTS,
  toOutcome,
  type TeamResult,
} from '../games/results';
import { compareGames } from '../games/timing';
import type { Outcome } from '../model/game';
import type { ConferenceGame, StandingRow } from '../model/standings';
import { getQualification, type Qualification } from '../standings/clinching';
import { simulateStandings, type StandingsInput } from '../standings/computeStandings';
import { OUTCOMES } from '../standings/simulation';
import { buildTable } from '../standings/table';
import type { Task } from '../task';
import { getEndOfWeek } from '../time/zones';

/** Three outcomes of many games are compared, so the threshold is well above the usual 2. */
const MIN_SWING_STANDARD_ERRORS = 4;
const MIN_SWING_PERCENT = 1;
const MIN_RUNS_PER_POINTS_TOTAL = 50;
const MAX_KEY_GAMES = 3;

export interface OutlookInput extends StandingsInput {
  games: readonly ConferenceGame[];
  teamId: string;
  today: string;
}

export interface Scenario {
  result: TeamResult;
  chance: number;
  qualification: Qualification;
}

export interface KeyGame {
  game: ConferenceGame;
  bestOutcome: Outcome;
  bestChance: number;
  worstChance: number;
}

/** Every `chance` is of a playoff spot, or of first where no playoff spots are published. */
export interface Outlook {
  row: StandingRow;
  qualification: Qualification;
  nextGame: { game: ConferenceGame; scenarios: Scenario[] } | null;
  chancesByPoints: { points: number; chance: number }[];
  keyGames: KeyGame[];
}

interface Estimate {
  key: number;
  chance: number;
  runCount: number;
}

/** Averages `shares` over the runs that have the same entry in `keys`. The result is in key order. */
function estimateChances(
  keys: Uint8Array | Int32Array,
  shares: Float64Array,
  keyCount: number,
): Estimate[] {
  const shareSums = new Float64Array(keyCount);
  const runCounts = new Int32Array(keyCount);
  for (let run = 0; run < keys.length; run++) {
    shareSums[keys[run]!]! += shares[run]!;
    runCounts[keys[run]!]!++;
  }
  return Array.from(runCounts, (runCount, key) => ({
    key,
    runCount,
    chance: (100 * shareSums[key]!) / runCount,
  })).filter(({ runCount }) => runCount > 0);
}

/**
 * Subtracts from each run what the team's own points explain. Other teams' games are independent
 * of those points, so their averages stay the same and lose most of their noise.
 */
function controlForOwnPoints(
  points: Int32Array,
  shares: Float64Array,
  estimates: readonly Estimate[],
) {
  const expectedShares = new Map(estimates.map(({ key, chance }) => [key, chance / 100]));
  const meanShare = shares.reduce((sum, share) => sum + share, 0) / shares.length;
  const controlledShares = shares.map(
    (share, run) => share + meanShare - (expectedShares.get(points[run]!) ?? 0),
  );
  const variance =
    controlledShares.reduce((sum, share) => sum + (share - meanShare) ** 2, 0) / shares.length;
  return { controlledShares, variance };
}

function toKeyGame(
  game: ConferenceGame,
  estimates: Estimate[],
  shareVariance: number,
): KeyGame | null {
  const [best, , worst] = [...estimates].sort((first, second) => second.chance - first.chance);
  if (!best || !worst) return null;
  const standardError =
    100 * Math.sqrt(shareVariance / best.runCount + shareVariance / worst.runCount);
  const noise = MIN_SWING_STANDARD_ERRORS * standardError;
  if (best.chance - worst.chance <= Math.max(noise, MIN_SWING_PERCENT)) return null;
  return {
    game,
    bestOutcome: OUTCOMES[best.key]!,
    bestChance: best.chance,
    worstChance: worst.chance,
  };
}

/** Returns the games in the first week that has any. `upcomingGames` must be chronological. */
function selectNextWeek(upcomingGames: readonly ConferenceGame[]): ConferenceGame[] {
  const firstDate = upcomingGames[0]?.localDate;
  if (!firstDate) return [];
  const lastDate = getEndOfWeek(firstDate);
  return upcomingGames.filter(({ localDate }) => localDate !== null && localDate <= lastDate);
}

/** Analyzes what `teamId` needs, from one simulation. Returns null when it is not in the table. */
export function* computeOutlook(input: OutlookInput): Task<Outlook | null> {
  const { conference, teams, games, teamId, today, picks = {} } = input;
  const { rows, simulation } = yield* simulateStandings(input, teamId);
  const row = rows.find((candidate) => candidate.teamId === teamId);
  if (!row) return null;

  const spotCount = conference.playoffSpots || 1;
  const points = simulation.getWatchedPoints();
  const shares = simulation.watchedShares;
  const estimateByOutcome = (game: ConferenceGame, runShares: Float64Array) =>
    estimateChances(simulation.getOutcomeIndexes(game.id), runShares, OUTCOMES.length);
  const estimatesByPoints = estimateChances(points, shares, row.maxPoints + 1);
  const { controlledShares, variance } = controlForOwnPoints(points, shares, estimatesByPoints);

  function buildScenarios(game: ConferenceGame): Scenario[] {
    const estimates = estimateByOutcome(game, shares);
    return TEAM_RESULTS.map((result) => {
      const outcome = toOutcome(result, getSide(game, teamId));
      const table = buildTable(teams, games, { ...picks, [game.id]: outcome });
      const projectedRow = table.find((candidate) => candidate.teamId === teamId);
      return {
        result,
        chance: estimates.find(({ key }) => OUTCOMES[key] === outcome)?.chance ?? 0,
        qualification: projectedRow ? getQualification(projectedRow, table, spotCount) : 'OPEN',
      };
    });
  }

  const upcomingGames = games
    .filter(
      (game) =>
        isRemaining(game) && game.status !== 'POSTPONED' && (game.localDate ?? today) >= today,
    )
    .sort(compareGames);
  const nextGame = upcomingGames.find((game) => involvesTeam(game, teamId) && !picks[game.id]);
  const keyGames: KeyGame[] = [];
  for (const game of selectNextWeek(upcomingGames)) {
    if (involvesTeam(game, teamId) || picks[game.id]) continue;
    const keyGame = toKeyGame(game, estimateByOutcome(game, controlledShares), variance);
    if (keyGame) keyGames.push(keyGame);
    yield;
  }
  const getSwing = (keyGame: KeyGame) => keyGame.bestChance - keyGame.worstChance;

  return {
    row,
    qualification: getQualification(row, rows, spotCount),
    nextGame: nextGame ? { game: nextGame, scenarios: buildScenarios(nextGame) } : null,
    chancesByPoints: estimatesByPoints
      .filter(({ runCount }) => runCount >= MIN_RUNS_PER_POINTS_TOTAL)
      .map(({ key, chance }) => ({ points: key, chance })),
    keyGames: keyGames
      .sort((first, second) => getSwing(second) - getSwing(first))
      .slice(0, MAX_KEY_GAMES),
  };
}
