import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/Avatar';
import { IconTile } from '@/components/Icon';
import type { Conversation } from '@domain/chat/conversation';

import { useConversationIdentity } from '../core/useIdentity';

export function ConversationAvatar({
  conversation,
  size,
}: {
  conversation: Conversation;
  size: number;
}): ReactNode {
  const { name, photoUrl } = useConversationIdentity(conversation);
  if (conversation.kind === 'group') return <IconTile icon={UsersRound} size={size} />;
  return <Avatar name={name} photoUrl={photoUrl} size={size} />;
}
