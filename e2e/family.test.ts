import ICAL from 'ical.js';
import {
  getButton,
  getTeamCards,
  getText,
  readClipboard,
  setAirplaneMode,
  signIn,
  tapButton,
  tapTab,
  turnOnAllAlerts,
  waitUntilCached,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { FAMILY, findSaturdayGame, getGamePath, listTeamGames, TEAMS } from './support/season';

const follows = [
  { teamId: TEAMS.harborGirls, label: 'Mia' },
  { teamId: TEAMS.harborBoys, label: 'Sam' },
  { teamId: TEAMS.miradorMlsNext, label: 'Leo' },
];

async function copyCalendarAddress(page) {
  await tapButton(page, 'Copy address');
  await expect(getText(page, 'Copied')).toBeVisible();
  return readClipboard(page);
}

async function fetchCalendarEvents(url) {
  return new ICAL.Component(ICAL.parse(await (await fetch(url)).text()))
    .getAllSubcomponents('vevent')
    .map((event) => new ICAL.Event(event));
}

test('family: one search covers every league offline, whatever the accents and word order', async ({
  openApp,
}) => {
  const page = await openApp('/add-team', { follows });
  await waitUntilCached(page, 'catalog');
  await setAirplaneMode(page, true);
  await page.reload();
  const results = getButton(page, / · Northern Cal| · Homegrown/);
  await page.getByLabel('Search by club').fill('girls U15 harbor');
  await expect(results).toHaveText([/Harbor FC ECNL G2011\/12/]);
  await page.getByLabel('Search by club').fill('atletico 2014');
  await expect(results).toHaveText([
    /Atlético Mirador.*ECNL · Boys U13/,
    /Atlético Mirador.*MLS NEXT · Boys U13/,
  ]);
});

test('family: a label and color show on cards, in pushes and on another device', async ({
  openApp,
  backend,
}) => {
  const page = await openApp('/', { follows: FAMILY });
  await tapButton(page, 'Edit teams');
  await tapButton(page, 'Label Harbor FC U15');
  await page.getByLabel('Name').fill('Mia');
  await page.getByRole('radio', { name: 'pink' }).click();
  await tapButton(page, 'Done');
  await tapTab(page, 'Games');
  await expect(getButton(page, /Sat, Oct 10 9:00 AM.* Mia/)).toBeVisible();

  await turnOnAllAlerts(page, TEAMS.harborGirls);
  findSaturdayGame(backend.season).score = [0, 0];
  await backend.publish();
  await expect(
    getText(page, 'Mia (Harbor FC U15): Drew 0–0 against Sundial Athletic'),
  ).toBeVisible();

  const other = await openApp();
  await signIn(other);
  await other.goto(`/teams/${TEAMS.harborGirls}/label`);
  await expect(other.getByLabel('Name')).toHaveValue('Mia');
  await expect(other.getByRole('radio', { name: 'pink' })).toBeChecked();
});

test('family: the day strip flags overlapping games and a tight trip', async ({
  openApp,
  backend,
}) => {
  findSaturdayGame(backend.season, TEAMS.harborBoys).time = '10:00';
  findSaturdayGame(backend.season, TEAMS.miradorMlsNext).time = '12:30';
  const page = await openApp('/games', { follows });
  await page.getByRole('radio', { name: 'Sat 10 Oct, 3 games, has a clash' }).click();
  await expect(
    getText(page, 'Mia at 9:00 AM and Sam at 10:00 AM. Both are at the same venue.'),
  ).toBeVisible();
  await expect(
    getText(
      page,
      /^Sam at 10:00 AM and Leo at 12:30 PM\. That leaves about 45 min .* \d\d mi apart in a straight line\.$/,
    ),
  ).toBeVisible();
  await expect(getButton(page, /^League/)).toHaveCount(3);
});

test('family: one team’s calendar needs no account', async ({ openApp, backend }) => {
  const page = await openApp('/settings/calendar', { follows });
  await tapButton(page, 'Harbor FC U15');
  const events = await fetchCalendarEvents(await copyCalendarAddress(page));
  expect(events).toHaveLength(
    listTeamGames(backend.season, TEAMS.harborGirls).filter(({ date }) => date).length,
  );
});

test('family: the all-teams calendar covers each team until it is revoked', async ({ openApp }) => {
  const page = await openApp('/', { follows });
  await signIn(page);
  await tapButton(page, 'Calendar');
  await tapButton(page, 'Subscribe to all teams');
  const url = await copyCalendarAddress(page);
  const ageGroups = (await fetchCalendarEvents(url)).map(({ summary }) => /U\d\d/.exec(summary)[0]);
  expect(new Set(ageGroups)).toEqual(new Set(['U13', 'U15', 'U16']));

  await tapButton(page, 'Revoke address');
  await tapButton(page, 'Revoke');
  await expect(getText(page, 'Calendar address revoked')).toBeVisible();
  expect((await fetch(url)).status).toBe(404);
});

test('family: Game Detail compares both sides', async ({ openApp, backend }) => {
  const page = await openApp(getGamePath(findSaturdayGame(backend.season)), { follows });
  await expect(getText(page, '12th')).toBeVisible();
  await expect(page.getByRole('img', { name: /last results: (\w+, ){4}\w+$/ })).toHaveCount(2);
  await expect(getText(page, 'Harbor FC 2–0 Sundial Athletic')).toBeVisible();
  await expect(getText(page, 'Common opponents')).toBeVisible();
});

test('family: a team in a game or a table opens with Follow', async ({ openApp, backend }) => {
  const page = await openApp(getGamePath(findSaturdayGame(backend.season)), { follows });
  await tapButton(page, 'away Sundial Athletic');
  await tapButton(page, 'Follow');
  await tapButton(page, /^2, Fogline SC/);
  await tapButton(page, 'Follow');
  await page.goto('/');
  await expect(getTeamCards(page)).toHaveText([
    /Mia/,
    /Sam/,
    /Leo/,
    /^SASundial Athletic/,
    /^FSFogline SC/,
  ]);
});

test('family: Standings charts the rank week by week, up to the current one', async ({
  openApp,
}) => {
  const page = await openApp(`/teams/${TEAMS.miradorMlsNext}`, { follows });
  await expect(
    page.getByRole('img', { name: /^Rank week by week: (\d+\w\w, ){8,}6th$/ }),
  ).toBeVisible();
});

test('family: Game Detail sends the time with its zone, the field and a map link', async ({
  openApp,
  backend,
}) => {
  const page = await openApp(getGamePath(findSaturdayGame(backend.season)), {
    follows,
    timezoneId: 'America/Chicago',
  });
  await tapButton(page, 'Send game details');
  await expect(getText(page, 'Copied')).toBeVisible();
  expect((await readClipboard(page)).split('\n')).toEqual([
    'Harbor FC vs Sundial Athletic',
    'Sat, Oct 10, 9:00 AM PDT',
    'Tidewater Sports Park, Field 5',
    '1 Tidewater Way, Alameda, CA 94501',
    'https://www.google.com/maps/search/?api=1&query=37.7817%2C-122.2995',
  ]);
});
