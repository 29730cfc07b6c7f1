import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import {
  configureAlertServices,
  configureApiServices,
  configurePipelineServices,
} from './configureServices';
import { createFunctions } from './createFunctions';
import type { BaseServices } from './services';
import { alertSecretsSchema, apiSecretsSchema } from './settings';
import { createStore } from './store/store';

initializeApp();

function createBaseServices(): BaseServices {
  return { store: createStore(getFirestore()), clock: Date, logger };
}

export const { api, pollFeeds, sendAlerts, purgeDeletedUser } = createFunctions({
  createBaseServices,
  createApiServices: () => configureApiServices(createBaseServices(), getAuth(), process.env),
  createPipelineServices: () => configurePipelineServices(createBaseServices(), process.env),
  createAlertServices: () => configureAlertServices(createBaseServices(), process.env),
  apiSecrets: apiSecretsSchema.keyof().options,
  alertSecrets: alertSecretsSchema.keyof().options,
});
