import { useAccountSync } from './features/account/sync';
import { useSessionTracking } from './features/account/session';
import { useDeviceRegistration } from './features/alerts/deviceRegistration';
import { usePushHandling } from './features/alerts/usePushHandling';
import { useOfflinePrefetch } from './features/teams/useOfflinePrefetch';
import { useAutomaticRefresh } from './lib/cache/queryClient';
import { useRuntime } from './lib/runtime';
import { useDeviceTimeUpdates } from './lib/time';

/** Runs the work that belongs to no screen. It mounts after the first screen, and can navigate. */
export function BackgroundTasks() {
  const { clock, queryClient } = useRuntime();
  useDeviceTimeUpdates(clock);
  useAutomaticRefresh(queryClient);
  useSessionTracking();
  useAccountSync();
  useDeviceRegistration();
  usePushHandling();
  useOfflinePrefetch();
  return null;
}
