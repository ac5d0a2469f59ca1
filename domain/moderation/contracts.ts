import { z } from 'zod';

import { defineCallable } from '../callable';
import {
  createLineSchema,
  createParagraphSchema,
  emptySchema,
  idSchema,
  makeNullable,
  requestIdSchema,
} from '../fields';
import { makeOptionalText } from '../optionalText';
import { REPORT_REASONS, reportTargetTypeSchema, resolutionSchema } from './report';

/** An admin's explanation, which the affected member reads. Blank text means none. */
export const moderationReasonSchema = makeOptionalText(createLineSchema(300));

export const blockMemberContract = defineCallable({
  name: 'blockMember',
  access: 'member',
  input: z.object({ memberId: idSchema }),
  output: emptySchema,
});

export const unblockMemberContract = defineCallable({ ...blockMemberContract, name: 'unblockMember' });

/** The rules of each field, shared by the callable and the report sheet. */
export const reportFieldsSchema = z.object({
  reason: z.string().nullable().pipe(z.enum(REPORT_REASONS)),
  details: createParagraphSchema(1000, 0),
});

export const createReportContract = defineCallable({
  name: 'createReport',
  access: 'member',
  input: reportFieldsSchema
    .extend({
      requestId: requestIdSchema,
      targetType: reportTargetTypeSchema,
      targetId: idSchema,
      conversationId: makeNullable(idSchema),
    })
    .transform((input) => (input.targetType === 'message' ? input : { ...input, conversationId: null })),
  /** `hasBlocked` is false for a listing, and when her block list is full. */
  output: z.object({ reportId: idSchema, hasBlocked: z.boolean() }),
});

/** `suspend` also removes the reported content. */
export const resolveReportContract = defineCallable({
  name: 'resolveReport',
  access: 'admin',
  input: z.object({
    reportId: idSchema,
    resolution: resolutionSchema,
    reason: makeNullable(moderationReasonSchema),
  }),
  output: emptySchema,
});
