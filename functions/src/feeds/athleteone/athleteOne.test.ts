import { describe, expect, test } from 'vitest';
import { CLUBS_BY_REGION } from '../../../../dev/server/demo/clubs';
import { advanceTeams, buildTournament } from '../../../../dev/server/demo/tournaments';
import { buildSmallConference, createTestFeeds, TODAY } from '../../../test/support/feeds';
import { FeedHttpError } from '../types';
import { parseAgeGroup } from './naming';

const SCHEDULE = 'get-schedules-by-flight';
const TABLE = 'get-standings';

function failRequest() {
  throw new FeedHttpError(404, 'table');
}

/** Imports a conference whose first game row has `fields`. */
async function previewFirstRow(fields, conference = buildSmallConference()) {
  const feeds = createTestFeeds([conference]);
  feeds.edit(SCHEDULE, ({ data }) => void Object.assign(data[0], fields));
  const result = await feeds.preview();
  return { ...result, game: result.getGame('a1-1000') };
}

describe('game rows', () => {
  const TEN_AM = { gameDate: '2026-09-19T10:00:00', complexID: 77, complex: 'Somewhere' };

  test.each([
    ['the ZIP’s zone', { ...TEN_AM, zip: '60451' }, { kickoffUtc: '2026-09-19T15:00:00.000Z' }],
    ['a split state', { ...TEN_AM, zip: '79912' }, { timeZone: 'America/Denver' }],
    ['a padded ZIP+4', { ...TEN_AM, zip: ' 60451-1234 ' }, { timeZone: 'America/Chicago' }],
    ['a ZIP without its leading zero', { ...TEN_AM, zip: 2139 }, { timeZone: 'America/New_York' }],
    [
      'a malformed ZIP, by the home club',
      { ...TEN_AM, zip: 'n/a' },
      { timeZone: 'America/Los_Angeles' },
    ],
    [
      'standard time',
      { gameDate: '2026-12-05T10:00:00' },
      { kickoffUtc: '2026-12-05T18:00:00.000Z' },
    ],
    [
      'midnight as time TBD',
      { gameDate: '2026-09-19T00:00:00', gameTimeText: 'TBD' },
      { kickoffUtc: null, localDate: '2026-09-19' },
    ],
    [
      '0001-01-01 as date TBD',
      { gameDate: '0001-01-01T00:00:00' },
      { kickoffUtc: null, localDate: null },
    ],
    [
      '2050-12-31 as date TBD',
      { gameDate: '2050-12-31T09:00:00' },
      { kickoffUtc: null, localDate: null },
    ],
    ['a TBD site', { complex: 'TBD', venue: 'TBD' }, { venueId: null, fieldLabel: null }],
    ['stray spaces', { venue: '  Lower   Field ' }, { fieldLabel: 'Lower Field' }],
    [
      'an unknown side',
      { awayteamID: null, awayTeam: 'TBD' },
      { awayTeamId: null, awayName: 'TBD' },
    ],
    ['a 0–0 draw', { hometeamscore: 0, awayteamscore: 0 }, { status: 'FINAL', homeScore: 0 }],
    [
      '0–0 penalties as none',
      { hometeamscore: 1, awayteamscore: 1, hometeamPKscore: 0, awayteamPKscore: 0 },
      { homeShootout: null },
    ],
    [
      'a past game with one score',
      { hometeamscore: 2, awayteamscore: null },
      { status: 'SCHEDULED', homeScore: null },
    ],
    ['a postponement', { hometeamscore: null, status: 'Postponed' }, { status: 'POSTPONED' }],
    ['a cancellation', { flagText: 'Canceled' }, { status: 'CANCELLED' }],
    ['a league game typed Bracket', { type: 'Bracket' }, { competition: 'LEAGUE' }],
    ['a friendly', { friendly: 1 }, { competition: 'TOURNAMENT', eventName: 'Friendly' }],
    [
      'a logo address with spaces',
      { homeClubLogo: 'https://example.invalid/a b.png' },
      { homeCrestUrl: 'https://example.invalid/a%20b.png' },
    ],
    [
      'a logo address that is not HTTPS',
      { homeClubLogo: 'javascript:void(0)' },
      { homeCrestUrl: null },
    ],
  ])('reads %s', async (_description, fields, expected) => {
    expect((await previewFirstRow(fields)).game).toMatchObject(expected);
  });

  test.each([{ awayTeam: 'BYE', awayteamID: null }, { awayTeam: 'BU13 BYE' }, { isactive: 0 }])(
    'leaves out %o',
    async (fields) => {
      expect((await previewFirstRow(fields)).games).toHaveLength(11);
    },
  );

  test('skips and reports an invalid row, and imports the rest', async () => {
    const { games, skipped } = await previewFirstRow({ hometeamscore: -1 });
    expect(games).toHaveLength(11);
    expect(skipped).toMatchObject([
      { row: 'game 1000', reason: expect.stringContaining('hometeamscore') },
    ]);
  });

  test('keeps a result whose zone is unknown, with its time TBD', async () => {
    const clubs = CLUBS_BY_REGION.Texas.slice(0, 4).map((club) => ({
      ...club,
      site: { ...club.site, city: { name: 'Nowhere', stateCode: 'ZZ', zip: '' } },
    }));
    expect((await previewFirstRow({}, buildSmallConference({ clubs }))).game).toMatchObject({
      status: 'FINAL',
      kickoffUtc: null,
      timeZone: null,
    });
  });

  test('an unscheduled return leg on the first leg’s date has no date', async () => {
    const conference = buildSmallConference();
    Object.assign(conference.games[6], { date: conference.games[0].date, time: null, site: null });
    expect((await previewFirstRow({}, conference)).getGame('a1-1006').localDate).toBeNull();
  });
});

