import { colors } from '@cutline/design-tokens';
import { useState } from 'react';
import { hasErrorCode } from '../../lib/api/errors';
import { useRuntime, type Runtime } from '../../lib/runtime';
import { useAction } from '../../lib/useAction';
import type { ScreenProps } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { ScreenScrollView } from '../../ui/scrolling';
import { CheckRow } from '../../ui/rows';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/toast';
import type { AccountState } from './accountState';
import { useAccountStore } from './accountStore';
import { deleteAccount } from './session';
import { authenticateWithProvider, sendEmailLink } from './signIn';
import { SignInRequired } from './SignInRequired';

type User = NonNullable<AccountState['user']>;

/** Nothing is erased until the user has proved their identity again. */
async function reauthenticateAndDelete(
  runtime: Runtime,
  { provider, email }: User,
): Promise<'DELETED' | 'CANCELLED' | 'LINK_SENT'> {
  const proof =
    provider === 'EMAIL'
      ? { authorizationCode: null }
      : await authenticateWithProvider(runtime, provider === 'APPLE' ? 'apple' : 'google');
  if (!proof) return 'CANCELLED';
  try {
    await deleteAccount(runtime, proof.authorizationCode);
    return 'DELETED';
  } catch (error) {
    if (provider !== 'EMAIL' || !email || !hasErrorCode(error, 'recent_sign_in_required'))
      throw error;
    await sendEmailLink(runtime, email);
    return 'LINK_SENT';
  }
}

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const runtime = useRuntime();
  const user = useAccountStore((state) => state.user);
  const [isConfirmed, setIsConfirmed] = useState(false);
  const deletion = useAction('Couldn’t delete your account', async (deletedUser: User) => {
    const result = await reauthenticateAndDelete(runtime, deletedUser);
    if (result === 'DELETED') {
      showToast({ title: 'Your account is deleted' });
      navigation.popTo('Tabs');
    }
    return result;
  });

  return (
    <Screen title="Delete account">
      <ScreenScrollView>
        {user ? (
          <>
            <Text variant="strong">{user.email}</Text>
            <Text color={colors.textMuted}>
              This erases your followed teams, labels, alerts, share links and calendar address, on
              every device. We’ll check that it’s you first.
            </Text>
            <CheckRow
              title="I understand that this can’t be undone"
              isChecked={isConfirmed}
              onPress={() => setIsConfirmed(!isConfirmed)}
            />
            <Button
              variant="danger"
              icon="trash-outline"
              label="Delete my account"
              isDisabled={!isConfirmed}
              isBusy={deletion.isPending}
              onPress={() => deletion.mutate(user)}
            />
            {deletion.data === 'LINK_SENT' && (
              <Banner
                isAlert
                icon="mail-unread-outline"
                title="Confirm by e-mail"
                message="Open the link we sent you on this phone, then tap Delete again."
              />
            )}
          </>
        ) : (
          <SignInRequired
            icon="person-outline"
            title="You’re signed out"
            message="Sign in to the account that you want to delete."
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
