import { z } from 'zod';

import { createIssue, createLineSchema, emailSchema, MAX_NAME_LENGTH } from '../fields';
import { parseReferralCode, referralCodeInputSchema } from '../membership/referralCode';

export const applicationSchema = z.object({
  firstName: createLineSchema(MAX_NAME_LENGTH),
  email: emailSchema,
  referralCode: referralCodeInputSchema,
  hasDeclaredEligibility: z.boolean().refine(Boolean, createIssue('eligibility_required')),
  hasAcceptedTerms: z.boolean().refine(Boolean, createIssue('terms_required')),
});
export type Application = z.output<typeof applicationSchema>;

/** The server ignores a malformed referral code; the form reports it while it can still be corrected. */
export const applicationFormSchema = applicationSchema.extend({
  referralCode: z
    .string()
    .trim()
    .refine((text) => text === '' || parseReferralCode(text) !== null, createIssue('malformed_referral_code'))
    .transform(parseReferralCode),
});
export type ApplicationFormValues = z.input<typeof applicationFormSchema>;
