import { colors } from '@cutline/design-tokens';
import { Platform } from 'react-native';
import { copyText, openExternalUrl } from '../../lib/handOff';
import type { AppSettings } from '../../lib/services';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

export function buildTeamCalendarUrl({ apiUrl }: AppSettings, teamId: string): string {
  return `${apiUrl}/calendar/teams/${teamId}.ics`;
}

export function SubscribeSheet({ url, onClose }: { url: string; onClose: () => void }) {
  const webcalUrl = url.replace(/^https?:/, 'webcal:');
  // A toast cannot show above a modal, so the sheet closes first.
  const closeAndRun = (action: () => unknown) => () => {
    onClose();
    action();
  };
  return (
    <Sheet title="Add to calendar" onClose={onClose}>
      <Text color={colors.textMuted}>
        Games move in your calendar when the league moves them. Calendars can take hours to catch
        up, so rely on alerts for late changes.
      </Text>
      {Platform.OS !== 'android' && (
        <Button
          variant="secondary"
          icon="logo-apple"
          label="Apple Calendar"
          onPress={closeAndRun(() => openExternalUrl(webcalUrl))}
        />
      )}
      <Button
        variant="secondary"
        icon="logo-google"
        label="Google Calendar"
        onPress={closeAndRun(() =>
          openExternalUrl(
            `https://calendar.google.com/calendar/render?cid=${encodeURIComponent(webcalUrl)}`,
          ),
        )}
      />
      <Button
        variant="secondary"
        icon="copy-outline"
        label="Copy address"
        onPress={closeAndRun(() => copyText(url))}
      />
    </Sheet>
  );
}
