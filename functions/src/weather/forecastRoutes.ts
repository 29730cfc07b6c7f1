import { FORECAST_MARGIN_MS, idSchema, isInForecastWindow, type Forecast } from '@cutline/shared';
import { Router } from 'express';
import { z } from 'zod';
import { ApiError, parseInput } from '../api/errors';
import { sendPublicJson } from '../api/responses';
import type { ApiServices } from '../services';
import { createForecastCache } from './forecastCache';

const querySchema = z.object({ venueId: idSchema });

export function createForecastRoutes(services: ApiServices): Router {
  const loadForecast = createForecastCache(services);

  async function getVenueForecast(venueId: string): Promise<Forecast> {
    const document = (await services.store.venues.doc(venueId).get()).data();
    if (!document) throw new ApiError(404, 'not_found', `There is no venue ${venueId}.`);
    const { lat, lon, timeZone } = document.venue;
    if (lat === null || lon === null) return { status: 'NO_COORDINATES', hours: [] };
    const now = services.clock.now();
    const kickoffs = Object.values(document.kickoffs)
      .flat()
      .filter((kickoff) => isInForecastWindow(kickoff, now));
    if (kickoffs.length === 0) return { status: 'OUTSIDE_WINDOW', hours: [] };

    const { status, hours } = await loadForecast({
      venueId,
      lat,
      lon,
      timeZone: timeZone ?? 'UTC',
    });
    const isNearKickoff = (hourUtc: string) =>
      kickoffs.some((kickoff) => Math.abs(Date.parse(hourUtc) - kickoff) <= FORECAST_MARGIN_MS);
    return { status, hours: hours.filter(({ hourUtc }) => isNearKickoff(hourUtc)) };
  }

  return Router().get('/forecast', async (request, response) => {
    const { venueId } = parseInput(querySchema, request.query);
    sendPublicJson(request, response, await getVenueForecast(venueId));
  });
}
