import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import type { BannerProps } from './Banner';

const VISIBLE_MS = 4000;
const VISIBLE_WITH_ACTION_MS = 8000;

export function showToast({
  icon = 'checkmark-circle-outline',
  ...content
}: Omit<BannerProps, 'icon'> & Partial<Pick<BannerProps, 'icon'>>): void {
  AccessibilityInfo.announceForAccessibility(
    [content.title, content.message].filter(Boolean).join('. '),
  );
  Toast.show({
    type: 'banner',
    visibilityTime: content.action ? VISIBLE_WITH_ACTION_MS : VISIBLE_MS,
    props: { icon, ...content },
  });
}

export function showErrorToast(title: string, message?: string): void {
  showToast({ tone: 'error', icon: 'alert-circle-outline', title, message });
}
