// A made-up season in a neutral form. The fake feeds render it in each league's own format.
import type { Gender, LeagueCode } from '@cutline/shared';

export interface DemoCity {
  name: string;
  stateCode: string;
  zip: string;
  timeZone: string;
}

export interface DemoSite {
  id: number;
  name: string;
  city: DemoCity;
}

export interface DemoClub {
  id: number;
  name: string;
  site: DemoSite;
  logoUrl?: string;
}

export interface DemoTeam {
  id: number;
  name: string;
  club: DemoClub;
}

export type DemoScore = [home: number, away: number];

export interface DemoGame {
  id: number;
  /** A string is a placeholder, such as "Winner Group A". */
  home: DemoTeam | string;
  away: DemoTeam | string;
  date: string | null;
  /** The wall clock at the field, as HH:mm. */
  time: string | null;
  site: DemoSite | null;
  field: string | null;
  score: DemoScore | null;
  shootout?: DemoScore;
  status?: 'Postponed' | 'Cancelled';
  /** Set for knockout games. */
  number?: number;
}

export interface DemoFlight {
  id: number;
  eventId: number;
  gender: Gender;
  age: number;
  teams: DemoTeam[];
  games: DemoGame[];
}

export interface DemoConference extends DemoFlight {
  league: LeagueCode;
  region: string;
  /** Set for MLS NEXT. */
  division?: 'Homegrown' | 'Academy' | 'Flex';
}

export interface DemoTournament extends DemoFlight {
  name: string;
  format: 'showcase' | 'playoff';
  startDate: string;
  endDate: string;
  site: DemoSite;
  groups: { name: string; teams: DemoTeam[] }[];
  isPosted: boolean;
}

export interface DemoSeason {
  conferences: DemoConference[];
  tournaments: DemoTournament[];
}

export function getTeam(side: DemoTeam | string): DemoTeam | undefined {
  return typeof side === 'string' ? undefined : side;
}

export function getSideName(side: DemoTeam | string): string {
  return typeof side === 'string' ? side : side.name;
}
