import { oauthTokensSchema } from '@cutline/shared';
import axios from 'axios';
import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { toApiError } from '../src/lib/api/errors';
import { REQUEST_TIMEOUT_MS } from '../src/lib/api/httpClient';
import type { AppSettings, IdentityService } from '../src/lib/services';

/** Runs Apple's or Google's sign-in in the system browser, by way of the API's `/oauth` routes. */
export function createAuthSessionIdentity({ apiUrl, appId }: AppSettings): IdentityService {
  maybeCompleteAuthSession();

  return {
    async requestTokens(provider) {
      // The provider signs the nonce's digest into the token, and Firebase checks it against the original.
      const rawNonce = randomUUID();
      const nonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce);
      const request = new AuthRequest({
        clientId: appId,
        redirectUri: makeRedirectUri({ path: 'oauth-return' }),
        extraParams: { nonce },
      });
      const result = await request.promptAsync({
        authorizationEndpoint: `${apiUrl}/oauth/${provider}/start`,
      });

      if (result.type === 'error' && result.error?.code !== 'access_denied')
        throw new Error(`The ${provider} auth session failed: ${result.error?.code}`);
      if (result.type !== 'success') return null;
      const response = await axios
        .post<unknown>(
          `${apiUrl}/oauth/token`,
          { code: result.params.code, codeVerifier: request.codeVerifier },
          { timeout: REQUEST_TIMEOUT_MS },
        )
        .catch((error: unknown) => {
          throw toApiError(error);
        });
      return { ...oauthTokensSchema.parse(response.data), rawNonce };
    },
  };
}
