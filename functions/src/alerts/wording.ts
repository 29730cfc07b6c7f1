import {
  addDays,
  describeField,
  describeOpponent,
  describeTimeMove,
  diffGames,
  formatCount,
  formatDate,
  formatScore,
  formatShootout,
  formatTime,
  getGameDate,
  getOpponentSide,
  getSide,
  getTeamResult,
  getWinningSide,
  hasResult,
  isCalledOff,
  shortenTeamName,
  type AlertTarget,
  type Game,
  type PushContent,
} from '@cutline/shared';
import { upperFirst } from 'es-toolkit';
import type { Alert } from '../store/alertDocuments';

const MAX_SUMMARY_LINES = 4;
const RESULT_VERBS = { WIN: 'Won', DRAW: 'Drew', LOSS: 'Lost' };

export interface Recipient {
  teamId: string;
  /** "Harbor FC U15", or "Mia (Harbor FC U15)" for a labeled follow. */
  teamTitle: string;
  zone: string;
  today: string;
}

/** "Today's game", "Saturday's game" or "The Mar 13 game" */
function describeGame(game: Game, { zone, today }: Recipient): string {
  const date = getGameDate(game, zone);
  if (date === null) return 'The game';
  if (date === today) return "Today's game";
  const isWithinWeek = date > today && date < addDays(today, 7);
  return isWithinWeek
    ? `${formatDate(date, 'weekday')}'s game`
    : `The ${formatDate(date, 'monthDay')} game`;
}

function describeMove(before: Game, game: Game, recipient: Recipient): string {
  if (isCalledOff(before)) {
    const { to } = describeTimeMove({ kickoffUtc: null, localDate: null }, game, recipient.zone);
    return `is back on: ${to}, ${describeField(game)}`;
  }
  const kinds = diffGames(before, game).map(({ kind }) => kind);
  const newField =
    (before.venueName === game.venueName ? game.fieldLabel : null) ?? describeField(game);
  if (!kinds.includes('TIME'))
    return game.venueName || game.fieldLabel ? `is now at ${newField}` : 'no longer has a field';

  const { from, to } = describeTimeMove(before, game, recipient.zone);
  const move =
    before.kickoffUtc === null && game.kickoffUtc !== null
      ? `is set for ${to}`
      : `moved from ${from} to ${to}`;
  return kinds.includes('FIELD') ? `${move}, now ${newField}` : move;
}

function describeResult(game: Game, teamId: string): string {
  if (!hasResult(game)) return 'The score is in';
  const side = getSide(game, teamId);
  const opponent = shortenTeamName(game[`${getOpponentSide(game, teamId)}Name`]);
  const result = `${RESULT_VERBS[getTeamResult(game, teamId)]} ${formatScore(game, side)} against ${opponent}`;
  const shootout = formatShootout(game, side);
  return shootout
    ? `${result}, ${getWinningSide(game) === side ? 'won' : 'lost'} ${shootout}`
    : result;
}

export function composePush(alert: Alert, recipient: Recipient): PushContent {
  const { teamId, teamTitle, zone } = recipient;
  if (alert.kind === 'SCHEDULE') {
    const body = `${teamTitle}: The ${alert.event.name} schedule is posted`;
    return {
      title: 'Schedule posted',
      body,
      target: { type: 'event', teamId, eventId: alert.event.id },
    };
  }

  const { game } = alert;
  const opponent = describeOpponent(game, teamId);
  const target: AlertTarget = { type: 'game', teamId, gameId: game.id };
  const buildContent = (title: string, text: string) => ({
    title,
    body: `${teamTitle}: ${upperFirst(text)}`,
    target,
  });

  switch (alert.kind) {
    case 'SCORE':
      return buildContent('Final score', describeResult(game, teamId));
    case 'REMINDER':
      return buildContent(
        'Game reminder',
        `${describeGame(game, recipient)} ${opponent} kicks off at ${formatTime(game.kickoffUtc ?? 0, zone)}, ${describeField(game)}`,
      );
    case 'CHANGE': {
      const subject = describeGame(alert.before, recipient);
      const status = game.status.toLowerCase();
      if (isCalledOff(game))
        return buildContent(`Game ${status}`, `${subject} ${opponent} is ${status}`);
      // With no date to identify the game, the opponent has to.
      const identifiedSubject =
        alert.before.localDate === null ? `${subject} ${opponent}` : subject;
      return buildContent(
        'Game changed',
        `${identifiedSubject} ${describeMove(alert.before, game, recipient)}`,
      );
    }
  }
}

/** `pushes` must be non-empty and in order of importance. */
export function composeSummary(pushes: readonly PushContent[]): PushContent {
  const lines = pushes.slice(0, MAX_SUMMARY_LINES).map(({ body }) => body);
  if (pushes.length > lines.length) lines.push(`and ${pushes.length - lines.length} more`);
  return {
    title: `${formatCount(pushes.length, 'update')} from quiet hours`,
    body: lines.join('\n'),
    target: { type: 'summary' },
  };
}
