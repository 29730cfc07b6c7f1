import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import {
  OFFLINE_ENVIRONMENT,
  ROOT_DIRECTORY,
  startProcess,
  type ManagedProcess,
} from './processes';

const EXPO_COMMAND = path.join(ROOT_DIRECTORY, 'node_modules/.bin/expo');

interface ExportOptions {
  project: 'apps/native' | 'dev/app';
  platforms: string[];
  /** The directory under `.cache` to write. */
  name: string;
  env?: Record<string, string>;
  flags?: string[];
}

/** Builds production bundles and returns their directory. */
export async function exportApp({
  project,
  platforms,
  name,
  env,
  flags = [],
}: ExportOptions): Promise<string> {
  const outputDirectory = path.join(ROOT_DIRECTORY, '.cache', name);
  const commandArguments = [
    'export',
    ...platforms.flatMap((platform) => ['--platform', platform]),
    '--output-dir',
    outputDirectory,
    ...flags,
  ];
  await promisify(execFile)(EXPO_COMMAND, commandArguments, {
    cwd: path.join(ROOT_DIRECTORY, project),
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, CI: '1', NODE_ENV: 'production', ...env },
    maxBuffer: Infinity,
  });
  return outputDirectory;
}

export function startExpo(
  port: number,
  lanAddress: string | undefined,
  logFile: string,
): Promise<ManagedProcess> {
  return startProcess(
    EXPO_COMMAND,
    ['start', '--port', String(port), lanAddress ? '--lan' : '--localhost'],
    {
      cwd: path.join(ROOT_DIRECTORY, 'dev/app'),
      env: { BROWSER: 'none', ...(lanAddress && { REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress }) },
      logFile,
      readyPattern: /Waiting on/,
    },
  );
}
