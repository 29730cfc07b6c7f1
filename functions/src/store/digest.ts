import { createHash } from 'node:crypto';

/** SHA-256 as 43 URL-safe characters. */
export function computeDigest(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}
