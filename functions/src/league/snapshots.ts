import { toIsoInstant } from '@cutline/shared';
import type { Transaction } from 'firebase-admin/firestore';
import { snapshotSchema, type Snapshot } from '../store/leagueDocuments';
import { decodePayload } from '../store/payload';
import type { Store } from '../store/store';

export async function readSnapshot(
  store: Store,
  sourceId: string,
  transaction?: Transaction,
): Promise<Snapshot | undefined> {
  const reference = store.snapshots.doc(sourceId);
  const document = (await (transaction ? transaction.get(reference) : reference.get())).data();
  return document && decodePayload(snapshotSchema, document.payload);
}

/** Reads when each source was last polled successfully, as ISO instants by source ID. */
export async function readCheckTimes(
  store: Store,
  sourceIds: readonly string[],
): Promise<Map<string, string>> {
  if (sourceIds.length === 0) return new Map();
  const references = sourceIds.map((sourceId) => store.sources.doc(sourceId));
  const sources = await store.db.getAll(...references, { fieldMask: ['checkedAt'] });
  return new Map(
    sources.flatMap((source) => {
      const checkedAt: unknown = source.get('checkedAt');
      return typeof checkedAt === 'number' ? [[source.id, toIsoInstant(checkedAt)]] : [];
    }),
  );
}
