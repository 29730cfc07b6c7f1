import { describe, expect, test } from 'vitest';
import { buildGame, buildVenue, NOW, parseGames } from '../../test/builders';
import { describeChange, diffGames, hasMovedRecently } from './changes';
import { findClashes } from './clashes';
import { describeKickoff, describeStatus } from './describe';
import { findCommonOpponents, listPlayedGames } from './form';
import { buildMapUrl } from './maps';
import { findNextGame } from './timing';
import { formatTemperature, formatWind } from './units';
import { getForecastAvailability } from './weather';

const ZONE = 'America/Los_Angeles';
const now = Date.parse(NOW);

describe('changes', () => {
  test.each([
    [{ kickoffUtc: '2026-10-10T17:30:00.000Z' }, ['Time moved from 9:00 AM to 10:30 AM']],
    [
      { kickoffUtc: '2026-10-11T16:00:00.000Z' },
      ['Time moved from Sat, Oct 10 at 9:00 AM to Sun, Oct 11 at 9:00 AM'],
    ],
    [{ kickoffUtc: '2026-10-10T16:00:59.000Z' }, []],
    [{ kickoffUtc: null }, ['Time moved from 9:00 AM to TBD']],
    [{ fieldLabel: 'Field 7' }, ['Field changed from Field 1 to Field 7']],
    [{ fieldLabel: ' Field  1 ' }, []],
    [{ homeScore: 0, awayScore: 0 }, ['Score posted: 0-0']],
    [{ status: 'CANCELLED' }, ['Game cancelled']],
  ])('%o reads %o', (change, expected) => {
    expect(
      diffGames(buildGame(), buildGame(change)).map((difference) =>
        describeChange(difference, ZONE),
      ),
    ).toEqual(expected);
  });

  test.each([
    ['2026-10-05T19:01:00Z', true],
    ['2026-10-05T18:59:00Z', false],
  ])('a move at %s is recent: %s', (at, expected) => {
    expect(hasMovedRecently(buildGame(), [{ gameId: 'game-1', kind: 'FIELD', at }], now)).toBe(
      expected,
    );
  });
});

describe('timing', () => {
  test.each([
    [{}, 'Asia/Tokyo', 'Sun, Oct 11 · 1:00 AM'],
    [{ kickoffUtc: null }, 'Asia/Tokyo', 'Sat, Oct 10 · Time TBD'],
    [{ kickoffUtc: null, localDate: null }, ZONE, 'Date TBD'],
    [{ kickoffUtc: '2027-07-10T10:00:00Z' }, 'America/Chicago', 'Sat, Jul 10 · 5:00 AM'],
    [{ kickoffUtc: '2027-01-09T10:00:00Z' }, 'America/Chicago', 'Sat, Jan 9 · 4:00 AM'],
  ])('%o in %s reads %s', (timing, zone, expected) => {
    expect(describeKickoff(buildGame(timing), '2026-10-07', zone)).toBe(expected);
  });

  test('a past game with no score is awaiting it', () => {
    expect(describeStatus(buildGame(), Date.parse('2026-10-10T18:00:00Z'), '2026-10-10')).toBe(
      'Awaiting score',
    );
  });

  test('the next game is not a postponed or overdue one', () => {
    const games = [
      buildGame({ id: 'a', kickoffUtc: '2026-10-03T16:00:00Z' }),
      buildGame({ id: 'b', status: 'POSTPONED' }),
      buildGame({ id: 'c' }),
    ];
    expect(findNextGame(games, now, '2026-10-07').id).toBe('c');
  });
});

describe('weather', () => {
  test.each([
    ['2026-10-17T19:00:00Z', {}, 'AVAILABLE'],
    ['2026-10-17T19:01:00Z', {}, 'SOON'],
    ['2026-10-10T16:00:00Z', { lat: null }, 'NONE'],
    ['2026-10-01T16:00:00Z', {}, 'NONE'],
  ])('a kickoff at %s with venue %o has availability %s', (kickoffUtc, venue, expected) => {
    expect(getForecastAvailability(buildGame({ kickoffUtc }), buildVenue(venue), now)).toBe(
      expected,
    );
  });

  test.each([
    [{ temperature: 'fahrenheit', distance: 'miles' }, ['76°F', '10 mph']],
    [{ temperature: 'celsius', distance: 'kilometers' }, ['25°C', '16 km/h']],
  ])('converts to %o', (units, expected) => {
    expect([formatTemperature(24.5, units), formatWind(16, units)]).toEqual(expected);
  });
});

test('a map link never uses approximate coordinates', () => {
  expect(buildMapUrl(buildVenue({ name: 'A&B #2' }), 'android')).toBe(
    'geo:0,0?q=A%26B%20%232%2C%20Davis%2C%20CA%2095618',
  );
});

describe('clashes', () => {
  // The venues are one degree of latitude, or 111 km, apart. The first game ends at 17:45 UTC.
  const venues = [buildVenue(), buildVenue({ id: 'far', lat: 39.55 })];

  test.each([
    ['17:00', { venueId: 'venue-1' }, ['OVERLAP']],
    ['17:50', { venueId: 'venue-1' }, []],
    ['19:30', { venueId: 'far' }, ['TRAVEL']],
    ['20:00', { venueId: 'far' }, []],
    ['17:00', { status: 'CANCELLED' }, []],
    ['17:00', { homeTeamId: 'A' }, []],
  ])('a second game at %s UTC with %o gives %o', (time, overrides, expected) => {
    const second = buildGame({
      id: 'game-2',
      homeTeamId: 'C',
      awayTeamId: 'D',
      kickoffUtc: `2026-10-10T${time}:00Z`,
      ...overrides,
    });
    expect(findClashes([second, buildGame()], venues, ['A', 'C']).map(({ kind }) => kind)).toEqual(
      expected,
    );
  });
});

test('common opponents are those that both teams have played', () => {
  const games = parseGames('AC 2-0', 'CB 3-1', 'AD 1-0', 'BD', 'AB 1-1');
  expect(
    findCommonOpponents(listPlayedGames(games, 'A'), listPlayedGames(games, 'B')),
  ).toMatchObject([
    { id: 'C', home: [{ result: 'WIN', score: '2–0' }], away: [{ result: 'LOSS', score: '1–3' }] },
  ]);
});
