import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createAuthSessionIdentity } from './device/authSessionIdentity';
import { createFirebaseAuth } from './device/firebaseAuth';
import { createNotificationService } from './device/notificationService';
import { readBuildSettings } from './device/settings';
import { App } from './src/App';
import type { AppServices } from './src/lib/services';

const { firebase, ...settings } = readBuildSettings();

const services: AppServices = {
  settings,
  auth: createFirebaseAuth(firebase),
  identity: createAuthSessionIdentity(settings),
  push: createNotificationService(),
  clock: Date,
};

registerRootComponent(() => createElement(App, { services }));
