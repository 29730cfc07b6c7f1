import { colors, spacing } from '@cutline/design-tokens';
import type { Follow } from '@cutline/shared';
import { useCallback, useMemo, useState } from 'react';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';
import { useAppNavigation } from '../../navigation/routes';
import { IconButton } from '../../ui/Button';
import { useProgressiveCount } from '../../ui/Deferred';
import { Screen } from '../../ui/Screen';
import { useScrollProps } from '../../ui/scrolling';
import { SyncBanner } from '../account/SyncBanner';
import { WeatherAttribution } from '../weather/WeatherAttribution';
import { FollowedFreshness } from './FollowedFreshness';
import { FollowEditorRow } from './FollowEditorRow';
import { moveFollow, useFollows } from './follows';
import { NoTeamsState } from './NoTeamsState';
import { SwipeableTeamCard } from './SwipeableTeamCard';

export function MyTeamsScreen() {
  const navigation = useAppNavigation();
  const follows = useFollows();
  const [isEditing, setIsEditing] = useState(false);
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const scrollProps = useScrollProps({ canRefresh: true });
  const renderCard = useCallback<SortableGridRenderItem<Follow>>(
    ({ item }) => <SwipeableTeamCard follow={item} />,
    [],
  );
  const visibleCount = useProgressiveCount(follows.length, 4, 4);
  const visibleFollows = useMemo(() => follows.slice(0, visibleCount), [follows, visibleCount]);
  const hasTeams = follows.length > 0;

  return (
    <Screen
      isTab
      title="Cutline"
      leading={
        hasTeams && (
          <IconButton
            label={isEditing ? 'Done editing' : 'Edit teams'}
            icon={isEditing ? 'checkmark' : 'create-outline'}
            onPress={() => setIsEditing(!isEditing)}
          />
        )
      }
      trailing={
        hasTeams && (
          <IconButton
            label="Add team"
            icon="add"
            color={colors.accent}
            onPress={() => navigation.navigate('AddTeam')}
          />
        )
      }
    >
      <Animated.ScrollView ref={scrollViewRef} {...scrollProps}>
        <SyncBanner />
        {!hasTeams && (
          <NoTeamsState
            icon="shield-outline"
            title="Follow your first team"
            message="Standings, games, weather and alerts for ECNL, ECNL RL, Pre-ECNL and MLS NEXT. No account needed."
          />
        )}
        {isEditing &&
          follows.map((follow, index) => (
            <FollowEditorRow
              key={follow.teamId}
              follow={follow}
              index={index}
              followCount={follows.length}
            />
          ))}
        {hasTeams && !isEditing && (
          <Sortable.Grid
            customHandle
            columns={1}
            rowGap={spacing.sm}
            overDrag="vertical"
            activeItemScale={1.02}
            // Otherwise a card that grows with its forecast stays covered until the next one slides away.
            itemsLayoutTransitionMode="reorder"
            data={visibleFollows}
            keyExtractor={(follow) => follow.teamId}
            renderItem={renderCard}
            scrollableRef={scrollViewRef}
            onDragEnd={({ fromIndex, toIndex }) => moveFollow(fromIndex, toIndex)}
          />
        )}
        {visibleCount >= follows.length && <FollowedFreshness />}
        {hasTeams && !isEditing && <WeatherAttribution />}
      </Animated.ScrollView>
    </Screen>
  );
}
