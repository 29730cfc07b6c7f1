import { exportEmulatorAddresses, startEmulators } from '../../../dev/server/runner/emulators';

export default async function startTestEmulators() {
  const emulators = await startEmulators('test', { hasFunctions: false });
  exportEmulatorAddresses(emulators);
  process.env.AUTH_PROJECT_ID = emulators.projectId;
  return emulators.stop;
}
