// A source is one unit of polling. Sources form a tree: a listing yields child sources, and a
// leaf yields the schedule of one conference or event.
import {
  calendarDateSchema,
  conferenceSchema,
  eventSchema,
  genderSchema,
  idSchema,
} from '@cutline/shared';
import { z } from 'zod';
import {
  athleteOneTournamentSchema,
  mlsNextSeasonSchema,
  organizationSchema,
  type OperatorData,
} from '../operator/schemas';

export const platformSchema = z.enum(['athleteone', 'mlsnext']);
export type Platform = z.infer<typeof platformSchema>;

const locationSchema = z.object({
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  timeZone: z.string(),
});
export type GeoLocation = z.infer<typeof locationSchema>;

/** Locations by the feed's club ID. */
const clubLocationsSchema = z.record(z.string(), locationSchema);
const conferenceIdentitySchema = conferenceSchema.pick({
  leagueId: true,
  season: true,
  gender: true,
  ageGroup: true,
  name: true,
});
const flightSchema = z.object({ eventId: z.int(), divisionId: z.int(), flightId: z.int() });
export type Flight = z.infer<typeof flightSchema>;

function defineSpec<Type extends `${Platform}-${string}`, Shape extends z.ZodRawShape>(
  type: Type,
  shape: Shape,
) {
  return z.object({ type: z.literal(type), id: idSchema, ...shape });
}

const bracketShape = {
  key: idSchema,
  bracketId: z.int(),
  parkedDates: z.array(calendarDateSchema),
};

export const sourceSpecSchema = z.discriminatedUnion('type', [
  defineSpec('athleteone-organization', {
    ...organizationSchema.shape,
    ignoredEventIds: z.array(z.int()),
  }),
  defineSpec('athleteone-region', {
    ...conferenceIdentitySchema.pick({ leagueId: true, season: true }).shape,
    eventId: z.int(),
    clubLocations: clubLocationsSchema,
  }),
  defineSpec('athleteone-conference', {
    flight: flightSchema,
    conference: conferenceIdentitySchema,
    clubLocations: clubLocationsSchema,
  }),
  defineSpec('athleteone-tournament', athleteOneTournamentSchema.shape),
  defineSpec('athleteone-event', {
    flight: flightSchema,
    format: athleteOneTournamentSchema.shape.format,
    event: eventSchema.pick({
      name: true,
      division: true,
      location: true,
      startDate: true,
      endDate: true,
    }),
    gender: genderSchema,
    ageGroup: z.string(),
    hostLocation: locationSchema.nullable(),
  }),
  defineSpec('mlsnext-season', mlsNextSeasonSchema.shape),
  defineSpec('mlsnext-tournament', { key: idSchema }),
  defineSpec('mlsnext-conference', { ...bracketShape, conference: conferenceIdentitySchema }),
  defineSpec('mlsnext-event', { ...bracketShape, name: z.string(), division: z.string() }),
]);
export type SourceSpec = z.infer<typeof sourceSpecSchema>;
export type SpecOf<Type extends SourceSpec['type']> = Extract<SourceSpec, { type: Type }>;

export function getPlatform(spec: SourceSpec): Platform {
  return spec.type.startsWith('mlsnext') ? 'mlsnext' : 'athleteone';
}

export function listLeagueRoots({ feeds: { athleteOne, mlsNext } }: OperatorData): SourceSpec[] {
  const { organizations, ignoredEventIds } = athleteOne;
  return [
    ...organizations.map((entry): SourceSpec => ({
      type: 'athleteone-organization',
      id: `a1-org-${entry.orgId}`,
      ...entry,
      ignoredEventIds,
    })),
    ...mlsNext.map((entry): SourceSpec => ({ type: 'mlsnext-season', id: entry.key, ...entry })),
  ];
}

export function listTournamentRoots({
  tournaments: { athleteOne, mlsNext },
}: OperatorData): SourceSpec[] {
  return [
    ...athleteOne.map((entry): SourceSpec => ({
      type: 'athleteone-tournament',
      id: `a1-tournament-${entry.eventId}`,
      ...entry,
    })),
    ...mlsNext.map(({ key }): SourceSpec => ({ type: 'mlsnext-tournament', id: key, key })),
  ];
}
