import { getErrorMessage, MINUTE_MS, toIsoInstant } from '@cutline/shared';
import type { SourceReader } from '../feeds/sourceReader';
import { FeedHttpError, type SourceReading } from '../feeds/types';
import type { PipelineServices } from '../services';
import { computeDigest } from '../store/digest';
import type { Snapshot, SourceDocument } from '../store/leagueDocuments';
import type { Store } from '../store/store';
import { isSourceFollowed } from './demand';
import { importSchedule } from './importSchedule';
import { listPendingKickoffs, listSnapshotTeamIds } from './plan/projections';
import { getNextPollAt, getRetryAt } from './pollSchedule';
import { syncChildSources } from './sourceTree';
import { createVenueFinder, locateVenues } from './venueLocations';

const MAX_REPORTED_ROWS = 50;
const MIN_RATE_LIMIT_PAUSE_MS = 5 * MINUTE_MS;

/** PAUSED: the league refused the request, so its other sources must not be polled either. */
export type PollOutcome = 'CHANGED' | 'UNCHANGED' | 'FAILED' | 'PAUSED';

async function storeContent(
  store: Store,
  sourceId: string,
  { content }: SourceReading,
  now: number,
): Promise<Partial<SourceDocument>> {
  if (content.kind === 'listing') {
    const canRetire = content.children.length > 0 && !content.isPartial;
    await syncChildSources(store, { parentId: sourceId, specs: content.children, canRetire }, now);
    return {};
  }
  const { snapshot, tableMismatches } = await importSchedule(store, content, now);
  return {
    tableMismatches,
    teamIds: listSnapshotTeamIds(snapshot),
    pendingKickoffs: listPollKickoffs(snapshot),
  };
}

/** An event with no schedule yet is polled as if it had one game on its first day. */
function listPollKickoffs(snapshot: Snapshot): number[] {
  const isUnposted = snapshot.kind === 'event' && !snapshot.event.schedulePosted;
  return isUnposted ? [Date.parse(snapshot.event.startDate)] : listPendingKickoffs(snapshot.games);
}

async function refreshSource(
  services: PipelineServices,
  readSource: SourceReader,
  source: SourceDocument,
  now: number,
): Promise<PollOutcome> {
  const { store, operatorData, logger } = services;
  const sourceId = source.spec.id;
  const reading = await readSource(source.spec, now);
  const { content, skipped, frozenAt } = reading;
  if (content.kind !== 'listing')
    content.venues = await locateVenues(content.venues, operatorData, createVenueFinder(store));

  const fingerprint = computeDigest(JSON.stringify([content, source.invalidationCount]));
  const isChanged = fingerprint !== source.fingerprint;
  const imported = isChanged ? await storeContent(store, sourceId, reading, now) : {};
  const current = { ...source, ...imported };
  const isFollowed = await isSourceFollowed(store, current, now);
  const report = {
    skippedRows: skipped.slice(0, MAX_REPORTED_ROWS).map(({ row, reason }) => `${row}: ${reason}`),
    lastError:
      frozenAt === undefined ? null : `The feed is frozen: synced_at is ${toIsoInstant(frozenAt)}`,
  };
  await releaseSource(store, source, {
    ...imported,
    ...report,
    fingerprint,
    // A frozen feed is only as fresh as its last update, and the app must say so.
    checkedAt: frozenAt ?? now,
    failureCount: 0,
    dueAt: getNextPollAt({ sourceId, isFollowed, pendingKickoffs: current.pendingKickoffs }, now),
  });

  const hasProblem =
    report.lastError !== null || skipped.length > 0 || current.tableMismatches.length > 0;
  logger[hasProblem ? 'warn' : 'info']('Source polled', {
    sourceId,
    isChanged,
    ...report,
    tableMismatches: current.tableMismatches,
  });
  return isChanged ? 'CHANGED' : 'UNCHANGED';
}

/** Ends the lease. A due time that another writer set during the poll takes precedence. */
async function releaseSource(
  store: Store,
  { spec }: SourceDocument,
  { dueAt, ...fields }: Partial<SourceDocument>,
): Promise<void> {
  const reference = store.sources.doc(spec.id);
  await store.db.runTransaction(async (transaction) => {
    const latest = (await transaction.get(reference)).data();
    const isDueAtUnchanged = latest?.dueAt === latest?.leaseUntil;
    transaction.update(reference, { ...fields, leaseUntil: 0, ...(isDueAtUnchanged && { dueAt }) });
  });
}

async function recordFailure(
  { store, logger }: PipelineServices,
  source: SourceDocument,
  error: unknown,
  now: number,
): Promise<PollOutcome> {
  const lastError = getErrorMessage(error);
  const failureCount = source.failureCount + 1;
  logger.error('Source poll failed', { sourceId: source.spec.id, failureCount, error: lastError });
  await releaseSource(store, source, {
    lastError,
    failureCount,
    dueAt: getRetryAt(failureCount, now),
  });

  if (!(error instanceof FeedHttpError && error.isRefusal)) return 'FAILED';
  const resumeAt =
    error.status === 429 ? now + Math.max(error.retryAfterMs, MIN_RATE_LIMIT_PAUSE_MS) : null;
  await store.feedPauses.doc(source.platform).set({ reason: lastError, resumeAt });
  return 'PAUSED';
}

/** Polls one leased source and records the outcome on its document. */
export async function pollSource(
  services: PipelineServices,
  readSource: SourceReader,
  source: SourceDocument,
): Promise<PollOutcome> {
  const now = services.clock.now();
  try {
    return await refreshSource(services, readSource, source, now);
  } catch (error) {
    return recordFailure(services, source, error, now);
  }
}
