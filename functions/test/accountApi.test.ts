import { DAY_MS, HOUR_MS } from '@cutline/shared';
import { range } from 'es-toolkit';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { buildSmallConference, HARBOR_ID } from './support/feeds';
import { auth, createHarness, createImportedHarness, createTestUser } from './support/harness';

const DEVICE = { token: 'device-token-1', platform: 'ios' };
const ACCOUNT_ROUTES = [
  ['GET /account'],
  ['PUT /account', { timeZone: 'Asia/Tokyo' }],
  ['DELETE /account', {}],
  ['PUT /follows', { edits: [{ type: 'remove', teamId: HARBOR_ID, at: 9 }] }],
  ['PUT /device-token', { token: 'device-token-2', platform: 'android' }],
  ['DELETE /device-token', { token: DEVICE.token }],
  ['GET /alerts'],
  ['GET /shares'],
  ['POST /shares', { teamIds: ['a1-101'] }],
  ['DELETE /shares/{code}'],
  ['GET /calendar-link'],
  ['PUT /calendar-link', {}],
  ['DELETE /calendar-link'],
];

const buildAdditions = (teamIds, settings = {}) => ({
  edits: teamIds.map((teamId) => ({ type: 'add', teamId, at: 1, settings })),
});

/** Creates a user with a follow, a device, a share link and a calendar link. */
async function createOwner(harness) {
  const user = await createTestUser();
  await harness.request('PUT /follows', {
    user,
    body: buildAdditions([HARBOR_ID], { label: 'Wilhelmina', alertScore: true }),
  });
  await harness.request('PUT /device-token', { user, body: DEVICE });
  const { code } = await harness.getBody('POST /shares', { user, body: { teamIds: [HARBOR_ID] } });
  const { url } = await harness.getBody('PUT /calendar-link', { user, body: {} });
  return { user, code, calendarPath: url.slice(url.indexOf('/calendar/')) };
}

async function dumpStore(harness) {
  return (await harness.listDocuments()).map(
    (document) => `${document.ref.path} ${JSON.stringify(document.data())}`,
  );
}

describe.each(ACCOUNT_ROUTES)('%s', (route, body = undefined) => {
  test('serves the owner', async () => {
    const harness = await createHarness();
    const { user, code } = await createOwner(harness);
    expect(
      (await harness.request(route.replace('{code}', code), { user, body })).status,
    ).toBeLessThan(300);
  });

  test('neither reveals nor changes the owner’s data for another user', async () => {
    const harness = await createHarness();
    const { user, code, calendarPath } = await createOwner(harness);
    const before = await dumpStore(harness);
    const response = await harness.request(`${route.replace('{code}', code)}?userId=${user.id}`, {
      user: await createTestUser(),
      body,
    });
    expect(JSON.stringify(response.body)).not.toMatch(
      new RegExp([user.id, code, calendarPath, 'Wilhelmina'].join('|')),
    );
    expect(await dumpStore(harness)).toEqual(expect.arrayContaining(before));
  });

  test.each([undefined, { idToken: 'forged' }])('refuses the caller %o', async (user) => {
    expect(
      (await (await createHarness()).request(route.replace('{code}', 'AAAAAAAA'), { user, body }))
        .status,
    ).toBe(401);
  });
});

