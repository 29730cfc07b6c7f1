import { expect, test } from 'vitest';
import { startTestServer } from '../../test/support/http';
import { createFeedClient } from './httpClient';

async function startFeed(handleRequest, options) {
  const { app, url } = await startTestServer();
  app.get('/feed', handleRequest);
  return createFeedClient({
    baseUrl: url,
    contact: 'owner@example.com',
    requestSpacingMs: 0,
    ...options,
  });
}

test('identifies itself and the operator', async () => {
  const client = await startFeed((request, response) => response.json(request.get('User-Agent')));
  expect((await client.fetchJson('feed')).body).toBe('Cutline/1.0 (+owner@example.com)');
});

test('repeats a request conditionally and reuses the body on 304', async () => {
  const statuses = [];
  const client = await startFeed((_request, response) =>
    statuses.push(response.json({ score: 1 }).statusCode),
  );
  await client.fetchJson('feed');
  expect(await client.fetchJson('feed')).toEqual({ body: { score: 1 }, isChanged: false });
  expect(statuses).toEqual([200, 304]);
});

test('holds a second request back for the spacing interval', async () => {
  let requestCount = 0;
  const client = await startFeed((_request, response) => response.json(++requestCount), {
    requestSpacingMs: 600_000,
  });
  await Promise.race([client.fetchJson('feed'), client.fetchJson('feed')]);
  expect(requestCount).toBe(1);
});

test('reports the status and Retry-After of a refusal', async () => {
  const client = await startFeed((_request, response) =>
    response.set('Retry-After', '120').sendStatus(429),
  );
  await expect(client.fetchJson('feed')).rejects.toMatchObject({
    status: 429,
    retryAfterMs: 120_000,
  });
});

test('times out when the feed does not respond', async () => {
  const client = await startFeed(() => undefined, { timeoutMs: 20 });
  await expect(client.fetchJson('feed')).rejects.toThrow('timeout');
});
