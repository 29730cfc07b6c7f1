import {
  getButton,
  getText,
  setAirplaneMode,
  tapButton,
  tapTab,
  waitUntilCached,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { findSaturdayGame, TEAMS } from './support/season';

const PREDICT_PATH = `/teams/${TEAMS.orchardGirls}?segment=predict`;

function getToggles(page, name) {
  return page.getByRole('radiogroup', { name: /^Our result/ }).getByRole('radio', { name });
}

function getTile(page, name) {
  return page.getByRole('group', { name });
}

test('acceptance 5: wins move the team up the projected table, and Reset restores it', async ({
  openApp,
}) => {
  const page = await openApp(PREDICT_PATH);
  await expect(getButton(page, /^5, Orchard Valley.*points 14,/)).toBeAttached();
  for (let index = 0; index < 5; index++) await getToggles(page, 'Win').nth(index).click();
  await expect(
    getButton(page, /^1, Orchard Valley.*Moves up, change in rank \+4, points 29,/),
  ).toBeAttached();
  await expect(getTile(page, 'Projected: 1st')).toBeInViewport();

  await tapButton(page, 'Reset');
  await expect(getButton(page, /^5, Orchard Valley.*points 14,/)).toBeAttached();
});

test('predict: the flash on a changed figure ends transparent', async ({ openApp }) => {
  const page = await openApp(PREDICT_PATH);
  await tapButton(page, 'Win out');
  await expect(getTile(page, /^Playoffs: (>99|100)%/)).toBeVisible();
  await expect(getTile(page, 'Projected: 1st').locator('div').first()).toHaveCSS('opacity', '0');
});

test('predict: tapping a set toggle unsets it', async ({ openApp }) => {
  const page = await openApp(PREDICT_PATH);
  const toggle = getToggles(page, 'Draw').first();
  await toggle.click();
  await expect(toggle).toBeChecked();
  await toggle.click();
  await expect(toggle).not.toBeChecked();
});

test('predict: Win out updates the chances offline', async ({ openApp }) => {
  const page = await openApp(PREDICT_PATH);
  await waitUntilCached(page, 'standings');
  await setAirplaneMode(page, true);
  await page.reload();
  await tapButton(page, 'Win out');
  await expect(getTile(page, /Playoffs: (>99|100)%/)).toBeVisible();
});

test('predict: picks are saved for the viewed team only', async ({ openApp }) => {
  const page = await openApp(PREDICT_PATH);
  await getToggles(page, 'Loss').first().click();
  await page.goto(`/teams/${TEAMS.harborGirls}?segment=predict`);
  await expect(getButton(page, 'Reset')).toBeDisabled();
  await page.goto(PREDICT_PATH);
  await expect(getToggles(page, 'Loss').first()).toBeChecked();
});

test('predict: a pick is discarded once its game is final', async ({ openApp, backend }) => {
  const page = await openApp(PREDICT_PATH);
  await getToggles(page, 'Win').first().click();
  await expect(getButton(page, 'Reset')).toBeEnabled();
  findSaturdayGame(backend.season, TEAMS.orchardGirls).score = [1, 1];
  await backend.publish();
  await tapTab(page, 'Standings');
  await tapButton(page, 'Refresh');
  await tapTab(page, 'Predict');
  await expect(getButton(page, 'Reset')).toBeDisabled();
});

test('predict: What we need shows the next game, the points chart and the results to hope for', async ({
  openApp,
}) => {
  const page = await openApp(PREDICT_PATH);
  await page.getByRole('radio', { name: 'What we need' }).click();
  await expect(getText(page, 'at Gold Country Rovers · Sat, Oct 10')).toBeVisible();
  await expect(
    page.getByRole('img', { name: /^Chance by final points: \d+ points/ }),
  ).toBeVisible();
  await expect(getText(page, /^Hope for /)).toBeVisible();
});
