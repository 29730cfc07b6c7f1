import type { PushService } from '@cutline/native/src/lib/services';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useDevServer } from './devServer';

const TOKEN_KEY = 'cutline-dev/push-token';
/** Store "denied" under this key to see the app with notifications turned off. */
const PERMISSION_KEY = 'cutline-dev/push-permission';

let deviceToken: string | null = null;

export const fakePushService: PushService = {
  async permissionStatus() {
    const stored = await AsyncStorage.getItem(PERMISSION_KEY);
    return stored === 'granted' || stored === 'denied' ? stored : 'undetermined';
  },

  async register() {
    if ((await this.permissionStatus()) === 'denied') return null;
    deviceToken =
      (await AsyncStorage.getItem(TOKEN_KEY)) ??
      `fake-push-token-${Math.random().toString(36).slice(2)}`;
    await AsyncStorage.multiSet([
      [TOKEN_KEY, deviceToken],
      [PERMISSION_KEY, 'granted'],
    ]);
    return { token: deviceToken, platform: 'ios', environment: 'sandbox' };
  },

  async unregister() {
    deviceToken = null;
    await AsyncStorage.removeItem(TOKEN_KEY);
  },

  openSystemSettings: () => AsyncStorage.setItem(PERMISSION_KEY, 'granted'),

  onReceive(handlePush) {
    return useDevServer.subscribe(({ pushes = [] }, { pushes: previousPushes = pushes }) => {
      for (const { device, ...content } of pushes.slice(previousPushes.length)) {
        if (device.token === deviceToken) handlePush({ ...content, wasTapped: false });
      }
    });
  },
};
