import {
  addDays,
  compareStrings,
  findClashes,
  getGameDate,
  type Clash,
  type Game,
} from '@cutline/shared';
import { groupBy, uniqBy } from 'es-toolkit/array';
import type { TeamSchedule } from '../teams/teamSchedule';

export interface AgendaDay {
  /** Null for the games whose date is TBD. */
  date: string | null;
  entries: { game: Game; schedule: TeamSchedule }[];
  clashes: Clash[];
}

/** Groups the games from `today` on by their date in `zone`. A game between two followed teams appears once. */
export function buildAgenda(
  schedules: readonly TeamSchedule[],
  today: string,
  zone: string,
): AgendaDay[] {
  const yesterday = addDays(today, -1);
  const candidates = schedules
    .filter(({ overview }) => !overview?.isSeasonEnded)
    // Converting zones is slow, so games that are past in every zone are dropped first.
    .flatMap((schedule) =>
      schedule.games
        .filter((game) => (game.localDate ? game.localDate >= yesterday : game.status !== 'FINAL'))
        .map((game) => ({ game, schedule })),
    );
  const entries = uniqBy(candidates, ({ game }) => game.id).sort((first, second) =>
    compareStrings(first.game.kickoffUtc ?? 'TBD', second.game.kickoffUtc ?? 'TBD'),
  );
  const venues = schedules.flatMap((schedule) => schedule.venues);
  const teamIds = schedules.map(({ teamId }) => teamId);

  return Object.entries(groupBy(entries, ({ game }) => getGameDate(game, zone) ?? 'TBD'))
    .filter(([date]) => date >= today)
    .sort(([first], [second]) => compareStrings(first, second))
    .map(([date, dayEntries]) => ({
      date: date === 'TBD' ? null : date,
      entries: dayEntries,
      clashes: findClashes(
        dayEntries.map(({ game }) => game),
        venues,
        teamIds,
      ),
    }));
}
