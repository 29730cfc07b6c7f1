import { colors, palette } from '@cutline/design-tokens';
import { formatTeamTitle, collapseWhitespace, FOLLOW_COLORS, LIMITS } from '@cutline/shared';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/fields/TextField';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { ScreenScrollView } from '../../ui/scrolling';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { updateFollow, useFollow } from './follows';
import { useTeamSchedule } from './teamSchedule';

/** Every change is saved as it is made, so leaving the screen loses nothing. */
export function TeamLabelScreen({ navigation, route }: ScreenProps<'TeamLabel'>) {
  const { teamId } = route.params;
  const follow = useFollow(teamId);
  const overview = useTeamSchedule(teamId).data?.overview;
  const [labelText, setLabelText] = useState(follow?.label ?? '');
  const changeLabel = (text: string) => {
    setLabelText(text);
    updateFollow(teamId, { label: collapseWhitespace(text).slice(0, LIMITS.labelLength) || null });
  };

  return (
    <Screen title="Whose team?" subtitle={overview ? formatTeamTitle(overview) : undefined}>
      <ScreenScrollView>
        <Text color={colors.textMuted}>
          A name and color show whose game is whose, on cards and in alerts. They never go into
          share links.
        </Text>
        <TextField
          label="Name"
          placeholder="First name"
          value={labelText}
          onChangeText={changeLabel}
          maxLength={LIMITS.labelLength}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
        />
        <Text variant="label">Color</Text>
        <Row canWrap role="radiogroup" aria-label="Color">
          {FOLLOW_COLORS.map((color) => (
            <Touchable
              key={color}
              role="radio"
              label={color}
              aria-checked={follow?.color === color}
              onPress={() => updateFollow(teamId, { color })}
              style={[styles.swatch, { backgroundColor: palette[color] }]}
            >
              {follow?.color === color && (
                <Icon name="checkmark" size={26} color={colors.textOnAccent} />
              )}
            </Touchable>
          ))}
        </Row>
        <Button label="Done" onPress={() => navigation.goBack()} />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  swatch: { flexBasis: '22%', flexGrow: 1, alignItems: 'center' },
});
