import { clamp, meanBy, range, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  buildGame,
  buildSeason,
  enumerateAssignments,
  listPairs,
  parseGames,
  seasonArbitrary,
} from '../../test/builders';
import { computeStandings } from './computeStandings';
import { formatChance } from './describe';
import { buildTable } from './table';

/** Five standard errors of a 50% chance over 10,000 runs. */
const TOLERANCE_PERCENT = 2.5;

function enumerateFinalTables({ teams, games }) {
  const remaining = games.filter((game) => game.status === 'SCHEDULED');
  return enumerateAssignments(['HOME', 'DRAW', 'AWAY'], remaining.length).map((outcomes) =>
    buildTable(
      teams,
      games,
      Object.fromEntries(remaining.map((game, index) => [game.id, outcomes[index]])),
    ),
  );
}

function computeExactChance(tables, teamId, spotCount) {
  const toKey = (row) => row.points * 1e6 + (row.goalsFor - row.goalsAgainst) * 1e3 + row.goalsFor;
  return (
    100 *
    meanBy(tables, (table) => {
      const key = toKey(table.find((row) => row.teamId === teamId));
      const aboveCount = table.filter((row) => toKey(row) > key).length;
      return clamp(
        (spotCount - aboveCount) / table.filter((row) => toKey(row) === key).length,
        0,
        1,
      );
    })
  );
}

function buildUnplayedSeason(teamCount, legCount, playoffSpots) {
  const teamIds = range(teamCount).map(String);
  const pairs = range(legCount).flatMap(() => listPairs(teamIds));
  return buildSeason(
    teamIds,
    pairs.map(([homeTeamId, awayTeamId], index) =>
      buildGame({ id: `game-${index}`, homeTeamId, awayTeamId }),
    ),
    playoffSpots,
  );
}

test('chances match a full enumeration of small seasons', () => {
  fc.assert(
    fc.property(seasonArbitrary, (season) => {
      const tables = enumerateFinalTables(season);
      for (const row of computeStandings(season)) {
        expect(Math.abs(row.pctFirst - computeExactChance(tables, row.teamId, 1))).toBeLessThan(
          TOLERANCE_PERCENT,
        );
        expect(
          Math.abs(
            row.pctPlayoff - computeExactChance(tables, row.teamId, season.conference.playoffSpots),
          ),
        ).toBeLessThan(TOLERANCE_PERCENT);
      }
    }),
  );
});

test('a clinched or eliminated flag holds in every possible ending', () => {
  fc.assert(
    fc.property(seasonArbitrary, (season) => {
      const tables = enumerateFinalTables(season);
      for (const row of computeStandings(season)) {
        if (row.clinchedFirst || row.eliminatedFirst)
          expect(computeExactChance(tables, row.teamId, 1)).toBe(row.pctFirst);
        if (row.clinchedPlayoff || row.eliminatedPlayoff)
          expect(computeExactChance(tables, row.teamId, season.conference.playoffSpots)).toBe(
            row.pctPlayoff,
          );
      }
    }),
  );
});

test('chances do not depend on input order or kickoff times', () => {
  fc.assert(
    fc.property(seasonArbitrary, (season) => {
      const games = season.games.toReversed().map((game) => ({ ...game, kickoffUtc: null }));
      expect(computeStandings({ ...season, teams: season.teams.toReversed(), games })).toEqual(
        computeStandings(season),
      );
    }),
  );
});

test.each([
  [10, 1],
  [20, 2],
  [48, 1],
  [3, 200],
])('%i identical teams that meet %i times have equal chances', (teamCount, legCount) => {
  const rows = computeStandings(buildUnplayedSeason(teamCount, legCount, 2));
  const expectedShare = 1 / teamCount;
  for (const row of rows)
    expect(Math.abs(row.pctFirst - 100 * expectedShare)).toBeLessThan(
      4 * Math.sqrt(expectedShare * (1 - expectedShare)),
    );
  expect(sumBy(rows, (row) => row.pctPlayoff)).toBeCloseTo(200, 6);
});

test('a leader that a rival can still equal has not clinched', () => {
  expect(computeStandings(buildSeason('AB', parseGames('AB 9-0', 'AB')))).toMatchObject([
    { clinchedFirst: false, pctFirst: 100 },
    { eliminatedFirst: false, pctFirst: 0 },
  ]);
});

test('with no games left, the rank decides', () => {
  expect(computeStandings(buildSeason('AB', parseGames('AB 1-1')))).toMatchObject([
    { clinchedFirst: true, pctFirst: 100 },
    { eliminatedFirst: true, pctFirst: 0 },
  ]);
});

test('tournament games do not count', () => {
  expect(
    computeStandings(
      buildSeason('AB', [buildGame({ competition: 'TOURNAMENT', homeScore: 1, awayScore: 0 })]),
    )[0].played,
  ).toBe(0);
});

test('unpublished playoff spots set no playoff flag', () => {
  expect(computeStandings(buildSeason('A', parseGames('AB 1-0'), 0))).toMatchObject([
    { clinchedPlayoff: false, eliminatedPlayoff: false, pctPlayoff: 0 },
  ]);
});

test('a conference with no teams has no rows', () => {
  expect(computeStandings(buildSeason('', []))).toEqual([]);
});

test.each([
  [0, 'OPEN', '<1%'],
  [0.7, 'OPEN', '<1%'],
  [41.5, 'OPEN', '42%'],
  [100, 'OPEN', '>99%'],
  [100, 'CLINCHED', '100%'],
  [0, 'ELIMINATED', '0%'],
])('formats %d percent (%s) as %s', (percent, qualification, expected) => {
  expect(formatChance(percent, qualification)).toBe(expected);
});
