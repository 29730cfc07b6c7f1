import {
  DAY_MS,
  diffGames,
  estimateKickoff,
  GAME_DURATION_MS,
  hasResult,
  HOUR_MS,
  isCalledOff,
  MINUTE_MS,
  type Game,
} from '@cutline/shared';
import type { GameUpdate } from '../pipeline/plan/mergeGames';
import type { ImportPlan } from '../pipeline/plan/planImport';
import type { Alert } from '../store/alertDocuments';
import type { Snapshot } from '../store/leagueDocuments';

const CHANGE_DEBOUNCE_MS = 10 * MINUTE_MS;
/** A game that first appears with its score is news only for this long. */
const NEW_RESULT_WINDOW_MS = 2 * DAY_MS;

export interface IdentifiedAlert {
  /** Deterministic, so that the same cause never creates two alerts. */
  id: string;
  alert: Alert;
}

/** True when a family would act on the difference: a new time or field, or a game called off or reinstated. */
export function isAlertableChange(before: Game, after: Game): boolean {
  if (isCalledOff(before) || isCalledOff(after)) return before.status !== after.status;
  return diffGames(before, after).some(({ kind }) => kind === 'TIME' || kind === 'FIELD');
}

export function getChangeDueAt(before: Game, after: Game, now: number): number {
  const isImminent = [before, after].some(
    ({ kickoffUtc }) => kickoffUtc && Math.abs(Date.parse(kickoffUtc) - now) < HOUR_MS,
  );
  return isImminent ? now : now + CHANGE_DEBOUNCE_MS;
}

function hasElapsed(game: Game, now: number): boolean {
  // With no kickoff the estimate is noon, and the game can be as late as that evening.
  const durationMs = game.kickoffUtc ? GAME_DURATION_MS : 12 * HOUR_MS;
  return (estimateKickoff(game) ?? Infinity) + durationMs < now;
}

function detectGameAlert({ before, after: game }: GameUpdate, now: number): IdentifiedAlert | null {
  if (hasResult(game)) {
    const isNews = before
      ? !hasResult(before)
      : now - (estimateKickoff(game) ?? 0) < NEW_RESULT_WINDOW_MS;
    return isNews ? { id: `score_${game.id}`, alert: { kind: 'SCORE', game } } : null;
  }
  if (!before || hasResult(before) || game.status === 'FINAL' || hasElapsed(game, now)) return null;
  return isAlertableChange(before, game)
    ? { id: `change_${game.id}`, alert: { kind: 'CHANGE', game, before } }
    : null;
}

function detectScheduleAlerts(
  snapshot: Snapshot,
  previous: Snapshot | undefined,
  now: number,
): IdentifiedAlert[] {
  if (snapshot.kind !== 'event') return [];
  const { id, name, endDate, schedulePosted, teamIds } = snapshot.event;
  if (!schedulePosted || Date.parse(endDate) + DAY_MS < now) return [];
  const informedTeamIds =
    previous?.kind === 'event' && previous.event.schedulePosted ? previous.event.teamIds : [];
  return teamIds
    .filter((teamId) => !informedTeamIds.includes(teamId))
    .map((teamId) => ({
      id: `schedule_${id}_${teamId}`,
      alert: { kind: 'SCHEDULE', event: { id, name }, teamId },
    }));
}

/** Lists the alerts that an import causes. A source's first import causes no game alerts. */
export function detectAlerts(
  { snapshot, updates }: ImportPlan,
  previous: Snapshot | undefined,
  now: number,
): IdentifiedAlert[] {
  const hasStoredGames = previous !== undefined && previous.games.length > 0;
  const gameAlerts = hasStoredGames
    ? updates.flatMap((update) => detectGameAlert(update, now) ?? [])
    : [];
  return [...gameAlerts, ...detectScheduleAlerts(snapshot, previous, now)];
}
