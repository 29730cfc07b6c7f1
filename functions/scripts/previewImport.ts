import { getErrorMessage } from '@cutline/shared';
import { isEqual, uniqBy } from 'es-toolkit';
import { createSourceReader } from '../src/feeds/sourceReader';
import { listLeagueRoots, listTournamentRoots, type SourceSpec } from '../src/feeds/sourceSpecs';
import type { Schedule } from '../src/feeds/types';
import { buildCatalog } from '../src/league/catalog';
import { getScheduleId, planImport, type ImportPlan } from '../src/pipeline/plan/planImport';
import { buildCatalogEntry, buildTeamSlices } from '../src/pipeline/plan/projections';
import { locateVenues } from '../src/pipeline/venueLocations';
import type { PipelineServices } from '../src/services';
import type { TeamSlice } from '../src/store/leagueDocuments';

/** A table can depend on other conferences' memberships, which in turn depend on their games. */
const MAX_PASS_COUNT = 4;

function planAll(schedules: readonly Schedule[], now: number): Map<string, ImportPlan> {
  const plans = new Map<string, ImportPlan>();
  const slicesByTeamId = new Map<string, Map<string, TeamSlice>>();

  for (let pass = 0, isStable = false; pass < MAX_PASS_COUNT && !isStable; pass++) {
    isStable = true;
    for (const schedule of schedules) {
      const sourceId = getScheduleId(schedule);
      const previous = plans.get(sourceId)?.snapshot;
      const listOtherSlices = (teamId: string) =>
        [...(slicesByTeamId.get(teamId) ?? [])]
          .filter(([id]) => id !== sourceId)
          .map(([, slice]) => slice);
      const teams = schedule.kind === 'conference' ? schedule.teams : [];
      const plan = planImport(
        schedule,
        previous,
        new Map(teams.map(({ id }) => [id, listOtherSlices(id)])),
        now,
      );
      isStable &&= isEqual(plan.snapshot, previous);
      plans.set(sourceId, plan);
      for (const [teamId, slice] of buildTeamSlices(plan.snapshot)) {
        slicesByTeamId.set(teamId, new Map(slicesByTeamId.get(teamId)).set(sourceId, slice));
      }
    }
  }
  return plans;
}

/** Runs a first import in memory, through the same adapters and planning as the pipeline. */
export async function previewImport(
  { feeds, operatorData }: Pick<PipelineServices, 'feeds' | 'operatorData'>,
  now: number,
) {
  const schedules: Schedule[] = [];
  const skipped: { source: string; row: string; reason: string }[] = [];
  let catalog = buildCatalog([]);
  const readSource = createSourceReader({
    feeds,
    operatorData,
    loadCatalog: () => Promise.resolve(catalog),
  });

  async function readTree(spec: SourceSpec): Promise<void> {
    try {
      const reading = await readSource(spec, now);
      skipped.push(...reading.skipped.map(({ row, reason }) => ({ source: spec.id, row, reason })));
      if (reading.content.kind !== 'listing') schedules.push(reading.content);
      else for (const child of reading.content.children) await readTree(child);
    } catch (error) {
      skipped.push({ source: spec.id, row: 'whole source', reason: getErrorMessage(error) });
    }
  }

  async function importTrees(roots: SourceSpec[]): Promise<ImportPlan[]> {
    const firstIndex = schedules.length;
    for (const root of roots) await readTree(root);
    const knownVenues = schedules.flatMap(({ venues }) => venues);
    const newSchedules = schedules.slice(firstIndex);
    for (const schedule of newSchedules)
      schedule.venues = await locateVenues(schedule.venues, operatorData, () =>
        Promise.resolve(knownVenues),
      );
    return [...planAll(newSchedules, now).values()];
  }

  const leaguePlans = await importTrees(listLeagueRoots(operatorData));
  const conferences = leaguePlans
    .map(({ snapshot }) => snapshot)
    .filter((snapshot) => snapshot.kind === 'conference');
  catalog = buildCatalog(conferences.map(buildCatalogEntry));
  const snapshots = [...leaguePlans, ...(await importTrees(listTournamentRoots(operatorData)))].map(
    ({ snapshot }) => snapshot,
  );

  const report = {
    leagues: catalog.leagues,
    conferences: catalog.conferences,
    teams: conferences.flatMap(({ standings }) => standings.teams),
    venues: uniqBy(
      snapshots.flatMap(({ venues }) => venues),
      ({ id }) => id,
    ),
    games: uniqBy(
      snapshots.flatMap(({ games }) => games),
      ({ id }) => id,
    ),
    standings: conferences.flatMap(({ standings }) => standings.rows),
    events: snapshots.flatMap((snapshot) => (snapshot.kind === 'event' ? snapshot.event : [])),
    skipped,
  };
  return {
    report,
    snapshots,
    tableMismatches: leaguePlans.flatMap((plan) => plan.tableMismatches),
  };
}
