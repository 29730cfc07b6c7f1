import { deviceTokenSchema, pushContentSchema } from '@cutline/shared';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { z } from 'zod';
import { create } from 'zustand';

const DEV_SERVER_PORT = 8090;
const POLL_INTERVAL_MS = 1000;
const CLOCK_OFFSET_KEY = 'cutline-dev/clock-offset';

function findDevServerUrl(): string {
  if (Platform.OS !== 'web')
    return `http://${Constants.expoConfig?.hostUri?.split(':')[0]}:${DEV_SERVER_PORT}`;
  // An exported build is served by the dev server itself.
  return __DEV__ ? `http://${location.hostname}:${DEV_SERVER_PORT}` : location.origin;
}

export const DEV_SERVER_URL = findDevServerUrl();

const stateSchema = z.object({
  now: z.number(),
  pushes: z.array(pushContentSchema.extend({ device: deviceTokenSchema.strip() })),
  emailLinks: z.array(z.object({ email: z.string(), link: z.string() })),
});

export const useDevServer = create<
  Partial<z.infer<typeof stateSchema>> & { clockOffsetMs?: number }
>(() => ({}));

async function pollDevServer(): Promise<void> {
  try {
    const state = stateSchema.parse(await (await fetch(`${DEV_SERVER_URL}/dev/state`)).json());
    const clockOffsetMs = state.now - Date.now();
    useDevServer.setState({ ...state, clockOffsetMs });
    await AsyncStorage.setItem(CLOCK_OFFSET_KEY, String(clockOffsetMs));
  } catch {
    // With the backend stopped, the app carries on offline with the clock that it has.
    useDevServer.setState(({ clockOffsetMs = 0 }) => ({ clockOffsetMs }));
  }
  setTimeout(() => void pollDevServer(), POLL_INTERVAL_MS);
}

/** Follows the backend's clock, recorded pushes and sign-in links. */
export async function connectToDevServer(): Promise<void> {
  const storedOffset = await AsyncStorage.getItem(CLOCK_OFFSET_KEY);
  if (storedOffset) useDevServer.setState({ clockOffsetMs: Number(storedOffset) || 0 });
  await pollDevServer();
}
