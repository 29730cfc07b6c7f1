import { Router } from 'express';
import { APPLE_ACCOUNT } from './appleAccount';
import { createFeedRoutes, type FeedRenderer } from './feeds';
import { createIdentityProviderRoutes } from './identityProvider';
import { createWeatherKitRoutes } from './weatherKit';

/** Serves every outside service at the addresses that `buildFakeSettings` gives the functions. */
export function createFakeServiceRoutes(serverUrl: string, renderFeed: FeedRenderer): Router {
  return Router()
    .use('/feeds', createFeedRoutes(renderFeed))
    .use('/weatherkit', createWeatherKitRoutes())
    .use('/identity', createIdentityProviderRoutes(`${serverUrl}/identity`));
}

export function buildFakeSettings(serverUrl: string): Record<string, string> {
  const { teamId, keyId, weatherServiceId, signInServiceId, privateKeyPem } = APPLE_ACCOUNT;
  return {
    METADATA_SERVER_DETECTION: 'none',
    PUBLIC_URL: `${serverUrl}/api`,
    APP_ID: 'demo.cutline.app',
    APP_STORE_URL: 'https://apps.example.invalid/cutline',
    ANDROID_CERT_FINGERPRINTS: 'AA:BB:CC',
    APPLE_TEAM_ID: teamId,
    APPLE_SERVICES_ID: signInServiceId,
    APPLE_SIGN_IN_KEY_ID: keyId,
    APPLE_SIGN_IN_PRIVATE_KEY: privateKeyPem,
    APPLE_ISSUER_URL: `${serverUrl}/identity`,
    OAUTH_GOOGLE_CLIENT_ID: 'demo-google-client',
    WEATHERKIT_URL: `${serverUrl}/weatherkit`,
    WEATHERKIT_SERVICE_ID: weatherServiceId,
    WEATHERKIT_KEY_ID: keyId,
    WEATHERKIT_PRIVATE_KEY: privateKeyPem,
    ATHLETEONE_URL: `${serverUrl}/feeds/athleteone`,
    MLS_NEXT_URL: `${serverUrl}/feeds/mlsnext`,
    FEED_CONTACT: 'dev@example.invalid',
    FEED_REQUEST_SPACING_MS: '0',
  };
}
