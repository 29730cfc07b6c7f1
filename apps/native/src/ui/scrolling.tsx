import { colors, layout, spacing } from '@cutline/design-tokens';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import {
  FlatList,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
  type FlatListProps,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRefresh } from '../lib/cache/useRefresh';
import { useProgressiveCount } from './Deferred';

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
    contentContainerStyle: { padding: layout.gutter, paddingBottom },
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
  const scrollProps = useScrollProps({ canRefresh });
  return (
    <ScrollView
      {...scrollProps}
      contentContainerStyle={[scrollProps.contentContainerStyle, styles.spaced]}
      {...props}
    />
  );
}

/** With `gap` instead, FlatList renders every item whenever its window ends between two cells. */
function ItemSeparator() {
  return <View style={styles.separator} />;
}

interface ScreenListProps<Item> extends FlatListProps<Item>, RefreshOption {
  data: readonly Item[];
}

export function ScreenList<Item>({
  canRefresh,
  data,
  initialNumToRender = 4,
  ListFooterComponent,
  ...props
}: ScreenListProps<Item>) {
  // FlatList starts on its next batches before the first one is painted, unless it has no more data.
  const isFirstPass = useProgressiveCount(1, 0) === 0;
  return (
    <FlatList
      data={isFirstPass ? data.slice(0, initialNumToRender) : data}
      ListFooterComponent={isFirstPass ? null : ListFooterComponent}
      ItemSeparatorComponent={ItemSeparator}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponentStyle={styles.footer}
      initialNumToRender={initialNumToRender}
      maxToRenderPerBatch={4}
      windowSize={3}
      {...useScrollProps({ canRefresh })}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  spaced: { gap: spacing.sm },
  separator: { height: spacing.sm },
  header: { marginBottom: spacing.sm },
  footer: { marginTop: spacing.sm },
});
