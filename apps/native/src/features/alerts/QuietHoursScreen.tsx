import { colors } from '@cutline/design-tokens';
import { formatWallTime, quietHoursSchema, type QuietHours } from '@cutline/shared';
import { useState } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { SelectField } from '../../ui/fields/SelectField';
import { SwitchRow } from '../../ui/rows';
import { Screen } from '../../ui/Screen';
import { ScreenScrollView } from '../../ui/scrolling';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/toast';
import { recordQuietHours } from '../account/accountState';
import { useAccountStore } from '../account/accountStore';

const HALF_HOURS = Array.from(
  { length: 48 },
  (_, index) =>
    `${String(Math.floor(index / 2)).padStart(2, '0')}:${index % 2 === 0 ? '00' : '30'}`,
);

function buildTimeOptions(selectedTime: string) {
  return [...new Set([...HALF_HOURS, selectedTime])]
    .sort()
    .map((time) => ({ value: time, label: formatWallTime(time) }));
}

export function QuietHoursScreen({ navigation }: ScreenProps<'QuietHours'>) {
  const saved = useAccountStore((state) => state.quietHours);
  const [changes, setChanges] = useState<Partial<QuietHours>>({});
  const [error, setError] = useState<string>();
  const draft = { ...saved, ...changes };

  function editDraft(change: Partial<QuietHours>): void {
    setChanges({ ...changes, ...change });
    setError(undefined);
  }

  function saveDraft(): void {
    const result = quietHoursSchema.safeParse(draft);
    if (!result.success) return setError(result.error.issues[0]?.message);
    useAccountStore.setState((state) => recordQuietHours(state, result.data, Date.now()));
    showToast({ title: 'Quiet hours saved' });
    navigation.goBack();
  }

  return (
    <Screen title="Quiet hours">
      <ScreenScrollView>
        <Text color={colors.textMuted}>
          Alerts during quiet hours arrive as one summary when they end. Game reminders during them
          are skipped. Times follow your phone’s time zone.
        </Text>
        <SwitchRow
          icon="moon-outline"
          title="Quiet hours"
          value={draft.quietOn}
          onChange={(quietOn) => editDraft({ quietOn })}
        />
        <SelectField
          label="Start"
          options={buildTimeOptions(draft.quietStart)}
          value={draft.quietStart}
          onChange={(quietStart) => editDraft({ quietStart })}
        />
        <SelectField
          label="End"
          options={buildTimeOptions(draft.quietEnd)}
          value={draft.quietEnd}
          error={error}
          onChange={(quietEnd) => editDraft({ quietEnd })}
        />
        <Button label="Save" onPress={saveDraft} />
      </ScreenScrollView>
    </Screen>
  );
}
