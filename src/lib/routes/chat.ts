export type ChatRoutes = {
  Thread: { conversationId: string };
  NewConversation: undefined;
  ConversationDetails: { conversationId: string };
  AddGroupMembers: { conversationId: string };
};
