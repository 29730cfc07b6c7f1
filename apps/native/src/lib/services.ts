// Everything that an entry point hands to the app.
import type {
  Clock,
  DeviceToken,
  OAuthProviderName,
  OAuthTokens,
  PushContent,
} from '@cutline/shared';
import type { Auth } from 'firebase/auth';

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface ReceivedPush extends PushContent {
  /** True when the user tapped the push. False when it arrived while the app was open. */
  wasTapped: boolean;
}

export interface PushService {
  /** Asks for permission if needed. Resolves with the device's token, or null when permission is refused. */
  register(): Promise<DeviceToken | null>;
  /** Invalidates the device's token. */
  unregister(): Promise<void>;
  /** Also reports the tap that launched the app. Returns a function that unsubscribes. */
  onReceive(handlePush: (push: ReceivedPush) => void): () => void;
  permissionStatus(): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
}

export interface IdentityService {
  /** Resolves with null when the user cancels. */
  requestTokens(provider: OAuthProviderName): Promise<(OAuthTokens & { rawNonce: string }) | null>;
}

export interface AppSettings {
  apiUrl: string;
  appId: string;
  /** HTTPS origins whose links open the app. */
  linkOrigins: string[];
}

export interface AppServices {
  settings: AppSettings;
  auth: Auth;
  identity: IdentityService;
  push: PushService;
  clock: Clock;
}
