// The JSON interface through which the dev app, the dev functions and the browser tests reach the backend.
import type { PushMessage } from '@cutline/functions/src/alerts/pushSender';
import cors from 'cors';
import { json, Router } from 'express';
import { z } from 'zod';
import type { DemoSeason } from '../demo/model';
import type { Backend } from '../runner/backend';
import type { Emulators } from '../runner/emulators';

const oobCodesSchema = z.object({
  oobCodes: z.array(z.object({ email: z.string(), oobLink: z.string() })),
});

/** Lists the unused sign-in links that the Auth emulator would have e-mailed. */
export async function listEmailLinks({
  authHost,
  projectId,
}: Emulators): Promise<{ email: string; link: string }[]> {
  const response = await fetch(`http://${authHost}/emulator/v1/projects/${projectId}/oobCodes`);
  return oobCodesSchema
    .parse(await response.json())
    .oobCodes.map(({ email, oobLink }) => ({ email, link: oobLink }));
}

export function createControlRoutes(backend: Backend): Router {
  const router = Router().use(cors(), json({ limit: '50mb' }));

  router.get('/state', async (_request, response) => {
    const emailLinks = await listEmailLinks(backend.emulators);
    response.json({ now: backend.clock.now(), pushes: backend.pushes, emailLinks });
  });

  router.post('/pushes', (request, response) => {
    backend.pushes.push(...(request.body as PushMessage[]));
    response.sendStatus(204);
  });

  router.post('/reset', async (request, response) => {
    const { season, now } = request.body as { season: DemoSeason; now: number };
    await backend.reset(season, now);
    response.sendStatus(204);
  });

  router.put('/season', async (request, response) => {
    backend.season = request.body as DemoSeason;
    await backend.pipeline.pollEverything();
    response.sendStatus(204);
  });

  router.put('/clock', async (request, response) => {
    backend.clock.setTime(z.object({ now: z.number() }).parse(request.body).now);
    await backend.pipeline.runDueWork();
    response.sendStatus(204);
  });

  return router;
}
