import { fromWallTime } from '@cutline/shared';
import { CLUBS_BY_REGION } from '../../../dev/server/demo/clubs';
import { buildConference } from '../../../dev/server/demo/conferences';
import { renderDemoFeed } from '../../../dev/server/fakes/feeds';
import { previewImport } from '../../scripts/previewImport';
import { parseFeedJson } from '../../src/feeds/httpClient';
import { FeedHttpError } from '../../src/feeds/types';
import { loadOperatorData } from '../../src/operator/operatorData';

/** A Wednesday. */
export const TODAY = '2026-10-07';
export const SATURDAY = '2026-10-10';
export const CONFERENCE_ID = 'a1-5001-1';
export const HARBOR_ID = 'a1-100';

export function toPacificTime(date, time) {
  return fromWallTime(date, time, 'America/Los_Angeles');
}

/** Four teams and twelve games. The team IDs are `id * 100` onward, and the game IDs `id * 1000` onward. */
export function buildSmallConference(overrides = {}) {
  const clubs = CLUBS_BY_REGION['Northern Cal'].slice(0, 4);
  return buildConference({
    id: 1,
    eventId: 5001,
    league: 'ECNL',
    gender: 'GIRLS',
    age: 15,
    region: 'Northern Cal',
    clubs,
    today: TODAY,
    ...overrides,
  });
}

/** In-memory feeds. `edit(pathPart, handler)` lets a test change, replace or fail matching responses. */
export function createTestFeeds(
  conferences,
  tournaments = [],
  clock = { now: () => toPacificTime(TODAY, '12:00') },
) {
  const season = { conferences, tournaments };
  const edits = new Map();
  const requestedPaths = [];
  const createClient = (platform) => ({
    async fetchJson(path) {
      requestedPaths.push(path);
      let body = renderDemoFeed(season, platform, path, clock.now());
      for (const [pathPart, editBody] of edits)
        if (path.includes(pathPart)) body = (await editBody(body)) ?? body;
      if (body === undefined) throw new FeedHttpError(404, path);
      return { body: typeof body === 'string' ? parseFeedJson(body, path) : body, isChanged: true };
    },
  });
  const operatorData = loadOperatorData({
    tournaments: {
      athleteOne: tournaments.map(({ eventId, format }) => ({ eventId, format })),
      mlsNext: [],
    },
  });
  const feeds = { athleteone: createClient('athleteone'), mlsnext: createClient('mlsnext') };

  return {
    season,
    feeds,
    operatorData,
    requestedPaths,
    edit: (pathPart, editBody) => edits.set(pathPart, editBody),
    async preview() {
      const { report, ...details } = await previewImport({ feeds, operatorData }, clock.now());
      return {
        ...report,
        ...details,
        getGame: (id) => report.games.find((game) => game.id === id),
      };
    },
  };
}
