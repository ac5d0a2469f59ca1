import { t } from 'i18next';
import { Linking } from 'react-native';

import { logError } from '@/lib/logging';
import { showToast } from '@/lib/overlays/toast';
import { isMailUrl, isWebUrl, parseMailAddress } from '@domain/externalUrl';

/** Opens an `https:`, `http:` or `mailto:` URL outside the app. It never rejects: a failure shows a toast. */
export async function openExternalUrl(url: string): Promise<void> {
  if (!isWebUrl(url) && !isMailUrl(url)) {
    showToast(t('moderation.externalUrl.failed'), 'error');
    return;
  }
  try {
    // Android matches schemes case-sensitively.
    await Linking.openURL(url.replace(/^\w+/, (scheme) => scheme.toLowerCase()));
  } catch (error) {
    logError('Opening an external URL', error);
    const address = parseMailAddress(url);
    showToast(
      address === null
        ? t('moderation.externalUrl.failed')
        : t('moderation.externalUrl.noMailApp', { address }),
      'error',
    );
  }
}
