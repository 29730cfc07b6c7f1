import { execFile } from 'node:child_process';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

/** Runs the deploy's build command. `settings` is the text of an env file. */
export async function buildDeployDirectory(settings, outputDirectory) {
  const settingsFile = `${outputDirectory}.env`;
  await mkdir(path.dirname(settingsFile), { recursive: true });
  await writeFile(settingsFile, settings);
  const flags = ['--settings', settingsFile, '--output', outputDirectory];
  return promisify(execFile)('npm', ['run', 'build:functions', '--', ...flags]);
}
