import { DEFAULT_FOLLOW_SETTINGS, DEFAULT_QUIET_HOURS } from '@cutline/shared';
import { findChromium } from '../../dev/server/runner/processes';

export function getLaunchOptions() {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    ],
  };
}

function buildStoredAccount(follows) {
  const value = {
    user: null,
    follows: follows.map((follow, sortOrder) => ({
      ...DEFAULT_FOLLOW_SETTINGS,
      sortOrder,
      addedAt: 1,
      editedAt: {},
      ...(typeof follow === 'string' ? { teamId: follow } : follow),
    })),
    quietHours: DEFAULT_QUIET_HOURS,
    pendingEdits: [],
    pendingQuietHours: null,
    latestEditAt: 1,
    deviceToken: null,
    pendingEmail: null,
    requestedAlerts: null,
  };
  return JSON.stringify({ formatVersion: 1, value });
}

/** Creates a phone-sized browser context. `follows` holds team IDs or partial follows to start with. */
export function createPhoneContext(
  browser,
  baseURL,
  { follows = [], storage = {}, ...options } = {},
) {
  const entries = {
    ...(follows.length > 0 && { 'cutline/account': buildStoredAccount(follows) }),
    ...storage,
  };
  return browser.newContext({
    baseURL,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    permissions: ['clipboard-read', 'clipboard-write'],
    storageState: {
      cookies: [],
      origins: [
        {
          origin: baseURL,
          localStorage: Object.entries(entries).map(([name, value]) => ({ name, value })),
        },
      ],
    },
    ...options,
  });
}
