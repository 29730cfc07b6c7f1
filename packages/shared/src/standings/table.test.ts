import { expect, test } from 'vitest';
import { buildGame, buildTeams, parseGames } from '../../test/builders';
import { computeLeagueOrder } from './leagueOrder';
import { computeRankHistory } from './rankHistory';
import { buildTable } from './table';

const getOrder = (table) => table.map((row) => row.teamId).join('');

function getLeagueOrder(teamIds, games, league = 'ECNL') {
  return computeLeagueOrder(buildTable(buildTeams(teamIds), games), games, league).join('');
}

test('awards 3 points for a win and 1 for a draw', () => {
  const [row] = buildTable(buildTeams('A'), parseGames('AB 2-0', 'CA 1-1', 'AD 0-1'));
  expect(row).toMatchObject({
    played: 3,
    won: 1,
    drawn: 1,
    lost: 1,
    goalsFor: 3,
    goalsAgainst: 2,
    points: 4,
  });
});

test.each([
  ['goal difference', ['AZ 3-2', 'BZ 2-0'], 'BA'],
  ['goals for', ['AZ 1-0', 'BZ 2-1'], 'BA'],
  ['name', ['BZ 1-0', 'AZ 1-0'], 'AB'],
])('breaks a tie on points by %s', (_rule, games, expectedOrder) => {
  expect(getOrder(buildTable(buildTeams('BA'), parseGames(...games)))).toBe(expectedOrder);
});

test('compares names without case or accents, then by ID', () => {
  const teams = [
    { id: '4', name: 'Zenith' },
    { id: '3', name: 'beta' },
    { id: '2', name: 'Águila' },
    { id: '1', name: 'AGUILA' },
  ];
  expect(getOrder(buildTable(teams, []))).toBe('1234');
});

test.each([
  ['SCHEDULED', 3],
  ['LIVE', 3],
  ['POSTPONED', 3],
  ['CANCELLED', 0],
  ['FINAL', 0],
])('a %s game with no score adds %i to max points', (status, maxPoints) => {
  expect(buildTable(buildTeams('A'), [buildGame({ status })])[0]).toMatchObject({
    played: 0,
    maxPoints,
  });
});

test('counts a pick as a played game with no goals', () => {
  expect(buildTable(buildTeams('B'), parseGames('AB'), { 'game-0': 'AWAY' })[0]).toMatchObject({
    played: 1,
    points: 3,
    goalsFor: 0,
  });
});

test('ignores a pick for a finished game', () => {
  expect(buildTable(buildTeams('B'), parseGames('AB 1-0'), { 'game-0': 'AWAY' })[0].points).toBe(0);
});

test('league order ranks by points per game', () => {
  expect(getLeagueOrder('AB', parseGames('AZ 1-0', 'AZ 1-1', 'BZ 1-0'))).toBe('BA');
});

test('league order uses head-to-head between exactly two teams', () => {
  expect(getLeagueOrder('AB', parseGames('BA 1-0', 'AZ 9-0', 'BZ 0-9'))).toBe('BA');
});

test('league order uses goal difference among three teams', () => {
  expect(getLeagueOrder('ABC', parseGames('BA 1-0', 'AC 9-0', 'CB 1-0'))).toBe('ABC');
});

test('MLS NEXT order puts wins per game before goal difference', () => {
  expect(getLeagueOrder('AB', parseGames('AZ 0-0', 'BZ 1-0', 'BZ 0-5', 'BZ 0-5'), 'MLS_NEXT')).toBe(
    'BA',
  );
});

test('rank history has one entry for each week with results', () => {
  const dates = ['2026-09-05', '2026-09-06', '2026-09-19'];
  const games = parseGames('AB 1-0', 'AB 0-0', 'BA 5-0').map((game, index) => ({
    ...game,
    localDate: dates[index],
  }));
  expect(computeRankHistory(buildTeams('AB'), games, 'A')).toEqual([
    { date: '2026-09-06', rank: 1 },
    { date: '2026-09-20', rank: 2 },
  ]);
});
