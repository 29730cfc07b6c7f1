import { range } from 'es-toolkit';
import { json } from 'express';
import { expect, test } from 'vitest';
import { createRecordingLogger, startTestServer } from '../../test/support/http';
import { createGorushSender } from './gorushSender';

const TARGET = { type: 'game', teamId: 'team', gameId: 'game' };

function buildMessage(platform = 'ios') {
  return {
    device: { token: 'token', platform, environment: 'sandbox' },
    title: 'Title',
    body: 'Body',
    target: TARGET,
    collapseId: 'collapse',
    expiresAt: 60_000,
  };
}

const acceptBatch = (notifications, response) =>
  response.json({ counts: notifications.length, logs: [] });

async function startGateway(respond = acceptBatch, timeoutMs = undefined) {
  const { app, url } = await startTestServer();
  const requests = [];
  app.post('/', json(), (request, response) => {
    requests.push({ authorization: request.get('Authorization'), ...request.body });
    respond(request.body.notifications, response);
  });
  const sender = createGorushSender(
    { url, secret: 'secret', appId: 'app.id', timeoutMs },
    { clock: { now: () => 0 }, logger: createRecordingLogger() },
  );
  return { sender, requests };
}

test('posts batches of at most 100, with the secret', async () => {
  const { sender, requests } = await startGateway();
  await sender.send(range(201).map(() => buildMessage()));
  expect(
    requests
      .map(({ authorization, notifications }) => `${authorization} ${notifications.length}`)
      .sort(),
  ).toEqual(['Bearer secret 1', 'Bearer secret 100', 'Bearer secret 100']);
});

test.each([
  [
    'ios',
    {
      platform: 1,
      topic: 'app.id',
      collapse_id: 'collapse',
      expiration: 60,
      development: true,
      data: { body: TARGET },
    },
  ],
  [
    'android',
    {
      platform: 2,
      data: { body: JSON.stringify(TARGET), tag: 'collapse' },
      android: { ttl: '60s', notification: { channel_id: 'team-alerts' } },
    },
  ],
])('builds the %s payload', async (platform, expected) => {
  const { sender, requests } = await startGateway();
  await sender.send([buildMessage(platform)]);
  expect(requests[0].notifications).toMatchObject([
    { tokens: ['token'], title: 'Title', message: 'Body', priority: 'high', ...expected },
  ]);
});

test.each([
  ['Unregistered', 'INVALID_TOKEN'],
  ['Requested entity was not found.', 'INVALID_TOKEN'],
  ['BadDeviceToken', 'FAILED'],
  ['SenderId mismatch', 'FAILED'],
])('the error "%s" marks only its own message %s', async (error, expected) => {
  const { sender } = await startGateway((notifications, response) =>
    response.json({
      counts: 3,
      logs: [{ type: 'failed-push', notif_id: notifications[1].notif_id, token: '*****', error }],
    }),
  );
  expect(await sender.send(range(3).map(() => buildMessage()))).toEqual(['SENT', expected, 'SENT']);
});

test('a 5xx fails only its own batch', async () => {
  const { sender } = await startGateway((notifications, response) =>
    notifications[0].platform === 1
      ? response.sendStatus(503)
      : acceptBatch(notifications, response),
  );
  expect(await sender.send([buildMessage('ios'), buildMessage('android')])).toEqual([
    'FAILED',
    'SENT',
  ]);
});

test('a timeout fails the batch', async () => {
  const { sender } = await startGateway(() => undefined, 20);
  expect(await sender.send([buildMessage()])).toEqual(['FAILED']);
});

test('a platform that the gateway drops is not counted as sent', async () => {
  const { sender } = await startGateway((_notifications, response) =>
    response.json({ counts: 0, logs: [] }),
  );
  expect(await sender.send([buildMessage()])).toEqual(['FAILED']);
});
