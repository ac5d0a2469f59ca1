import { z } from 'zod';

import { defineCallable } from '../callable';
import { countSchema, createParagraphSchema, emptySchema, idSchema, makeNullable } from '../fields';
import { memberRoleSchema, memberStatusSchema } from '../members/member';

const MAX_STATUS_CHANGE_COUNT = 100;
const MAX_STATUS_REASON_LENGTH = 500;

export const statusReasonSchema = createParagraphSchema(MAX_STATUS_REASON_LENGTH, 0);

/** Approves, declines, suspends or reinstates. A member who already has `status` is left unchanged. */
export const setMemberStatusContract = defineCallable({
  name: 'setMemberStatus',
  access: 'admin',
  input: z.object({
    memberIds: z.array(idSchema).min(1).max(MAX_STATUS_CHANGE_COUNT),
    status: memberStatusSchema.exclude(['pending']),
    reason: makeNullable(statusReasonSchema),
    /** Skips members in any other status, so that a stale queue cannot undo another admin's decision. */
    expectedStatus: makeNullable(memberStatusSchema),
  }),
  output: z.object({ changedCount: countSchema }),
});

export const setMemberRoleContract = defineCallable({
  name: 'setMemberRole',
  access: 'admin',
  input: z.object({ memberId: idSchema, role: memberRoleSchema }),
  output: emptySchema,
});
