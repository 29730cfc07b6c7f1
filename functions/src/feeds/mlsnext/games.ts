import { toIsoInstant, toZonedTime, type Venue } from '@cutline/shared';
import { uniqBy } from 'es-toolkit';
import { buildResult, buildVenue, NO_RESULT, type GameContext } from '../rows';
import type { FeedGame } from '../types';
import type { GameRow } from './schemas';
import { toCutlineId, type SeasonFile } from './seasonFile';

/** With the venue "TBD", this local time means that the time is not set. */
const PLACEHOLDER_TIME = '06:00';
/** Used only to date a game whose row has no zone. It is never more than two hours off in the US. */
const FALLBACK_ZONE = 'America/Chicago';

export interface GameConversion {
  file: SeasonFile;
  context: GameContext;
  parkedDates: readonly string[];
  now: number;
}

/** Splits "Riverside Park - Field 4" into a venue and a field label. */
function parseLocation(
  row: GameRow,
  file: SeasonFile,
): { venue: Venue; fieldLabel: string | null } | null {
  const location = file.locations.get(row.event_location_id);
  if (!location?.name) return null;
  const [, name = location.name, fieldLabel = null] =
    /^(.+) - ((?:field|pitch|turf|stadium|#?\d).{0,20})$/i.exec(location.name) ?? [];
  const zone = row.local_timezone ? { lat: null, lon: null, timeZone: row.local_timezone } : null;
  return { venue: buildVenue(toCutlineId(location.id), name, null, zone), fieldLabel };
}

function convertGame(
  row: GameRow,
  { file, context, parkedDates, now }: GameConversion,
): { game: FeedGame; venue: Venue | undefined } {
  const start =
    row.start_time === null
      ? null
      : toZonedTime(row.start_time, row.local_timezone ?? FALLBACK_ZONE);
  const localDate = start?.toISODate() ?? null;
  const isParked = localDate !== null && parkedDates.includes(localDate);
  const location = isParked ? null : parseLocation(row, file);
  const hasKickoff =
    start !== null &&
    !isParked &&
    (location !== null || start.toFormat('HH:mm') !== PLACEHOLDER_TIME);
  // `completed` is also true on some future games, which the league's own table ignores.
  const isPlayed = row.completed && start !== null && start.toMillis() <= now;
  const scores = {
    homeScore: row.home_score,
    awayScore: row.away_score,
    homeShootout: row.home_penalty_shootout_score,
    awayShootout: row.away_penalty_shootout_score,
  };
  const home = file.teamsBySquadId.get(row.home_squad_id);
  const away = file.teamsBySquadId.get(row.away_squad_id);

  const game = {
    id: toCutlineId(row.id),
    ...context,
    homeTeamId: home?.id ?? null,
    awayTeamId: away?.id ?? null,
    homeName: home?.name ?? 'TBD',
    awayName: away?.name ?? 'TBD',
    homeCrestUrl: home?.crestUrl ?? null,
    awayCrestUrl: away?.crestUrl ?? null,
    kickoffUtc: hasKickoff ? toIsoInstant(start.toMillis()) : null,
    localDate: isParked ? null : localDate,
    timeZone: row.local_timezone,
    venueId: location?.venue.id ?? null,
    venueName: location?.venue.name ?? null,
    fieldLabel: location?.fieldLabel ?? null,
    ...buildResult(isPlayed ? scores : NO_RESULT, isParked ? 'POSTPONED' : 'SCHEDULED'),
  };
  return { game, venue: location?.venue };
}

export function convertGames(
  rows: readonly GameRow[],
  conversion: GameConversion,
): { games: FeedGame[]; venues: Venue[] } {
  const converted = uniqBy(rows, (row) => row.id).map((row) => convertGame(row, conversion));
  return {
    games: converted.map(({ game }) => game),
    venues: uniqBy(
      converted.flatMap(({ venue }) => venue ?? []),
      (venue) => venue.id,
    ),
  };
}
