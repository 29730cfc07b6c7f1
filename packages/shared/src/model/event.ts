import { z } from 'zod';
import { gameChangeSchema, gameSchema, venueSchema } from './game';
import { calendarDateSchema, countSchema, idSchema } from './primitives';

/** One division of a tournament. */
export const eventSchema = z.object({
  id: idSchema,
  name: z.string(),
  division: z.string(),
  location: z.string().nullable(),
  startDate: calendarDateSchema,
  endDate: calendarDateSchema,
  schedulePosted: z.boolean(),
  teamIds: z.array(idSchema),
});
export type TournamentEvent = z.infer<typeof eventSchema>;

const bracketSlotSchema = z.object({
  id: z.string(),
  eventId: idSchema,
  /** The name by which other slots refer to this one: "5" in "Winner 5". */
  label: z.string(),
  round: z.string(),
  position: countSchema,
  homeSource: z.string(),
  awaySource: z.string(),
  gameId: idSchema.nullable(),
});
export type BracketSlot = z.infer<typeof bracketSlotSchema>;

const eventGroupSchema = z.object({
  name: z.string(),
  teamIds: z.array(idSchema),
  /** The organizer's own points, parallel to `teamIds`, which are then in the organizer's order. */
  publishedPoints: z.array(z.number()).nullable(),
});
export type EventGroup = z.infer<typeof eventGroupSchema>;

const entrantSchema = z.object({ id: idSchema, name: z.string() });
export type Entrant = z.infer<typeof entrantSchema>;

export const eventDetailSchema = z.object({
  event: eventSchema,
  entrants: z.array(entrantSchema),
  groups: z.array(eventGroupSchema),
  slots: z.array(bracketSlotSchema),
  games: z.array(gameSchema),
  venues: z.array(venueSchema),
  changes: z.array(gameChangeSchema),
});
export type EventDetail = z.infer<typeof eventDetailSchema>;

export const eventListSchema = z.object({ events: z.array(eventSchema) });
