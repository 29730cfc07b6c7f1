import type { Provider } from '@cutline/shared';
import { useRuntime } from '../../lib/runtime';
import type { PermissionStatus } from '../../lib/services';
import { useAction } from '../../lib/useAction';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { InfoRow, ListRow } from '../../ui/rows';
import { Screen } from '../../ui/Screen';
import { ScreenScrollView } from '../../ui/scrolling';
import { SectionHeader } from '../../ui/SectionHeader';
import { useAccountStore } from '../account/accountStore';
import { signOutOfAccount } from '../account/session';
import { SyncBanner } from '../account/SyncBanner';
import { openNotificationSettings, usePermissionStatus } from '../alerts/deviceRegistration';
import { QuietHoursRow } from '../alerts/QuietHoursRow';

const PROVIDER_NAMES: Record<Provider, string> = {
  APPLE: 'Apple',
  GOOGLE: 'Google',
  EMAIL: 'e-mail',
};
const PERMISSION_DESCRIPTIONS: Record<PermissionStatus, string> = {
  granted: 'Allowed',
  denied: 'Off. Tap to allow them in system settings',
  undetermined: 'We’ll ask when you turn on an alert',
};

function AccountSection() {
  const navigation = useAppNavigation();
  const runtime = useRuntime();
  const user = useAccountStore((state) => state.user);
  const hasPendingChanges = useAccountStore(
    (state) => state.pendingEdits.length > 0 || state.pendingQuietHours !== null,
  );
  const signOut = useAction('Couldn’t sign out', () => signOutOfAccount(runtime));
  if (!user)
    return (
      <ListRow
        icon="person-outline"
        title="Sign in"
        detail="Get alerts, and sync teams across phones"
        onPress={() => navigation.navigate('SignIn')}
      />
    );

  return (
    <>
      <SyncBanner />
      <InfoRow
        icon="person"
        title={user.email ?? 'Your account'}
        detail={`Signed in with ${PROVIDER_NAMES[user.provider]} · ${hasPendingChanges ? 'Changes waiting to sync' : 'All changes synced'}`}
      />
      <Row canWrap>
        <Button
          isFlexible
          variant="secondary"
          label="Sign out"
          isBusy={signOut.isPending}
          onPress={signOut.mutate}
        />
        <Button
          isFlexible
          variant="danger"
          label="Delete account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Row>
    </>
  );
}

function NotificationsRow() {
  const runtime = useRuntime();
  const permission = usePermissionStatus() ?? 'undetermined';
  const content = {
    icon: 'notifications-outline',
    title: 'Notifications',
    detail: PERMISSION_DESCRIPTIONS[permission],
  } as const;
  return permission === 'undetermined' ? (
    <InfoRow {...content} />
  ) : (
    <ListRow {...content} onPress={() => void openNotificationSettings(runtime)} />
  );
}

export function SettingsScreen() {
  const navigation = useAppNavigation();
  return (
    <Screen isTab title="Settings">
      <ScreenScrollView>
        <SectionHeader title="Account" />
        <AccountSection />
        <SectionHeader title="Alerts" />
        <NotificationsRow />
        <QuietHoursRow />
        <ListRow
          icon="time-outline"
          title="Recent alerts"
          onPress={() => navigation.navigate('RecentAlerts')}
        />
        <SectionHeader title="Teams" />
        <ListRow
          icon="share-social-outline"
          title="Share teams"
          onPress={() => navigation.navigate('ShareTeams')}
        />
        <ListRow
          icon="calendar-outline"
          title="Calendar"
          onPress={() => navigation.navigate('Calendar')}
        />
        <SectionHeader title="Cutline" />
        <ListRow
          icon="information-circle-outline"
          title="About"
          onPress={() => navigation.navigate('About')}
        />
      </ScreenScrollView>
    </Screen>
  );
}
