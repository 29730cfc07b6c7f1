import { HOUR_MS, MINUTE_MS } from '@cutline/shared';
import { expect, test } from 'vitest';
import { getNextPollAt, getRetryAt } from './pollSchedule';

/** The source's own daily slot, from which the next daily poll is a whole day away. */
const now = getNextPollAt(
  { sourceId: 'source', isFollowed: false, pendingKickoffs: [] },
  Date.parse('2026-10-07'),
);

test.each([
  [3, true, 5],
  [-23, true, 5],
  [-24, true, 1440],
  [3.5, true, 30],
  [100, true, 60],
  [170, true, 120],
  [400, true, 1440],
  [1, false, 1440],
])(
  'with an unscored game in %d hours and isFollowed %s, the next poll is in %i minutes',
  (hours, isFollowed, expectedMinutes) => {
    expect(
      getNextPollAt(
        { sourceId: 'source', isFollowed, pendingKickoffs: [now + hours * HOUR_MS] },
        now,
      ),
    ).toBe(now + expectedMinutes * MINUTE_MS);
  },
);

test('retries back off to an hour', () => {
  expect([1, 2, 3, 99].map((failureCount) => getRetryAt(failureCount, 0) / MINUTE_MS)).toEqual([
    2, 4, 8, 60,
  ]);
});
