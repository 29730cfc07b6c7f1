import { gunzipSync } from 'node:zlib';
import {
  idSchema,
  LIMITS,
  type EventDetail,
  type GamesResponse,
  type Standings,
} from '@cutline/shared';
import { difference, omit, uniq, uniqBy } from 'es-toolkit';
import { Router } from 'express';
import { z } from 'zod';
import { ApiError, parseInput } from '../api/errors';
import { sendIfNotModified, sendPublicJson } from '../api/responses';
import { recordDemand } from '../pipeline/demand';
import type { BaseServices } from '../services';
import { readEncodedCatalog } from './catalog';
import { readCheckTimes, readSnapshot } from './snapshots';
import { mergeGameLists, readTeamSchedules } from './teamSchedule';

const teamIdsQuerySchema = z.object({
  teamIds: z
    .string('must be a comma-separated list of team IDs')
    .transform((list) => uniq(list.split(',')))
    .pipe(
      z
        .array(idSchema)
        .max(LIMITS.teamIdsPerRequest, `must list at most ${LIMITS.teamIdsPerRequest} teams`),
    ),
});
const standingsQuerySchema = z.object({ conferenceId: idSchema });
const eventParamsSchema = z.object({ eventId: idSchema });

export function createLeagueRoutes({ store, clock }: BaseServices): Router {
  const router = Router();

  router.get('/catalog', async (request, response) => {
    const { version, payload } = await readEncodedCatalog(store);
    if (sendIfNotModified(request, response, version)) return;
    response.type('json').vary('Accept-Encoding');
    if (request.acceptsEncodings('gzip')) response.set('Content-Encoding', 'gzip').send(payload);
    else response.send(gunzipSync(payload));
  });

  router.get('/standings', async (request, response) => {
    const { conferenceId } = parseInput(standingsQuerySchema, request.query);
    const [snapshot, checkTimes] = await Promise.all([
      readSnapshot(store, conferenceId),
      readCheckTimes(store, [conferenceId]),
    ]);
    if (snapshot?.kind !== 'conference')
      throw new ApiError(404, 'not_found', `There is no conference ${conferenceId}.`);
    sendPublicJson<Standings>(request, response, {
      ...snapshot.standings,
      checkedAt: checkTimes.get(conferenceId) ?? null,
    });
  });

  router.get('/games', async (request, response) => {
    const { teamIds } = parseInput(teamIdsQuerySchema, request.query);
    const schedules = await readTeamSchedules(store, teamIds);
    const [checkTimes] = await Promise.all([
      readCheckTimes(store, uniq(schedules.map(({ overview }) => overview.conference.id))),
      recordDemand(store, schedules, clock.now()),
    ]);
    sendPublicJson<GamesResponse>(request, response, {
      teams: schedules.map(({ overview }) => ({
        ...overview,
        checkedAt: checkTimes.get(overview.conference.id) ?? null,
      })),
      unknownTeamIds: difference(
        teamIds,
        schedules.map(({ teamId }) => teamId),
      ),
      ...mergeGameLists(schedules),
    });
  });

  router.get('/events', async (request, response) => {
    const { teamIds } = parseInput(teamIdsQuerySchema, request.query);
    const schedules = await readTeamSchedules(store, teamIds);
    sendPublicJson(request, response, {
      events: uniqBy(
        schedules.flatMap(({ events }) => events),
        (event) => event.id,
      ),
    });
  });

  router.get('/events/:eventId', async (request, response) => {
    const { eventId } = parseInput(eventParamsSchema, request.params);
    const snapshot = await readSnapshot(store, eventId);
    if (snapshot?.kind !== 'event')
      throw new ApiError(404, 'not_found', `There is no event ${eventId}.`);
    sendPublicJson<EventDetail>(request, response, omit(snapshot, ['kind', 'withdrawnGames']));
  });

  return router;
}
