// A conference's schedule can include visitors from other conferences, and its published table
// can be missing or incomplete. These functions decide which teams and games its table counts.
import { compareStrings, getTeamIds, type Conference, type Game } from '@cutline/shared';
import { countBy, uniqBy } from 'es-toolkit';
import type { FeedTeam } from '../../feeds/types';
import type { TeamSlice } from '../../store/leagueDocuments';

/** Each team's slices from all other sources, by team ID. */
export type OtherSlices = ReadonlyMap<string, readonly TeamSlice[]>;

interface MembershipInput {
  conference: Pick<Conference, 'leagueId' | 'season'>;
  teams: readonly FeedTeam[];
  leagueGames: readonly Game[];
  listedTeamIds: readonly string[] | null;
  otherSlices: OtherSlices;
}

export function resolveMembership({
  conference,
  teams,
  leagueGames,
  listedTeamIds,
  otherSlices,
}: MembershipInput) {
  const gameCounts = countBy(leagueGames.flatMap(getTeamIds), (teamId) => teamId);
  const maxGameCount = Math.max(0, ...Object.values(gameCounts));
  const getGameCount = (team: FeedTeam) => gameCounts[team.id] ?? 0;
  const getSameLeagueSlices = (team: FeedTeam) =>
    (otherSlices.get(team.id) ?? []).filter(
      (slice) =>
        !slice.isRetired &&
        slice.conference?.leagueId === conference.leagueId &&
        slice.conference.season === conference.season,
    );
  const playsMoreElsewhere = (team: FeedTeam) =>
    getSameLeagueSlices(team).some(
      (slice) => slice.membership && slice.games.length > getGameCount(team),
    );

  function isMember(team: FeedTeam): boolean {
    if (listedTeamIds?.includes(team.id)) return true;
    const minGameCount = listedTeamIds ? Math.max(1, maxGameCount / 2) : 1;
    const isListedElsewhere = getSameLeagueSlices(team).some((slice) => slice.membership?.isListed);
    return getGameCount(team) >= minGameCount && !isListedElsewhere && !playsMoreElsewhere(team);
  }

  const members = teams.filter(isMember);
  // A game played as a visitor counts in the team's own table: its main one, if it has two.
  const visitorGames = members
    .filter((team) => !playsMoreElsewhere(team))
    .flatMap(getSameLeagueSlices)
    .filter((slice) => !slice.membership)
    .flatMap((slice) => slice.games.filter((game) => game.competition === 'LEAGUE'));

  return {
    members,
    tableGames: selectNewestGames([...leagueGames, ...visitorGames]),
    totalRounds: maxGameCount,
  };
}

/** Two sources can carry the same game. The copy that changed last is the current one. */
export function selectNewestGames(games: readonly Game[]): Game[] {
  return uniqBy(
    games.toSorted((first, second) => compareStrings(second.updatedAt, first.updatedAt)),
    (game) => game.id,
  );
}
