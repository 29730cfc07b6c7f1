import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { formatDateRange, hasResult } from '@cutline/shared';
import { withTimeout } from 'es-toolkit';
import { readEventFile } from '../src/feeds/csv/eventFile';
import { buildCatalog, readCatalog } from '../src/league/catalog';
import { readSnapshot } from '../src/league/snapshots';
import { importSchedule } from '../src/pipeline/importSchedule';
import { planImport } from '../src/pipeline/plan/planImport';
import { resolveArgumentPath, runCommand } from './cli';
import { connectStore } from './connectStore';

const CONNECT_TIMEOUT_MS = 20_000;
const USAGE =
  'Usage: npm run event:import -- <file.csv> [--project <Firebase project ID>] [--dry-run] [--json]';

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: {
      project: { type: 'string' },
      'dry-run': { type: 'boolean' },
      json: { type: 'boolean' },
    },
    allowPositionals: true,
  });
  if (!positionals[0]) throw new Error(USAGE);
  const store = connectStore(values.project);
  const catalog = store
    ? await withTimeout(() => readCatalog(store), CONNECT_TIMEOUT_MS)
    : buildCatalog([]);
  const schedules = readEventFile(await readFile(resolveArgumentPath(positionals[0])), catalog);
  if (!store && !values['dry-run'])
    throw new Error(
      `No database to write to: pass --project, or --dry-run to check the file.\n${USAGE}`,
    );

  // Every division is planned before any is written, so that a refused one leaves the store unchanged.
  const now = Date.now();
  const catalogIds = new Set(catalog.teams.map(({ id }) => id));
  const lines: string[] = [];
  for (const schedule of schedules) {
    const { event, entrants, games } = schedule;
    const { snapshot, updates } = planImport(
      schedule,
      store && (await readSnapshot(store, event.id)),
      new Map(),
      now,
    );
    const unmatchedNames = entrants.filter(({ id }) => !catalogIds.has(id)).map(({ name }) => name);
    lines.push(
      `${event.name} · ${event.division} · ${formatDateRange(event.startDate, event.endDate)} (${event.id})`,
      `  ${entrants.length} teams, ${games.length} games, ${games.filter(hasResult).length} results`,
      `  ${updates.length} games new or changed, ${snapshot.withdrawnGames.length} withdrawn`,
      store
        ? `  Not in the catalog: ${unmatchedNames.join(', ') || 'none'}`
        : '  Teams were not matched: there is no --project to read the catalog from',
    );
  }
  if (store && !values['dry-run'])
    for (const schedule of schedules) await importSchedule(store, schedule, now);
  lines.push(values['dry-run'] ? 'Dry run: nothing was written.' : 'Imported.');
  console.log(values.json ? JSON.stringify(schedules, null, 2) : lines.join('\n'));
});
