import { palette } from '@cutline/design-tokens';
import { getFollowSettings, LIMITS, type Follow, type FollowSettings } from '@cutline/shared';
import { useShallow } from 'zustand/react/shallow';
import { getTeamColor } from '../../ui/TeamBadge';
import { showErrorToast, showToast } from '../../ui/toast';
import { recordFollowEdits, type FollowEditDraft } from '../account/accountState';
import { useAccountStore } from '../account/accountStore';

function editFollows(drafts: readonly FollowEditDraft[]): void {
  useAccountStore.setState((state) => recordFollowEdits(state, drafts, Date.now()));
}

export function useFollows(): Follow[] {
  return useAccountStore((state) => state.follows);
}

export function useFollowedTeamIds(): string[] {
  return useAccountStore(useShallow((state) => state.follows.map((follow) => follow.teamId)));
}

export function useFollow(teamId: string | null): Follow | undefined {
  return useAccountStore((state) => state.follows.find((follow) => follow.teamId === teamId));
}

/** Leaves teams that are already followed unchanged. Returns false, with a toast, at the follow limit. */
export function followTeams(
  teamIds: readonly string[],
  settings: Partial<FollowSettings> = {},
): boolean {
  const { follows } = useAccountStore.getState();
  const newTeamIds = teamIds.filter(
    (teamId) => !follows.some((follow) => follow.teamId === teamId),
  );
  if (newTeamIds.length > 0 && follows.length + newTeamIds.length > LIMITS.followsPerAccount) {
    showErrorToast(
      `You can follow up to ${LIMITS.followsPerAccount} teams`,
      'Unfollow one to make room.',
    );
    return false;
  }
  const nextSortOrder = (follows.at(-1)?.sortOrder ?? -1) + 1;
  editFollows(
    newTeamIds.map((teamId, index) => ({
      type: 'add',
      teamId,
      settings: { sortOrder: nextSortOrder + index, ...settings },
    })),
  );
  return true;
}

export function unfollowTeam(follow: Follow, teamName: string): void {
  editFollows([{ type: 'remove', teamId: follow.teamId }]);
  showToast({
    title: `Unfollowed ${teamName}`,
    action: {
      label: 'Undo',
      onPress: () => followTeams([follow.teamId], getFollowSettings(follow)),
    },
  });
}

/** Moves a follow's label, position and alerts to next season's team. */
export function replaceFollow(follow: Follow, teamId: string): void {
  editFollows([
    { type: 'remove', teamId: follow.teamId },
    { type: 'add', teamId, settings: getFollowSettings(follow) },
  ]);
}

export function updateFollow(teamId: string, settings: Partial<FollowSettings>): void {
  editFollows([{ type: 'update', teamId, settings }]);
}

export function moveFollow(fromIndex: number, toIndex: number): void {
  const follows = [...useAccountStore.getState().follows];
  follows.splice(toIndex, 0, ...follows.splice(fromIndex, 1));
  editFollows(
    follows.flatMap(({ teamId, sortOrder }, index) =>
      sortOrder === index ? [] : { type: 'update', teamId, settings: { sortOrder: index } },
    ),
  );
}

export function getFollowColor(follow: Follow | undefined, teamName: string): string {
  return follow?.color ? palette[follow.color] : getTeamColor(teamName);
}
