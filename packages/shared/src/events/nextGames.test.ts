import { range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  buildGame,
  buildTeams,
  enumerateAssignments,
  listPairs,
  parseGames,
} from '../../test/builders';
import { findNextGames } from './nextGames';

const SEMI_FINALS = [
  ['1st Group A', '2nd Group B'],
  ['1st Group B', '2nd Group A'],
  ['Loser 1', 'Loser 2'],
  ['Winner 1', 'Winner 2'],
];
const EIGHT_TEAM_DRAW = [
  ['A', 'B'],
  ['C', 'D'],
  ['E', 'F'],
  ['G', 'H'],
  ['Winner 1', 'Winner 2'],
  ['Winner 3', 'Winner 4'],
  ['Loser 1', 'Loser 2'],
  ['Loser 5', 'Winner 7'],
  ['Winner 5', 'Winner 6'],
];

/** A one-letter source names a team. `knockoutResults` holds game fields by slot label. */
function buildTournament({ groups = {}, groupGames = [], sources, knockoutResults = {} }) {
  const slots = sources.map(([homeSource, awaySource], position) => {
    const label = String(position + 1);
    return {
      id: label,
      label,
      position,
      round: position === sources.length - 1 ? 'Final' : 'Round',
      homeSource,
      awaySource,
      gameId: `knockout-${label}`,
    };
  });
  const toTeamId = (source) => (source.length === 1 ? source : null);
  const knockoutGames = slots.map((slot) =>
    buildGame({
      id: slot.gameId,
      homeTeamId: toTeamId(slot.homeSource),
      awayTeamId: toTeamId(slot.awaySource),
      ...knockoutResults[slot.label],
    }),
  );
  return {
    entrants: buildTeams('ABCDEFGH'),
    groups: Object.entries(groups).map(([letter, teamIds]) => ({
      name: `Group ${letter}`,
      teamIds: [...teamIds],
      publishedPoints: null,
    })),
    slots,
    games: [...parseGames(...groupGames), ...knockoutGames],
  };
}

function listMeetings(tournament, teamId) {
  return new Set(
    findNextGames(tournament, teamId).possibleGames.flatMap(({ slot, candidates }) =>
      candidates.map(({ opponentId }) => `${slot.label}:${opponentId}`),
    ),
  );
}

/** Lists every final order of a group, by trying every score of its remaining games. */
function enumerateGroupOrders(teamIds, descriptions, maxGoals) {
  const games = parseGames(...descriptions);
  const remaining = games.filter((game) => game.homeScore === null);
  const permutations = enumerateAssignments([...teamIds], teamIds.length).filter(
    (order) => new Set(order).size === teamIds.length,
  );
  const orders = new Set();
  for (const scores of enumerateAssignments(
    enumerateAssignments(range(maxGoals + 1), 2),
    remaining.length,
  )) {
    const keys = Object.fromEntries([...teamIds].map((id) => [id, 0]));
    const addResult = (teamId, scored, conceded) =>
      (keys[teamId] +=
        (scored > conceded ? 3 : Number(scored === conceded)) * 1e6 +
        (scored - conceded) * 1e3 +
        scored);
    for (const game of games) {
      const [home, away] = scores[remaining.indexOf(game)] ?? [game.homeScore, game.awayScore];
      addResult(game.homeTeamId, home, away);
      addResult(game.awayTeamId, away, home);
    }
    for (const order of permutations) {
      if (order.every((id, index) => index === 0 || keys[order[index - 1]] >= keys[id]))
        orders.add(order);
    }
  }
  return [...orders];
}

function buildGroupArbitrary(teamIds, minRemaining, maxRemaining) {
  const pairs = listPairs(teamIds).map((pair) => pair.join(''));
  return fc
    .tuple(
      fc.shuffledSubarray(pairs, { minLength: pairs.length }),
      fc.array(fc.constantFrom('0-0', '1-0', '0-1', '1-1', '2-1', '0-2'), {
        minLength: 6,
        maxLength: 6,
      }),
      fc.integer({ min: minRemaining, max: maxRemaining }),
    )
    .map(([order, scores, remainingCount]) =>
      order.map((pair, index) => (index < remainingCount ? pair : `${pair} ${scores[index]}`)),
    );
}

