import { getErrorMessage, HOUR_MS, type Gender } from '@cutline/shared';
import { uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { parseResponse, parseRows, rowListSchema } from '../rows';
import type { Flight } from '../sourceSpecs';
import { FeedHttpError, type FeedClient, type SkippedRow } from '../types';
import { isByeName, toCutlineId } from './naming';
import {
  clubRowSchema,
  divisionListsSchema,
  divisionRowSchema,
  eventDetailsSchema,
  flightRowSchema,
  gameRowSchema,
  tableBlockSchema,
  tableRowSchema,
  teamRowSchema,
} from './schemas';

export interface FlightListing {
  flight: Flight;
  gender: Gender;
  divisionName: string;
  flightName: string | null;
  hasSiblingFlights: boolean;
}

/** Wraps the `Event/*` endpoints for one poll. Invalid rows accumulate in `skipped`. */
export function createEndpoints(client: FeedClient) {
  const skipped: SkippedRow[] = [];

  async function fetchData<Data>(endpoint: string, schema: z.ZodType<Data>, maxAgeMs = 0) {
    const path = `Event/${endpoint}`;
    const { body, isChanged } = await client.fetchJson(path, { maxAgeMs });
    const envelope = parseResponse(
      body,
      z.object({ result: z.literal('success'), data: z.unknown() }),
      path,
    );
    return { data: parseResponse(envelope.data, schema, path), isChanged };
  }

  /** A missing table or entrant list must not hold up the scores. A refusal still stops polling. */
  async function fetchOptionalRows(
    label: string,
    endpoint: string,
    maxAgeMs = 0,
  ): Promise<unknown[]> {
    try {
      return (await fetchData(endpoint, rowListSchema, maxAgeMs)).data;
    } catch (error) {
      if (error instanceof FeedHttpError && error.isRefusal) throw error;
      skipped.push({ row: label, reason: getErrorMessage(error) });
      return [];
    }
  }

  function parseFlights(eventId: number, gender: Gender, rows: unknown[]): FlightListing[] {
    return parseRows(rows, divisionRowSchema, skipped, {
      label: 'division',
      idField: 'divisionID',
    }).flatMap((division) =>
      parseRows(division.flightList, flightRowSchema, skipped, {
        label: 'flight',
        idField: 'flightID',
      }).map((row) => ({
        flight: { eventId, divisionId: division.divisionID, flightId: row.flightID },
        gender,
        divisionName: division.divisionName,
        flightName: row.flightName,
        hasSiblingFlights: division.flightList.length > 1,
      })),
    );
  }

  return {
    skipped,

    async fetchClubs(orgId: number) {
      const { data } = await fetchData(`get-org-club-list-by-orgID/${orgId}`, rowListSchema);
      return parseRows(data, clubRowSchema, skipped, { label: 'club', idField: 'clubID' });
    },

    async fetchEvent(eventId: number) {
      const { data: details } = await fetchData(
        `get-event-details-by-eventID/${eventId}`,
        eventDetailsSchema,
      );
      const { data: lists } = await fetchData(
        `get-event-schedule-or-standings/${eventId}`,
        divisionListsSchema,
      );
      const flights = [
        ...parseFlights(eventId, 'GIRLS', lists.girlsDivAndFlightList),
        ...parseFlights(eventId, 'BOYS', lists.boysDivAndFlightList),
      ];
      return { details, flights };
    },

    async fetchFlight({ eventId, divisionId, flightId }: Flight) {
      const schedule = await fetchData(
        `get-schedules-by-flight/${eventId}/${flightId}/0`,
        rowListSchema,
      );
      const validRows = parseRows(schedule.data, gameRowSchema, skipped, {
        label: 'game',
        idField: 'matchID',
        toGameId: toCutlineId,
      });
      const gameRows = uniqBy(
        validRows.filter(
          (row) => row.isactive !== 0 && !isByeName(row.homeTeam) && !isByeName(row.awayTeam),
        ),
        (row) => row.matchID,
      );

      // The table follows the scores, so an unchanged schedule seldom needs it again.
      const tableMaxAgeMs = schedule.isChanged ? 0 : HOUR_MS;
      const blockRows = await fetchOptionalRows(
        'table',
        `get-standings-by-div-and-flight/${divisionId}/${flightId}/${eventId}`,
        tableMaxAgeMs,
      );
      const blocks = parseRows(blockRows, tableBlockSchema, skipped, {
        label: 'table block',
        idField: 'flightGroupID',
      }).map((block) => ({
        name: block.flightGroupName,
        rows: parseRows(block.teamStandings, tableRowSchema, skipped, {
          label: 'table row',
          idField: 'teamID',
        }).filter((row) => !isByeName(row.name)),
      }));
      return { gameRows, blocks };
    },

    async fetchEntrants({ flightId }: Flight) {
      const rows = await fetchOptionalRows('entrant list', `get-team-list-by-flight/${flightId}`);
      return parseRows(rows, teamRowSchema, skipped, {
        label: 'entrant',
        idField: 'teamID',
      }).filter((row) => !isByeName(row.name));
    },
  };
}
