import { z } from 'zod';
import { idSchema, instantSchema } from './primitives';

const forecastHourSchema = z.object({
  venueId: idSchema,
  hourUtc: instantSchema,
  tempC: z.number(),
  precipPct: z.int().min(0).max(100),
  windKph: z.number(),
  condition: z.string(),
  isDaylight: z.boolean(),
  fetchedAt: instantSchema,
});
export type ForecastHour = z.infer<typeof forecastHourSchema>;

export const forecastSchema = z.object({
  /** STALE: the provider failed and `hours` is the last forecast. UNAVAILABLE: there is none. */
  status: z.enum(['FRESH', 'STALE', 'UNAVAILABLE', 'OUTSIDE_WINDOW', 'NO_COORDINATES']),
  hours: z.array(forecastHourSchema),
});
export type Forecast = z.infer<typeof forecastSchema>;
