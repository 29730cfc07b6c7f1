import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { mapValues, randomInt } from 'es-toolkit';
import getPort, { portNumbers } from 'get-port';
import { requireProgram, ROOT_DIRECTORY, startProcess, type ManagedProcess } from './processes';

const HOST = '127.0.0.1';

export interface Emulators extends ManagedProcess {
  projectId: string;
  firestoreHost: string;
  authHost: string;
  /** The prefix of every function's address. */
  functionsUrl: string;
}

/** Stays below the ephemeral range, where an outgoing connection could take the port before it is bound. */
export function findFreePort(): Promise<number> {
  return getPort({ host: HOST, port: portNumbers(randomInt(20_000, 32_000), 32_767) });
}

/** Each instance has its own directory, project and ports, so tests can run beside `npm run dev`. */
export function describeInstance(name: string) {
  const directory = path.join(ROOT_DIRECTORY, '.cache', name);
  return {
    directory,
    functionsDirectory: path.join(directory, 'functions'),
    projectId: `demo-cutline-${name}`,
  };
}

export function formatEnvFile(settings: Record<string, string>): string {
  return Object.entries(settings)
    .map(([name, value]) => `${name}=${JSON.stringify(value)}\n`)
    .join('');
}

/** With `hasFunctions`, the instance's `functionsDirectory` must already hold a build. */
export async function startEmulators(
  name: string,
  { hasFunctions }: { hasFunctions: boolean },
): Promise<Emulators> {
  requireProgram('java', 'Java 17 or later');
  requireProgram('firebase', 'The Firebase CLI');
  const { directory, projectId } = describeInstance(name);
  const ports = {
    auth: await findFreePort(),
    firestore: await findFreePort(),
    functions: await findFreePort(),
    hub: await findFreePort(),
    logging: await findFreePort(),
    eventarc: await findFreePort(),
    tasks: await findFreePort(),
  };
  const addresses = mapValues(ports, (port) => ({ host: HOST, port }));
  const config = {
    firestore: { rules: 'firestore.rules' },
    ...(hasFunctions && { functions: { source: 'functions', runtime: 'nodejs22' } }),
    emulators: {
      ...addresses,
      firestore: { ...addresses.firestore, websocketPort: await findFreePort() },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };

  await mkdir(path.join(directory, 'configstore'), { recursive: true });
  // The CLI downloads a message of the day unless its config says that it just did.
  await writeFile(
    path.join(directory, 'configstore/firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() }, usage: false }),
  );
  await writeFile(path.join(directory, 'firebase.json'), JSON.stringify(config));
  await copyFile(
    path.join(ROOT_DIRECTORY, 'firestore.rules'),
    path.join(directory, 'firestore.rules'),
  );

  const only = hasFunctions ? 'auth,firestore,functions' : 'auth,firestore';
  const emulatorProcess = await startProcess(
    'firebase',
    ['emulators:start', '--project', projectId, '--only', only],
    {
      cwd: directory,
      env: { XDG_CONFIG_HOME: directory, CI: '1' },
      logFile: path.join(directory, 'emulators.log'),
      readyPattern: /All emulators ready/,
    },
  );
  return {
    ...emulatorProcess,
    projectId,
    firestoreHost: `${HOST}:${ports.firestore}`,
    authHost: `${HOST}:${ports.auth}`,
    functionsUrl: `http://${HOST}:${ports.functions}/${projectId}/us-central1`,
  };
}

/** Points firebase-admin in this process, and in processes started from it, at `emulators`. */
export function exportEmulatorAddresses({ firestoreHost, authHost }: Emulators): void {
  Object.assign(process.env, {
    METADATA_SERVER_DETECTION: 'none',
    FIRESTORE_EMULATOR_HOST: firestoreHost,
    FIREBASE_AUTH_EMULATOR_HOST: authHost,
  });
}

export async function clearEmulators({
  projectId,
  firestoreHost,
  authHost,
}: Emulators): Promise<void> {
  await fetch(
    `http://${firestoreHost}/emulator/v1/projects/${projectId}/databases/(default)/documents`,
    { method: 'DELETE' },
  );
  await fetch(`http://${authHost}/emulator/v1/projects/${projectId}/accounts`, {
    method: 'DELETE',
  });
}
