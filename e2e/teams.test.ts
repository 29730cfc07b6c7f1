import {
  dragByTouch,
  getButton,
  getTableRows,
  getTeamCards,
  getText,
  tapButton,
  waitUntilCached,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { FAMILY, findConference, findSaturdayGame, listTeamGames, TEAMS } from './support/season';

const HARBOR_PATH = `/teams/${TEAMS.harborGirls}`;

function setHarborResult(game, goalsFor, goalsAgainst) {
  game.score = game.home.name.startsWith('Harbor')
    ? [goalsFor, goalsAgainst]
    : [goalsAgainst, goalsFor];
}

test('acceptance 1: a fresh install shows the empty state and an Add button', async ({
  openApp,
}) => {
  const page = await openApp();
  await expect(getText(page, 'Follow your first team')).toBeVisible();
  await expect(getButton(page, 'Add team')).toBeVisible();
});

test('acceptance 2: a team followed through the pickers appears with its rank and next game', async ({
  openApp,
}) => {
  const page = await openApp();
  await tapButton(page, 'Add team');
  await page.getByLabel('League', { exact: true }).selectOption({ label: 'ECNL' });
  await page.getByLabel('Age group').selectOption('Girls U15');
  await page.getByLabel('Conference').selectOption({ label: 'Northern Cal' });
  await tapButton(page, /^Harbor FC/);
  await expect(getTeamCards(page)).toHaveText([
    /Harbor FC.*Girls U15.*1st.*Sat, Oct 10 · 9:00 AM.*vs Sundial Athletic/,
  ]);

  await page.reload();
  await expect(getTeamCards(page)).toHaveCount(1);
});

test('acceptance 3: 20 points with 10 games left shows Max Pts 50', async ({
  openApp,
  backend,
}) => {
  listTeamGames(backend.season, TEAMS.harborGirls).forEach((game, index) => {
    const isPlayed = index < 12;
    if (isPlayed) setHarborResult(game, index < 4 ? 1 : 0, 0);
    else game.score = null;
  });
  const page = await openApp(HARBOR_PATH);
  const figures = page.getByTestId(`figures-${TEAMS.harborGirls}`).locator('> div');
  await expect(figures.nth(0)).toHaveText('20');
  await expect(figures.nth(1)).toHaveText('50');
});

test('acceptance 4: a team beyond every rival’s maximum shows 100% and the others 0%', async ({
  openApp,
  backend,
}) => {
  for (const game of findConference(backend.season, TEAMS.harborGirls).games.slice(0, -12))
    game.score = [0, 0];
  for (const game of listTeamGames(backend.season, TEAMS.harborGirls).slice(0, -2))
    setHarborResult(game, 2, 0);
  const page = await openApp(HARBOR_PATH);
  await expect(getButton(page, /^1, Harbor FC, Clinched 1st,.*chance of first 100%/)).toBeVisible();
  await expect(getButton(page, /chance of first 0%/)).toHaveCount(11);
});

test('standings: the key columns are in view on a 360-point phone', async ({ openApp }) => {
  const page = await openApp(HARBOR_PATH, { viewport: { width: 360, height: 740 } });
  for (const header of ['Pts', 'Max Pts', '%1st', '%Playoff'])
    await expect(getText(page, header)).toBeInViewport({ ratio: 0.95 });
});

test('standings: the names stay fixed while the figures scroll', async ({ openApp }) => {
  const page = await openApp(HARBOR_PATH, { viewport: { width: 360, height: 740 } });
  await getText(page, 'GD').scrollIntoViewIfNeeded();
  await expect(getText(page, 'GD')).toBeInViewport();
  await expect(getTableRows(page).first()).toBeInViewport({ ratio: 1 });
});

test('standings: the cut line follows the last playoff position', async ({ openApp }) => {
  const page = await openApp(HARBOR_PATH);
  const line = await page.getByTestId('cut-line').boundingBox();
  const fifthRow = await getTableRows(page).nth(4).boundingBox();
  expect(Math.abs(line.y - fifthRow.y)).toBeLessThan(3);
});

test('standings: unpublished playoff places show a dash and no cut line', async ({ openApp }) => {
  const page = await openApp(`/teams/${TEAMS.miradorMlsNext}`);
  await expect(getButton(page, /playoff chance –/)).toHaveCount(12);
  await expect(page.getByTestId('cut-line')).toBeHidden();
});

test('standings: League order shows the league’s position beside the one on points', async ({
  openApp,
}) => {
  const page = await openApp(`/teams/${TEAMS.miradorMlsNext}`);
  await expect(getText(page, '6th on points · 4th in league order')).toBeVisible();
  await page.getByRole('radio', { name: 'League order' }).click();
  await expect(getButton(page, /^4, Atlético Mirador/)).toBeVisible();
});

test('my teams: a restart shows cached cards with no loading state', async ({ openApp }) => {
  const page = await openApp('/', { follows: FAMILY });
  await waitUntilCached(page, ...FAMILY);
  await page.addInitScript(() => {
    window.hasShownLoading = false;
    new MutationObserver(() => {
      window.hasShownLoading ||= Boolean(document.body?.textContent.includes('Loading…'));
    }).observe(document, { childList: true, subtree: true });
  });
  await page.reload();
  await expect(getTeamCards(page)).toHaveCount(3);
  expect(await page.evaluate('hasShownLoading')).toBe(false);
});

test('my teams: a restart refreshes the cached cards', async ({ openApp, backend }) => {
  const page = await openApp('/', { follows: [TEAMS.harborGirls] });
  await waitUntilCached(page, TEAMS.harborGirls);
  findSaturdayGame(backend.season).time = '11:15';
  await backend.publish();
  await page.reload();
  await expect(getTeamCards(page)).toHaveText([/Sat, Oct 10 · 11:15 AM/]);
});

test('my teams: a swipe unfollows, and Undo restores the position', async ({ openApp }) => {
  const page = await openApp('/', { follows: FAMILY });
  await expect(getText(page, /precip$/)).toBeVisible();
  await dragByTouch(page, getTeamCards(page).first(), { deltaX: -230 });
  await expect(getTeamCards(page)).toHaveText([/Boys U13/, /Boys U16/]);
  await tapButton(page, 'Undo');
  await expect(getTeamCards(page)).toHaveText([/Girls U15/, /Boys U13/, /Boys U16/]);
});

test('my teams: holding a card opens the editor', async ({ openApp }) => {
  const page = await openApp('/', { follows: FAMILY });
  await getTeamCards(page).first().hover();
  await page.mouse.down();
  await expect(getButton(page, 'Done editing')).toBeVisible();
});

test('my teams: a dragged order survives a restart', async ({ openApp }) => {
  const page = await openApp('/', { follows: FAMILY });
  await tapButton(page, 'Edit teams');
  // react-native-sortables ignores touches until it has measured and positioned the rows.
  const positionedRow = page.locator('[style*="position: absolute"]', { hasNotText: 'Boys' });
  const handle = positionedRow.getByTestId(`drag-handle-${TEAMS.harborGirls}`);
  await dragByTouch(page, handle, { deltaY: 140, holdMs: 700 });
  await expect(getButton(page, 'Move Harbor FC U15 up')).toBeEnabled();
  await page.reload();
  await expect(getTeamCards(page)).toHaveText([/Boys U13/, /Girls U15/, /Boys U16/]);
});

test('my teams: buttons reorder and unfollow without gestures', async ({ openApp }) => {
  const page = await openApp('/', { follows: FAMILY });
  await tapButton(page, 'Edit teams');
  await tapButton(page, 'Move Atlético Mirador U16 up');
  await tapButton(page, 'Unfollow Harbor FC U15');
  await tapButton(page, 'Done editing');
  await expect(getTeamCards(page)).toHaveText([/Boys U16/, /Boys U13/]);
});

test('my teams: a team whose season ended offers the club’s current teams and keeps its label', async ({
  openApp,
  backend,
}) => {
  await backend.start();
  const conference = findConference(backend.season, TEAMS.harborGirls);
  Object.assign(conference, { id: 116, eventId: 6001, age: 16 });
  for (const team of conference.teams) team.id += 100;
  await backend.publish();

  const page = await openApp('/', { follows: [{ teamId: TEAMS.harborGirls, label: 'Mia' }] });
  await getText(page, /^Season ended/).click();
  await tapButton(page, 'Find team');
  await tapButton(page, /^Harbor FC.*Girls U16/);
  await expect(getTeamCards(page)).toHaveText([/Girls U16.*Mia/]);
});
