import { MINUTE_MS, toIsoInstant } from '@cutline/shared';
import { groupBy, sumBy } from 'es-toolkit';
import { Router } from 'express';
import type { BaseServices } from '../services';
import type { Store } from '../store/store';

const MAX_UNLOCATED_VENUES = 50;

async function listUnlocatedVenues(store: Store) {
  const { docs } = await store.venues.where('venue.lat', '==', null).get();
  const venues = docs.map((document) => document.data());
  return Object.values(groupBy(venues, ({ venue }) => `${venue.name}|${venue.timeZone}`))
    .map((fields) => ({
      name: fields[0]?.venue.name,
      timeZone: fields[0]?.venue.timeZone,
      unplayedGameCount: sumBy(fields, ({ kickoffs }) => Object.values(kickoffs).flat().length),
    }))
    .filter((venue) => venue.unplayedGameCount > 0)
    .sort((first, second) => second.unplayedGameCount - first.unplayedGameCount)
    .slice(0, MAX_UNLOCATED_VENUES);
}

export async function buildHealthReport(store: Store) {
  const [activeSources, pauses, unlocatedVenues] = await Promise.all([
    store.sources.where('isRetired', '==', false).get(),
    store.feedPauses.get(),
    listUnlocatedVenues(store),
  ]);
  const formatInstant = (instant: number | null) =>
    instant === null ? null : toIsoInstant(instant);
  const sources = activeSources.docs.map((document) => {
    const { spec, checkedAt, dueAt, lastError, skippedRows, tableMismatches } = document.data();
    return {
      id: spec.id,
      type: spec.type,
      lastSuccessAt: formatInstant(checkedAt),
      nextPollAt: formatInstant(dueAt),
      lastError,
      skippedRows,
      tableMismatches,
    };
  });
  return {
    status:
      pauses.empty && sources.every((source) => source.lastError === null) ? 'ok' : 'degraded',
    pausedFeeds: pauses.docs.map((pause) => ({
      platform: pause.id,
      reason: pause.data().reason,
      resumeAt: formatInstant(pause.data().resumeAt),
    })),
    unlocatedVenues,
    sources,
  };
}

export function createHealthRoutes({ store, clock }: BaseServices): Router {
  // The report reads every source, so each instance builds it at most once a minute.
  let cached:
    { builtAt: number; report: Awaited<ReturnType<typeof buildHealthReport>> } | undefined;
  return Router().get('/health', async (_request, response) => {
    const now = clock.now();
    if (!cached || Math.abs(now - cached.builtAt) >= MINUTE_MS)
      cached = { builtAt: now, report: await buildHealthReport(store) };
    response.json(cached.report);
  });
}
