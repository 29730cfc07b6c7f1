import { rmSync, writeFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { resolveArgumentPath } from '@cutline/functions/scripts/cli';
import { LOCAL_DATABASE_FILE } from '@cutline/functions/scripts/connectStore';
import { readCaptureTime } from '@cutline/functions/scripts/replay';
import { readCatalog } from '@cutline/functions/src/league/catalog';
import { formatCount, getErrorMessage, toCalendarDate } from '@cutline/shared';
import { once } from 'es-toolkit';
import { buildDemoSeason } from '../demo/season';
import { startBackend } from './backend';
import { describeInstance, formatEnvFile } from './emulators';
import { startExpo } from './expo';
import { requireFreePort, stopAllProcesses } from './processes';

const APP_PORT = 8081;
const SERVER_PORT = 8090;
const PIPELINE_INTERVAL_MS = 10_000;

let pipelineTimer: NodeJS.Timeout | undefined;

const shutDown = once(async (message: string, exitCode: number) => {
  console[exitCode === 0 ? 'log' : 'error'](message);
  clearInterval(pipelineTimer);
  await stopAllProcesses();
  process.exit(exitCode);
});

function findLanAddress(): string {
  const entry = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!entry)
    throw new Error('--lan needs a network connection, but this computer has no IPv4 address.');
  return entry.address;
}

async function startDevelopment(): Promise<void> {
  const lanAddress = parseArgs({ options: { lan: { type: 'boolean' } } }).values.lan
    ? findLanAddress()
    : undefined;
  const replayDirectory = process.env.FEED_REPLAY && resolveArgumentPath(process.env.FEED_REPLAY);
  const capturedAt = replayDirectory ? readCaptureTime(replayDirectory) : undefined;
  await requireFreePort(APP_PORT, 'the app');
  await requireFreePort(SERVER_PORT, 'the dev server');
  const { directory } = describeInstance('dev');

  console.log('[1/3] Starting the Auth, Firestore and Functions emulators…');
  const appUrl = lanAddress
    ? `exp://${lanAddress}:${APP_PORT}/--/`
    : `http://localhost:${APP_PORT}/`;
  const backend = await startBackend({
    name: 'dev',
    port: SERVER_PORT,
    lanAddress,
    appUrl,
    replayDirectory,
  });
  const { emulators, pipeline } = backend;
  writeFileSync(
    LOCAL_DATABASE_FILE,
    formatEnvFile({
      GCLOUD_PROJECT: emulators.projectId,
      FIRESTORE_EMULATOR_HOST: emulators.firestoreHost,
    }),
  );
  process.once('exit', () => rmSync(LOCAL_DATABASE_FILE, { force: true }));

  console.log(`[2/3] Importing ${replayDirectory ? 'the replay' : 'the demo season'}…`);
  const now = capturedAt ?? Date.now();
  await backend.reset(
    replayDirectory ? backend.season : buildDemoSeason(toCalendarDate(now, 'system')),
    now,
  );
  const { conferences, teams } = await readCatalog(pipeline.store);
  console.log(
    `      ${formatCount(conferences.length, 'conference')}, ${formatCount(teams.length, 'team')}`,
  );
  pipelineTimer = setInterval(() => {
    pipeline
      .runDueWork()
      .catch((error: unknown) =>
        console.error(`The pipeline run failed: ${getErrorMessage(error)}`),
      );
  }, PIPELINE_INTERVAL_MS);

  console.log('[3/3] Starting the app…');
  // The emulator starts a function's process on its first request, which should not be the app's.
  const [expo] = await Promise.all([
    startExpo(APP_PORT, lanAddress, path.join(directory, 'expo.log')),
    fetch(`${emulators.functionsUrl}/api/catalog`),
  ]);
  console.log(`
Cutline is ready. The first page load builds the app and takes a moment.
  App          http://localhost:${APP_PORT}
  Dev console  http://localhost:${SERVER_PORT}/console
  Phone        ${lanAddress ? `open exp://${lanAddress}:${APP_PORT} in Expo Go` : 'restart with: npm run dev -- --lan'}
  Logs         ${path.relative('.', directory)}
Press Ctrl-C to stop.`);

  await Promise.race([expo.exited, emulators.exited]);
  throw new Error(
    `A server stopped unexpectedly. See the logs in ${path.relative('.', directory)}.`,
  );
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
  process.on(signal, () => void shutDown('\nStopping…', 0));
await startDevelopment().catch((error: unknown) => shutDown(getErrorMessage(error), 1));
