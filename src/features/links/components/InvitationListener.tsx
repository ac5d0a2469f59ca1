import { useEffect } from 'react';

import { useIncomingUrl } from '@/hooks/useIncomingUrl';
import { runInBackground } from '@/lib/logging';
import { getServices } from '@/lib/services';
import { useOptionalMember } from '@/lib/session/sessionStore';
import { parseInvitationLink } from '@domain/links/invitation';

import { receiveInstallInvitation } from '../services/receiveInstallInvitation';
import { receiveInvitation } from '../services/receiveInvitation';
import { pendingInvitation } from '../store/pendingInvitation';

export function InvitationListener(): null {
  const isActiveMember = useOptionalMember()?.status === 'active';

  useIncomingUrl((url) => {
    const invitation = parseInvitationLink(url, getServices().settings.linkOrigin);
    if (invitation !== null) receiveInvitation(invitation);
  });
  useEffect(() => runInBackground('Reading the install referrer', receiveInstallInvitation()), []);
  useEffect(() => {
    if (isActiveMember) runInBackground('Clearing the invitation', pendingInvitation.removeValue());
  }, [isActiveMember]);
  return null;
}
