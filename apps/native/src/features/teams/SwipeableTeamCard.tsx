import { colors, spacing } from '@cutline/design-tokens';
import { formatTeamTitle, type Follow } from '@cutline/shared';
import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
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

interface SwipeableTeamCardProps {
  follow: Follow;
  onLongPress: () => void;
}

export const SwipeableTeamCard = memo(function SwipeableTeamCard({
  follow,
  onLongPress,
}: SwipeableTeamCardProps) {
  const navigation = useAppNavigation();
  const { data: schedule, isError } = useTeamSchedule(follow.teamId);
  const isSwiping = useRef(false);
  // A swipe must not also count as a press.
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
      <TeamCard
        follow={follow}
        schedule={schedule}
        hasFailed={isError}
        onPress={openTeam}
        onLongPress={() => !isSwiping.current && onLongPress()}
      />
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  container: { backgroundColor: colors.negativeSurface },
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
});
