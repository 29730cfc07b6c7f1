import { standingsSchema } from '@cutline/shared';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { z } from 'zod';
import { createPersister } from '../../lib/cache/persister';
import { useRuntime, type Runtime } from '../../lib/runtime';

const cachedStandingsSchema = standingsSchema.extend({ receivedAt: z.number() });
export type CachedStandings = z.infer<typeof cachedStandingsSchema>;

const persister = createPersister(cachedStandingsSchema, { priorityDays: 21 });

export function buildStandingsQuery({ api, clock }: Runtime, conferenceId: string) {
  return queryOptions({
    queryKey: ['standings', conferenceId],
    queryFn: async (): Promise<CachedStandings> => ({
      ...(await api.getStandings(conferenceId)),
      receivedAt: clock.now(),
    }),
    persister: persister.persisterFn,
  });
}

export function useStandings(conferenceId: string) {
  return useQuery(buildStandingsQuery(useRuntime(), conferenceId));
}
