import { DateTime, IANAZone } from 'luxon';
import { z } from 'zod';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** An ISO 8601 string or epoch milliseconds. */
export type Instant = string | number;

export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
}

export const timeZoneSchema = z
  .string()
  .max(64, { abort: true })
  .refine((name) => IANAZone.create(name).isValid, 'must be an IANA time zone');

export function toIsoInstant(instant: Instant): string {
  return new Date(instant).toISOString();
}

const MAX_CACHED_TIMES = 5000;
const zonedTimes = new Map<string, DateTime>();

/** Memoized, because each conversion calls into Intl, which on a phone crosses to native code. */
export function toZonedTime(instant: Instant, zone: string): DateTime {
  const key = `${instant} ${zone}`;
  const time =
    zonedTimes.get(key) ??
    DateTime.fromMillis(new Date(instant).getTime(), { zone, locale: 'en-US' });
  if (zonedTimes.size >= MAX_CACHED_TIMES) zonedTimes.clear();
  zonedTimes.set(key, time);
  return time;
}

/** Returns the calendar date (YYYY-MM-DD) of `instant` in `zone`. */
export function toCalendarDate(instant: Instant, zone: string): string {
  return toZonedTime(instant, zone).toFormat('yyyy-MM-dd');
}

/** Returns the epoch milliseconds at which the wall clock in `zone` shows `date` and `time`. */
export function fromWallTime(date: string, time: string, zone: string): number {
  return DateTime.fromISO(`${date}T${time}`, { zone }).toMillis();
}

export function addDays(date: string, dayCount: number): string {
  return toIsoInstant(Date.parse(date) + dayCount * DAY_MS).slice(0, 10);
}

/** Returns the Sunday that ends the Monday-to-Sunday week of `date`. */
export function getEndOfWeek(date: string): string {
  return addDays(date, (7 - new Date(date).getUTCDay()) % 7);
}
