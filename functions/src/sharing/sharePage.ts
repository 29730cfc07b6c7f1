import {
  describeConference,
  describeField,
  describeOpponent,
  findNextGame,
  formatCount,
  formatDate,
  formatTimeWithZone,
  shortenTeamName,
  toCalendarDate,
} from '@cutline/shared';
import type { Page } from '../api/page';
import type { TeamSchedule } from '../league/teamSchedule';

/** The reader's zone is unknown, so times are given in the field's and name it. */
function describeNextGame({ teamId, games }: TeamSchedule, now: number): string[] {
  const game = findNextGame(games, now, toCalendarDate(now, games[0]?.timeZone ?? 'utc'));
  if (!game) return ['No upcoming games'];
  const date = game.localDate ? formatDate(game.localDate) : 'Date TBD';
  const time = game.kickoffUtc
    ? formatTimeWithZone(game.kickoffUtc, game.timeZone ?? 'utc')
    : 'time TBD';
  return [`Next: ${date}, ${time} ${describeOpponent(game, teamId)}`, describeField(game)];
}

export function buildSharePage(
  code: string,
  schedules: readonly TeamSchedule[],
  skippedCount: number,
  now: number,
): Page {
  const cards = schedules.map((schedule) => ({
    heading: shortenTeamName(schedule.overview.team.name),
    lines: [describeConference(schedule.overview.conference), ...describeNextGame(schedule, now)],
  }));
  const names = [...new Set(cards.map(({ heading }) => heading))].join(', ');
  const skippedNote =
    skippedCount > 0 ? ` Skipped ${formatCount(skippedCount, 'team')} no longer listed.` : '';
  if (cards.length === 0)
    return {
      title: 'These teams are no longer listed',
      description: 'Find this season’s teams in Cutline.',
    };
  return {
    title: `Follow ${cards.length === 1 ? names : formatCount(cards.length, 'team')}`,
    description: `Standings, games and alerts for ${names}.${skippedNote}`,
    cards,
    appPath: `s/${code}`,
  };
}
