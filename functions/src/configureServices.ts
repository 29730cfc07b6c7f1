import { createGorushSender } from './alerts/gorushSender';
import { createFeedClient } from './feeds/httpClient';
import { loadOperatorData } from './operator/operatorData';
import type { AlertServices, ApiServices, BaseServices, PipelineServices } from './services';
import {
  alertSecretsSchema,
  alertSettingsSchema,
  apiSecretsSchema,
  apiSettingsSchema,
  pipelineSettingsSchema,
  readSettings,
  type Environment,
} from './settings';
import { createWeatherKit } from './weather/weatherKit';

export function configureApiServices(
  base: BaseServices,
  auth: ApiServices['auth'],
  environment: Environment,
): ApiServices {
  const settings = readSettings(apiSettingsSchema.extend(apiSecretsSchema.shape), environment);
  const { APPLE_TEAM_ID: teamId, APPLE_ISSUER_URL: appleIssuer } = settings;
  return {
    ...base,
    auth,
    weather: createWeatherKit({
      baseUrl: settings.WEATHERKIT_URL,
      serviceId: settings.WEATHERKIT_SERVICE_ID,
      teamId,
      keyId: settings.WEATHERKIT_KEY_ID,
      privateKey: settings.WEATHERKIT_PRIVATE_KEY,
    }),
    oauth: {
      google: {
        clientId: settings.OAUTH_GOOGLE_CLIENT_ID,
        issuer: 'https://accounts.google.com',
        authorizationUrl: 'https://accounts.google.com/o/oauth2/v2/auth',
        keysUrl: 'https://www.googleapis.com/oauth2/v3/certs',
      },
      apple: {
        clientId: settings.APPLE_SERVICES_ID,
        issuer: appleIssuer,
        authorizationUrl: `${appleIssuer}/auth/authorize`,
        keysUrl: `${appleIssuer}/auth/keys`,
        teamId,
        keyId: settings.APPLE_SIGN_IN_KEY_ID,
        privateKey: settings.APPLE_SIGN_IN_PRIVATE_KEY,
      },
    },
    links: {
      publicUrl: settings.PUBLIC_URL,
      appUrl: settings.APP_URL,
      appId: settings.APP_ID,
      appleTeamId: teamId,
      androidCertFingerprints: settings.ANDROID_CERT_FINGERPRINTS,
      appStoreUrl: settings.APP_STORE_URL,
    },
  };
}

export function configurePipelineServices(
  base: BaseServices,
  environment: Environment,
): PipelineServices {
  const settings = readSettings(pipelineSettingsSchema, environment);
  const options = {
    contact: settings.FEED_CONTACT,
    requestSpacingMs: settings.FEED_REQUEST_SPACING_MS,
  };
  return {
    ...base,
    operatorData: loadOperatorData(),
    feeds: {
      athleteone: createFeedClient({ ...options, baseUrl: settings.ATHLETEONE_URL }),
      mlsnext: createFeedClient({ ...options, baseUrl: settings.MLS_NEXT_URL }),
    },
  };
}

export function configureAlertServices(
  base: BaseServices,
  environment: Environment,
): AlertServices {
  const settings = readSettings(alertSettingsSchema.extend(alertSecretsSchema.shape), environment);
  const gateway = {
    url: settings.PUSH_GATEWAY_URL,
    secret: settings.PUSH_GATEWAY_SECRET,
    appId: settings.APP_ID,
  };
  return { ...base, pushSender: createGorushSender(gateway, base) };
}
