import type { Game } from '../model/game';
import { shortenTeamName } from '../text/teamNames';
import { formatRelativeDate, formatTime } from '../time/format';
import { getOpponentSide, hasResult } from './results';
import { getGameDate, isAwaitingScore } from './timing';

type FieldNames = Pick<Game, 'venueName' | 'fieldLabel'>;

/** "Riverside Park, Field 7", or "" while the field is unknown. */
export function joinFieldNames({ venueName, fieldLabel }: FieldNames): string {
  return [...new Set([venueName, fieldLabel])].filter(Boolean).join(', ');
}

export function describeField(game: FieldNames): string {
  return joinFieldNames(game) || 'Field TBD';
}

/** "Tomorrow · 9:00 AM", "Sat, Jan 9 · Time TBD" or "Date TBD" */
export function describeKickoff(
  game: Pick<Game, 'kickoffUtc' | 'localDate'>,
  today: string,
  zone: string,
): string {
  const date = getGameDate(game, zone);
  const day = formatRelativeDate(date, today);
  if (date === null) return day;
  return `${day} · ${game.kickoffUtc ? formatTime(game.kickoffUtc, zone) : 'Time TBD'}`;
}

/** "vs Harbor FC", or "at Harbor FC" for an away league game. */
export function describeOpponent(
  game: Pick<Game, 'competition' | 'homeTeamId' | 'awayTeamId' | 'homeName' | 'awayName'>,
  teamId: string,
): string {
  const opponentSide = getOpponentSide(game, teamId);
  const preposition = opponentSide === 'home' && game.competition === 'LEAGUE' ? 'at' : 'vs';
  return `${preposition} ${shortenTeamName(game[`${opponentSide}Name`])}`;
}

export function describeMatchup({
  homeName,
  awayName,
}: Pick<Game, 'homeName' | 'awayName'>): string {
  return `${shortenTeamName(homeName)} vs ${shortenTeamName(awayName)}`;
}

/** Returns null for a game that is simply upcoming. */
export function describeStatus(game: Game, now: number, today: string): string | null {
  if (game.status === 'CANCELLED') return 'Cancelled';
  if (game.status === 'POSTPONED') return 'Postponed';
  if (hasResult(game)) return 'Final';
  if (isAwaitingScore(game, now, today)) return 'Awaiting score';
  return game.status === 'LIVE' ? 'Live' : null;
}
