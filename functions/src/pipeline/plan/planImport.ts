import type { Schedule } from '../../feeds/types';
import type { Snapshot } from '../../store/leagueDocuments';
import type { OtherSlices } from './membership';
import type { GameUpdate } from './mergeGames';
import { planConference } from './planConference';
import { planEvent } from './planEvent';

export interface ImportPlan {
  snapshot: Snapshot;
  updates: GameUpdate[];
  /** Records that disagree with the league's published table. */
  tableMismatches: string[];
}

export function getScheduleId(schedule: Schedule): string {
  return schedule.kind === 'conference' ? schedule.conference.id : schedule.event.id;
}

/** Computes what an import stores, with no I/O. Throws when the response cannot be trusted. */
export function planImport(
  schedule: Schedule,
  previous: Snapshot | undefined,
  otherSlices: OtherSlices,
  now: number,
): ImportPlan {
  if (schedule.games.length === 0 && previous && previous.games.length > 0) {
    throw new Error(
      `Received no games for ${getScheduleId(schedule)}; keeping the ${previous.games.length} stored`,
    );
  }
  return schedule.kind === 'conference'
    ? planConference(
        schedule,
        previous?.kind === 'conference' ? previous : undefined,
        otherSlices,
        now,
      )
    : planEvent(schedule, previous?.kind === 'event' ? previous : undefined, now);
}
