// Every function takes the zone as an argument, because Hermes caches the default zone.
import { addDays, HOUR_MS, MINUTE_MS, toCalendarDate, toZonedTime, type Instant } from './zones';

/** "5:00 AM" */
export function formatTime(instant: Instant, zone: string): string {
  return toZonedTime(instant, zone).toFormat('h:mm a');
}

/** "5:00 AM CDT" */
export function formatTimeWithZone(instant: Instant, zone: string): string {
  return toZonedTime(instant, zone).toFormat('h:mm a ZZZZ');
}

/** "5 AM" */
export function formatHour(instant: Instant, zone: string): string {
  return toZonedTime(instant, zone).toFormat('h a');
}

/** "22:00" becomes "10:00 PM". */
export function formatWallTime(time: string): string {
  return formatTime(`2000-01-01T${time}:00Z`, 'utc');
}

const DATE_PATTERNS = {
  short: 'ccc, LLL d',
  long: 'cccc, LLLL d',
  monthDay: 'LLL d',
  month: 'LLL',
  weekday: 'cccc',
  shortWeekday: 'ccc',
  day: 'd',
};

/** Formats a calendar date, which is the same in every zone. */
export function formatDate(date: string, pattern: keyof typeof DATE_PATTERNS = 'short'): string {
  return toZonedTime(date, 'utc').toFormat(DATE_PATTERNS[pattern]);
}

export function formatRelativeDate(date: string | null, today: string): string {
  if (date === null) return 'Date TBD';
  if (date === today) return 'Today';
  if (date === addDays(today, 1)) return 'Tomorrow';
  if (date === addDays(today, -1)) return 'Yesterday';
  return formatDate(date);
}

/** "Jan 9–11" or "Jan 30 – Feb 1" */
export function formatDateRange(startDate: string, endDate: string): string {
  const start = formatDate(startDate, 'monthDay');
  if (startDate === endDate) return start;
  const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  return isSameMonth
    ? `${start}–${formatDate(endDate, 'day')}`
    : `${start} – ${formatDate(endDate, 'monthDay')}`;
}

/** "9:05 AM" for today and "Jan 6, 9:05 AM" for any other day. */
export function formatTimestamp(instant: Instant, now: number, zone: string): string {
  const date = toCalendarDate(instant, zone);
  const time = formatTime(instant, zone);
  return date === toCalendarDate(now, zone) ? time : `${formatDate(date, 'monthDay')}, ${time}`;
}

/** "just now", "12 min ago", or a timestamp once `instant` is an hour old. */
export function formatAge(instant: Instant, now: number, zone: string): string {
  const ageMs = now - new Date(instant).getTime();
  if (ageMs < MINUTE_MS) return 'just now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  return formatTimestamp(instant, now, zone);
}

/** "45 min", "2 hr" or "1 hr 30 min" */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} hr` : `${hours} hr ${minutes} min`;
}
