import { DAY_MS, HOUR_MS, toIsoInstant } from '@cutline/shared';
import { range } from 'es-toolkit';
import { Router } from 'express';
import { jwtVerify } from 'jose';
import { z } from 'zod';
import { APPLE_ACCOUNT } from './appleAccount';

const querySchema = z.object({
  dataSets: z.literal('forecastHourly'),
  timezone: z.string(),
  hourlyStart: z.iso.datetime(),
  hourlyEnd: z.iso.datetime().optional(),
});
const CONDITIONS = ['Clear', 'MostlyClear', 'PartlyCloudy', 'Cloudy', 'Drizzle', 'Rain'];

async function isAuthorized(authorization = ''): Promise<boolean> {
  const { publicKey, teamId, keyId, weatherServiceId } = APPLE_ACCOUNT;
  const options = {
    algorithms: ['ES256'],
    issuer: teamId,
    subject: weatherServiceId,
    requiredClaims: ['iat', 'exp'],
  };
  const token = await jwtVerify(authorization.replace('Bearer ', ''), publicKey, options).catch(
    () => null,
  );
  return (
    token?.protectedHeader.kid === keyId &&
    token.protectedHeader.id === `${teamId}.${weatherServiceId}`
  );
}

function renderHour(time: number, lat: number, lon: number) {
  const solarHour = (((time / HOUR_MS + lon / 15) % 24) + 24) % 24;
  const cloudiness = (1 + Math.sin(time / (9 * HOUR_MS) + lat)) / 2;
  return {
    forecastStart: toIsoInstant(time).replace('.000', ''),
    temperature: 44 - 0.75 * lat + 6 * Math.cos(((solarHour - 15) * Math.PI) / 12) - 3 * cloudiness,
    precipitationChance: Math.round(cloudiness ** 3 * 80) / 100,
    windSpeed: 6 + 16 * cloudiness,
    conditionCode: CONDITIONS[Math.round(cloudiness * (CONDITIONS.length - 1))],
    daylight: solarHour > 6 && solarHour < 18.5,
  };
}

export function createWeatherKitRoutes(): Router {
  return Router().get('/api/v1/weather/:language/:lat/:lon', async (request, response) => {
    if (!(await isAuthorized(request.get('Authorization'))))
      return void response.status(401).json({ reason: 'NOT_ENABLED' });
    const query = querySchema.safeParse(request.query).data;
    if (!query) return void response.sendStatus(400);
    const start = Date.parse(query.hourlyStart);
    const end = query.hourlyEnd ? Date.parse(query.hourlyEnd) : start + DAY_MS;
    const hours = range(start, end, HOUR_MS).map((time) =>
      renderHour(time, Number(request.params.lat), Number(request.params.lon)),
    );
    response.json({
      forecastHourly: { name: 'HourlyForecast', metadata: { units: 'm', version: 1 }, hours },
    });
  });
}
