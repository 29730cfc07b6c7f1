import type { DocumentData, Firestore, FirestoreDataConverter } from 'firebase-admin/firestore';
import type { z } from 'zod';
import * as account from './accountDocuments';
import * as alert from './alertDocuments';
import * as league from './leagueDocuments';

const FORMAT_VERSION = 1;

/** Stamps `formatVersion` on every write and validates every read. */
function createConverter<Document extends DocumentData>(
  schema: z.ZodType<Document>,
): FirestoreDataConverter<Document> {
  return {
    toFirestore: (document: DocumentData) => ({ ...document, formatVersion: FORMAT_VERSION }),
    fromFirestore(snapshot) {
      const { formatVersion = FORMAT_VERSION, ...fields } = snapshot.data();
      if (formatVersion !== FORMAT_VERSION) {
        throw new Error(
          `A document in ${snapshot.ref.parent.id} has formatVersion ${formatVersion}; expected ${FORMAT_VERSION}`,
        );
      }
      return schema.parse(fields);
    },
  };
}

export function createStore(db: Firestore) {
  const openCollection = <Document extends DocumentData>(
    path: string,
    schema: z.ZodType<Document>,
  ) => db.collection(path).withConverter(createConverter(schema));

  return {
    db,
    sources: openCollection('sources', league.sourceDocumentSchema),
    feedPauses: openCollection('feedPauses', league.feedPauseDocumentSchema),
    snapshots: openCollection('snapshots', league.snapshotDocumentSchema),
    teams: openCollection('teams', league.teamDocumentSchema),
    venues: openCollection('venues', league.venueDocumentSchema),
    catalogEntries: openCollection('catalogEntries', league.catalogEntryDocumentSchema),
    catalogs: openCollection('catalogs', league.catalogDocumentSchema),
    forecasts: openCollection('forecasts', league.forecastDocumentSchema),
    users: openCollection('users', account.userDocumentSchema),
    getFollows: (userId: string) =>
      openCollection(`users/${userId}/follows`, account.followDocumentSchema),
    allFollows: db.collectionGroup('follows'),
    deviceTokens: openCollection('deviceTokens', account.devicesDocumentSchema),
    shareLinks: openCollection('shareLinks', account.shareLinkDocumentSchema),
    calendarLinks: openCollection('calendarLinks', account.calendarLinkDocumentSchema),
    signInSessions: openCollection('signInSessions', account.signInSessionDocumentSchema),
    rateLimits: openCollection('rateLimits', account.rateLimitDocumentSchema),
    alerts: openCollection('alerts', alert.alertDocumentSchema),
    outboxes: openCollection('outboxes', alert.outboxDocumentSchema),
    leases: openCollection('leases', alert.leaseDocumentSchema),
  };
}

export type Store = ReturnType<typeof createStore>;
