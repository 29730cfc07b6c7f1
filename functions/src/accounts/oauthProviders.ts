import type { OAuthProviderName } from '@cutline/shared';
import { memoize } from 'es-toolkit';
import { createRemoteJWKSet, jwtVerify } from 'jose';
import { z } from 'zod';
import { signAppleJwt, type AppleKey } from '../apple/jwt';
import type { LinkSettings } from '../services';

const REQUEST_TIMEOUT_MS = 4_000;

export interface OAuthProviderSettings {
  clientId: string;
  issuer: string;
  authorizationUrl: string;
  keysUrl: string;
}

export interface OAuthSettings {
  google: OAuthProviderSettings;
  apple: OAuthProviderSettings & AppleKey;
}

interface OAuthContext {
  oauth: OAuthSettings;
  links: Pick<LinkSettings, 'publicUrl'>;
}

const getKeySet = memoize((keysUrl: string) => createRemoteJWKSet(new URL(keysUrl)));

function buildCallbackUrl({ links }: OAuthContext, provider: OAuthProviderName): string {
  return `${links.publicUrl}/oauth/${provider}/callback`;
}

export function buildAuthorizationUrl(
  context: OAuthContext,
  provider: OAuthProviderName,
  state: string,
  nonce: string,
): string {
  const { authorizationUrl, clientId } = context.oauth[provider];
  const query = new URLSearchParams({
    client_id: clientId,
    redirect_uri: buildCallbackUrl(context, provider),
    // A form POST keeps tokens out of URLs. Apple requires it, and refuses `id_token` without `code`.
    response_mode: 'form_post',
    response_type: provider === 'apple' ? 'code id_token' : 'id_token',
    scope: provider === 'apple' ? 'email' : 'openid email',
    state,
    nonce,
    ...(provider === 'google' && { prompt: 'select_account' }),
  });
  // Apple does not accept `+` for a space.
  return `${authorizationUrl}?${query.toString().replaceAll('+', '%20')}`;
}

export async function verifyProviderToken(
  { keysUrl, issuer, clientId }: OAuthProviderSettings,
  idToken: string,
  nonce: string,
): Promise<void> {
  const { payload } = await jwtVerify(idToken, getKeySet(keysUrl), { issuer, audience: clientId });
  if (payload.nonce !== nonce)
    throw new Error('The nonce claim does not match the sign-in session');
}

/** Exchanges a fresh authorization code and revokes the resulting token, as Apple requires on deletion. */
export async function revokeAppleAuthorization(context: OAuthContext, code: string): Promise<void> {
  const { apple } = context.oauth;
  const credentials = {
    client_id: apple.clientId,
    client_secret: await signAppleJwt(apple, { sub: apple.clientId, aud: apple.issuer }),
  };
  const postForm = async (path: string, fields: Record<string, string>) => {
    const response = await fetch(apple.issuer + path, {
      method: 'POST',
      body: new URLSearchParams({ ...credentials, ...fields }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`Apple returned HTTP ${response.status} for ${path}`);
    return response;
  };

  const exchange = await postForm('/auth/token', {
    grant_type: 'authorization_code',
    code,
    redirect_uri: buildCallbackUrl(context, 'apple'),
  });
  const { refresh_token: token } = z
    .object({ refresh_token: z.string() })
    .parse(await exchange.json());
  await postForm('/auth/revoke', { token, token_type_hint: 'refresh_token' });
}
