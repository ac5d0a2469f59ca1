import { t } from 'i18next';

import { runInBackground } from '@/lib/logging';
import { showToast } from '@/lib/overlays/toast';
import { openScreen } from '@/lib/routes/navigation';
import { runWhenNavigatorReady } from '@/lib/routes/navigatorReady';
import { openDestination } from '@/lib/routes/pendingDestination';
import { getMember } from '@/lib/session/sessionStore';
import type { Invitation } from '@domain/links/invitation';

import { pendingInvitation } from '../store/pendingInvitation';

function isGuestOrPending(): boolean {
  const member = getMember();
  return member === null || member.status === 'pending';
}

/** An active member goes to the event at once. Anyone else sees the invitation, and the event after approval. */
export function receiveInvitation({ referralCode, eventId }: Invitation): void {
  if (eventId !== null) {
    openDestination({ type: 'event', eventId });
  } else if (getMember() !== null) {
    showToast(t('links.hasAccount'));
    return;
  }
  if (!isGuestOrPending()) return;

  runInBackground(
    'Storing the invitation',
    // A later link without a code must not cost the first inviter her credit.
    pendingInvitation.updateValue((previous) => ({
      referralCode: referralCode ?? previous?.referralCode ?? null,
      eventId: eventId ?? previous?.eventId ?? null,
    })),
  );
  runWhenNavigatorReady(() => {
    if (isGuestOrPending()) openScreen('Invitation');
  });
}
