import { loadOperatorData } from '@cutline/functions/src/operator/operatorData';
import { formatWallTime, LEAGUE_NAMES, type Side } from '@cutline/shared';
import { uniqBy } from 'es-toolkit';
import {
  getSideName,
  getTeam,
  type DemoConference,
  type DemoGame,
  type DemoSeason,
  type DemoTeam,
  type DemoTournament,
} from '../demo/model';
import { buildDemoTable } from '../demo/tables';

type Flight = DemoConference | DemoTournament;

const { organizations } = loadOperatorData().feeds.athleteOne;

function renderClubs(season: DemoSeason, orgId: number) {
  const organization = organizations.find((candidate) => candidate.orgId === orgId);
  const orgSeasonID = Number(Object.keys(organization?.seasons ?? {}).at(-1));
  const rows = season.conferences
    .filter(
      ({ league, gender }) => league === organization?.leagueId && gender === organization.gender,
    )
    .flatMap(({ eventId, teams }) =>
      teams.map(({ club }) => ({
        clubID: club.id,
        clubName: club.name,
        city: club.site.city.name,
        stateCode: club.site.city.stateCode,
        eventID: eventId,
        orgSeasonID,
      })),
    );
  return uniqBy(rows, (row) => `${row.eventID} ${row.clubID}`);
}

function renderEventDetails(flight: Flight) {
  if ('league' in flight) {
    return {
      eventID: flight.eventId,
      name: `${LEAGUE_NAMES[flight.league]} ${flight.gender === 'GIRLS' ? 'Girls' : 'Boys'} ${flight.region} 2026-27`,
    };
  }
  const { eventId, name, startDate, endDate, site } = flight;
  const { name: city, stateCode, zip } = site.city;
  return {
    eventID: eventId,
    name,
    city,
    stateCode,
    zip,
    eventStartDate: `${startDate}T00:00:00`,
    eventEndDate: `${endDate}T00:00:00`,
  };
}

function renderDivisions(flights: readonly Flight[]) {
  const renderGender = (gender: Flight['gender']) =>
    flights
      .filter((flight) => flight.gender === gender)
      .map(({ id, age, teams }) => ({
        divisionID: id,
        divisionName: `${gender[0]}U${age}`,
        flightList: [
          {
            divisionID: id,
            flightID: id,
            flightName: 'Premier',
            teamsCount: teams.length,
            hasActiveSchedule: true,
          },
        ],
      }));
  return {
    girlsDivAndFlightList: renderGender('GIRLS'),
    boysDivAndFlightList: renderGender('BOYS'),
  };
}

function renderSide(game: DemoGame, side: Side) {
  const team = getTeam(game[side]);
  const index = side === 'home' ? 0 : 1;
  return {
    [`${side}teamID`]: team?.id ?? null,
    [`${side}Team`]: getSideName(game[side]),
    [`${side}TeamClubID`]: team?.club.id ?? null,
    [`${side}TeamClub`]: team?.club.name ?? null,
    [`${side}ClubLogo`]: team?.club.logoUrl ?? null,
    [`${side}teamscore`]: game.score?.[index] ?? null,
    [`${side}teamPKscore`]: game.shootout?.[index] ?? null,
  };
}

function renderGame(game: DemoGame) {
  return {
    matchID: game.id,
    gamenumber: game.number ?? null,
    gameDate: `${game.date ?? '0001-01-01'}T${game.time ?? '00:00'}:00`,
    gameTimeText: game.time ? formatWallTime(game.time) : 'TBD',
    complexID: game.site?.id ?? null,
    complex: game.site?.name ?? null,
    // The real feed has no ZIP for about a third of its sites.
    zip: game.site && game.site.id % 3 !== 2 ? game.site.city.zip : null,
    venue: game.field,
    type: game.number ? 'Bracket' : 'Group Play',
    status: game.status ?? 'On Time',
    flagText: game.score ? 'Box Score' : 'Game Preview',
    isactive: 1,
    friendly: 0,
    ...renderSide(game, 'home'),
    ...renderSide(game, 'away'),
  };
}

function renderTableBlock(
  name: string | null,
  teams: readonly DemoTeam[],
  games: readonly DemoGame[],
) {
  const teamStandings = buildDemoTable(teams, games, 'ECNL').map(({ team, ...row }) => ({
    teamID: team.id,
    name: team.name,
    clubID: team.club.id,
    clubName: team.club.name,
    clublogo: team.club.logoUrl ?? null,
    gp: row.played,
    wins: row.won,
    draws: row.drawn,
    losses: row.lost,
    goalsfor: row.goalsFor,
    goalsagainst: row.goalsAgainst,
    standingpoints: row.points,
    // The real feed sends 1 on every row.
    rank: 1,
  }));
  return { flightGroupName: name, teamStandings };
}

function renderFlight(flight: Flight, endpoint: string): unknown {
  const isPosted = 'league' in flight || flight.isPosted;
  const groups =
    'groups' in flight && flight.groups.length > 0
      ? flight.groups
      : [{ name: null, teams: flight.teams }];
  switch (endpoint) {
    case 'get-schedules-by-flight':
      return isPosted ? flight.games.map(renderGame) : null;
    case 'get-standings-by-div-and-flight':
      return isPosted
        ? groups.map(({ name, teams }) => renderTableBlock(name, teams, flight.games))
        : null;
    case 'get-team-list-by-flight':
      return flight.teams.map(({ id, name, club }) => ({
        teamID: id,
        name,
        clubID: club.id,
        headCoach: 'Demo Coach',
      }));
  }
}

function renderData(
  season: DemoSeason,
  endpoint: string,
  [firstId = 0, secondId]: number[],
): unknown {
  if (endpoint === 'get-org-club-list-by-orgID') return renderClubs(season, firstId);
  const flights = [
    ...season.conferences.filter(({ league }) => league !== 'MLS_NEXT'),
    ...season.tournaments,
  ];
  const eventFlights = flights.filter(({ eventId }) => eventId === firstId);
  if (endpoint === 'get-event-details-by-eventID')
    return eventFlights[0] && renderEventDetails(eventFlights[0]);
  if (endpoint === 'get-event-schedule-or-standings') return renderDivisions(eventFlights);
  const flight = flights.find(({ id }) => id === (secondId ?? firstId));
  return flight && renderFlight(flight, endpoint);
}

/** Returns the body for a path such as `Event/get-schedules-by-flight/1/2/0`, or undefined for a 404. */
export function renderAthleteOne(season: DemoSeason, path: string): unknown {
  const [, endpoint = '', ...ids] = path.split('/');
  const data = renderData(season, endpoint, ids.map(Number));
  return data === undefined ? undefined : { result: 'success', data };
}
