import { describeError, hasErrorCode } from '../../lib/api/errors';
import { useAppNavigation } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';
import { Toolbar } from '../../ui/Screen';
import { useIsSessionExpired } from './session';
import { useSyncError } from './sync';

/** Shows the sync problems that only the user can fix. */
export function SyncBanner() {
  const navigation = useAppNavigation();
  const error = useSyncError();
  if (useIsSessionExpired()) {
    return (
      <Toolbar>
        <Banner
          tone="warning"
          icon="person-outline"
          title="You’ve been signed out"
          message="Your teams are still here. Sign in to sync them."
          action={{ label: 'Sign in', onPress: () => navigation.navigate('SignIn') }}
        />
      </Toolbar>
    );
  }
  if (!hasErrorCode(error, 'limit_exceeded')) return null;
  return (
    <Toolbar>
      <Banner
        tone="warning"
        icon="sync"
        title="Teams aren’t syncing"
        message={`${describeError(error)} Unfollow some to resume.`}
      />
    </Toolbar>
  );
}
