import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { CLUBS_BY_REGION } from '../../dev/server/demo/clubs';
import { FeedHttpError } from '../src/feeds/types';
import { buildSmallConference, CONFERENCE_ID, HARBOR_ID } from './support/feeds';
import { createImportedHarness } from './support/harness';

const GAMES_PATH = `/games?teamIds=${HARBOR_ID}`;
const STANDINGS_PATH = `/standings?conferenceId=${CONFERENCE_ID}`;
const SCHEDULE = 'get-schedules-by-flight';

/** Returns the paths, outside `sources`, that `action` writes. */
async function listWrittenPaths(harness, action) {
  const readVersions = async () =>
    (await harness.listDocuments()).map(
      ({ ref, updateTime }) => `${ref.path} ${updateTime.valueOf()}`,
    );
  const before = await readVersions();
  await action();
  return (await readVersions())
    .filter((version) => !before.includes(version) && !version.startsWith('sources/'))
    .map((version) => version.split(' ')[0]);
}

function runEventImport(harness, ...flags) {
  return promisify(execFile)('npm', [
    'run',
    'event:import',
    '--',
    'docs/sample-tournament.csv',
    '--project',
    harness.projectId,
    ...flags,
  ]);
}

test('an unchanged poll writes only to its own source', async () => {
  const harness = await createImportedHarness();
  harness.now += 60_000;
  expect(await listWrittenPaths(harness, harness.pollAll)).toEqual([]);
  expect((await harness.getBody(STANDINGS_PATH)).checkedAt).toBe(
    new Date(harness.now).toISOString(),
  );
});

test('repeating an import after a crash writes no game or change', async () => {
  const harness = await createImportedHarness();
  await harness.store.sources.doc(CONFERENCE_ID).update({ fingerprint: null });
  harness.now += 60_000;
  expect(await listWrittenPaths(harness, harness.pollAll)).toEqual([]);
});

test('a time change rewrites only what depends on that game', async () => {
  const harness = await createImportedHarness();
  harness.saturdayGame.time = '10:30';
  harness.now += 60_000;
  expect(await listWrittenPaths(harness, harness.pollAll)).toEqual([
    'alerts/change_a1-1006',
    `snapshots/${CONFERENCE_ID}`,
    'teams/a1-100',
    'teams/a1-103',
    'venues/a1-100',
  ]);
});

test.each([
  [{ time: '10:30' }, 'TIME'],
  [{ field: 'Field 9' }, 'FIELD'],
  [{ score: [1, 0] }, 'SCORE'],
  [{ status: 'Postponed' }, 'STATUS'],
])('%o records one %s change', async (change, kind) => {
  const harness = await createImportedHarness();
  Object.assign(harness.saturdayGame, change);
  await harness.pollAll();
  await harness.pollAll();
  expect((await harness.getBody(GAMES_PATH)).changes).toMatchObject([{ gameId: 'a1-1006', kind }]);
});

test.each([
  ['an empty schedule', SCHEDULE, () => ({ result: 'success', data: [] })],
  ['a null schedule', SCHEDULE, () => ({ result: 'success', data: null })],
  ['a truncated schedule', SCHEDULE, ({ data }) => void data.splice(2)],
  ['invalid rows', SCHEDULE, ({ data }) => void data.slice(6).forEach((row) => (row.gameDate = 7))],
  ['rows without IDs', SCHEDULE, ({ data }) => void data.fill(null, 8)],
  ['an HTML page', SCHEDULE, () => '<html>'],
  ['a server error', SCHEDULE, () => Promise.reject(new FeedHttpError(500, 'schedule'))],
  ['an empty table', 'get-standings', () => ({ result: 'success', data: [] })],
  ['an empty club list', 'get-org-club-list', () => ({ result: 'success', data: [] })],
])('%s erases nothing', async (_description, pathPart, editBody) => {
  const harness = await createImportedHarness();
  const expected = await harness.getBody(GAMES_PATH);
  harness.edit(pathPart, editBody);
  await harness.pollAll();
  expect(await harness.getBody(GAMES_PATH)).toEqual(expected);
});

