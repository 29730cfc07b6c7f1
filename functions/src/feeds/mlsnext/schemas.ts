import { timeZoneSchema } from '@cutline/shared';
import { z } from 'zod';
import {
  crestUrlSchema,
  goalsSchema,
  optionalIdSchema,
  optionalTextSchema,
  rowListSchema,
  textSchema,
} from '../rows';

const instantSchema = z.iso.datetime({ offset: true });

export const seasonFileSchema = z.object({
  version: z.literal(2),
  synced_at: instantSchema,
  competition_season: z.object({
    name: textSchema,
    age_groups: rowListSchema,
    event_locations: rowListSchema,
    organisations: rowListSchema,
    competition_season_stages: rowListSchema,
    events: rowListSchema,
  }),
});

/** The file of a tournament whose schedule is not posted. */
export const unpostedFileSchema = z.object({ events: z.tuple([]), synced_at: instantSchema });

export const namedRowSchema = z.object({
  id: z.int(),
  name: optionalTextSchema,
  logo_url: crestUrlSchema,
});
export type NamedRow = z.infer<typeof namedRowSchema>;

export const stageRowSchema = z.object({
  name: textSchema,
  format: optionalTextSchema,
  competition_brackets: rowListSchema,
  /** Tournaments can nest their brackets under one category per age group. */
  competition_stage_categories: z
    .array(z.object({ age_group_id: optionalIdSchema, competition_brackets: rowListSchema }))
    .nullish(),
});

export const bracketRowSchema = z.object({
  id: z.int().positive(),
  name: textSchema,
  age_group_id: optionalIdSchema,
  standings: rowListSchema,
});

const tableValueSchema = z.union([
  z.number(),
  z
    .string()
    .regex(/^-?\d+(\.\d+)?$/)
    .transform(Number),
]);

export const standingRowSchema = z.object({
  position: z.int().nullish(),
  squad_id: z.int().positive(),
  squad_name: optionalTextSchema,
  organisation_id: optionalIdSchema,
  name: optionalTextSchema,
  /** Null where the league publishes no table. Despite their names, these are ordinary W, D and L. */
  tiebreaker_values: z
    .object({
      matches_played: tableValueSchema,
      points_penalty_shootout: tableValueSchema,
      won_penalty_shootout: tableValueSchema,
      tie_penalty_shootout: tableValueSchema,
      loss_penalty_shootout: tableValueSchema,
    })
    .nullable()
    .catch(null),
});
export type StandingRow = z.infer<typeof standingRowSchema>;

export const gameRowSchema = z
  .object({
    id: z.int().positive(),
    game_key: z.string().max(20).nullable().catch(null),
    start_time: instantSchema.nullable(),
    local_timezone: timeZoneSchema.nullable().catch(null),
    competition_id: optionalIdSchema,
    competition_bracket_id: optionalIdSchema,
    event_location_id: optionalIdSchema,
    completed: z.boolean().nullish(),
    home_squad_id: optionalIdSchema,
    home_squad_name: optionalTextSchema,
    home_organisation_id: optionalIdSchema,
    home_score: goalsSchema,
    home_penalty_shootout_score: goalsSchema,
    away_squad_id: optionalIdSchema,
    away_squad_name: optionalTextSchema,
    away_organisation_id: optionalIdSchema,
    away_score: goalsSchema,
    away_penalty_shootout_score: goalsSchema,
  })
  .refine(
    (row) => row.home_squad_id === null || row.home_squad_id !== row.away_squad_id,
    'home_squad_id equals away_squad_id',
  );
export type GameRow = z.infer<typeof gameRowSchema>;
