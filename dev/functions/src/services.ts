import type { PushSender } from '@cutline/functions/src/alerts/pushSender';
import {
  configureApiServices,
  configurePipelineServices,
} from '@cutline/functions/src/configureServices';
import type { ServiceFactories } from '@cutline/functions/src/createFunctions';
import { loadOperatorData } from '@cutline/functions/src/operator/operatorData';
import { operatorDataSchema } from '@cutline/functions/src/operator/schemas';
import type { Logger } from '@cutline/functions/src/services';
import { readSettings, type Environment } from '@cutline/functions/src/settings';
import { createStore } from '@cutline/functions/src/store/store';
import { once } from 'es-toolkit';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { createMovableClock } from './clock';

const devSettingsSchema = z.object({
  DEV_PROJECT_ID: z.string(),
  DEV_SERVER_URL: z.string(),
  DEV_CLOCK_FILE: z.string(),
  /** Base64, because an env file cannot carry JSON's quotes. */
  DEV_OPERATOR_OVERRIDES: z.string(),
});

function createRecordingPushSender(devServerUrl: string): PushSender {
  return {
    async send(messages) {
      const response = await fetch(`${devServerUrl}/dev/pushes`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(messages),
      });
      return messages.map(() => (response.ok ? 'SENT' : 'FAILED'));
    },
  };
}

/** The real adapters at the dev server's addresses, with a movable clock and a recording push sender. */
export function createDevFactories(environment: Environment, logger: Logger): ServiceFactories {
  const getSettings = () => readSettings(devSettingsSchema, environment);
  // A service account ID keeps firebase-admin from asking the cloud metadata address for one.
  const getApp = once(() =>
    initializeApp(
      { projectId: getSettings().DEV_PROJECT_ID, serviceAccountId: 'dev@example.invalid' },
      getSettings().DEV_PROJECT_ID,
    ),
  );
  const createBaseServices = () => ({
    store: createStore(getFirestore(getApp())),
    clock: createMovableClock(getSettings().DEV_CLOCK_FILE),
    logger,
  });

  return {
    createBaseServices,
    createApiServices: () =>
      configureApiServices(createBaseServices(), getAuth(getApp()), environment),
    createPipelineServices() {
      const overrides = operatorDataSchema
        .partial()
        .parse(JSON.parse(atob(getSettings().DEV_OPERATOR_OVERRIDES)));
      return {
        ...configurePipelineServices(createBaseServices(), environment),
        operatorData: loadOperatorData(overrides),
      };
    },
    createAlertServices: () => ({
      ...createBaseServices(),
      pushSender: createRecordingPushSender(getSettings().DEV_SERVER_URL),
    }),
    apiSecrets: [],
    alertSecrets: [],
  };
}