describe('accounts', () => {
  // The emulator checks revocation whether asked or not, so only the argument proves it.
  test('asks Firebase to check that a token is not revoked', async () => {
    const verifyIdToken = vi.spyOn(auth, 'verifyIdToken');
    const user = await createTestUser();
    await (await createHarness()).request('/account', { user });
    expect(verifyIdToken).toHaveBeenCalledWith(user.idToken, true);
  });

  test.each([
    { role: 'admin' },
    { plan: 'pro' },
    { timeZone: 'Mars/Base' },
    { quietHours: { at: 1, value: { quietOn: true, quietStart: '22:00', quietEnd: '22:00' } } },
  ])('PUT /account refuses %j', async (body) => {
    expect(
      (
        await (
          await createHarness()
        ).request('PUT /account', { user: await createTestUser(), body })
      ).status,
    ).toBe(400);
  });

  test('an update keeps the fields that the server set', async () => {
    const [harness, user] = [await createHarness(), await createTestUser()];
    const reference = harness.store.db.doc(`users/${user.id}`);
    await reference.set({ role: 'operator' });
    await harness.request('PUT /account', { user, body: { timeZone: 'Asia/Tokyo' } });
    expect((await reference.get()).data()).toMatchObject({
      role: 'operator',
      timeZone: 'Asia/Tokyo',
      formatVersion: 1,
    });
  });

  test('older quiet hours do not replace newer ones', async () => {
    const [harness, user] = [await createHarness(), await createTestUser()];
    const saveQuietStart = (quietStart, at) =>
      harness.getBody('PUT /account', {
        user,
        body: { quietHours: { at, value: { quietOn: true, quietStart, quietEnd: '07:00' } } },
      });
    await saveQuietStart('21:00', 2);
    expect((await saveQuietStart('23:00', 1)).user.quietStart).toBe('21:00');
  });

  test('an empty request returns the follows and removes none', async () => {
    const harness = await createHarness();
    const { user } = await createOwner(harness);
    expect(
      (await harness.getBody('PUT /follows', { user, body: { edits: [] } })).follows,
    ).toMatchObject([{ teamId: HARBOR_ID }]);
  });

  test('simultaneous edits from two devices both apply', async () => {
    const harness = await createHarness();
    const { user } = await createOwner(harness);
    await Promise.all(
      [{ color: 'red' }, { sortOrder: 7 }].map((settings) =>
        harness.request('PUT /follows', {
          user,
          body: { edits: [{ type: 'update', teamId: HARBOR_ID, at: 2, settings }] },
        }),
      ),
    );
    expect((await harness.getBody('/account', { user })).follows).toMatchObject([
      { color: 'red', sortOrder: 7 },
    ]);
  });

  test('a device token belongs to the last account that registered it', async () => {
    const harness = await createHarness();
    await createOwner(harness);
    const user = await createTestUser();
    await harness.request('PUT /device-token', { user, body: DEVICE });
    expect((await harness.store.deviceTokens.get()).docs.map(({ id }) => id)).toEqual([user.id]);
  });

  test('deletion leaves no trace of the user and is safe to repeat', async () => {
    const harness = await createImportedHarness();
    const { user, code } = await createOwner(harness);
    harness.saturdayGame.score = [1, 0];
    await harness.pollAll();
    expect(await harness.runTick()).toHaveLength(1);

    for (const _attempt of range(2))
      expect((await harness.request('DELETE /account', { user })).status).toBe(204);
    const traces = new RegExp([user.id, user.email, DEVICE.token, code, 'Wilhelmina'].join('|'));
    expect(
      [...(await dumpStore(harness)), JSON.stringify(harness.logger.entries)].filter((text) =>
        traces.test(text),
      ),
    ).toEqual([]);
  });

  test('deletion requires a recent sign-in', async () => {
    const harness = await createHarness();
    const { user } = await createOwner(harness);
    vi.setSystemTime(Date.now() + HOUR_MS / 6);
    onTestFinished(() => vi.useRealTimers());
    expect((await harness.request('DELETE /account', { user })).status).toBe(403);
  });

  test('the family calendar follows the account’s teams', async () => {
    const harness = await createImportedHarness();
    const { user, calendarPath } = await createOwner(harness);
    await harness.request('PUT /follows', { user, body: buildAdditions(['a1-101']) });
    expect((await harness.getBody(calendarPath)).match(/BEGIN:VEVENT/g)).toHaveLength(10);
  });
});

describe('limits', () => {
  test.each([
    ['PUT /follows', 1, () => buildAdditions(range(51).map(String)), 422, '50 teams'],
    ['PUT /follows', 1, () => ({ edits: 'x'.repeat(70_000) }), 413, '65536 bytes'],
    [
      'PUT /device-token',
      11,
      (index) => ({ token: `device-token-${index}`, platform: 'ios' }),
      422,
      '10 devices',
    ],
    ['POST /shares', 1, () => ({ teamIds: range(21).map(String) }), 400, '20'],
    ['POST /shares', 21, () => ({ teamIds: [HARBOR_ID] }), 429, '20 links a day'],
    ['GET /shares/AAAAAAAA', 31, () => undefined, 429, '30 failed link look-ups'],
  ])(
    '%s refuses request number %i past its limit',
    async (route, requestCount, buildBody, status, limit) => {
      const [harness, user] = [await createHarness(), await createTestUser()];
      const responses = [];
      for (const index of range(requestCount))
        responses.push(await harness.request(route, { user, body: buildBody(index) }));
      expect(responses.findIndex((response) => response.status === status)).toBe(requestCount - 1);
      expect(responses.at(-1).body.error.message).toContain(limit);
    },
  );
});

describe('share links', () => {
  test('a link gives its teams to a signed-out caller, without labels', async () => {
    const harness = await createImportedHarness();
    const shared = await harness.getBody(
      `/shares/${(await createOwner(harness)).code.toLowerCase()}`,
    );
    expect(shared.teams).toMatchObject([{ team: { id: HARBOR_ID } }]);
    expect(JSON.stringify(shared)).not.toContain('Wilhelmina');
  });

  test.each([
    [364, 200],
    [365, 404],
  ])('after %i days a link gets status %i', async (dayCount, status) => {
    const harness = await createHarness();
    const { code } = await createOwner(harness);
    harness.now += dayCount * DAY_MS;
    expect((await harness.request(`/shares/${code}`)).status).toBe(status);
  });

  test('the landing page keeps team names as text', async () => {
    const conference = buildSmallConference();
    conference.teams[0].name = '"><script>alert(1)</script>';
    const harness = await createImportedHarness({ conferences: [conference] });
    const page = await harness.getBody(`/s/${(await createOwner(harness)).code}`);
    expect(page).toContain('<meta property="og:title" content="Follow &quot;&gt;&lt;script&gt;');
    expect(page).not.toContain('<script>');
  });

  test.each([
    [
      'apple-app-site-association',
      { applinks: { details: [{ appIDs: ['DEMOTEAM01.demo.cutline.app'] }] } },
    ],
    [
      'assetlinks.json',
      [{ target: { package_name: 'demo.cutline.app', sha256_cert_fingerprints: ['AA:BB:CC'] } }],
    ],
  ])('serves %s as JSON', async (fileName, expected) => {
    expect(await (await createHarness()).getBody(`/.well-known/${fileName}`)).toMatchObject(
      expected,
    );
  });
});
