import { errorResponseSchema } from '@cutline/shared';
import { isAxiosError } from 'axios';

export const OFFLINE_MESSAGE = 'Can’t reach Cutline. Check your connection and try again.';

/** An error whose message is written for the user. */
export class UserFacingError extends Error {}

export class ApiError extends UserFacingError {
  constructor(
    message: string,
    /** The API's error code, `offline` or `invalid_response`. */
    readonly code: string,
  ) {
    super(message);
  }
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const response = isAxiosError(error) ? error.response : undefined;
  const refusal = errorResponseSchema.safeParse(response?.data).data?.error;
  // A 404 page from a captive portal is not the API's refusal, so it counts as being offline.
  if (!response || !refusal || response.status >= 500)
    return new ApiError(OFFLINE_MESSAGE, 'offline');
  return new ApiError(
    response.status === 401 ? 'Please sign in again.' : refusal.message,
    refusal.code,
  );
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}

export function describeError(error: unknown): string {
  return error instanceof UserFacingError
    ? error.message
    : 'Something went wrong. Please try again.';
}
