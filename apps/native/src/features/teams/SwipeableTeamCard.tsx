import { colors, layout, spacing } from '@cutline/design-tokens';
import { formatTeamTitle, type Follow } from '@cutline/shared';
import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Sortable from 'react-native-sortables';
import { useAppNavigation } from '../../navigation/routes';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { unfollowTeam } from './follows';
import { TeamCard } from './TeamCard';
import { useTeamSchedule } from './teamSchedule';

const ACTION_WIDTH = 120;

function renderUnfollowAction() {
  return (
    <View aria-hidden style={styles.action}>
      <Icon name="trash-outline" size={24} color={colors.negative} />
      <Text variant="label" color={colors.negative}>
        Unfollow
      </Text>
    </View>
  );
}

export const SwipeableTeamCard = memo(function SwipeableTeamCard({ follow }: { follow: Follow }) {
  const navigation = useAppNavigation();
  const { data: schedule, isError } = useTeamSchedule(follow.teamId);
  const isSwiping = useRef(false);
  // The release that ends a swipe must not also open the team.
  const openTeam = () =>
    !isSwiping.current && navigation.navigate('TeamDetail', { teamId: follow.teamId });

  return (
    <Swipeable
      renderRightActions={renderUnfollowAction}
      rightThreshold={ACTION_WIDTH}
      containerStyle={styles.container}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableClose={() => (isSwiping.current = false)}
      onSwipeableWillOpen={() =>
        unfollowTeam(follow, schedule?.overview ? formatTeamTitle(schedule.overview) : 'the team')
      }
    >
      <TeamCard follow={follow} schedule={schedule} hasFailed={isError} onPress={openTeam} />
      <View aria-hidden style={styles.handleAnchor}>
        <Sortable.Handle>
          <View testID={`drag-handle-${follow.teamId}`} style={styles.handle}>
            <Icon name="reorder-two" size={24} />
          </View>
        </Sortable.Handle>
      </View>
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  container: { backgroundColor: colors.negativeSurface },
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
  handleAnchor: { position: 'absolute', right: 0, bottom: 0 },
  handle: {
    width: layout.touchTarget,
    height: layout.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
