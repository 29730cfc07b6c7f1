// Monte Carlo simulation of the remaining games, each outcome with probability 1/3.
//
// Two techniques keep it fast without a JIT:
// 1. The points that several teams gain share one 32-bit word, in one bit lane per team.
// 2. Games are grouped into blocks of up to five that touch the same two words. One random draw
//    indexes the block's precomputed table of 3^5 gains, so five games cost two additions.
import { chunk, groupBy } from 'es-toolkit/array';
import type { Fixture, Outcome } from '../model/game';
import type { Task } from '../task';
import { compareStrings } from '../text/strings';
import { compareGoals, type TableRow } from './table';

const RUN_COUNT = 10_000;
const RUNS_PER_STEP = 1_000;
const GAMES_PER_BLOCK = 5;
/** Indexed by a game's base-3 digit in its block's draw. */
const OUTCOMES: readonly Outcome[] = ['HOME', 'DRAW', 'AWAY'];
const HOME_POINTS = [3, 1, 0];
const AWAY_POINTS = [0, 1, 3];

export interface SimulationInput {
  table: readonly TableRow[];
  openGames: readonly Fixture[];
  seed: number;
}

export interface Simulation {
  /** Returns each team's chance (0–100) of finishing in the top `spotCount`, by team ID. */
  computeChances(spotCount: number): Task<Map<string, number>>;
  /** Returns, for each run, the team's final points and its share (0–1) of a top-`spotCount` finish. */
  computeTeamRuns(
    teamId: string,
    spotCount: number,
  ): Task<{ points: Uint16Array; shares: Float64Array }>;
  /** Returns the outcome of an open game in each run. */
  getOutcomes(gameId: string): Outcome[];
}

interface Lane {
  word: number;
  shift: number;
}

interface PackedGame {
  id: string;
  /** Undefined for a side that is not in the table. */
  home: Lane | undefined;
  away: Lane | undefined;
  words: [number, number];
}

/** Returns the points that each possible draw of `block` adds to `word`. */
function buildGainTable(block: readonly PackedGame[], word: number): Int32Array {
  const gains = new Int32Array(3 ** block.length);
  let filledCount = 1;
  for (const { home, away } of block) {
    // Digit 0 is written last because it overwrites the entries that the other digits read.
    for (let digit = 2; digit >= 0; digit--) {
      const homeGain = home?.word === word ? HOME_POINTS[digit]! << home.shift : 0;
      const awayGain = away?.word === word ? AWAY_POINTS[digit]! << away.shift : 0;
      for (let index = 0; index < filledCount; index++) {
        gains[digit * filledCount + index] = gains[index]! + homeGain + awayGain;
      }
    }
    filledCount *= 3;
  }
  return gains;
}

/** Plays `block` in every run, adds the points to `words` and returns the next xorshift32 state. */
function playBlock(
  block: readonly PackedGame[],
  words: Int32Array[],
  draws: Uint8Array,
  seed: number,
): number {
  const [firstIndex, secondIndex] = block[0]!.words;
  const firstWord = words[firstIndex]!;
  const secondWord = words[secondIndex]!;
  const firstGains = buildGainTable(block, firstIndex);
  const drawCount = firstGains.length;
  const secondGains =
    firstIndex === secondIndex ? new Int32Array(drawCount) : buildGainTable(block, secondIndex);
  let state = seed | 0;
  for (let run = 0; run < RUN_COUNT; run++) {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    // 23 random bits times at most 243 stays within a 32-bit integer.
    const draw = ((state >>> 9) * drawCount) >>> 23;
    draws[run] = draw;
    firstWord[run]! += firstGains[draw]!;
    secondWord[run]! += secondGains[draw]!;
  }
  return state;
}

/** Returns the final points of every team in every run, at `run * teamCount + team`. */
function unpackPoints(
  teams: readonly TableRow[],
  lanes: readonly Lane[],
  words: Int32Array[],
  laneBits: number,
): Uint16Array {
  const teamCount = teams.length;
  const laneMask = (1 << laneBits) - 1;
  const finalPoints = new Uint16Array(RUN_COUNT * teamCount);
  for (let team = 0; team < teamCount; team++) {
    const { word, shift } = lanes[team]!;
    const gains = words[word]!;
    const { points } = teams[team]!;
    for (let run = 0; run < RUN_COUNT; run++) {
      finalPoints[run * teamCount + team] = points + ((gains[run]! >> shift) & laneMask);
    }
  }
  return finalPoints;
}

/**
 * Creates a function that adds one run's top-`spotCount` shares to `shares`. `teams` must be in
 * tiebreak order, which is constant because simulated games add no goals.
 */
