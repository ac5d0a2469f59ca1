import MessageCircle from 'lucide-react-native/icons/message-circle';

import { ChatTabBadge } from '@/features/chat/components/ChatTabBadge';
import { MessageNotifier } from '@/features/chat/components/MessageNotifier';
import { OutboxSync } from '@/features/chat/components/OutboxSync';
import { AddGroupMembersScreen } from '@/features/chat/screens/AddGroupMembersScreen';
import { ConversationDetailsScreen } from '@/features/chat/screens/ConversationDetailsScreen';
import { ConversationListScreen } from '@/features/chat/screens/ConversationListScreen';
import { NewConversationScreen } from '@/features/chat/screens/NewConversationScreen';
import { ThreadScreen } from '@/features/chat/screens/ThreadScreen';
import { openScreen, openTab } from '@/lib/routes/navigation';

import { ACTIVE_MEMBERS } from '../audience';
import type { NavigationModule } from '../navigationModule';

export const chatModule: NavigationModule = {
  tabs: {
    Chat: {
      path: 'chat',
      icon: MessageCircle,
      getComponent: () => ConversationListScreen,
      getBadge: () => ChatTabBadge,
    },
  },
  screens: {
    Thread: { path: 'chat/:conversationId', audiences: ACTIVE_MEMBERS, getComponent: () => ThreadScreen },
    NewConversation: {
      path: 'new-conversation',
      audiences: ACTIVE_MEMBERS,
      getComponent: () => NewConversationScreen,
    },
    ConversationDetails: {
      path: 'chat/:conversationId/details',
      audiences: ACTIVE_MEMBERS,
      getComponent: () => ConversationDetailsScreen,
    },
    AddGroupMembers: {
      path: 'chat/:conversationId/add-members',
      audiences: ACTIVE_MEMBERS,
      getComponent: () => AddGroupMembersScreen,
    },
  },
  slots: { memberOverlays: [() => OutboxSync, () => MessageNotifier] },
  destinations: {
    conversation({ conversationId }) {
      openTab('Chat');
      openScreen('Thread', { conversationId });
    },
  },
};
