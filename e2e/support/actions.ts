import { expect } from '@playwright/test';

/** Other tabs, other segments and screens lower in the stack stay in the DOM. */
const INACTIVE_CONTENT =
  '[aria-hidden=true] [data-testid=screen] *, [aria-hidden=true][data-testid=segment] *';

export function getAllText(page, text) {
  return page
    .getByText(text, { exact: true })
    .and(page.locator(`:not(${INACTIVE_CONTENT})`))
    .filter({ visible: true });
}

export function getText(page, text) {
  return getAllText(page, text).first();
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export async function tapButton(page, name) {
  await getButton(page, name).first().click();
}

export async function tapTab(page, name) {
  await page.getByRole('tab', { name, exact: true }).click();
}

export function getTeamCards(page) {
  return page.getByRole('button', { name: / · (Girls|Boys) U\d+ · .* \d+ pts/ });
}

export function getTableRows(page) {
  return page.getByRole('button', { name: /^\d+, / });
}

export function waitForApi(page, method, path) {
  return page.waitForResponse(
    (response) =>
      response.request().method() === method &&
      response.url().includes(`/api/${path}`) &&
      response.ok(),
  );
}

/** Holds back the server's response to the request that `startRequest` causes. Returns a function that delivers it. */
export async function holdResponse(page, path, startRequest) {
  let deliverResponse;
  const captureResponse = async (route) => {
    const response = await route.fetch();
    deliverResponse = () => route.fulfill({ response });
  };
  await page.route(`**/api/${path}`, (route) =>
    deliverResponse ? route.continue() : captureResponse(route),
  );
  await startRequest();
  await expect.poll(() => deliverResponse).toBeDefined();
  return deliverResponse;
}

export async function chooseTestLogin(page, provider = 'Google', email = 'alex@example.com') {
  await tapButton(page, `Continue with ${provider}`);
  await tapButton(page, email);
}

export async function waitForSync(page) {
  await expect(getText(page, /All changes synced/)).toBeVisible();
}

/** Signs in from any tab, and ends on Settings. */
export async function signIn(page, provider, email) {
  await tapTab(page, 'Settings');
  await tapButton(page, /^Sign in/);
  await Promise.all([waitForApi(page, 'PUT', 'account'), chooseTestLogin(page, provider, email)]);
  await waitForSync(page);
}

/** Signs in through the prompt that turning on alerts raises, and ends on Team Alerts. */
export async function turnOnAllAlerts(page, teamId) {
  await page.goto(`/teams/${teamId}/alerts`);
  await tapButton(page, 'Turn on all alerts');
  await Promise.all([
    waitForApi(page, 'PUT', 'follows'),
    waitForApi(page, 'PUT', 'device-token'),
    chooseTestLogin(page),
  ]);
}

/** Fails every request except those for the app's own files, which a phone has installed. */
export async function setAirplaneMode(page, isOn) {
  const pattern = /\/(api|dev|identitytoolkit\.googleapis\.com|securetoken\.googleapis\.com)\//;
  if (isOn) await page.context().route(pattern, (route) => route.abort('internetdisconnected'));
  else await page.context().unroute(pattern);
}

export async function waitUntilCached(page, ...keyParts) {
  await page.waitForFunction(
    (parts) => parts.every((part) => localStorage.getItem('cutline/cache/index')?.includes(part)),
    keyParts,
  );
}

export function readClipboard(page) {
  return page.evaluate(() => navigator.clipboard.readText());
}

export async function dragByTouch(page, locator, { deltaX = 0, deltaY = 0, holdMs = 0 }) {
  // Raw touch events skip Playwright's wait for an element that is stable and uncovered.
  await locator.click({ trial: true });
  const box = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  const stepCount = 20;
  const dispatchTouch = (type, step) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints:
        type === 'touchEnd'
          ? []
          : [
              {
                x: box.x + box.width * 0.75 + (deltaX * step) / stepCount,
                y: box.y + box.height / 3 + (deltaY * step) / stepCount,
              },
            ],
    });
  await dispatchTouch('touchStart', 0);
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= stepCount; step++) await dispatchTouch('touchMove', step);
  await page.waitForTimeout(holdMs);
  await dispatchTouch('touchEnd');
}
