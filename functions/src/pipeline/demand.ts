// Signed-out follows exist only on devices, so a recent request for a team also counts as a follow.
import { DAY_MS } from '@cutline/shared';
import { chunk, uniq } from 'es-toolkit';
import type { SourceDocument } from '../store/leagueDocuments';
import { MAX_IN_FILTER_VALUES, readDocuments } from '../store/operations';
import type { Store } from '../store/store';

const DEMAND_TTL_MS = 14 * DAY_MS;

export interface TeamDemand {
  teamId: string;
  requestedAt: number;
  sourceIds: string[];
}

/** Records a request for `teams`, at most once a day each. A source that was idle is polled next. */
export async function recordDemand(
  store: Store,
  teams: readonly TeamDemand[],
  now: number,
): Promise<void> {
  const staleTeams = teams.filter(({ requestedAt }) => now - requestedAt >= DAY_MS);
  if (staleTeams.length === 0) return;
  const sources = await readDocuments(
    uniq(staleTeams.flatMap((team) => team.sourceIds)).map((id) => store.sources.doc(id)),
  );

  const batch = store.db.batch();
  for (const { teamId } of staleTeams) batch.update(store.teams.doc(teamId), { requestedAt: now });
  for (const source of sources) {
    if (!source || source.isRetired) continue;
    const wasIdle = now - source.requestedAt >= DEMAND_TTL_MS;
    batch.update(store.sources.doc(source.spec.id), {
      requestedAt: now,
      ...(wasIdle && { dueAt: now }),
    });
  }
  await batch.commit();
}

export async function isSourceFollowed(
  store: Store,
  { requestedAt, teamIds }: Pick<SourceDocument, 'requestedAt' | 'teamIds'>,
  now: number,
): Promise<boolean> {
  if (now - requestedAt < DEMAND_TTL_MS) return true;
  for (const values of chunk(teamIds, MAX_IN_FILTER_VALUES)) {
    const follows = await store.allFollows.where('teamId', 'in', values).select().limit(1).get();
    if (!follows.empty) return true;
  }
  return false;
}
