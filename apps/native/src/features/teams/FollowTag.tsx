import { formatTeamTitle, type Follow } from '@cutline/shared';
import { Tag } from '../../ui/Tag';
import { getFollowColor } from './follows';
import { useTeamSchedule } from './teamSchedule';

/** Says whose game or event it is: the follow's label, or else the team and its age group. */
export function FollowTag({ follow }: { follow: Follow }) {
  const overview = useTeamSchedule(follow.teamId).data?.overview;
  return overview ? (
    <Tag
      isFilled
      label={follow.label ?? formatTeamTitle(overview)}
      color={getFollowColor(follow, overview.team.name)}
    />
  ) : null;
}
