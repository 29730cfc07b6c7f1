import {
  gamesResponseSchema,
  involvesTeam,
  teamOverviewSchema,
  type GamesResponse,
} from '@cutline/shared';
import {
  hashKey,
  queryOptions,
  useQueries,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { z } from 'zod';
import { createPersister } from '../../lib/cache/persister';
import { useRuntime, type Runtime } from '../../lib/runtime';
import { useFollowedTeamIds } from './follows';

const teamScheduleSchema = gamesResponseSchema
  .pick({ games: true, venues: true, changes: true })
  .extend({
    teamId: z.string(),
    /** Null for a team outside the catalog. */
    overview: teamOverviewSchema.nullable(),
    receivedAt: z.number(),
  });
export type TeamSchedule = z.infer<typeof teamScheduleSchema>;

const persister = createPersister(teamScheduleSchema, { priorityDays: 30 });

function selectTeamSchedule(
  response: GamesResponse,
  teamId: string,
  receivedAt: number,
): TeamSchedule {
  const games = response.games.filter((game) => involvesTeam(game, teamId));
  const gameIds = new Set(games.map((game) => game.id));
  const venueIds = new Set(games.map((game) => game.venueId));
  return {
    teamId,
    overview: response.teams.find(({ team }) => team.id === teamId) ?? null,
    games,
    venues: response.venues.filter((venue) => venueIds.has(venue.id)),
    changes: response.changes.filter((change) => gameIds.has(change.gameId)),
    receivedAt,
  };
}

export function buildTeamScheduleQuery({ api, clock }: Runtime, teamId: string) {
  return queryOptions({
    queryKey: ['teamSchedule', teamId],
    queryFn: async () => selectTeamSchedule(await api.getGames(teamId), teamId, clock.now()),
    persister: persister.persisterFn,
    meta: { probesConnection: true },
  });
}

/** Loads a stored schedule into the query cache as stale data. It makes no request. */
export async function restoreTeamSchedule(runtime: Runtime, teamId: string): Promise<void> {
  const { queryKey } = buildTeamScheduleQuery(runtime, teamId);
  const schedule = await persister.retrieveQuery<TeamSchedule>(hashKey(queryKey));
  runtime.queryClient.setQueryData(queryKey, (current) => current ?? schedule, { updatedAt: 0 });
}

export function useTeamSchedule(teamId: string | null) {
  return useQuery({
    ...buildTeamScheduleQuery(useRuntime(), teamId ?? ''),
    enabled: teamId !== null,
  });
}

/** Combines per-team queries. `data` is undefined until at least one has data, unless there are none. */
export function combineTeamQueries<Data>(results: UseQueryResult<Data>[]) {
  const loaded = results.flatMap(({ data }) => (data === undefined ? [] : [data]));
  const failed = results.filter(({ data, isError }) => data === undefined && isError);
  return {
    data: loaded.length > 0 || results.length === 0 ? loaded : undefined,
    error: failed[0]?.error,
    /** Teams that have neither cached data nor a successful request. */
    failedCount: failed.length,
  };
}

export function useFollowedSchedules() {
  const runtime = useRuntime();
  const teamIds = useFollowedTeamIds();
  const queries = teamIds.map((teamId) => buildTeamScheduleQuery(runtime, teamId));
  return useQueries({ queries, combine: combineTeamQueries<TeamSchedule> });
}
