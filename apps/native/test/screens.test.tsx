import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Linking, Platform, Share } from 'react-native';
import { NOW } from '../../../packages/shared/test/builders';
import { App } from '../src/App';
import { navigationRef } from '../src/navigation/routes';

jest.mock('../src/lib/api/httpClient', () => ({
  createHttpClient:
    () =>
    async ({ url, schema }) =>
      schema.parse(jest.requireActual('./responses').RESPONSES[url]),
}));
jest.useFakeTimers();

async function renderApp({
  launchUrl = null,
  launchPush = undefined,
  expectedText = 'vs Team B',
} = {}) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(launchUrl);
  const services = {
    settings: {
      apiUrl: 'https://cutline.example',
      appId: 'app',
      linkOrigins: ['https://cutline.example', 'https://project.firebaseapp.com'],
    },
    auth: { currentUser: { uid: 'user', email: 'jo@example.com', providerData: [] } },
    push: {
      permissionStatus: async () => 'denied',
      onReceive(handlePush) {
        if (launchPush) handlePush(launchPush);
        return () => undefined;
      },
    },
    clock: { now: () => Date.parse(NOW) },
  };
  render(<App services={services} />);
  expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
}

async function openScreen(name, params) {
  await renderApp();
  await act(async () => navigationRef.navigate(name, params));
}

test.each([
  ['Tabs', { screen: 'Games' }, 'Sat, Oct 10'],
  ['Tabs', { screen: 'Events' }, 'Harvest Cup'],
  ['Tabs', { screen: 'Settings' }, 'jo@example.com'],
  ['AddTeam', undefined, 'Or browse'],
  ['TeamDetail', { teamId: 'A' }, 'The season so far'],
  ['TeamDetail', { teamId: 'A', segment: 'games' }, 'Coming up'],
  ['TeamDetail', { teamId: 'A', segment: 'events' }, 'Harvest Cup'],
  ['TeamDetail', { teamId: 'A', segment: 'predict' }, 'Projected table'],
  ['TeamAlerts', { teamId: 'A' }, 'Notifications are off'],
  ['TeamLabel', { teamId: 'A' }, 'Color'],
  ['GameDetail', { teamId: 'A', gameId: 'game-1' }, '68°F'],
  ['EventDetail', { teamId: 'A', eventId: 'cup' }, 'We play 1 of 1'],
  ['DeleteAccount', undefined, 'Delete my account'],
  ['QuietHours', undefined, 'Start'],
  ['RecentAlerts', undefined, 'Won 1–0'],
  ['Calendar', undefined, 'Subscribe to all teams'],
  ['About', undefined, 'What we store'],
])('renders %s %j', async (name, params, expectedText) => {
  await openScreen(name, params);
  expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
});

test.each([
  ['EventDetail', { teamId: 'A', eventId: 'cup' }, 'Bracket', 'Knockout'],
  ['EventDetail', { teamId: 'A', eventId: 'cup' }, 'Next games', 'Final · Game 1'],
  ['TeamDetail', { teamId: 'A', segment: 'predict' }, 'What we need', 'By final points'],
  ['TeamDetail', { teamId: 'A', segment: 'predict' }, 'Win out', '100%'],
  ['ShareTeams', undefined, 'QR code', 'Scan to follow'],
  ['Tabs', { screen: 'MyTeams' }, 'Edit teams', 'Team A U15'],
])('renders %s %j after a press on %s', async (name, params, label, expectedText) => {
  await openScreen(name, params);
  fireEvent.press(await screen.findByLabelText(label));
  expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
});

test('renders SignIn after signing out', async () => {
  await openScreen('Tabs', { screen: 'Settings' });
  fireEvent.press(await screen.findByText('Sign out'));
  fireEvent.press(await screen.findByText('Sign in'));
  expect(await screen.findByText('Continue with Apple')).toBeOnTheScreen();
});

test('the platform’s picker sets a value', async () => {
  await openScreen('QuietHours');
  if (Platform.OS === 'ios') fireEvent.press(screen.getByLabelText('Start: 10:00 PM'));
  fireEvent(screen.UNSAFE_getAllByProps({ selectedValue: '22:00' })[0], 'valueChange', '07:00');
  if (Platform.OS === 'ios') fireEvent.press(screen.getByText('Done'));
  fireEvent.press(screen.getByText('Save'));
  expect(screen.getByText('Start and end must be different times.')).toBeOnTheScreen();
});

test('Game Detail opens the platform’s map app', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openScreen('GameDetail', { teamId: 'A', gameId: 'game-1' });
  fireEvent.press(screen.getByText('Open in Maps'));
  expect(openUrl).toHaveBeenCalledWith(
    expect.stringContaining(
      Platform.OS === 'ios' ? 'https://maps.apple.com/?q=Riverside' : 'geo:0,0?q=Riverside',
    ),
  );
});

test('Game Detail opens the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openScreen('GameDetail', { teamId: 'A', gameId: 'game-1' });
  fireEvent.press(screen.getByText('Send'));
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining('9:00 AM PDT') });
});

test('pull-to-refresh reports a failure', async () => {
  await renderApp();
  const replacement = jest.replaceProperty(
    jest.requireActual('./responses').RESPONSES,
    '/games',
    null,
  );
  fireEvent(screen.UNSAFE_getAllByProps({ refreshing: false })[0], 'refresh');
  expect(await screen.findByText('Couldn’t refresh')).toBeOnTheScreen();
  replacement.restore();
});

test('the hardware back button leaves a screen', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openScreen('About');
  await act(async () => addListener.mock.lastCall[1]());
  expect(navigationRef.getCurrentRoute().name).toBe('MyTeams');
});

test.each([
  ['https://cutline.example/s/ABCDEFGH', 'Follow selected'],
  ['cutline://s/ABCDEFGH', 'Follow selected'],
  [
    'https://project.firebaseapp.com/__/auth/links?link=https%3A%2F%2Fproject.firebaseapp.com%2F__%2Fauth%2Faction%3FoobCode%3Dcode',
    'Confirm your e-mail',
  ],
])('%s opens its screen from a cold start', (launchUrl, expectedText) =>
  renderApp({ launchUrl, expectedText }),
);

test('a link opens its screen while the app is running', async () => {
  const addListener = jest.spyOn(Linking, 'addEventListener');
  await renderApp();
  await act(async () =>
    addListener.mock.lastCall[1]({ url: 'https://cutline.example/s/ABCDEFGH' }),
  );
  expect(await screen.findByText('Follow selected')).toBeOnTheScreen();
});

test('a tapped push opens its game from a cold start', () =>
  renderApp({
    launchPush: { wasTapped: true, target: { type: 'game', teamId: 'A', gameId: 'game-1' } },
    expectedText: 'Open in Maps',
  }));
