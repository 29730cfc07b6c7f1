import { z } from 'zod';
import {
  crestUrlSchema,
  goalsSchema,
  optionalIdSchema,
  optionalTextSchema,
  rowListSchema,
  textSchema,
} from '../rows';

const wallDateTimeSchema = z.iso.datetime({ local: true });
const zipSchema = z.union([z.string(), z.number()]).transform(String).nullable().catch(null);

export const clubRowSchema = z.object({
  clubID: z.int(),
  city: optionalTextSchema,
  stateCode: optionalTextSchema,
  eventID: optionalIdSchema,
  orgSeasonID: optionalIdSchema,
});
export type ClubRow = z.infer<typeof clubRowSchema>;

export const eventDetailsSchema = z.object({
  name: textSchema,
  city: optionalTextSchema,
  stateCode: optionalTextSchema,
  zip: zipSchema,
  eventStartDate: wallDateTimeSchema.nullable().catch(null),
  eventEndDate: wallDateTimeSchema.nullable().catch(null),
});

export const divisionListsSchema = z.object({
  girlsDivAndFlightList: rowListSchema,
  boysDivAndFlightList: rowListSchema,
});
export const divisionRowSchema = z.object({
  divisionID: z.int(),
  divisionName: textSchema,
  flightList: rowListSchema,
});
export const flightRowSchema = z.object({
  flightID: z.int().positive(),
  flightName: optionalTextSchema,
});

export const gameRowSchema = z
  .object({
    matchID: z.int().positive(),
    gamenumber: optionalIdSchema,
    gameDate: wallDateTimeSchema.nullable(),
    gameTimeText: z.string().nullish(),
    complexID: optionalIdSchema,
    complex: optionalTextSchema,
    zip: zipSchema,
    venue: optionalTextSchema,
    type: optionalTextSchema,
    status: optionalTextSchema,
    flagText: optionalTextSchema,
    isactive: z.int().nullish(),
    friendly: z.int().nullish(),
    hometeamID: optionalIdSchema,
    homeTeam: optionalTextSchema,
    homeTeamClubID: optionalIdSchema,
    homeTeamClub: optionalTextSchema,
    homeClubLogo: crestUrlSchema,
    hometeamscore: goalsSchema,
    hometeamPKscore: goalsSchema,
    awayteamID: optionalIdSchema,
    awayTeam: optionalTextSchema,
    awayTeamClubID: optionalIdSchema,
    awayTeamClub: optionalTextSchema,
    awayClubLogo: crestUrlSchema,
    awayteamscore: goalsSchema,
    awayteamPKscore: goalsSchema,
  })
  .refine(
    (row) => row.hometeamID === null || row.hometeamID !== row.awayteamID,
    'hometeamID equals awayteamID',
  );
export type GameRow = z.infer<typeof gameRowSchema>;

export const tableBlockSchema = z.object({
  flightGroupName: optionalTextSchema,
  teamStandings: rowListSchema,
});

/** Fields that are not listed, such as `headCoach`, are dropped here and never stored. */
export const teamRowSchema = z.object({
  teamID: z.int().positive(),
  name: textSchema,
  clubID: optionalIdSchema,
  clubName: optionalTextSchema,
  clublogo: crestUrlSchema,
});
export type TeamRow = z.infer<typeof teamRowSchema>;

export const tableRowSchema = teamRowSchema.extend({
  gp: z.int(),
  wins: z.int(),
  draws: z.int(),
  losses: z.int(),
  goalsfor: z.int(),
  goalsagainst: z.int(),
  standingpoints: z.number(),
});
export type TableRow = z.infer<typeof tableRowSchema>;
