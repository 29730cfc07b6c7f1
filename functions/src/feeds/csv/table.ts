import { collapseWhitespace, normalizeText } from '@cutline/shared';
import Papa from 'papaparse';

const MAX_FILE_BYTES = 1024 * 1024;
const MAX_ROW_COUNT = 2000;

/** Each column with the normalized headers that name it. */
const COLUMN_HEADERS = {
  event: ['event', 'tournament'],
  gender: ['gender'],
  ageGroup: ['age group', 'age'],
  division: ['division', 'flight'],
  timeZone: ['time zone', 'timezone'],
  game: ['game', 'game number', 'match', 'match number'],
  group: ['group', 'pool'],
  round: ['round'],
  date: ['date'],
  time: ['time', 'kickoff', 'start', 'start time'],
  home: ['home', 'home team'],
  away: ['away', 'away team'],
  homeId: ['home id'],
  awayId: ['away id'],
  homeScore: ['home score'],
  awayScore: ['away score'],
  homeShootout: ['home shootout', 'home penalties'],
  awayShootout: ['away shootout', 'away penalties'],
  status: ['status'],
  venue: ['venue', 'location'],
  field: ['field'],
  address: ['address'],
  zip: ['zip', 'zip code'],
} as const;

export type Column = keyof typeof COLUMN_HEADERS;
const COLUMNS = Object.keys(COLUMN_HEADERS) as Column[];
/** A blank cell in these columns repeats the one above it. */
const INHERITED_COLUMNS: readonly Column[] = ['event', 'gender', 'ageGroup', 'timeZone'];
const REQUIRED_COLUMNS: readonly Column[] = [...INHERITED_COLUMNS, 'game', 'date', 'home', 'away'];

export type TableRow = Record<Column, string> & { rowNumber: number };

export class EventFileError extends Error {
  constructor(readonly problems: readonly string[]) {
    super(problems.join('\n'));
  }
}

export function getColumnName(column: Column): string {
  return COLUMN_HEADERS[column][0];
}

function findColumn(header: string): Column | undefined {
  const removeSpaces = (text: string) => text.replaceAll(' ', '');
  return COLUMNS.find((column) =>
    COLUMN_HEADERS[column].map(removeSpaces).includes(removeSpaces(normalizeText(header))),
  );
}

function isHeaderRow(cells: readonly string[]): boolean {
  return cells.filter(findColumn).length >= 4;
}

function decodeText(bytes: Uint8Array): string {
  if (bytes.length > MAX_FILE_BYTES)
    throw new EventFileError([
      `The file has ${bytes.length} bytes; the limit is ${MAX_FILE_BYTES}.`,
    ]);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new EventFileError(['The file is not UTF-8 text. Save it as "CSV UTF-8".']);
  }
}

/** A title row defeats Papa Parse's delimiter guess, so the delimiter is the one that yields a header row. */
function parseRecords(text: string): string[][] {
  const parsed = [',', ';', '\t']
    .map((delimiter) => Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'), { delimiter }))
    .find(({ data }) => data.some(isHeaderRow));
  if (!parsed)
    throw new EventFileError([
      `No header row found. Expected the columns ${REQUIRED_COLUMNS.map(getColumnName).join(', ')}.`,
    ]);
  if (parsed.errors.length > 0)
    throw new EventFileError(
      parsed.errors.map(({ row = 0, message }) => `Row ${row + 1}: ${message}.`),
    );
  return parsed.data.map((cells) => cells.map(collapseWhitespace));
}

function checkHeaders(headers: readonly string[], rowNumber: number): void {
  const columns = headers.map(findColumn);
  const absentPrefixes = COLUMNS.filter((column) => !columns.includes(column)).flatMap((column) =>
    COLUMN_HEADERS[column].map((name) => name.slice(0, 4)),
  );
  const problems = [
    ...REQUIRED_COLUMNS.filter((column) => !columns.includes(column)).map(
      (column) => `the "${getColumnName(column)}" column is missing`,
    ),
    ...headers
      .filter((_, index) => columns[index] && columns.indexOf(columns[index]) !== index)
      .map((header) => `the "${header}" column appears twice`),
    // Other columns are ignored, but a misspelled header must not drop its column without a message.
    ...headers
      .filter(
        (header, index) =>
          !columns[index] && absentPrefixes.includes(normalizeText(header).slice(0, 4)),
      )
      .map(
        (header) =>
          `unknown column "${header}"; correct it, or start its name with "Notes" to ignore it`,
      ),
  ];
  if (problems.length > 0)
    throw new EventFileError(problems.map((problem) => `Row ${rowNumber}: ${problem}.`));
}

/** Reads the rows below the header. Row numbers are the ones that a spreadsheet shows. */
export function readTable(bytes: Uint8Array): TableRow[] {
  const records = parseRecords(decodeText(bytes));
  const headerIndex = records.findIndex(isHeaderRow);
  const headers = records[headerIndex] ?? [];
  checkHeaders(headers, headerIndex + 1);
  const columns = headers.map(findColumn);

  const rows: TableRow[] = [];
  for (const [index, cells] of records.entries()) {
    if (
      index <= headerIndex ||
      cells.every((cell) => cell === '') ||
      cells.join() === headers.join()
    )
      continue;
    if (rows.length === MAX_ROW_COUNT)
      throw new EventFileError([`The file has more than the limit of ${MAX_ROW_COUNT} rows.`]);
    if (cells.slice(headers.length).some(Boolean))
      throw new EventFileError([
        `Row ${index + 1}: it has more cells than the header. Quote any cell that contains the delimiter.`,
      ]);
    const entries = COLUMNS.map((column) => {
      const cell = cells[columns.indexOf(column)] ?? '';
      return [
        column,
        cell === '' && INHERITED_COLUMNS.includes(column) ? (rows.at(-1)?.[column] ?? '') : cell,
      ];
    });
    const row = {
      ...(Object.fromEntries(entries) as Record<Column, string>),
      rowNumber: index + 1,
    };
    // A division is inherited only along with its event, because a blank division is also valid.
    if (!cells[columns.indexOf('event')]) row.division ||= rows.at(-1)?.division ?? '';
    rows.push(row);
  }
  if (rows.length === 0) throw new EventFileError(['The file has no rows below its header.']);
  return rows;
}
