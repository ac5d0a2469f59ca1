import { useTranslation } from 'react-i18next';

import { useProfile } from '@/hooks/useProfile';
import { useMember } from '@/lib/session/sessionStore';
import { getPeerId, type Conversation } from '@domain/chat/conversation';

const LOADING_NAME = '…';

interface Identity {
  name: string;
  photoUrl: string | null;
  isVip: boolean;
}

export function useMemberIdentity(memberId: string | null): Identity {
  const { t } = useTranslation();
  const profile = useProfile(memberId);
  return {
    name: profile === null ? t('common.formerMember') : (profile?.firstName ?? LOADING_NAME),
    photoUrl: profile?.photoUrl ?? null,
    isVip: profile?.isVip ?? false,
  };
}

/** A group's name, or the other member of a private conversation. */
export function useConversationIdentity(conversation: Conversation): Identity & { peerId: string | null } {
  const peerId = getPeerId(conversation, useMember().id);
  const peer = useMemberIdentity(peerId);
  return { ...peer, peerId, name: conversation.name ?? peer.name };
}
