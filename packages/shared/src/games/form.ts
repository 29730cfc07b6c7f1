import { uniqBy } from 'es-toolkit/array';
import type { Game } from '../model/game';
import {
  formatScore,
  getOpponentSide,
  getSide,
  getTeamResult,
  hasResult,
  involvesTeam,
  type TeamResult,
} from './results';
import { compareGames } from './timing';

/** A finished game from one team's point of view. */
export interface PlayedGame {
  gameId: string;
  date: string | null;
  opponentId: string | null;
  opponentName: string;
  result: TeamResult;
  score: string;
}

/** Lists the results of `teamId`, oldest first. */
export function listPlayedGames(games: readonly Game[], teamId: string): PlayedGame[] {
  return games
    .filter(hasResult)
    .filter((game) => involvesTeam(game, teamId))
    .sort(compareGames)
    .map((game) => {
      const opponentSide = getOpponentSide(game, teamId);
      return {
        gameId: game.id,
        date: game.localDate,
        opponentId: game[`${opponentSide}TeamId`],
        opponentName: game[`${opponentSide}Name`],
        result: getTeamResult(game, teamId),
        score: formatScore(game, getSide(game, teamId)),
      };
    });
}

export interface CommonOpponent {
  id: string;
  name: string;
  home: PlayedGame[];
  away: PlayedGame[];
}

export function findCommonOpponents(
  homeGames: readonly PlayedGame[],
  awayGames: readonly PlayedGame[],
): CommonOpponent[] {
  return uniqBy(homeGames, (game) => game.opponentId).flatMap(({ opponentId, opponentName }) => {
    const isAgainstOpponent = (game: PlayedGame) => game.opponentId === opponentId;
    const away = awayGames.filter(isAgainstOpponent);
    if (opponentId === null || away.length === 0) return [];
    return [
      { id: opponentId, name: opponentName, home: homeGames.filter(isAgainstOpponent), away },
    ];
  });
}
