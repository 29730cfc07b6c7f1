import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getQuietHoursEnd, isInQuietHours } from './quietHours';

const ZONE = 'America/New_York';

test.each([
  ['21:59', false],
  ['22:00', true],
  ['06:59', true],
  ['07:00', false],
])('%s is inside 22:00–07:00: %s', (time, expected) => {
  expect(
    isInQuietHours(
      { quietOn: true, quietStart: '22:00', quietEnd: '07:00' },
      Date.parse(`2026-10-10T${time}:00-04:00`),
      ZONE,
    ),
  ).toBe(expected);
});

test('quiet hours that start in the repeated hour still end in the morning', () => {
  const end = getQuietHoursEnd(
    { quietOn: true, quietStart: '01:30', quietEnd: '07:00' },
    Date.parse('2026-11-01T01:45:00-04:00'),
    ZONE,
  );
  expect(end).toBe(Date.parse('2026-11-01T07:00:00-05:00'));
});

test('the end is the first minute outside quiet hours, also when daylight saving changes', () => {
  const time = fc.constantFrom(
    '00:00',
    '01:00',
    '01:30',
    '02:00',
    '02:30',
    '03:00',
    '07:00',
    '22:00',
  );
  const midnight = fc.constantFrom(
    '2026-11-01T04:00:00Z',
    '2027-03-14T05:00:00Z',
    '2026-10-10T04:00:00Z',
  );
  fc.assert(
    fc.property(
      time.filter((value) => value !== '01:30'),
      time,
      midnight,
      fc.integer({ min: -4, max: 12 }),
      (quietStart, quietEnd, start, halfHourCount) => {
        const quietHours = { quietOn: true, quietStart, quietEnd };
        const instant = Date.parse(start) + halfHourCount * 1_800_000;
        fc.pre(isInQuietHours(quietHours, instant, ZONE));
        let expected = instant;
        while (isInQuietHours(quietHours, expected, ZONE)) expected += 60_000;
        expect(getQuietHoursEnd(quietHours, instant, ZONE)).toBe(expected);
      },
    ),
    { numRuns: 300 },
  );
});
