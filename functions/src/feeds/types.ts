import type {
  BracketSlot,
  Conference,
  Entrant,
  EventGroup,
  Game,
  Team,
  TournamentEvent,
  Venue,
} from '@cutline/shared';
import type { SourceSpec } from './sourceSpecs';

export interface FeedResponse {
  body: unknown;
  /** False when `body` equals the client's previous response for the same path. */
  isChanged: boolean;
}

export interface FeedClient {
  /** Throws `FeedHttpError` for an error status. A cached response up to `maxAgeMs` old is reused. */
  fetchJson(path: string, options?: { maxAgeMs: number }): Promise<FeedResponse>;
}

export class FeedHttpError extends Error {
  constructor(
    readonly status: number,
    path: string,
    readonly retryAfterMs = 0,
  ) {
    super(`GET ${path} is unavailable (HTTP ${status})`);
  }

  /** True when the league asks us to stop or slow down, which applies to all of its sources. */
  get isRefusal(): boolean {
    return [401, 403, 429].includes(this.status);
  }
}

export type FeedGame = Omit<Game, 'updatedAt'>;
export type FeedTeam = Omit<Team, 'conferenceId'>;

export interface PublishedRow {
  teamId: string;
  played: number;
  won: number;
  drawn: number;
  lost: number;
  points: number;
  /** MLS NEXT publishes no goal totals. */
  goalsFor?: number;
  goalsAgainst?: number;
}

export interface SkippedRow {
  row: string;
  reason: string;
  /** Set only for a game row. */
  gameId?: string | null;
}

interface ScheduleGames {
  games: FeedGame[];
  venues: Venue[];
  /** The IDs of invalid game rows, whose stored games are kept. Null stands for an unreadable ID. */
  invalidGameIds: (string | null)[];
}

export interface ConferenceSchedule extends ScheduleGames {
  kind: 'conference';
  conference: Omit<Conference, 'totalRounds'>;
  /** Every team in the response, including visitors from other conferences. */
  teams: FeedTeam[];
  /** The teams that the league lists in this conference, or null when that list is unavailable. */
  listedTeamIds: string[] | null;
  /** The league's own table in its own order, or null. */
  publishedTable: PublishedRow[] | null;
}

export interface EventSchedule extends ScheduleGames {
  kind: 'event';
  event: Omit<TournamentEvent, 'schedulePosted' | 'teamIds'>;
  entrants: Entrant[];
  groups: EventGroup[];
  slots: BracketSlot[];
}

export type Schedule = ConferenceSchedule | EventSchedule;

interface Listing {
  kind: 'listing';
  children: SourceSpec[];
  /** True when an invalid row may have been a child, so that no missing child is retired. */
  isPartial?: boolean;
}

export interface SourceReading {
  content: Schedule | Listing;
  skipped: SkippedRow[];
  /** Set when the feed still responds but stopped updating at this time (epoch milliseconds). */
  frozenAt?: number;
}
