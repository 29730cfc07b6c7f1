import { fromWallTime } from '@cutline/shared';
import { buildDemoSeason } from '../../dev/server/demo/season';

/** A Wednesday. The next league games are three days later. */
export const TODAY = '2026-10-07';
export const SATURDAY = '2026-10-10';

export const TEAMS = {
  harborGirls: 'a1-11500',
  redwoodGirls: 'a1-11501',
  orchardGirls: 'a1-11506',
  harborBoys: 'a1-41300',
  miradorMlsNext: 'mls-101602',
  harborMlsNextU13: 'mls-101300',
};
export const FAMILY = [TEAMS.harborGirls, TEAMS.harborBoys, TEAMS.miradorMlsNext];
export const EVENTS = {
  cup: 'a1-9001-9001',
  showcase: 'a1-9002-9002',
  invitational: 'a1-9003-9003',
};

export function toPacificTime(date, time) {
  return fromWallTime(date, time, 'America/Los_Angeles');
}

/** The part of the demo season that the tests use, which imports faster than all of it. */
export function buildTestSeason({ hasTournaments = false } = {}) {
  const { conferences, tournaments } = buildDemoSeason(TODAY);
  return {
    conferences: conferences.filter(({ id }) => [115, 413, 1013, 1016].includes(id)),
    tournaments: hasTournaments ? tournaments : [],
  };
}

export function findConference(season, teamId) {
  return season.conferences.find(({ teams }) => teams.some(({ id }) => teamId.endsWith(`-${id}`)));
}

export function listTeamGames(season, teamId) {
  return findConference(season, teamId).games.filter(({ home, away }) =>
    [home, away].some(({ id }) => teamId.endsWith(`-${id}`)),
  );
}

export function findSaturdayGame(season, teamId = TEAMS.harborGirls) {
  return listTeamGames(season, teamId).find(({ date }) => date === SATURDAY);
}

export function getGamePath(game, teamId = TEAMS.harborGirls) {
  return `/teams/${teamId}/games/${teamId.split('-')[0]}-${game.id}`;
}
