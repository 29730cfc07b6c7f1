// A payload is gzipped JSON in one bytes field. Compared with nested maps, it is several times
// smaller, faster to encode, and adds no index entries.
import { gunzipSync, gzipSync } from 'node:zlib';
import { z } from 'zod';

export const bytesSchema = z.custom<Uint8Array>((value) => value instanceof Uint8Array);

export function encodePayload(value: unknown): Uint8Array {
  return gzipSync(JSON.stringify(value));
}

export function decodePayload<Value>(schema: z.ZodType<Value>, payload: Uint8Array): Value {
  return schema.parse(JSON.parse(gunzipSync(payload).toString()));
}