describe('discovery', () => {
  test.each([
    ['GU13', 'U13'],
    ['GU18/19', 'U18/19'],
    ['G2011', 'U15'],
    ['B2008/2007', 'U18/19'],
    ['Open', 'Open'],
  ])('division %s in 2025-26 is %s', (name, expected) => {
    expect(parseAgeGroup(name, 2026)).toBe(expected);
  });

  test('names the conference and takes its playoff spots from the operator’s file', async () => {
    expect((await previewFirstRow({})).conferences).toMatchObject([
      {
        name: 'Northern Cal',
        season: '2026-27',
        gender: 'GIRLS',
        ageGroup: 'U15',
        playoffSpots: 4,
      },
    ]);
  });

  test('does not give a group the playoff spots of its whole conference', async () => {
    const feeds = createTestFeeds([buildSmallConference()]);
    feeds.edit(
      'get-event-schedule',
      ({ data }) =>
        void data.girlsDivAndFlightList[0].flightList.push({ flightID: 2, flightName: 'WEST' }),
    );
    expect((await feeds.preview()).conferences).toMatchObject([
      { name: 'Northern Cal Premier', playoffSpots: 0 },
    ]);
  });

  test('ignores the league’s test events', async () => {
    expect(
      (await createTestFeeds([buildSmallConference({ eventId: 4423 })]).preview()).conferences,
    ).toEqual([]);
  });

  test('reports a season ID that the operator has not listed', async () => {
    const feeds = createTestFeeds([buildSmallConference()]);
    feeds.edit('orgID/9', ({ data }) => void (data[0].orgSeasonID = 91));
    expect((await feeds.preview()).skipped).toMatchObject([{ row: 'season 91' }]);
  });
});

