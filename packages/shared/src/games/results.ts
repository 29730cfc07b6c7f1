import type { Fixture, Game, Outcome, Side } from '../model/game';

export type TeamResult = 'WIN' | 'DRAW' | 'LOSS';
export const TEAM_RESULTS: readonly TeamResult[] = ['WIN', 'DRAW', 'LOSS'];

interface Score {
  homeScore: number;
  awayScore: number;
}
type Pairing = Pick<Fixture, 'homeTeamId' | 'awayTeamId'>;

export function hasResult<T extends Fixture>(game: T): game is T & Score {
  return game.status === 'FINAL' && game.homeScore != null && game.awayScore != null;
}

export function isRemaining({ status }: Pick<Fixture, 'status'>): boolean {
  return status === 'SCHEDULED' || status === 'LIVE' || status === 'POSTPONED';
}

export function isCalledOff({ status }: Pick<Fixture, 'status'>): boolean {
  return status === 'CANCELLED' || status === 'POSTPONED';
}

export function involvesTeam(game: Pairing, teamId: string): boolean {
  return game.homeTeamId === teamId || game.awayTeamId === teamId;
}

export function getTeamIds(game: Pairing): string[] {
  return [game.homeTeamId, game.awayTeamId].filter((teamId) => teamId !== null);
}

export function getSide(game: Pairing, teamId: string): Side {
  return game.awayTeamId === teamId ? 'away' : 'home';
}

export function getOppositeSide(side: Side): Side {
  return side === 'home' ? 'away' : 'home';
}

export function getOpponentSide(game: Pairing, teamId: string): Side {
  return getOppositeSide(getSide(game, teamId));
}

export function getOutcome({ homeScore, awayScore }: Score): Outcome {
  if (homeScore === awayScore) return 'DRAW';
  return homeScore > awayScore ? 'HOME' : 'AWAY';
}

export function toTeamResult(outcome: Outcome, side: Side): TeamResult {
  if (outcome === 'DRAW') return 'DRAW';
  return (outcome === 'HOME') === (side === 'home') ? 'WIN' : 'LOSS';
}

export function toOutcome(result: TeamResult, side: Side): Outcome {
  if (result === 'DRAW') return 'DRAW';
  return (result === 'WIN') === (side === 'home') ? 'HOME' : 'AWAY';
}

export function getTeamResult(game: Pairing & Score, teamId: string): TeamResult {
  return toTeamResult(getOutcome(game), getSide(game, teamId));
}

/** Returns the side that won on goals or in a shootout, or null when neither has. */
export function getWinningSide(
  game: Fixture & Pick<Game, 'homeShootout' | 'awayShootout'>,
): Side | null {
  if (!hasResult(game)) return null;
  const margin =
    game.homeScore - game.awayScore || (game.homeShootout ?? 0) - (game.awayShootout ?? 0);
  if (margin === 0) return null;
  return margin > 0 ? 'home' : 'away';
}

/** "2–1", with the goals of `side` first. */
export function formatScore(game: Score, side: Side = 'home'): string {
  return `${game[`${side}Score`]}–${game[`${getOppositeSide(side)}Score`]}`;
}

/** "4–3 on penalties", with the goals of `side` first, or null when there was no shootout. */
export function formatShootout(
  { homeShootout, awayShootout }: Game,
  side: Side = 'home',
): string | null {
  if (homeShootout === null || awayShootout === null) return null;
  return `${formatScore({ homeScore: homeShootout, awayScore: awayShootout }, side)} on penalties`;
}
