import {
  nameDecidedSides,
  findUnresolvableSlot,
  formatAgeGroup,
  fromWallTime,
  hashString,
  normalizeText,
  SIDES,
  toIsoInstant,
  type Catalog,
  type Entrant,
  type Venue,
} from '@cutline/shared';
import { groupBy, omit, uniq, uniqBy } from 'es-toolkit';
import { buildBracketSlots } from '../bracketSlots';
import { assignStages } from '../eventGroups';
import { buildEventContext, buildResult, buildVenue } from '../rows';
import type { EventSchedule, FeedGame } from '../types';
import { parseCells, type EventRow } from './cells';
import { checkRows, checkStructure } from './checks';
import { createEntrantResolver, isKnockoutRow, type ReportProblem } from './entrants';
import { EventFileError, readTable } from './table';

const MAX_GAMES_PER_DIVISION = 400;

function buildDivisionKey({ event, gender, ageGroup, division }: EventRow): string {
  return normalizeText([event, gender, ageGroup, division].join(' '));
}

/** A venue's address and ZIP need to be on only one of its rows. */
function findVenue(row: EventRow, rows: readonly EventRow[]): Venue | null {
  if (row.venue === null) return null;
  const venueRows = rows.filter(({ venue }) => venue?.toLowerCase() === row.venue?.toLowerCase());
  const zip = row.zip ?? venueRows.find((other) => other.zip)?.zip;
  const street = row.address || venueRows.find((other) => other.address)?.address;
  const address =
    [street, street && /\d{5}$/.test(street) ? null : zip?.locality].filter(Boolean).join(', ') ||
    null;
  const id = `file-venue-${hashString(normalizeText(`${row.venue} ${address} ${row.timeZone}`))}`;
  return buildVenue(id, row.venue, address, {
    lat: null,
    lon: null,
    ...zip?.location,
    timeZone: row.timeZone,
  });
}

function buildGame(
  eventId: string,
  row: EventRow,
  home: Entrant | null,
  away: Entrant | null,
  venue: Venue | null,
): FeedGame {
  return {
    id: `${eventId}-${row.game}`,
    ...buildEventContext(eventId, row.event),
    homeTeamId: home?.id ?? null,
    awayTeamId: away?.id ?? null,
    homeName: home?.name ?? (row.home || 'TBD'),
    awayName: away?.name ?? (row.away || 'TBD'),
    homeCrestUrl: null,
    awayCrestUrl: null,
    kickoffUtc:
      row.date && row.time ? toIsoInstant(fromWallTime(row.date, row.time, row.timeZone)) : null,
    localDate: row.date,
    timeZone: row.timeZone,
    venueId: venue?.id ?? null,
    venueName: venue?.name ?? null,
    fieldLabel: row.field,
    ...buildResult(row, row.status),
  };
}

/** A game whose side the results have decided must join that team's schedule. */
function fillDecidedSides(schedule: EventSchedule): FeedGame[] {
  const games = schedule.games.map((game) => ({ ...game, updatedAt: '' }));
  return nameDecidedSides({ ...schedule, games }).map((game) => omit(game, ['updatedAt']));
}

function buildSchedule(
  rows: readonly EventRow[],
  firstRow: EventRow,
  catalog: Catalog,
  reportProblem: ReportProblem,
): EventSchedule {
  const dates = rows.flatMap((row) => row.date ?? []).sort();
  const [startDate = '', endDate = ''] = [dates[0], dates.at(-1)];
  if (dates.length === 0) reportProblem(firstRow, 'no row of this event has a date');
  const id = `file-${startDate.slice(0, 4)}-${hashString(buildDivisionKey(firstRow)).toString(36)}`;
  const getEntrant = createEntrantResolver(id, rows, firstRow, catalog, reportProblem);
  const listEntrants = (selectedRows: readonly EventRow[]) =>
    selectedRows.flatMap((row) => SIDES.flatMap((side) => getEntrant(row, side) ?? []));

  const entries = rows
    .filter((row) => row.game !== null)
    .map((row) => {
      const venue = findVenue(row, rows);
      return {
        row,
        venue,
        game: buildGame(id, row, getEntrant(row, 'home'), getEntrant(row, 'away'), venue),
      };
    });
  const groups = uniq(rows.map((row) => row.group).filter(Boolean))
    .sort()
    .map((name) => ({
      name,
      teamIds: uniq(
        listEntrants(rows.filter((row) => row.group === name)).map((entrant) => entrant.id),
      ),
      publishedPoints: null,
    }));
  const slots = buildBracketSlots(
    id,
    entries
      .filter(({ row }) => isKnockoutRow(row))
      .map(({ row, game }) => ({ game, label: row.game ?? '', round: row.round })),
  );

  return {
    kind: 'event',
    event: {
      id,
      name: firstRow.event,
      division: [formatAgeGroup(firstRow), firstRow.division].filter(Boolean).join(' · '),
      location: rows.find((row) => row.zip)?.zip?.locality.replace(/ \d+$/, '') ?? null,
      startDate,
      endDate,
    },
    entrants: uniqBy(listEntrants(rows), (entrant) => entrant.id),
    groups,
    slots,
    games: assignStages(
      entries.map(({ game }) => game),
      groups,
      slots,
    ),
    venues: uniqBy(
      entries.flatMap(({ venue }) => venue ?? []),
      (venue) => venue.id,
    ),
    invalidGameIds: [],
  };
}

/** Reads an operator's CSV file into one schedule per division. Throws `EventFileError` with every problem. */
export function readEventFile(bytes: Uint8Array, catalog: Catalog): EventSchedule[] {
  const problems: string[] = [];
  const reportProblem: ReportProblem = (row, problem) =>
    problems.push(`Row ${row.rowNumber}: ${problem}.`);

  const schedules = Object.values(groupBy(parseCells(readTable(bytes)), buildDivisionKey)).flatMap(
    (rows) => {
      const [firstRow] = rows;
      if (!firstRow) return [];
      if (rows.length > MAX_GAMES_PER_DIVISION)
        throw new EventFileError([
          `Row ${firstRow.rowNumber}: this division has ${rows.length} rows; the limit is ${MAX_GAMES_PER_DIVISION}.`,
        ]);
      checkRows(rows, reportProblem);
      const draft = buildSchedule(rows, firstRow, catalog, reportProblem);
      const schedule = findUnresolvableSlot(draft)
        ? draft
        : { ...draft, games: fillDecidedSides(draft) };
      checkStructure(rows, schedule, reportProblem);
      return schedule;
    },
  );
  if (problems.length > 0) throw new EventFileError(problems);
  return schedules;
}
