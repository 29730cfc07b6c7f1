// Monte Carlo simulation of the remaining games, each outcome with probability 1/3.
//
// Three techniques keep it fast, with or without a JIT:
// 1. The points that several teams gain share one 32-bit word, in one bit lane per team.
// 2. Games that touch the same two words are played in blocks of five. One random draw indexes
//    the block's precomputed table of 3^5 gains, so five games cost two additions.
// 3. Each run is bucket-sorted by points, and only its qualifying positions are visited.
import { chunk, groupBy } from 'es-toolkit/array';
import type { Fixture, Outcome } from '../model/game';
import type { Task } from '../task';
import { compareStrings } from '../text/strings';
import { compareGoals, type TableRow } from './table';

const RUN_COUNT = 10_000;
const RUNS_PER_STEP = 1_000;
const GAMES_PER_BLOCK = 5;
const DRAW_COUNT = 243;
/** Indexed by a game's base-3 digit in its block's draw. */
export const OUTCOMES: readonly Outcome[] = ['HOME', 'DRAW', 'AWAY'];
const HOME_POINTS = [3, 1, 0];
const AWAY_POINTS = [0, 1, 3];

export interface SimulationInput {
  table: readonly TableRow[];
  openGames: readonly Fixture[];
  /** How many of the top positions count as success. At least 1. */
  spotCount: number;
  seed: number;
  watchedTeamId?: string;
}

