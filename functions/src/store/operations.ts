import {
  GrpcStatus,
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';

export const MAX_IN_FILTER_VALUES = 30;

/** Reads `references` in one round trip. The result is parallel to them, with undefined for a missing document. */
export async function readDocuments<Document>(
  references: readonly DocumentReference<Document>[],
  transaction?: Transaction,
): Promise<(Document | undefined)[]> {
  const [first] = references;
  if (!first) return [];
  // `getAll` applies each reference's converter, but its declared types do not say so.
  const untyped = references as readonly DocumentReference[];
  const snapshots = await (transaction
    ? transaction.getAll(...untyped)
    : first.firestore.getAll(...untyped));
  return snapshots.map((snapshot) => snapshot.data() as Document | undefined);
}

export function hasStatus(error: unknown, ...statuses: GrpcStatus[]): boolean {
  return (
    error instanceof Error && 'code' in error && statuses.some((status) => status === error.code)
  );
}

/** Writes `fields` only if the document is unchanged since `snapshot`. Returns false if it changed. */
export async function compareAndSet<Document extends DocumentData>(
  snapshot: DocumentSnapshot<Document>,
  fields: Partial<Document>,
): Promise<boolean> {
  try {
    if (snapshot.exists) await snapshot.ref.update(fields, { lastUpdateTime: snapshot.updateTime });
    else await snapshot.ref.create(fields as Document);
    return true;
  } catch (error) {
    if (
      hasStatus(
        error,
        GrpcStatus.FAILED_PRECONDITION,
        GrpcStatus.ALREADY_EXISTS,
        GrpcStatus.NOT_FOUND,
      )
    )
      return false;
    throw error;
  }
}
