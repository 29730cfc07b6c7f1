import { colors, spacing } from '@cutline/design-tokens';
import { formatCount, formatTimestamp, type ShareLink } from '@cutline/shared';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { shareText } from '../../lib/handOff';
import { useDeviceTime } from '../../lib/time';
import { Button, IconButton } from '../../ui/Button';
import { Column, Panel, Row } from '../../ui/layout';
import { ConfirmSheet, Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

export function ShareLinkCard({ link, onRevoke }: { link: ShareLink; onRevoke: () => void }) {
  const { now, zone } = useDeviceTime();
  const [openSheet, setOpenSheet] = useState<'qr' | 'revoke'>();
  const closeSheet = () => setOpenSheet(undefined);
  return (
    <Panel>
      <Column>
        <Text variant="strong">
          {formatCount(link.teamIds.length, 'team')} · {formatTimestamp(link.createdAt, now, zone)}
        </Text>
        <Text selectable variant="caption">
          {link.url}
        </Text>
      </Column>
      <Row canWrap>
        <Button
          isFlexible
          variant="secondary"
          icon="share-outline"
          label="Share"
          onPress={() => void shareText(link.url)}
        />
        <Button
          isFlexible
          variant="secondary"
          icon="qr-code-outline"
          label="QR code"
          onPress={() => setOpenSheet('qr')}
        />
        <IconButton
          label={`Revoke link ${link.code}`}
          icon="trash-outline"
          color={colors.negative}
          onPress={() => setOpenSheet('revoke')}
        />
      </Row>
      {openSheet === 'qr' && (
        <Sheet title="Scan to follow" onClose={closeSheet}>
          <View accessible role="img" aria-label={`QR code for ${link.url}`} style={styles.qrCode}>
            <QRCode
              value={link.url}
              size={220}
              color={colors.background}
              backgroundColor={colors.qrBackground}
            />
          </View>
          <Text variant="caption" isCentered>
            Point another phone’s camera at the code.
          </Text>
        </Sheet>
      )}
      {openSheet === 'revoke' && (
        <ConfirmSheet
          title="Revoke this link?"
          message="It stops working for everyone. Families who already used it keep their teams."
          confirmLabel="Revoke"
          onConfirm={onRevoke}
          onClose={closeSheet}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  qrCode: { alignSelf: 'center', padding: spacing.xl, backgroundColor: colors.qrBackground },
});
