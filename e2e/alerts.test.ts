import { getButton, getText, tapButton, turnOnAllAlerts, waitForApi } from './support/actions';
import { expect, test } from './support/fixtures';
import { findSaturdayGame, SATURDAY, TEAMS, TODAY } from './support/season';

async function saveQuietHours(page, start, end) {
  await tapButton(page, /^Quiet hours/);
  await page.getByRole('switch', { name: 'Quiet hours' }).click();
  await page.getByLabel('Start').selectOption(start);
  await page.getByLabel('End', { exact: true }).selectOption(end);
  await tapButton(page, 'Save');
}

test('acceptance 7: a moved kickoff is pushed with both times, and Game Detail lists it', async ({
  openApp,
  backend,
}) => {
  const page = await openApp();
  await turnOnAllAlerts(page, TEAMS.harborGirls);
  findSaturdayGame(backend.season).time = '09:30';
  await backend.publish();
  await backend.setTime(TODAY, '12:15');

  await expect(
    getText(page, "Harbor FC U15: Saturday's game moved from 9:00 AM to 9:30 AM"),
  ).toBeVisible();
  await tapButton(page, 'View');
  await expect(getText(page, 'Time moved from 9:00 AM to 9:30 AM')).toBeVisible();
});

test('acceptance 8: a score posted at 23:00 arrives as one summary at 07:00', async ({
  openApp,
  backend,
}) => {
  const page = await openApp();
  await turnOnAllAlerts(page, TEAMS.harborGirls);
  await Promise.all([waitForApi(page, 'PUT', 'account'), saveQuietHours(page, '22:00', '07:00')]);
  await backend.setTime(SATURDAY, '23:00');
  findSaturdayGame(backend.season).score = [3, 1];
  await backend.publish();
  await backend.setTime('2026-10-11', '06:59');
  expect((await backend.getState()).pushes).toEqual([]);

  await backend.setTime('2026-10-11', '07:00');
  await expect(getText(page, '1 update from quiet hours')).toBeVisible();
  await tapButton(page, 'View');
  await expect(getButton(page, /^Harbor FC U15: Won 3–1 against Sundial Athletic/)).toBeVisible();
  expect((await backend.getState()).pushes).toHaveLength(1);
});

test('acceptance 12: quiet hours with equal start and end are refused and not saved', async ({
  openApp,
}) => {
  const page = await openApp('/settings');
  await saveQuietHours(page, '22:00', '22:00');
  await expect(getText(page, 'Start and end must be different times.')).toBeVisible();
  await page.goto('/settings');
  await expect(getButton(page, 'Quiet hours Off')).toBeVisible();
});

test('alerts: leaving the sign-in prompt keeps the alert off', async ({ openApp }) => {
  const page = await openApp(`/teams/${TEAMS.harborGirls}/alerts`);
  await page.getByRole('switch', { name: 'Score posted' }).click();
  await expect(getText(page, 'Sign in to get alerts')).toBeVisible();
  await tapButton(page, 'Back');
  await expect(page.getByRole('switch', { name: 'Score posted' })).not.toBeChecked();
});

test('alerts: Team Alerts warns when the next reminder falls in quiet hours', async ({
  openApp,
}) => {
  const page = await openApp();
  await turnOnAllAlerts(page, TEAMS.harborGirls);
  await saveQuietHours(page, '22:00', '07:30');
  await expect(getText(page, 'It would come at 7:00 AM, during your quiet hours.')).toBeVisible();
});

test('alerts: a score posted in the dev console reaches the running app', async ({ openApp }) => {
  const page = await openApp();
  await turnOnAllAlerts(page, TEAMS.harborGirls);
  await tapButton(await openApp('/console?teamId=11500'), 'Post score');
  await expect(getText(page, 'Harbor FC U15: Won 2–1 against Sundial Athletic')).toBeVisible();
});
