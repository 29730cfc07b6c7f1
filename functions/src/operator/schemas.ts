import {
  calendarDateSchema,
  genderSchema,
  idSchema,
  leagueCodeSchema,
  timeZoneSchema,
} from '@cutline/shared';
import { z } from 'zod';

const seasonSchema = z.string().regex(/^20\d\d-\d\d$/, 'must look like 2026-27');
const feedIdSchema = z.int().positive();
const spotsByAgeGroupSchema = z.record(z.string().regex(/^U\d+(\/\d+)?$/), z.int().positive());

export const organizationSchema = z.strictObject({
  orgId: feedIdSchema,
  leagueId: leagueCodeSchema,
  gender: genderSchema,
  /** Season names by the feed's season ID. */
  seasons: z.record(z.string().regex(/^\d+$/), seasonSchema),
});

export const mlsNextSeasonSchema = z.strictObject({
  key: idSchema,
  division: z.string().min(1),
  season: seasonSchema,
  /** Dates to which the league moves postponed games. */
  parkedDates: z.array(calendarDateSchema),
});

export const athleteOneTournamentSchema = z.strictObject({
  eventId: feedIdSchema,
  format: z.enum(['showcase', 'playoff']),
});

export const operatorDataSchema = z.strictObject({
  feeds: z.strictObject({
    athleteOne: z.strictObject({
      organizations: z.array(organizationSchema),
      ignoredEventIds: z.array(feedIdSchema),
    }),
    mlsNext: z.array(mlsNextSeasonSchema),
  }),
  tournaments: z.strictObject({
    athleteOne: z.array(athleteOneTournamentSchema),
    mlsNext: z.array(z.strictObject({ key: idSchema })),
  }),
  playoffSpots: z.array(
    z.strictObject({
      leagueId: leagueCodeSchema,
      season: seasonSchema,
      gender: genderSchema,
      conferences: z.array(
        z.strictObject({
          name: z.string().min(1),
          spots: spotsByAgeGroupSchema.optional(),
          spotsPerGroup: spotsByAgeGroupSchema.optional(),
        }),
      ),
    }),
  ),
  venues: z.array(
    z.strictObject({
      name: z.string().min(1),
      timeZone: timeZoneSchema,
      address: z.string().min(1),
      lat: z.number().min(-90).max(90),
      lon: z.number().min(-180).max(180),
    }),
  ),
});
export type OperatorData = z.infer<typeof operatorDataSchema>;
