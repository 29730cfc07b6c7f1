import { colors, spacing } from '@cutline/design-tokens';
import { useAccountStore } from '@cutline/native/src/features/account/accountStore';
import { Button } from '@cutline/native/src/ui/Button';
import * as Linking from 'expo-linking';
import { StyleSheet, View } from 'react-native';
import { useDevServer } from './devServer';

/** Stands in for the inbox: opens the sign-in link that this device asked for. */
export function EmailLinkShortcut() {
  const pendingEmail = useAccountStore((state) => state.pendingEmail?.toLowerCase());
  const link = useDevServer(
    ({ emailLinks }) => emailLinks?.filter(({ email }) => email === pendingEmail).at(-1)?.link,
  );
  if (!link) return null;
  const appLink = `${Linking.createURL('email-link')}?${link.split('?')[1]}`;
  return (
    <View style={styles.bar}>
      <Button
        label="Dev: open the sign-in link"
        icon="mail-open-outline"
        variant="secondary"
        onPress={() => void Linking.openURL(appLink)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: 96,
    backgroundColor: colors.background,
  },
});
