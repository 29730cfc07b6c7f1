import { addDays, getForecastAvailability, getTeamIds, HOUR_MS, MINUTE_MS } from '@cutline/shared';
import { uniq } from 'es-toolkit/array';
import { useEffect } from 'react';
import { useConnection } from '../../lib/api/connection';
import { useRuntime, type Runtime } from '../../lib/runtime';
import { useDeviceTime } from '../../lib/time';
import { buildEventQuery, buildTeamEventsQuery } from '../events/eventQueries';
import { buildStandingsQuery } from '../standings/standingsQuery';
import { buildForecastQuery } from '../weather/useGameWeather';
import { buildTeamScheduleQuery, useFollowedSchedules, type TeamSchedule } from './teamSchedule';

/** Lets the visible screen's own requests go first. */
const START_DELAY_MS = 1000;
const STALE_TIME = { staleTime: 15 * MINUTE_MS };
const OPPONENT_LOOKAHEAD_DAYS = 7;

/** Lists the downloads in order of importance on game day. */
function listPrefetchSteps(
  runtime: Runtime,
  schedules: readonly TeamSchedule[],
): (() => Promise<unknown>)[] {
  const { queryClient } = runtime;
  const { now, today } = useDeviceTime.getState();
  const venueIds = schedules.flatMap(({ games, venues }) =>
    venues
      .filter((venue) =>
        games.some(
          (game) =>
            game.venueId === venue.id && getForecastAvailability(game, venue, now) === 'AVAILABLE',
        ),
      )
      .map(({ id }) => id),
  );
  const conferenceIds = schedules.flatMap(({ overview }) => overview?.conference.id ?? []);
  const lastDate = addDays(today, OPPONENT_LOOKAHEAD_DAYS);
  const opponentIds = schedules.flatMap(({ games }) =>
    games
      .filter(({ localDate }) => localDate && localDate >= today && localDate <= lastDate)
      .flatMap(getTeamIds),
  );

  async function prefetchEvents(): Promise<void> {
    const queries = schedules.map(({ teamId }) => buildTeamEventsQuery(runtime, teamId));
    await Promise.all(
      queries.map((query) => queryClient.prefetchQuery({ ...query, ...STALE_TIME })),
    );
    const events = queries
      .flatMap(({ queryKey }) => queryClient.getQueryData(queryKey) ?? [])
      .filter(({ endDate }) => endDate >= today);
    for (const eventId of uniq(events.map(({ id }) => id)))
      await queryClient.prefetchQuery({ ...buildEventQuery(runtime, eventId), ...STALE_TIME });
  }

  return [
    ...uniq(venueIds).map(
      (venueId) => () => queryClient.prefetchQuery(buildForecastQuery(runtime, venueId)),
    ),
    ...uniq(conferenceIds).map(
      (conferenceId) => () =>
        queryClient.prefetchQuery({ ...buildStandingsQuery(runtime, conferenceId), ...STALE_TIME }),
    ),
    prefetchEvents,
    () =>
      Promise.all(
        uniq(opponentIds).map((teamId) =>
          queryClient.prefetchQuery({
            ...buildTeamScheduleQuery(runtime, teamId),
            staleTime: HOUR_MS,
          }),
        ),
      ),
  ];
}

/** Caches what followed teams' screens need, one request at a time so that a weak signal is not flooded. */
export function useOfflinePrefetch(): void {
  const runtime = useRuntime();
  const schedules = useFollowedSchedules().data;
  const isOffline = useConnection((state) => state.isOffline);

  useEffect(() => {
    if (!schedules || isOffline) return;
    let isCancelled = false;
    const runSteps = async () => {
      for (const runStep of listPrefetchSteps(runtime, schedules)) {
        if (!isCancelled) await runStep();
      }
    };
    const timer = setTimeout(() => void runSteps(), START_DELAY_MS);
    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [runtime, schedules, isOffline]);
}
