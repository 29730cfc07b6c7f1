import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildTeams, listPairs, parseGames } from '../../test/builders';
import { canFinishAt } from './groupPositions';
import { buildGroupTable } from './groupTable';

function buildGroup(teamIds, descriptions) {
  return buildGroupTable(
    { name: 'Group A', teamIds: [...teamIds], publishedPoints: null },
    { entrants: buildTeams(teamIds), games: parseGames(...descriptions), slots: [] },
  );
}

test.each(['ABCD', 'ABCDE', 'ABCDEF', 'ABCDEFGH'])(
  'any two final positions in group %s were reachable at every earlier stage',
  (teamIds) => {
    const pairs = listPairs(teamIds).map((pair) => pair.join(''));
    const fullLength = { minLength: pairs.length, maxLength: pairs.length };
    fc.assert(
      fc.property(
        fc.shuffledSubarray(pairs, fullLength),
        fc.array(fc.tuple(fc.nat(3), fc.nat(3)), fullLength),
        fc.nat(pairs.length),
        (order, scores, playedCount) => {
          const results = order.map((pair, index) => `${pair} ${scores[index].join('-')}`);
          const requirements = buildGroup(teamIds, results)
            .rows.filter(({ teamId }) => 'AB'.includes(teamId))
            .map(({ teamId, rank }) => ({ teamId, position: rank }));
          const earlierGames = [...results.slice(0, playedCount), ...order.slice(playedCount)];
          expect(canFinishAt(buildGroup(teamIds, earlierGames), requirements)).toBe(true);
        },
      ),
    );
  },
);

test('positions that points allow and goal difference forbids are unreachable', () => {
  // Only a four-way tie allows them, and it needs draws that leave C below B.
  const table = buildGroup('ABCD', ['BD 2-0', 'BC 0-1', 'AC 3-1', 'AD', 'AB', 'CD']);
  const requirements = [
    { teamId: 'B', position: 3 },
    { teamId: 'A', position: 4 },
  ];
  expect(canFinishAt(table, requirements)).toBe(false);
});
