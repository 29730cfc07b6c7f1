import { LIMITS } from '@cutline/shared';
import compression from 'compression';
import cors from 'cors';
import express, { type Express, type RequestHandler } from 'express';
import { createAccountRoutes } from '../accounts/accountRoutes';
import { createSignInRoutes } from '../accounts/signInRoutes';
import { createCalendarRoutes } from '../calendar/calendarRoutes';
import { createLeagueRoutes } from '../league/leagueRoutes';
import { createHealthRoutes } from '../pipeline/health';
import type { ApiServices } from '../services';
import { createAppLinkRoutes } from '../sharing/appLinkRoutes';
import { createShareRoutes } from '../sharing/shareRoutes';
import { createForecastRoutes } from '../weather/forecastRoutes';
import { ApiError, createErrorHandler } from './errors';

/** The Functions runtime has already read the body, which a chunked request sends without a length. */
const limitBodySize: RequestHandler = (request, _response, next) => {
  const byteCount =
    'rawBody' in request && Buffer.isBuffer(request.rawBody)
      ? request.rawBody.length
      : Number(request.get('Content-Length'));
  if (byteCount > LIMITS.requestBodyBytes)
    throw new ApiError(
      413,
      'limit_exceeded',
      `The request body limit is ${LIMITS.requestBodyBytes} bytes.`,
    );
  next();
};

const setDefaultHeaders: RequestHandler = (_request, response, next) => {
  response.set({ 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' });
  next();
};

export function createApi(services: ApiServices): Express {
  const app = express();
  app.disable('x-powered-by');
  // Google's front end appends the client's address. Earlier X-Forwarded-For entries can be forged.
  app.set('trust proxy', 1);
  app.use(cors({ maxAge: 7200 }), compression(), setDefaultHeaders, limitBodySize);
  app.use(
    createLeagueRoutes(services),
    createForecastRoutes(services),
    createAccountRoutes(services),
    createSignInRoutes(services),
    createShareRoutes(services),
    createAppLinkRoutes(services),
    createCalendarRoutes(services),
    createHealthRoutes(services),
  );
  app.use((request) => {
    throw new ApiError(404, 'not_found', `There is no ${request.method} route at this path.`);
  });
  app.use(createErrorHandler(services.logger));
  return app;
}
