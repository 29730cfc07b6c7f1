import { FirebaseAuthError } from 'firebase-admin/auth';
import { expect, test } from 'vitest';
import { authenticate } from './authentication';

function authenticateWithError(error) {
  return authenticate(
    { auth: { verifyIdToken: () => Promise.reject(error) } },
    { get: () => 'Bearer token' },
  );
}

test.each([
  'Error fetching public keys for Google certs: backend error',
  'Error while making request: socket hang up. Error code: ECONNRESET',
])('"%s" is an outage and not a 401', async (message) => {
  const error = new FirebaseAuthError({ code: 'argument-error', message });
  await expect(authenticateWithError(error)).rejects.toBe(error);
});

test('an invalid signature is a 401', async () => {
  const error = new FirebaseAuthError({
    code: 'argument-error',
    message: 'Firebase ID token has invalid signature.',
  });
  await expect(authenticateWithError(error)).rejects.toMatchObject({ status: 401 });
});
