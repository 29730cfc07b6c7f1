import { MINUTE_MS } from '@cutline/shared';
import { DateTime } from 'luxon';
import { z } from 'zod';
import { getTeam, type DemoGame, type DemoSeason } from '../demo/model';
import { advanceTeams } from '../demo/tournaments';
import type { Backend } from '../runner/backend';

const integerSchema = z.coerce.number().int();
const goalsSchema = integerSchema.min(0).max(99);

export const actionSchema = z.discriminatedUnion('action', [
  z.object({
    action: z.literal('score'),
    gameId: integerSchema,
    homeScore: goalsSchema,
    awayScore: goalsSchema,
  }),
  z.object({ action: z.literal('kickoff'), gameId: integerSchema, minutes: integerSchema }),
  z.object({ action: z.literal('field'), gameId: integerSchema, field: z.string().min(1) }),
  z.object({ action: z.literal('postpone'), gameId: integerSchema }),
  z.object({ action: z.literal('schedule'), tournamentId: integerSchema }),
  z.object({ action: z.literal('clock'), minutes: integerSchema.positive() }),
]);

function findGame({ conferences, tournaments }: DemoSeason, gameId: number): DemoGame {
  const game = [...conferences, ...tournaments]
    .flatMap(({ games }) => games)
    .find(({ id }) => id === gameId);
  if (!game) throw new Error(`The demo season has no game ${gameId}.`);
  return game;
}

/** Changes what the fake feeds serve, or the clock. The real pipeline does the rest. */
export function applyAction({ season, clock }: Backend, input: z.infer<typeof actionSchema>): void {
  if (input.action === 'clock') return clock.setTime(clock.now() + input.minutes * MINUTE_MS);
  if (input.action === 'schedule') {
    for (const tournament of season.tournaments)
      tournament.isPosted ||= tournament.id === input.tournamentId;
    return;
  }

  const game = findGame(season, input.gameId);
  game.site ??= getTeam(game.home)?.club.site ?? null;
  switch (input.action) {
    case 'score':
      game.score = [input.homeScore, input.awayScore];
      game.shootout = game.number && input.homeScore === input.awayScore ? [4, 3] : undefined;
      season.tournaments.forEach(advanceTeams);
      break;
    case 'kickoff': {
      const kickoff = DateTime.fromISO(`${game.date}T${game.time ?? '09:00'}`, {
        zone: 'utc',
      }).plus({ minutes: input.minutes });
      Object.assign(game, {
        date: kickoff.toISODate(),
        time: kickoff.toFormat('HH:mm'),
        status: undefined,
      });
      break;
    }
    case 'field':
      game.field = input.field;
      break;
    case 'postpone':
      game.status = 'Postponed';
  }
}
