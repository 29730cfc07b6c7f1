import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { shortenTeamNames } from '@cutline/shared';
import { countBy, groupBy, sumBy } from 'es-toolkit';
import Papa from 'papaparse';
import { expect, onTestFinished, test } from 'vitest';
import { previewImport } from '../../scripts/previewImport';
import { getReplayFilePath } from '../../scripts/replay';
import { createSourceReader } from '../../src/feeds/sourceReader';
import { listLeagueRoots } from '../../src/feeds/sourceSpecs';
import { planImport } from '../../src/pipeline/plan/planImport';
import { parseWeatherKitResponse } from '../../src/weather/weatherKit';
import { openReplay, readCapture } from './support';

const BAY_AREA_SURF = 'a1-95449';

async function importReplay(name, previous) {
  const replay = openReplay(name);
  const readSource = createSourceReader(replay);
  let content = { children: listLeagueRoots(replay.operatorData) };
  while (content.children) ({ content } = await readSource(content.children[0], replay.now));
  return planImport(content, previous, new Map(), replay.now);
}

function toGameRow(row, matchID) {
  return {
    matchID,
    gameDate: `${row.game_date}T${row.game_time || '00:00:00'}`,
    venue: row.venue,
    hometeamID: Number(row.team_id),
    homeTeam: row.team_name,
    homeTeamClub: row.club_name,
    hometeamscore: Number(row.goals_for),
    awayteamID: Number(row.opponent_id),
    awayTeam: row.opponent_name,
    awayTeamClub: row.opponent_club_name,
    awayteamscore: Number(row.goals_against),
  };
}

/** Writes result rows as a replay directory, with one flight per event and birth year. */
function writeReplay(rows, orgId, orgSeasonID) {
  const directory = mkdtempSync(path.join(tmpdir(), 'cutline-replay-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const writeResponse = (endpoint, data) => {
    const filePath = getReplayFilePath(directory, 'athleteone', `Event/${endpoint}`);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, JSON.stringify({ result: 'success', data }));
  };

  const events = Object.entries(groupBy(rows, (row) => row.event_id));
  writeResponse(
    `get-org-club-list-by-orgID/${orgId}`,
    events.map(([eventId]) => ({ clubID: 1, eventID: Number(eventId), orgSeasonID })),
  );
  for (const [eventId, eventRows] of events) {
    const flights = Object.entries(groupBy(eventRows, (row) => row.age_year));
    writeResponse(`get-event-details-by-eventID/${eventId}`, { name: eventRows[0].event_name });
    writeResponse(`get-event-schedule-or-standings/${eventId}`, {
      girlsDivAndFlightList: flights.map(([year]) => ({
        divisionID: 1,
        divisionName: `G${year}`,
        flightList: [{ flightID: Number(year) }],
      })),
    });
    for (const [year, flightRows] of flights)
      writeResponse(
        `get-schedules-by-flight/${eventId}/${year}/0`,
        flightRows.map((row) => toGameRow(row, rows.indexOf(row) + 1)),
      );
  }
  return directory;
}

test('November’s twelve records equal the published table', async () => {
  const { snapshot, tableMismatches } = await importReplay('replay-november');
  expect([snapshot.listedTeamIds.length, snapshot.standings.rows.length, tableMismatches]).toEqual([
    12,
    12,
    [],
  ]);
});

test('the published leader is 5th on points and 1st in league order', async () => {
  const { rows, leagueOrder } = (await importReplay('replay-november')).snapshot.standings;
  expect([rows[4].teamId, leagueOrder[0]]).toEqual([BAY_AREA_SURF, BAY_AREA_SURF]);
});

test('November has 32 games with the time TBD', async () => {
  expect(
    (await importReplay('replay-november')).snapshot.games.filter(
      (game) => game.kickoffUtc === null,
    ),
  ).toHaveLength(32);
});

test('October to November records 28 scores, 7 time changes and 7 field changes', async () => {
  const { snapshot } = await importReplay(
    'replay-november',
    (await importReplay('replay-october')).snapshot,
  );
  expect(countBy(snapshot.changes, ({ kind }) => kind)).toEqual({ SCORE: 28, TIME: 7, FIELD: 7 });
});

test.each([
  ['rl-girls_3954.csv', 13, 71],
  ['pre-ecnl-girls_3958-3960.csv', 21, 75],
])('%s imports with no result lost', async (fileName, orgId, seasonId) => {
  const rows = Papa.parse(readCapture(`results/${fileName}`), {
    header: true,
    skipEmptyLines: true,
  }).data.filter((row) => row.home_away === 'H' && row.goals_for !== '');
  const replay = openReplay(writeReplay(rows, orgId, seasonId));
  const { report } = await previewImport(replay, replay.now);

  expect(rows.length).toBeGreaterThan(100);
  expect(sumBy(report.standings, (row) => row.played)).toBe(2 * rows.length);
  expect(sumBy(report.standings, (row) => row.goalsFor)).toBe(
    sumBy(rows, (row) => Number(row.goals_for) + Number(row.goals_against)),
  );
  for (const teams of Object.values(groupBy(report.teams, (team) => team.conferenceId))) {
    expect(new Set(shortenTeamNames(teams).values()).size).toBe(
      new Set(teams.map(({ name }) => name)).size,
    );
  }
});

test.each(['forecast_hourly.json', 'full_weather.json'])(
  'WeatherKit’s %s parses to °C, percent and km/h',
  (fileName) => {
    const body = readCapture(`weatherkit/${fileName}`);
    const expected = body.forecastHourly.hours.map((hour) => ({
      tempC: hour.temperature,
      precipPct: expect.closeTo(hour.precipitationChance * 100, 0),
      windKph: hour.windSpeed,
    }));
    expect(body.forecastHourly.metadata.units).toBe('m');
    expect(parseWeatherKitResponse(body, 'venue', 0)).toMatchObject(expected);
  },
);
