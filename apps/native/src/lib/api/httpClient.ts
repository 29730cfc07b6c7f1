import { create as createAxios, isAxiosError, type AxiosRequestConfig } from 'axios';
import { withTimeout } from 'es-toolkit/promise';
import { signOut } from 'firebase/auth';
import type { z } from 'zod';
import type { AppServices } from '../services';
import { useConnection } from './connection';
import { ApiError, toApiError } from './errors';

export const REQUEST_TIMEOUT_MS = 10_000;

export interface ApiRequest<Body> extends Pick<
  AxiosRequestConfig<unknown>,
  'method' | 'url' | 'data' | 'headers'
> {
  params?: Record<string, string>;
  schema: z.ZodType<Body>;
  isAuthenticated?: boolean;
  /** The result for a 304 response. */
  cachedBody?: Body;
}

export type HttpClient = <Body>(request: ApiRequest<Body>) => Promise<Body>;

export function createHttpClient({
  settings,
  auth,
}: Pick<AppServices, 'settings' | 'auth'>): HttpClient {
  const axios = createAxios({
    baseURL: settings.apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: (status) => status < 400,
  });

  async function sendWithToken(config: AxiosRequestConfig, forceRefresh: boolean) {
    await auth.authStateReady();
    const idToken = await auth.currentUser?.getIdToken(forceRefresh).catch((error: unknown) => {
      // Firebase signs the user out when it refuses a refresh. Any other failure is the network's.
      if (auth.currentUser) throw error;
    });
    if (!idToken) throw new ApiError('Please sign in again.', 'unauthenticated');
    return axios.request<unknown>({ ...config, headers: { Authorization: `Bearer ${idToken}` } });
  }

  async function sendAuthenticated(config: AxiosRequestConfig) {
    try {
      return await sendWithToken(config, false);
    } catch (error) {
      if (!isAxiosError(error) || error.response?.status !== 401) throw error;
      return sendWithToken(config, true);
    }
  }

  return async ({ schema, isAuthenticated, cachedBody, ...config }) => {
    const response = await withTimeout(
      () => (isAuthenticated ? sendAuthenticated(config) : axios.request<unknown>(config)),
      REQUEST_TIMEOUT_MS,
    ).catch(async (cause: unknown) => {
      const error = toApiError(cause);
      useConnection.setState({ isOffline: error.code === 'offline' });
      if (error.code === 'unauthenticated') await signOut(auth);
      throw error;
    });

    useConnection.setState({ isOffline: false });
    if (response.status === 304 && cachedBody) return cachedBody;
    const result = schema.safeParse(response.data);
    if (!result.success)
      throw new ApiError(
        'Cutline got an answer it couldn’t read. Please try again.',
        'invalid_response',
      );
    return result.data;
  };
}
