import { useMutation } from '@/hooks/useMutation';
import { getServices } from '@/lib/services';
import { useMember } from '@/lib/session/sessionStore';
import { shareLink } from '@/platform/sharing';
import { buildInvitationLink } from '@domain/links/invitation';

/** Returns the action that shares a link with the member's referral code; a `null` event shares the club. */
export function useInvitationSharing(eventId: string | null, message: string): () => void {
  const { referralCode } = useMember();
  const url = buildInvitationLink(getServices().settings.linkOrigin, { referralCode, eventId });
  return useMutation(() => shareLink({ message, url }), { allowsOffline: true }).runMutation;
}
