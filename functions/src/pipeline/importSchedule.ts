import { getTeamIds } from '@cutline/shared';
import { isEqual, uniq } from 'es-toolkit';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { queueAlerts } from '../alerts/alertQueue';
import { getReminderDueAtAfterImport } from '../alerts/reminders';
import { detectAlerts } from '../alerts/triggers';
import type { Schedule } from '../feeds/types';
import { readSnapshot } from '../league/snapshots';
import { decodeSlices } from '../league/teamSchedule';
import type { Snapshot, TeamSlice } from '../store/leagueDocuments';
import { readDocuments } from '../store/operations';
import { encodePayload } from '../store/payload';
import type { Store } from '../store/store';
import { getScheduleId, planImport, type ImportPlan } from './plan/planImport';
import {
  buildCatalogEntry,
  buildTeamSlices,
  listPendingKickoffs,
  listSnapshotTeamIds,
} from './plan/projections';
import { buildMatchKey } from './venueLocations';

interface ImportContext {
  store: Store;
  transaction: Transaction;
  sourceId: string;
}

interface StoredTeam {
  teamId: string;
  ownSlice: TeamSlice | undefined;
  otherSlices: TeamSlice[];
}

/** Reads every team in the received or the stored schedule. */
async function readTeams(
  { store, transaction, sourceId }: ImportContext,
  schedule: Schedule,
  previous: Snapshot | undefined,
): Promise<StoredTeam[]> {
  const teams = schedule.kind === 'conference' ? schedule.teams : schedule.entrants;
  const teamIds = uniq([
    ...teams.map(({ id }) => id),
    ...schedule.games.flatMap(getTeamIds),
    ...(previous ? listSnapshotTeamIds(previous) : []),
  ]);
  const documents = await readDocuments(
    teamIds.map((teamId) => store.teams.doc(teamId)),
    transaction,
  );
  return teamIds.map((teamId, index) => {
    const { [sourceId]: ownSlice, ...otherSlices } = decodeSlices(documents[index]);
    return { teamId, ownSlice, otherSlices: Object.values(otherSlices) };
  });
}

/** The part of a slice that the team's other conferences depend on. */
function selectSharedFacts(slice: TeamSlice | undefined): unknown {
  if (!slice?.conference) return null;
  return slice.membership ? [slice.membership.isListed, slice.games.length] : slice.games;
}

function writeTeams(
  { store, transaction, sourceId }: ImportContext,
  snapshot: Snapshot,
  teams: readonly StoredTeam[],
  now: number,
): void {
  const slices = buildTeamSlices(snapshot);
  const dependentSourceIds = new Set<string>();

  for (const { teamId, ownSlice, otherSlices } of teams) {
    // A team that leaves its last conference keeps its final slice, so that its followers see "Season ended".
    const hasLeftCatalog =
      ownSlice?.membership &&
      ![slices.get(teamId), ...otherSlices].some(
        (candidate) => candidate?.membership && !candidate.isRetired,
      );
    const slice = hasLeftCatalog ? { ...ownSlice, isRetired: true } : slices.get(teamId);
    if (isEqual(slice, ownSlice)) continue;
    // Resetting `requestedAt` makes the team's next request mark a new source as followed too.
    const fields = {
      slices: { [sourceId]: slice ? encodePayload(slice) : FieldValue.delete() },
      ...(!ownSlice && { requestedAt: 0 }),
    };
    transaction.set(store.teams.doc(teamId), fields, { merge: true });

    if (isEqual(selectSharedFacts(slice), selectSharedFacts(ownSlice))) continue;
    for (const { membership, isRetired } of otherSlices) {
      if (membership && !isRetired) dependentSourceIds.add(membership.team.conferenceId);
    }
  }
  for (const dependentId of dependentSourceIds) {
    transaction.update(store.sources.doc(dependentId), {
      invalidationCount: FieldValue.increment(1),
      dueAt: now,
    });
  }
}

function writeVenues(
  { store, transaction, sourceId }: ImportContext,
  snapshot: Snapshot,
  previous: Snapshot | undefined,
): void {
  const selectVenue = (source: Snapshot | undefined, venueId: string) => ({
    venue: source?.venues.find(({ id }) => id === venueId),
    kickoffs: listPendingKickoffs(source?.games.filter((game) => game.venueId === venueId) ?? []),
  });
  for (const venueId of uniq(
    [...snapshot.venues, ...(previous?.venues ?? [])].map(({ id }) => id),
  )) {
    const { venue, kickoffs } = selectVenue(snapshot, venueId);
    if (isEqual({ venue, kickoffs }, selectVenue(previous, venueId))) continue;
    const fields = {
      kickoffs: { [sourceId]: kickoffs },
      ...(venue && { venue, matchKey: buildMatchKey(venue) }),
    };
    transaction.set(store.venues.doc(venueId), fields, { merge: true });
  }
}

function writeSnapshot(
  { store, transaction, sourceId }: ImportContext,
  snapshot: Snapshot,
  previous: Snapshot | undefined,
  now: number,
): void {
  if (isEqual(snapshot, previous)) return;
  transaction.set(store.snapshots.doc(sourceId), {
    payload: encodePayload(snapshot),
    reminderDueAt: getReminderDueAtAfterImport(snapshot.games, now),
  });

  if (snapshot.kind !== 'conference') return;
  const entry = buildCatalogEntry(snapshot);
  if (previous?.kind === 'conference' && isEqual(entry, buildCatalogEntry(previous))) return;
  transaction.set(store.catalogEntries.doc(sourceId), {
    payload: encodePayload(entry),
    updatedAt: FieldValue.serverTimestamp(),
  });
}

/** Stores a schedule in one transaction: games, changes, table, derived views and due alerts. */
export function importSchedule(store: Store, schedule: Schedule, now: number): Promise<ImportPlan> {
  return store.db.runTransaction(async (transaction) => {
    const context = { store, transaction, sourceId: getScheduleId(schedule) };
    const [source, previous] = await Promise.all([
      transaction.get(store.sources.doc(context.sourceId)),
      readSnapshot(store, context.sourceId, transaction),
    ]);
    if (source.data()?.isRetired)
      throw new Error(`Source ${source.id} was retired during its poll`);
    const teams = await readTeams(context, schedule, previous);
    const plan = planImport(
      schedule,
      previous,
      new Map(teams.map((team) => [team.teamId, team.otherSlices])),
      now,
    );
    await queueAlerts(store, transaction, detectAlerts(plan, previous, now), now);

    // A source that returns from retirement needs its catalog entry and reminders back.
    const wasRetired = teams.every((team) => team.ownSlice?.isRetired !== false);
    writeSnapshot(context, plan.snapshot, wasRetired ? undefined : previous, now);
    writeTeams(context, plan.snapshot, teams, now);
    writeVenues(context, plan.snapshot, previous);
    return plan;
  });
}
