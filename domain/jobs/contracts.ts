import { z } from 'zod';

import { defineCallable } from '../callable';
import { mailAddressOrWebUrlSchema } from '../externalUrl';
import {
  createIssue,
  createLineSchema,
  createParagraphSchema,
  emptySchema,
  idSchema,
  makeNullable,
  requestIdSchema,
} from '../fields';
import { moderationReasonSchema } from '../moderation/contracts';

const workplaceSchema = z.object({ location: createLineSchema(100, 0), remote: z.boolean() });

/** The rules of each field, shared by the callable and the form. */
export const jobFieldsSchema = workplaceSchema
  .extend({
    title: createLineSchema(100),
    company: createLineSchema(100),
    description: createParagraphSchema(5000),
    applyContact: mailAddressOrWebUrlSchema,
  })
  .refine(({ location, remote }) => remote || location !== '', {
    ...createIssue('job_location_required', 'location'),
    // By default an invalid `applyContact` would postpone this error until the next submit.
    when: ({ value }) => workplaceSchema.safeParse(value).success,
  });
export type JobFields = z.input<typeof jobFieldsSchema>;

const jobIdSchema = z.object({ jobId: idSchema });

export const saveJobContract = defineCallable({
  name: 'saveJob',
  access: 'member',
  input: jobFieldsSchema.safeExtend({ jobId: makeNullable(idSchema), requestId: requestIdSchema }),
  output: jobIdSchema,
});

/** The poster closes or reopens her job. Reopening an expired one starts a new posting period. */
export const setJobStatusContract = defineCallable({
  name: 'setJobStatus',
  access: 'member',
  input: jobIdSchema.extend({ status: z.enum(['open', 'closed']) }),
  output: emptySchema,
});

export const removeJobContract = defineCallable({
  name: 'removeJob',
  access: 'admin',
  input: jobIdSchema.extend({ reason: makeNullable(moderationReasonSchema) }),
  output: emptySchema,
});
