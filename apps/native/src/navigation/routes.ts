import {
  createNavigationContainerRef,
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TeamSegment = 'standings' | 'games' | 'events' | 'predict';

export type TabParamList = Record<'MyTeams' | 'Games' | 'Events' | 'Settings', undefined>;

export type RootParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AddTeam: { query?: string; replacedTeamId?: string } | undefined;
  TeamDetail: { teamId: string; segment?: TeamSegment };
  TeamAlerts: { teamId: string };
  TeamLabel: { teamId: string };
  /** With `eventId`, the game is read from that event and need not be one of the team's. */
  GameDetail: { teamId: string; gameId: string; eventId?: string };
  EventDetail: { teamId: string; eventId: string };
  SignIn: undefined;
  EmailLink: { link?: string; mode?: string; oobCode?: string; apiKey?: string } | undefined;
  DeleteAccount: undefined;
  QuietHours: undefined;
  RecentAlerts: undefined;
  ShareTeams: undefined;
  SharedLink: { code: string };
  Calendar: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;

export const navigationRef = createNavigationContainerRef<RootParamList>();

export function useAppNavigation(): NativeStackNavigationProp<RootParamList> {
  return useNavigation();
}
