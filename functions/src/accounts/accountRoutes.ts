import {
  accountRequestSchema,
  deviceTokenSchema,
  followsRequestSchema,
  MINUTE_MS,
} from '@cutline/shared';
import { Router } from 'express';
import { z } from 'zod';
import { decodeOutbox, selectRecentAlerts } from '../alerts/outbox';
import { authenticate } from '../api/authentication';
import { ApiError, parseInput } from '../api/errors';
import type { ApiServices } from '../services';
import { deleteAccountData, editFollows, readAccount, updateAccount } from './accounts';
import { registerDeviceToken, removeDeviceToken } from './deviceTokens';
import { revokeAppleAuthorization } from './oauthProviders';

const RECENT_SIGN_IN_MS = 5 * MINUTE_MS;

const deletionRequestSchema = z
  .strictObject({ appleAuthorizationCode: z.string().max(512).nullish() })
  .default({});

export function createAccountRoutes(services: ApiServices): Router {
  const { store, clock } = services;
  const router = Router();

  router.get('/account', async (request, response) => {
    response.json(await readAccount(store, await authenticate(services, request)));
  });

  router.put('/account', async (request, response) => {
    const caller = await authenticate(services, request);
    response.json(
      await updateAccount(
        store,
        caller,
        parseInput(accountRequestSchema, request.body),
        clock.now(),
      ),
    );
  });

  router.delete('/account', async (request, response) => {
    const { userId, signedInAt } = await authenticate(services, request);
    const { appleAuthorizationCode } = parseInput(deletionRequestSchema, request.body);
    // Firebase stamps `auth_time` from its own clock, so the comparison uses the system's.
    if (Date.now() - signedInAt > RECENT_SIGN_IN_MS) {
      throw new ApiError(
        403,
        'recent_sign_in_required',
        'Deleting an account requires a sign-in within the last 5 minutes.',
      );
    }
    await deleteAccountData(store, userId);
    if (appleAuthorizationCode) await revokeAppleAuthorization(services, appleAuthorizationCode);
    response.status(204).end();
  });

  router.put('/follows', async (request, response) => {
    const caller = await authenticate(services, request);
    response.json(
      await editFollows(store, caller, parseInput(followsRequestSchema, request.body).edits),
    );
  });

  router.put('/device-token', async (request, response) => {
    const { userId } = await authenticate(services, request);
    await registerDeviceToken(
      store,
      userId,
      parseInput(deviceTokenSchema, request.body),
      clock.now(),
    );
    response.status(204).end();
  });

  router.delete('/device-token', async (request, response) => {
    const { userId } = await authenticate(services, request);
    await removeDeviceToken(
      store,
      userId,
      parseInput(deviceTokenSchema.pick({ token: true }), request.body).token,
    );
    response.status(204).end();
  });

  router.get('/alerts', async (request, response) => {
    const { userId } = await authenticate(services, request);
    const outbox = decodeOutbox((await store.outboxes.doc(userId).get()).data());
    response.json({ alerts: selectRecentAlerts(outbox, clock.now()) });
  });

  return router;
}
