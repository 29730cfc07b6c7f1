import { involvesTeam, isRemaining } from '../games/results';
import type { EventDetail, EventGroup } from '../model/event';
import type { Game } from '../model/game';
import { buildTable, type TableRow } from '../standings/table';

export type Tournament = Pick<EventDetail, 'entrants' | 'groups' | 'slots' | 'games'>;

export interface GroupTable {
  rows: TableRow[];
  remainingGames: Game[];
}

/** Points systems and tiebreaks vary by event, so the organizer's published table takes precedence. */
export function buildGroupTable(
  group: EventGroup,
  { entrants, games, slots }: Tournament,
): GroupTable {
  const knockoutGameIds = new Set(slots.map((slot) => slot.gameId));
  const groupGames = games.filter(
    (game) =>
      !knockoutGameIds.has(game.id) && group.teamIds.some((teamId) => involvesTeam(game, teamId)),
  );
  const remainingGames = groupGames.filter(isRemaining);
  const rows = buildTable(
    entrants.filter(({ id }) => group.teamIds.includes(id)),
    groupGames,
  );
  const { publishedPoints } = group;
  if (!publishedPoints) return { rows, remainingGames };

  const publishedRows = rows.map((row) => {
    const index = group.teamIds.indexOf(row.teamId);
    const points = publishedPoints[index] ?? row.points;
    return { ...row, rank: index + 1, points, maxPoints: row.maxPoints - row.points + points };
  });
  return { rows: publishedRows.sort((first, second) => first.rank - second.rank), remainingGames };
}
