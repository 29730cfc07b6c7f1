import { toProvider } from '@cutline/shared';
import { deleteUser, onAuthStateChanged, signOut, type User } from 'firebase/auth';
import { useEffect } from 'react';
import { create } from 'zustand';
import { hasErrorCode } from '../../lib/api/errors';
import { clearAccountCache } from '../../lib/cache/persister';
import { useRuntime, type Runtime } from '../../lib/runtime';
import { navigationRef } from '../../navigation/routes';
import { attachUser, SIGNED_OUT_STATE } from './accountState';
import { runWithAccountLock, useAccountStore } from './accountStore';
import { sendPendingChanges } from './syncRequests';

/** `isEnding` tells the user's own sign-out apart from a session that Firebase ended. */
const useSession = create(() => ({ hasUser: false, isExpired: false, isEnding: false }));

export function useIsSessionExpired(): boolean {
  return useSession((session) => session.isExpired);
}

/** Reads the stored user, because Firebase's own restore waits on the network. */
export function useIsSignedIn(): boolean {
  const isExpired = useIsSessionExpired();
  return useAccountStore((state) => state.user !== null) && !isExpired;
}

function describeUser({ uid, email, providerData }: User) {
  // An account with several methods counts as Apple's, whose token must be revoked on deletion.
  const { providerId } =
    providerData.find((entry) => entry.providerId === 'apple.com') ?? providerData[0] ?? {};
  return { id: uid, email, provider: toProvider(providerId) };
}

export function useSessionTracking(): void {
  const { auth, push, queryClient } = useRuntime();
  useEffect(
    () =>
      onAuthStateChanged(auth, (user) => {
        const storedUser = useAccountStore.getState().user;
        if (user && storedUser && user.uid !== storedUser.id)
          void Promise.allSettled([
            clearAccountCache(queryClient),
            runWithAccountLock(() => push.unregister()),
          ]);
        if (user)
          useAccountStore.setState((state) => attachUser(state, describeUser(user), Date.now()));

        const isExpired = !user && storedUser !== null && !useSession.getState().isEnding;
        // A session that was already over at launch gets a banner, and does not block the day's games.
        if (isExpired && useSession.getState().hasUser) navigationRef.navigate('SignIn');
        useSession.setState({ isExpired, hasUser: user !== null });
      }),
    [auth, push, queryClient],
  );
}

function endSession({ queryClient }: Runtime, releaseAccount: () => Promise<void>): Promise<void> {
  return runWithAccountLock(async () => {
    useSession.setState({ isEnding: true });
    try {
      await releaseAccount();
      useAccountStore.setState(SIGNED_OUT_STATE);
      useSession.setState({ isExpired: false });
      await clearAccountCache(queryClient);
    } finally {
      useSession.setState({ isEnding: false });
    }
  });
}

/** Fails offline when there are unsent edits or a push token, which would otherwise be lost or left attached. */
export function signOutOfAccount(runtime: Runtime): Promise<void> {
  const { api, auth, push } = runtime;
  return endSession(runtime, async () => {
    const { deviceToken } = useAccountStore.getState();
    try {
      await sendPendingChanges(api);
      if (deviceToken) await api.removeDevice(deviceToken);
    } catch (error) {
      if (!hasErrorCode(error, 'unauthenticated')) throw error;
      // The server no longer accepts this session, so the token is invalidated at its source.
      await push.unregister();
    }
    await signOut(auth);
  });
}

/** The user must have just reauthenticated. It is safe to repeat after a failure. */
export function deleteAccount(
  runtime: Runtime,
  appleAuthorizationCode: string | null,
): Promise<void> {
  const { api, auth } = runtime;
  return endSession(runtime, async () => {
    await api.deleteAccount(appleAuthorizationCode);
    if (auth.currentUser) await deleteUser(auth.currentUser);
  });
}
