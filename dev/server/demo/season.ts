import type { OperatorData } from '@cutline/functions/src/operator/schemas';
import { addDays, getEndOfWeek } from '@cutline/shared';
import { CLUBS_BY_REGION } from './clubs';
import { buildConference, buildRounds, drawScore } from './conferences';
import type { DemoConference, DemoGame, DemoSeason, DemoSite } from './model';
import { buildTournament } from './tournaments';

type RegionEntry = Pick<DemoConference, 'league' | 'gender' | 'division'> & {
  region: keyof typeof CLUBS_BY_REGION;
  ages: number[];
};

const REGIONS: RegionEntry[] = [
  { league: 'ECNL', gender: 'GIRLS', region: 'Northern Cal', ages: [14, 15] },
  { league: 'ECNL', gender: 'GIRLS', region: 'Texas', ages: [15] },
  { league: 'ECNL', gender: 'GIRLS', region: 'Mid-Atlantic', ages: [15] },
  { league: 'ECNL', gender: 'BOYS', region: 'Northern Cal', ages: [13] },
  { league: 'ECNL', gender: 'BOYS', region: 'Mountain', ages: [16] },
  { league: 'ECNL_RL', gender: 'GIRLS', region: 'Northern Cal', ages: [15] },
  { league: 'ECNL_RL', gender: 'BOYS', region: 'Texas', ages: [14] },
  { league: 'PRE_ECNL', gender: 'GIRLS', region: 'Mid-Atlantic', ages: [12] },
  { league: 'PRE_ECNL', gender: 'BOYS', region: 'Northern Cal', ages: [11] },
  {
    league: 'MLS_NEXT',
    gender: 'BOYS',
    region: 'Northern Cal',
    ages: [13, 16],
    division: 'Homegrown',
  },
  { league: 'MLS_NEXT', gender: 'BOYS', region: 'Mid-Atlantic', ages: [15], division: 'Academy' },
];

const CUP_SITE: DemoSite = {
  id: 900,
  name: 'Confluence Soccer Park',
  city: { name: 'Sacramento', stateCode: 'CA', zip: '95834', timeZone: 'America/Los_Angeles' },
};
const SHOWCASE_SITE: DemoSite = {
  id: 901,
  name: 'Saguaro Flats Complex',
  city: { name: 'Mesa', stateCode: 'AZ', zip: '85212', timeZone: 'America/Phoenix' },
};

export const DEMO_TOURNAMENT_IDS = { inProgress: 9001, showcase: 9002, unposted: 9003 };

export const DEMO_OPERATOR_DATA: Partial<OperatorData> = {
  tournaments: {
    athleteOne: [
      { eventId: DEMO_TOURNAMENT_IDS.inProgress, format: 'playoff' },
      { eventId: DEMO_TOURNAMENT_IDS.showcase, format: 'showcase' },
      { eventId: DEMO_TOURNAMENT_IDS.unposted, format: 'playoff' },
    ],
    mlsNext: [],
  },
  venues: [
    {
      name: 'Tidewater Sports Park',
      timeZone: 'America/Los_Angeles',
      address: '1 Tidewater Way, Alameda, CA 94501',
      lat: 37.7817,
      lon: -122.2995,
    },
  ],
};

/** A Flex group reuses the squads of a league conference, and settles draws by shootout. */
function buildFlexGroup(conference: DemoConference, today: string): DemoConference {
  const id = conference.id + 50;
  const teams = conference.teams.slice(0, 4);
  const games = buildRounds(teams).flatMap((pairs, round) =>
    pairs.map(([home, away], index): DemoGame => {
      const gameId = id * 1000 + round * 10 + index;
      const date = addDays(getEndOfWeek(today), 21 * round - 28);
      const score = date < today ? drawScore(gameId, home, away) : null;
      const isDraw = score !== null && score[0] === score[1];
      return {
        id: gameId,
        home,
        away,
        date,
        time: '11:00',
        site: home.club.site,
        field: null,
        score,
        ...(isDraw && { shootout: [4, 3] }),
      };
    }),
  );
  return { ...conference, id, division: 'Flex', teams, games };
}

export function buildDemoSeason(today: string): DemoSeason {
  const conferences = REGIONS.flatMap(({ ages, ...entry }, index) =>
    ages.map((age) =>
      buildConference({
        ...entry,
        id: (index + 1) * 100 + age,
        eventId: 5001 + index,
        age,
        clubs: CLUBS_BY_REGION[entry.region],
        today,
      }),
    ),
  );
  const flexGroups = conferences
    .filter(({ division, age }) => division === 'Homegrown' && age >= 15)
    .map((conference) => buildFlexGroup(conference, today));

  const division = { gender: 'GIRLS', age: 15, today } as const;
  const feederConferences = conferences.filter(
    ({ league, gender, age }) =>
      league === 'ECNL' && gender === division.gender && age === division.age,
  );
  const selectEntrants = (indexes: number[]) =>
    indexes.flatMap((index) => feederConferences.flatMap(({ teams }) => teams[index] ?? []));
  const sunday = getEndOfWeek(today);
  const tournaments = [
    buildTournament({
      ...division,
      id: DEMO_TOURNAMENT_IDS.inProgress,
      name: 'Confluence Cup',
      format: 'playoff',
      site: CUP_SITE,
      startDate: addDays(today, -2),
      teams: selectEntrants([0, 1, 2]).slice(0, 8),
      isPosted: true,
    }),
    buildTournament({
      ...division,
      id: DEMO_TOURNAMENT_IDS.showcase,
      name: 'Desert Showcase',
      format: 'showcase',
      site: SHOWCASE_SITE,
      startDate: addDays(sunday, 14),
      // As at real showcases, the teams are registered under new IDs.
      teams: selectEntrants([0, 1, 2, 3, 4, 5, 6, 7]).map((team) => ({
        ...team,
        id: team.id + 7_000_000,
      })),
      isPosted: true,
    }),
    buildTournament({
      ...division,
      id: DEMO_TOURNAMENT_IDS.unposted,
      name: 'Capital Invitational',
      format: 'playoff',
      site: CUP_SITE,
      startDate: addDays(sunday, 35),
      teams: selectEntrants([0, 3, 6]).slice(0, 8),
      isPosted: false,
    }),
  ];
  return { conferences: [...conferences, ...flexGroups], tournaments };
}
