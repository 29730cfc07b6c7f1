import { colors } from '@cutline/design-tokens';
import {
  formatTeamTitle,
  ALERT_SETTINGS,
  formatDuration,
  formatTime,
  isInQuietHours,
  MINUTE_MS,
  REMINDER_MINUTES,
  type AlertSetting,
  type Follow,
  type FollowSettings,
  type Game,
} from '@cutline/shared';
import { useDeviceTime } from '../../lib/time';
import type { ScreenProps } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import type { IconName } from '../../ui/Icon';
import { Panel } from '../../ui/layout';
import { SwitchRow } from '../../ui/rows';
import { Screen } from '../../ui/Screen';
import { ScreenScrollView } from '../../ui/scrolling';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { useAccountStore } from '../account/accountStore';
import { useIsSignedIn } from '../account/session';
import { SyncBanner } from '../account/SyncBanner';
import { followTeams, updateFollow, useFollow } from '../teams/follows';
import { useTeamSchedule } from '../teams/teamSchedule';
import { DeliveryBanner } from './DeliveryBanner';
import { usePermissionStatus } from './deviceRegistration';
import { QuietHoursRow } from './QuietHoursRow';

const ALERT_DESCRIPTIONS: Record<AlertSetting, { icon: IconName; title: string; detail: string }> =
  {
    alertScore: {
      icon: 'football-outline',
      title: 'Score posted',
      detail: 'When the final score is in',
    },
    alertChange: {
      icon: 'swap-horizontal',
      title: 'Time or field change',
      detail: 'Also when a game is called off',
    },
    alertSchedule: {
      icon: 'trophy-outline',
      title: 'Tournament schedule',
      detail: 'When it’s posted',
    },
    alertReminder: {
      icon: 'alarm-outline',
      title: 'Game-day reminder',
      detail: 'With the time and field',
    },
  };
const ALL_ALERTS_ON = {
  alertScore: true,
  alertChange: true,
  alertSchedule: true,
  alertReminder: true,
};
const LEAD_TIMES = REMINDER_MINUTES.map((minutes) => ({
  value: minutes,
  label: formatDuration(minutes),
}));

function QuietReminderWarning({ follow, games }: { follow: Follow; games: readonly Game[] }) {
  const { now, zone } = useDeviceTime();
  const quietHours = useAccountStore((state) => state.quietHours);
  const nextKickoff = games.find(
    ({ status, kickoffUtc }) =>
      status === 'SCHEDULED' && kickoffUtc && Date.parse(kickoffUtc) > now,
  )?.kickoffUtc;
  const reminderAt = nextKickoff
    ? Date.parse(nextKickoff) - follow.reminderMinutes * MINUTE_MS
    : null;
  if (reminderAt === null || !isInQuietHours(quietHours, reminderAt, zone)) return null;
  return (
    <Banner
      tone="warning"
      icon="moon-outline"
      title="No reminder for the next game"
      message={`It would come at ${formatTime(reminderAt, zone)}, during your quiet hours.`}
    />
  );
}

export function TeamAlertsScreen({ navigation, route }: ScreenProps<'TeamAlerts'>) {
  const { teamId } = route.params;
  const schedule = useTeamSchedule(teamId).data;
  const follow = useFollow(teamId);
  const isSignedIn = useIsSignedIn();
  const permission = usePermissionStatus();

  function turnOnAlerts(settings: Partial<FollowSettings>): void {
    if (!followTeams([teamId])) return;
    if (isSignedIn) return updateFollow(teamId, settings);
    useAccountStore.setState({ requestedAlerts: { teamId, settings } });
    navigation.navigate('SignIn');
  }

  const notes = [
    !follow && 'Turning on an alert follows this team.',
    !isSignedIn && 'Alerts need a free account.',
    permission === 'undetermined' &&
      'Your phone will ask to allow notifications. We only send the ones you choose here.',
  ].filter(Boolean);

  return (
    <Screen
      title="Team alerts"
      subtitle={schedule?.overview ? formatTeamTitle(schedule.overview) : undefined}
    >
      <ScreenScrollView>
        <SyncBanner />
        <DeliveryBanner />
        {notes.length > 0 && <Text color={colors.textMuted}>{notes.join(' ')}</Text>}
        {ALERT_SETTINGS.map((setting) => (
          <SwitchRow
            key={setting}
            {...ALERT_DESCRIPTIONS[setting]}
            value={follow?.[setting] ?? false}
            onChange={(isOn) =>
              isOn ? turnOnAlerts({ [setting]: true }) : updateFollow(teamId, { [setting]: false })
            }
          />
        ))}
        {follow && (
          <Panel gap="xs">
            <Text variant="label">Remind me before kickoff</Text>
            <SegmentedControl
              role="radio"
              label="Reminder lead time"
              options={LEAD_TIMES}
              value={follow.reminderMinutes}
              onChange={(reminderMinutes) => updateFollow(teamId, { reminderMinutes })}
            />
            {follow.alertReminder && (
              <QuietReminderWarning follow={follow} games={schedule?.games ?? []} />
            )}
          </Panel>
        )}
        {!ALERT_SETTINGS.every((setting) => follow?.[setting]) && (
          <Button
            icon="notifications"
            label="Turn on all alerts"
            onPress={() => turnOnAlerts(ALL_ALERTS_ON)}
          />
        )}
        <QuietHoursRow />
      </ScreenScrollView>
    </Screen>
  );
}
