import { colors, layout, spacing } from '@cutline/design-tokens';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import {
  FlatList,
  RefreshControl,
  ScrollView,
  type FlatListProps,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRefresh } from '../lib/cache/useRefresh';

interface RefreshOption {
  canRefresh?: boolean;
}

/** Gutters, pull-to-refresh, and room to scroll clear of the floating tab bar and the home indicator. */
export function useScrollProps({ canRefresh }: RefreshOption) {
  const { refresh, isRefreshing } = useRefresh();
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  const paddingBottom =
    useSafeAreaInsets().bottom + spacing.xl + (isInTab ? layout.tabBarHeight : 0);
  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: { padding: layout.gutter, paddingBottom, gap: spacing.sm },
    refreshControl: canRefresh ? (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refresh}
        tintColor={colors.accent}
        colors={[colors.accent]}
        progressBackgroundColor={colors.panelRaised}
      />
    ) : undefined,
  } satisfies ScrollViewProps;
}

export function ScreenScrollView({ canRefresh, ...props }: ScrollViewProps & RefreshOption) {
  return <ScrollView {...useScrollProps({ canRefresh })} {...props} />;
}

export function ScreenList<Item>({ canRefresh, ...props }: FlatListProps<Item> & RefreshOption) {
  return (
    <FlatList
      initialNumToRender={5}
      maxToRenderPerBatch={4}
      windowSize={5}
      {...useScrollProps({ canRefresh })}
      {...props}
    />
  );
}
