import { z } from 'zod';

import { defineCallable } from '../callable';
import {
  emailSchema,
  emptySchema,
  idSchema,
  isoInstantSchema,
  makeNullable,
  requestIdSchema,
} from '../fields';
import { localeSchema } from '../locale';
import { pushDeviceSchema } from '../notifications/push';
import { applicationSchema } from './application';
import { codeInputSchema } from './emailCode';
import { newPasswordSchema } from './password';
import { recoveryTokenSchema } from './recoveryLink';

const optionalRequestIdSchema = makeNullable(requestIdSchema);

/** `locale` applies only when `email` has no member. */
const mailRequestSchema = z.object({ email: emailSchema, locale: localeSchema });

export const sessionGrantSchema = z.object({ customToken: z.string(), memberId: idSchema });
export type SessionGrant = z.infer<typeof sessionGrantSchema>;

export const requestEmailCodeContract = defineCallable({
  name: 'requestEmailCode',
  access: 'guest',
  input: mailRequestSchema.extend({ purpose: z.enum(['sign_in', 'sign_up']) }),
  output: emptySchema,
});

/** Sends one mail with a link for `redeemRecoveryLink` and a code for `verifyEmailCode`. */
export const requestRecoveryContract = defineCallable({
  name: 'requestRecovery',
  access: 'guest',
  input: mailRequestSchema,
  output: emptySchema,
});

export const verifyEmailCodeContract = defineCallable({
  name: 'verifyEmailCode',
  access: 'guest',
  input: z.object({ email: emailSchema, code: codeInputSchema, requestId: optionalRequestIdSchema }),
  output: sessionGrantSchema,
});

export const redeemRecoveryLinkContract = defineCallable({
  name: 'redeemRecoveryLink',
  access: 'guest',
  input: z.object({ token: recoveryTokenSchema, requestId: optionalRequestIdSchema }),
  output: sessionGrantSchema,
});

/** Signs in the existing member, unchanged, when `email` already has one. */
export const createMemberContract = defineCallable({
  name: 'createMember',
  access: 'guest',
  input: applicationSchema.extend({
    code: codeInputSchema,
    locale: localeSchema,
    eventId: makeNullable(idSchema),
    requestId: optionalRequestIdSchema,
  }),
  output: sessionGrantSchema,
});

/** A new password revokes every session, so the output starts another for the calling device. */
export const setPasswordContract = defineCallable({
  name: 'setPassword',
  access: 'account',
  input: newPasswordSchema.extend({
    /** The calling device's token, which alone keeps receiving pushes. */
    pushToken: makeNullable(pushDeviceSchema.shape.token),
  }),
  output: sessionGrantSchema.extend({ sessionsValidSince: isoInstantSchema }),
});
