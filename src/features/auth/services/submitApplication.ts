import { pendingInvitation } from '@/features/links';
import { callFunction } from '@/lib/backend/callFunction';
import { getLocale } from '@/lib/locale';
import type { Application } from '@domain/auth/application';
import { createMemberContract } from '@domain/auth/contracts';

import type { CodeSubmission } from './emailSignIn';
import { startGrantedSession } from './startSession';

export async function submitApplication(application: Application, submission: CodeSubmission): Promise<void> {
  const invitation = pendingInvitation.getValue();
  // A code that she typed over the link's own did not come from that event.
  const eventId = invitation?.referralCode === application.referralCode ? invitation.eventId : null;
  await startGrantedSession(
    await callFunction(createMemberContract, { ...application, ...submission, eventId, locale: getLocale() }),
  );
}
