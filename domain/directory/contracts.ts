import { z } from 'zod';

import { defineCallable } from '../callable';
import { mailAddressSchema, webUrlSchema } from '../externalUrl';
import {
  createLineSchema,
  createParagraphSchema,
  emptySchema,
  idSchema,
  makeNullable,
  mediaUrlSchema,
  requestIdSchema,
} from '../fields';
import { moderationReasonSchema } from '../moderation/contracts';
import { makeOptionalText } from '../optionalText';
import { BUSINESS_STATUSES } from './business';
import { BUSINESS_CATEGORIES } from './categories';

/** The rules of each field, shared by the callable and the form. */
export const businessFieldsSchema = z.object({
  name: createLineSchema(80),
  category: z.string().nullable().pipe(z.enum(BUSINESS_CATEGORIES)),
  description: createParagraphSchema(1000),
  logoUrl: mediaUrlSchema.nullable(),
  offer: makeOptionalText(createLineSchema(140)),
  website: makeOptionalText(webUrlSchema),
  contactEmail: makeOptionalText(mailAddressSchema),
});
export type BusinessFormValues = z.input<typeof businessFieldsSchema>;

const { logoUrl, offer, website, contactEmail } = businessFieldsSchema.shape;
const businessIdSchema = z.object({ businessId: idSchema });

export const saveBusinessContract = defineCallable({
  name: 'saveBusiness',
  access: 'member',
  input: businessFieldsSchema.extend({
    logoUrl: logoUrl.default(null),
    offer: makeNullable(offer),
    website: makeNullable(website),
    contactEmail: makeNullable(contactEmail),
    businessId: makeNullable(idSchema),
    requestId: requestIdSchema,
    /** The owner of a new listing; the caller by default. Only an admin can name another member or `null`. */
    ownerId: idSchema.nullish(),
  }),
  output: businessIdSchema.extend({ status: z.enum(BUSINESS_STATUSES) }),
});

export const deleteBusinessContract = defineCallable({
  name: 'deleteBusiness',
  access: 'member',
  input: businessIdSchema,
  output: emptySchema,
});

export const approveBusinessContract = defineCallable({
  name: 'approveBusiness',
  access: 'admin',
  input: businessIdSchema.extend({ revision: z.number().int() }),
  output: emptySchema,
});

export const hideBusinessContract = defineCallable({
  name: 'hideBusiness',
  access: 'admin',
  input: businessIdSchema.extend({ reason: makeNullable(moderationReasonSchema) }),
  output: emptySchema,
});
