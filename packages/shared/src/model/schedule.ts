import { z } from 'zod';
import { conferenceSchema, teamSchema } from './catalog';
import { gameChangeSchema, gameSchema, venueSchema } from './game';
import { countSchema, idSchema, instantSchema } from './primitives';
import { standingRowSchema } from './standings';

export const teamOverviewSchema = z.object({
  team: teamSchema,
  conference: conferenceSchema,
  /** Further conferences whose tables the team is in. */
  otherConferences: z.array(conferenceSchema),
  standing: standingRowSchema,
  leagueRank: countSchema,
  isSeasonEnded: z.boolean(),
  checkedAt: instantSchema.nullable(),
});
export type TeamOverview = z.infer<typeof teamOverviewSchema>;

export const gamesResponseSchema = z.object({
  teams: z.array(teamOverviewSchema),
  /** Requested IDs that were never in the catalog. */
  unknownTeamIds: z.array(idSchema),
  games: z.array(gameSchema),
  venues: z.array(venueSchema),
  changes: z.array(gameChangeSchema),
});
export type GamesResponse = z.infer<typeof gamesResponseSchema>;
