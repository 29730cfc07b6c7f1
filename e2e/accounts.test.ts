import {
  chooseTestLogin,
  getTeamCards,
  getText,
  holdResponse,
  setAirplaneMode,
  signIn,
  tapButton,
  tapTab,
  turnOnAllAlerts,
  waitForApi,
  waitForSync,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { findSaturdayGame, TEAMS } from './support/season';

const follows = [TEAMS.harborGirls, TEAMS.miradorMlsNext];

async function requestEmailLink(page) {
  await page.getByLabel('E-mail').fill('jo@example.com');
  await tapButton(page, 'Send sign-in link');
  await expect(getText(page, 'Check your e-mail')).toBeVisible();
}

async function confirmDeletion(page) {
  await page.getByRole('checkbox').click();
  await tapButton(page, 'Delete my account');
}

test('acceptance 11: a second device gets the same teams and alert settings', async ({
  openApp,
}) => {
  const first = await openApp('/', { follows });
  await turnOnAllAlerts(first, TEAMS.harborGirls);
  await Promise.all([
    waitForApi(first, 'PUT', 'follows'),
    first.getByRole('switch', { name: 'Score posted' }).click(),
  ]);
  await Promise.all([
    waitForApi(first, 'PUT', 'follows'),
    first.getByRole('radio', { name: '30 min' }).click(),
  ]);

  const second = await openApp();
  await signIn(second);
  await tapTab(second, 'My Teams');
  await expect(getTeamCards(second)).toHaveText([/Harbor FC/, /Atlético Mirador/]);
  await getTeamCards(second).first().click();
  await tapButton(second, 'Team alerts');
  await expect(second.getByRole('switch', { name: 'Score posted' })).not.toBeChecked();
  await expect(second.getByRole('switch', { name: 'Time or field change' })).toBeChecked();
  await expect(second.getByRole('radio', { name: '30 min' })).toBeChecked();
});

for (const provider of ['Apple', 'Google']) {
  test(`accounts: a session from ${provider} survives a restart`, async ({ openApp }) => {
    const page = await openApp();
    await signIn(page, provider);
    await Promise.all([waitForApi(page, 'PUT', 'account'), page.goto('/settings')]);
    await expect(getText(page, new RegExp(`^Signed in with ${provider}`))).toBeVisible();
  });
}

test('accounts: the e-mail link signs in the device that asked for it', async ({ openApp }) => {
  const page = await openApp('/sign-in');
  await requestEmailLink(page);
  await tapButton(page, 'Dev: open the sign-in link');
  await expect(getText(page, 'Signed in as jo@example.com')).toBeVisible();
});

test('accounts: the e-mail link asks for the address on another device', async ({
  openApp,
  backend,
}) => {
  await requestEmailLink(await openApp('/sign-in'));
  const other = await openApp((await backend.getState()).emailLinks.at(-1).link);
  await other.getByRole('link', { name: 'Open in Cutline' }).click();
  await other.getByLabel('E-mail').fill('jo@example.com');
  await tapButton(other, 'Finish signing in');
  await expect(getText(other, 'Signed in as jo@example.com')).toBeVisible();
});

test('accounts: a failed sign-in shows a toast and keeps local follows', async ({ openApp }) => {
  const page = await openApp('/sign-in', { follows });
  await page.route('**/identitytoolkit.googleapis.com/**', (route) => route.abort());
  await chooseTestLogin(page);
  await expect(getText(page, 'Couldn’t sign in')).toBeVisible();
  await tapButton(page, 'Back');
  await expect(getTeamCards(page)).toHaveCount(2);
});

test('accounts: an edit made offline merges with another device’s after a restart', async ({
  openApp,
}) => {
  const first = await openApp('/', { follows });
  await expect(getTeamCards(first)).toHaveCount(2);
  await signIn(first);
  await setAirplaneMode(first, true);
  await tapTab(first, 'My Teams');
  await tapButton(first, 'Edit teams');
  await tapButton(first, 'Unfollow Harbor FC U15');
  await signIn(await openApp('/', { follows: [TEAMS.harborBoys] }));

  await setAirplaneMode(first, false);
  await Promise.all([waitForApi(first, 'PUT', 'follows'), first.goto('/')]);
  await expect(getTeamCards(first)).toHaveText([/Boys U13/, /Boys U16/]);
});

test('accounts: an edit made during the first sync is sent after it', async ({ openApp }) => {
  const page = await openApp('/sign-in', { follows });
  const deliverResponse = await holdResponse(page, 'follows', () => chooseTestLogin(page));
  await tapButton(page, 'Edit teams');
  await tapButton(page, 'Unfollow Harbor FC U15');
  await tapTab(page, 'Settings');
  // Longer than the edit's debounce.
  await page.waitForTimeout(1500);
  await Promise.all([page.waitForRequest('**/api/follows'), deliverResponse()]);
  await waitForSync(page);
});

test('accounts: one 401 refreshes the token without a prompt', async ({ openApp }) => {
  const page = await openApp();
  await signIn(page);
  await page.route(
    '**/api/alerts',
    (route) =>
      route.fulfill({ status: 401, json: { error: { code: 'unauthenticated', message: '' } } }),
    { times: 1 },
  );
  await tapButton(page, 'Recent alerts');
  await expect(getText(page, 'No alerts yet')).toBeVisible();
});

test('accounts: a repeated 401 prompts sign-in and keeps the teams', async ({ openApp }) => {
  const page = await openApp('/', { follows });
  await signIn(page);
  await page.route('**/api/alerts', (route) =>
    route.fulfill({ status: 401, json: { error: { code: 'unauthenticated', message: '' } } }),
  );
  await tapButton(page, 'Recent alerts');
  await expect(getText(page, 'Your session ended')).toBeVisible();
  await page.goto('/');
  await expect(getText(page, 'You’ve been signed out')).toBeVisible();
  await expect(getTeamCards(page)).toHaveCount(2);
  await page.screenshot({ path: '.cache/screenshots/390/session-ended.png' });
});

test('accounts: signing out clears the device and stops its pushes', async ({
  openApp,
  backend,
}) => {
  const page = await openApp('/', {
    follows: [{ teamId: TEAMS.harborGirls, label: 'Wilhelmina' }],
  });
  await turnOnAllAlerts(page, TEAMS.harborGirls);
  await page.goto('/settings');
  await waitForSync(page);
  await tapButton(page, 'Sign out');
  await expect(getText(page, 'Sign in')).toBeVisible();
  findSaturdayGame(backend.season).score = [1, 0];
  await backend.publish();
  expect((await backend.getState()).pushes).toEqual([]);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    /Wilhelmina|alex@example/,
  );
});

