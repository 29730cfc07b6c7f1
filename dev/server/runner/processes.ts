import { spawn } from 'node:child_process';
import { createWriteStream } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import which from 'which';

const STOP_TIMEOUT_MS = 15_000;

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../../..');

/** Keeps the Firebase and Expo tools from contacting anything but loopback. */
export const OFFLINE_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
};

const runningProcesses = new Set<() => Promise<void>>();

export function requireProgram(program: string, description: string): void {
  if (!which.sync(program, { nothrow: true }))
    throw new Error(`${description} is required, but "${program}" is not on PATH. See the README.`);
}

export function findChromium(): string {
  const executable =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome']
      .map((name) => which.sync(name, { nothrow: true }))
      .find(Boolean);
  if (!executable)
    throw new Error('Chromium is required: put "chromium" on PATH or set CHROMIUM_PATH.');
  return executable;
}

export function requireFreePort(port: number, purpose: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const probe = createServer();
    probe.once('error', () =>
      reject(new Error(`Port ${port} (${purpose}) is in use. Stop the program that holds it.`)),
    );
    probe.listen(port, '127.0.0.1', () => probe.close(() => resolve()));
  });
}

interface ProcessOptions {
  cwd: string;
  env: Record<string, string>;
  logFile: string;
  readyPattern: RegExp;
}

export interface ManagedProcess {
  exited: Promise<void>;
  stop: () => Promise<void>;
}

/** Starts a long-running program, and resolves once its output matches `readyPattern`. */
export function startProcess(
  command: string,
  commandArguments: string[],
  { cwd, env, logFile, readyPattern }: ProcessOptions,
): Promise<ManagedProcess> {
  // In its own process group the program gets one signal from `stop`, and not a second from the terminal.
  const child = spawn(command, commandArguments, {
    cwd,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...env },
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exited = new Promise<void>((resolve) => child.once('exit', () => resolve()));
  const interrupt = () => child.kill('SIGINT');
  process.once('exit', interrupt);

  async function stop(): Promise<void> {
    if (runningProcesses.delete(stop)) interrupt();
    const killTimer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
    await exited;
    clearTimeout(killTimer);
    process.off('exit', interrupt);
  }
  runningProcesses.add(stop);

  return new Promise((resolve, reject) => {
    const log = createWriteStream(logFile);
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (output: Buffer) => {
        log.write(output);
        if (readyPattern.test(output.toString())) resolve({ exited, stop });
      });
    }
    child.once('error', reject);
    child.once('exit', (code) =>
      reject(
        new Error(
          `"${path.basename(command)}" exited with code ${code} before it was ready. See ${logFile}.`,
        ),
      ),
    );
  });
}

export async function stopAllProcesses(): Promise<void> {
  await Promise.all([...runningProcesses].map((stop) => stop()));
}
