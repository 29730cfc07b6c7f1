// The read-optimized views that are derived from a snapshot at write time.
import {
  estimateKickoff,
  getTeamIds,
  involvesTeam,
  isCalledOff,
  hasResult,
  type Game,
} from '@cutline/shared';
import { omit, uniq } from 'es-toolkit';
import type {
  CatalogEntry,
  ConferenceSnapshot,
  Snapshot,
  TeamSlice,
} from '../../store/leagueDocuments';

function buildMembership(
  { standings, listedTeamIds }: ConferenceSnapshot,
  teamId: string,
): TeamSlice['membership'] {
  const team = standings.teams.find(({ id }) => id === teamId);
  const standing = standings.rows.find((row) => row.teamId === teamId);
  if (!team || !standing) return null;
  return {
    team,
    standing,
    leagueRank: standings.leagueOrder.indexOf(teamId) + 1,
    isListed: listedTeamIds?.includes(teamId) ?? false,
  };
}

export function listSnapshotTeamIds(snapshot: Snapshot): string[] {
  const memberIds =
    snapshot.kind === 'event'
      ? snapshot.event.teamIds
      : snapshot.standings.teams.map(({ id }) => id);
  return uniq([...memberIds, ...snapshot.games.flatMap(getTeamIds)]);
}

export function buildTeamSlices(snapshot: Snapshot): Map<string, TeamSlice> {
  const buildSlice = (teamId: string): TeamSlice => {
    const games = snapshot.games.filter((game) => involvesTeam(game, teamId));
    return {
      games,
      venues: snapshot.venues.filter((venue) => games.some((game) => game.venueId === venue.id)),
      changes: snapshot.changes.filter((change) => games.some((game) => game.id === change.gameId)),
      event: snapshot.kind === 'event' ? snapshot.event : null,
      conference: snapshot.kind === 'conference' ? snapshot.standings.conference : null,
      membership: snapshot.kind === 'conference' ? buildMembership(snapshot, teamId) : null,
      isRetired: false,
    };
  };
  return new Map(listSnapshotTeamIds(snapshot).map((teamId) => [teamId, buildSlice(teamId)]));
}

/** Crest addresses are left out: they would be most of the catalog's size. */
export function buildCatalogEntry({ standings }: ConferenceSnapshot): CatalogEntry {
  return {
    conference: standings.conference,
    teams: standings.teams.map((team) => omit(team, ['crestUrl'])),
  };
}

/** Lists the estimated kickoffs of the games that still await a score. */
export function listPendingKickoffs(games: readonly Game[]): number[] {
  return uniq(
    games
      .filter((game) => !hasResult(game) && !isCalledOff(game))
      .flatMap((game) => estimateKickoff(game) ?? []),
  );
}
