// The device's copy of follows and quiet hours, and the edits that the server has yet to receive.
import {
  accountSchema,
  applyFollowEdits,
  DEFAULT_QUIET_HOURS,
  followEditSchema,
  followSchema,
  followSettingsSchema,
  getFollowSettings,
  quietHoursEditSchema,
  quietHoursSchema,
  type Account,
  type FollowEdit,
  type QuietHours,
} from '@cutline/shared';
import { z } from 'zod';

export const accountStateSchema = z.object({
  /** Null while signed out. It stays set when the session expires, so that unsent edits survive. */
  user: accountSchema.shape.user.pick({ id: true, email: true, provider: true }).nullable(),
  follows: z.array(followSchema),
  quietHours: quietHoursSchema,
  pendingEdits: z.array(followEditSchema),
  pendingQuietHours: quietHoursEditSchema.nullable(),
  latestEditAt: z.number(),
  /** The push token that this device has attached to the account. */
  deviceToken: z.string().nullable(),
  /** The address that a sign-in link was last sent to. */
  pendingEmail: z.string().nullable(),
  /** Alerts that the user turned on while signed out. They take effect at sign-in. */
  requestedAlerts: z
    .object({ teamId: z.string(), settings: followSettingsSchema.partial() })
    .nullable(),
});
export type AccountState = z.infer<typeof accountStateSchema>;

export const SIGNED_OUT_STATE: AccountState = {
  user: null,
  follows: [],
  quietHours: DEFAULT_QUIET_HOURS,
  pendingEdits: [],
  pendingQuietHours: null,
  latestEditAt: 0,
  deviceToken: null,
  pendingEmail: null,
  requestedAlerts: null,
};

type WithoutTimestamp<Edit> = Edit extends FollowEdit ? Omit<Edit, 'at'> : never;
export type FollowEditDraft = WithoutTimestamp<FollowEdit>;

/** An edit is stamped later than every edit that the device has seen, even if its clock is behind. */
function getNextTimestamp(state: AccountState, now: number): number {
  return Math.max(now, state.latestEditAt + 1);
}

function isSupersededBy(earlier: FollowEdit, later: FollowEdit): boolean {
  if (earlier.teamId !== later.teamId) return false;
  if (later.type === 'remove') return true;
  return (
    earlier.type === 'update' &&
    later.type === 'update' &&
    Object.keys(earlier.settings).every((name) => name in later.settings)
  );
}

export function recordFollowEdits(
  initialState: AccountState,
  drafts: readonly FollowEditDraft[],
  now: number,
): AccountState {
  return drafts.reduce((state, draft) => {
    const edit = { ...draft, at: getNextTimestamp(state, now) };
    return {
      ...state,
      follows: applyFollowEdits({ follows: state.follows, removedAt: {} }, [edit]).follows,
      pendingEdits: state.user
        ? [...state.pendingEdits.filter((earlier) => !isSupersededBy(earlier, edit)), edit]
        : [],
      latestEditAt: edit.at,
    };
  }, initialState);
}

export function recordQuietHours(
  state: AccountState,
  quietHours: QuietHours,
  now: number,
): AccountState {
  const at = getNextTimestamp(state, now);
  return { ...state, quietHours, pendingQuietHours: { value: quietHours, at }, latestEditAt: at };
}

/** Queues the local follows for the account. Follows left by another account's expired session are dropped. */
export function attachUser(
  state: AccountState,
  user: NonNullable<AccountState['user']>,
  now: number,
): AccountState {
  if (state.user && state.user.id !== user.id) return { ...SIGNED_OUT_STATE, user };
  const additions = state.follows.map((follow): FollowEdit => ({
    type: 'add',
    teamId: follow.teamId,
    at: follow.addedAt,
    settings: getFollowSettings(follow),
  }));
  const attached = {
    ...state,
    user,
    pendingEdits: state.user ? state.pendingEdits : additions,
    pendingEmail: null,
    requestedAlerts: null,
  };

  const { requestedAlerts } = state;
  const follow = state.follows.find(({ teamId }) => teamId === requestedAlerts?.teamId);
  if (!requestedAlerts || !follow) return attached;
  // Asking for a team's alerts is a fresh follow, which outranks an earlier removal on another device.
  return recordFollowEdits(
    attached,
    [
      { type: 'add', teamId: follow.teamId, settings: getFollowSettings(follow) },
      { type: 'update', ...requestedAlerts },
    ],
    now,
  );
}

/** Adopts the server's state, and replays on top of it the edits made since `sent` left. */
export function adoptAccount(
  state: AccountState,
  account: Account,
  sent: Partial<Pick<AccountState, 'pendingEdits' | 'pendingQuietHours'>>,
): AccountState {
  if (state.user?.id !== account.user.id) return state;
  const pendingEdits = state.pendingEdits.filter((edit) => !sent.pendingEdits?.includes(edit));
  const pendingQuietHours =
    state.pendingQuietHours === sent.pendingQuietHours ? null : state.pendingQuietHours;
  const { quietOn, quietStart, quietEnd } = account.user;
  return {
    ...state,
    follows: applyFollowEdits({ follows: account.follows, removedAt: {} }, pendingEdits).follows,
    quietHours: pendingQuietHours?.value ?? { quietOn, quietStart, quietEnd },
    pendingEdits,
    pendingQuietHours,
    latestEditAt: Math.max(state.latestEditAt, account.latestEditAt),
  };
}
