import { layout, spacing } from '@cutline/design-tokens';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { Banner, type BannerProps } from './Banner';

function renderToast({
  props: { action, ...content },
  isVisible,
  hide,
}: ToastConfigParams<BannerProps>) {
  // The library only moves a hidden toast off screen, where a screen reader would still find it.
  if (!isVisible) return null;
  const runAction = () => {
    hide();
    action?.onPress();
  };
  return (
    <View style={styles.toast}>
      <Banner {...content} isAlert action={action && { label: action.label, onPress: runAction }} />
    </View>
  );
}

const TOAST_CONFIG = { banner: renderToast };

export function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      type="banner"
      position="bottom"
      bottomOffset={bottom + layout.tabBarHeight + spacing.xl}
    />
  );
}

const styles = StyleSheet.create({
  toast: { width: '100%', maxWidth: layout.maxContentWidth, paddingHorizontal: layout.gutter },
});
