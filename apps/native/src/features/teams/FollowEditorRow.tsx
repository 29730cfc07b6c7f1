import { colors } from '@cutline/design-tokens';
import { formatTeamTitle, describeConference, type Follow } from '@cutline/shared';
import { useAppNavigation } from '../../navigation/routes';
import { Button, IconButton } from '../../ui/Button';
import { Column, Panel, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { moveFollow, unfollowTeam } from './follows';
import { useTeamSchedule } from './teamSchedule';

/** Offers as buttons what the cards offer as swipe and drag. */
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
      <Text variant="teamName" size="xl">
        {title}
      </Text>
      {overview && <Text variant="caption">{describeConference(overview.conference)}</Text>}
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
