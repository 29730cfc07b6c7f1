import { eventDetailSchema, eventListSchema } from '@cutline/shared';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { z } from 'zod';
import { createPersister } from '../../lib/cache/persister';
import { useRuntime, type Runtime } from '../../lib/runtime';

const listPersister = createPersister(eventListSchema.shape.events, { priorityDays: 30 });
const detailPersister = createPersister(eventDetailSchema.extend({ receivedAt: z.number() }), {
  priorityDays: 21,
});

export function buildTeamEventsQuery({ api }: Runtime, teamId: string) {
  return queryOptions({
    queryKey: ['teamEvents', teamId],
    queryFn: async () =>
      (await api.getEvents(teamId)).events.filter((event) => event.teamIds.includes(teamId)),
    persister: listPersister.persisterFn,
  });
}

export function buildEventQuery({ api, clock }: Runtime, eventId: string) {
  return queryOptions({
    queryKey: ['event', eventId],
    queryFn: async () => ({ ...(await api.getEvent(eventId)), receivedAt: clock.now() }),
    persister: detailPersister.persisterFn,
  });
}

export function useEvent(eventId: string | null) {
  return useQuery({ ...buildEventQuery(useRuntime(), eventId ?? ''), enabled: eventId !== null });
}
