import type { Game, GameChange } from '../model/game';
import { formatDate, formatTime } from '../time/format';
import { DAY_MS } from '../time/zones';
import { joinFieldNames } from './describe';
import { hasResult } from './results';
import { getGameDate } from './timing';

const RECENT_MOVE_WINDOW_MS = 2 * DAY_MS;

type Timing = Pick<Game, 'kickoffUtc' | 'localDate'>;
export type GameDifference = Pick<GameChange, 'kind' | 'oldValue' | 'newValue'>;

function serializeTiming(game: Timing): string {
  return game.kickoffUtc ?? game.localDate ?? '';
}

function parseTiming(value: string): Timing {
  return value.includes('T')
    ? { kickoffUtc: value, localDate: null }
    : { kickoffUtc: null, localDate: value || null };
}

function serializeScore(game: Game): string {
  if (!hasResult(game)) return '';
  const shootout = game.homeShootout === null ? '' : ` (${game.homeShootout}-${game.awayShootout})`;
  return `${game.homeScore}-${game.awayScore}${shootout}`;
}

function hasTimeChanged(before: Game, after: Game): boolean {
  if (before.kickoffUtc && after.kickoffUtc) {
    return Math.abs(Date.parse(after.kickoffUtc) - Date.parse(before.kickoffUtc)) >= 60_000;
  }
  return serializeTiming(before) !== serializeTiming(after);
}

function hasFieldChanged(before: Game, after: Game): boolean {
  const toKey = (game: Game) => joinFieldNames(game).replace(/\s/g, '').toLowerCase();
  return toKey(before) !== toKey(after);
}

export function diffGames(before: Game, after: Game): GameDifference[] {
  const differences: GameDifference[] = [];
  const addDifference = (kind: GameChange['kind'], serialize: (game: Game) => string) =>
    differences.push({ kind, oldValue: serialize(before), newValue: serialize(after) });

  const hasScoreChanged = serializeScore(before) !== serializeScore(after);
  if (hasTimeChanged(before, after)) addDifference('TIME', serializeTiming);
  if (hasFieldChanged(before, after)) addDifference('FIELD', joinFieldNames);
  if (hasScoreChanged) addDifference('SCORE', serializeScore);
  // A posted score implies FINAL, so it is one change and not two.
  if (before.status !== after.status && !(hasScoreChanged && after.status === 'FINAL')) {
    addDifference('STATUS', (game) => game.status);
  }
  return differences;
}

/** Formats both ends of a time change in `zone`, with their dates when the date changed. */
export function describeTimeMove(
  before: Timing,
  after: Timing,
  zone: string,
): { from: string; to: string } {
  const hasDateChanged = getGameDate(before, zone) !== getGameDate(after, zone);
  const formatTiming = (timing: Timing) => {
    const date = getGameDate(timing, zone);
    if (date === null) return 'date TBD';
    const time = timing.kickoffUtc ? formatTime(timing.kickoffUtc, zone) : null;
    if (!hasDateChanged) return time ?? 'TBD';
    return `${formatDate(date)} ${time ? `at ${time}` : '(time TBD)'}`;
  };
  return { from: formatTiming(before), to: formatTiming(after) };
}

function describeFieldChange(oldValue: string, newValue: string): string {
  if (!oldValue) return `Field set to ${newValue}`;
  const venuePrefix = /^.*, /.exec(oldValue)?.[0] ?? '';
  const sharedLength = newValue.startsWith(venuePrefix) ? venuePrefix.length : 0;
  return `Field changed from ${oldValue.slice(sharedLength)} to ${newValue.slice(sharedLength) || 'TBD'}`;
}

const STATUS_DESCRIPTIONS: Record<string, string> = {
  CANCELLED: 'Game cancelled',
  POSTPONED: 'Game postponed',
  SCHEDULED: 'Game back on the schedule',
  LIVE: 'Game started',
  FINAL: 'Game finished',
};

export function describeChange({ kind, oldValue, newValue }: GameDifference, zone: string): string {
  switch (kind) {
    case 'TIME': {
      const { from, to } = describeTimeMove(parseTiming(oldValue), parseTiming(newValue), zone);
      return from === 'TBD' || oldValue === ''
        ? `Time set for ${to}`
        : `Time moved from ${from} to ${to}`;
    }
    case 'FIELD':
      return describeFieldChange(oldValue, newValue);
    case 'SCORE':
      if (!newValue) return `Score of ${oldValue} withdrawn`;
      return oldValue
        ? `Score corrected from ${oldValue} to ${newValue}`
        : `Score posted: ${newValue}`;
    case 'STATUS':
      return STATUS_DESCRIPTIONS[newValue] ?? newValue;
  }
}

/** True for an unplayed game whose time or field changed in the last two days. */
export function hasMovedRecently(game: Game, changes: readonly GameChange[], now: number): boolean {
  return (
    game.status === 'SCHEDULED' &&
    changes.some(
      ({ gameId, kind, at }) =>
        gameId === game.id &&
        (kind === 'TIME' || kind === 'FIELD') &&
        now - Date.parse(at) < RECENT_MOVE_WINDOW_MS,
    )
  );
}
