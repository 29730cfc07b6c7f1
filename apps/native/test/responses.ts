import { computeStandings, DEFAULT_FOLLOW_SETTINGS, DEFAULT_QUIET_HOURS } from '@cutline/shared';
import { buildGame, buildTeams, buildVenue, NOW } from '../../../packages/shared/test/builders';

const conference = {
  id: 'conference-1',
  leagueId: 'ECNL',
  season: '2026-27',
  gender: 'GIRLS',
  ageGroup: 'U15',
  name: 'Texas',
  playoffSpots: 1,
  totalRounds: 3,
  isUnofficial: false,
};
const teams = buildTeams('AB').map((team) => ({
  ...team,
  conferenceId: conference.id,
  clubName: team.name,
}));
const games = [
  buildGame({ id: 'first', localDate: '2026-09-26', kickoffUtc: null, homeScore: 1, awayScore: 0 }),
  buildGame({
    id: 'second',
    localDate: '2026-10-03',
    kickoffUtc: null,
    homeScore: 0,
    awayScore: 2,
  }),
  buildGame(),
];
const rows = computeStandings({ conference, teams, games, now: NOW });
const overviews = teams.map((team) => ({
  team,
  conference,
  otherConferences: [],
  standing: rows.find((row) => row.teamId === team.id),
  leagueRank: 1,
  isSeasonEnded: false,
  checkedAt: NOW,
}));
const event = {
  id: 'cup',
  name: 'Harvest Cup',
  division: 'Girls U15',
  location: null,
  startDate: '2026-10-10',
  endDate: '2026-10-10',
  schedulePosted: true,
  teamIds: ['A', 'B'],
};
const gameLists = { games, venues: [buildVenue()], changes: [] };

/** API response bodies by path. */
export const RESPONSES = {
  '/catalog': {
    version: '1',
    leagues: [{ id: 'ECNL', code: 'ECNL', name: 'ECNL' }],
    conferences: [conference],
    teams,
  },
  '/standings': { conference, teams, rows, leagueOrder: ['B', 'A'], games, checkedAt: NOW },
  '/games': { teams: overviews, unknownTeamIds: [], ...gameLists },
  '/events': { events: [event] },
  '/events/cup': {
    ...gameLists,
    event,
    entrants: teams,
    groups: [{ name: 'Group A', teamIds: ['A', 'B'], publishedPoints: null }],
    slots: [
      {
        id: 'slot',
        eventId: 'cup',
        label: '1',
        round: 'Final',
        position: 0,
        homeSource: '',
        awaySource: '',
        gameId: 'game-1',
      },
    ],
  },
  '/forecast': {
    status: 'FRESH',
    hours: [
      {
        venueId: 'venue-1',
        hourUtc: '2026-10-10T16:00:00Z',
        tempC: 20,
        precipPct: 10,
        windKph: 8,
        condition: 'Clear',
        isDaylight: true,
        fetchedAt: NOW,
      },
    ],
  },
  '/account': {
    user: {
      id: 'user',
      email: 'jo@example.com',
      provider: 'EMAIL',
      timeZone: 'UTC',
      ...DEFAULT_QUIET_HOURS,
    },
    follows: [{ ...DEFAULT_FOLLOW_SETTINGS, teamId: 'A', addedAt: 1, editedAt: {} }],
    latestEditAt: 1,
  },
  '/alerts': {
    alerts: [
      {
        id: 'alert',
        kind: 'SCORE',
        at: NOW,
        title: 'Final score',
        body: 'Won 1–0',
        target: { type: 'summary' },
      },
    ],
  },
  '/shares': {
    links: [
      {
        code: 'ABCDEFGH',
        url: 'https://cutline.example/s/ABCDEFGH',
        teamIds: ['A'],
        createdAt: NOW,
      },
    ],
  },
  '/shares/ABCDEFGH': { teams: overviews, skippedCount: 0 },
  '/calendar-link': { url: null },
};
