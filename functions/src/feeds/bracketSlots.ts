import {
  compareGames,
  getSide,
  getWinningSide,
  involvesTeam,
  parseSlotSource,
  SIDES,
  type BracketSlot,
  type Side,
} from '@cutline/shared';
import { countBy } from 'es-toolkit';
import type { FeedGame } from './types';

export interface KnockoutGame {
  game: FeedGame;
  label: string;
  /** Null when the feed does not name the round. */
  round: string | null;
}

/**
 * Decides whether a team that drew `previous`, with no shootout recorded, advanced to `current`.
 * It did if its new opponent is a winner, or if the team that it drew with plays no later game.
 */
function inferDrawResult(
  previous: FeedGame,
  opponentResult: string | undefined,
  laterGames: readonly KnockoutGame[],
): string | undefined {
  const continuingTeams = SIDES.filter((side) =>
    laterGames.some(({ game }) => involvesTeam(game, previous[`${side}TeamId`] ?? '')),
  );
  return opponentResult ?? (continuingTeams.length === 1 ? 'Winner' : undefined);
}

/** Returns the feed's placeholder, or the link that an earlier result proves, or "". */
function inferSource(games: readonly KnockoutGame[], current: KnockoutGame, side: Side): string {
  const findPrevious = (teamSide: Side) => {
    const teamId = current.game[`${teamSide}TeamId`];
    const entry = games
      .slice(0, games.indexOf(current))
      .findLast(({ game }) => teamId && involvesTeam(game, teamId));
    if (!teamId || entry?.game.status !== 'FINAL') return null;
    const winner = getWinningSide(entry.game);
    return {
      entry,
      result: winner ? (winner === getSide(entry.game, teamId) ? 'Winner' : 'Loser') : undefined,
    };
  };

  if (current.game[`${side}TeamId`] === null) return current.game[`${side}Name`];
  const previous = findPrevious(side);
  if (!previous) return '';
  const opponentResult = findPrevious(side === 'home' ? 'away' : 'home')?.result;
  const result =
    previous.result ??
    inferDrawResult(
      previous.entry.game,
      opponentResult,
      games.slice(games.indexOf(previous.entry) + 1),
    );
  return result ? `${result} ${previous.entry.label}` : '';
}

/** Returns each slot's depth in the winners' tree, or -1 for a consolation game. */
function measureDepths(slots: readonly BracketSlot[]): number[] {
  const depths: number[] = [];
  for (const slot of slots) {
    const links = SIDES.map((side) =>
      parseSlotSource(slot[`${side}Source`], { groups: [], slots }),
    ).filter((source) => 'slot' in source);
    const feederDepths = links.map((link) =>
      link.type === 'LOSER' ? -1 : (depths[link.slot.position] ?? 0),
    );
    depths.push(feederDepths.includes(-1) ? -1 : Math.max(-1, ...feederDepths) + 1);
  }
  return depths;
}

/** Rounds get names such as "Final" only when the links prove a tree that ends in one game. */
function inferRoundNames(slots: readonly BracketSlot[]): string[] {
  const depths = measureDepths(slots);
  const finalDepth = Math.max(...depths);
  const gameCounts = countBy(depths, (depth) => depth);
  const isUnfilled = (slot: BracketSlot) => slot.homeSource === 'TBD' && slot.awaySource === 'TBD';
  const endsInFinal =
    gameCounts[finalDepth] === 1 &&
    (gameCounts[finalDepth - 1] ?? 0) <= 2 &&
    !slots.some(isUnfilled);

  return slots.map((slot, index) => {
    const depth = depths[index] ?? 0;
    if (depth === -1) return 'Consolation';
    if (isUnfilled(slot)) return 'To be decided';
    if (!endsInFinal) return `Round ${depth + 1}`;
    return (
      ['Final', 'Semi-finals', 'Quarter-finals'][finalDepth - depth] ??
      `Round of ${2 ** (finalDepth - depth + 1)}`
    );
  });
}

export function buildBracketSlots(
  eventId: string,
  knockoutGames: readonly KnockoutGame[],
): BracketSlot[] {
  const games = knockoutGames.toSorted((first, second) => compareGames(first.game, second.game));
  const slots = games.map((entry, position) => ({
    id: `slot-${entry.game.id}`,
    eventId,
    label: entry.label,
    round: entry.round ?? '',
    position,
    homeSource: inferSource(games, entry, 'home'),
    awaySource: inferSource(games, entry, 'away'),
    gameId: entry.game.id,
  }));
  const inferredRounds = inferRoundNames(slots);
  return slots.map((slot, index) => ({
    ...slot,
    round: slot.round || (inferredRounds[index] ?? ''),
  }));
}
