import { memoize } from 'es-toolkit/function';
import { getOppositeSide, getWinningSide } from '../games/results';
import type { BracketSlot, EventGroup } from '../model/event';
import { SIDES, type Game, type Side } from '../model/game';
import { canFinishAt } from './groupPositions';
import { buildGroupTable, type Tournament } from './groupTable';
import { parseSlotSource, type SlotSource } from './sources';

interface GroupCondition {
  type: 'GROUP';
  teamId: string;
  group: EventGroup;
  position: number;
}

interface GameCondition {
  type: 'WINNER' | 'LOSER';
  teamId: string;
  slot: BracketSlot;
  /** The side that the team takes in `slot`. */
  side: Side;
}

export type Condition = GroupCondition | GameCondition;

/** One way for a team to reach a side of a slot. It has no conditions once it is certain. */
export interface Route {
  teamId: string;
  conditions: Condition[];
}

export interface BracketResolver {
  getGame: (slot: BracketSlot) => Game | undefined;
  getSource: (slot: BracketSlot, side: Side) => SlotSource;
  getRoutes: (slot: BracketSlot, side: Side) => Route[];
  /** Returns the team that is certain to take `side`, or null. */
  getTeamId: (slot: BracketSlot, side: Side) => string | null;
  getWinner: (slot: BracketSlot) => Side | null;
  /** True when some results satisfy both routes, which must belong to different teams. */
  areCompatible: (first: Route, second: Route) => boolean;
}

/** `tournament.slots` must be acyclic; the import guarantees it. */
export function createBracketResolver(tournament: Tournament): BracketResolver {
  const gamesById = new Map<string | null, Game>(tournament.games.map((game) => [game.id, game]));
  const getGame = (slot: BracketSlot) => gamesById.get(slot.gameId);
  const parseSource = memoize((text: string) => parseSlotSource(text, tournament));
  const getSource = (slot: BracketSlot, side: Side) => parseSource(slot[`${side}Source`]);
  const getTable = memoize((group: EventGroup) => buildGroupTable(group, tournament));

  /** Sources that the organizer has settled by naming a team in the game that they feed. */
  const settledSources = tournament.slots.flatMap((slot) =>
    SIDES.flatMap((side) => {
      const teamId = getGame(slot)?.[`${side}TeamId`];
      return teamId ? [{ ...getSource(slot, side), teamId }] : [];
    }),
  );

  function canSatisfy(group: EventGroup, conditions: readonly GroupCondition[]): boolean {
    const settled = settledSources.flatMap((source) =>
      source.type === 'GROUP' && source.group === group ? [source] : [],
    );
    const all = [...conditions, ...settled];
    const hasConflict = conditions.some((first) =>
      all.some(
        (second) => (first.teamId === second.teamId) !== (first.position === second.position),
      ),
    );
    if (hasConflict) return false;

    const table = getTable(group);
    if (table.remainingGames.length > 0) return canFinishAt(table, conditions);
    // The organizer's tiebreaks can differ from ours, so the unsettled teams are ranked by themselves.
    const rows = table.rows.filter((row) => !settled.some(({ teamId }) => teamId === row.teamId));
    const requirements = conditions.map(({ teamId, position }) => ({
      teamId,
      position:
        position -
        new Set(settled.map((source) => source.position).filter((taken) => taken < position)).size,
    }));
    return group.publishedPoints
      ? requirements.every(({ teamId, position }) => rows[position - 1]?.teamId === teamId)
      : canFinishAt({ rows, remainingGames: [] }, requirements);
  }

  function getWinner(slot: BracketSlot): Side | null {
    const game = getGame(slot);
    const winner = game ? getWinningSide(game) : null;
    if (winner) return winner;
    const settled = settledSources.find((source) => 'slot' in source && source.slot === slot);
    const side =
      settled && SIDES.find((candidate) => getTeamId(slot, candidate) === settled.teamId);
    if (!settled || !side) return null;
    return settled.type === 'WINNER' ? side : getOppositeSide(side);
  }

  function findRoutes(slot: BracketSlot, side: Side): Route[] {
    const namedTeamId = getGame(slot)?.[`${side}TeamId`];
    if (namedTeamId) return [{ teamId: namedTeamId, conditions: [] }];

    const source = getSource(slot, side);
    if (source.type === 'UNKNOWN') return [];
    if (source.type === 'GROUP') {
      const possible = source.group.teamIds
        .map((teamId) => ({ ...source, teamId }))
        .filter((condition) => canSatisfy(source.group, [condition]));
      return possible.map((condition) => ({
        teamId: condition.teamId,
        conditions: possible.length > 1 ? [condition] : [],
      }));
    }

    const winner = getWinner(source.slot);
    if (winner)
      return getRoutes(source.slot, source.type === 'WINNER' ? winner : getOppositeSide(winner));
    return SIDES.flatMap((feederSide) =>
      getRoutes(source.slot, feederSide).map(({ teamId, conditions }) => ({
        teamId,
        conditions: [...conditions, { ...source, teamId, side: feederSide }],
      })),
    );
  }

  const routeCaches = {
    home: memoize((slot: BracketSlot) => findRoutes(slot, 'home')),
    away: memoize((slot: BracketSlot) => findRoutes(slot, 'away')),
  };

  function getRoutes(slot: BracketSlot, side: Side): Route[] {
    return routeCaches[side](slot);
  }

  function getTeamId(slot: BracketSlot, side: Side): string | null {
    return getRoutes(slot, side).find((route) => route.conditions.length === 0)?.teamId ?? null;
  }

  function areConditionsCompatible(first: Condition, second: Condition): boolean {
    if (first.type === 'GROUP' && second.type === 'GROUP') {
      return first.group !== second.group || canSatisfy(first.group, [first, second]);
    }
    if (first.type === 'GROUP' || second.type === 'GROUP' || first.slot !== second.slot)
      return true;
    return first.side !== second.side && first.type !== second.type;
  }

  const areCompatible = (first: Route, second: Route) =>
    first.conditions.every((condition) =>
      second.conditions.every((other) => areConditionsCompatible(condition, other)),
    );

  return { getGame, getSource, getRoutes, getTeamId, getWinner, areCompatible };
}

/** Returns the games, with a team in place of each placeholder that the results have decided. */
export function nameDecidedSides(tournament: Tournament): Game[] {
  const resolver = createBracketResolver(tournament);
  return tournament.games.map((game) => {
    const slot = tournament.slots.find(({ gameId }) => gameId === game.id);
    const namedGame = { ...game };
    for (const side of SIDES) {
      const teamId = slot && resolver.getTeamId(slot, side);
      const entrant = tournament.entrants.find(({ id }) => id === teamId);
      if (!entrant) continue;
      namedGame[`${side}TeamId`] = entrant.id;
      namedGame[`${side}Name`] = entrant.name;
    }
    return namedGame;
  });
}
