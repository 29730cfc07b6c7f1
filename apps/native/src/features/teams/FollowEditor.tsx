import { layout, spacing } from '@cutline/design-tokens';
import type { Follow } from '@cutline/shared';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { useScrollProps } from '../../ui/scrolling';
import { FollowEditorRow } from './FollowEditorRow';
import { moveFollow } from './follows';

export function FollowEditor({ follows }: { follows: Follow[] }) {
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const scrollProps = useScrollProps({ canRefresh: false });
  return (
    <Animated.ScrollView ref={scrollViewRef} {...scrollProps}>
      <Sortable.Grid
        customHandle
        columns={1}
        rowGap={spacing.sm}
        overDrag="vertical"
        activeItemScale={1.02}
        dragActivationDelay={0}
        dragActivationFailOffset={layout.touchTarget}
        data={follows}
        keyExtractor={(follow) => follow.teamId}
        renderItem={({ item, index }) => (
          <FollowEditorRow follow={item} index={index} followCount={follows.length} />
        )}
        scrollableRef={scrollViewRef}
        onDragEnd={({ fromIndex, toIndex }) => moveFollow(fromIndex, toIndex)}
      />
    </Animated.ScrollView>
  );
}
