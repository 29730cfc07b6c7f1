import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { createStore, type Store } from '../src/store/store';
import { readEnvFile } from './cli';

export const LOCAL_DATABASE_FILE = '.cache/database.env';

/**
 * Connects to `projectId` with Application Default Credentials. Without one, it uses GCLOUD_PROJECT
 * and FIRESTORE_EMULATOR_HOST from the environment or `LOCAL_DATABASE_FILE`, if either has them.
 */
export function connectStore(projectId: string | undefined): Store | undefined {
  // An operator's computer has no metadata server, and probing for one delays every command.
  process.env.METADATA_SERVER_DETECTION ??= 'none';
  if (!projectId && !process.env.GCLOUD_PROJECT)
    Object.assign(process.env, readEnvFile(LOCAL_DATABASE_FILE));
  const resolvedProjectId = projectId ?? process.env.GCLOUD_PROJECT;
  return resolvedProjectId
    ? createStore(getFirestore(initializeApp({ projectId: resolvedProjectId })))
    : undefined;
}
