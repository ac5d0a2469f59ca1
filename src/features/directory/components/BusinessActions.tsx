import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { layoutStyles, Row } from '@/components/Layout';
import { MutationButton } from '@/components/MutationButton';
import { RemovalButton } from '@/features/moderation';
import { useMutation } from '@/hooks/useMutation';
import { callFunction } from '@/lib/backend/callFunction';
import { requestConfirmation } from '@/lib/overlays/confirmation';
import { showToast } from '@/lib/overlays/toast';
import { openTab } from '@/lib/routes/navigation';
import { openPrivateConversation } from '@/lib/routes/privateConversation';
import type { Business } from '@domain/directory/business';
import {
  approveBusinessContract,
  deleteBusinessContract,
  hideBusinessContract,
} from '@domain/directory/contracts';

export function MessageOwnerButton({ ownerId }: { ownerId: string }): ReactNode {
  const { t } = useTranslation();
  const messaging = useMutation(() => openPrivateConversation(ownerId));
  return (
    <MutationButton mutation={messaging} label={t('directory.detail.messageOwner')} icon={MessageCircle} />
  );
}

export function DeleteBusinessButton({ businessId }: { businessId: string }): ReactNode {
  const { t } = useTranslation();
  const deletion = useMutation(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('directory.delete.title'),
      message: t('directory.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await callFunction(deleteBusinessContract, { businessId });
    showToast(t('directory.delete.done'));
    openTab('Community', { segment: 'directory' });
  });
  return <MutationButton mutation={deletion} label={t('directory.delete.action')} variant="danger" />;
}

/** An admin's decisions: hide the listing, and approve it or list it again. */
export function ReviewActions({
  business: { id: businessId, status, withheldStatus, revision },
}: {
  business: Business;
}): ReactNode {
  const { t } = useTranslation();
  const isWithheld = withheldStatus !== null;
  const approval = useMutation(async () => {
    await callFunction(approveBusinessContract, { businessId, revision });
    showToast(t('directory.admin.approved'));
  });

  async function hideBusiness(reason: string | null): Promise<void> {
    await callFunction(hideBusinessContract, { businessId, reason });
    showToast(t('directory.admin.hidden'));
  }

  return (
    <Row>
      {(status !== 'hidden' || isWithheld) && (
        <RemovalButton targetType="business" onConfirm={hideBusiness} style={layoutStyles.fill} />
      )}
      {status !== 'listed' && !isWithheld && (
        <MutationButton
          mutation={approval}
          label={t(status === 'pending' ? 'directory.admin.approve' : 'directory.admin.relist')}
          style={layoutStyles.fill}
        />
      )}
    </Row>
  );
}
