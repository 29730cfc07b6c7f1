import { isEqual } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { getPlatform, type SourceSpec } from '../feeds/sourceSpecs';
import { readSnapshot } from '../league/snapshots';
import { encodePayload } from '../store/payload';
import type { Store } from '../store/store';
import { buildTeamSlices } from './plan/projections';

async function readActiveChildren(
  store: Store,
  parentId: string | null,
): Promise<Map<string, SourceSpec>> {
  const { docs } = await store.sources.where('parentId', '==', parentId).get();
  const activeSources = docs
    .map((document) => document.data())
    .filter((source) => !source.isRetired);
  return new Map(activeSources.map(({ spec }) => [spec.id, spec]));
}

/** Stops polling a source and its descendants, and takes them out of the catalog. Their games stay. */
async function retireSource(store: Store, sourceId: string): Promise<void> {
  for (const childId of (await readActiveChildren(store, sourceId)).keys())
    await retireSource(store, childId);
  await store.db.runTransaction(async (transaction) => {
    const snapshot = await readSnapshot(store, sourceId, transaction);
    transaction.update(store.sources.doc(sourceId), {
      isRetired: true,
      dueAt: null,
      fingerprint: null,
    });
    if (!snapshot) return;
    transaction.update(store.snapshots.doc(sourceId), { reminderDueAt: null });
    if (snapshot.kind === 'event') return;
    transaction.set(store.catalogEntries.doc(sourceId), {
      payload: null,
      updatedAt: FieldValue.serverTimestamp(),
    });
    for (const [teamId, slice] of buildTeamSlices(snapshot)) {
      transaction.set(
        store.teams.doc(teamId),
        { slices: { [sourceId]: encodePayload({ ...slice, isRetired: true }) } },
        { merge: true },
      );
    }
  });
}

interface ChildSources {
  /** Null for the sources that the operator's files list. */
  parentId: string | null;
  specs: readonly SourceSpec[];
  /** False when `specs` may be incomplete. */
  canRetire: boolean;
}

/** Makes the stored children of a source match `specs`. A new or changed child is due at once. */
export async function syncChildSources(
  store: Store,
  { parentId, specs, canRetire }: ChildSources,
  now: number,
): Promise<void> {
  const activeSpecs = await readActiveChildren(store, parentId);

  const changedSpecs = specs.filter((spec) => !isEqual(spec, activeSpecs.get(spec.id)));
  if (changedSpecs.length > 0) {
    const batch = store.db.batch();
    for (const spec of changedSpecs) {
      const fields = { spec, parentId, platform: getPlatform(spec), isRetired: false, dueAt: now };
      batch.set(store.sources.doc(spec.id), fields, {
        mergeFields: [...Object.keys(fields), 'formatVersion'],
      });
    }
    await batch.commit();
  }

  // A new season brings new children. A listing that only lost most of its own was cut short.
  const isTruncated =
    parentId !== null &&
    specs.length * 2 < activeSpecs.size &&
    specs.every(({ id }) => activeSpecs.has(id));
  if (!canRetire || isTruncated) return;
  for (const sourceId of activeSpecs.keys()) {
    if (!specs.some(({ id }) => id === sourceId)) await retireSource(store, sourceId);
  }
}
