import { spacing } from '@cutline/design-tokens';
import { StyleSheet, View } from 'react-native';
import { describeError, hasErrorCode } from '../../lib/api/errors';
import { useAppNavigation } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';
import { useIsSessionExpired } from './session';
import { useSyncError } from './sync';

/** Shows the sync problems that only the user can fix. */
export function SyncBanner() {
  const navigation = useAppNavigation();
  const error = useSyncError();
  if (useIsSessionExpired()) {
    return (
      <View style={styles.banner}>
        <Banner
          tone="warning"
          icon="person-outline"
          title="You’ve been signed out"
          message="Your teams are still here. Sign in to sync them."
          action={{ label: 'Sign in', onPress: () => navigation.navigate('SignIn') }}
        />
      </View>
    );
  }
  if (!hasErrorCode(error, 'limit_exceeded')) return null;
  return (
    <View style={styles.banner}>
      <Banner
        tone="warning"
        icon="sync"
        title="Teams aren’t syncing"
        message={`${describeError(error)} Unfollow some to resume.`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.sm },
});
