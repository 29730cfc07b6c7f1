import { once } from 'es-toolkit';
import { user } from 'firebase-functions/v1/auth';
import { onRequest } from 'firebase-functions/v2/https';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { deleteAccountData } from './accounts/accounts';
import { tick, TICK_TIMEOUT_SECONDS } from './alerts/tick';
import { createApi } from './api/createApi';
import type { AlertServices, ApiServices, BaseServices, PipelineServices } from './services';

const POLL_BUDGET_MS = 240_000;

/** Factories, because secrets are readable only at run time and only by the function that binds them. */
export interface ServiceFactories {
  createBaseServices: () => BaseServices;
  createApiServices: () => ApiServices;
  createPipelineServices: () => PipelineServices;
  createAlertServices: () => AlertServices;
  apiSecrets: string[];
  alertSecrets: string[];
}

export function createFunctions(factories: ServiceFactories) {
  const getApi = once(() => createApi(factories.createApiServices()));
  const getPipelineServices = once(factories.createPipelineServices);
  const getAlertServices = once(factories.createAlertServices);

  return {
    api: onRequest(
      {
        secrets: factories.apiSecrets,
        invoker: 'public',
        memory: '512MiB',
        timeoutSeconds: 30,
        maxInstances: 20,
      },
      (request, response) => {
        getApi()(request, response);
      },
    ),

    // One instance keeps the request spacing and the ETag cache in a single process.
    pollFeeds: onSchedule(
      { schedule: '* * * * *', memory: '1GiB', timeoutSeconds: 420, maxInstances: 1 },
      async () => {
        // Loaded on demand so that the ZIP table stays out of the API's cold start.
        const { pollDueSources } = await import('./pipeline/pollDueSources');
        await pollDueSources(getPipelineServices(), POLL_BUDGET_MS);
      },
    ),

    sendAlerts: onSchedule(
      {
        schedule: '* * * * *',
        secrets: factories.alertSecrets,
        memory: '1GiB',
        timeoutSeconds: TICK_TIMEOUT_SECONDS,
        maxInstances: 1,
      },
      () => {
        const services = getAlertServices();
        return tick(services, services.clock.now());
      },
    ),

    // Covers a user deleted in the console, and a second device that synced during a deletion.
    purgeDeletedUser: user().onDelete(({ uid }) =>
      deleteAccountData(factories.createBaseServices().store, uid),
    ),
  };
}
