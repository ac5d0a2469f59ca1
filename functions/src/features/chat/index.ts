import {
  addGroupMembersContract,
  createConversationContract,
  deleteMessageContract,
  leaveConversationContract,
  markConversationReadContract,
  removeGroupMemberContract,
  renameGroupContract,
  setConversationMutedContract,
} from '@domain/chat/contracts';
import { implementCallable } from '@server/lib/callable';
import type { ServerFeature } from '@server/lib/feature';

import { addGroupMembers } from './addGroupMembers';
import { createConversation } from './createConversation';
import { deleteMessage } from './deleteMessage';
import { distributeMessage } from './distributeMessage';
import { leaveConversation } from './leaveConversation';
import { markConversationRead } from './markConversationRead';
import { eraseChatData, exportChatData } from './memberData';
import { purgeAbandonedConversations } from './purgeAbandonedConversations';
import { removeGroupMember } from './removeGroupMember';
import { renameGroup } from './renameGroup';
import { setConversationMuted } from './setConversationMuted';

export { getPrivateConversationId } from './createConversation';
export { removeMessage } from './removeMessages';

export const chatFeature: ServerFeature = {
  callables: [
    implementCallable(createConversationContract, createConversation),
    implementCallable(addGroupMembersContract, addGroupMembers),
    implementCallable(removeGroupMemberContract, removeGroupMember),
    implementCallable(renameGroupContract, renameGroup),
    implementCallable(leaveConversationContract, leaveConversation),
    implementCallable(setConversationMutedContract, setConversationMuted),
    implementCallable(markConversationReadContract, markConversationRead),
    implementCallable(deleteMessageContract, deleteMessage),
  ],
  triggers: [
    {
      name: 'distributeMessage',
      document: 'conversations/{conversationId}/messages/{messageId}',
      handleCreation: distributeMessage,
    },
  ],
  scheduledJobs: [
    { name: 'purgeAbandonedConversations', intervalMinutes: 60, run: purgeAbandonedConversations },
  ],
  exportMemberData: exportChatData,
  eraseMemberData: eraseChatData,
};
