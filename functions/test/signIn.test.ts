import { createHash } from 'node:crypto';
import { HOUR_MS } from '@cutline/shared';
import { expect, test } from 'vitest';
import { createHarness } from './support/harness';

const CODE_VERIFIER = 'the-apps-code-verifier';

async function createSignInHarness() {
  const harness = await createHarness();
  const { oauth } = harness.apiServices;
  oauth.google = { ...oauth.apple, clientId: oauth.google.clientId };
  return harness;
}

/** Starts a sign-in as the app does, and returns the form that the provider would post back. */
async function authorize(harness, provider = 'apple', nonce = 'the-apps-nonce') {
  const challenge = createHash('sha256').update(CODE_VERIFIER).digest('base64url');
  const start = await harness.request(
    `/oauth/${provider}/start?state=the-apps-state&nonce=${nonce}&code_challenge=${challenge}&redirect_uri=https://elsewhere.invalid`,
  );
  const page = await (await fetch(start.headers.get('Location'))).text();
  return Object.fromEntries(
    [...page.matchAll(/name="(\w+)" value="([^"]+)"/g)].map((match) => match.slice(1)),
  );
}

async function postCallback(harness, form, provider = 'apple') {
  const response = await fetch(`${harness.url}/api/oauth/${provider}/callback`, {
    method: 'POST',
    body: new URLSearchParams(form),
    redirect: 'manual',
  });
  const location = response.headers.get('Location');
  return {
    status: response.status,
    location,
    code: location && new URL(location).searchParams.get('code'),
  };
}

function redeemCode(harness, code, codeVerifier = CODE_VERIFIER) {
  return harness.request('POST /oauth/token', { body: { code, codeVerifier } });
}

test.each(['apple', 'google'])(
  '%s’s token reaches the app through a one-time code',
  async (provider) => {
    const harness = await createSignInHarness();
    const form = await authorize(harness, provider);
    const { code } = await postCallback(harness, form, provider);
    expect((await redeemCode(harness, code)).body.idToken).toBe(form.id_token);
    expect((await redeemCode(harness, code)).status).toBe(400);
  },
);

test('the return address is fixed and carries no token', async () => {
  const harness = await createSignInHarness();
  expect((await postCallback(harness, await authorize(harness))).location).toMatch(
    /^cutline:\/\/oauth-return\?code=[\w-]{43}&state=the-apps-state$/,
  );
});

test('a code is useless without its verifier', async () => {
  const harness = await createSignInHarness();
  const { code } = await postCallback(harness, await authorize(harness));
  expect((await redeemCode(harness, code, 'another-verifier')).status).toBe(400);
});

test('a state works once', async () => {
  const harness = await createSignInHarness();
  const form = await authorize(harness);
  await postCallback(harness, form);
  expect((await postCallback(harness, form)).status).toBe(400);
});

test('a state expires', async () => {
  const harness = await createSignInHarness();
  const form = await authorize(harness);
  harness.now += HOUR_MS;
  expect((await postCallback(harness, form)).status).toBe(400);
});

test('a token with another session’s nonce is refused', async () => {
  const harness = await createSignInHarness();
  const { id_token } = await authorize(harness, 'apple', 'another-nonce');
  expect(
    (await postCallback(harness, { ...(await authorize(harness)), id_token })).location,
  ).toContain('error=invalid_token');
});

test('a cancelled sign-in returns to the app as access_denied', async () => {
  const harness = await createSignInHarness();
  const { state } = await authorize(harness);
  expect(
    (await postCallback(harness, { state, error: 'user_cancelled_authorize' })).location,
  ).toContain('error=access_denied');
});
