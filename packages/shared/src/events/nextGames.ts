import { getOppositeSide, involvesTeam, isRemaining } from '../games/results';
import type { BracketSlot } from '../model/event';
import { SIDES, type Game, type Side } from '../model/game';
import { formatOrdinal } from '../text/strings';
import { shortenTeamNames } from '../text/teamNames';
import {
  createBracketResolver,
  type BracketResolver,
  type Condition,
  type Route,
} from './bracketResolver';
import type { Tournament } from './groupTable';

export interface Candidate {
  opponentId: string;
  opponentName: string;
  /** The whole condition as a sentence, or null when the meeting is certain. */
  condition: string | null;
}

export interface PossibleGame {
  slot: BracketSlot;
  game: Game | undefined;
  /** The team's own part of the condition, or null when it is certain to play this game. */
  condition: string | null;
  /** The opponent's source as the organizer wrote it, to show when there are no candidates. */
  opponentSource: string;
  candidates: Candidate[];
}

export interface NextGames {
  /** UNDETERMINED: the event does not say how its later games are filled. */
  status: 'PLAYING' | 'CHAMPION' | 'OUT' | 'UNDETERMINED';
  possibleGames: PossibleGame[];
}

function describeConditions(conditions: readonly Condition[]): string {
  return conditions
    .map((condition) => {
      if (condition.type !== 'GROUP')
        return `${condition.type === 'WINNER' ? 'win' : 'lose'} Game ${condition.slot.label}`;
      const { position, group } = condition;
      return position === 1
        ? `win ${group.name}`
        : `finish ${formatOrdinal(position)} in ${group.name}`;
    })
    .join(', then ');
}

function buildSentence(
  clauses: readonly (readonly [subject: string, route: Route])[],
): string | null {
  const parts = clauses
    .filter(([, route]) => route.conditions.length > 0)
    .map(([subject, route]) => `${subject} ${describeConditions(route.conditions)}`);
  return parts.length > 0 ? `If ${parts.join(' and ')}` : null;
}

function getFinishedStatus(
  tournament: Tournament,
  openSlots: BracketSlot[],
  teamId: string,
  resolver: BracketResolver,
): NextGames['status'] {
  const hasWon = (slot: BracketSlot) => {
    const winner = resolver.getWinner(slot);
    return winner !== null && resolver.getTeamId(slot, winner) === teamId;
  };
  const finals = tournament.slots.filter(({ round }) => /^(?:finals?|championship)$/i.test(round));
  if (finals.some(hasWon)) return 'CHAMPION';
  const hasUnlinkedSide = openSlots.some((slot) =>
    SIDES.some((side) => resolver.getRoutes(slot, side).length === 0),
  );
  return hasUnlinkedSide || finals.length === 0 ? 'UNDETERMINED' : 'OUT';
}

/**
 * Lists the knockout games that the team is certain to play, and those that are one step away:
 * a final group position, or the result of its current knockout game.
 */
export function findNextGames(
  tournament: Tournament,
  teamId: string,
  resolver = createBracketResolver(tournament),
): NextGames {
  const names = shortenTeamNames(tournament.entrants);
  const openSlots = tournament.slots.filter((slot) => {
    const game = resolver.getGame(slot);
    return (!game || isRemaining(game)) && resolver.getWinner(slot) === null;
  });

  function buildPossibleGame(slot: BracketSlot, side: Side, route: Route): PossibleGame {
    const opponentSide = getOppositeSide(side);
    const candidates = resolver
      .getRoutes(slot, opponentSide)
      .filter((opponent) => opponent.teamId !== teamId && resolver.areCompatible(route, opponent))
      .map((opponent) => {
        const opponentName = names.get(opponent.teamId) ?? 'TBD';
        return {
          opponentId: opponent.teamId,
          opponentName,
          condition: buildSentence([
            ['we', route],
            [opponentName, opponent],
          ]),
        };
      });
    return {
      slot,
      game: resolver.getGame(slot),
      condition: buildSentence([['we', route]]),
      opponentSource: slot[`${opponentSide}Source`],
      candidates,
    };
  }

  const possibleGames = openSlots.flatMap((slot) =>
    SIDES.flatMap((side) =>
      resolver
        .getRoutes(slot, side)
        .filter((route) => route.teamId === teamId && route.conditions.length <= 1)
        .map((route) => buildPossibleGame(slot, side, route)),
    ),
  );
  const slotGameIds = new Set(tournament.slots.map((slot) => slot.gameId));
  const isPlaying =
    possibleGames.length > 0 ||
    tournament.games.some(
      (game) => !slotGameIds.has(game.id) && isRemaining(game) && involvesTeam(game, teamId),
    );
  return {
    status: isPlaying ? 'PLAYING' : getFinishedStatus(tournament, openSlots, teamId, resolver),
    possibleGames,
  };
}
