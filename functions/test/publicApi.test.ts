import { HOUR_MS } from '@cutline/shared';
import { range } from 'es-toolkit';
import ICAL from 'ical.js';
import { describe, expect, test, vi } from 'vitest';
import { createForecastCache } from '../src/weather/forecastCache';
import { buildSmallConference, CONFERENCE_ID, HARBOR_ID } from './support/feeds';
import { createHarness, createImportedHarness } from './support/harness';

describe('league data', () => {
  test.each([
    '/catalog',
    `/standings?conferenceId=${CONFERENCE_ID}`,
    `/games?teamIds=${HARBOR_ID}`,
    '/forecast?venueId=a1-100',
  ])('%s is compressed and honors its ETag', async (path) => {
    const harness = await createImportedHarness();
    const { headers } = await harness.request(path);
    expect(headers.get('Content-Encoding')).toBe('gzip');
    expect(
      (await harness.request(path, { headers: { 'If-None-Match': headers.get('ETag') } })).status,
    ).toBe(304);
  });

  test('/games serves 50 teams and lists each game once', async () => {
    const conferences = range(1, 13).map((id) => buildSmallConference({ id }));
    const harness = await createImportedHarness({ conferences });
    const teamIds = [
      ...conferences.flatMap(({ teams }) => teams.map(({ id }) => `a1-${id}`)),
      'unknown-1',
      'unknown-2',
    ];
    const { teams, games, unknownTeamIds } = await harness.getBody(`/games?teamIds=${teamIds}`);
    expect([teams.length, games.length, unknownTeamIds]).toEqual([
      48,
      144,
      ['unknown-1', 'unknown-2'],
    ]);
  });

  test.each([
    ['/games', 400, 'teamIds'],
    ['/games?teamIds=a/b', 400, 'teamIds.0'],
    ['/games?teamIds=a&teamIds=b', 400, 'comma-separated'],
    [`/events?teamIds=${range(51)}`, 400, 'at most 50'],
    ['/standings?conferenceId=__proto__', 400, 'conferenceId'],
    ['/standings?conferenceId=none', 404, 'no conference none'],
    ['/events/none', 404, 'no event none'],
    ['/forecast?venueId=none', 404, 'no venue none'],
  ])('%s gets a %i that names the cause', async (path, status, cause) => {
    expect(await (await createHarness()).request(path)).toMatchObject({
      status,
      body: { error: { message: expect.stringContaining(cause) } },
    });
  });
});

describe('forecasts', () => {
  const FORECAST_PATH = '/forecast?venueId=a1-100';

  async function createWeatherHarness() {
    const harness = await createImportedHarness();
    return { harness, fetchHours: vi.spyOn(harness.apiServices.weather, 'fetchHours') };
  }

  test('fifty simultaneous requests cost one provider call', async () => {
    const { harness, fetchHours } = await createWeatherHarness();
    const forecasts = await Promise.all(range(50).map(() => harness.getBody(FORECAST_PATH)));
    expect(new Set(forecasts.map(({ status }) => status))).toEqual(new Set(['FRESH']));
    expect(fetchHours).toHaveBeenCalledOnce();
  });

  test('separate instances share one provider call', async () => {
    const { harness, fetchHours } = await createWeatherHarness();
    await Promise.all(
      range(5).map(() =>
        createForecastCache(harness.apiServices)({
          venueId: 'venue',
          lat: 38,
          lon: -122,
          timeZone: 'UTC',
        }),
      ),
    );
    expect(fetchHours).toHaveBeenCalledOnce();
  });

  test.each([
    [HOUR_MS - 1, 1],
    [HOUR_MS, 2],
  ])(
    'a second request after %i ms makes %i provider calls in all',
    async (elapsedMs, callCount) => {
      const { harness, fetchHours } = await createWeatherHarness();
      await harness.request(FORECAST_PATH);
      harness.now += elapsedMs;
      await harness.request(FORECAST_PATH);
      expect(fetchHours).toHaveBeenCalledTimes(callCount);
    },
  );

  test('a failing provider yields the last forecast with its time', async () => {
    const { harness, fetchHours } = await createWeatherHarness();
    const { hours } = await harness.getBody(FORECAST_PATH);
    harness.now += 2 * HOUR_MS;
    fetchHours.mockRejectedValue(new Error('HTTP 401'));
    expect(await harness.getBody(FORECAST_PATH)).toEqual({ status: 'STALE', hours });
  });

  test('a failing provider with nothing cached is unavailable and is not called again at once', async () => {
    const { harness, fetchHours } = await createWeatherHarness();
    fetchHours.mockRejectedValue(new Error('HTTP 401'));
    await harness.request(FORECAST_PATH);
    expect(await harness.getBody(FORECAST_PATH)).toEqual({ status: 'UNAVAILABLE', hours: [] });
    expect(fetchHours).toHaveBeenCalledOnce();
  });

  test('a venue with no game within ten days costs no provider call', async () => {
    const { harness, fetchHours } = await createWeatherHarness();
    harness.now = Date.parse('2026-09-01');
    expect((await harness.getBody(FORECAST_PATH)).status).toBe('OUTSIDE_WINDOW');
    expect(fetchHours).not.toHaveBeenCalled();
  });
});

describe('calendar', () => {
  async function readSaturdayEvent(harness) {
    const calendar = new ICAL.Component(
      ICAL.parse(await harness.getBody(`/calendar/teams/${HARBOR_ID}.ics`)),
    );
    const events = calendar
      .getAllSubcomponents('vevent')
      .map((component) => new ICAL.Event(component));
    expect(events).toHaveLength(6);
    return events.find(({ uid }) => uid === 'a1-1006@cutline');
  }

  async function changeSaturdayGame(change) {
    const harness = await createImportedHarness();
    const before = await readSaturdayEvent(harness);
    Object.assign(harness.saturdayGame, change);
    harness.now += HOUR_MS;
    await harness.pollAll();
    return { before, after: await readSaturdayEvent(harness) };
  }

  test('a moved game keeps its UID and gets a higher sequence', async () => {
    const { before, after } = await changeSaturdayGame({ time: '10:30' });
    expect(after.startDate.toString()).toBe('2026-10-10T17:30:00Z');
    expect(after.sequence).toBeGreaterThan(before.sequence);
  });

  test('a cancelled game is marked', async () => {
    const { after } = await changeSaturdayGame({ status: 'Cancelled' });
    expect([after.component.getFirstPropertyValue('status'), after.summary]).toEqual([
      'CANCELLED',
      'Cancelled: Harbor FC vs Delta Herons (U15)',
    ]);
  });

  test('a TBD game is all-day', async () => {
    expect((await changeSaturdayGame({ time: null })).after.startDate.toString()).toBe(
      '2026-10-10',
    );
  });

  test('feed text stays text', async () => {
    const { after } = await changeSaturdayGame({ field: 'A;B,C\\D\r\nEND:VEVENT' });
    expect(after.location).toBe('Tidewater Sports Park, A;B,C\\D END:VEVENT, Alameda, CA 94501');
  });
});
