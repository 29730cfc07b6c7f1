import {
  compareGames,
  diffGames,
  hasResult,
  toIsoInstant,
  type Game,
  type GameChange,
} from '@cutline/shared';
import { groupBy, isEqual, uniqBy } from 'es-toolkit';
import type { Schedule } from '../../feeds/types';
import type { Snapshot } from '../../store/leagueDocuments';

const MAX_CHANGES_PER_GAME = 40;

export type GameLists = Pick<Snapshot, 'games' | 'withdrawnGames' | 'venues' | 'changes'>;

export interface GameUpdate {
  /** Undefined for a game that is new to the source. */
  before: Game | undefined;
  after: Game;
}

/** A response with fewer than half of the stored games is treated as cut short. */
export function isTruncated(schedule: Schedule, previous: GameLists | undefined): boolean {
  return schedule.games.length * 2 < (previous?.games.length ?? 0);
}

interface MergeInput {
  schedule: Schedule;
  previous: GameLists | undefined;
  /** True when the league's own table agrees with the response, so a missing result was annulled. */
  canWithdrawResults: boolean;
  now: number;
}

/** Merges a response into the stored games and records what changed. It never discards a game. */
export function mergeGames({ schedule, previous, canWithdrawResults, now }: MergeInput): {
  lists: GameLists;
  updates: GameUpdate[];
} {
  const updatedAt = toIsoInstant(now);
  const {
    games: storedGames = [],
    withdrawnGames = [],
    venues = [],
    changes = [],
  } = previous ?? {};
  const storedById = new Map([...withdrawnGames, ...storedGames].map((game) => [game.id, game]));

  const received = schedule.games.map((game): GameUpdate => {
    const before = storedById.get(game.id);
    const isUnchanged =
      before !== undefined && isEqual(before, { ...game, updatedAt: before.updatedAt });
    return { before, after: isUnchanged ? before : { ...game, updatedAt } };
  });
  const updates = received.filter(({ before, after }) => before !== after);

  const isComplete = !isTruncated(schedule, previous) && !schedule.invalidGameIds.includes(null);
  const isKeptWhenMissing = (game: Game) =>
    !isComplete ||
    schedule.invalidGameIds.includes(game.id) ||
    (hasResult(game) && !canWithdrawResults);
  const games = uniqBy(
    [...received.map(({ after }) => after), ...storedGames.filter(isKeptWhenMissing)],
    (game) => game.id,
  ).sort(compareGames);
  const gameIds = new Set(games.map((game) => game.id));
  const venueIds = new Set(games.map((game) => game.venueId));

  const newChanges = updates
    .flatMap(({ before, after }) =>
      before
        ? diffGames(before, after).map((difference) => ({ gameId: after.id, ...difference }))
        : [],
    )
    .map((change, index): GameChange => ({
      id: `${change.gameId}-${now}-${changes.length + index}`,
      ...change,
      at: updatedAt,
    }));
  const changesByGame = Object.values(
    groupBy([...changes, ...newChanges], (change) => change.gameId),
  );

  return {
    updates,
    lists: {
      games,
      withdrawnGames: [...storedById.values()].filter((game) => !gameIds.has(game.id)),
      venues: uniqBy([...schedule.venues, ...venues], (venue) => venue.id).filter((venue) =>
        venueIds.has(venue.id),
      ),
      changes: changesByGame.flatMap((history) => history.slice(-MAX_CHANGES_PER_GAME)),
    },
  };
}