test('a result that leaves the schedule keeps counting while the published table counts it', async () => {
  const harness = await createImportedHarness();
  const { rows } = await harness.getBody(STANDINGS_PATH);
  harness.edit(SCHEDULE, ({ data }) => void data.shift());
  await harness.pollAll();
  expect((await harness.getBody(STANDINGS_PATH)).rows).toEqual(rows);
});

test('a result that leaves both the schedule and the table stops counting', async () => {
  const harness = await createImportedHarness();
  harness.season.conferences[0].games.shift();
  await harness.pollAll();
  expect((await harness.getBody(GAMES_PATH)).teams[0].standing.played).toBe(2);
});

test('a game posted in one conference updates its visitor’s table in another', async () => {
  const conferences = [
    buildSmallConference(),
    buildSmallConference({ id: 2, eventId: 5002, clubs: CLUBS_BY_REGION.Texas.slice(0, 4) }),
  ];
  const harness = await createImportedHarness({ conferences });
  conferences[0].games.push({
    ...conferences[0].games[0],
    id: 1999,
    away: conferences[1].teams[0],
  });
  await harness.store.sources.doc(CONFERENCE_ID).update({ dueAt: 0 });
  await harness.pollDue();
  expect((await harness.getBody('/games?teamIds=a1-200')).teams).toMatchObject([
    { conference: { id: 'a1-5002-2' }, standing: { played: 4 } },
  ]);
});

test('a team ID that carries into a new conference shows only the new games', async () => {
  const harness = await createImportedHarness();
  const nextSeason = buildSmallConference({ id: 2, eventId: 5002 });
  nextSeason.teams[0].id = 100;
  harness.season.conferences = [nextSeason];
  await harness.pollAll();
  const { teams, games } = await harness.getBody(GAMES_PATH);
  expect([teams[0].isSeasonEnded, new Set(games.map((game) => game.conferenceId))]).toEqual([
    false,
    new Set(['a1-5002-2']),
  ]);
});

test('a team that withdraws from its conference ends its season', async () => {
  const harness = await createImportedHarness();
  const [conference] = harness.season.conferences;
  const withdrawnTeam = conference.teams.shift();
  conference.games = conference.games.filter(
    ({ home, away }) => home !== withdrawnTeam && away !== withdrawnTeam,
  );
  await harness.pollAll();
  expect((await harness.getBody(GAMES_PATH)).teams).toMatchObject([{ isSeasonEnded: true }]);
  expect((await harness.getBody(STANDINGS_PATH)).rows).toHaveLength(3);
});

test('a conference that leaves the listing ends its season, and can return', async () => {
  const conferences = [buildSmallConference(), buildSmallConference({ id: 2, age: 14 })];
  const harness = await createImportedHarness({ conferences });
  const readState = async () => [
    (await harness.getBody(GAMES_PATH)).teams[0].isSeasonEnded,
    (await harness.getBody('/catalog')).conferences.length,
  ];
  harness.season.conferences = conferences.slice(1);
  await harness.pollAll();
  expect(await readState()).toEqual([true, 1]);
  harness.season.conferences = conferences;
  await harness.pollAll();
  expect(await readState()).toEqual([false, 2]);
});

test('event:import adds a tournament to a team’s games and not to its table', async () => {
  const harness = await createImportedHarness({ conferences: [buildSmallConference({ age: 14 })] });
  await runEventImport(harness);
  const { games, teams } = await harness.getBody(GAMES_PATH);
  expect([
    games.filter((game) => game.eventName === 'Harvest Cup').length,
    teams[0].standing.played,
  ]).toEqual([2, 3]);
});

test('event:import --dry-run writes nothing', async () => {
  const harness = await createImportedHarness();
  expect(await listWrittenPaths(harness, () => runEventImport(harness, '--dry-run'))).toEqual([]);
});
