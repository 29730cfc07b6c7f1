import { expect, test } from 'vitest';
import { buildGame } from '../../../packages/shared/test/builders';
import { composePush } from './wording';

const RECIPIENT = {
  teamId: 'B',
  teamTitle: 'Harbor FC U15',
  zone: 'America/Los_Angeles',
  today: '2026-10-07',
};

test.each([
  [
    {},
    { kickoffUtc: '2026-10-10T17:30:00Z', fieldLabel: 'Field 7' },
    "Saturday's game moved from 9:00 AM to 10:30 AM, now Field 7",
  ],
  [
    {},
    { kickoffUtc: '2026-10-11T16:00:00Z' },
    "Saturday's game moved from Sat, Oct 10 at 9:00 AM to Sun, Oct 11 at 9:00 AM",
  ],
  [{}, { venueName: 'Hilltop Park' }, "Saturday's game is now at Hilltop Park, Field 1"],
  [{}, { status: 'CANCELLED' }, "Saturday's game at Team A is cancelled"],
  [{ kickoffUtc: null }, {}, "Saturday's game is set for 9:00 AM"],
  [
    { status: 'POSTPONED', kickoffUtc: null, localDate: null },
    {},
    'The game at Team A is back on: Sat, Oct 10 at 9:00 AM, Riverside Park, Field 1',
  ],
])('words a change from %o to %o', (before, after, expected) => {
  expect(
    composePush({ kind: 'CHANGE', before: buildGame(before), game: buildGame(after) }, RECIPIENT)
      .body,
  ).toBe(`Harbor FC U15: ${expected}`);
});

test.each([
  [{ homeScore: 3, awayScore: 1 }, 'Lost 1–3 against Team A'],
  [
    { homeScore: 1, awayScore: 1, homeShootout: 2, awayShootout: 4 },
    'Drew 1–1 against Team A, won 4–2 on penalties',
  ],
])('words the result %o from the followed side', (result, expected) => {
  expect(composePush({ kind: 'SCORE', game: buildGame(result) }, RECIPIENT).body).toBe(
    `Harbor FC U15: ${expected}`,
  );
});

test('gives a reminder’s time in the user’s zone', () => {
  const { body } = composePush(
    { kind: 'REMINDER', game: buildGame() },
    { ...RECIPIENT, zone: 'America/New_York', today: '2026-10-10' },
  );
  expect(body).toBe(
    "Harbor FC U15: Today's game at Team A kicks off at 12:00 PM, Riverside Park, Field 1",
  );
});
