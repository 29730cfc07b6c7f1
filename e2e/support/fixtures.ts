import { test as base, expect } from '@playwright/test';
import { createPhoneContext } from './browser';
import { buildTestSeason, TODAY, toPacificTime } from './season';

async function sendControlRequest(method, path, body) {
  const response = await fetch(`${process.env.BACKEND_URL}/dev/${path}`, {
    method,
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  expect(response.status, await response.clone().text()).toBeLessThan(300);
  return response;
}

export const test = base.extend({
  /** Edit `season` and call `start` for a first import, or `publish` for a later one. */
  backend: async ({}, provide) => {
    const backend = {
      season: buildTestSeason(),
      isStarted: false,
      async start() {
        await sendControlRequest('POST', 'reset', {
          season: backend.season,
          now: toPacificTime(TODAY, '12:00'),
        });
        backend.isStarted = true;
      },
      publish: () => sendControlRequest('PUT', 'season', backend.season),
      setTime: (date, time) =>
        sendControlRequest('PUT', 'clock', { now: toPacificTime(date, time) }),
      getState: async () => (await sendControlRequest('GET', 'state')).json(),
    };
    await provide(backend);
  },

  /** Opens the app on a new device. The test fails if any device throws an uncaught error. */
  openApp: async ({ browser, backend }, provide) => {
    const contexts = [];
    const pageErrors = [];
    await provide(async (path = '/', options = {}) => {
      if (!backend.isStarted) await backend.start();
      const context = await createPhoneContext(browser, process.env.BACKEND_URL, options);
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.message));
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
