import {
  DAY_MS,
  estimateKickoff,
  FORECAST_TTL_MS,
  forecastSchema,
  getForecastAvailability,
  MINUTE_MS,
  selectGameForecast,
  type Game,
  type GameForecast,
  type Venue,
} from '@cutline/shared';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useConnection } from '../../lib/api/connection';
import { createPersister } from '../../lib/cache/persister';
import { useRuntime, type Runtime } from '../../lib/runtime';
import { useDeviceTime } from '../../lib/time';

export type GameWeather =
  | { status: 'NONE' | 'SOON' | 'LOADING' | 'UNAVAILABLE' }
  | ({ status: 'READY'; isStale: boolean } & GameForecast);

/** Apple's license allows only temporary caching. */
const persister = createPersister(forecastSchema, { priorityDays: 29, maxAgeMs: 3 * DAY_MS });

export function buildForecastQuery({ api }: Runtime, venueId: string) {
  return queryOptions({
    queryKey: ['forecast', venueId],
    queryFn: async () => {
      const forecast = await api.getForecast(venueId);
      // Failing keeps the forecast that the device already has.
      if (forecast.status === 'UNAVAILABLE')
        throw new Error(`No forecast is available for venue ${venueId}`);
      return forecast;
    },
    persister: persister.persisterFn,
    staleTime: 20 * MINUTE_MS,
  });
}

export function useGameWeather(game: Game, venues: readonly Venue[]): GameWeather {
  const now = useDeviceTime((time) => time.now);
  const isOffline = useConnection((state) => state.isOffline);
  const availability = getForecastAvailability(
    game,
    venues.find(({ id }) => id === game.venueId),
    now,
  );
  const { data, isError, refetch } = useQuery({
    ...buildForecastQuery(useRuntime(), game.venueId ?? ''),
    enabled: availability === 'AVAILABLE',
  });
  const forecast =
    data && availability === 'AVAILABLE' ? selectGameForecast(game, data.hours) : undefined;

  // A cached forecast covers only the hours around the games that the venue had when it was fetched.
  const isMissingHours = forecast === null;
  useEffect(() => {
    if (isMissingHours) void refetch({ cancelRefetch: false });
  }, [isMissingHours, refetch]);

  if (availability !== 'AVAILABLE') return { status: availability };
  if (!data) return { status: isError ? 'UNAVAILABLE' : 'LOADING' };
  if (!forecast && (estimateKickoff(game) ?? 0) < now) return { status: 'NONE' };
  if (!forecast) return { status: isError || data.status === 'STALE' ? 'UNAVAILABLE' : 'SOON' };
  const isStale = isOffline || now - Date.parse(forecast.kickoffHour.fetchedAt) > FORECAST_TTL_MS;
  return { status: 'READY', isStale, ...forecast };
}
