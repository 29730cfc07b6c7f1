import { colors, layout, spacing } from '@cutline/design-tokens';
import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useConnection } from '../lib/api/connection';
import { useRefresh } from '../lib/cache/useRefresh';
import { useStorageNotice } from '../lib/storage/durableStore';
import { Banner } from './Banner';
import { IconButton } from './Button';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

const BACKGROUND_COLORS = [colors.backgroundTint, colors.background] as const;

function OfflineBanner() {
  const { refresh, isRefreshing } = useRefresh();
  return (
    <View style={styles.banner}>
      <Banner
        isAlert
        tone="warning"
        icon="cloud-offline-outline"
        title="Offline · showing saved data"
        action={{ label: isRefreshing ? 'Trying…' : 'Retry', onPress: refresh }}
      />
    </View>
  );
}

function StorageBanner({ message }: { message: string }) {
  const dismiss = () => useStorageNotice.setState({ message: null });
  return (
    <View style={styles.banner}>
      <Banner
        isAlert
        tone="error"
        icon="save-outline"
        title="Storage problem"
        message={message}
        action={{ label: 'OK', onPress: dismiss }}
      />
    </View>
  );
}

interface ScreenProps extends ScreenHeaderProps {
  /** A tab has no Back button. */
  isTab?: boolean;
  children: ReactNode;
}

export function Screen({ isTab, leading, children, ...header }: ScreenProps) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isOffline = useConnection((state) => state.isOffline);
  const storageMessage = useStorageNotice((state) => state.message);

  return (
    <View
      testID="screen"
      style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <LinearGradient colors={BACKGROUND_COLORS} style={styles.tint} />
      {/* Android draws edge to edge and no longer resizes for the keyboard, so both platforms pad. */}
      <KeyboardAvoidingView behavior="padding" style={[styles.content, { paddingTop: insets.top }]}>
        <ScreenHeader
          {...header}
          leading={
            isTab ? (
              leading
            ) : (
              <IconButton label="Back" icon="chevron-back" onPress={() => navigation.goBack()} />
            )
          }
        />
        {isOffline && <OfflineBanner />}
        {storageMessage !== null && <StorageBanner message={storageMessage} />}
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

/** Holds controls that stay in view above a screen's scrolling content. */
export function Toolbar({ children }: { children: ReactNode }) {
  return <View style={styles.toolbar}>{children}</View>;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  tint: { position: 'absolute', top: 0, left: 0, right: 0, height: 260 },
  content: {
    flex: 1,
    width: '100%',
    maxWidth: layout.maxContentWidth,
    alignSelf: 'center',
    // Stops the navigator's pointerEvents from being inherited, which restyles every view on a switch.
    pointerEvents: 'auto',
  },
  banner: { paddingHorizontal: layout.gutter, paddingTop: spacing.xs },
  toolbar: {
    gap: spacing.xs,
    paddingHorizontal: layout.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xxs,
  },
});
