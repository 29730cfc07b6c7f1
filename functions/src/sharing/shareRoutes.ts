import {
  INVALID_LINK_MESSAGE,
  shareRequestSchema,
  toIsoInstant,
  type SharedTeams,
  type ShareLink,
} from '@cutline/shared';
import { uniq } from 'es-toolkit';
import { Router, type Request } from 'express';
import { authenticate } from '../api/authentication';
import { ApiError, parseInput } from '../api/errors';
import { sendPage } from '../api/page';
import { checkRateLimit } from '../api/rateLimit';
import { readTeamSchedules } from '../league/teamSchedule';
import type { ApiServices } from '../services';
import {
  createShareLink,
  findActiveShareLink,
  listShareLinks,
  type StoredShareLink,
} from './shareLinks';
import { buildSharePage } from './sharePage';

export function createShareRoutes(services: ApiServices): Router {
  const { store, clock, links } = services;
  const router = Router();

  function toShareLink({ code, teamIds, createdAt }: StoredShareLink): ShareLink {
    return {
      code,
      teamIds,
      url: `${links.publicUrl}/s/${code}`,
      createdAt: toIsoInstant(createdAt),
    };
  }

  async function lookUpLink(request: Request<{ code: string }>) {
    const countFailure = await checkRateLimit(services, request, 'failedLookupsPerHour');
    const link = await findActiveShareLink(store, request.params.code, clock.now());
    if (!link) {
      await countFailure();
      return undefined;
    }
    const schedules = (await readTeamSchedules(store, link.teamIds)).filter(
      ({ overview }) => !overview.isSeasonEnded,
    );
    return { code: link.code, schedules, skippedCount: link.teamIds.length - schedules.length };
  }

  router.post('/shares', async (request, response) => {
    const { userId } = await authenticate(services, request);
    const { teamIds } = parseInput(shareRequestSchema, request.body);
    response
      .status(201)
      .json(toShareLink(await createShareLink(store, userId, uniq(teamIds), clock.now())));
  });

  router.get('/shares', async (request, response) => {
    const { userId } = await authenticate(services, request);
    response.json({ links: (await listShareLinks(store, userId, clock.now())).map(toShareLink) });
  });

  router.get('/shares/:code', async (request, response) => {
    const shared = await lookUpLink(request);
    if (!shared) throw new ApiError(404, 'not_found', INVALID_LINK_MESSAGE);
    response.json({
      teams: shared.schedules.map(({ overview }) => overview),
      skippedCount: shared.skippedCount,
    } satisfies SharedTeams);
  });

  router.delete('/shares/:code', async (request, response) => {
    const { userId } = await authenticate(services, request);
    const link = await findActiveShareLink(store, request.params.code, clock.now());
    // Another user's link gets the same response as a missing one, so this route cannot probe for codes.
    if (link?.createdBy !== userId) throw new ApiError(404, 'not_found', INVALID_LINK_MESSAGE);
    await store.shareLinks.doc(link.code).update({ revoked: true });
    response.status(204).end();
  });

  router.get('/s/:code', async (request, response) => {
    const shared = await lookUpLink(request);
    if (shared)
      sendPage(
        response,
        links,
        buildSharePage(shared.code, shared.schedules, shared.skippedCount, clock.now()),
      );
    else
      sendPage(response.status(404), links, {
        title: INVALID_LINK_MESSAGE,
        description: 'Ask for a new link, or find the team in Cutline.',
      });
  });

  return router;
}
