import { z } from 'zod';

/** Safe as a Firestore document ID, a URL path segment and an item of a comma-separated list. */
export const idSchema = z
  .string()
  .regex(/^[A-Za-z0-9][\w-]{0,119}$/, 'must be 1–120 letters, digits, hyphens or underscores');

export const instantSchema = z.iso.datetime();
export const calendarDateSchema = z.iso.date();
export const wallTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'must be HH:mm');
export const countSchema = z.int().nonnegative();

/** Formats validation issues as `path: message`, for error responses and import reports. */
export function describeValidationError(error: z.ZodError): string {
  return error.issues
    .slice(0, 3)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
}
