import { DAY_MS, MINUTE_MS } from '@cutline/shared';
import { expect, test } from 'vitest';
import { FeedHttpError } from '../src/feeds/types';
import { buildSmallConference, CONFERENCE_ID, HARBOR_ID } from './support/feeds';
import { createHarness, createImportedHarness } from './support/harness';

const FIRST_SCHEDULE = 'get-schedules-by-flight/5001/1/';

const buildMlsNextBracket = () =>
  buildSmallConference({ id: 3, league: 'MLS_NEXT', gender: 'BOYS', division: 'Homegrown' });
const countScheduleRequests = (harness) =>
  harness.requestedPaths.filter((path) => path.includes(FIRST_SCHEDULE)).length;
const readDueAt = async (harness) =>
  (await harness.store.sources.doc(CONFERENCE_ID).get()).data().dueAt;

test('a signed-out device’s request puts its conference on the five-minute schedule', async () => {
  const harness = await createImportedHarness();
  await harness.request(`/games?teamIds=${HARBOR_ID}`);
  await harness.pollDue();
  expect(await readDueAt(harness)).toBe(harness.now + 5 * MINUTE_MS);
});

test('an account’s follow keeps its conference on the five-minute schedule', async () => {
  const harness = await createImportedHarness();
  await harness.addFollower();
  await harness.pollAll();
  expect(await readDueAt(harness)).toBe(harness.now + 5 * MINUTE_MS);
});

test('overlapping runs poll a source once', async () => {
  const harness = await createImportedHarness();
  harness.now += DAY_MS;
  await Promise.all([harness.pollDue(), harness.pollDue()]);
  expect(countScheduleRequests(harness)).toBe(2);
});

test('a source that a crashed run had leased is polled when the lease expires', async () => {
  const harness = await createImportedHarness();
  await harness.store.sources
    .doc(CONFERENCE_ID)
    .update({ dueAt: 0, leaseUntil: harness.now + MINUTE_MS });
  await harness.pollDue();
  expect(countScheduleRequests(harness)).toBe(1);
  harness.now += MINUTE_MS;
  await harness.pollDue();
  expect(countScheduleRequests(harness)).toBe(2);
});

test('a conference whose feed hangs holds up no other', async () => {
  const harness = await createHarness({
    conferences: [buildSmallConference(), buildSmallConference({ id: 2, eventId: 5002 })],
  });
  let failRequest;
  harness.edit(FIRST_SCHEDULE, () => new Promise((_resolve, reject) => (failRequest = reject)));
  const run = harness.pollDue();
  await expect
    .poll(
      async () =>
        failRequest && (await harness.request('/standings?conferenceId=a1-5002-2')).status,
      { timeout: 60_000 },
    )
    .toBe(200);
  failRequest(new Error('timeout'));
  expect(await run).toMatchObject({ FAILED: 1 });
});

test.each([401, 403])('a %i stops that league’s polling and no other’s', async (status) => {
  const harness = await createImportedHarness({
    conferences: [buildSmallConference(), buildMlsNextBracket()],
  });
  harness.edit(FIRST_SCHEDULE, () => Promise.reject(new FeedHttpError(status, 'schedule')));
  await harness.pollAll();
  harness.requestedPaths.length = 0;
  harness.now += 2 * DAY_MS;
  await harness.pollDue();
  expect(new Set(harness.requestedPaths.map((path) => path.split('/')[0]))).toEqual(
    new Set(['data']),
  );
  expect(await harness.getBody('/health')).toMatchObject({
    status: 'degraded',
    pausedFeeds: [{ platform: 'athleteone' }],
  });
});

test('a 429 pauses polling until Retry-After', async () => {
  const harness = await createImportedHarness();
  harness.edit(FIRST_SCHEDULE, () =>
    Promise.reject(new FeedHttpError(429, 'schedule', 30 * MINUTE_MS)),
  );
  await harness.pollAll();
  harness.now += 29 * MINUTE_MS;
  await harness.pollDue();
  expect(countScheduleRequests(harness)).toBe(2);
  harness.now += MINUTE_MS;
  await harness.pollDue();
  expect(countScheduleRequests(harness)).toBe(3);
});

test('a frozen feed reports its last update as the check time', async () => {
  const harness = await createHarness({ conferences: [buildMlsNextBracket()] });
  harness.edit('mls-next-league', (body) => ({ ...body, synced_at: '2026-10-01T00:00:00Z' }));
  await harness.pollDue();
  expect((await harness.getBody('/games?teamIds=mls-300')).teams[0].checkedAt).toBe(
    '2026-10-01T00:00:00.000Z',
  );
});

test('health and the log show skipped rows and table mismatches', async () => {
  const harness = await createHarness();
  harness.edit(FIRST_SCHEDULE, ({ data }) => void (data[0].gameDate = 'soon'));
  await harness.pollDue();
  const expected = {
    skippedRows: [expect.stringContaining('game 1000: gameDate')],
    tableMismatches: [expect.any(String), expect.any(String)],
  };
  expect(
    (await harness.getBody('/health')).sources.find(({ id }) => id === CONFERENCE_ID),
  ).toMatchObject({ ...expected, lastSuccessAt: '2026-10-07T19:00:00.000Z' });
  expect(harness.logger.entries.filter(({ severity }) => severity === 'warn')).toMatchObject([
    expected,
  ]);
});

test('health lists unlocated venues, busiest first', async () => {
  const bracket = buildMlsNextBracket();
  bracket.games[6].score = [1, 0];
  bracket.games[6].date = '2026-10-04';
  const harness = await createImportedHarness({ conferences: [bracket] });
  expect(
    (await harness.getBody('/health')).unlocatedVenues.map((venue) => venue.unplayedGameCount),
  ).toEqual([2, 2, 1]);
});
