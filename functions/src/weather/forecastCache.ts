import {
  DAY_MS,
  FORECAST_TTL_MS,
  forecastSchema,
  getErrorMessage,
  MINUTE_MS,
  type Forecast,
} from '@cutline/shared';
import { delay } from 'es-toolkit';
import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import type { ApiServices } from '../services';
import type { ForecastDocument } from '../store/leagueDocuments';
import { compareAndSet } from '../store/operations';
import { decodePayload, encodePayload } from '../store/payload';
import { WEATHER_TIMEOUT_MS, type ForecastLocation } from './weatherKit';

/** How long a refresh blocks other provider calls. After a failure this is the backoff. */
const LOCK_MS = MINUTE_MS;
const REFRESH_POLL_INTERVAL_MS = 100;
/** Apple's license allows only temporary caching. */
const RETENTION_MS = 2 * DAY_MS;

function toForecast(document: ForecastDocument | undefined, now: number): Forecast {
  if (!document?.payload || now - document.fetchedAt > RETENTION_MS)
    return { status: 'UNAVAILABLE', hours: [] };
  return {
    status: now - document.fetchedAt < FORECAST_TTL_MS ? 'FRESH' : 'STALE',
    hours: decodePayload(forecastSchema.shape.hours, document.payload),
  };
}

async function waitForRefresh(
  reference: DocumentReference<ForecastDocument>,
): Promise<ForecastDocument | undefined> {
  const deadline = performance.now() + WEATHER_TIMEOUT_MS;
  let document = (await reference.get()).data();
  while (document?.isRefreshing && performance.now() < deadline) {
    await delay(REFRESH_POLL_INTERVAL_MS);
    document = (await reference.get()).data();
  }
  return document;
}

/** Concurrent requests share one provider call: within an instance by promise, across instances by lock. */
export function createForecastCache({
  store,
  clock,
  logger,
  weather,
}: ApiServices): (location: ForecastLocation) => Promise<Forecast> {
  const inFlight = new Map<string, Promise<Forecast>>();

  async function loadForecast(location: ForecastLocation): Promise<Forecast> {
    const now = clock.now();
    const snapshot = await store.forecasts.doc(location.venueId).get();
    const stored = snapshot.data();
    const cached = toForecast(stored, now);
    if (cached.status === 'FRESH') return cached;

    const expiresAt = Timestamp.fromMillis(now + RETENTION_MS);
    const locked = {
      payload: null,
      fetchedAt: 0,
      expiresAt,
      ...stored,
      lockedUntil: now + LOCK_MS,
      isRefreshing: true,
    };
    const hasLock = (stored?.lockedUntil ?? 0) <= now && (await compareAndSet(snapshot, locked));
    if (!hasLock) return toForecast(await waitForRefresh(snapshot.ref), now);

    let refreshed: ForecastDocument = { ...locked, isRefreshing: false };
    try {
      refreshed = {
        ...refreshed,
        payload: encodePayload(await weather.fetchHours(location, now)),
        fetchedAt: now,
        expiresAt,
      };
    } catch (error) {
      logger.warn('Forecast refresh failed', {
        venueId: location.venueId,
        error: getErrorMessage(error),
      });
    }
    await snapshot.ref.set(refreshed);
    return toForecast(refreshed, now);
  }

  return (location) => {
    const { venueId } = location;
    const forecast =
      inFlight.get(venueId) ?? loadForecast(location).finally(() => inFlight.delete(venueId));
    inFlight.set(venueId, forecast);
    return forecast;
  };
}
