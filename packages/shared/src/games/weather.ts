import type { ForecastHour } from '../model/forecast';
import type { Game, Venue } from '../model/game';
import { DAY_MS, HOUR_MS } from '../time/zones';
import { estimateKickoff } from './timing';

export const FORECAST_WINDOW_MS = 10 * DAY_MS;
export const FORECAST_TTL_MS = HOUR_MS;
/** A forecast covers this long before and after each kickoff. */
export const FORECAST_MARGIN_MS = 8 * HOUR_MS;

export type ForecastAvailability = 'NONE' | 'SOON' | 'AVAILABLE';

export function isInForecastWindow(kickoff: number, now: number): boolean {
  return kickoff > now - FORECAST_MARGIN_MS && kickoff <= now + FORECAST_WINDOW_MS;
}

export function getForecastAvailability(
  game: Game,
  venue: Venue | undefined,
  now: number,
): ForecastAvailability {
  if (venue?.lat == null || (game.status !== 'SCHEDULED' && game.status !== 'LIVE')) return 'NONE';
  const kickoff = estimateKickoff(game);
  if (kickoff === null) return 'NONE';
  if (isInForecastWindow(kickoff, now)) return 'AVAILABLE';
  return kickoff > now ? 'SOON' : 'NONE';
}

export interface GameForecast {
  /** The hour nearest to kickoff, or to noon while the time is TBD. */
  kickoffHour: ForecastHour;
  hours: ForecastHour[];
}

/** Selects six hours around kickoff, or every second daytime hour while the time is TBD. */
export function selectGameForecast(
  game: Game,
  hours: readonly ForecastHour[],
): GameForecast | null {
  const kickoff = estimateKickoff(game);
  if (kickoff === null) return null;
  const getOffset = (hour: ForecastHour) =>
    Math.round((Date.parse(hour.hourUtc) - kickoff) / HOUR_MS);
  const offsets = game.kickoffUtc ? [-2, -1, 0, 1, 2, 3] : [-4, -2, 0, 2, 4, 6];
  const kickoffHour = hours.find((hour) => getOffset(hour) === 0);
  return kickoffHour
    ? { kickoffHour, hours: hours.filter((hour) => offsets.includes(getOffset(hour))) }
    : null;
}
