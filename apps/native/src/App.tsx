import { BebasNeue_400Regular } from '@expo-google-fonts/bebas-neue/400Regular';
import { Montserrat_900Black_Italic } from '@expo-google-fonts/montserrat/900Black_Italic';
import { Oxanium_700Bold } from '@expo-google-fonts/oxanium/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { colors } from '@cutline/design-tokens';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { BackgroundTasks } from './BackgroundTasks';
import { CrashScreen } from './CrashScreen';
import { hydrateAccountStore, useAccountStore } from './features/account/accountStore';
import { hydratePicksStore } from './features/predict/picksStore';
import { INITIAL_CARD_COUNT } from './features/teams/TeamCardList';
import { restoreTeamSchedule } from './features/teams/teamSchedule';
import { createRuntime, RuntimeContext, useRuntime, type Runtime } from './lib/runtime';
import type { AppServices } from './lib/services';
import { updateDeviceTime } from './lib/time';
import { UnitsContext, useDeviceUnits } from './lib/units';
import { RootNavigator } from './navigation/RootNavigator';
import { Deferred } from './ui/Deferred';
import { ToastHost } from './ui/ToastHost';

void SplashScreen.preventAutoHideAsync();

/** Reads what the first screen shows, so that the splash screen gives way to finished cards. */
async function restoreStoredData(runtime: Runtime): Promise<void> {
  await Promise.all([hydrateAccountStore(), hydratePicksStore()]);
  const firstFollows = useAccountStore.getState().follows.slice(0, INITIAL_CARD_COUNT);
  await Promise.all(firstFollows.map(({ teamId }) => restoreTeamSchedule(runtime, teamId)));
}

function AppContent() {
  const runtime = useRuntime();
  const units = useDeviceUnits();
  const { showBoundary } = useErrorBoundary();
  const [areFontsLoaded, fontError] = useFonts({
    BebasNeue_400Regular,
    Oxanium_700Bold,
    Montserrat_900Black_Italic,
    ...Ionicons.font,
  });
  const [isHydrated, setIsHydrated] = useState(false);
  const [isNavigationReady, setIsNavigationReady] = useState(false);

  useEffect(() => {
    updateDeviceTime(runtime.clock);
    restoreStoredData(runtime).then(() => setIsHydrated(true), showBoundary);
  }, [runtime, showBoundary]);

  if (!isHydrated || (!areFontsLoaded && !fontError)) return null;
  const handleReady = () => {
    SplashScreen.hide();
    setIsNavigationReady(true);
  };
  return (
    <UnitsContext value={units}>
      <RootNavigator onReady={handleReady} />
      {isNavigationReady && (
        <Deferred>
          <BackgroundTasks />
        </Deferred>
      )}
      <ToastHost />
    </UnitsContext>
  );
}

export function App({ services }: { services: AppServices }) {
  const [runtime] = useState(() => createRuntime(services));
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="light" />
        <RuntimeContext value={runtime}>
          <QueryClientProvider client={runtime.queryClient}>
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <AppContent />
            </ErrorBoundary>
          </QueryClientProvider>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
