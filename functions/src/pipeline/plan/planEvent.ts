import {
  findUnresolvableSlot,
  getTeamIds,
  MAX_BRACKET_ROUNDS,
  type BracketSlot,
} from '@cutline/shared';
import { uniqBy } from 'es-toolkit';
import type { EventSchedule } from '../../feeds/types';
import type { EventSnapshot } from '../../store/leagueDocuments';
import { isTruncated, mergeGames } from './mergeGames';

/** A feed replaces "Winner Group A" with the team's name, so the stored source is the only record. */
function restoreSources(slot: BracketSlot, previous: EventSnapshot | undefined): BracketSlot {
  const stored = previous?.slots.find(({ id }) => id === slot.id);
  return {
    ...slot,
    homeSource: slot.homeSource || (stored?.homeSource ?? ''),
    awaySource: slot.awaySource || (stored?.awaySource ?? ''),
  };
}

export function planEvent(
  schedule: EventSchedule,
  previous: EventSnapshot | undefined,
  now: number,
) {
  if (isTruncated(schedule, previous)) {
    throw new Error(
      `Received ${schedule.games.length} games for ${schedule.event.id}, fewer than half of the ${previous?.games.length} stored`,
    );
  }
  const { lists, updates } = mergeGames({ schedule, previous, canWithdrawResults: false, now });
  const receivedGameIds = new Set(schedule.games.map((game) => game.id));
  const keptGames = lists.games.filter((game) => !receivedGameIds.has(game.id));
  const keptTeamIds = keptGames.flatMap(getTeamIds);

  const keptEntrants =
    previous?.entrants.filter(
      ({ id }) => schedule.entrants.length === 0 || keptTeamIds.includes(id),
    ) ?? [];
  const entrants = uniqBy([...schedule.entrants, ...keptEntrants], ({ id }) => id);
  const groups = schedule.groups.length > 0 ? schedule.groups : (previous?.groups ?? []);
  const keptSlots =
    previous?.slots.filter(({ gameId }) => keptGames.some((game) => game.id === gameId)) ?? [];
  const slots = [...schedule.slots.map((slot) => restoreSources(slot, previous)), ...keptSlots];
  const unresolvable = findUnresolvableSlot({ groups, slots });
  if (unresolvable)
    throw new Error(
      `The sources of game ${unresolvable.label} form a cycle or exceed ${MAX_BRACKET_ROUNDS} rounds`,
    );

  const event = {
    ...schedule.event,
    schedulePosted: lists.games.length > 0,
    teamIds: entrants.map(({ id }) => id).sort(),
  };
  const snapshot: EventSnapshot = { kind: 'event', ...lists, event, entrants, groups, slots };
  return { snapshot, updates, tableMismatches: [] };
}
