import { z } from 'zod';
import { LIMITS } from './limits';
import { countSchema, idSchema, instantSchema } from './primitives';
import { teamOverviewSchema } from './schedule';

export const shareRequestSchema = z.strictObject({
  teamIds: z.array(idSchema).min(1).max(LIMITS.teamsPerShareLink),
});

export const shareLinkSchema = z.object({
  code: z.string(),
  url: z.string(),
  teamIds: z.array(idSchema),
  createdAt: instantSchema,
});
export type ShareLink = z.infer<typeof shareLinkSchema>;

export const shareLinkListSchema = z.object({ links: z.array(shareLinkSchema) });

export const sharedTeamsSchema = z.object({
  teams: z.array(teamOverviewSchema),
  /** Teams of the link that have left the catalog. */
  skippedCount: countSchema,
});
export type SharedTeams = z.infer<typeof sharedTeamsSchema>;

export const INVALID_LINK_MESSAGE = 'This link is no longer valid.';
