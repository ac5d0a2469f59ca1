import { z } from 'zod';

import { defineCallable } from '../callable';
import {
  createIssue,
  createLineSchema,
  emptySchema,
  idSchema,
  makeNullable,
  requestIdSchema,
} from '../fields';
import { conversationKindSchema, MAX_GROUP_SIZE } from './conversation';

const MAX_GROUP_NAME_LENGTH = 60;

/** Shared by the callables and the group name form. */
export const groupFieldsSchema = z.object({ name: createLineSchema(MAX_GROUP_NAME_LENGTH) });

const memberIdsSchema = z.array(idSchema).min(1).max(MAX_GROUP_SIZE);
const conversationKeySchema = z.object({ conversationId: idSchema });
export const messageKeySchema = conversationKeySchema.extend({ messageId: idSchema });

export const createConversationContract = defineCallable({
  name: 'createConversation',
  access: 'member',
  input: z
    .object({
      kind: conversationKindSchema,
      /** The members other than the caller. */
      memberIds: memberIdsSchema,
      name: makeNullable(groupFieldsSchema.shape.name),
      /** Makes a retry return the same group. A private conversation is identified by its pair. */
      requestId: makeNullable(requestIdSchema),
    })
    .refine(({ kind, name }) => kind === 'private' || name !== null, createIssue('invalid_input', 'name'))
    .refine(
      ({ kind, memberIds }) => kind === 'group' || memberIds.length === 1,
      createIssue('invalid_input', 'memberIds'),
    ),
  output: conversationKeySchema,
});

export const addGroupMembersContract = defineCallable({
  name: 'addGroupMembers',
  access: 'member',
  input: conversationKeySchema.extend({ memberIds: memberIdsSchema }),
  output: emptySchema,
});

export const removeGroupMemberContract = defineCallable({
  name: 'removeGroupMember',
  access: 'member',
  input: conversationKeySchema.extend({ memberId: idSchema }),
  output: emptySchema,
});

export const renameGroupContract = defineCallable({
  name: 'renameGroup',
  access: 'member',
  input: conversationKeySchema.extend(groupFieldsSchema.shape),
  output: emptySchema,
});

export const leaveConversationContract = defineCallable({
  name: 'leaveConversation',
  access: 'member',
  input: conversationKeySchema,
  output: emptySchema,
});

export const setConversationMutedContract = defineCallable({
  name: 'setConversationMuted',
  access: 'member',
  input: conversationKeySchema.extend({ muted: z.boolean() }),
  output: emptySchema,
});

/** `messageId` is the newest message that the caller has seen. */
export const markConversationReadContract = defineCallable({
  name: 'markConversationRead',
  access: 'member',
  input: messageKeySchema,
  output: emptySchema,
});

export const deleteMessageContract = defineCallable({
  name: 'deleteMessage',
  access: 'member',
  input: messageKeySchema,
  output: emptySchema,
});
