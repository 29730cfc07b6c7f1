import { catalogSchema, HOUR_MS, type Catalog } from '@cutline/shared';
import { useQuery } from '@tanstack/react-query';
import { createPersister } from '../../lib/cache/persister';
import { useRuntime } from '../../lib/runtime';

const QUERY_KEY = ['catalog'];

const persister = createPersister(catalogSchema, { priorityDays: 14 });

/** Only Add Team reads the catalog, so the app's start never parses or downloads it. */
export function useCatalog() {
  const { api, queryClient } = useRuntime();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => api.getCatalog(queryClient.getQueryData<Catalog>(QUERY_KEY)),
    persister: persister.persisterFn,
    staleTime: HOUR_MS,
    // `version` already tells whether it changed, without comparing 12,000 teams.
    structuralSharing: false,
  });
}
