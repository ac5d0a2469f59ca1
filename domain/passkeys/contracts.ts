import { z } from 'zod';

import { sessionGrantSchema } from '../auth/contracts';
import { defineCallable } from '../callable';
import { emptySchema, idSchema, isoInstantSchema, makeNullable } from '../fields';
import { passkeyNameSchema } from './passkey';
import {
  assertionOptionsSchema,
  assertionSchema,
  attestationSchema,
  challengeTextSchema,
  registrationOptionsSchema,
} from './webauthn';

const passkeySummarySchema = z.object({
  id: idSchema,
  name: z.string(),
  createdAt: isoInstantSchema,
  lastUsedAt: makeNullable(isoInstantSchema),
});
export type PasskeySummary = z.output<typeof passkeySummarySchema>;

export const startPasskeyRegistrationContract = defineCallable({
  name: 'startPasskeyRegistration',
  access: 'account',
  input: emptySchema,
  output: registrationOptionsSchema,
});

export const finishPasskeyRegistrationContract = defineCallable({
  name: 'finishPasskeyRegistration',
  access: 'account',
  input: passkeyNameSchema.extend({ challenge: challengeTextSchema, attestation: attestationSchema }),
  output: z.object({ passkeyId: idSchema }),
});

/** Takes no email: passkeys are discoverable, so the options reveal nothing about any account. */
export const startPasskeySignInContract = defineCallable({
  name: 'startPasskeySignIn',
  access: 'guest',
  input: emptySchema,
  output: assertionOptionsSchema,
});

export const finishPasskeySignInContract = defineCallable({
  name: 'finishPasskeySignIn',
  access: 'guest',
  input: z.object({ challenge: challengeTextSchema, assertion: assertionSchema }),
  output: sessionGrantSchema,
});

export const listPasskeysContract = defineCallable({
  name: 'listPasskeys',
  access: 'account',
  input: emptySchema,
  output: z.object({ passkeys: z.array(passkeySummarySchema) }),
});

export const renamePasskeyContract = defineCallable({
  name: 'renamePasskey',
  access: 'account',
  input: passkeyNameSchema.extend({ passkeyId: idSchema }),
  output: emptySchema,
});

export const removePasskeyContract = defineCallable({
  name: 'removePasskey',
  access: 'account',
  input: z.object({ passkeyId: idSchema }),
  output: emptySchema,
});
