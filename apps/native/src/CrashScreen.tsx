import { colors } from '@cutline/design-tokens';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { ScrollView, StyleSheet } from 'react-native';
import { navigationRef } from './navigation/routes';
import { EmptyState } from './ui/states';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  useEffect(() => SplashScreen.hide(), []);
  const returnHome = () => {
    if (navigationRef.isReady()) navigationRef.resetRoot({ index: 0, routes: [{ name: 'Tabs' }] });
    resetErrorBoundary();
  };
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState
        icon="warning-outline"
        title="Something went wrong"
        message="Cutline couldn’t show this screen. Your teams and picks are safe."
        action={{ label: 'Back to My Teams', onPress: returnHome }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center' },
});
