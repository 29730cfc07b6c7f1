import {
  accountSchema,
  calendarLinkSchema,
  catalogSchema,
  eventDetailSchema,
  eventListSchema,
  forecastSchema,
  gamesResponseSchema,
  LIMITS,
  recentAlertListSchema,
  sharedTeamsSchema,
  shareLinkListSchema,
  shareLinkSchema,
  standingsSchema,
  type AccountRequest,
  type Catalog,
  type DeviceToken,
  type FollowEdit,
} from '@cutline/shared';
import DataLoader from 'dataloader';
import { z } from 'zod';
import type { ApiRequest, HttpClient } from './httpClient';

/** Long enough to collect the queries that restore from storage one after another. */
const BATCH_WINDOW_MS = 25;

const emptySchema = z.unknown();

export function createApi(send: HttpClient) {
  const sendAuthenticated = <Body>(request: ApiRequest<Body>) =>
    send({ ...request, isAuthenticated: true });

  /** Teams are cached one by one, but those requested together share one request and its response. */
  function createTeamBatcher<Body>(
    url: string,
    schema: z.ZodType<Body>,
  ): (teamId: string) => Promise<Body> {
    const loader = new DataLoader<string, Body>(
      async (teamIds) => {
        const body = await send({ url, params: { teamIds: [...teamIds].sort().join() }, schema });
        return teamIds.map(() => body);
      },
      {
        cache: false,
        maxBatchSize: LIMITS.teamIdsPerRequest,
        batchScheduleFn: (dispatch) => setTimeout(dispatch, BATCH_WINDOW_MS),
      },
    );
    return (teamId) => loader.load(teamId);
  }

  return {
    getCatalog: (cachedBody: Catalog | undefined) =>
      send({
        url: '/catalog',
        schema: catalogSchema,
        cachedBody,
        headers: cachedBody && { 'If-None-Match': `W/"${cachedBody.version}"` },
      }),
    getStandings: (conferenceId: string) =>
      send({ url: '/standings', params: { conferenceId }, schema: standingsSchema }),
    getGames: createTeamBatcher('/games', gamesResponseSchema),
    getEvents: createTeamBatcher('/events', eventListSchema),
    getEvent: (eventId: string) =>
      send({ url: `/events/${encodeURIComponent(eventId)}`, schema: eventDetailSchema }),
    getForecast: (venueId: string) =>
      send({ url: '/forecast', params: { venueId }, schema: forecastSchema }),
    getSharedTeams: (code: string) =>
      send({ url: `/shares/${encodeURIComponent(code)}`, schema: sharedTeamsSchema }),

    updateAccount: (data: AccountRequest) =>
      sendAuthenticated({ method: 'PUT', url: '/account', data, schema: accountSchema }),
    deleteAccount: (appleAuthorizationCode: string | null) =>
      sendAuthenticated({
        method: 'DELETE',
        url: '/account',
        data: { appleAuthorizationCode },
        schema: emptySchema,
      }),
    editFollows: (edits: FollowEdit[]) =>
      sendAuthenticated({ method: 'PUT', url: '/follows', data: { edits }, schema: accountSchema }),
    registerDevice: (data: DeviceToken) =>
      sendAuthenticated({ method: 'PUT', url: '/device-token', data, schema: emptySchema }),
    removeDevice: (token: string) =>
      sendAuthenticated({
        method: 'DELETE',
        url: '/device-token',
        data: { token },
        schema: emptySchema,
      }),
    getRecentAlerts: () => sendAuthenticated({ url: '/alerts', schema: recentAlertListSchema }),
    getShareLinks: () => sendAuthenticated({ url: '/shares', schema: shareLinkListSchema }),
    createShareLink: (teamIds: string[]) =>
      sendAuthenticated({
        method: 'POST',
        url: '/shares',
        data: { teamIds },
        schema: shareLinkSchema,
      }),
    revokeShareLink: (code: string) =>
      sendAuthenticated({ method: 'DELETE', url: `/shares/${code}`, schema: emptySchema }),
    getCalendarLink: () => sendAuthenticated({ url: '/calendar-link', schema: calendarLinkSchema }),
    createCalendarLink: () =>
      sendAuthenticated({
        method: 'PUT',
        url: '/calendar-link',
        data: {},
        schema: calendarLinkSchema,
      }),
    revokeCalendarLink: () =>
      sendAuthenticated({ method: 'DELETE', url: '/calendar-link', schema: emptySchema }),
  };
}

export type Api = ReturnType<typeof createApi>;