export interface Simulation {
  /** Percentages by team ID. */
  firstChances: Map<string, number>;
  spotChances: Map<string, number>;
  /** The watched team's share (0–1) of a spot in each run. */
  watchedShares: Float64Array;
  /** Returns the watched team's final points in each run. */
  getWatchedPoints(): Int32Array;
  /** Returns an open game's index into `OUTCOMES` in each run. */
  getOutcomeIndexes(gameId: string): Uint8Array;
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

interface GameGroup {
  games: PackedGame[];
  /** The random draw of each block, at `run * blockCount + block`. Kept only with a watched team. */
  draws: Uint8Array | null;
}

/** Returns, at `block * DRAW_COUNT + draw`, the points that each draw of each block adds to `word`. */
function buildGainTable(games: readonly PackedGame[], word: number): Int32Array {
  const blocks = chunk(games, GAMES_PER_BLOCK);
  const table = new Int32Array(blocks.length * DRAW_COUNT);
  blocks.forEach((block, blockIndex) => {
    const gains = table.subarray(blockIndex * DRAW_COUNT);
    for (let index = 0, digitValue = 1; index < GAMES_PER_BLOCK; index++, digitValue *= 3) {
      const { home, away } = block[index] ?? {};
      // Digit 0 is written last because it overwrites the entries that the other digits read.
      for (let digit = 2; digit >= 0; digit--) {
        const homeGain = home?.word === word ? HOME_POINTS[digit]! << home.shift : 0;
        const awayGain = away?.word === word ? AWAY_POINTS[digit]! << away.shift : 0;
        for (let draw = 0; draw < digitValue; draw++)
          gains[digit * digitValue + draw] = gains[draw]! + homeGain + awayGain;
      }
    }
  });
  return table;
}

/** Plays `games`, which all touch the same two words, in every run. Returns the next xorshift32 state. */
function playGames({ games, draws }: GameGroup, words: Int32Array[], seed: number): number {
  const [firstIndex, secondIndex] = games[0]!.words;
  const firstWord = words[firstIndex]!;
  const secondWord = words[secondIndex]!;
  const firstGains = buildGainTable(games, firstIndex);
  const secondGains = buildGainTable(games, secondIndex);
  let state = seed | 0;
  let fraction = 0;
  for (let run = 0, drawIndex = 0; run < RUN_COUNT; run++) {
    let firstSum = 0;
    let secondSum = 0;
    for (let offset = 0; offset < firstGains.length; offset += DRAW_COUNT, drawIndex++) {
      // The first two base-243 digits of one 23-bit random fraction are two draws.
      if ((drawIndex & 1) === 0) {
        state ^= state << 13;
        state ^= state >>> 17;
        state ^= state << 5;
        fraction = state >>> 9;
      }
      fraction = ((fraction & 0x7fffff) * DRAW_COUNT) | 0;
      const draw = fraction >> 23;
      if (draws !== null) draws[drawIndex] = draw;
      firstSum += firstGains[offset + draw]!;
      secondSum += secondGains[offset + draw]!;
    }
    firstWord[run]! += firstSum;
    secondWord[run]! += secondSum;
  }
  return state;
}

/** The state of the ranking pass. Its arrays are indexed by team, from the worst tiebreak to the best. */
interface Ranking {
  words: Int32Array[];
  laneBits: number;
  lanesPerWord: number;
  currentPoints: Int32Array;
  spotCount: number;
  /** Equal for teams that are level on goal difference and goals for. */
  tiebreakRanks: Int32Array;
  /** A linked list of teams per points total. An entry is `run * teamCount + team`, so old runs need no clearing. */
  bucketHeads: Int32Array;
  bucketLinks: Int32Array;
  firstShares: Float64Array;
  spotShares: Float64Array;
}

/** Skips empty buckets. `occupiedBits` has a bit per points total modulo 32, so the result can still be empty. */
function findLowerBucket(occupiedBits: number, points: number): number {
  return points - 1 - Math.clz32((occupiedBits >>> points) | (occupiedBits << -points));
}

/** Bucket-sorts one run by points, and visits only the top `spotCount` positions. */
function rankRun(ranking: Ranking, run: number): void {
  const { words, laneBits, lanesPerWord, currentPoints, bucketHeads, bucketLinks } = ranking;
  const { spotCount, tiebreakRanks, firstShares, spotShares } = ranking;
  const teamCount = currentPoints.length;
  const firstEntry = run * teamCount;
  let topPoints = 0;
  let occupiedBits = 0;
  for (let word = 0, team = 0; team < teamCount; word++) {
    const endTeam = Math.min(team + lanesPerWord, teamCount);
    for (let bits = words[word]![run]!; team < endTeam; team++, bits >>= laneBits) {
      const points = currentPoints[team]! + (bits & ((1 << laneBits) - 1));
      bucketLinks[team] = bucketHeads[points]! - firstEntry;
      bucketHeads[points] = firstEntry + team;
      occupiedBits |= 1 << points;
      // `Math.max` without its branch, which random points would mispredict.
      topPoints -= (topPoints - points) & ((topPoints - points) >> 31);
    }
  }

  for (
    let points = topPoints, position = 0;
    position < spotCount;
    points = findLowerBucket(occupiedBits, points)
  ) {
    let team = bucketHeads[points]! - firstEntry;
    while (team >= 0 && position < spotCount) {
      // Teams that are level on every tiebreak share their positions evenly.
      let levelCount = 1;
      for (
        let next = bucketLinks[team]!;
        next >= 0 && tiebreakRanks[next] === tiebreakRanks[team];
        next = bucketLinks[next]!
      )
        levelCount++;
      const spotShare =
        position + levelCount <= spotCount ? 1 : (spotCount - position) / levelCount;
      for (let index = 0; index < levelCount; index++, team = bucketLinks[team]!) {
        if (position === 0) firstShares[team]! += 1 / levelCount;
        spotShares[team]! += spotShare;
      }
      position += levelCount;
    }
  }
}

function groupByWords(
  games: readonly Fixture[],
  lanesByTeamId: ReadonlyMap<string | null, Lane>,
  keepsDraws: boolean,
): GameGroup[] {
  const packedGames = games.map(({ id, homeTeamId, awayTeamId }): PackedGame => {
    const home = lanesByTeamId.get(homeTeamId);
    const away = lanesByTeamId.get(awayTeamId);
    const homeWord = (home ?? away)?.word ?? 0;
    const awayWord = away?.word ?? homeWord;
    // A game within one word joins a neighboring word's group, which saves a pass over the runs.
    const otherWord = awayWord === homeWord ? Math.abs(homeWord - 1) : awayWord;
    return {
      id,
      home,
      away,
      words: [Math.min(homeWord, otherWord), Math.max(homeWord, otherWord)],
    };
  });
  return Object.values(groupBy(packedGames, (game) => game.words.join())).map((group) => ({
    games: group,
    draws: keepsDraws
      ? new Uint8Array(RUN_COUNT * Math.ceil(group.length / GAMES_PER_BLOCK))
      : null,
  }));
}

export function* simulateSeason({
  table,
  openGames,
  spotCount,
  seed,
  watchedTeamId,
}: SimulationInput): Task<Simulation> {
  // Simulated games add no goals, so the tiebreak order is the same in every run.
  const rows = [...table].sort(
    (first, second) => compareGoals(second, first) || compareStrings(first.teamId, second.teamId),
  );
  const laneBits = 32 - Math.clz32(Math.max(1, ...rows.map((row) => row.maxPoints - row.points)));
  const lanesPerWord = Math.floor(31 / laneBits);
  const lanes = rows.map((_, team) => ({
    word: Math.floor(team / lanesPerWord),
    shift: (team % lanesPerWord) * laneBits,
  }));
  const groups = groupByWords(
    openGames,
    new Map(rows.map((row, team) => [row.teamId, lanes[team]!])),
    watchedTeamId !== undefined,
  );

  const words = Array.from(
    { length: Math.max(2, Math.ceil(rows.length / lanesPerWord)) },
    () => new Int32Array(RUN_COUNT),
  );
  // xorshift32 never leaves the zero state.
  let state = seed || 1;
  for (const group of groups) {
    state = playGames(group, words, state);
    yield;
  }

  const ranking: Ranking = {
    words,
    laneBits,
    lanesPerWord,
    currentPoints: Int32Array.from(rows, (row) => row.points),
    spotCount: Math.min(spotCount, rows.length),
    tiebreakRanks: Int32Array.from(rows, (row) =>
      rows.findIndex((other) => compareGoals(row, other) === 0),
    ),
    bucketHeads: new Int32Array(Math.max(0, ...rows.map((row) => row.maxPoints)) + 1).fill(-1),
    bucketLinks: new Int32Array(rows.length),
    firstShares: new Float64Array(rows.length),
    spotShares: new Float64Array(rows.length),
  };
  const watchedTeam = rows.findIndex((row) => row.teamId === watchedTeamId);
  const watchedShares = new Float64Array(watchedTeam < 0 ? 0 : RUN_COUNT);
  const rankRuns = (firstRun: number) => {
    for (let run = firstRun; run < firstRun + RUNS_PER_STEP; run++) {
      const earlierShares = watchedTeam < 0 ? 0 : ranking.spotShares[watchedTeam]!;
      rankRun(ranking, run);
      if (watchedTeam >= 0) watchedShares[run] = ranking.spotShares[watchedTeam]! - earlierShares;
    }
  };
  for (let firstRun = 0; firstRun < RUN_COUNT; firstRun += RUNS_PER_STEP) {
    rankRuns(firstRun);
    yield;
  }

  const toChances = (shares: Float64Array) =>
    new Map(rows.map((row, team) => [row.teamId, (100 * shares[team]!) / RUN_COUNT]));
  return {
    firstChances: toChances(ranking.firstShares),
    spotChances: toChances(ranking.spotShares),
    watchedShares,
    getWatchedPoints() {
      const { word, shift } = lanes[watchedTeam]!;
      return words[word]!.map(
        (bits) => rows[watchedTeam]!.points + ((bits >> shift) & ((1 << laneBits) - 1)),
      );
    },
    getOutcomeIndexes(gameId) {
      const { games, draws } = groups.find((group) => group.games.some(({ id }) => id === gameId))!;
      if (!draws) throw new Error('getOutcomeIndexes requires a simulation with watchedTeamId');
      const index = games.findIndex(({ id }) => id === gameId);
      const block = Math.floor(index / GAMES_PER_BLOCK);
      const blockCount = draws.length / RUN_COUNT;
      const digitValue = 3 ** (index % GAMES_PER_BLOCK);
      return new Uint8Array(RUN_COUNT).map(
        (_, run) => Math.floor(draws[run * blockCount + block]! / digitValue) % 3,
      );
    },
  };
}
