import { colors } from '@cutline/design-tokens';
import type { OAuthProviderName } from '@cutline/shared';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useRuntime } from '../../lib/runtime';
import { useAction } from '../../lib/useAction';
import type { ScreenProps } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { ScreenScrollView } from '../../ui/scrolling';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { useAccountStore } from './accountStore';
import { EmailForm } from './EmailForm';
import { useIsSessionExpired, useIsSignedIn } from './session';
import { authenticateWithProvider, sendEmailLink } from './signIn';

/** Leaving without signing in withdraws the request, unless a sign-in link is on its way. */
function withdrawAlertRequest(): void {
  const { requestedAlerts, pendingEmail } = useAccountStore.getState();
  if (requestedAlerts && !pendingEmail) useAccountStore.setState({ requestedAlerts: null });
}

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const runtime = useRuntime();
  const isSignedIn = useIsSignedIn();
  const isFocused = useIsFocused();
  const isSessionExpired = useIsSessionExpired();
  const pendingEmail = useAccountStore((state) => state.pendingEmail);
  const isForAlerts = useAccountStore((state) => state.requestedAlerts !== null);
  const signIn = useAction('Couldn’t sign in', (provider: OAuthProviderName) =>
    authenticateWithProvider(runtime, provider),
  );
  const sendLink = useAction('Couldn’t send the link', (email: string) =>
    sendEmailLink(runtime, email),
  );
  const activeProvider = signIn.isPending ? signIn.variables : undefined;

  useEffect(() => withdrawAlertRequest, []);
  useEffect(() => {
    if (isSignedIn && isFocused) navigation.goBack();
  }, [isSignedIn, isFocused, navigation]);

  return (
    <Screen title="Sign in">
      <ScreenScrollView>
        {isSessionExpired && (
          <Banner
            tone="warning"
            icon="person-outline"
            title="Your session ended"
            message="Sign in again to keep your teams and alerts in sync."
          />
        )}
        <Text role="heading" variant="title">
          {isForAlerts ? 'Sign in to get alerts' : 'Your teams on every phone'}
        </Text>
        <Text color={colors.textMuted}>
          A free account adds alerts and share links. The teams you follow now come with you.
        </Text>
        <Button
          variant="secondary"
          icon="logo-apple"
          label="Continue with Apple"
          isBusy={activeProvider === 'apple'}
          isDisabled={signIn.isPending}
          onPress={() => signIn.mutate('apple')}
        />
        <Button
          variant="secondary"
          icon="logo-google"
          label="Continue with Google"
          isBusy={activeProvider === 'google'}
          isDisabled={signIn.isPending}
          onPress={() => signIn.mutate('google')}
        />
        <SectionHeader title="Or, with no password" />
        <EmailForm
          initialEmail={pendingEmail}
          submitLabel="Send sign-in link"
          isBusy={sendLink.isPending}
          onSubmit={sendLink.mutate}
        />
        {sendLink.isSuccess && (
          <Banner
            isAlert
            icon="mail-unread-outline"
            title="Check your e-mail"
            message={`We sent a sign-in link to ${sendLink.variables}.`}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