test('group-stage candidates equal those found by trying every score', () => {
  const sources = [
    ['1st Group A', '2nd Group B'],
    ['1st Group B', '2nd Group A'],
    ['3rd Group A', '4th Group A'],
  ];
  fc.assert(
    fc.property(
      buildGroupArbitrary('ABCD', 1, 2),
      buildGroupArbitrary('EFG', 0, 2),
      (firstGames, secondGames) => {
        const expected = new Set();
        const secondOrders = enumerateGroupOrders('EFG', secondGames, 7);
        for (const first of enumerateGroupOrders('ABCD', firstGames, 9)) {
          for (const second of secondOrders) {
            [
              [first[0], second[1]],
              [second[0], first[1]],
              [first[2], first[3]],
            ].forEach((pair, index) => {
              if (pair.includes('A')) expected.add(`${index + 1}:${pair.find((id) => id !== 'A')}`);
            });
          }
        }
        expect(
          listMeetings(
            buildTournament({
              groups: { A: 'ABCD', B: 'EFG' },
              groupGames: [...firstGames, ...secondGames],
              sources,
            }),
            'A',
          ),
        ).toEqual(expected);
      },
    ),
    { numRuns: 150 },
  );
});

test('knockout candidates equal those found by trying every result', () => {
  fc.assert(
    fc.property(
      fc.array(fc.boolean(), { maxLength: EIGHT_TEAM_DRAW.length }),
      fc.constantFrom(...'ABCDEFGH'),
      (homeWins, teamId) => {
        const expected = new Set();
        for (const laterHomeWins of enumerateAssignments(
          [true, false],
          EIGHT_TEAM_DRAW.length - homeWins.length,
        )) {
          const teamsBySource = {};
          const meetings = EIGHT_TEAM_DRAW.flatMap((sources, index) => {
            const pair = sources.map((source) => teamsBySource[source] ?? source);
            [teamsBySource[`Winner ${index + 1}`], teamsBySource[`Loser ${index + 1}`]] = [
              ...homeWins,
              ...laterHomeWins,
            ][index]
              ? pair
              : pair.toReversed();
            return index >= homeWins.length && pair.includes(teamId)
              ? `${index + 1}:${pair.find((id) => id !== teamId)}`
              : [];
          });
          for (const meeting of meetings.slice(0, 2)) expected.add(meeting);
        }
        const knockoutResults = Object.fromEntries(
          homeWins.map((isHomeWin, index) => [
            index + 1,
            { homeScore: Number(isHomeWin), awayScore: Number(!isHomeWin) },
          ]),
        );
        expect(
          listMeetings(buildTournament({ sources: EIGHT_TEAM_DRAW, knockoutResults }), teamId),
        ).toEqual(expected);
      },
    ),
  );
});

test('states the condition in plain words', () => {
  const tournament = buildTournament({
    groups: { A: 'AB', B: 'CD' },
    groupGames: ['AB', 'CD'],
    sources: SEMI_FINALS,
  });
  expect(findNextGames(tournament, 'A').possibleGames[0].candidates[0].condition).toBe(
    'If we win Group A and Team C finish 2nd in Group B',
  );
});

test('a drawn knockout game with no shootout keeps both sides', () => {
  const tournament = buildTournament({
    sources: [
      ['B', 'C'],
      ['A', 'Winner 1'],
    ],
    knockoutResults: { 1: { homeScore: 1, awayScore: 1 } },
  });
  expect(listMeetings(tournament, 'A')).toEqual(new Set(['2:B', '2:C']));
});

test('a later game that names one side settles a drawn knockout game', () => {
  const knockoutResults = { 1: { homeScore: 1, awayScore: 1 }, 2: { awayTeamId: 'B' } };
  expect(
    listMeetings(
      buildTournament({
        sources: [
          ['B', 'C'],
          ['D', 'Loser 1'],
          ['A', 'Winner 1'],
        ],
        knockoutResults,
      }),
      'A',
    ),
  ).toEqual(new Set(['3:C']));
});

test('the organizer’s choice of group winner overrides our tiebreak', () => {
  const tournament = buildTournament({
    groups: { A: 'AB', B: 'CD' },
    groupGames: ['AB 1-0', 'CD 3-0', 'DC 1-0'],
    sources: SEMI_FINALS.slice(0, 2),
    knockoutResults: { 2: { homeTeamId: 'D' } },
  });
  expect(listMeetings(tournament, 'A')).toEqual(new Set(['1:C']));
});

test('an unknown source is kept as text and yields no candidates', () => {
  expect(
    findNextGames(buildTournament({ sources: [['A', 'Best wildcard']] }), 'A').possibleGames,
  ).toMatchObject([{ opponentSource: 'Best wildcard', candidates: [] }]);
});

test.each([
  ['A', [['A', 'B']], 'CHAMPION'],
  [
    'B',
    [
      ['A', 'B'],
      ['Winner 1', 'C'],
    ],
    'OUT',
  ],
  [
    'B',
    [
      ['A', 'B'],
      ['TBD', 'TBD'],
    ],
    'UNDETERMINED',
  ],
])('after A beats B, team %s in %j is %s', (teamId, sources, expected) => {
  expect(
    findNextGames(
      buildTournament({ sources, knockoutResults: { 1: { homeScore: 1, awayScore: 0 } } }),
      teamId,
    ).status,
  ).toBe(expected);
});
