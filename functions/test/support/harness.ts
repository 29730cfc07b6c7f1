import { randomUUID } from 'node:crypto';
import { json, urlencoded } from 'express';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onTestFinished } from 'vitest';
import { buildFakeSettings, createFakeServiceRoutes } from '../../../dev/server/fakes/settings';
import { editFollows, updateAccount } from '../../src/accounts/accounts';
import { registerDeviceToken } from '../../src/accounts/deviceTokens';
import { tick } from '../../src/alerts/tick';
import { createApi } from '../../src/api/createApi';
import { configureApiServices } from '../../src/configureServices';
import { pollDueSources } from '../../src/pipeline/pollDueSources';
import { createStore } from '../../src/store/store';
import {
  buildSmallConference,
  createTestFeeds,
  HARBOR_ID,
  SATURDAY,
  TODAY,
  toPacificTime,
} from './feeds';
import { createRecordingLogger, startTestServer } from './http';

const ALL_ALERTS = {
  alertScore: true,
  alertChange: true,
  alertSchedule: true,
  alertReminder: true,
};

export const auth = getAuth(initializeApp({ projectId: process.env.AUTH_PROJECT_ID }));

/** Signs a new Google user in to the Auth emulator. */
export async function createTestUser() {
  const email = `${randomUUID()}@example.com`;
  const response = await fetch(
    `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1/accounts:signInWithIdp?key=test`,
    {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({
        requestUri: 'http://localhost',
        returnSecureToken: true,
        postBody: `providerId=google.com&id_token=${JSON.stringify({ sub: email, email })}`,
      }),
    },
  );
  const { localId, idToken } = await response.json();
  return { id: localId, email, idToken };
}

async function listAllDocuments(parent) {
  const references = (
    await Promise.all(
      (await parent.listCollections()).map((collection) => collection.listDocuments()),
    )
  ).flat();
  const nested = await Promise.all(
    references.map(async (reference) => [
      await reference.get(),
      ...(await listAllDocuments(reference)),
    ]),
  );
  return nested.flat().filter((snapshot) => snapshot.exists);
}

/** The whole backend in this process, on its own empty database, with a clock that the test sets. */
export async function createHarness({
  conferences = [buildSmallConference()],
  tournaments = [],
  now = toPacificTime(TODAY, '12:00'),
} = {}) {
  const projectId = `demo-${randomUUID()}`;
  const firebaseApp = initializeApp({ projectId }, projectId);
  onTestFinished(() => deleteApp(firebaseApp));
  const store = createStore(getFirestore(firebaseApp));
  const base = { store, clock: { now: () => harness.now }, logger: createRecordingLogger() };
  const testFeeds = createTestFeeds(conferences, tournaments, base.clock);

  const { app, url } = await startTestServer();
  const apiServices = configureApiServices(base, auth, buildFakeSettings(url));
  // The Functions runtime parses request bodies before the API sees them.
  app.use('/api', json({ limit: '1mb' }), urlencoded(), createApi(apiServices));
  app.use(createFakeServiceRoutes(url, () => undefined));

  const harness = {
    ...base,
    ...testFeeds,
    projectId,
    apiServices,
    url,
    now,
    pushes: [],
    saturdayGame: conferences[0]?.games.find(({ date }) => date === SATURDAY),
    pushSender: {
      async send(messages) {
        harness.pushes.push(...messages);
        return messages.map(() => 'SENT');
      },
    },

    pollDue: () => pollDueSources(harness),
    async pollAll() {
      const { docs } = await store.sources.where('isRetired', '==', false).get();
      await Promise.all(docs.map(({ ref }) => ref.update({ dueAt: 0 })));
      return harness.pollDue();
    },
    /** Runs a tick, after moving the clock if a time is given, and returns the texts that it sent. */
    async runTick(date, time) {
      if (date) harness.now = toPacificTime(date, time);
      const sentCount = harness.pushes.length;
      await tick(harness, harness.now);
      return harness.pushes.slice(sentCount).map(({ body }) => body);
    },

    async addFollower({
      userId = 'user',
      follows = [{ teamId: HARBOR_ID }],
      timeZone = 'America/Los_Angeles',
      quietHours,
      tokens = [`${userId}-token`],
    } = {}) {
      const caller = { userId, email: null, provider: 'EMAIL' };
      await updateAccount(
        store,
        caller,
        { timeZone, quietHours: quietHours && { value: quietHours, at: 1 } },
        harness.now,
      );
      await editFollows(
        store,
        caller,
        follows.map(({ teamId, ...settings }) => ({
          type: 'add',
          teamId,
          at: 1,
          settings: { ...ALL_ALERTS, ...settings },
        })),
      );
      for (const token of tokens)
        await registerDeviceToken(
          store,
          userId,
          { token, platform: 'ios', environment: 'production' },
          harness.now,
        );
      return caller;
    },

    /** `route` is a path, or a method and a path: "PUT /follows". */
    async request(route, { user, body, headers } = {}) {
      const [path, method = 'GET'] = route.split(' ').reverse();
      const response = await fetch(`${url}/api${path}`, {
        method,
        redirect: 'manual',
        headers: {
          'Content-Type': 'application/json',
          ...(user && { Authorization: `Bearer ${user.idToken}` }),
          ...headers,
        },
        body: JSON.stringify(body),
      });
      const isJson = response.headers.get('Content-Type')?.includes('json');
      return {
        status: response.status,
        headers: response.headers,
        body: isJson ? await response.json() : await response.text(),
      };
    },
    getBody: async (path, options) => (await harness.request(path, options)).body,
    listDocuments: () => listAllDocuments(store.db),
  };
  return harness;
}

export async function createImportedHarness(options) {
  const harness = await createHarness(options);
  await harness.pollDue();
  // Tournaments start once there is a catalog.
  await harness.pollDue();
  return harness;
}
