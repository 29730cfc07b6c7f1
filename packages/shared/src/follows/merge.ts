import {
  DEFAULT_FOLLOW_SETTINGS,
  followSettingsSchema,
  type Follow,
  type FollowEdit,
  type FollowSettings,
} from '../model/account';
import { compareStrings } from '../text/strings';

const SETTING_NAMES = followSettingsSchema.keyof().options;

export interface FollowState {
  follows: Follow[];
  /** Tombstones: the removal timestamp by team ID. They stop a stale add from restoring a follow. */
  removedAt: Record<string, number>;
}

export function sortFollows(follows: readonly Follow[]): Follow[] {
  return [...follows].sort(
    (first, second) =>
      first.sortOrder - second.sortOrder || compareStrings(first.teamId, second.teamId),
  );
}

export function getFollowSettings(follow: Follow): FollowSettings {
  const { teamId, addedAt, editedAt, ...settings } = follow;
  return settings;
}

/** Last write wins per setting, so concurrent edits to different settings both survive. */
function updateFollow(follow: Follow, settings: Partial<FollowSettings>, at: number): Follow {
  let updated = follow;
  for (const name of SETTING_NAMES) {
    if (settings[name] !== undefined && at >= (follow.editedAt[name] ?? 0)) {
      updated = {
        ...updated,
        [name]: settings[name],
        editedAt: { ...updated.editedAt, [name]: at },
      };
    }
  }
  return updated;
}

/** Applies `edits` in order. It is idempotent, and the device and the server both use it. */
export function applyFollowEdits(state: FollowState, edits: readonly FollowEdit[]): FollowState {
  const follows = new Map(state.follows.map((follow) => [follow.teamId, follow]));
  const removedAt = new Map(Object.entries(state.removedAt));

  for (const edit of edits) {
    const { teamId, at } = edit;
    const follow = follows.get(teamId);
    const lastRemovedAt = removedAt.get(teamId) ?? -1;
    if (edit.type === 'remove') {
      removedAt.set(teamId, Math.max(at, lastRemovedAt));
      if (follow && at >= follow.addedAt) follows.delete(teamId);
    } else if (at <= lastRemovedAt) {
      continue;
    } else if (edit.type === 'update') {
      if (follow) follows.set(teamId, updateFollow(follow, edit.settings, at));
    } else if (follow) {
      follows.set(teamId, { ...follow, addedAt: Math.max(at, follow.addedAt) });
    } else {
      follows.set(teamId, {
        ...DEFAULT_FOLLOW_SETTINGS,
        ...edit.settings,
        teamId,
        addedAt: at,
        editedAt: {},
      });
    }
  }
  return { follows: sortFollows([...follows.values()]), removedAt: Object.fromEntries(removedAt) };
}
