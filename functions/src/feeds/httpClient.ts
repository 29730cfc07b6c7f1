import { LRUCache } from 'lru-cache';
import pThrottle from 'p-throttle';
import { computeDigest } from '../store/digest';
import { FeedHttpError, type FeedClient } from './types';

const CACHE_SIZE_CHARACTERS = 128 * 1024 * 1024;

export interface FeedClientOptions {
  baseUrl: string;
  /** Identifies the operator to the league in the User-Agent header. */
  contact: string;
  requestSpacingMs: number;
  timeoutMs?: number;
}

interface CachedResponse {
  body: unknown;
  digest: string;
  size: number;
  conditionalHeaders: Record<string, string>;
  fetchedAt: number;
}

export function parseFeedJson(text: string, path: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    const content = text.trimStart().startsWith('<') ? 'an HTML page' : 'invalid JSON';
    throw new Error(`GET ${path} returned ${content}`, { cause });
  }
}

function getConditionalHeaders({ headers }: Response): Record<string, string> {
  const etag = headers.get('etag');
  const lastModified = headers.get('last-modified');
  // Without a Cache-Control header, fetch adds `no-cache`, and many servers then never send 304.
  return {
    'Cache-Control': 'max-age=0',
    ...(etag && { 'If-None-Match': etag }),
    ...(lastModified && { 'If-Modified-Since': lastModified }),
  };
}

export function createFeedClient({
  baseUrl,
  contact,
  requestSpacingMs,
  timeoutMs = 30_000,
}: FeedClientOptions): FeedClient {
  const cache = new LRUCache<string, CachedResponse>({
    maxSize: CACHE_SIZE_CHARACTERS,
    sizeCalculation: ({ size }) => size,
  });
  const throttle = pThrottle({ limit: 1, interval: requestSpacingMs });
  const sendRequest = throttle((path: string, conditionalHeaders?: Record<string, string>) =>
    fetch(`${baseUrl}/${path}`, {
      headers: {
        'User-Agent': `Cutline/1.0 (+${contact})`,
        Accept: 'application/json',
        ...conditionalHeaders,
      },
      signal: AbortSignal.timeout(timeoutMs),
    }),
  );

  return {
    async fetchJson(path, { maxAgeMs } = { maxAgeMs: 0 }) {
      const cached = cache.get(path);
      if (cached && Date.now() - cached.fetchedAt < maxAgeMs)
        return { body: cached.body, isChanged: false };
      // If this request fails, the next one must not be answered from the outdated entry.
      cache.delete(path);

      const response = await sendRequest(path, cached?.conditionalHeaders);
      const text = await response.text();
      if (response.status === 304 && cached) {
        cache.set(path, { ...cached, fetchedAt: Date.now() });
        return { body: cached.body, isChanged: false };
      }
      if (!response.ok)
        throw new FeedHttpError(
          response.status,
          path,
          Number(response.headers.get('retry-after')) * 1000 || 0,
        );

      const body = parseFeedJson(text, path);
      const digest = computeDigest(text);
      cache.set(path, {
        body,
        digest,
        size: text.length,
        conditionalHeaders: getConditionalHeaders(response),
        fetchedAt: Date.now(),
      });
      return { body, isChanged: digest !== cached?.digest };
    },
  };
}
