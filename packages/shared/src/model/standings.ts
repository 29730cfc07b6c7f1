import { z } from 'zod';
import { conferenceSchema, teamSchema } from './catalog';
import { gameSchema } from './game';
import { countSchema, idSchema, instantSchema } from './primitives';

export const standingRowSchema = z.object({
  conferenceId: idSchema,
  teamId: idSchema,
  played: countSchema,
  won: countSchema,
  drawn: countSchema,
  lost: countSchema,
  goalsFor: countSchema,
  goalsAgainst: countSchema,
  points: countSchema,
  rank: countSchema,
  maxPoints: countSchema,
  pctFirst: z.number(),
  pctPlayoff: z.number(),
  clinchedFirst: z.boolean(),
  eliminatedFirst: z.boolean(),
  clinchedPlayoff: z.boolean(),
  eliminatedPlayoff: z.boolean(),
  computedAt: instantSchema,
});
export type StandingRow = z.infer<typeof standingRowSchema>;

/** A conference has hundreds of games, so its table carries only what Predict needs of each. */
export const conferenceGameSchema = gameSchema.pick({
  id: true,
  competition: true,
  status: true,
  homeTeamId: true,
  awayTeamId: true,
  homeName: true,
  awayName: true,
  homeScore: true,
  awayScore: true,
  kickoffUtc: true,
  localDate: true,
});
export type ConferenceGame = z.infer<typeof conferenceGameSchema>;

export const standingsSchema = z.object({
  conference: conferenceSchema,
  teams: z.array(teamSchema),
  rows: z.array(standingRowSchema),
  /** Team IDs in the order that the league ranks them. */
  leagueOrder: z.array(idSchema),
  games: z.array(conferenceGameSchema),
  checkedAt: instantSchema.nullable(),
});
export type Standings = z.infer<typeof standingsSchema>;
