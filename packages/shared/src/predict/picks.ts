import { getSide, involvesTeam, isRemaining, toOutcome } from '../games/results';
import type { Fixture, Outcome } from '../model/game';
import type { Picks } from '../standings/table';

/** Sets the pick for `gameId`, or unsets it when it already equals `outcome`. */
export function togglePick(picks: Picks, gameId: string, outcome: Outcome): Picks {
  const { [gameId]: currentOutcome, ...otherPicks } = picks;
  return currentOutcome === outcome ? otherPicks : { ...otherPicks, [gameId]: outcome };
}

export function pickAllWins(picks: Picks, games: readonly Fixture[], teamId: string): Picks {
  const wins = games
    .filter((game) => isRemaining(game) && involvesTeam(game, teamId))
    .map((game) => [game.id, toOutcome('WIN', getSide(game, teamId))] as const);
  return { ...picks, ...Object.fromEntries(wins) };
}

/** Keeps the picks whose games are still to be played. */
export function discardSettledPicks(picks: Picks, games: readonly Fixture[]): Picks {
  const remainingIds = new Set(games.filter(isRemaining).map((game) => game.id));
  return Object.fromEntries(Object.entries(picks).filter(([gameId]) => remainingIds.has(gameId)));
}
