// An OpenID provider with Apple's paths. It approves every sign-in as one test user.
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { escape as escapeHtml } from 'es-toolkit';
import { Router, urlencoded } from 'express';
import { jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';
import { APPLE_ACCOUNT } from './appleAccount';

const authorizeQuerySchema = z.object({
  client_id: z.string(),
  redirect_uri: z.string(),
  response_mode: z.literal('form_post'),
  state: z.string(),
  nonce: z.string(),
});
const clientFormSchema = z.object({
  client_id: z.string(),
  client_secret: z.string(),
  code: z.string().default(''),
  token: z.string().default(''),
});

export function createIdentityProviderRoutes(issuer: string): Router {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const unusedCodes = new Set<string>();
  const revokedTokens: string[] = [];
  const router = Router().use(urlencoded());

  async function verifyClient(body: unknown) {
    const form = clientFormSchema.parse(body);
    const options = { issuer: APPLE_ACCOUNT.teamId, subject: form.client_id, audience: issuer };
    return jwtVerify(form.client_secret, APPLE_ACCOUNT.publicKey, options).then(
      () => form,
      () => null,
    );
  }

  router.get('/auth/keys', (_request, response) => {
    response.json({ keys: [{ ...publicKey.export({ format: 'jwk' }), alg: 'RS256' }] });
  });

  router.get('/auth/authorize', async (request, response) => {
    const { client_id, redirect_uri, state, nonce } = authorizeQuerySchema.parse(request.query);
    const idToken = await new SignJWT({
      iss: issuer,
      aud: client_id,
      sub: 'demo-oauth-user',
      email: 'oauth@example.com',
      email_verified: true,
      nonce,
    })
      .setProtectedHeader({ alg: 'RS256' })
      .setIssuedAt()
      .setExpirationTime('10m')
      .sign(privateKey);
    const code = randomUUID();
    unusedCodes.add(code);
    const inputs = Object.entries({ state, code, id_token: idToken }).map(
      ([name, value]) => `<input type="hidden" name="${name}" value="${escapeHtml(value)}">`,
    );
    response.send(
      `<form method="post" action="${escapeHtml(redirect_uri)}">${inputs.join('')}<button>Continue</button></form>`,
    );
  });

  router.post('/auth/token', async (request, response) => {
    const form = await verifyClient(request.body);
    if (form && unusedCodes.delete(form.code))
      response.json({ refresh_token: `refresh-${form.code}` });
    else response.status(400).json({ error: 'invalid_grant' });
  });

  router.post('/auth/revoke', async (request, response) => {
    const form = await verifyClient(request.body);
    if (form) revokedTokens.push(form.token);
    response.sendStatus(form ? 200 : 400);
  });

  router.get('/revoked-tokens', (_request, response) => {
    response.json(revokedTokens);
  });

  return router;
}
