// The deployment's settings. Plain ones come from `functions/.env`, and secrets from Secret Manager.
import { z } from 'zod';

const textSchema = z.string().min(1);
const urlSchema = z
  .url({ protocol: /^https?$/ })
  .refine((url) => /^(https:|http:\/\/(127\.0\.0\.1|localhost)[:/])/.test(url), 'must use HTTPS')
  .transform((url) => url.replace(/\/$/, ''));

export const apiSettingsSchema = z.object({
  PUBLIC_URL: urlSchema,
  APP_URL: textSchema.default('cutline://'),
  APP_ID: textSchema,
  APP_STORE_URL: urlSchema,
  ANDROID_CERT_FINGERPRINTS: textSchema.transform((list) =>
    list.split(',').map((fingerprint) => fingerprint.trim()),
  ),
  APPLE_TEAM_ID: textSchema,
  APPLE_SERVICES_ID: textSchema,
  APPLE_SIGN_IN_KEY_ID: textSchema,
  APPLE_ISSUER_URL: urlSchema.default('https://appleid.apple.com'),
  OAUTH_GOOGLE_CLIENT_ID: textSchema,
  WEATHERKIT_URL: urlSchema.default('https://weatherkit.apple.com'),
  WEATHERKIT_SERVICE_ID: textSchema,
  WEATHERKIT_KEY_ID: textSchema,
});
export const apiSecretsSchema = z.object({
  WEATHERKIT_PRIVATE_KEY: textSchema,
  APPLE_SIGN_IN_PRIVATE_KEY: textSchema,
});

export const pipelineSettingsSchema = z.object({
  FEED_CONTACT: textSchema,
  FEED_REQUEST_SPACING_MS: z.coerce.number().nonnegative().default(300),
  ATHLETEONE_URL: urlSchema.default('https://api.athleteone.com/api'),
  MLS_NEXT_URL: urlSchema.default('https://mls-assist.theintelligenceplatform.com'),
});

export const alertSettingsSchema = z.object({ PUSH_GATEWAY_URL: urlSchema, APP_ID: textSchema });
export const alertSecretsSchema = z.object({ PUSH_GATEWAY_SECRET: textSchema });

export type Environment = Record<string, string | undefined>;

/** Throws an error that names every missing or invalid setting, and none of their values. */
export function readSettings<Settings>(
  schema: z.ZodType<Settings>,
  environment: Environment,
): Settings {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return environment[name] ? `${name} is invalid (${message})` : `${name} is not set`;
  });
  throw new Error(`${[...new Set(problems)].join('; ')}. See docs/deploying.md.`);
}
