// Visits every screen at each size. The screenshots go to .cache/screenshots for review.
import {
  chooseTestLogin,
  getButton,
  getText,
  setAirplaneMode,
  tapButton,
  tapTab,
  waitForApi,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { auditAccessibility, auditLayout, enlargeText } from './support/layoutAudit';
import {
  buildTestSeason,
  EVENTS,
  findSaturdayGame,
  getGamePath,
  TEAMS,
  TODAY,
} from './support/season';

const SIZES = [
  { name: '390', width: 390, height: 844, runsAxe: true },
  { name: '320', width: 320, height: 640 },
  { name: '768', width: 768, height: 1024 },
  { name: '390-large-text', width: 390, height: 844, hasLargeText: true },
  { name: '320-large-text', width: 320, height: 640, hasLargeText: true },
];
const FOLLOWS = [
  { teamId: TEAMS.harborGirls, label: 'Mia', color: 'pink' },
  { teamId: TEAMS.miradorMlsNext, label: 'Leo', color: 'green' },
  TEAMS.orchardGirls,
];

async function startTour(openApp, { name, width, height, runsAxe, hasLargeText }, options) {
  const page = await openApp('/', {
    viewport: { width, height },
    reducedMotion: 'reduce',
    ...options,
  });
  if (hasLargeText) {
    await enlargeText(page);
    await page.reload();
  }
  const checkScreen = async (screenName, readyText) => {
    await expect(getText(page, readyText)).toBeVisible();
    await expect(getText(page, /^(Forecast|Loading.*)…$/)).toBeHidden();
    await page.screenshot({
      path: `.cache/screenshots/${name}/${screenName}.png`,
      animations: 'disabled',
    });
    expect
      .soft(
        [...(await auditLayout(page)), ...(runsAxe ? await auditAccessibility(page) : [])],
        screenName,
      )
      .toEqual([]);
  };
  const visitScreen = async (screenName, path, readyText) => {
    await page.goto(path);
    await checkScreen(screenName, readyText);
  };
  const checkSection = async (screenName, text) => {
    await getText(page, text).evaluate((element) => element.scrollIntoView());
    await checkScreen(screenName, text);
  };
  return { page, checkScreen, visitScreen, checkSection };
}

for (const size of SIZES) {
  test(`screens: empty and signed-out states at ${size.name}`, async ({ openApp }) => {
    const { page, checkScreen, visitScreen } = await startTour(openApp, size);
    await checkScreen('empty-teams', 'Follow your first team');
    await visitScreen('empty-games', '/games', 'No upcoming games');
    await visitScreen('empty-events', '/events', 'No tournaments yet');
    await visitScreen('settings-signed-out', '/settings', 'Recent alerts');
    await visitScreen('sign-in', '/sign-in', 'Your teams on every phone');
    await visitScreen(
      'email-link',
      '/email-link?mode=signIn&oobCode=abcdefgh&apiKey=demo-api-key',
      'Confirm your e-mail',
    );
    await visitScreen('share-signed-out', '/settings/share', 'Sign in to share');
    await visitScreen('link-invalid', '/s/AAAAAAAA', 'This link is no longer valid.');
    await visitScreen('about', '/settings/about', 'What we store');
    await visitScreen('team-unofficial', `/teams/${TEAMS.harborMlsNextU13}`, 'Unofficial table');
    await setAirplaneMode(page, true);
    await visitScreen('add-team-offline', '/add-team', 'You’re offline');
    await setAirplaneMode(page, false);
    await visitScreen('add-team', '/add-team', 'Or browse');
    await page.getByLabel('Search by club').fill('orchard');
    await checkScreen('add-team-search', '4 teams in all leagues');
  });

  test(`screens: teams, games and events at ${size.name}`, async ({ openApp, backend }) => {
    backend.season = buildTestSeason({ hasTournaments: true });
    await backend.start();
    const game = findSaturdayGame(backend.season);
    Object.assign(game, { time: '10:30', field: 'Field 7' });
    await backend.publish();
    const { page, checkScreen, visitScreen, checkSection } = await startTour(openApp, size, {
      follows: FOLLOWS,
    });
    const teamPath = `/teams/${TEAMS.harborGirls}`;

    await checkScreen('my-teams', 'Orchard Valley Soccer Academy');
    await tapButton(page, 'Edit teams');
    await checkScreen('my-teams-edit', 'Harbor FC U15');
    await visitScreen('games', '/games', 'Today');
    await page.getByRole('radio', { name: /^Sat 10 Oct/ }).click();
    await checkScreen('games-clash', /Games overlap|Tight trip between games/);
    await visitScreen('standings', teamPath, 'The season so far');
    await checkSection('standings-chart', 'The season so far');
    await visitScreen('team-games', `/teams/${TEAMS.orchardGirls}?segment=games`, 'Coming up');
    await visitScreen('predict', `/teams/${TEAMS.redwoodGirls}?segment=predict`, 'Our games');
    await page.getByRole('radio', { name: 'What we need' }).click();
    await checkScreen('predict-needs', 'By final points');
    await page.getByRole('radio', { name: 'Play it out' }).click();
    await tapButton(page, 'Win out');
    await checkScreen('predict-picked', 'Our games');
    await page.getByRole('radiogroup').nth(7).scrollIntoViewIfNeeded();
    await checkSection('predict-table', 'Projected table');
    await visitScreen('game', getGamePath(game), 'Chance of precipitation');
    await checkSection('game-opponent', 'Changes');
    await visitScreen('team-label', `${teamPath}/label`, 'Color');
    await visitScreen('events', '/events', 'Desert Showcase');
    await visitScreen(
      'event-showcase',
      `${teamPath}/events/${EVENTS.showcase}`,
      /^Show 11 other games$/,
    );
    await visitScreen(
      'event-unposted',
      `${teamPath}/events/${EVENTS.invitational}`,
      '8 teams entered',
    );
    await visitScreen('event-schedule', `${teamPath}/events/${EVENTS.cup}`, 'Show 3 other games');
    await tapTab(page, 'Bracket');
    await checkScreen('event-bracket', 'Knockout');
    await tapTab(page, 'Next games');
    await checkScreen('event-next-games', 'Possible next games');
    await setAirplaneMode(page, true);
    await visitScreen('my-teams-offline', '/', /^Offline/);
  });

  test(`screens: account, alerts and sharing at ${size.name}`, async ({ openApp, backend }) => {
    const { page, checkScreen, visitScreen } = await startTour(openApp, size, {
      follows: FOLLOWS,
      storage: { 'cutline-dev/push-permission': 'denied' },
    });
    await visitScreen(
      'team-alerts-denied',
      `/teams/${TEAMS.harborGirls}/alerts`,
      'Notifications are off',
    );
    await tapButton(page, 'Open settings');
    await tapButton(page, 'Turn on all alerts');
    await Promise.all([
      waitForApi(page, 'PUT', 'follows'),
      waitForApi(page, 'PUT', 'device-token'),
      chooseTestLogin(page),
    ]);
    Object.assign(findSaturdayGame(backend.season), { time: '10:30', field: 'Field 7' });
    await backend.publish();
    await backend.setTime(TODAY, '12:30');
    await checkScreen('team-alerts-push', 'Game changed');
    await visitScreen('recent-alerts', '/alerts', /^Game changed/);
    await visitScreen('settings', '/settings', /^Signed in with Google/);
    await visitScreen('quiet-hours', '/settings/quiet-hours', 'Start');
    await visitScreen('delete-account', '/settings/delete-account', 'Delete my account');
    await visitScreen('calendar', '/settings/calendar', 'One team');
    await tapButton(page, 'Subscribe to all teams');
    await checkScreen('calendar-sheet', 'Copy address');
    await page.goto('/settings/share');
    await tapButton(page, 'Create link');
    await checkScreen('share', 'Your links');
    const link = await getText(page, /\/s\/\w{8}$/).textContent();
    await getButton(page, 'QR code').dispatchEvent('click');
    await checkScreen('share-qr', 'Scan to follow');

    const recipient = await startTour(openApp, size);
    await recipient.visitScreen('share-page', link, 'Follow 3 teams');
    await recipient.page.getByRole('link', { name: 'Open in Cutline' }).click();
    await recipient.checkScreen('shared-teams', 'Follow selected');
  });
}
