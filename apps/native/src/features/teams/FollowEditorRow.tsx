import { colors, layout } from '@cutline/design-tokens';
import { formatTeamTitle, describeConference, type Follow } from '@cutline/shared';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { useAppNavigation } from '../../navigation/routes';
import { Button, IconButton } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Column, Panel, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { moveFollow, unfollowTeam } from './follows';
import { useTeamSchedule } from './teamSchedule';

/** The buttons do what swipe and drag do, for those who cannot use gestures. */
export function FollowEditorRow({
  follow,
  index,
  followCount,
}: {
  follow: Follow;
  index: number;
  followCount: number;
}) {
  const navigation = useAppNavigation();
  const overview = useTeamSchedule(follow.teamId).data?.overview;
  const title = overview ? formatTeamTitle(overview) : 'this team';
  return (
    <Panel gap="xxs">
      <Row>
        <Column isFlexible gap="xxs">
          <Text variant="teamName" size="xl">
            {title}
          </Text>
          {overview && <Text variant="caption">{describeConference(overview.conference)}</Text>}
        </Column>
        <Sortable.Handle>
          <View testID={`drag-handle-${follow.teamId}`} style={styles.handle}>
            <Icon name="reorder-three" size={28} color={colors.accent} />
          </View>
        </Sortable.Handle>
      </Row>
      <Row gap="none">
        <Column isFlexible>
          <Button
            variant="secondary"
            icon="pricetag-outline"
            label={follow.label ?? 'Label'}
            spokenLabel={[`Label ${title}`, follow.label].filter(Boolean).join(': ')}
            onPress={() => navigation.navigate('TeamLabel', { teamId: follow.teamId })}
          />
        </Column>
        <IconButton
          label={`Move ${title} up`}
          icon="arrow-up"
          isDisabled={index === 0}
          onPress={() => moveFollow(index, index - 1)}
        />
        <IconButton
          label={`Move ${title} down`}
          icon="arrow-down"
          isDisabled={index === followCount - 1}
          onPress={() => moveFollow(index, index + 1)}
        />
        <IconButton
          label={`Unfollow ${title}`}
          icon="trash-outline"
          color={colors.negative}
          onPress={() => unfollowTeam(follow, title)}
        />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: layout.touchTarget,
    height: layout.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
