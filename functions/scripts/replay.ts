// A replay directory holds feed responses as files. See docs/feeds.md.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseFeedJson } from '../src/feeds/httpClient';
import type { Platform } from '../src/feeds/sourceSpecs';
import { FeedHttpError, type FeedClient } from '../src/feeds/types';

export function getReplayFilePath(
  directory: string,
  platform: Platform,
  requestPath: string,
): string {
  return path.join(
    directory,
    platform,
    platform === 'athleteone' ? `${requestPath}.json` : requestPath,
  );
}

/** Returns the instant at which the replay was captured, or the current time if it does not say. */
export function readCaptureTime(directory: string): number {
  if (
    !existsSync(directory) ||
    !readdirSync(directory).some((name) => name === 'athleteone' || name === 'mlsnext')
  ) {
    throw new Error(
      `${directory} is not a replay directory: it has no athleteone/ or mlsnext/ subdirectory.`,
    );
  }
  const filePath = path.join(directory, 'captured-at.txt');
  const capturedAt = existsSync(filePath)
    ? Date.parse(readFileSync(filePath, 'utf8').trim())
    : Date.now();
  if (Number.isNaN(capturedAt)) throw new Error(`${filePath} must hold one ISO 8601 instant.`);
  return capturedAt;
}

export function createReplayClient(directory: string, platform: Platform): FeedClient {
  return {
    async fetchJson(requestPath) {
      const filePath = getReplayFilePath(directory, platform, requestPath);
      if (!existsSync(filePath)) throw new FeedHttpError(404, requestPath);
      return {
        body: parseFeedJson(new TextDecoder().decode(await readFile(filePath)), requestPath),
        isChanged: true,
      };
    },
  };
}
