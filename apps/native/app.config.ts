import type { ExpoConfig } from 'expo/config';

// Expo loads this file without a bundler, so it cannot import the design tokens.
const BACKGROUND_COLOR = '#050809';
const ACCENT_COLOR = '#22d3ee';

function requireSetting(name: string): string {
  const value: unknown = process.env[name];
  if (typeof value !== 'string' || value === '')
    throw new Error(`${name} is not set. See docs/deploying.md.`);
  return value;
}

function buildIntentFilter(host: string, pathPrefixes: string[]) {
  return {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: pathPrefixes.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
  };
}

const apiUrl = requireSetting('PUBLIC_URL').replace(/\/$/, '');
const appId = requireSetting('APP_ID');
const firebase = {
  apiKey: requireSetting('FIREBASE_API_KEY'),
  projectId: requireSetting('FIREBASE_PROJECT_ID'),
};
const linkHost = new URL(apiUrl).hostname;
const authLinkHost = `${firebase.projectId}.firebaseapp.com`;

const config: ExpoConfig = {
  name: 'Cutline',
  slug: 'cutline',
  version: '1.0.0',
  scheme: 'cutline',
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    buildNumber: '1',
    supportsTablet: true,
    associatedDomains: [`applinks:${linkHost}`, `applinks:${authLinkHost}`],
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    versionCode: 1,
    // Android gives the app a push token only with this file. A JavaScript bundle does not need it.
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE
      ? requireSetting('GOOGLE_SERVICES_FILE')
      : undefined,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark-monochrome.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    intentFilters: [
      buildIntentFilter(linkHost, ['/s/', '/email-link']),
      buildIntentFilter(authLinkHost, ['/__/auth/links']),
    ],
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'RECEIVE_BOOT_COMPLETED',
    ].map((name) => `android.permission.${name}`),
  },
  web: { bundler: 'metro', output: 'single' },
  experiments: { reactCompiler: true },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 240, backgroundColor: BACKGROUND_COLOR },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_COLOR }],
  ],
  extra: { apiUrl, appId, firebase, linkOrigins: [apiUrl, `https://${authLinkHost}`] },
};

export default config;
