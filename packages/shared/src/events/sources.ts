import type { BracketSlot, EventGroup } from '../model/event';
import { SIDES } from '../model/game';
import { normalizeText } from '../text/strings';

export type SlotSource =
  | { type: 'GROUP'; group: EventGroup; position: number }
  | { type: 'WINNER' | 'LOSER'; slot: BracketSlot }
  | { type: 'UNKNOWN' };

export interface BracketStructure {
  groups: readonly EventGroup[];
  slots: readonly BracketSlot[];
}

const POSITION_WORDS: Record<string, number> = {
  winner: 1,
  first: 1,
  'runner up': 2,
  second: 2,
  third: 3,
  fourth: 4,
};
const GAME_SOURCE = /^(?:(winner|loser)(?: of)?(?: game| match)? |([wl])(?=\d))(.+)$/;
/** Each pattern captures a position and a group: "2nd group b", "group b 2nd", "2b", "winner a1". */
const GROUP_SOURCES = [
  /^(?<position>\d+|winner|first|runner up|second|third|fourth)(?:st|nd|rd|th)?(?: place)?(?: in| of)? (?<group>.+)$/,
  /^(?<group>.+) (?<position>\d+|winner|runner up)(?:st|nd|rd|th)?(?: place)?$/,
  /^(?<position>\d+)(?<group>[a-z])$/,
  /^(?:winner )?(?<group>[a-z])(?<position>\d+)$/,
];

function toGroupKey(name: string): string {
  return normalizeText(name).replace(/^(?:group|pool|bracket) /, '');
}

/** Parses text such as "Winner 5" or "2nd Group B". A game label takes precedence over a group. */
export function parseSlotSource(text: string, { groups, slots }: BracketStructure): SlotSource {
  const normalized = normalizeText(text);

  const gameLabel = GAME_SOURCE.exec(normalized)?.[3];
  const slot = gameLabel && slots.find(({ label }) => label.toLowerCase() === gameLabel);
  if (slot) return { type: normalized.startsWith('w') ? 'WINNER' : 'LOSER', slot };

  for (const pattern of GROUP_SOURCES) {
    const { position: positionText = '', group: groupText = '' } =
      pattern.exec(normalized)?.groups ?? {};
    const group =
      groupText && groups.find(({ name }) => toGroupKey(name) === toGroupKey(groupText));
    const position = POSITION_WORDS[positionText] ?? Number(positionText);
    if (group && position >= 1 && position <= group.teamIds.length)
      return { type: 'GROUP', group, position };
  }
  return { type: 'UNKNOWN' };
}

/** True for text that describes how a side is decided, as opposed to naming a team. */
export function isPlaceholderName(text: string): boolean {
  return (
    /^(?:(?:winner|loser|runner up|wild ?card|seed|best \d\w*)\b|\d+(?:st|nd|rd|th) (?:place|in|of|group|pool|bracket|best)\b|(?:group|pool|bracket) \w+ )/.test(
      normalizeText(text),
    ) || /^(?:TBD|TBA|[WL]\d+|[A-Z]\d|\d[A-Z](?:\/[A-Z])*|)$/i.test(text.trim())
  );
}

export const MAX_BRACKET_ROUNDS = 10;

/** Returns a slot whose links form a cycle or a chain longer than `MAX_BRACKET_ROUNDS`. */
export function findUnresolvableSlot(structure: BracketStructure): BracketSlot | undefined {
  let unresolved = structure.slots.map((slot) => ({
    slot,
    feeders: SIDES.map((side) => parseSlotSource(slot[`${side}Source`], structure)).flatMap(
      (source) => ('slot' in source ? source.slot : []),
    ),
  }));
  for (let round = 0; round < MAX_BRACKET_ROUNDS; round++) {
    const unresolvedSlots = new Set(unresolved.map(({ slot }) => slot));
    unresolved = unresolved.filter(({ feeders }) =>
      feeders.some((feeder) => unresolvedSlots.has(feeder)),
    );
  }
  return unresolved[0]?.slot;
}
