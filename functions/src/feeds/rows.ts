// Building blocks for validating and converting the rows of any feed.
import { collapseWhitespace, describeValidationError, type Venue } from '@cutline/shared';
import { z } from 'zod';
import type { GeoLocation } from './sourceSpecs';
import type { FeedGame, SkippedRow } from './types';

export const rowListSchema = z
  .array(z.unknown())
  .nullish()
  .transform((rows) => rows ?? []);

export const textSchema = z.string().max(300).transform(collapseWhitespace);

/** Null for a missing, blank, "TBD" or "TBA" value. */
export const optionalTextSchema = textSchema
  .nullish()
  .transform((text) => (!text || /^tb[ad]$/i.test(text) ? null : text));

export const optionalIdSchema = z
  .int()
  .nullish()
  .transform((id) => (id && id > 0 ? id : null));

export const goalsSchema = z.int().min(0).max(99).nullable().default(null);

/** A broken logo address must not cost the row, so anything but an HTTPS URL becomes null. */
export const crestUrlSchema = z
  .url({ protocol: /^https$/, normalize: true })
  .max(500)
  .nullable()
  .catch(null);

interface RowOptions {
  /** Names the kind of row in the report. */
  label: string;
  idField: string;
  /** Given for game rows, so that the import keeps the stored copy of an invalid one. */
  toGameId?: (feedId: number) => string;
}

/** Returns the valid rows and appends a report of each invalid one to `skipped`. */
export function parseRows<Row>(
  rows: readonly unknown[],
  schema: z.ZodType<Row>,
  skipped: SkippedRow[],
  { label, idField, toGameId }: RowOptions,
): Row[] {
  return rows.flatMap((row, index) => {
    const result = schema.safeParse(row);
    if (result.success) return [result.data];
    const feedId = z.object({ [idField]: z.int() }).safeParse(row).data?.[idField];
    skipped.push({
      row: feedId === undefined ? `${label} at index ${index}` : `${label} ${feedId}`,
      reason: describeValidationError(result.error),
      ...(toGameId && { gameId: feedId === undefined ? null : toGameId(feedId) }),
    });
    return [];
  });
}

export function listInvalidGameIds(skipped: readonly SkippedRow[]): (string | null)[] {
  return skipped.map((row) => row.gameId).filter((gameId) => gameId !== undefined);
}

export function parseResponse<Body>(body: unknown, schema: z.ZodType<Body>, path: string): Body {
  const result = schema.safeParse(body);
  if (!result.success)
    throw new Error(
      `GET ${path} has an unexpected shape: ${describeValidationError(result.error)}`,
    );
  return result.data;
}

export function buildVenue(
  id: string,
  name: string,
  address: string | null,
  location: GeoLocation | null,
): Venue {
  return {
    id,
    name,
    address,
    lat: location?.lat ?? null,
    lon: location?.lon ?? null,
    hasExactCoordinates: false,
    timeZone: location?.timeZone ?? null,
  };
}

type Result = Pick<FeedGame, 'homeScore' | 'awayScore' | 'homeShootout' | 'awayShootout'>;
export const NO_RESULT: Result = {
  homeScore: null,
  awayScore: null,
  homeShootout: null,
  awayShootout: null,
};

/** A game is FINAL only with both scores. A shootout counts only after a draw, and 0–0 means none. */
export function buildResult(
  result: Result,
  statusWithoutScore: FeedGame['status'],
): Result & Pick<FeedGame, 'status'> {
  const { homeScore, awayScore } = result;
  if (homeScore === null || awayScore === null) return { ...NO_RESULT, status: statusWithoutScore };
  const homeShootout = result.homeShootout ?? 0;
  const awayShootout = result.awayShootout ?? 0;
  const hasShootout = homeScore === awayScore && homeShootout !== awayShootout;
  return {
    ...NO_RESULT,
    status: 'FINAL',
    homeScore,
    awayScore,
    ...(hasShootout && { homeShootout, awayShootout }),
  };
}

export type GameContext = Pick<
  FeedGame,
  'competition' | 'conferenceId' | 'eventId' | 'eventName' | 'stage'
>;

export function buildLeagueContext(conferenceId: string): GameContext {
  return { competition: 'LEAGUE', conferenceId, eventId: null, eventName: null, stage: null };
}

export function buildEventContext(eventId: string | null, eventName: string): GameContext {
  return { competition: 'TOURNAMENT', conferenceId: null, eventId, eventName, stage: null };
}
