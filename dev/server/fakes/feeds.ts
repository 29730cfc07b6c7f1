import { existsSync, readFileSync } from 'node:fs';
import { getReplayFilePath } from '@cutline/functions/scripts/replay';
import { platformSchema, type Platform } from '@cutline/functions/src/feeds/sourceSpecs';
import { Router } from 'express';
import type { DemoSeason } from '../demo/model';
import { renderAthleteOne } from './athleteOneFeed';
import { renderMlsNext } from './mlsNextFeed';

/** Returns a response body, or undefined for a 404. */
export type FeedRenderer = (platform: Platform, path: string) => unknown;

export function renderDemoFeed(
  season: DemoSeason,
  platform: Platform,
  path: string,
  now: number,
): unknown {
  return platform === 'athleteone'
    ? renderAthleteOne(season, path)
    : renderMlsNext(season, path, now);
}

export function createReplayRenderer(directory: string): FeedRenderer {
  return (platform, path) => {
    const filePath = getReplayFilePath(directory, platform, path);
    return !path.includes('..') && existsSync(filePath) ? readFileSync(filePath) : undefined;
  };
}

export function createFeedRoutes(renderFeed: FeedRenderer): Router {
  return Router().get('/:platform/*path', (request, response) => {
    const body = renderFeed(
      platformSchema.parse(request.params.platform),
      request.params.path.join('/'),
    );
    if (body === undefined) response.sendStatus(404);
    else response.send(body);
  });
}