describe('tables', () => {
  function buildCrossoverFeeds() {
    const [home, away] = [
      buildSmallConference(),
      buildSmallConference({ id: 2, eventId: 5002, clubs: CLUBS_BY_REGION.Texas.slice(0, 4) }),
    ];
    home.games.push({ ...home.games[0], id: 1999, away: away.teams[0], score: [0, 50] });
    return createTestFeeds([home, away]);
  }

  test('league order is the published array order', async () => {
    const feeds = createTestFeeds([buildSmallConference()]);
    feeds.edit(
      TABLE,
      ({ data }) =>
        void data[0].teamStandings.sort((first, second) => second.teamID - first.teamID),
    );
    expect((await feeds.preview()).snapshots[0].standings.leagueOrder).toEqual([
      'a1-103',
      'a1-102',
      'a1-101',
      'a1-100',
    ]);
  });

  test('a table in two blocks is one conference', async () => {
    const feeds = createTestFeeds([buildSmallConference()]);
    const expectedLeader = (await feeds.preview()).snapshots[0].standings.leagueOrder[0];
    feeds.edit(
      TABLE,
      ({ data }) => void data.unshift({ teamStandings: data[0].teamStandings.splice(2) }),
    );
    expect((await feeds.preview()).snapshots[0].standings.leagueOrder).toEqual([
      expectedLeader,
      expect.anything(),
      expect.anything(),
      expect.anything(),
    ]);
  });

  test.each([true, false])(
    'a game across conferences counts in each side’s own table (tables published: %s)',
    async (hasTables) => {
      const feeds = buildCrossoverFeeds();
      if (!hasTables) feeds.edit(TABLE, failRequest);
      const { standings } = await feeds.preview();
      expect(standings).toHaveLength(8);
      expect(standings.filter((row) => row.goalsFor >= 50)).toMatchObject([
        { conferenceId: 'a1-5002-2' },
      ]);
      expect(standings.filter((row) => row.goalsAgainst >= 50)).toMatchObject([
        { conferenceId: 'a1-5001-1' },
      ]);
    },
  );

  test('an opponent outside the catalog has a name and is not a team', async () => {
    const feeds = buildCrossoverFeeds();
    feeds.season.conferences.pop();
    const { teams, getGame } = await feeds.preview();
    expect([teams.length, getGame('a1-1999').awayName]).toEqual([4, 'Bluestem FC ECNL G2011/12']);
  });

  test('reports a record that disagrees with the published table', async () => {
    const feeds = createTestFeeds([buildSmallConference()]);
    feeds.edit(TABLE, ({ data }) => void (data[0].teamStandings[0].standingpoints = 77));
    expect((await feeds.preview()).tableMismatches).toEqual([
      expect.stringContaining('published 77'),
    ]);
  });
});

describe('tournaments', () => {
  const buildLeague = (overrides) =>
    buildSmallConference({ clubs: CLUBS_BY_REGION['Northern Cal'].slice(0, 8), ...overrides });

  function buildEvent(overrides) {
    const teams = buildLeague().teams.map((team) => ({ ...team, id: team.id + 7000 }));
    return buildTournament({
      id: 90,
      name: 'Cup',
      format: 'playoff',
      gender: 'GIRLS',
      age: 15,
      startDate: '2026-11-01',
      today: TODAY,
      isPosted: true,
      site: teams[0].club.site,
      teams,
      ...overrides,
    });
  }

  async function previewEvent(tournament, conferences = [buildLeague()]) {
    return (await createTestFeeds(conferences, [tournament]).preview()).snapshots.at(-1);
  }

  test('entrants are known, without their coaches, before the schedule is posted', async () => {
    const snapshot = await previewEvent(buildEvent({ isPosted: false }));
    expect(snapshot.event).toMatchObject({
      schedulePosted: false,
      teamIds: expect.arrayContaining(['a1-100']),
    });
    expect(JSON.stringify(snapshot)).not.toContain('Coach');
  });

  test('a team under another ID matches its own league’s team and not the club’s RL team', async () => {
    const { event } = await previewEvent(buildEvent(), [
      buildLeague({ id: 2, eventId: 5002, league: 'ECNL_RL' }),
      buildLeague(),
    ]);
    expect(event.teamIds[0]).toBe('a1-100');
  });

  test('an ambiguous team stays unmatched', async () => {
    const { event } = await previewEvent(buildEvent(), [
      buildLeague(),
      buildLeague({ id: 2, eventId: 5002 }),
    ]);
    expect(event.teamIds[0]).toBe('a1-7100');
  });

  test('a showcase has no groups or bracket', async () => {
    expect(await previewEvent(buildEvent({ format: 'showcase' }))).toMatchObject({
      groups: [],
      slots: [],
      event: { schedulePosted: true },
    });
  });

  test('results prove the links that the feed does not give', async () => {
    const tournament = buildEvent();
    for (const game of tournament.games) {
      game.score = [1, 0];
      advanceTeams(tournament);
    }
    const { slots } = await previewEvent(tournament);
    expect(slots.map(({ round, homeSource }) => `${round}: ${homeSource}`)).toEqual([
      'Semi-finals: ',
      'Semi-finals: ',
      'Consolation: Loser 1',
      'Final: Winner 1',
    ]);
  });
});
