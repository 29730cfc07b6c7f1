import { colors, spacing } from '@cutline/design-tokens';
import { StyleSheet } from 'react-native';
import { openExternalUrl } from '../../lib/handOff';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

const LEGAL_URL = 'https://weatherkit.apple.com/legal-attribution.html';

/** Apple requires its mark and this link on every screen that shows its data. */
export function WeatherAttribution() {
  return (
    <Touchable
      role="link"
      label="Apple Weather data sources"
      onPress={() => openExternalUrl(LEGAL_URL)}
      style={styles.link}
    >
      <Icon name="logo-apple" size={15} color={colors.text} />
      <Text variant="caption" color={colors.text}>
        Weather ·
      </Text>
      <Text variant="caption" color={colors.accent}>
        Data sources
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-start', gap: spacing.xxs },
});
