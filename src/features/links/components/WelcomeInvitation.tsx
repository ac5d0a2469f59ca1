import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '@/components/Button';
import { useMutation } from '@/hooks/useMutation';
import { showToast } from '@/lib/overlays/toast';
import { openScreen } from '@/lib/routes/navigation';
import { getServices } from '@/lib/services';
import { useStoredValue } from '@/lib/storage/storedValue';
import { readClipboardText } from '@/platform/sharing';
import { parsePastedInvitation } from '@domain/links/invitation';

import { receiveInvitation } from '../services/receiveInvitation';
import { pendingInvitation } from '../store/pendingInvitation';

/** The App Store passes nothing to a new installation, so the landing page leaves the link on the clipboard. */
function PasteInviteButton(): ReactNode {
  const { t } = useTranslation();
  const { runMutation } = useMutation(
    async () => {
      const invitation = parsePastedInvitation(await readClipboardText(), getServices().settings.linkOrigin);
      if (invitation === null) showToast(t('links.paste.notFound'), 'error');
      else receiveInvitation(invitation);
    },
    { allowsOffline: true },
  );
  return (
    <Button label={t('links.paste.action')} icon={ClipboardPaste} variant="text" onPress={runMutation} />
  );
}

export function WelcomeInvitation(): ReactNode {
  const { t } = useTranslation();
  if (useStoredValue(pendingInvitation) === null) return Platform.OS === 'ios' && <PasteInviteButton />;
  return (
    <Button
      label={t('links.invitation.open')}
      icon={MailOpen}
      variant="text"
      onPress={() => openScreen('Invitation')}
    />
  );
}
