// Apple and Google return to an HTTPS address, not to an app. These routes receive the identity
// token and hand it to the app through a one-time code that only the app can redeem (PKCE).
import { randomBytes } from 'node:crypto';
import { getErrorMessage, MINUTE_MS, oauthProviderSchema } from '@cutline/shared';
import { Router } from 'express';
import { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';
import { ApiError, parseInput } from '../api/errors';
import { sendPage } from '../api/page';
import { checkRateLimit } from '../api/rateLimit';
import type { ApiServices } from '../services';
import type { SignInSession } from '../store/accountDocuments';
import { computeDigest } from '../store/digest';
import { buildAuthorizationUrl, verifyProviderToken } from './oauthProviders';

const SESSION_TTL_MS = 10 * MINUTE_MS;

const opaqueSchema = z.string().regex(/^[\w.~-]{8,256}$/, 'must be 8–256 URL-safe characters');
const providerParamsSchema = z.object({ provider: oauthProviderSchema });
const startQuerySchema = z.object({
  state: opaqueSchema,
  nonce: opaqueSchema,
  code_challenge: opaqueSchema,
});
const callbackFormSchema = z.object({
  state: opaqueSchema,
  id_token: z.string().optional(),
  code: z.string().optional(),
  error: z.string().optional(),
});
const tokenRequestSchema = z.strictObject({ code: opaqueSchema, codeVerifier: opaqueSchema });
const emailLinkQuerySchema = z.object({
  mode: z.literal('signIn'),
  oobCode: opaqueSchema,
  apiKey: opaqueSchema,
});

export function createSignInRoutes(services: ApiServices): Router {
  const { store, clock, logger, links } = services;
  const router = Router();

  /** Stores `session` and returns the secret that redeems it. Only the secret's digest is stored. */
  async function saveSession(session: Omit<SignInSession, 'expiresAt'>): Promise<string> {
    const secret = randomBytes(32).toString('base64url');
    await store.signInSessions
      .doc(computeDigest(secret))
      .set({ ...session, expiresAt: Timestamp.fromMillis(clock.now() + SESSION_TTL_MS) });
    return secret;
  }

  function consumeSession(secret: string): Promise<SignInSession | undefined> {
    return store.db.runTransaction(async (transaction) => {
      const snapshot = await transaction.get(store.signInSessions.doc(computeDigest(secret)));
      const session = snapshot.data();
      if (session) transaction.delete(snapshot.ref);
      return session && session.expiresAt.toMillis() > clock.now() ? session : undefined;
    });
  }

  router.get('/oauth/:provider/start', async (request, response) => {
    const { provider } = parseInput(providerParamsSchema, request.params);
    const {
      state: appState,
      nonce,
      code_challenge: codeChallenge,
    } = parseInput(startQuerySchema, request.query);
    const countAttempt = await checkRateLimit(services, request, 'signInStartsPerHour');
    const [state] = await Promise.all([
      saveSession({ provider, appState, nonce, codeChallenge, tokens: null }),
      countAttempt(),
    ]);
    response.redirect(buildAuthorizationUrl(services, provider, state, nonce));
  });

  router.post('/oauth/:provider/callback', async (request, response) => {
    const { provider } = parseInput(providerParamsSchema, request.params);
    const form = parseInput(callbackFormSchema, request.body);
    const session = await consumeSession(form.state);
    if (session?.provider !== provider || session.tokens !== null) {
      sendPage(response.status(400), links, {
        title: 'This sign-in has expired',
        description: 'Go back to Cutline and try again.',
        appPath: 'sign-in',
      });
      return;
    }

    // The return address is a setting and never comes from the request.
    const returnToApp = (result: Record<string, string>) =>
      response.redirect(
        303,
        `${links.appUrl}oauth-return?${new URLSearchParams({ ...result, state: session.appState }).toString()}`,
      );
    if (!form.id_token)
      return returnToApp({
        error: /cancel|denied/.test(form.error ?? '') ? 'access_denied' : 'server_error',
      });
    try {
      await verifyProviderToken(services.oauth[provider], form.id_token, session.nonce);
    } catch (error) {
      logger.warn('Identity token rejected', { provider, error: getErrorMessage(error) });
      return returnToApp({ error: 'invalid_token' });
    }
    returnToApp({
      code: await saveSession({
        ...session,
        tokens: { idToken: form.id_token, authorizationCode: form.code ?? null },
      }),
    });
  });

  router.post('/oauth/token', async (request, response) => {
    const { code, codeVerifier } = parseInput(tokenRequestSchema, request.body);
    const session = await consumeSession(code);
    if (!session?.tokens || session.codeChallenge !== computeDigest(codeVerifier)) {
      throw new ApiError(
        400,
        'invalid_grant',
        'code is unknown, expired or used, or codeVerifier does not match it.',
      );
    }
    response.json(session.tokens);
  });

  // Firebase sends a sign-in link here when a browser opens it instead of the app.
  router.get('/email-link', (request, response) => {
    const query = emailLinkQuerySchema.safeParse(request.query).data;
    if (!query)
      return sendPage(response.status(400), links, {
        title: 'This sign-in link is incomplete',
        description: 'Ask for a new one in Cutline.',
        appPath: 'sign-in',
      });
    sendPage(response, links, {
      title: 'Finish signing in',
      description: 'Open this link on a phone that has Cutline.',
      appPath: `email-link?${new URLSearchParams(query).toString()}`,
    });
  });

  return router;
}
