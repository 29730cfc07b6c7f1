import { getTeamCards, getText, tapButton, waitUntilCached } from './support/actions';
import { expect, test } from './support/fixtures';
import { FAMILY, TEAMS } from './support/season';

const BAD_RESPONSES = {
  'an HTML page': { contentType: 'text/html', body: '<h1>Hotel Wi-Fi</h1>' },
  'truncated JSON': { contentType: 'application/json', body: '{"teams":[{"team"' },
  'the wrong shape': { json: { teams: [{ team: null }], games: 'none' } },
  'a server error': { status: 502, body: 'Bad gateway' },
};

for (const [description, response] of Object.entries(BAD_RESPONSES)) {
  test(`faults: ${description} from the API shows a message and keeps the cached data`, async ({
    openApp,
  }) => {
    const page = await openApp('/', { follows: [TEAMS.harborGirls] });
    await waitUntilCached(page, 'teamSchedule');
    await page.route('**/api/**', (route) => route.fulfill(response));
    await tapButton(page, 'Refresh');
    await expect(getText(page, 'Couldn’t refresh')).toBeVisible();
    await page.reload();
    await expect(getTeamCards(page)).toHaveText([/Harbor FC/]);
  });
}

test('faults: a corrupt cache is dropped and the follows stay', async ({ openApp }) => {
  const page = await openApp('/', { follows: FAMILY });
  await waitUntilCached(page, 'standings');
  await page.evaluate(() => {
    for (const key of Object.keys(localStorage).filter((name) =>
      name.startsWith('cutline/cache/query'),
    ))
      localStorage[key] = localStorage[key].replaceAll('"games"', '"gamez"');
  });
  await page.reload();
  await expect(getTeamCards(page)).toHaveCount(3);
});

test('faults: damaged follows are restored from their backup', async ({ openApp }) => {
  const page = await openApp(`/teams/${TEAMS.harborGirls}`);
  await tapButton(page, 'Follow');
  await page.evaluate(() => localStorage.setItem('cutline/account', '{"formatVersion":1,"val'));
  await page.goto('/');
  await expect(getText(page, /restored them from a backup/)).toBeVisible();
  await expect(getTeamCards(page)).toHaveCount(1);
  await page.screenshot({ path: '.cache/screenshots/390/storage-recovered.png' });
});

test('faults: wholly corrupt storage gives a message and a working app', async ({ openApp }) => {
  const keys = [
    'cutline/account',
    'cutline/account.backup',
    'cutline/picks',
    'cutline/cache/index',
  ];
  const page = await openApp('/', {
    storage: Object.fromEntries(keys.map((key) => [key, '\u0001garbage'])),
  });
  await expect(getText(page, 'Storage problem')).toBeVisible();
  await tapButton(page, 'Add team');
  await expect(page.getByLabel('Search by club')).toBeVisible();
});

test('faults: a screen that crashes offers a way back', async ({ openApp }) => {
  const page = await openApp('/', { follows: FAMILY });
  await getTeamCards(page).first().click();
  // Only League order formats the leader's 27 points from 11 games, so only that screen fails.
  await page.evaluate(() => {
    const { toFixed } = Number.prototype;
    Number.prototype.toFixed = function (digits) {
      if (Number(this) === 27 / 11) throw new Error('Injected render failure');
      return toFixed.call(this, digits);
    };
  });
  await page.getByRole('radio', { name: 'League order' }).click();
  await expect(getText(page, 'Something went wrong')).toBeVisible();
  await page.screenshot({ path: '.cache/screenshots/390/crash.png' });
  await tapButton(page, 'Back to My Teams');
  await expect(getTeamCards(page)).toHaveCount(3);
});

test('faults: malformed requests get a 4xx from the running function', async ({ backend }) => {
  await backend.start();
  const headers = { 'Content-Type': 'application/json' };
  const requests = [
    ['follows', { method: 'PUT', headers, body: '{"edits":' }, 400],
    [
      'follows',
      { method: 'PUT', headers, body: JSON.stringify({ edits: 'x'.repeat(100_000) }) },
      413,
    ],
    ['oauth/token', { method: 'POST', headers, body: '[]' }, 400],
    ['oauth/apple/callback', { method: 'POST', body: 'plain text' }, 400],
    ['games?teamIds=a/b', {}, 400],
    ['shares/%E0%A4%A', {}, 400],
    ['no-such-route', {}, 404],
  ];
  for (const [path, options, expectedStatus] of requests) {
    expect((await fetch(`${process.env.BACKEND_URL}/api/${path}`, options)).status, path).toBe(
      expectedStatus,
    );
  }
});
