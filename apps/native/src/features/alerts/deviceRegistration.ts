import { ALERT_SETTINGS, HOUR_MS } from '@cutline/shared';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { ACCOUNT_QUERY_KEY } from '../../lib/cache/persister';
import { useRuntime, type Runtime } from '../../lib/runtime';
import type { PermissionStatus } from '../../lib/services';
import { runWithAccountLock, useAccountStore } from '../account/accountStore';
import { useIsSignedIn } from '../account/session';

function buildPermissionQuery({ push }: Runtime) {
  return queryOptions({
    queryKey: ['pushPermission'],
    queryFn: () => push.permissionStatus(),
    staleTime: 0,
  });
}

/** Read again on every return to the foreground, since the user changes it in system settings. */
export function usePermissionStatus(): PermissionStatus | undefined {
  return useQuery(buildPermissionQuery(useRuntime())).data;
}

export async function openNotificationSettings(runtime: Runtime): Promise<void> {
  await runtime.push.openSystemSettings();
  await runtime.queryClient.invalidateQueries(buildPermissionQuery(runtime));
}

async function registerDevice(runtime: Runtime): Promise<null> {
  const device = await runtime.push.register();
  await runtime.queryClient.invalidateQueries(buildPermissionQuery(runtime));
  return runWithAccountLock(async () => {
    const { user, deviceToken: previousToken } = useAccountStore.getState();
    if (!user || !device) return null;
    if (previousToken && previousToken !== device.token)
      await runtime.api.removeDevice(previousToken);
    // Stored first, so that sign-out detaches the token even if this request's response is lost.
    useAccountStore.setState({ deviceToken: device.token });
    await runtime.api.registerDevice(device);
    return null;
  });
}

/** Attaches this device to the account once any alert is on, which is also when permission is asked for. */
export function useDeviceRegistration() {
  const runtime = useRuntime();
  const isSignedIn = useIsSignedIn();
  const permission = usePermissionStatus();
  const hasAlerts = useAccountStore((state) =>
    state.follows.some((follow) => ALERT_SETTINGS.some((setting) => follow[setting])),
  );
  return useQuery({
    queryKey: [ACCOUNT_QUERY_KEY, 'device'],
    queryFn: () => registerDevice(runtime),
    enabled:
      isSignedIn && (permission === 'granted' || (permission === 'undetermined' && hasAlerts)),
    staleTime: () => (useAccountStore.getState().deviceToken ? HOUR_MS : 0),
  });
}
