import type { Game } from '../model/game';
import { compareStrings } from '../text/strings';
import { fromWallTime, HOUR_MS, toCalendarDate } from '../time/zones';
import { hasResult, isCalledOff } from './results';

type Timing = Pick<Game, 'kickoffUtc' | 'localDate'>;

/** Two halves, the break and the handshake, for the oldest age groups. */
export const GAME_DURATION_MS = 1.75 * HOUR_MS;

/** Returns the game's date in `zone`. A game with no kickoff stays on the date at its field. */
export function getGameDate(game: Timing, zone: string): string | null {
  return game.kickoffUtc ? toCalendarDate(game.kickoffUtc, zone) : game.localDate;
}

/** Returns the kickoff, or noon at the field while the time is TBD, in epoch milliseconds. */
export function estimateKickoff(game: Timing & Pick<Game, 'timeZone'>): number | null {
  if (game.kickoffUtc) return Date.parse(game.kickoffUtc);
  return game.localDate ? fromWallTime(game.localDate, '12:00', game.timeZone ?? 'utc') : null;
}

/** Chronological order. An unknown time sorts last in its day, and an unknown date last of all. */
export function compareGames(
  first: Timing & { id: string },
  second: Timing & { id: string },
): number {
  const unknown = '9999';
  return (
    compareStrings(first.localDate ?? unknown, second.localDate ?? unknown) ||
    compareStrings(first.kickoffUtc ?? unknown, second.kickoffUtc ?? unknown) ||
    compareStrings(first.id, second.id)
  );
}

export function isAwaitingScore(game: Game, now: number, today: string): boolean {
  if (hasResult(game) || isCalledOff(game)) return false;
  if (game.status === 'FINAL') return true;
  if (game.kickoffUtc) return Date.parse(game.kickoffUtc) + GAME_DURATION_MS <= now;
  return game.localDate !== null && game.localDate < today;
}

/** Returns the game in progress, or else the next one to be played. */
export function findNextGame(games: readonly Game[], now: number, today: string): Game | undefined {
  return games
    .filter((game) => !hasResult(game) && !isCalledOff(game) && !isAwaitingScore(game, now, today))
    .sort(compareGames)[0];
}
