// Runs the production entries of the functions and the app. Only their settings point at fakes.
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { addDays, getEndOfWeek, toCalendarDate } from '@cutline/shared';
import { expect, test } from '@playwright/test';
import { omit, pick } from 'es-toolkit';
import express from 'express';
import { buildDemoSeason } from '../dev/server/demo/season';
import { renderDemoFeed } from '../dev/server/fakes/feeds';
import { buildFakeSettings, createFakeServiceRoutes } from '../dev/server/fakes/settings';
import {
  describeInstance,
  findFreePort,
  formatEnvFile,
  startEmulators,
} from '../dev/server/runner/emulators';
import { exportApp } from '../dev/server/runner/expo';
import {
  createEmulatorProxy,
  createWebAppRoutes,
  startHttpServer,
} from '../dev/server/runner/httpServer';
import { buildDeployDirectory } from '../test/buildDeployDirectory';
import { getTeamCards, getText, tapButton, tapTab, waitForApi } from './support/actions';
import { createPhoneContext } from './support/browser';

const SECRET_NAMES = ['WEATHERKIT_PRIVATE_KEY', 'APPLE_SIGN_IN_PRIVATE_KEY', 'PUSH_GATEWAY_SECRET'];

// These entries use the real clock. On any weekday, the next games are one to seven days away.
const today = toCalendarDate(Date.now(), 'America/Los_Angeles');
const mondayBeforeNextGames = addDays(getEndOfWeek(addDays(today, 2)), -6);
const season = {
  conferences: buildDemoSeason(mondayBeforeNextGames).conferences.filter(({ id }) => id === 115),
  tournaments: [],
};
const gatewayRequests = [];
let url;
let emulators;
let stopServer;

async function buildFunctions() {
  const { functionsDirectory } = describeInstance('production');
  const settings = {
    ...buildFakeSettings(url),
    APP_URL: `${url}/`,
    PUSH_GATEWAY_URL: `${url}/gateway`,
    PUSH_GATEWAY_SECRET: 'gateway-secret',
  };
  await buildDeployDirectory(formatEnvFile(omit(settings, SECRET_NAMES)), functionsDirectory);
  await writeFile(
    path.join(functionsDirectory, '.secret.local'),
    formatEnvFile(pick(settings, SECRET_NAMES)),
  );
}

async function runScheduledFunction(name) {
  expect((await fetch(`${emulators.functionsUrl}/${name}-0`, { method: 'POST' })).status).toBe(200);
}

/** The production app has no emulator address, so the browser redirects its Auth requests. */
async function openProductionApp(browser, options) {
  const context = await createPhoneContext(browser, url, options);
  await context.route(
    /^https:\/\/(identitytoolkit|securetoken)\.googleapis\.com/,
    async (route) => {
      await route.fulfill({
        response: await route.fetch({
          url: route.request().url().replace('https://', `http://${emulators.authHost}/`),
        }),
      });
    },
  );
  const page = await context.newPage();
  await page.goto('/');
  return page;
}

async function approveAppleSignIn(page, buttonName) {
  const [popup] = await Promise.all([page.waitForEvent('popup'), tapButton(page, buttonName)]);
  await popup.getByRole('button', { name: 'Continue' }).click({ noWaitAfter: true });
}

async function signInWithApple(page) {
  await tapTab(page, 'Settings');
  await tapButton(page, /^Sign in/);
  const [response] = await Promise.all([
    waitForApi(page, 'PUT', 'account'),
    approveAppleSignIn(page, 'Continue with Apple'),
  ]);
  return { Authorization: await response.request().headerValue('Authorization') };
}

test.beforeAll(async () => {
  test.setTimeout(900_000);
  const port = await findFreePort();
  url = `http://127.0.0.1:${port}`;
  await buildFunctions();
  const metroCacheDirectory = test.info().outputPath('metro');
  await mkdir(metroCacheDirectory, { recursive: true });
  const env = {
    PUBLIC_URL: `${url}/api`,
    APP_ID: 'demo.cutline.app',
    FIREBASE_API_KEY: 'demo-api-key',
    FIREBASE_PROJECT_ID: 'demo-cutline',
  };
  const webDirectory = await exportApp({
    project: 'apps/native',
    platforms: ['web'],
    name: 'production-web',
    // Metro caches the settings inside a transformed module, so this build gets an empty cache.
    env: { ...env, TMPDIR: metroCacheDirectory },
  });
  emulators = await startEmulators('production', { hasFunctions: true });

  const app = express()
    .use(
      createEmulatorProxy(emulators),
      createFakeServiceRoutes(url, (platform, feedPath) =>
        renderDemoFeed(season, platform, feedPath, Date.now()),
      ),
    )
    .post('/gateway', express.json(), (request, response) => {
      gatewayRequests.push({ authorization: request.get('Authorization'), ...request.body });
      response.json({ success: 'ok', counts: request.body.notifications.length, logs: [] });
    })
    .use(createWebAppRoutes(webDirectory));
  stopServer = await startHttpServer(app, port);
  await runScheduledFunction('pollFeeds');
});

test.afterEach(({ browser }) => Promise.all(browser.contexts().map((context) => context.close())));

test.afterAll(async () => {
  stopServer?.();
  await emulators?.stop();
});

test('production: a score reaches the push gateway through both scheduled functions', async ({
  browser,
}) => {
  const page = await openProductionApp(browser);
  const headers = await signInWithApple(page);
  // A browser has no device token, so the test registers one as a phone would.
  await page.request.put('/api/device-token', {
    headers,
    data: { token: 'phone-token-1', platform: 'android' },
  });
  await page.request.put('/api/follows', {
    headers,
    data: { edits: [{ type: 'add', teamId: 'a1-11500', at: 1, settings: { alertScore: true } }] },
  });
  season.conferences[0].games.findLast(({ home }) => home.id === 11500).score = [4, 0];
  await page.request.get('/api/games?teamIds=a1-11500');

  await runScheduledFunction('pollFeeds');
  await runScheduledFunction('sendAlerts');
  expect(gatewayRequests).toMatchObject([
    {
      authorization: 'Bearer gateway-secret',
      notifications: [{ tokens: ['phone-token-1'], message: expect.stringContaining('Won 4–0') }],
    },
  ]);
});

test('production: the app follows a team and shows its rank and forecast', async ({ browser }) => {
  const page = await openProductionApp(browser);
  await tapButton(page, 'Add team');
  await page.getByLabel('Search by club').fill('harbor');
  await tapButton(page, /^Harbor FC/);
  await expect(getTeamCards(page)).toHaveText([/Harbor FC.*1st.*°F/]);
});

test('production: deleting an Apple account revokes its token', async ({ browser }) => {
  const page = await openProductionApp(browser);
  await signInWithApple(page);
  await tapButton(page, 'Delete account');
  await page.getByRole('checkbox').click();
  await approveAppleSignIn(page, 'Delete my account');
  await expect(getText(page, 'Your account is deleted')).toBeVisible();
  expect(await (await fetch(`${url}/identity/revoked-tokens`)).json()).toHaveLength(1);
});
