import { expect, test } from 'vitest';
import { buildSmallConference, createTestFeeds } from '../../../test/support/feeds';

const HOMEGROWN = 'mls-next-league';
const FUTURE_GAME_INDEX = 8;

function buildBracket(overrides) {
  return buildSmallConference({
    league: 'MLS_NEXT',
    gender: 'BOYS',
    division: 'Homegrown',
    ...overrides,
  });
}

function previewSeason(editSeason, conferences = [buildBracket()]) {
  const feeds = createTestFeeds(conferences);
  feeds.edit(HOMEGROWN, (body) => void editSeason?.(body.competition_season));
  return feeds.preview();
}

test.each([
  [
    '06:00 at a TBD venue as time TBD',
    { start_time: '2026-10-17T13:00:00Z', event_location_id: 1 },
    { kickoffUtc: null, localDate: '2026-10-17', venueId: null },
  ],
  [
    'a parked date as postponed',
    { start_time: '2027-06-08T17:00:00Z' },
    { status: 'POSTPONED', kickoffUtc: null, localDate: null },
  ],
  [
    'no result from a completed future game',
    { completed: true, home_score: 3, away_score: 0 },
    { status: 'SCHEDULED', homeScore: null },
  ],
  ['a game without game_key', { game_key: undefined }, { status: 'SCHEDULED' }],
  [
    'a game without a bracket',
    { competition_bracket_id: null },
    { conferenceId: 'mls-next-league-26-27-1' },
  ],
])('reads %s', async (_description, fields, expected) => {
  const { getGame } = await previewSeason(({ events }) =>
    Object.assign(events[FUTURE_GAME_INDEX], fields),
  );
  expect(getGame('mls-1008')).toMatchObject(expected);
});

test('skips and reports an invalid row, and imports the rest', async () => {
  const { games, skipped } = await previewSeason(({ events }) => (events[0].start_time = 'soon'));
  expect([games.length, skipped]).toMatchObject([11, [{ row: 'game 1000' }]]);
});

test('imports both divisions', async () => {
  const { conferences } = await previewSeason(undefined, [
    buildBracket(),
    buildBracket({ id: 2, division: 'Academy' }),
  ]);
  expect(conferences.map(({ name }) => name)).toEqual([
    'Homegrown Northern Cal',
    'Academy Northern Cal',
  ]);
});

test.each([
  [13, true],
  [15, false],
])('the U%i table is unofficial: %s', async (age, isUnofficial) => {
  expect((await previewSeason(undefined, [buildBracket({ age })])).conferences).toMatchObject([
    { isUnofficial },
  ]);
});

test('Flex is an event and stays out of the league table', async () => {
  const league = buildBracket();
  const flex = {
    ...league,
    id: 2,
    division: 'Flex',
    games: [{ ...league.games[0], id: 2000, score: [50, 0] }],
  };
  const { events, standings } = await previewSeason(undefined, [league, flex]);
  expect(events).toMatchObject([{ name: 'MLS NEXT Flex' }]);
  expect(standings.map((row) => row.goalsFor < 50)).toEqual([true, true, true, true]);
});

test('a team that the table omits is still a member', async () => {
  const { teams } = await previewSeason((season) =>
    season.competition_season_stages[0].competition_brackets[0].standings.pop(),
  );
  expect(teams).toHaveLength(4);
});

test('a team in two brackets has a separate record in each', async () => {
  const league = buildBracket();
  const pathway = {
    ...league,
    id: 2,
    region: 'Pathway',
    games: [{ ...league.games[0], id: 2000 }],
  };
  const { standings } = await previewSeason(undefined, [league, pathway]);
  expect(
    standings.filter(({ teamId }) => teamId === 'mls-100').map(({ played }) => played),
  ).toEqual([3, 1]);
});

test('reads brackets that are nested under stage categories', async () => {
  const { conferences } = await previewSeason(({ competition_season_stages: [stage] }) => {
    stage.competition_stage_categories = [
      {
        age_group_id: 15,
        competition_brackets: [{ ...stage.competition_brackets.pop(), age_group_id: null }],
      },
    ];
  });
  expect(conferences).toMatchObject([{ ageGroup: 'U15' }]);
});

test('reports an HTML page that is sent with status 200', async () => {
  const feeds = createTestFeeds([buildBracket()]);
  feeds.edit(HOMEGROWN, () => '<!doctype html>');
  expect((await feeds.preview()).skipped).toMatchObject([
    { reason: expect.stringContaining('returned an HTML page') },
  ]);
});

test('reuses the coordinates, and not the address, of a venue with the same name and zone', async () => {
  const { venues } = await previewSeason(undefined, [
    buildBracket(),
    buildSmallConference({ id: 2 }),
  ]);
  expect(
    venues.find(({ id, name }) => id.startsWith('mls') && name === 'Tidewater Sports Park'),
  ).toMatchObject({ lat: expect.closeTo(37.77, 1), address: null });
});

test('does not locate a venue whose name matches two locations', async () => {
  const ecnl = buildSmallConference({ id: 2 });
  ecnl.games[0].site = { id: 999, name: 'Tidewater Sports Park', city: { zip: '93720' } };
  const { venues } = await previewSeason(undefined, [buildBracket(), ecnl]);
  expect(
    venues.find(({ id, name }) => id.startsWith('mls') && name === 'Tidewater Sports Park').lat,
  ).toBeNull();
});
