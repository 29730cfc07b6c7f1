import { HOUR_MS, LIMITS } from '@cutline/shared';
import type { Request } from 'express';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import type { BaseServices } from '../services';
import { computeDigest } from '../store/digest';
import { ApiError } from './errors';

const LIMIT_DESCRIPTIONS = {
  failedLookupsPerHour: 'failed link look-ups',
  signInStartsPerHour: 'sign-in attempts',
};

/** Throws 429 when the caller's address has reached the hourly limit. Returns a function that counts one use. */
export async function checkRateLimit(
  { store, clock }: BaseServices,
  request: Request,
  name: keyof typeof LIMIT_DESCRIPTIONS,
): Promise<() => Promise<unknown>> {
  const windowEnd = (Math.floor(clock.now() / HOUR_MS) + 1) * HOUR_MS;
  const reference = store.rateLimits.doc(computeDigest(`${name}|${request.ip}|${windowEnd}`));
  if (((await reference.get()).data()?.count ?? 0) >= LIMITS[name]) {
    throw new ApiError(
      429,
      'limit_exceeded',
      `The limit is ${LIMITS[name]} ${LIMIT_DESCRIPTIONS[name]} an hour. Try again later.`,
    );
  }
  return () =>
    reference.set(
      { count: FieldValue.increment(1), expiresAt: Timestamp.fromMillis(windowEnd) },
      { merge: true },
    );
}
