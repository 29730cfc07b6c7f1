import { FORECAST_WINDOW_MS, HOUR_MS, toIsoInstant, type ForecastHour } from '@cutline/shared';
import { z } from 'zod';
import { signAppleJwt, type AppleKey } from '../apple/jwt';

export interface ForecastLocation {
  venueId: string;
  lat: number;
  lon: number;
  timeZone: string;
}

export interface WeatherProvider {
  fetchHours(location: ForecastLocation, now: number): Promise<ForecastHour[]>;
}

export interface WeatherKitSettings extends AppleKey {
  baseUrl: string;
  serviceId: string;
  timeoutMs?: number;
}

/** Well under the app's ten seconds, so that the last forecast still reaches it. */
export const WEATHER_TIMEOUT_MS = 4_000;

/** Keeps the chart of a game in progress complete. */
const PAST_HOUR_COUNT = 4;

const responseSchema = z.object({
  forecastHourly: z.object({
    hours: z
      .array(
        z.object({
          forecastStart: z.iso.datetime({ offset: true }),
          temperature: z.number(),
          precipitationChance: z.number().min(0).max(1),
          windSpeed: z.number(),
          conditionCode: z.string(),
          daylight: z.boolean().default(true),
        }),
      )
      .min(1),
  }),
});

export function parseWeatherKitResponse(
  body: unknown,
  venueId: string,
  now: number,
): ForecastHour[] {
  return responseSchema.parse(body).forecastHourly.hours.map((hour) => ({
    venueId,
    hourUtc: toIsoInstant(hour.forecastStart),
    tempC: hour.temperature,
    precipPct: Math.round(hour.precipitationChance * 100),
    windKph: hour.windSpeed,
    condition: hour.conditionCode,
    isDaylight: hour.daylight,
    fetchedAt: toIsoInstant(now),
  }));
}

export function createWeatherKit(settings: WeatherKitSettings): WeatherProvider {
  const { baseUrl, teamId, serviceId, timeoutMs = WEATHER_TIMEOUT_MS } = settings;
  return {
    async fetchHours({ venueId, lat, lon, timeZone }, now) {
      const token = await signAppleJwt(
        settings,
        { sub: serviceId },
        { id: `${teamId}.${serviceId}` },
      );
      const start = now - (now % HOUR_MS) - PAST_HOUR_COUNT * HOUR_MS;
      const query = new URLSearchParams({
        dataSets: 'forecastHourly',
        timezone: timeZone,
        hourlyStart: toIsoInstant(start),
        // Without `hourlyEnd`, WeatherKit returns about 24 hours. Its limit is 240.
        hourlyEnd: toIsoInstant(start + FORECAST_WINDOW_MS),
      });
      const response = await fetch(
        `${baseUrl}/api/v1/weather/en/${lat}/${lon}?${query.toString()}`,
        {
          headers: { Authorization: `Bearer ${token}` },
          signal: AbortSignal.timeout(timeoutMs),
        },
      );
      if (!response.ok) throw new Error(`WeatherKit returned HTTP ${response.status}`);
      return parseWeatherKitResponse(await response.json(), venueId, now);
    },
  };
}
