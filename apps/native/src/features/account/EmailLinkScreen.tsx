import { colors } from '@cutline/design-tokens';
import { isSignInWithEmailLink } from 'firebase/auth';
import { useEffect, useState } from 'react';
import { describeError } from '../../lib/api/errors';
import { useRuntime } from '../../lib/runtime';
import { useAction } from '../../lib/useAction';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { ScreenScrollView } from '../../ui/scrolling';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/toast';
import { useAccountStore } from './accountStore';
import { EmailForm } from './EmailForm';
import { authenticateWithEmailLink } from './signIn';

function EmailLinkForm({ link }: { link: string }) {
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const [knownEmail] = useState(() => useAccountStore.getState().pendingEmail);
  const { mutate, isPending, error } = useAction('Couldn’t sign in', async (email: string) => {
    const result = await authenticateWithEmailLink(runtime, email, link);
    showToast({ title: `Signed in as ${email}` });
    // A signed-in device asks for a link only to confirm a deletion.
    if (result === 'REAUTHENTICATED' && knownEmail) navigation.popTo('DeleteAccount');
    else navigation.goBack();
  });

  useEffect(() => {
    if (knownEmail) mutate(knownEmail);
  }, [knownEmail, mutate]);

  return (
    <>
      <Text role="heading" variant="title">
        Confirm your e-mail
      </Text>
      <Text color={colors.textMuted}>Enter the address that this link was sent to.</Text>
      {error && <Banner tone="error" icon="alert-circle-outline" title={describeError(error)} />}
      <EmailForm
        initialEmail={knownEmail}
        submitLabel="Finish signing in"
        isBusy={isPending}
        onSubmit={mutate}
      />
      <Button variant="text" label="Get a new link" onPress={() => navigation.popTo('SignIn')} />
    </>
  );
}

export function EmailLinkScreen({ navigation, route: { params = {} } }: ScreenProps<'EmailLink'>) {
  const { auth, settings } = useRuntime();
  const query = Object.entries(params).map(
    ([name, value]) => `${name}=${encodeURIComponent(value)}`,
  );
  const link = `${settings.apiUrl}/email-link?${query.join('&')}`;
  return (
    <Screen title="Sign in">
      <ScreenScrollView>
        {isSignInWithEmailLink(auth, link) ? (
          <EmailLinkForm key={link} link={link} />
        ) : (
          <EmptyState
            icon="link-outline"
            title="This link is incomplete"
            message="Ask for a new sign-in link."
            action={{ label: 'Get a new link', onPress: () => navigation.popTo('SignIn') }}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
