import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { openScreen } from '@/lib/routes/navigation';
import { useStoredValue } from '@/lib/storage/storedValue';

import { pendingInvitation } from '../store/pendingInvitation';

/** Reminds a pending member of the event that she was invited to, if any. */
export function InvitationRow(): ReactNode {
  const { t } = useTranslation();
  const invitation = useStoredValue(pendingInvitation);
  if (!invitation?.eventId) return null;
  return (
    <RowGroup>
      <ListRow
        icon={MailOpen}
        title={t('links.invitation.open')}
        subtitle={t('links.invitation.opensAfterApproval')}
        onPress={() => openScreen('Invitation')}
      />
    </RowGroup>
  );
}
