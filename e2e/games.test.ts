import {
  getButton,
  getTableRows,
  getText,
  setAirplaneMode,
  tapButton,
  waitUntilCached,
} from './support/actions';
import { expect, test } from './support/fixtures';
import {
  buildTestSeason,
  findSaturdayGame,
  getGamePath,
  listTeamGames,
  SATURDAY,
  TEAMS,
} from './support/season';

const follows = [TEAMS.harborGirls];

test('acceptance 6: 10:00 UTC in summer shows as 5:00 AM in Chicago', async ({
  openApp,
  backend,
}) => {
  // 03:00 at a Pacific field in July is 10:00 UTC.
  Object.assign(findSaturdayGame(backend.season), { date: '2027-07-10', time: '03:00' });
  await backend.start();
  await backend.setTime('2027-07-07', '12:00');
  const page = await openApp('/games', { follows, timezoneId: 'America/Chicago' });
  await expect(getButton(page, /Sat, Jul 10 5:00 AM/)).toBeVisible();
});

test('acceptance 10: the hourly forecast shows three days out, and stays with its time in airplane mode', async ({
  openApp,
  backend,
}) => {
  const page = await openApp(getGamePath(findSaturdayGame(backend.season)), { follows });
  const chart = page.getByRole('img', {
    name: /^Hourly forecast\. 7 AM: .*°F, \d+% precipitation, wind \d+ mph.* 12 PM: /,
  });
  await expect(chart).toBeVisible();
  await expect(page.getByRole('link', { name: 'Apple Weather data sources' })).toBeVisible();
  await waitUntilCached(page, 'forecast', 'teamSchedule');

  await setAirplaneMode(page, true);
  await page.reload();
  await expect(getText(page, /^Offline/)).toBeVisible();
  await expect(chart).toBeVisible();
  await expect(getText(page, /^Updated 12:0\d PM$/)).toBeVisible();
});

test('games: today’s tournament game is pinned above the league games', async ({
  openApp,
  backend,
}) => {
  backend.season = buildTestSeason({ hasTournaments: true });
  const page = await openApp(`/teams/${TEAMS.harborGirls}?segment=games`);
  await expect(getButton(page, /^(League|Tournament)/).first()).toHaveText(
    /^Tournament · Group A.*Today/,
  );
});

test('games: Game Detail adds the field’s time when the zones differ', async ({
  openApp,
  backend,
}) => {
  const page = await openApp(getGamePath(findSaturdayGame(backend.season)), {
    timezoneId: 'America/New_York',
  });
  await expect(getText(page, '12:00 PM')).toBeVisible();
  await expect(getText(page, '9:00 AM PDT at the field')).toBeVisible();
});

test('games: times follow a change of the device’s zone', async ({ openApp }) => {
  const page = await openApp('/games', { follows, timezoneId: undefined });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'America/Los_Angeles' });
  await expect(getButton(page, /Sat, Oct 10 9:00 AM/)).toBeVisible();
  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'America/Denver' });
  await expect(getButton(page, /Sat, Oct 10 10:00 AM/)).toBeVisible();
});

test('games: tomorrow becomes today at midnight', async ({ openApp, backend }) => {
  const page = await openApp('/games', { follows });
  await backend.setTime('2026-10-09', '23:50');
  await expect(getButton(page, /Tomorrow 9:00 AM/)).toBeVisible();
  await backend.setTime(SATURDAY, '00:00');
  await expect(getButton(page, /Today 9:00 AM/)).toBeVisible();
});

test('games: a TBD game keeps its date in a distant zone', async ({ openApp, backend }) => {
  Object.assign(findSaturdayGame(backend.season), { time: null, site: null, field: null });
  const page = await openApp('/games', { follows, timezoneId: 'Pacific/Honolulu' });
  await expect(getButton(page, /Sat, Oct 10 Time TBD.*Field TBD/)).toBeVisible();
});

test('games: a game beyond ten days reads "Forecast soon"', async ({ openApp, backend }) => {
  const game = listTeamGames(backend.season, TEAMS.harborGirls).find(
    ({ date }) => date === '2026-10-24',
  );
  const page = await openApp(getGamePath(game));
  await expect(getText(page, 'Forecast soon')).toBeVisible();
});

test('games: a provider failure with nothing cached reads "Forecast unavailable"', async ({
  openApp,
  backend,
}) => {
  const page = await openApp();
  await page.route('**/api/forecast*', (route) =>
    route.fulfill({ json: { status: 'UNAVAILABLE', hours: [] } }),
  );
  await page.goto(getGamePath(findSaturdayGame(backend.season)));
  await expect(getText(page, 'Forecast unavailable')).toBeVisible();
});

test('games: a crest that fails to load leaves the generated badge', async ({
  openApp,
  backend,
}) => {
  const game = findSaturdayGame(backend.season);
  game.home = {
    ...game.home,
    club: { ...game.home.club, logoUrl: 'https://crests.example.invalid/harbor.png' },
  };
  const page = await openApp();
  await page.route('**/harbor.png', (route) => route.fulfill({ status: 404 }));
  await Promise.all([page.waitForResponse('**/harbor.png'), page.goto(getGamePath(game))]);
  await expect(getText(page, 'HF')).toBeVisible();
});

test('offline: a table that was never opened is available', async ({ openApp }) => {
  const page = await openApp('/', { follows });
  await waitUntilCached(page, 'standings');
  await setAirplaneMode(page, true);
  await page.goto(`/teams/${TEAMS.harborGirls}`);
  await expect(getTableRows(page)).toHaveCount(12);
});

test('offline: a refresh shows a toast, and the banner clears when the connection returns', async ({
  openApp,
}) => {
  const page = await openApp('/games', { follows });
  await waitUntilCached(page, 'teamEvents');
  await setAirplaneMode(page, true);
  await tapButton(page, 'Refresh');
  await expect(getText(page, 'Couldn’t refresh')).toBeVisible();
  await expect(getText(page, /^Offline/)).toBeVisible();
  await setAirplaneMode(page, false);
  await expect(getText(page, /^Offline/)).toBeHidden();
});

test('offline: cached games show while a request hangs, and the banner follows the timeout', async ({
  openApp,
}) => {
  const page = await openApp('/games', { follows });
  await waitUntilCached(page, 'teamSchedule');
  await page.route('**/api/**', () => undefined);
  await page.reload();
  await expect(getButton(page, /Sat, Oct 10 9:00 AM/)).toBeVisible();
  await expect(getText(page, /^Offline/)).toBeVisible();
});
