import { describeError, hasErrorCode } from '../../lib/api/errors';
import { useRuntime } from '../../lib/runtime';
import { Banner } from '../../ui/Banner';
import {
  openNotificationSettings,
  useDeviceRegistration,
  usePermissionStatus,
} from './deviceRegistration';

/** Says why alerts cannot reach this phone, if they cannot. */
export function DeliveryBanner() {
  const runtime = useRuntime();
  const { error, refetch } = useDeviceRegistration();
  if (usePermissionStatus() === 'denied') {
    const action = {
      label: 'Open settings',
      onPress: () => void openNotificationSettings(runtime),
    };
    return (
      <Banner
        tone="warning"
        icon="notifications-off-outline"
        title="Notifications are off"
        message="Allow them in system settings to get alerts on this phone."
        action={action}
      />
    );
  }
  if (!error || hasErrorCode(error, 'offline')) return null;
  return (
    <Banner
      tone="warning"
      icon="notifications-off-outline"
      title="Alerts can’t reach this phone yet"
      message={describeError(error)}
      action={{ label: 'Retry', onPress: () => void refetch() }}
    />
  );
}
