import { colors } from '@cutline/design-tokens';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { CrashScreen } from '../CrashScreen';
import { DeleteAccountScreen } from '../features/account/DeleteAccountScreen';
import { EmailLinkScreen } from '../features/account/EmailLinkScreen';
import { SignInScreen } from '../features/account/SignInScreen';
import { QuietHoursScreen } from '../features/alerts/QuietHoursScreen';
import { RecentAlertsScreen } from '../features/alerts/RecentAlertsScreen';
import { TeamAlertsScreen } from '../features/alerts/TeamAlertsScreen';
import { CalendarScreen } from '../features/calendar/CalendarScreen';
import { AddTeamScreen } from '../features/catalog/AddTeamScreen';
import { EventDetailScreen } from '../features/events/EventDetailScreen';
import { EventsScreen } from '../features/events/EventsScreen';
import { GameDetailScreen } from '../features/games/GameDetailScreen';
import { GamesScreen } from '../features/games/GamesScreen';
import { AboutScreen } from '../features/settings/AboutScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { SharedLinkScreen } from '../features/sharing/SharedLinkScreen';
import { ShareTeamsScreen } from '../features/sharing/ShareTeamsScreen';
import { MyTeamsScreen } from '../features/teams/MyTeamsScreen';
import { TeamDetailScreen } from '../features/teams/TeamDetailScreen';
import { TeamLabelScreen } from '../features/teams/TeamLabelScreen';
import { useRuntime } from '../lib/runtime';
import { buildLinkingOptions } from './linking';
import { navigationRef, type RootParamList, type TabParamList } from './routes';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator<RootParamList>();
const Tab = createBottomTabNavigator<TabParamList>();

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, primary: colors.accent },
};

/** A crash takes down one screen, so Back and the tab bar keep working. */
function renderWithErrorBoundary({ children }: { children: ReactElement }) {
  return <ErrorBoundary FallbackComponent={CrashScreen}>{children}</ErrorBoundary>;
}

function TabNavigator() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderWithErrorBoundary}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="MyTeams" component={MyTeamsScreen} />
      <Tab.Screen name="Games" component={GamesScreen} />
      <Tab.Screen name="Events" component={EventsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

export function RootNavigator({ onReady }: { onReady: () => void }) {
  const { settings } = useRuntime();
  const [linking] = useState(() => buildLinkingOptions(settings));
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      linking={linking}
      documentTitle={{ enabled: false }}
      onReady={onReady}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={renderWithErrorBoundary}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="AddTeam" component={AddTeamScreen} />
        <Stack.Screen name="TeamDetail" component={TeamDetailScreen} />
        <Stack.Screen name="TeamAlerts" component={TeamAlertsScreen} />
        <Stack.Screen name="TeamLabel" component={TeamLabelScreen} />
        <Stack.Screen name="GameDetail" component={GameDetailScreen} />
        <Stack.Screen name="EventDetail" component={EventDetailScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="EmailLink" component={EmailLinkScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <Stack.Screen name="QuietHours" component={QuietHoursScreen} />
        <Stack.Screen name="RecentAlerts" component={RecentAlertsScreen} />
        <Stack.Screen name="ShareTeams" component={ShareTeamsScreen} />
        <Stack.Screen name="SharedLink" component={SharedLinkScreen} />
        <Stack.Screen name="Calendar" component={CalendarScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
