// Decides, with no I/O, what one user's pending alerts become at one moment.
import {
  DAY_MS,
  getGameDate,
  getQuietHoursEnd,
  hasResult,
  isInQuietHours,
  formatTeamTitle,
  toCalendarDate,
  toIsoInstant,
  type Follow,
  type PushContent,
  type RecentAlert,
} from '@cutline/shared';
import { partition, sortBy, uniqBy } from 'es-toolkit';
import type { TeamSchedule } from '../league/teamSchedule';
import type { Device, UserDocument } from '../store/accountDocuments';
import type { Alert, Outbox, OutboxItem } from '../store/alertDocuments';
import { computeDigest } from '../store/digest';
import { SETTING_BY_KIND } from './fanOut';
import type { PushMessage } from './pushSender';
import { isAlertableChange } from './triggers';
import { composePush, composeSummary } from './wording';

/** After this long a push is no longer attempted. The alert stays in the recent list. */
const PUSH_LIFETIME_MS = 3 * DAY_MS;

export interface DeliveryInput {
  outbox: Outbox;
  user: UserDocument;
  devices: readonly Device[];
  follows: readonly Follow[];
  schedules: ReadonlyMap<string, TeamSchedule>;
  now: number;
}

export interface PlannedPush {
  message: PushMessage;
  itemIds: string[];
}

export interface DeliveryPlan {
  outbox: Outbox;
  pushes: PlannedPush[];
  /** The end of quiet hours when the pending items are being held, otherwise null. */
  heldUntil: number | null;
}

interface ComposedItem {
  item: OutboxItem;
  content: PushContent;
}

/** Combines unsent changes to one game into one, from the first old value to the last new value. */
function combineChanges(items: readonly OutboxItem[]): OutboxItem[] {
  const isUnsentChangeTo = (gameId: string, { alert, deliveredTo }: OutboxItem) =>
    alert.kind === 'CHANGE' && alert.game.id === gameId && deliveredTo.length === 0;

  return items.flatMap((item) => {
    const { alert } = item;
    if (alert.kind !== 'CHANGE' || item.deliveredTo.length > 0) return item;
    const changes = items.filter((other) => isUnsentChangeTo(alert.game.id, other));
    const [first] = changes;
    if (item !== changes.at(-1) || first?.alert.kind !== 'CHANGE') return [];
    const { before } = first.alert;
    return isAlertableChange(before, alert.game)
      ? { ...item, isHeld: first.isHeld, alert: { ...alert, before } }
      : [];
  });
}

/** Updates `alert` from the stored game, or returns null when it is no longer true or useful. */
function refreshAlert(alert: Alert, schedule: TeamSchedule, now: number): Alert | null {
  if (alert.kind === 'SCHEDULE') return alert;
  const game = schedule.games.find(({ id }) => id === alert.game.id);
  if (!game) return null;
  switch (alert.kind) {
    case 'SCORE':
      return hasResult(game) ? { ...alert, game } : alert;
    case 'CHANGE':
      // A newer change has its own alert, which continues from `alert.game`.
      return hasResult(game) ? null : alert;
    case 'REMINDER': {
      const isUnchanged = game.status === 'SCHEDULED' && game.kickoffUtc === alert.game.kickoffUtc;
      return isUnchanged && Date.parse(game.kickoffUtc ?? '') > now ? { ...alert, game } : null;
    }
  }
}

function composeItem(
  item: OutboxItem,
  { user, follows, schedules, now }: DeliveryInput,
  today: string,
): ComposedItem | null {
  const follow = follows.find(
    (candidate) =>
      item.teamIds.includes(candidate.teamId) && candidate[SETTING_BY_KIND[item.alert.kind]],
  );
  const schedule = follow && schedules.get(follow.teamId);
  const alert = schedule && refreshAlert(item.alert, schedule, now);
  if (!alert) return null;

  const teamName = formatTeamTitle(schedule.overview);
  const teamTitle = follow.label ? `${follow.label} (${teamName})` : teamName;
  return {
    item: { ...item, alert },
    content: composePush(alert, { teamId: follow.teamId, teamTitle, zone: user.timeZone, today }),
  };
}

function getSummaryPriority({ alert }: OutboxItem, zone: string, today: string): number {
  if (alert.kind !== 'CHANGE') return 2;
  return [alert.before, alert.game].some((game) => getGameDate(game, zone) === today) ? 0 : 1;
}

function planDevicePushes(
  device: Device,
  composed: readonly ComposedItem[],
  { user, now }: DeliveryInput,
  today: string,
): PlannedPush[] {
  const tokenDigest = computeDigest(device.token);
  const [held, fresh] = partition(
    composed.filter(({ item }) => !item.deliveredTo.includes(tokenDigest)),
    ({ item }) => item.isHeld,
  );
  const defaultExpiry = now + PUSH_LIFETIME_MS;

  const pushes = fresh.map(({ item: { id, alert }, content }) => {
    const expiresAt =
      alert.kind === 'REMINDER' ? Date.parse(alert.game.kickoffUtc ?? '') : defaultExpiry;
    return {
      itemIds: [id],
      message: { ...content, device, collapseId: computeDigest(id), expiresAt },
    };
  });
  if (held.length === 0) return pushes;

  const itemIds = held.map(({ item }) => item.id);
  const ordered = sortBy(held, [({ item }) => getSummaryPriority(item, user.timeZone, today)]);
  const summary = composeSummary(ordered.map(({ content }) => content));
  return [
    {
      itemIds,
      message: {
        ...summary,
        device,
        collapseId: computeDigest(`summary_${itemIds[0]}`),
        expiresAt: defaultExpiry,
      },
    },
    ...pushes,
  ];
}

export function planDelivery(input: DeliveryInput): DeliveryPlan {
  const { outbox, user, devices, now } = input;
  const today = toCalendarDate(now, user.timeZone);
  const isQuiet = isInQuietHours(user, now, user.timeZone);
  const liveItems = outbox.pending.filter(({ queuedAt }) => now - queuedAt < PUSH_LIFETIME_MS);

  const composed = combineChanges(liveItems)
    .filter(({ alert }) => !(isQuiet && alert.kind === 'REMINDER'))
    .flatMap(
      (item) => composeItem({ ...item, isHeld: item.isHeld || isQuiet }, input, today) ?? [],
    );
  const entries = composed.map(({ item, content }): RecentAlert => ({
    ...content,
    id: item.id,
    kind: item.alert.kind,
    at: toIsoInstant(item.queuedAt),
  }));
  // An item that was combined, undone or dropped before it was sent leaves the recent list too.
  const settledEntries = outbox.recent.filter(
    ({ id }) => !liveItems.some((item) => item.id === id && item.deliveredTo.length === 0),
  );

  return {
    outbox: {
      pending: composed.map(({ item }) => item),
      recent: uniqBy([...entries, ...settledEntries], ({ id }) => id),
    },
    pushes: isQuiet
      ? []
      : devices.flatMap((device) => planDevicePushes(device, composed, input, today)),
    heldUntil: isQuiet ? getQuietHoursEnd(user, now, user.timeZone) : null,
  };
}
