import {
  buildMapUrl,
  describeMatchup,
  formatScore,
  formatShootout,
  GAME_DURATION_MS,
  hasResult,
  isCalledOff,
  joinFieldNames,
  involvesTeam,
  describeConference,
  type Game,
} from '@cutline/shared';
import createCalendar, { ICalEventStatus, type ICalEventData } from 'ical-generator';
import { mergeGameLists, type TeamSchedule } from '../league/teamSchedule';

const REFRESH_INTERVAL_SECONDS = 3600;
const STATUS_PREFIXES: Partial<Record<Game['status'], string>> = {
  CANCELLED: 'Cancelled: ',
  POSTPONED: 'Postponed: ',
};

function buildTiming(
  { kickoffUtc }: Game,
  localDate: string,
): Pick<ICalEventData, 'start' | 'end' | 'allDay'> {
  if (!kickoffUtc) return { start: new Date(localDate), allDay: true };
  return { start: new Date(kickoffUtc), end: new Date(Date.parse(kickoffUtc) + GAME_DURATION_MS) };
}

/** A game with no date is left out until it has one. */
export function buildCalendar(name: string, schedules: readonly TeamSchedule[]): string {
  const { games, venues } = mergeGameLists(schedules);
  const calendar = createCalendar({
    name,
    prodId: { company: 'Cutline', product: 'Games' },
    ttl: REFRESH_INTERVAL_SECONDS,
  });

  for (const game of games) {
    const conference = schedules.find(({ teamId }) => involvesTeam(game, teamId))?.overview
      .conference;
    if (game.localDate === null || !conference) continue;
    const venue = venues.find(({ id }) => id === game.venueId);
    const details = [
      conference.ageGroup,
      game.kickoffUtc === null && !hasResult(game) && 'time TBD',
    ]
      .filter(Boolean)
      .join(', ');
    calendar.createEvent({
      id: `${game.id}@cutline`,
      // Calendar apps apply an update only when its sequence number is higher.
      sequence: Math.floor(Date.parse(game.updatedAt) / 60_000),
      stamp: new Date(game.updatedAt),
      ...buildTiming(game, game.localDate),
      summary: `${STATUS_PREFIXES[game.status] ?? ''}${describeMatchup(game)} (${details})`,
      status: isCalledOff(game) ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
      location: [joinFieldNames(game), venue?.address].filter(Boolean).join(', ') || null,
      description: [
        game.eventName ?? describeConference(conference),
        hasResult(game) && `Final: ${formatScore(game)}`,
        formatShootout(game),
        venue && buildMapUrl(venue, 'web'),
      ]
        .filter(Boolean)
        .join('\n'),
    });
  }
  return calendar.toString();
}
