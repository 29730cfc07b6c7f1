import { startBackend } from '../../dev/server/runner/backend';
import { findFreePort } from '../../dev/server/runner/emulators';
import { exportApp } from '../../dev/server/runner/expo';

export default async function startTestBackend() {
  const webDirectory = await exportApp({ project: 'dev/app', platforms: ['web'], name: 'dev-web' });
  const backend = await startBackend({ name: 'e2e', port: await findFreePort(), webDirectory });
  process.env.BACKEND_URL = backend.url;
  return backend.stop;
}
