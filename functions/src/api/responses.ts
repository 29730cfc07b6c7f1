import type { Request, Response } from 'express';
import { computeDigest } from '../store/digest';

/** Sets the ETag, and sends 304 when the client has `version`. Returns true if it did. */
export function sendIfNotModified(request: Request, response: Response, version: string): boolean {
  response.set({ ETag: `W/"${version}"`, 'Cache-Control': 'public, no-cache' });
  // Express's own check ignores If-None-Match beside the `no-cache` that fetch and XHR add to it.
  if (!request.get('If-None-Match')?.includes(`"${version}"`)) return false;
  response.status(304).end();
  return true;
}

export function sendPublicJson<Body>(request: Request, response: Response, body: Body): void {
  const json = JSON.stringify(body);
  if (!sendIfNotModified(request, response, computeDigest(json))) response.type('json').send(json);
}
