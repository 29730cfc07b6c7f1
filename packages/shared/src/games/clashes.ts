import type { Game, Venue } from '../model/game';
import { MINUTE_MS } from '../time/zones';
import { getTeamIds } from './results';
import { GAME_DURATION_MS } from './timing';

const EARTH_RADIUS_KM = 6371;
/** Progress along the straight line, which is slower than road speed. */
const TRAVEL_KM_PER_MINUTE = 1;
const PARKING_MINUTES = 15;

export interface Clash {
  kind: 'OVERLAP' | 'TRAVEL';
  first: Game;
  second: Game;
  /** From the estimated end of `first` to the kickoff of `second`. */
  gapMinutes: number;
  /** The straight-line distance, or null when either venue has no coordinates. */
  distanceKm: number | null;
}

/** Great-circle distance by the haversine formula. */
function measureDistanceKm(from: Venue | undefined, to: Venue | undefined): number | null {
  if (from?.lat == null || from.lon === null || to?.lat == null || to.lon === null) return null;
  const toRadians = (degrees: number) => (degrees * Math.PI) / 180;
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

/** Finds the pairs of scheduled games, of different followed teams, that one adult cannot both attend. */
export function findClashes(
  games: readonly Game[],
  venues: readonly Venue[],
  followedTeamIds: readonly string[],
): Clash[] {
  const venuesById = new Map<string | null, Venue>(venues.map((venue) => [venue.id, venue]));
  const timedGames = games
    .flatMap((game) =>
      game.status === 'SCHEDULED' && game.kickoffUtc
        ? [{ game, kickoff: Date.parse(game.kickoffUtc) }]
        : [],
    )
    .sort((first, second) => first.kickoff - second.kickoff);
  const hasSameFollowedTeam = (first: Game, second: Game) =>
    getTeamIds(first).some(
      (teamId) => followedTeamIds.includes(teamId) && getTeamIds(second).includes(teamId),
    );

  const clashes: Clash[] = [];
  timedGames.forEach(({ game: first, kickoff }, index) => {
    for (const { game: second, kickoff: secondKickoff } of timedGames.slice(index + 1)) {
      const gapMinutes = Math.round((secondKickoff - kickoff - GAME_DURATION_MS) / MINUTE_MS);
      if (gapMinutes > 24 * 60) break;
      if (hasSameFollowedTeam(first, second)) continue;
      const distanceKm = measureDistanceKm(
        venuesById.get(first.venueId),
        venuesById.get(second.venueId),
      );
      const travelMinutes =
        first.venueId === second.venueId
          ? 0
          : PARKING_MINUTES + (distanceKm ?? 0) / TRAVEL_KM_PER_MINUTE;
      if (gapMinutes < travelMinutes) {
        clashes.push({
          kind: gapMinutes < 0 ? 'OVERLAP' : 'TRAVEL',
          first,
          second,
          gapMinutes,
          distanceKm,
        });
      }
    }
  });
  return clashes;
}
