import { formatAgeGroup } from '@cutline/shared';
import { groupBy, uniq } from 'es-toolkit';
import { findCommonZone, locateCity, locateZip } from '../geocoding';
import type { Flight, GeoLocation, SourceSpec, SpecOf } from '../sourceSpecs';
import type { FeedClient, SourceReading } from '../types';
import { createEndpoints } from './endpoints';
import { buildConferenceName, parseAgeGroup } from './naming';
import type { ClubRow } from './schemas';

function buildFlightId({ eventId, flightId }: Flight): string {
  return `a1-${eventId}-${flightId}`;
}

/** A club in an unknown city still gets a time zone when all other clubs of its state share one. */
function locateClubs(
  clubs: readonly ClubRow[],
  allClubs: readonly ClubRow[],
): Record<string, GeoLocation> {
  const locateClub = ({ city, stateCode }: ClubRow) => locateCity(city, stateCode);
  const entries = clubs.flatMap((club) => {
    const location =
      locateClub(club) ??
      findCommonZone(
        allClubs.filter(({ stateCode }) => stateCode === club.stateCode).map(locateClub),
      );
    return location ? [[club.clubID, location] as const] : [];
  });
  return Object.fromEntries(entries);
}

/** Lists the regions of the newest configured season that the club list contains. */
export async function readOrganization(
  client: FeedClient,
  spec: SpecOf<'athleteone-organization'>,
): Promise<SourceReading> {
  const endpoints = createEndpoints(client);
  const allClubs = await endpoints.fetchClubs(spec.orgId);
  const clubs = allClubs.filter(
    ({ eventID }) => eventID !== null && !spec.ignoredEventIds.includes(eventID),
  );
  const getSeason = (club: ClubRow) => spec.seasons[String(club.orgSeasonID)];

  for (const seasonId of uniq(
    clubs.filter((club) => !getSeason(club)).map((club) => club.orgSeasonID),
  )) {
    endpoints.skipped.push({
      row: `season ${seasonId}`,
      reason: 'orgSeasonID is not listed in functions/data/feeds.json',
    });
  }
  const season =
    clubs
      .flatMap((club) => getSeason(club) ?? [])
      .sort()
      .at(-1) ?? '';
  const clubsByEventId = groupBy(
    clubs.filter((club) => getSeason(club) === season),
    (club) => String(club.eventID),
  );
  const children = Object.entries(clubsByEventId).map(([eventId, regionClubs]): SourceSpec => ({
    type: 'athleteone-region',
    id: `a1-region-${eventId}`,
    eventId: Number(eventId),
    leagueId: spec.leagueId,
    season,
    clubLocations: locateClubs(regionClubs, allClubs),
  }));
  return { content: { kind: 'listing', children }, skipped: endpoints.skipped };
}

export async function readRegion(
  client: FeedClient,
  spec: SpecOf<'athleteone-region'>,
): Promise<SourceReading> {
  const { leagueId, season, clubLocations } = spec;
  const endpoints = createEndpoints(client);
  const { details, flights } = await endpoints.fetchEvent(spec.eventId);
  const children = flights.map(
    ({ flight, gender, divisionName, flightName, hasSiblingFlights }): SourceSpec => ({
      type: 'athleteone-conference',
      id: buildFlightId(flight),
      flight,
      clubLocations,
      conference: {
        leagueId,
        season,
        gender,
        ageGroup: parseAgeGroup(divisionName, Number.parseInt(season, 10) + 1),
        name: buildConferenceName(details.name, hasSiblingFlights ? flightName : null),
      },
    }),
  );
  return {
    content: { kind: 'listing', children, isPartial: endpoints.skipped.length > 0 },
    skipped: endpoints.skipped,
  };
}

export async function readTournament(
  client: FeedClient,
  spec: SpecOf<'athleteone-tournament'>,
): Promise<SourceReading> {
  const endpoints = createEndpoints(client);
  const { details, flights } = await endpoints.fetchEvent(spec.eventId);
  const { name, city, stateCode, eventStartDate, eventEndDate } = details;
  if (!eventStartDate || !eventEndDate)
    throw new Error(`Event ${spec.eventId} has no valid eventStartDate and eventEndDate`);

  const dates = { startDate: eventStartDate.slice(0, 10), endDate: eventEndDate.slice(0, 10) };
  // A season runs from August to July.
  const seasonEndYear =
    Number(eventStartDate.slice(0, 4)) + Number(eventStartDate.slice(5, 7) >= '08');
  const children = flights.map(({ flight, gender, divisionName, flightName }): SourceSpec => {
    const ageGroup = parseAgeGroup(divisionName, seasonEndYear);
    const division = [formatAgeGroup({ gender, ageGroup }), flightName].filter(Boolean).join(' · ');
    return {
      type: 'athleteone-event',
      id: buildFlightId(flight),
      flight,
      format: spec.format,
      gender,
      ageGroup,
      event: {
        name,
        division,
        location: [city, stateCode].filter(Boolean).join(', ') || null,
        ...dates,
      },
      hostLocation: locateZip(details.zip)?.location ?? locateCity(city, stateCode),
    };
  });
  return {
    content: { kind: 'listing', children, isPartial: endpoints.skipped.length > 0 },
    skipped: endpoints.skipped,
  };
}
