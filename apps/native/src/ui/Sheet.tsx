import { applyAlpha, colors, layout, spacing } from '@cutline/design-tokens';
import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton } from './Button';
import { Row, sharedStyles } from './layout';
import { Text } from './Text';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

export function Sheet({ title, onClose, children }: SheetProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <View style={styles.backdrop}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={sharedStyles.flexible} />
        <View style={[styles.sheet, { paddingBottom: bottom + spacing.md }]}>
          <Row>
            <Text role="heading" variant="title" style={sharedStyles.flexible}>
              {title}
            </Text>
            <IconButton label="Close" icon="close" onPress={onClose} />
          </Row>
          <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
        </View>
      </View>
    </Modal>
  );
}

interface ConfirmSheetProps extends Omit<SheetProps, 'children'> {
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
}: ConfirmSheetProps) {
  const confirm = () => {
    onClose();
    onConfirm();
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <Text>{message}</Text>
      <Button variant="danger" label={confirmLabel} onPress={confirm} />
      <Button variant="text" label="Cancel" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: applyAlpha(colors.background, 0.8) },
  sheet: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: layout.maxContentWidth,
    maxHeight: '85%',
    gap: spacing.xs,
    padding: spacing.md,
    backgroundColor: colors.panelRaised,
    borderTopWidth: 1,
    borderColor: colors.accent,
  },
  content: { gap: spacing.sm },
});
