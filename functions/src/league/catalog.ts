import {
  catalogSchema,
  compareStrings,
  LEAGUE_NAMES,
  leagueCodeSchema,
  type Catalog,
} from '@cutline/shared';
import { computeDigest } from '../store/digest';
import { catalogEntrySchema, type CatalogEntry } from '../store/leagueDocuments';
import { decodePayload, encodePayload } from '../store/payload';
import type { Store } from '../store/store';

const CATALOG_ID = 'current';

export function buildCatalog(allEntries: readonly CatalogEntry[]): Catalog {
  const entries = allEntries.filter((entry) => entry.teams.length > 0);
  const conferences = entries.map((entry) => entry.conference);
  const content = {
    leagues: leagueCodeSchema.options
      .filter((code) => conferences.some(({ leagueId }) => leagueId === code))
      .map((code) => ({ id: code, code, name: LEAGUE_NAMES[code] })),
    conferences,
    // Sorting puts a club's teams next to each other, which lets gzip remove the repeated names.
    teams: entries
      .flatMap((entry) => entry.teams)
      .sort((first, second) => compareStrings(first.name.toLowerCase(), second.name.toLowerCase())),
  };
  return { version: computeDigest(JSON.stringify(content)), ...content };
}

/** Returns the catalog as stored: gzipped JSON that can be sent to a client as it is. */
export async function readEncodedCatalog(
  store: Store,
): Promise<{ version: string; payload: Uint8Array }> {
  const document = (await store.catalogs.doc(CATALOG_ID).get()).data();
  if (document) return document;
  const emptyCatalog = buildCatalog([]);
  return { version: emptyCatalog.version, payload: encodePayload(emptyCatalog) };
}

export async function readCatalog(store: Store): Promise<Catalog> {
  return decodePayload(catalogSchema, (await readEncodedCatalog(store)).payload);
}

/** Rebuilds the catalog if an entry changed since the last build. Returns false while there is no entry. */
export async function rebuildCatalog(store: Store): Promise<boolean> {
  const newest = await store.catalogEntries.orderBy('updatedAt', 'desc').limit(1).get();
  const newestEntryAt = newest.docs[0]?.data().updatedAt;
  if (!newestEntryAt) return false;

  const upToDate = await store.catalogs.where('newestEntryAt', '==', newestEntryAt).select().get();
  if (upToDate.empty) {
    const { docs } = await store.catalogEntries.get();
    const payloads = docs
      .map((document) => document.data().payload)
      .filter((payload) => payload !== null);
    const catalog = buildCatalog(
      payloads.map((payload) => decodePayload(catalogEntrySchema, payload)),
    );
    await store.catalogs
      .doc(CATALOG_ID)
      .set({ payload: encodePayload(catalog), version: catalog.version, newestEntryAt });
  }
  return true;
}
