import type { LinkingOptions } from '@react-navigation/native';
import * as Linking from 'expo-linking';
import type { AppSettings } from '../lib/services';
import type { RootParamList } from './routes';

export function buildLinkingOptions({ linkOrigins }: AppSettings): LinkingOptions<RootParamList> {
  return {
    prefixes: [Linking.createURL('/'), ...linkOrigins],
    config: {
      // A link that starts the app opens on top of the tabs, so that Back has somewhere to go.
      initialRouteName: 'Tabs',
      screens: {
        Tabs: { screens: { MyTeams: '', Games: 'games', Events: 'events', Settings: 'settings' } },
        AddTeam: 'add-team',
        TeamDetail: 'teams/:teamId',
        TeamAlerts: 'teams/:teamId/alerts',
        TeamLabel: 'teams/:teamId/label',
        GameDetail: 'teams/:teamId/games/:gameId',
        EventDetail: 'teams/:teamId/events/:eventId',
        SignIn: 'sign-in',
        // Firebase's e-mail opens the app at the alias, with the sign-in link in the `link` parameter.
        EmailLink: { path: 'email-link', alias: ['__/auth/links'] },
        DeleteAccount: 'settings/delete-account',
        QuietHours: 'settings/quiet-hours',
        RecentAlerts: 'alerts',
        ShareTeams: 'settings/share',
        SharedLink: 's/:code',
        Calendar: 'settings/calendar',
        About: 'settings/about',
      },
    },
  };
}