function createSpotAllocator(
  teams: readonly TableRow[],
  finalPoints: Uint16Array,
  spotCount: number,
  shares: Float64Array,
) {
  const teamCount = teams.length;
  const lastSpot = Math.min(spotCount, teamCount) - 1;
  // Teams level on goal difference and goals for get the same value, so their keys can be equal.
  const tiebreaks = Int32Array.from(
    teams,
    (row) => teamCount - 1 - teams.findIndex((other) => compareGoals(row, other) === 0),
  );
  const keys = new Int32Array(teamCount);
  const topKeys = new Int32Array(lastSpot + 1);

  return (run: number): void => {
    for (let spot = 0; spot <= lastSpot; spot++) topKeys[spot] = -1;
    for (let team = 0; team < teamCount; team++) {
      const key = finalPoints[run * teamCount + team]! * teamCount + tiebreaks[team]!;
      keys[team] = key;
      if (key <= topKeys[lastSpot]!) continue;
      let spot = lastSpot;
      for (; spot > 0 && topKeys[spot - 1]! < key; spot--) topKeys[spot] = topKeys[spot - 1]!;
      topKeys[spot] = key;
    }

    const cutoffKey = topKeys[lastSpot]!;
    let qualifierCount = 0;
    for (let team = 0; team < teamCount; team++) {
      const qualifies = Number(keys[team]! >= cutoffKey);
      shares[team]! += qualifies;
      qualifierCount += qualifies;
    }

    const excessCount = qualifierCount - lastSpot - 1;
    if (excessCount === 0) return;
    // Teams that are fully level at the cutoff share its spots evenly.
    let levelCount = 0;
    for (let team = 0; team < teamCount; team++) levelCount += Number(keys[team] === cutoffKey);
    const excessShare = excessCount / levelCount;
    for (let team = 0; team < teamCount; team++)
      shares[team]! -= Number(keys[team] === cutoffKey) * excessShare;
  };
}

function* visitRuns(visitRun: (run: number) => void): Task<void> {
  for (let firstRun = 0; firstRun < RUN_COUNT; firstRun += RUNS_PER_STEP) {
    for (let run = firstRun; run < firstRun + RUNS_PER_STEP; run++) visitRun(run);
    yield;
  }
}

export function* simulateSeason({ table, openGames, seed }: SimulationInput): Task<Simulation> {
  const teams = [...table].sort(
    (first, second) => compareGoals(first, second) || compareStrings(first.teamId, second.teamId),
  );
  const maxGain = Math.max(1, ...teams.map((row) => row.maxPoints - row.points));
  const laneBits = 32 - Math.clz32(maxGain);
  const lanesPerWord = Math.floor(31 / laneBits);
  const lanes = teams.map((_, index) => ({
    word: Math.floor(index / lanesPerWord),
    shift: (index % lanesPerWord) * laneBits,
  }));
  const lanesById = new Map<string | null, Lane>(
    teams.map((row, index) => [row.teamId, lanes[index]!]),
  );

  const packedGames: PackedGame[] = [];
  for (const { id, homeTeamId, awayTeamId } of openGames) {
    const home = lanesById.get(homeTeamId);
    const away = lanesById.get(awayTeamId);
    const homeWord = (home ?? away)?.word ?? 0;
    const awayWord = away?.word ?? homeWord;
    packedGames.push({
      id,
      home,
      away,
      words: [Math.min(homeWord, awayWord), Math.max(homeWord, awayWord)],
    });
  }
  const blocks = Object.values(groupBy(packedGames, (game) => game.words.join())).flatMap((games) =>
    chunk(games, GAMES_PER_BLOCK),
  );

  const words = Array.from(
    { length: Math.ceil(teams.length / lanesPerWord) },
    () => new Int32Array(RUN_COUNT),
  );
  const draws = blocks.map(() => new Uint8Array(RUN_COUNT));
  // xorshift32 never leaves the zero state.
  let state = seed || 1;
  for (const [index, block] of blocks.entries()) {
    state = playBlock(block, words, draws[index]!, state);
    yield;
  }
  const finalPoints = unpackPoints(teams, lanes, words, laneBits);

  return {
    *computeChances(spotCount) {
      const shares = new Float64Array(teams.length);
      const allocateSpots = createSpotAllocator(teams, finalPoints, spotCount, shares);
      yield* visitRuns(allocateSpots);
      return new Map(teams.map((row, index) => [row.teamId, (100 * shares[index]!) / RUN_COUNT]));
    },

    *computeTeamRuns(teamId, spotCount) {
      const team = teams.findIndex((row) => row.teamId === teamId);
      const runShares = new Float64Array(teams.length);
      const allocateSpots = createSpotAllocator(teams, finalPoints, spotCount, runShares);
      const points = new Uint16Array(RUN_COUNT);
      const shares = new Float64Array(RUN_COUNT);
      yield* visitRuns((run) => {
        runShares[team] = 0;
        allocateSpots(run);
        shares[run] = runShares[team]!;
        points[run] = finalPoints[run * teams.length + team]!;
      });
      return { points, shares };
    },

    getOutcomes(gameId) {
      const blockIndex = blocks.findIndex((block) => block.some((game) => game.id === gameId));
      const digitValue = 3 ** blocks[blockIndex]!.findIndex((game) => game.id === gameId);
      const outcomesByDraw = Array.from(
        { length: 3 ** GAMES_PER_BLOCK },
        (_, draw) => OUTCOMES[Math.floor(draw / digitValue) % 3]!,
      );
      const blockDraws = draws[blockIndex]!;
      const outcomes = new Array<Outcome>(RUN_COUNT);
      for (let run = 0; run < RUN_COUNT; run++) outcomes[run] = outcomesByDraw[blockDraws[run]!]!;
      return outcomes;
    },
  };
}
