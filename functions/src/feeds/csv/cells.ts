import { timeZoneSchema, type Gender } from '@cutline/shared';
import { DateTime } from 'luxon';
import { z } from 'zod';
import { locateZip } from '../geocoding';
import { EventFileError, getColumnName, type Column, type TableRow } from './table';

const US_DATE_FORMATS = ['M/d/yyyy', 'M/d/yy', 'M-d-yyyy'];
const DAY_FIRST_FORMATS = ['d/M/yyyy', 'd/M/yy', 'd-M-yyyy'];
const UNAMBIGUOUS_DATE_FORMATS = [
  'yyyy-M-d',
  'yyyy/M/d',
  'LLL d, yyyy',
  'LLLL d, yyyy',
  'd-LLL-yy',
  'd-LLL-yyyy',
  'd LLL yyyy',
  'cccc, LLLL d, yyyy',
];
const TIME_FORMATS = ['H:mm', 'H:mm:ss', 'h:mma', 'h:mm:ssa', 'ha'];

export function isUnset(text: string): boolean {
  return /^(?:tb[ad]|-|)$/i.test(text);
}

function parseDateTime(text: string, formats: readonly string[]): DateTime | undefined {
  return formats
    .map((format) => DateTime.fromFormat(text, format, { zone: 'utc', locale: 'en-US' }))
    .find((parsed) => parsed.isValid);
}

function parseDate(text: string, numericFormats: readonly string[]): string | undefined {
  // Spreadsheets can append midnight to a date.
  const dateText = text.replace(/[T ](?:0?0:00(?::00)?|12:00(?::00)? AM)$/, '');
  return parseDateTime(dateText, [...UNAMBIGUOUS_DATE_FORMATS, ...numericFormats])?.toFormat(
    'yyyy-MM-dd',
  );
}

/** Builds the schema of a cell. `parse` returns undefined for text that it cannot read. */
function defineCell<Value>(expectation: string, parse: (text: string) => Value | undefined) {
  return z.string().transform((text, context) => {
    const value = parse(text);
    if (value !== undefined) return value;
    context.addIssue(`is "${text}"; expected ${expectation}`);
    return z.NEVER;
  });
}

function defineOptionalCell<Value>(
  expectation: string,
  parse: (text: string) => Value | undefined,
) {
  return defineCell(expectation, (text) => (isUnset(text) ? null : parse(text)));
}

function parseGender(text: string): Gender | undefined {
  if (/^(?:girls?|g|female|f)$/i.test(text)) return 'GIRLS';
  return /^(?:boys?|b|male|m)$/i.test(text) ? 'BOYS' : undefined;
}

function parseStatus(text: string) {
  if (/^cancell?ed$/i.test(text)) return 'CANCELLED';
  if (/^postponed$/i.test(text)) return 'POSTPONED';
  return /^(?:scheduled|final|)$/i.test(text) ? 'SCHEDULED' : undefined;
}

const textCell = z.string().max(200, 'has more than 200 characters');
const goalsCell = defineOptionalCell('a whole number from 0 to 99', (text) =>
  /^\d{1,2}(?:[.,]0+)?$/.test(text) ? Number.parseInt(text, 10) : undefined,
);

const eventRowSchema = z.object({
  rowNumber: z.number(),
  event: textCell.min(1, 'is blank'),
  gender: defineCell('Girls or Boys', parseGender),
  ageGroup: defineCell('an age group such as U15', (text) =>
    /^U[- ]?(\d{1,2}(?:\/\d\d)?)$/i.exec(text)?.[1]?.replace(/^/, 'U'),
  ),
  division: textCell,
  timeZone: defineCell('an IANA zone such as America/Chicago', (text) =>
    text.includes('/') ? timeZoneSchema.safeParse(text).data : undefined,
  ),
  game: defineOptionalCell('a number or short code such as 12 or QF1', (text) =>
    /^#?([a-z0-9]{1,12})(?:[.,]0)?$/i.exec(text)?.[1]?.toUpperCase(),
  ),
  group: textCell.transform((name) =>
    /^(?:group )?\w{1,2}$/i.test(name)
      ? `Group ${name.replace(/^group /i, '').toUpperCase()}`
      : name,
  ),
  round: textCell,
  date: defineOptionalCell('a date such as 2027-03-13 or 3/13/2027', (text) =>
    parseDate(text, US_DATE_FORMATS),
  ),
  time: defineOptionalCell('a time such as 9:30 AM or 14:30', (text) =>
    parseDateTime(text.replace(/[ .]/g, ''), TIME_FORMATS)?.toFormat('HH:mm'),
  ),
  home: textCell,
  away: textCell,
  homeId: textCell,
  awayId: textCell,
  homeScore: goalsCell,
  awayScore: goalsCell,
  homeShootout: goalsCell,
  awayShootout: goalsCell,
  status: defineCell('Cancelled, Postponed or a blank', parseStatus),
  venue: textCell.transform((text) => (isUnset(text) ? null : text)),
  field: textCell.transform((text) =>
    isUnset(text) ? null : text.replace(/^(?=\d+[a-z]?$)/i, 'Field '),
  ),
  address: textCell,
  zip: defineOptionalCell(
    'a US ZIP code',
    (text) => locateZip(text.replace(/\.0$/, '')) ?? undefined,
  ),
});
export type EventRow = z.infer<typeof eventRowSchema>;

/** Numeric dates are month first. They are ambiguous when day first would make a shorter event. */
function findAmbiguousDates(rows: readonly TableRow[]): string[] {
  const datedRows = rows.filter((row) => !isUnset(row.date));
  const measureSpan = (formats: readonly string[]) => {
    const times = datedRows.map((row) => Date.parse(parseDate(row.date, formats) ?? ''));
    return Math.max(...times) - Math.min(...times);
  };
  const row = datedRows.find(
    ({ date }) => parseDate(date, US_DATE_FORMATS) !== parseDate(date, DAY_FIRST_FORMATS),
  );
  const isAmbiguous = row && measureSpan(DAY_FIRST_FORMATS) < measureSpan(US_DATE_FORMATS);
  return isAmbiguous
    ? [`Row ${row.rowNumber}: date "${row.date}" may be day first. Write dates as YYYY-MM-DD.`]
    : [];
}

/** "3:00" usually means the afternoon. "7:00" is clear only in a file that uses 24-hour times. */
function findAmbiguousTimes(rows: readonly TableRow[]): string[] {
  const uses24HourTimes = rows.some(({ time }) => /^(?:0\d|1[3-9]|2\d):/.test(time));
  const ambiguousTime = uses24HourTimes ? /^[1-5]:\d\d(?::\d\d)?$/ : /^[1-7]:\d\d(?::\d\d)?$/;
  return rows
    .filter(({ time }) => ambiguousTime.test(time))
    .map(({ rowNumber, time }) => `Row ${rowNumber}: time "${time}" needs AM or PM.`);
}

export function parseCells(rows: readonly TableRow[]): EventRow[] {
  const problems = [...findAmbiguousDates(rows), ...findAmbiguousTimes(rows)];
  const parsedRows = rows.flatMap((row) => {
    const { data, error } = eventRowSchema.safeParse(row);
    for (const { path, message } of error?.issues ?? [])
      problems.push(`Row ${row.rowNumber}: ${getColumnName(path[0] as Column)} ${message}.`);
    return data ?? [];
  });
  if (problems.length > 0) throw new EventFileError(problems);
  return parsedRows;
}
