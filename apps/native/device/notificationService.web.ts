import type { PushService } from '../src/lib/services';

/** A browser has no APNs or FCM device token, so notifications are always off there. */
export function createNotificationService(): PushService {
  return {
    permissionStatus: () => Promise.resolve('denied'),
    register: () => Promise.resolve(null),
    unregister: () => Promise.resolve(),
    openSystemSettings: () => Promise.resolve(),
    onReceive: () => () => undefined,
  };
}
