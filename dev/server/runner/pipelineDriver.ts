// The emulator never fires scheduled functions, so this runs the same two jobs in their place.
import { tick } from '@cutline/functions/src/alerts/tick';
import type { ServiceFactories } from '@cutline/functions/src/createFunctions';
import { pollDueSources } from '@cutline/functions/src/pipeline/pollDueSources';
import pLimit from 'p-limit';

export function createPipelineDriver(factories: ServiceFactories) {
  const pipelineServices = factories.createPipelineServices();
  const alertServices = factories.createAlertServices();
  const { store, clock } = pipelineServices;
  const runExclusively = pLimit(1);

  async function runDueWork(): Promise<void> {
    await pollDueSources(pipelineServices);
    await tick(alertServices, clock.now());
  }

  async function pollEverything(): Promise<void> {
    const { docs } = await store.sources.where('isRetired', '==', false).select().get();
    const batch = store.db.batch();
    for (const { ref } of docs) batch.update(ref, { dueAt: 0 });
    await batch.commit();
    await runDueWork();
  }

  return {
    store,
    runDueWork: () => runExclusively(runDueWork),
    pollEverything: () => runExclusively(pollEverything),
    stop: () => runExclusively(() => store.db.terminate()),
  };
}

export type PipelineDriver = ReturnType<typeof createPipelineDriver>;
