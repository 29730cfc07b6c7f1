import {
  compareGames,
  compareStrings,
  type Game,
  type GameChange,
  type TeamOverview,
  type TournamentEvent,
  type Venue,
} from '@cutline/shared';
import { mapValues, uniqBy } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import type { TeamDemand } from '../pipeline/demand';
import { selectNewestGames } from '../pipeline/plan/membership';
import { computeDigest } from '../store/digest';
import { teamSliceSchema, type TeamDocument, type TeamSlice } from '../store/leagueDocuments';
import { readDocuments } from '../store/operations';
import { decodePayload } from '../store/payload';
import type { Store } from '../store/store';

interface GameLists {
  games: Game[];
  venues: Venue[];
  changes: GameChange[];
}

/** A team's season across all of its sources. */
interface TeamSeason extends GameLists {
  overview: TeamOverview;
  events: TournamentEvent[];
}

export interface TeamSchedule extends TeamSeason, TeamDemand {
  /** A digest of the stored slices. */
  version: string;
}

/** Decoding costs more than reading. The key is a digest of the content, so an entry is never stale. */
const seasonsByVersion = new LRUCache<string, TeamSeason>({ max: 1000 });

export function decodeSlices(document: TeamDocument | undefined): Record<string, TeamSlice> {
  return mapValues(document?.slices ?? {}, (payload) => decodePayload(teamSliceSchema, payload));
}

/** Lists each game once, with the change history from the same list as its newest copy. */
export function mergeGameLists(lists: readonly GameLists[]): GameLists {
  const games = selectNewestGames(lists.flatMap((list) => list.games)).sort(compareGames);
  const selectedGames = new Set(games);
  return {
    games,
    venues: uniqBy(
      lists.flatMap((list) => list.venues),
      (venue) => venue.id,
    ),
    changes: lists.flatMap((list) => {
      const selectedIds = new Set(
        list.games.filter((game) => selectedGames.has(game)).map((game) => game.id),
      );
      return list.changes.filter((change) => selectedIds.has(change.gameId));
    }),
  };
}

/** Returns undefined for a team that was never a member of a conference. */
function buildTeamSeason(document: TeamDocument): TeamSeason | undefined {
  const slices = Object.values(decodeSlices(document));
  const [main, ...others] = slices
    .flatMap(({ membership, conference, isRetired, games }) =>
      membership && conference ? { ...membership, conference, isRetired, games } : [],
    )
    .sort(
      (first, second) =>
        Number(first.isRetired) - Number(second.isRetired) ||
        compareStrings(second.conference.season, first.conference.season) ||
        second.games.length - first.games.length,
    );
  if (!main) return undefined;

  // About half of all team IDs carry over to the next season, so older slices are left out.
  const { team, conference, standing, leagueRank, isRetired } = main;
  const seasonStartDate = `${Number.parseInt(conference.season, 10)}-07-01`;
  const isCurrent = (slice: Pick<TeamSlice, 'conference' | 'isRetired'>) =>
    slice.conference?.season === conference.season && slice.isRetired === isRetired;
  const currentSlices = slices.filter((slice) =>
    slice.event ? slice.event.endDate >= seasonStartDate : isCurrent(slice),
  );
  const otherConferences = others.filter(isCurrent).map((other) => other.conference);

  return {
    overview: {
      team,
      conference,
      otherConferences,
      standing,
      leagueRank,
      isSeasonEnded: isRetired,
      checkedAt: null,
    },
    events: currentSlices.flatMap((slice) => slice.event ?? []),
    ...mergeGameLists(currentSlices),
  };
}

/** Costs one read per team. Unknown teams are left out. */
export async function readTeamSchedules(
  store: Store,
  teamIds: readonly string[],
): Promise<TeamSchedule[]> {
  const documents = await readDocuments(teamIds.map((teamId) => store.teams.doc(teamId)));
  return teamIds.flatMap((teamId, index) => {
    const document = documents[index];
    if (!document) return [];
    const version = computeDigest(Buffer.concat(Object.values(document.slices)));
    const season = seasonsByVersion.get(version) ?? buildTeamSeason(document);
    if (!season) return [];
    seasonsByVersion.set(version, season);
    return {
      ...season,
      teamId,
      version,
      requestedAt: document.requestedAt,
      sourceIds: Object.keys(document.slices),
    };
  });
}
