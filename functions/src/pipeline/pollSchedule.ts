import { DAY_MS, hashString, HOUR_MS, MINUTE_MS } from '@cutline/shared';

const GAME_DAY_INTERVAL_MS = 5 * MINUTE_MS;
const GAME_DAY_LEAD_MS = 3 * HOUR_MS;
const GAME_WEEK_LEAD_MS = 7 * DAY_MS;
const MAX_BACKOFF_MS = HOUR_MS;

interface PollState {
  sourceId: string;
  isFollowed: boolean;
  pendingKickoffs: readonly number[];
}

/** Each source has its own minute of the day, so that the daily polls do not arrive at once. */
function getNextDailyPollAt(sourceId: string, now: number): number {
  const offsetMs = (hashString(sourceId) % (DAY_MS / MINUTE_MS)) * MINUTE_MS;
  return now + DAY_MS - ((now - offsetMs) % DAY_MS);
}

export function getNextPollAt(
  { sourceId, isFollowed, pendingKickoffs }: PollState,
  now: number,
): number {
  // The scheduler runs on the minute, so a due time seconds past one would wait for the next.
  const currentMinute = now - (now % MINUTE_MS);
  const getPollAt = (kickoff: number) => {
    if (now >= kickoff + DAY_MS) return Infinity;
    if (now >= kickoff - GAME_DAY_LEAD_MS) return currentMinute + GAME_DAY_INTERVAL_MS;
    if (now >= kickoff - GAME_WEEK_LEAD_MS)
      return Math.min(currentMinute + HOUR_MS, kickoff - GAME_DAY_LEAD_MS);
    return kickoff - GAME_WEEK_LEAD_MS;
  };
  return Math.min(
    getNextDailyPollAt(sourceId, now),
    ...(isFollowed ? pendingKickoffs.map(getPollAt) : []),
  );
}

/** Doubles from two minutes to an hour. */
export function getRetryAt(failureCount: number, now: number): number {
  return now + Math.min(2 ** failureCount * MINUTE_MS, MAX_BACKOFF_MS);
}
