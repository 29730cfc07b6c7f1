import {
  getTeamIds,
  hasResult,
  involvesTeam,
  type BracketSlot,
  type EventGroup,
} from '@cutline/shared';
import type { FeedGame, PublishedRow } from './types';

/** Uses the published points and order unless the table lags behind the results in `groupGames`. */
export function buildPublishedGroup(
  name: string,
  rows: readonly PublishedRow[],
  groupGames: readonly FeedGame[],
): EventGroup {
  const results = groupGames.filter(hasResult);
  const isCurrent = rows.every(
    ({ teamId, played }) => played >= results.filter((game) => involvesTeam(game, teamId)).length,
  );
  return {
    name,
    teamIds: rows.map((row) => row.teamId),
    publishedPoints: isCurrent ? rows.map((row) => row.points) : null,
  };
}

/** Sets each game's `stage` to its knockout round, or else to its teams' group. */
export function assignStages(
  games: readonly FeedGame[],
  groups: readonly EventGroup[],
  slots: readonly BracketSlot[],
): FeedGame[] {
  return games.map((game) => {
    const teamIds = getTeamIds(game);
    const slot = slots.find(({ gameId }) => gameId === game.id);
    const group = groups.find(
      (candidate) =>
        teamIds.length > 0 && teamIds.every((teamId) => candidate.teamIds.includes(teamId)),
    );
    return { ...game, stage: slot?.round ?? group?.name ?? null };
  });
}
