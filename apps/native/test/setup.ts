import { configure } from '@testing-library/react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

configure({ asyncUtilTimeout: 60_000 });
// The test renderer has no native views, so Reanimated would warn about every scroll view's ref.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: {
    executionEnvironment: 'standalone',
    expoConfig: { scheme: 'cutline', version: '1.0.0' },
  },
}));
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: 'America/Los_Angeles' }],
  useLocales: () => [{ regionCode: 'US' }],
}));
jest.mock('firebase/auth', () => ({
  signOut: async () => undefined,
  isSignInWithEmailLink: (_auth, link) => link.includes('oobCode'),
  onAuthStateChanged: (auth, handleUser) => {
    handleUser(auth.currentUser);
    return () => undefined;
  },
}));
