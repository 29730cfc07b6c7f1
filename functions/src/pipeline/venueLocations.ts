import { normalizeText, toZonedTime, type Venue } from '@cutline/shared';
import { chunk, memoize, uniq, uniqBy } from 'es-toolkit';
import type { OperatorData } from '../operator/schemas';
import { MAX_IN_FILTER_VALUES } from '../store/operations';
import type { Store } from '../store/store';

/** Returns the located venues whose match key is one of `keys`. */
export type VenueFinder = (keys: readonly string[]) => Promise<Venue[]>;

/** Feeds name one zone in several ways (America/Detroit, America/New_York), so offsets are compared. */
const describeOffsets = memoize((timeZone: string) =>
  ['2027-01-01', '2027-07-01'].map((date) => toZonedTime(date, timeZone).offset).join(),
);

function buildLookupKey({ name, timeZone }: Pick<Venue, 'name' | 'timeZone'>): string {
  return `${normalizeText(name)}|${timeZone && describeOffsets(timeZone)}`;
}

/** Only a venue with an address has coordinates of its own, so only it can lend them. */
export function buildMatchKey(venue: Venue): string | null {
  return venue.lat !== null && venue.address !== null ? buildLookupKey(venue) : null;
}

export function createVenueFinder(store: Store): VenueFinder {
  return async (keys) => {
    const results = await Promise.all(
      chunk(keys, MAX_IN_FILTER_VALUES).map((values) =>
        store.venues.where('matchKey', 'in', values).get(),
      ),
    );
    return results.flatMap(({ docs }) => docs.map((document) => document.data().venue));
  };
}

/** Applies the operator's addresses, then reuses coordinates where name and zone match one location. */
export async function locateVenues(
  venues: readonly Venue[],
  operatorData: OperatorData,
  findVenues: VenueFinder,
): Promise<Venue[]> {
  const operatorVenues = new Map(
    operatorData.venues.map((entry) => [buildLookupKey(entry), entry]),
  );
  const corrected = venues.map((venue) => {
    const entry = operatorVenues.get(buildLookupKey(venue));
    return entry
      ? {
          ...venue,
          address: entry.address,
          lat: entry.lat,
          lon: entry.lon,
          hasExactCoordinates: true,
        }
      : venue;
  });

  const candidates = await findVenues(
    uniq(corrected.filter((venue) => venue.lat === null).map(buildLookupKey)),
  );
  return corrected.map((venue) => {
    if (venue.lat !== null) return venue;
    const namesakes = candidates.filter(
      (candidate) => buildMatchKey(candidate) === buildLookupKey(venue),
    );
    const [match, ...otherMatches] = uniqBy(namesakes, ({ lat, lon }) => `${lat},${lon}`);
    // The address is not reused: a namesake's forecast is a small error, and its directions are not.
    return match && otherMatches.length === 0
      ? { ...venue, lat: match.lat, lon: match.lon }
      : venue;
  });
}
