import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { getErrorMessage } from '@cutline/shared';

/** Runs a command, and reports a failure as its message instead of a stack trace. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(getErrorMessage(error));
    // The Firestore client keeps retrying an unreachable server, which would hold the process open.
    process.exit(1);
  }
}

export function readEnvFile(filePath: string): Record<string, string> {
  return existsSync(filePath)
    ? (parseEnv(readFileSync(filePath, 'utf8')) as Record<string, string>)
    : {};
}

/** npm runs scripts from the repository root, and keeps the caller's directory in INIT_CWD. */
export function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', argument);
}
