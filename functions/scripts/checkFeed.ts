import { parseArgs } from 'node:util';
import { describeConference, hasResult } from '@cutline/shared';
import { loadOperatorData } from '../src/operator/operatorData';
import { resolveArgumentPath, runCommand } from './cli';
import { previewImport } from './previewImport';
import { createReplayClient, readCaptureTime } from './replay';

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { json: { type: 'boolean' } },
    allowPositionals: true,
  });
  if (!positionals[0]) throw new Error('Usage: npm run feed:check -- <replay directory> [--json]');
  const directory = resolveArgumentPath(positionals[0]);
  const feeds = {
    athleteone: createReplayClient(directory, 'athleteone'),
    mlsnext: createReplayClient(directory, 'mlsnext'),
  };
  const { report, tableMismatches } = await previewImport(
    { feeds, operatorData: loadOperatorData() },
    readCaptureTime(directory),
  );

  if (values.json) {
    console.log(JSON.stringify(report, null, 2));
    return;
  }
  for (const conference of report.conferences) {
    const teamCount = report.teams.filter(
      ({ conferenceId }) => conferenceId === conference.id,
    ).length;
    const games = report.games.filter(({ conferenceId }) => conferenceId === conference.id);
    console.log(
      `${describeConference(conference)}: ${teamCount} teams, ${games.length} games, ${games.filter(hasResult).length} results`,
    );
  }
  for (const event of report.events)
    console.log(`${event.name} · ${event.division}: ${event.teamIds.length} teams`);
  for (const { source, row, reason } of report.skipped)
    console.log(`Skipped in ${source}: ${row}: ${reason}`);
  for (const mismatch of tableMismatches)
    console.log(`Differs from the published table: ${mismatch}`);
  console.log(
    `Total: ${Object.entries(report)
      .map(([name, rows]) => `${name} ${rows.length}`)
      .join(', ')}`,
  );
});
