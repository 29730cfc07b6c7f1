import { Router, urlencoded } from 'express';
import type { Backend } from '../runner/backend';
import { actionSchema, applyAction } from './actions';
import { renderConsolePage } from './consolePage';
import { listEmailLinks } from './controlRoutes';

export function createConsoleRoutes(backend: Backend): Router {
  const router = Router().use(urlencoded());

  router.get('/', async (request, response) => {
    response.send(
      renderConsolePage(
        backend,
        Number(request.query.teamId),
        await listEmailLinks(backend.emulators),
      ),
    );
  });

  router.post('/', async (request, response) => {
    applyAction(backend, actionSchema.parse(request.body));
    await backend.pipeline.pollEverything();
    response.redirect(303, request.originalUrl);
  });

  return router;
}
