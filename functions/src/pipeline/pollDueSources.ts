import { MINUTE_MS } from '@cutline/shared';
import { once } from 'es-toolkit';
import { createSourceReader, type SourceReader } from '../feeds/sourceReader';
import {
  listLeagueRoots,
  listTournamentRoots,
  platformSchema,
  type Platform,
} from '../feeds/sourceSpecs';
import { readCatalog, rebuildCatalog } from '../league/catalog';
import type { PipelineServices } from '../services';
import type { SourceDocument } from '../store/leagueDocuments';
import { compareAndSet } from '../store/operations';
import { pollSource, type PollOutcome } from './pollSource';
import { syncChildSources } from './sourceTree';

/** Longer than one poll can take, so a lease expires only after a crash. */
const LEASE_MS = 3 * MINUTE_MS;
const PAGE_SIZE = 40;
const WORKERS_PER_PLATFORM = 4;

export type PollCounts = Record<PollOutcome, number>;

/** Yields each due source of `platform` after taking its lease. */
async function* leaseDueSources(
  { store, clock }: PipelineServices,
  platform: Platform,
): AsyncGenerator<SourceDocument> {
  while (true) {
    const now = clock.now();
    const { docs } = await store.sources
      .where('platform', '==', platform)
      .where('dueAt', '<=', now)
      .orderBy('dueAt')
      .limit(PAGE_SIZE)
      .get();
    const available = docs.filter((document) => document.data().leaseUntil <= now);
    if (available.length === 0) return;
    for (const document of available) {
      const leaseUntil = clock.now() + LEASE_MS;
      if (await compareAndSet(document, { leaseUntil, dueAt: leaseUntil })) yield document.data();
    }
  }
}

async function pollPlatform(
  services: PipelineServices,
  readSource: SourceReader,
  platform: Platform,
  deadline: number,
): Promise<PollOutcome[]> {
  const pause = await services.store.feedPauses.doc(platform).get();
  if (pause.exists) {
    if ((pause.data()?.resumeAt ?? Infinity) > services.clock.now()) return [];
    await pause.ref.delete();
  }

  const outcomes: PollOutcome[] = [];
  const dueSources = leaseDueSources(services, platform);
  // The workers share one generator, so a `break` in any of them stops them all.
  const runWorker = async () => {
    for await (const source of dueSources) {
      const outcome = await pollSource(services, readSource, source);
      outcomes.push(outcome);
      if (outcome === 'PAUSED' || performance.now() > deadline) break;
    }
  };
  await Promise.all(Array.from({ length: WORKERS_PER_PLATFORM }, runWorker));
  return outcomes;
}

/** Polls every due source, and those that they make due, until none is left or the time budget ends. */
export async function pollDueSources(
  services: PipelineServices,
  timeBudgetMs = Infinity,
): Promise<PollCounts> {
  const { store, clock, operatorData } = services;
  const deadline = performance.now() + timeBudgetMs;
  const counts: PollCounts = { CHANGED: 0, UNCHANGED: 0, FAILED: 0, PAUSED: 0 };

  // Tournament entrants are matched against the catalog, so tournaments wait until there is one.
  const hasCatalog = await rebuildCatalog(store);
  const specs = [
    ...listLeagueRoots(operatorData),
    ...(hasCatalog ? listTournamentRoots(operatorData) : []),
  ];
  await syncChildSources(store, { parentId: null, specs, canRetire: true }, clock.now());

  const readSource = createSourceReader({
    ...services,
    loadCatalog: once(() => readCatalog(store)),
  });
  const drainPlatform = async (platform: Platform) => {
    let outcomes: PollOutcome[];
    do {
      outcomes = await pollPlatform(services, readSource, platform, deadline);
      for (const outcome of outcomes) counts[outcome] += 1;
    } while (outcomes.length > 0 && performance.now() < deadline);
  };
  await Promise.all(platformSchema.options.map(drainPlatform));
  if (counts.CHANGED > 0) await rebuildCatalog(store);
  return counts;
}
