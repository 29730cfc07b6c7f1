import type { QuietHours } from '../model/account';
import {
  addDays,
  fromWallTime,
  HOUR_MS,
  MINUTE_MS,
  toCalendarDate,
  toZonedTime,
} from '../time/zones';

/** Quiet hours cover [quietStart, quietEnd) by the wall clock in `zone`. */
export function isInQuietHours(
  { quietOn, quietStart, quietEnd }: QuietHours,
  instant: number,
  zone: string,
): boolean {
  if (!quietOn || quietStart === quietEnd) return false;
  const time = toZonedTime(instant, zone).toFormat('HH:mm');
  return quietStart < quietEnd
    ? time >= quietStart && time < quietEnd
    : time >= quietStart || time < quietEnd;
}

/** Returns when the quiet hours that contain `instant` end. */
export function getQuietHoursEnd(quietHours: QuietHours, instant: number, zone: string): number {
  const localTime = toZonedTime(instant, zone);
  const today = toCalendarDate(instant, zone);
  const endDate = localTime.toFormat('HH:mm') < quietHours.quietEnd ? today : addDays(today, 1);
  const end = fromWallTime(endDate, quietHours.quietEnd, zone);
  if (end > instant && toZonedTime(end, zone).offset === localTime.offset) return end;

  // A daylight-saving change can skip or repeat `quietEnd`, so search the minutes around it.
  let candidate = Math.ceil(Math.max(instant, end - HOUR_MS) / MINUTE_MS) * MINUTE_MS;
  while (isInQuietHours(quietHours, candidate, zone)) candidate += MINUTE_MS;
  return candidate;
}
