import { groupBy, range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { layOutBracket } from './bracketLayout';
import { findUnresolvableSlot, parseSlotSource } from './sources';

function buildSlot(number, homeSource = '', awaySource = '', round = 'Round') {
  return {
    id: String(number),
    label: String(number),
    position: number,
    round,
    homeSource,
    awaySource,
  };
}

function buildKnockout(teamCount) {
  return range(1, teamCount).map((number) => {
    const secondFeeder = 2 * (number - teamCount / 2);
    return secondFeeder > 0
      ? buildSlot(number, `Winner ${secondFeeder - 1}`, `Winner ${secondFeeder}`)
      : buildSlot(number);
  });
}

test.each([
  ['Winner A1', { type: 'GROUP', position: 1 }],
  ['Winner Group A', { type: 'GROUP', position: 1 }],
  ['2nd Group A', { type: 'GROUP', position: 2 }],
  ['Runner-up Group A', { type: 'GROUP', position: 2 }],
  ['Group A 2nd Place', { type: 'GROUP', position: 2 }],
  ['2A', { type: 'GROUP', position: 2 }],
  ['Loser 5', { type: 'LOSER' }],
  ['Winner of Game #5', { type: 'WINNER' }],
  ['W5', { type: 'WINNER' }],
  ['Winner 6', { type: 'UNKNOWN' }],
  ['3rd Group A', { type: 'UNKNOWN' }],
  ['1st in Points', { type: 'UNKNOWN' }],
])('parses "%s" as %o', (text, expected) => {
  expect(
    parseSlotSource(text, {
      groups: [{ name: 'Group A', teamIds: ['x', 'y'] }],
      slots: [buildSlot(5)],
    }),
  ).toMatchObject(expected);
});

test.each([4, 8, 16, 32, 64])(
  'a %i-team bracket centers each game between its feeders, without overlap',
  (teamCount) => {
    const { nodes, columnCount, rowCount } = layOutBracket({
      groups: [],
      slots: buildKnockout(teamCount),
    });
    expect([columnCount, rowCount]).toEqual([Math.log2(teamCount), teamCount / 2]);
    for (const [column, columnNodes] of Object.entries(groupBy(nodes, (node) => node.column))) {
      const pitch = 2 ** Number(column);
      expect(columnNodes.map(({ row }) => row)).toEqual(
        columnNodes.map((_, index) => index * pitch + (pitch - 1) / 2),
      );
    }
  },
);

test('games that follow a loss are consolation games', () => {
  const slots = [
    ...buildKnockout(4),
    buildSlot(4, 'Loser 1', 'Loser 2'),
    buildSlot(5, 'Winner 4', ''),
  ];
  expect(layOutBracket({ groups: [], slots }).consolationSlots.map(({ label }) => label)).toEqual([
    '4',
    '5',
  ]);
});

test('a cycle of sources is unresolvable', () => {
  expect(
    findUnresolvableSlot({
      groups: [],
      slots: [buildSlot(1), buildSlot(2, 'Winner 3'), buildSlot(3, 'Winner 2')],
    }).label,
  ).toBe('2');
});
