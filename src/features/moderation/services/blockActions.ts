import { t } from 'i18next';

import { callFunction } from '@/lib/backend/callFunction';
import { requestConfirmation } from '@/lib/overlays/confirmation';
import { showToast } from '@/lib/overlays/toast';
import { blockMemberContract, unblockMemberContract } from '@domain/moderation/contracts';

export async function confirmBlockChange(
  action: 'block' | 'unblock',
  memberId: string,
  name: string,
): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: t(`moderation.${action}.title`, { name }),
    message: t(`moderation.${action}.message`),
    confirmLabel: t(`moderation.${action}.action`),
    isDestructive: action === 'block',
  });
  if (!isConfirmed) return;
  await callFunction(action === 'block' ? blockMemberContract : unblockMemberContract, { memberId });
  showToast(t(`moderation.${action}.done`, { name }));
}
