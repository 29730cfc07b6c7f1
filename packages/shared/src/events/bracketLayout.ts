import { memoize } from 'es-toolkit/function';
import type { BracketSlot } from '../model/event';
import { SIDES } from '../model/game';
import { parseSlotSource, type BracketStructure } from './sources';

const CONSOLATION_ROUND = /consolation|placement|\b(?:third|\d+(?:st|nd|rd|th))[- ]place/i;

export interface BracketNode {
  slot: BracketSlot;
  column: number;
  /** The vertical position in box heights. It is fractional for a box between its two feeders. */
  row: number;
  feeders: BracketNode[];
}

export interface BracketLayout {
  nodes: BracketNode[];
  columnCount: number;
  rowCount: number;
  /** Games among losers, which are not part of the tree. */
  consolationSlots: BracketSlot[];
}

/** Positions the winners' tree on a grid, so that no boxes overlap and no connectors cross. */
export function layOutBracket(structure: BracketStructure): BracketLayout {
  const getLinks = memoize((slot: BracketSlot) =>
    SIDES.map((side) => parseSlotSource(slot[`${side}Source`], structure)).filter(
      (source) => 'slot' in source,
    ),
  );
  const isConsolation = memoize(
    (slot: BracketSlot): boolean =>
      CONSOLATION_ROUND.test(slot.round) ||
      getLinks(slot).some((link) => link.type === 'LOSER' || isConsolation(link.slot)),
  );

  const slots = [...structure.slots].sort((first, second) => first.position - second.position);
  const treeSlots = slots.filter((slot) => !isConsolation(slot));
  const rounds = [...new Set(treeSlots.map((slot) => slot.round))];
  const nodes = new Map<BracketSlot, BracketNode>();
  const nextFreeRows = new Map<number, number>();

  function addNode(slot: BracketSlot, minRow: number): BracketNode {
    const existing = nodes.get(slot);
    if (existing) return existing;
    const feeders: BracketNode[] = [];
    for (const link of getLinks(slot)) {
      const sibling = feeders.at(-1);
      feeders.push(addNode(link.slot, sibling ? Math.floor(sibling.row) + 1 : minRow));
    }
    const isLeaf = feeders.length === 0;
    const column = isLeaf
      ? rounds.indexOf(slot.round)
      : Math.max(...feeders.map((feeder) => feeder.column)) + 1;
    const idealRow = isLeaf
      ? minRow
      : feeders.reduce((sum, feeder) => sum + feeder.row, 0) / feeders.length;
    const node = { slot, column, row: Math.max(idealRow, nextFreeRows.get(column) ?? 0), feeders };
    nextFreeRows.set(column, node.row + 1);
    nodes.set(slot, node);
    return node;
  }

  const feederSlots = new Set(treeSlots.flatMap((slot) => getLinks(slot).map((link) => link.slot)));
  treeSlots
    .filter((slot) => !feederSlots.has(slot))
    .sort((first, second) => rounds.indexOf(second.round) - rounds.indexOf(first.round))
    .forEach((root) => addNode(root, 0));

  return {
    nodes: [...nodes.values()],
    columnCount: Math.max(-1, ...nextFreeRows.keys()) + 1,
    rowCount: Math.max(0, ...nextFreeRows.values()),
    consolationSlots: slots.filter((slot) => isConsolation(slot)),
  };
}
