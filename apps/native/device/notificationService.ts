import { alertTargetSchema, ANDROID_CHANNEL_ID } from '@cutline/shared';
import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { PushService, ReceivedPush } from '../src/lib/services';

function toReceivedPush(
  { request: { content } }: Notifications.Notification,
  wasTapped: boolean,
): ReceivedPush {
  // A target that this version does not know opens the list of recent alerts.
  const target = alertTargetSchema.catch({ type: 'summary' }).parse(content.data);
  return { title: content.title ?? 'Cutline', body: content.body ?? '', target, wasTapped };
}

export function createNotificationService(): PushService {
  // In the foreground the app shows its own banner, so the system only lists the push.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: false,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  let hasAsked = false;

  return {
    async permissionStatus() {
      const { canAskAgain, status } = await Notifications.getPermissionsAsync();
      if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
      // Android 13 and later report "denied" both before the first prompt and after one refusal.
      return canAskAgain && !hasAsked ? 'undetermined' : 'denied';
    },

    async register() {
      const platform = Platform.OS === 'ios' ? 'ios' : 'android';
      // Android 13 and later show the permission prompt only once a channel exists.
      if (platform === 'android')
        await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
          name: 'Team alerts',
          importance: Notifications.AndroidImportance.HIGH,
        });
      const { granted } = await Notifications.requestPermissionsAsync();
      hasAsked = true;
      if (!granted) return null;

      const deviceToken = await Notifications.getDevicePushTokenAsync();
      const isSandbox =
        platform === 'ios' &&
        (await getIosPushNotificationServiceEnvironmentAsync()) === 'development';
      return {
        token: String(deviceToken.data),
        platform,
        environment: isSandbox ? 'sandbox' : 'production',
      };
    },

    unregister: () => Notifications.unregisterForNotificationsAsync(),
    openSystemSettings: () => Linking.openSettings(),

    onReceive(handlePush) {
      const handleTap = (response: Notifications.NotificationResponse) => {
        Notifications.clearLastNotificationResponse();
        handlePush(toReceivedPush(response.notification, true));
      };
      const subscriptions = [
        Notifications.addNotificationReceivedListener((notification) =>
          handlePush(toReceivedPush(notification, false)),
        ),
        Notifications.addNotificationResponseReceivedListener(handleTap),
      ];
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleTap(launchResponse);
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
