// Passes text and links to other apps.
import * as Clipboard from 'expo-clipboard';
import { Linking, Share } from 'react-native';
import { showErrorToast, showToast } from '../ui/toast';

export async function copyText(text: string): Promise<void> {
  if (await Clipboard.setStringAsync(text)) showToast({ title: 'Copied' });
  else showErrorToast('Couldn’t copy');
}

/** Opens the system share sheet, or copies `message` where there is none. */
export async function shareText(message: string): Promise<void> {
  try {
    await Share.share({ message });
  } catch (error) {
    const wasDismissed = error instanceof Error && error.name === 'AbortError';
    if (!wasDismissed) await copyText(message);
  }
}

export function openExternalUrl(url: string): void {
  Linking.openURL(url).catch(() =>
    showErrorToast('Couldn’t open that', 'No app on this phone can open the link.'),
  );
}
