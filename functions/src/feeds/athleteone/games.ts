import { fromWallTime, hashString, toIsoInstant, type Venue } from '@cutline/shared';
import { groupBy, mapValues, maxBy } from 'es-toolkit';
import { locateZip } from '../geocoding';
import { buildResult, buildVenue, NO_RESULT, type GameContext } from '../rows';
import type { GeoLocation } from '../sourceSpecs';
import type { FeedGame } from '../types';
import { toCutlineId } from './naming';
import type { GameRow } from './schemas';
import { getTeamRow } from './teams';

export interface GameConversion {
  getContext: (row: GameRow) => GameContext;
  getTeamId: (feedTeamId: number) => string;
  /** Locates a game whose site has no usable ZIP. */
  locateHost: (row: GameRow) => GeoLocation | null;
}

function getVenueId({ complex, complexID, homeTeamClubID }: GameRow): string {
  return complexID
    ? toCutlineId(complexID)
    : `a1-site-${hashString(`${complex}|${homeTeamClubID}`)}`;
}

/** Builds a venue from all rows at it. Without a ZIP, it is located at its most frequent host. */
function buildVenueFromRows(
  id: string,
  rows: readonly GameRow[],
  { locateHost }: GameConversion,
): Venue {
  const zip = rows.map((row) => locateZip(row.zip)).find(Boolean);
  const rowsByHost = Object.values(groupBy(rows, (row) => row.homeTeamClubID ?? 0));
  const hostRow = maxBy(rowsByHost, (hostRows) => hostRows.length)?.[0];
  return buildVenue(
    id,
    hostRow?.complex ?? '',
    zip?.locality ?? null,
    zip?.location ?? (hostRow ? locateHost(hostRow) : null),
  );
}

/** The feed writes an unset date as 0001-01-01 or 2050-12-31. */
function parseDate({ gameDate }: GameRow): string | null {
  return gameDate && gameDate > '2000' && gameDate < '2050' ? gameDate.slice(0, 10) : null;
}

/** The feed writes an unset time as midnight. */
function parseTime({ gameDate, gameTimeText }: GameRow): string | null {
  const time = gameDate?.slice(11, 16) ?? '00:00';
  return time === '00:00' || /tb[ad]/i.test(gameTimeText ?? '') ? null : time;
}

/** The feed can list an unscheduled return leg on the first leg's date, with no time or site. */
function isUnscheduledReturnLeg(row: GameRow, rows: readonly GameRow[]): boolean {
  const isUnscheduled = (candidate: GameRow) =>
    !parseTime(candidate) && !candidate.complex && candidate.hometeamscore === null;
  return (
    isUnscheduled(row) &&
    rows.some(
      (other) =>
        other.hometeamID === row.awayteamID &&
        other.awayteamID === row.hometeamID &&
        other.hometeamID !== null &&
        parseDate(other) === parseDate(row) &&
        (!isUnscheduled(other) || other.matchID < row.matchID),
    )
  );
}

function parseResult(row: GameRow) {
  const statusText = `${row.status} ${row.flagText}`;
  if (/cancel/i.test(statusText)) return buildResult(NO_RESULT, 'CANCELLED');
  const scores = {
    homeScore: row.hometeamscore,
    awayScore: row.awayteamscore,
    homeShootout: row.hometeamPKscore,
    awayShootout: row.awayteamPKscore,
  };
  return buildResult(scores, /postpone/i.test(statusText) ? 'POSTPONED' : 'SCHEDULED');
}

export function convertGames(
  rows: readonly GameRow[],
  conversion: GameConversion,
): { games: FeedGame[]; venues: Venue[] } {
  const rowsByVenueId = groupBy(
    rows.filter((row) => row.complex),
    getVenueId,
  );
  const venuesById = mapValues(rowsByVenueId, (venueRows, id) =>
    buildVenueFromRows(id, venueRows, conversion),
  );

  const games = rows.map((row): FeedGame => {
    const venue = row.complex ? venuesById[getVenueId(row)] : undefined;
    // Times are the wall clock at the field. Without a zone the time stays TBD instead of guessed.
    const timeZone = venue?.timeZone ?? conversion.locateHost(row)?.timeZone ?? null;
    const localDate = isUnscheduledReturnLeg(row, rows) ? null : parseDate(row);
    const time = parseTime(row);
    const home = getTeamRow(row, 'home');
    const away = getTeamRow(row, 'away');
    return {
      id: toCutlineId(row.matchID),
      ...conversion.getContext(row),
      homeTeamId: home && conversion.getTeamId(home.teamID),
      awayTeamId: away && conversion.getTeamId(away.teamID),
      homeName: row.homeTeam ?? 'TBD',
      awayName: row.awayTeam ?? 'TBD',
      homeCrestUrl: home?.clublogo ?? null,
      awayCrestUrl: away?.clublogo ?? null,
      kickoffUtc:
        localDate && time && timeZone
          ? toIsoInstant(fromWallTime(localDate, time, timeZone))
          : null,
      localDate,
      timeZone,
      venueId: venue?.id ?? null,
      venueName: venue?.name ?? null,
      fieldLabel: row.venue,
      ...parseResult(row),
    };
  });
  return { games, venues: Object.values(venuesById) };
}
