import type { OAuthProviderName } from '@cutline/shared';
import {
  EmailAuthProvider,
  GoogleAuthProvider,
  OAuthProvider,
  reauthenticateWithCredential,
  sendSignInLinkToEmail,
  signInWithCredential,
  signInWithEmailLink,
} from 'firebase/auth';
import { z } from 'zod';
import { hasErrorCode, OFFLINE_MESSAGE, UserFacingError } from '../../lib/api/errors';
import type { Runtime } from '../../lib/runtime';
import { useAccountStore } from './accountStore';

export const emailSchema = z
  .string()
  .trim()
  .pipe(z.email('Enter an e-mail address like name@example.com.'));

const AUTH_ERROR_MESSAGES = {
  'auth/network-request-failed': OFFLINE_MESSAGE,
  'auth/invalid-action-code': 'This link was already used or has expired. Ask for a new one.',
  'auth/expired-action-code': 'This link has expired. Ask for a new one.',
  'auth/invalid-email': 'That isn’t the address this link was sent to.',
  'auth/user-mismatch': 'That’s a different account from the one signed in on this phone.',
  'auth/user-disabled': 'This account has been disabled.',
  'auth/too-many-requests': 'Too many attempts. Please wait a few minutes.',
  'auth/account-exists-with-different-credential':
    'This address already has an account. Sign in the way you did before.',
};

/** Rethrows a Firebase error with a message for the user. */
function rethrowAuthError(error: unknown): never {
  const message = Object.entries(AUTH_ERROR_MESSAGES).find(([code]) =>
    hasErrorCode(error, code),
  )?.[1];
  throw message ? new UserFacingError(message) : error;
}

/** Signs in, or reauthenticates the current user. Resolves with null when the user cancels. */
export async function authenticateWithProvider(
  { auth, identity }: Runtime,
  provider: OAuthProviderName,
): Promise<{ authorizationCode: string | null } | null> {
  const tokens = await identity.requestTokens(provider);
  if (!tokens) return null;
  const { idToken, rawNonce, authorizationCode } = tokens;
  const credential =
    provider === 'apple'
      ? new OAuthProvider('apple.com').credential({ idToken, rawNonce })
      : GoogleAuthProvider.credential(idToken);
  await auth.authStateReady();
  await (
    auth.currentUser
      ? reauthenticateWithCredential(auth.currentUser, credential)
      : signInWithCredential(auth, credential)
  ).catch(rethrowAuthError);
  return { authorizationCode };
}

export async function sendEmailLink({ auth, settings }: Runtime, email: string): Promise<void> {
  await sendSignInLinkToEmail(auth, email, {
    url: `${settings.apiUrl}/email-link`,
    handleCodeInApp: true,
    iOS: { bundleId: settings.appId },
    android: { packageName: settings.appId },
  }).catch(rethrowAuthError);
  // The address stays on the device. In the link, it would let a forwarded link sign someone in unasked.
  useAccountStore.setState({ pendingEmail: email });
}

/** With a user signed in, a link only reauthenticates that user. It never switches accounts. */
export async function authenticateWithEmailLink(
  { auth }: Runtime,
  email: string,
  link: string,
): Promise<'SIGNED_IN' | 'REAUTHENTICATED'> {
  await auth.authStateReady();
  if (!auth.currentUser) {
    await signInWithEmailLink(auth, email, link).catch(rethrowAuthError);
    return 'SIGNED_IN';
  }
  await reauthenticateWithCredential(
    auth.currentUser,
    EmailAuthProvider.credentialWithLink(email, link),
  ).catch(rethrowAuthError);
  useAccountStore.setState({ pendingEmail: null });
  return 'REAUTHENTICATED';
}
