import { appendFileSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createMovableClock, type MovableClock } from '@cutline/dev-functions/src/clock';
import { createDevFactories } from '@cutline/dev-functions/src/services';
import { bundleFunctions } from '@cutline/functions/scripts/bundle';
import type { PushMessage } from '@cutline/functions/src/alerts/pushSender';
import type { Logger } from '@cutline/functions/src/services';
import express from 'express';
import { createConsoleRoutes } from '../console/consoleRoutes';
import { createControlRoutes } from '../console/controlRoutes';
import type { DemoSeason } from '../demo/model';
import { DEMO_OPERATOR_DATA } from '../demo/season';
import { createReplayRenderer, renderDemoFeed, type FeedRenderer } from '../fakes/feeds';
import { buildFakeSettings, createFakeServiceRoutes } from '../fakes/settings';
import {
  clearEmulators,
  describeInstance,
  exportEmulatorAddresses,
  formatEnvFile,
  startEmulators,
  type Emulators,
} from './emulators';
import { createEmulatorProxy, createWebAppRoutes, startHttpServer } from './httpServer';
import { createPipelineDriver, type PipelineDriver } from './pipelineDriver';
import { ROOT_DIRECTORY } from './processes';

export interface BackendOptions {
  name: string;
  port: number;
  /** The address at which phones reach this computer. Without it, the server binds to loopback. */
  lanAddress?: string;
  /** The prefix that opens the app. The default is this server, for use with `webDirectory`. */
  appUrl?: string;
  webDirectory?: string;
  replayDirectory?: string;
}

export interface Backend {
  url: string;
  emulators: Emulators;
  clock: MovableClock;
  pipeline: PipelineDriver;
  /** What the fake feeds serve. */
  season: DemoSeason;
  pushes: PushMessage[];
  /** Empties the emulators, sets the clock and imports `season`. */
  reset: (season: DemoSeason, now: number) => Promise<void>;
  stop: () => Promise<void>;
}

function createFileLogger(filePath: string): Logger {
  const createWriter = (severity: string) => (message: string, fields: object) =>
    appendFileSync(filePath, `${JSON.stringify({ severity, message, ...fields })}\n`);
  return {
    info: createWriter('INFO'),
    warn: createWriter('WARNING'),
    error: createWriter('ERROR'),
  };
}

/** Starts the emulators with the dev functions, and the server that hosts the fakes and the console. */
export async function startBackend({
  name,
  port,
  lanAddress,
  appUrl,
  webDirectory,
  replayDirectory,
}: BackendOptions): Promise<Backend> {
  const { directory, functionsDirectory, projectId } = describeInstance(name);
  const loopbackUrl = `http://127.0.0.1:${port}`;
  const url = `http://${lanAddress ?? 'localhost'}:${port}`;
  const settings = {
    ...buildFakeSettings(loopbackUrl),
    PUBLIC_URL: `${url}/api`,
    APP_URL: appUrl ?? `${url}/`,
    DEV_PROJECT_ID: projectId,
    DEV_SERVER_URL: loopbackUrl,
    DEV_CLOCK_FILE: path.join(directory, 'clock-offset'),
    DEV_OPERATOR_OVERRIDES: btoa(JSON.stringify(replayDirectory ? {} : DEMO_OPERATOR_DATA)),
  };

  await rm(directory, { recursive: true, force: true });
  await mkdir(directory, { recursive: true });
  const clock = createMovableClock(settings.DEV_CLOCK_FILE);
  clock.setTime(Date.now());
  await bundleFunctions(
    path.join(ROOT_DIRECTORY, 'dev/functions/src/index.ts'),
    functionsDirectory,
  );
  await writeFile(path.join(functionsDirectory, '.env'), formatEnvFile(settings));
  const emulators = await startEmulators(name, { hasFunctions: true });
  exportEmulatorAddresses(emulators);

  const app = express();
  const stopServer = await startHttpServer(app, port, lanAddress && '0.0.0.0');
  const pipeline = createPipelineDriver(
    createDevFactories(settings, createFileLogger(path.join(directory, 'pipeline.log'))),
  );
  const backend: Backend = {
    url,
    emulators,
    clock,
    pipeline,
    season: { conferences: [], tournaments: [] },
    pushes: [],
    async reset(season, now) {
      await clearEmulators(emulators);
      Object.assign(backend, { season, pushes: [] });
      clock.setTime(now);
      await pipeline.runDueWork();
      // Tournaments and reused venue coordinates depend on what the first run stored.
      await pipeline.pollEverything();
    },
    async stop() {
      stopServer();
      await pipeline.stop();
      await emulators.stop();
    },
  };

  const renderFeed: FeedRenderer = replayDirectory
    ? createReplayRenderer(replayDirectory)
    : (platform, feedPath) => renderDemoFeed(backend.season, platform, feedPath, clock.now());
  app.use(createEmulatorProxy(emulators), createFakeServiceRoutes(loopbackUrl, renderFeed));
  app.use('/dev', createControlRoutes(backend));
  app.use('/console', createConsoleRoutes(backend));
  if (webDirectory) app.use(createWebAppRoutes(webDirectory));
  return backend;
}
