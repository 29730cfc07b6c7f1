import { randomBytes } from 'node:crypto';
import { idSchema, LIMITS, formatTeamTitle } from '@cutline/shared';
import { Router, type Response } from 'express';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { authenticate } from '../api/authentication';
import { ApiError, parseInput } from '../api/errors';
import { readTeamSchedules, type TeamSchedule } from '../league/teamSchedule';
import { recordDemand } from '../pipeline/demand';
import type { ApiServices } from '../services';
import { buildCalendar } from './calendar';

const CACHE_SIZE_BYTES = 32 * 1024 * 1024;

const teamParamsSchema = z.object({ teamId: idSchema });
const familyParamsSchema = z.object({ token: idSchema });

export function createCalendarRoutes(services: ApiServices): Router {
  const { store, clock, links } = services;
  const router = Router();
  // Calendar apps ask hourly for content that changes weekly.
  const calendars = new LRUCache<string, Buffer>({
    maxSize: CACHE_SIZE_BYTES,
    sizeCalculation: ({ length }) => length,
  });

  const toCalendarLink = (token: string | undefined) => ({
    url: token ? `${links.publicUrl}/calendar/family/${token}.ics` : null,
  });

  async function sendCalendar(
    response: Response,
    name: string,
    schedules: TeamSchedule[],
  ): Promise<void> {
    await recordDemand(store, schedules, clock.now());
    const cacheKey = [name, ...schedules.map(({ version }) => version)].join();
    const calendar = calendars.get(cacheKey) ?? Buffer.from(buildCalendar(name, schedules));
    calendars.set(cacheKey, calendar);
    response.set('Cache-Control', 'private, no-cache').type('text/calendar').send(calendar);
  }

  router.get('/calendar/teams/:teamId.ics', async (request, response) => {
    const { teamId } = parseInput(teamParamsSchema, request.params);
    const [schedule] = await readTeamSchedules(store, [teamId]);
    if (!schedule) throw new ApiError(404, 'not_found', `There is no team ${teamId}.`);
    await sendCalendar(response, formatTeamTitle(schedule.overview), [schedule]);
  });

  router.get('/calendar/family/:token.ics', async (request, response) => {
    const { token } = parseInput(familyParamsSchema, request.params);
    const [link] = (await store.calendarLinks.where('token', '==', token).limit(1).get()).docs;
    if (!link) throw new ApiError(404, 'not_found', 'This calendar address is no longer valid.');
    const follows = await store.getFollows(link.id).limit(LIMITS.followsPerAccount).select().get();
    await sendCalendar(
      response,
      'Cutline games',
      await readTeamSchedules(
        store,
        follows.docs.map(({ id }) => id),
      ),
    );
  });

  router.get('/calendar-link', async (request, response) => {
    const { userId } = await authenticate(services, request);
    response.json(toCalendarLink((await store.calendarLinks.doc(userId).get()).data()?.token));
  });

  router.put('/calendar-link', async (request, response) => {
    const { userId } = await authenticate(services, request);
    const token = await store.db.runTransaction(async (transaction) => {
      const snapshot = await transaction.get(store.calendarLinks.doc(userId));
      const link = snapshot.data() ?? { token: randomBytes(24).toString('hex') };
      transaction.set(snapshot.ref, link);
      return link.token;
    });
    response.json(toCalendarLink(token));
  });

  router.delete('/calendar-link', async (request, response) => {
    const { userId } = await authenticate(services, request);
    await store.calendarLinks.doc(userId).delete();
    response.status(204).end();
  });

  return router;
}
