import { toProvider, type Provider } from '@cutline/shared';
import type { Request } from 'express';
import { FirebaseAuthError } from 'firebase-admin/auth';
import type { ApiServices } from '../services';
import { ApiError } from './errors';

export interface Caller {
  userId: string;
  email: string | null;
  provider: Provider;
  /** When the user last proved their identity, in epoch milliseconds. */
  signedInAt: number;
}

/** An outage must not look like an expired session, which would sign the user out. */
function isOutage({ code, message }: FirebaseAuthError): boolean {
  // firebase-admin gives a failed download of Google's keys the same code as a malformed token.
  return (
    code === 'auth/internal-error' ||
    /^Error (fetching public keys|while making request)/.test(message)
  );
}

/** The only source of a request's user. The API bypasses Firestore rules, so nothing else is trusted. */
export async function authenticate({ auth }: ApiServices, request: Request): Promise<Caller> {
  const idToken = /^Bearer (\S+)$/.exec(request.get('Authorization') ?? '')?.[1];
  if (!idToken)
    throw new ApiError(
      401,
      'unauthenticated',
      'The Authorization header must carry a Bearer ID token.',
    );
  try {
    const checkRevoked = true;
    const token = await auth.verifyIdToken(idToken, checkRevoked);
    return {
      userId: token.uid,
      email: token.email ?? null,
      provider: toProvider(token.firebase.sign_in_provider),
      signedInAt: token.auth_time * 1000,
    };
  } catch (error) {
    if (!(error instanceof FirebaseAuthError) || isOutage(error)) throw error;
    throw new ApiError(401, 'unauthenticated', `The ID token was rejected (${error.code}).`);
  }
}