test('accounts: deletion reauthenticates, and a new sign-in starts empty', async ({ openApp }) => {
  const page = await openApp('/', { follows });
  await signIn(page);
  await tapButton(page, 'Delete account');
  await confirmDeletion(page);
  await tapButton(page, 'alex@example.com');
  await expect(getText(page, 'Your account is deleted')).toBeVisible();
  await signIn(page);
  await tapTab(page, 'My Teams');
  await expect(getText(page, 'Follow your first team')).toBeVisible();
});

test('accounts: deletion erases nothing when another identity answers', async ({ openApp }) => {
  const page = await openApp('/', { follows });
  await signIn(page);
  await tapButton(page, 'Delete account');
  await confirmDeletion(page);
  await tapButton(page, 'sam@example.com');
  await expect(getText(page, 'Couldn’t delete your account')).toBeVisible();
  await Promise.all([waitForApi(page, 'PUT', 'account'), page.goto('/')]);
  await expect(getTeamCards(page)).toHaveCount(2);
});

test('accounts: deleting an e-mail account with an old sign-in confirms by link', async ({
  openApp,
}) => {
  const page = await openApp('/sign-in');
  await requestEmailLink(page);
  await Promise.all([
    waitForApi(page, 'PUT', 'account'),
    tapButton(page, 'Dev: open the sign-in link'),
  ]);
  await Promise.all([waitForApi(page, 'PUT', 'account'), page.goto('/settings/delete-account')]);
  await page.route(
    '**/api/account',
    (route) =>
      route.fulfill({
        status: 403,
        json: { error: { code: 'recent_sign_in_required', message: '' } },
      }),
    { times: 1 },
  );
  await confirmDeletion(page);
  await expect(getText(page, 'Confirm by e-mail')).toBeVisible();
  await tapButton(page, 'Dev: open the sign-in link');
  await expect(getText(page, 'Signed in as jo@example.com')).toBeVisible();
  await confirmDeletion(page);
  await expect(getText(page, 'Your account is deleted')).toBeVisible();
});
