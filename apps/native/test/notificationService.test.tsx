import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNotificationService } from '../device/notificationService';

jest.mock('expo-application', () => ({
  getIosPushNotificationServiceEnvironmentAsync: async () => 'development',
}));
jest.mock('expo-notifications', () => ({
  PermissionStatus: { GRANTED: 'granted' },
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: async () => ({ status: 'denied', canAskAgain: true }),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: async () => ({ data: 'device-token' }),
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

test('registers the device’s own token and its environment', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
  expect(await createNotificationService().register()).toEqual({
    token: 'device-token',
    platform: Platform.OS,
    environment: Platform.OS === 'ios' ? 'sandbox' : 'production',
  });
});

test('a permission that can still be asked for is denied only after a refusal', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false });
  const service = createNotificationService();
  expect([
    await service.permissionStatus(),
    await service.register(),
    await service.permissionStatus(),
  ]).toEqual(['undetermined', null, 'denied']);
});

test('reports the tap that launched the app', () => {
  const target = { type: 'game', teamId: 'team', gameId: 'game' };
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { title: 'Title', body: 'Body', data: target } } },
  });
  const handlePush = jest.fn();
  createNotificationService().onReceive(handlePush);
  expect(handlePush.mock.calls).toEqual([
    [{ title: 'Title', body: 'Body', target, wasTapped: true }],
  ]);
});
