import { applyAlpha, colors, layout, spacing } from '@cutline/design-tokens';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { CommonActions } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import type { TabParamList } from './routes';

const MAX_WIDTH = 420;
const PRELOAD_INTERVAL_MS = 700;
const FADE_COLORS = [applyAlpha(colors.background, 0), colors.background] as const;

const TABS: Record<keyof TabParamList, { label: string; icon: IconName; selectedIcon: IconName }> =
  {
    MyTeams: { label: 'My Teams', icon: 'shield-outline', selectedIcon: 'shield' },
    Games: { label: 'Games', icon: 'football-outline', selectedIcon: 'football' },
    Events: { label: 'Events', icon: 'trophy-outline', selectedIcon: 'trophy' },
    Settings: { label: 'Settings', icon: 'settings-outline', selectedIcon: 'settings' },
  };

function buildChamferedPath(width: number, height: number): string {
  const { chamfer } = layout;
  return `M${chamfer},1H${width - chamfer}L${width - 1},${chamfer}V${height - chamfer}L${width - chamfer},${height - 1}H${chamfer}L1,${height - chamfer}V${chamfer}z`;
}

/** Renders the other tabs one by one after launch, so that the first tap on each is instant. */
function usePreloadedTabs(navigation: BottomTabBarProps['navigation']): void {
  useEffect(() => {
    const timers = ['Games', 'Events', 'Settings'].map((name, index) =>
      setTimeout(
        () => navigation.dispatch(CommonActions.preload(name)),
        PRELOAD_INTERVAL_MS * (index + 2),
      ),
    );
    return () => timers.forEach(clearTimeout);
  }, [navigation]);
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  usePreloadedTabs(navigation);
  const width = Math.min(useWindowDimensions().width - 2 * layout.gutter, MAX_WIDTH);
  return (
    <>
      <LinearGradient
        colors={FADE_COLORS}
        locations={[0, 0.6]}
        style={[styles.fade, { height: insets.bottom + layout.tabBarHeight + spacing.xl }]}
      />
      <View role="tablist" style={[styles.bar, { width, bottom: insets.bottom + spacing.xs }]}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width={width} height={layout.tabBarHeight}>
            <Path
              d={buildChamferedPath(width, layout.tabBarHeight)}
              fill={colors.background}
              stroke={colors.borderStrong}
            />
          </Svg>
        </View>
        {state.routes.map((route, index) => {
          const { label, icon, selectedIcon } = TABS[route.name as keyof TabParamList];
          const isSelected = index === state.index;
          const color = isSelected ? colors.accent : colors.textMuted;
          return (
            <Touchable
              key={route.key}
              role="tab"
              label={label}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name)}
              style={styles.tab}
            >
              <Icon name={isSelected ? selectedIcon : icon} size={22} color={color} />
              <Text variant="label" color={color} style={styles.label}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    height: layout.tabBarHeight,
    paddingHorizontal: spacing.xxs,
  },
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  tab: { flexGrow: 1, alignItems: 'center', gap: spacing.xxs },
  label: { letterSpacing: 0.3 },
});
