import { describeConference, shortenTeamName, type TeamOverview } from '@cutline/shared';
import { xor } from 'es-toolkit/array';
import { CheckRow } from '../../ui/rows';
import { TeamBadge } from '../../ui/TeamBadge';

interface TeamChecklistProps {
  teams: readonly TeamOverview[];
  selectedIds: readonly string[];
  /** Shown as checked, and cannot be changed. */
  followedIds?: readonly string[];
  onChange: (selectedIds: string[]) => void;
}

export function TeamChecklist({
  teams,
  selectedIds,
  followedIds = [],
  onChange,
}: TeamChecklistProps) {
  return teams.map(({ team, conference }) => {
    const isFollowed = followedIds.includes(team.id);
    return (
      <CheckRow
        key={team.id}
        title={shortenTeamName(team.name)}
        detail={`${describeConference(conference)}${isFollowed ? ' · Following' : ''}`}
        leading={<TeamBadge name={team.name} crestUrl={team.crestUrl} size={36} />}
        isChecked={isFollowed || selectedIds.includes(team.id)}
        isDisabled={isFollowed}
        onPress={() => onChange(xor(selectedIds, [team.id]))}
      />
    );
  });
}
