// Everything that an entry point hands to the functions.
import type { Clock } from '@cutline/shared';
import type { Auth } from 'firebase-admin/auth';
import type { OAuthSettings } from './accounts/oauthProviders';
import type { PushSender } from './alerts/pushSender';
import type { Platform } from './feeds/sourceSpecs';
import type { FeedClient } from './feeds/types';
import type { OperatorData } from './operator/schemas';
import type { Store } from './store/store';
import type { WeatherProvider } from './weather/weatherKit';

export type Logger = Record<
  'info' | 'warn' | 'error',
  (message: string, fields: Record<string, unknown>) => void
>;

export interface BaseServices {
  store: Store;
  clock: Clock;
  logger: Logger;
}

export interface LinkSettings {
  /** The HTTPS origin of the API, without a trailing slash. */
  publicUrl: string;
  /** The prefix that opens the app, such as `cutline://`. */
  appUrl: string;
  appId: string;
  appleTeamId: string;
  androidCertFingerprints: string[];
  appStoreUrl: string;
}

export interface ApiServices extends BaseServices {
  auth: Pick<Auth, 'verifyIdToken'>;
  weather: WeatherProvider;
  oauth: OAuthSettings;
  links: LinkSettings;
}

export interface PipelineServices extends BaseServices {
  feeds: Record<Platform, FeedClient>;
  operatorData: OperatorData;
}

export interface AlertServices extends BaseServices {
  pushSender: PushSender;
}
