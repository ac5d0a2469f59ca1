import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { t } from 'i18next';
import { Platform, Share } from 'react-native';

import { showToast } from '@/lib/overlays/toast';
import { runSystemPrompt } from '@/lib/systemPrompt';

/** On Android `Share.share` resolves at once, before its chooser has sent the app to the background. */
const ANDROID_CHOOSER_DELAY_MS = 1000;

export async function copyText(text: string): Promise<void> {
  const isCopied = await setStringAsync(text);
  if (!isCopied) throw new Error('The clipboard rejected the write.');
}

/** iOS asks for permission to paste, and returns an empty string when it is denied. */
export function readClipboardText(): Promise<string> {
  return runSystemPrompt(() => getStringAsync());
}

/** Opens the share sheet. A browser copies the link instead, and says so. */
export async function shareLink({ message, url }: { message: string; url: string }): Promise<void> {
  if (Platform.OS === 'web') {
    await copyText(url);
    showToast(t('links.linkCopied'));
    return;
  }
  await runSystemPrompt(async () => {
    // Android ignores `url`, so the link travels in the message.
    await Share.share({ message: `${message}\n${url}` });
    if (Platform.OS === 'android')
      await new Promise((resolve) => setTimeout(resolve, ANDROID_CHOOSER_DELAY_MS));
  });
}
