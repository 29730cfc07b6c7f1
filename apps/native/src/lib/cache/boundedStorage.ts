import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import { Mutex } from 'es-toolkit/promise';
import { z } from 'zod';

const KEY_PREFIX = 'cutline/cache/';
const INDEX_KEY = `${KEY_PREFIX}index`;
/** Android cannot read a row above 2 MB, and a character takes up to three bytes. */
export const CHUNK_LENGTH = 500_000;
/** Android's whole AsyncStorage database is 6 MB, and follows must always fit beside the cache. */
export const MAX_TOTAL_LENGTH = 3_500_000;

const indexSchema = z.array(
  z.object({
    key: z.string(),
    length: z.int().min(0).max(MAX_TOTAL_LENGTH),
    retainUntil: z.number(),
  }),
);
type IndexEntry = z.infer<typeof indexSchema>[number];

type KeyValueStorage = Pick<
  AsyncStorageStatic,
  'getItem' | 'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'
>;

function listChunkKeys({ key, length }: IndexEntry): string[] {
  return Array.from(
    { length: Math.ceil(length / CHUNK_LENGTH) },
    (_, index) => `${KEY_PREFIX}${key}#${index}`,
  );
}

/** A size-bounded cache that stores each value in chunks. It touches no key outside `KEY_PREFIX`. */
export function createBoundedStorage(storage: KeyValueStorage) {
  const writeLock = new Mutex();
  let indexPromise: Promise<IndexEntry[]> | undefined;

  function loadIndex(): Promise<IndexEntry[]> {
    indexPromise ??= storage
      .getItem(INDEX_KEY)
      .then((text) => indexSchema.parse(JSON.parse(text ?? '[]')))
      // A corrupt index drops the cache. The next write removes the orphaned chunks.
      .catch(() => []);
    return indexPromise;
  }

  async function replaceEntry(
    key: string,
    added?: { value: string; retainUntil: number },
  ): Promise<void> {
    await writeLock.acquire();
    try {
      const entry = added && { key, length: added.value.length, retainUntil: added.retainUntil };
      const candidates = [
        ...(await loadIndex()).filter((other) => other.key !== key),
        ...(entry ? [entry] : []),
      ];
      const index: IndexEntry[] = [];
      let totalLength = 0;
      for (const candidate of candidates.sort(
        (first, second) => second.retainUntil - first.retainUntil,
      )) {
        if (totalLength + candidate.length > MAX_TOTAL_LENGTH) continue;
        totalLength += candidate.length;
        index.push(candidate);
      }

      const keptKeys = new Set([INDEX_KEY, ...index.flatMap(listChunkKeys)]);
      const evictedKeys = (await storage.getAllKeys()).filter(
        (storedKey) => storedKey.startsWith(KEY_PREFIX) && !keptKeys.has(storedKey),
      );
      if (evictedKeys.length > 0) await storage.multiRemove(evictedKeys);
      const chunkKeys = entry && index.includes(entry) ? listChunkKeys(entry) : [];
      const chunks = chunkKeys.map((chunkKey, chunkIndex): [string, string] => [
        chunkKey,
        added?.value.slice(chunkIndex * CHUNK_LENGTH, (chunkIndex + 1) * CHUNK_LENGTH) ?? '',
      ]);
      await storage.multiSet([...chunks, [INDEX_KEY, JSON.stringify(index)]]);
      indexPromise = Promise.resolve(index);
    } finally {
      writeLock.release();
    }
  }

  return {
    getItem: async (key: string): Promise<string | null> => {
      const entry = (await loadIndex()).find((candidate) => candidate.key === key);
      if (!entry) return null;
      const chunkKeys = listChunkKeys(entry);
      const chunks = new Map(await storage.multiGet(chunkKeys));
      const value = chunkKeys.map((chunkKey) => chunks.get(chunkKey)).join('');
      return value.length === entry.length ? value : null;
    },
    /** When space runs out, the entries with the earliest `retainUntil` are evicted first. */
    setItem: (key: string, value: string, retainUntil: number) =>
      replaceEntry(key, { value, retainUntil }),
    removeItem: (key: string) => replaceEntry(key),
    listKeys: async () => (await loadIndex()).map(({ key }) => key),
  };
}
