import { DAY_MS } from '@cutline/shared';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  experimental_createQueryPersister,
  type PersistedQuery,
} from '@tanstack/query-persist-client-core';
import type { QueryClient } from '@tanstack/react-query';
import type { z } from 'zod';
import { createBoundedStorage } from './boundedStorage';

const CACHE_FORMAT_VERSION = '1';

/** The first element of the key of every query that holds an account's data. */
export const ACCOUNT_QUERY_KEY = 'account';

const cacheStorage = createBoundedStorage(AsyncStorage);

interface PersisterOptions {
  /** An entry is evicted as if it had been written this many days later. */
  priorityDays?: number;
  maxAgeMs?: number;
}

/** Persists each query separately, so a screen restores only what it shows. Invalid data is dropped. */
export function createPersister(
  schema: z.ZodType,
  { priorityDays = 0, maxAgeMs = Infinity }: PersisterOptions = {},
) {
  return experimental_createQueryPersister({
    prefix: 'query',
    buster: CACHE_FORMAT_VERSION,
    maxAge: maxAgeMs,
    refetchOnRestore: 'always',
    storage: {
      ...cacheStorage,
      setItem: (key, value) => cacheStorage.setItem(key, value, Date.now() + priorityDays * DAY_MS),
    },
    deserialize(text: string) {
      const query = JSON.parse(text) as PersistedQuery;
      return { ...query, state: { ...query.state, data: schema.parse(query.state.data) } };
    },
  });
}

export async function clearAccountCache(queryClient: QueryClient): Promise<void> {
  await queryClient.cancelQueries({ queryKey: [ACCOUNT_QUERY_KEY] });
  queryClient.removeQueries({ queryKey: [ACCOUNT_QUERY_KEY] });
  const accountKeys = (await cacheStorage.listKeys()).filter((key) =>
    key.startsWith(`query-["${ACCOUNT_QUERY_KEY}"`),
  );
  await Promise.all(accountKeys.map(cacheStorage.removeItem));
}
