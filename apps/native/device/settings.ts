import Constants from 'expo-constants';
import { z } from 'zod';

const buildSettingsSchema = z.object({
  apiUrl: z.string(),
  appId: z.string(),
  linkOrigins: z.array(z.string()),
  firebase: z.object({ apiKey: z.string(), projectId: z.string() }),
});

/** Reads the values that app.config.ts put into the build. */
export function readBuildSettings(): z.infer<typeof buildSettingsSchema> {
  return buildSettingsSchema.parse(Constants.expoConfig?.extra);
}
