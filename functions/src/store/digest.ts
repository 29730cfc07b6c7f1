import { createHash } from 'node:crypto';

/** SHA-256 as 43 URL-safe characters. */
export function computeDigest(content: string | Uint8Array): string {
  return createHash('sha256').update(content).digest('base64url');
}
