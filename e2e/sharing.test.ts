import {
  getButton,
  getTeamCards,
  getText,
  holdResponse,
  readClipboard,
  setAirplaneMode,
  signIn,
  tapButton,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { FAMILY, findConference, TEAMS } from './support/season';

async function createShareLink(openApp, follows) {
  const page = await openApp('/', { follows });
  await signIn(page);
  await tapButton(page, 'Share teams');
  await tapButton(page, 'Create link');
  await expect(getText(page, 'Copied')).toBeVisible();
  const url = await readClipboard(page);
  return { page, url, appPath: url.slice(url.indexOf('/s/')) };
}

test('acceptance 9: a link to three teams opens a checklist on a second device', async ({
  openApp,
}) => {
  const { url } = await createShareLink(openApp, FAMILY);
  const recipient = await openApp(url);
  await recipient.getByRole('link', { name: 'Open in Cutline' }).click();
  await expect(recipient.getByRole('checkbox', { checked: true })).toHaveCount(3);
  await tapButton(recipient, 'Follow selected');
  await expect(getTeamCards(recipient)).toHaveText([/Girls U15/, /Boys U13/, /Boys U16/]);
});

test('sharing: a link to one team opens Team Detail with Follow', async ({ openApp }) => {
  const { appPath } = await createShareLink(openApp, [TEAMS.harborGirls]);
  const recipient = await openApp(appPath);
  await tapButton(recipient, 'Follow');
  await tapButton(recipient, 'Back');
  await expect(getTeamCards(recipient)).toHaveText([/Harbor FC/]);
});

test('sharing: following through a link leaves an existing follow’s label alone', async ({
  openApp,
}) => {
  const { appPath } = await createShareLink(openApp, FAMILY);
  const recipient = await openApp(appPath, {
    follows: [{ teamId: TEAMS.harborBoys, label: 'Leo' }],
  });
  await tapButton(recipient, 'Follow selected');
  await expect(getTeamCards(recipient)).toHaveText([/Boys U13.*Leo/, /Girls U15/, /Boys U16/]);
});

test('sharing: a team that left the catalog is skipped with a note', async ({
  openApp,
  backend,
}) => {
  const { appPath } = await createShareLink(openApp, FAMILY);
  backend.season.conferences = backend.season.conferences.filter(
    (conference) => conference !== findConference(backend.season, TEAMS.miradorMlsNext),
  );
  await backend.publish();
  const recipient = await openApp(appPath);
  await expect(getText(recipient, 'Skipped 1 team')).toBeVisible();
  await expect(recipient.getByRole('checkbox')).toHaveCount(2);
});

test('sharing: a link created while the list is loading is listed', async ({ openApp }) => {
  const page = await openApp('/', { follows: FAMILY });
  await signIn(page);
  const deliverEmptyList = await holdResponse(page, 'shares', () => tapButton(page, 'Share teams'));
  await tapButton(page, 'Create link');
  await expect(getText(page, 'Copied')).toBeVisible();
  await deliverEmptyList();
  await expect(getText(page, 'Your links')).toBeVisible();
});

test('sharing: a revoked link is no longer valid', async ({ openApp }) => {
  const { page, appPath } = await createShareLink(openApp, [TEAMS.harborGirls]);
  await tapButton(page, /^Revoke link/);
  await tapButton(page, 'Revoke');
  await expect(getText(page, 'Your links')).toBeHidden();
  await expect(getText(await openApp(appPath), 'This link is no longer valid.')).toBeVisible();
});

test('sharing: a link opened offline says so, and loads on retry', async ({ openApp }) => {
  const { appPath } = await createShareLink(openApp, FAMILY);
  const recipient = await openApp();
  await setAirplaneMode(recipient, true);
  await recipient.goto(appPath);
  await expect(getText(recipient, 'You’re offline')).toBeVisible();
  await setAirplaneMode(recipient, false);
  await tapButton(recipient, 'Try again');
  await expect(getButton(recipient, 'Follow selected')).toBeVisible();
});
