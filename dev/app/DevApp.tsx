import { createFirebaseAuth } from '@cutline/native/device/firebaseAuth';
import { App } from '@cutline/native/src/App';
import type { AppServices } from '@cutline/native/src/lib/services';
import { connectAuthEmulator } from 'firebase/auth';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { connectToDevServer, DEV_SERVER_URL, useDevServer } from './devServer';
import { EmailLinkShortcut } from './EmailLinkShortcut';
import { fakePushService } from './fakePushService';
import { fakeIdentityService, TestIdentitySheet } from './TestIdentities';

const auth = createFirebaseAuth({ apiKey: 'demo-api-key', projectId: 'demo-cutline' });
connectAuthEmulator(auth, DEV_SERVER_URL, { disableWarnings: true });
void connectToDevServer();

const services: AppServices = {
  settings: { apiUrl: `${DEV_SERVER_URL}/api`, appId: 'demo.cutline.app', linkOrigins: [] },
  auth,
  identity: fakeIdentityService,
  push: fakePushService,
  clock: { now: () => Date.now() + (useDevServer.getState().clockOffsetMs ?? 0) },
};

export function DevApp() {
  const hasClock = useDevServer(({ clockOffsetMs }) => clockOffsetMs !== undefined);
  if (!hasClock) return null;
  return (
    <SafeAreaProvider>
      <App services={services} />
      <EmailLinkShortcut />
      <TestIdentitySheet />
    </SafeAreaProvider>
  );
}
