import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import { z } from 'zod';

const FORMAT_VERSION = 1;

export interface LoadResult<Value> {
  value: Value | undefined;
  /** RECOVERED: one copy was damaged and the other was used. DAMAGED: neither could be read. */
  condition: 'INTACT' | 'RECOVERED' | 'DAMAGED';
}

/** Stores what the user created: versioned, in two copies, and apart from the cache. */
export function createDurableValue<Value>(
  storage: Pick<AsyncStorageStatic, 'getItem' | 'setItem'>,
  name: string,
  schema: z.ZodType<Value>,
) {
  const keys = [`cutline/${name}`, `cutline/${name}.backup`];
  const envelopeSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), value: z.unknown() });

  function parseCopy(text: string): Value | undefined {
    try {
      return schema.parse(envelopeSchema.parse(JSON.parse(text)).value);
    } catch {
      return undefined;
    }
  }

  return {
    async load(): Promise<LoadResult<Value>> {
      const texts = (await Promise.all(keys.map((key) => storage.getItem(key)))).filter(
        (text) => text !== null,
      );
      const copies = [...new Set(texts)].map(parseCopy);
      const value = copies.find((copy) => copy !== undefined);
      if (!copies.includes(undefined)) return { value, condition: 'INTACT' };
      if (value !== undefined) return { value, condition: 'RECOVERED' };
      // The next save overwrites both keys, so the unreadable text is kept under a third.
      await storage.setItem(`cutline/${name}.unreadable`, JSON.stringify(texts));
      return { value, condition: 'DAMAGED' };
    },

    async save(value: Value): Promise<void> {
      const text = JSON.stringify({ formatVersion: FORMAT_VERSION, value });
      await Promise.all(keys.map((key) => storage.setItem(key, text)));
    },
  };
}
