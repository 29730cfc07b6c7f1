import { z } from 'zod';
import { countSchema, idSchema } from './primitives';

export const leagueCodeSchema = z.enum(['ECNL', 'ECNL_RL', 'PRE_ECNL', 'MLS_NEXT']);
export type LeagueCode = z.infer<typeof leagueCodeSchema>;

export const LEAGUE_NAMES: Record<LeagueCode, string> = {
  ECNL: 'ECNL',
  ECNL_RL: 'ECNL RL',
  PRE_ECNL: 'Pre-ECNL',
  MLS_NEXT: 'MLS NEXT',
};

const leagueSchema = z.object({ id: leagueCodeSchema, name: z.string(), code: leagueCodeSchema });

export const genderSchema = z.enum(['GIRLS', 'BOYS']);
export type Gender = z.infer<typeof genderSchema>;

export const conferenceSchema = z.object({
  id: idSchema,
  leagueId: leagueCodeSchema,
  season: z.string(),
  gender: genderSchema,
  ageGroup: z.string(),
  name: z.string(),
  /** 0 means that the league has not published a number. */
  playoffSpots: countSchema,
  totalRounds: countSchema,
  /** True where the league publishes no table for this conference. */
  isUnofficial: z.boolean(),
});
export type Conference = z.infer<typeof conferenceSchema>;

export const teamSchema = z.object({
  id: idSchema,
  conferenceId: idSchema,
  name: z.string(),
  clubName: z.string(),
  crestUrl: z.string().nullish(),
});
export type Team = z.infer<typeof teamSchema>;

export const catalogSchema = z.object({
  version: z.string(),
  leagues: z.array(leagueSchema),
  conferences: z.array(conferenceSchema),
  /** A team that plays in two conferences has one entry for each. */
  teams: z.array(teamSchema),
});
export type Catalog = z.infer<typeof catalogSchema>;

export function formatAgeGroup({
  gender,
  ageGroup,
}: Pick<Conference, 'gender' | 'ageGroup'>): string {
  return `${gender === 'GIRLS' ? 'Girls' : 'Boys'} ${ageGroup}`;
}

export function describeConference(conference: Conference): string {
  return [LEAGUE_NAMES[conference.leagueId], formatAgeGroup(conference), conference.name].join(
    ' · ',
  );
}
