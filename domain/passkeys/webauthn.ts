import { z } from 'zod';

// The subset of WebAuthn's JSON forms that browsers, iOS and Android all support.

/** WebAuthn limits a credential id to 1,023 bytes. */
const credentialIdSchema = z.base64url().min(1).max(1364);
const binarySchema = z.base64url().min(1).max(8192);
const credentialTypeSchema = z.literal('public-key');
const requirementSchema = z.enum(['discouraged', 'preferred', 'required']);

export const challengeTextSchema = z.base64url().min(1).max(128);

export const registrationOptionsSchema = z.object({
  challenge: challengeTextSchema,
  rp: z.object({ id: z.string().optional(), name: z.string() }),
  user: z.object({ id: z.string(), name: z.string(), displayName: z.string() }),
  pubKeyCredParams: z.array(z.object({ type: credentialTypeSchema, alg: z.number() })),
  timeout: z.number().optional(),
  excludeCredentials: z.array(z.object({ type: credentialTypeSchema, id: credentialIdSchema })).optional(),
  authenticatorSelection: z
    .object({
      residentKey: requirementSchema,
      requireResidentKey: z.boolean(),
      userVerification: requirementSchema,
    })
    .partial()
    .optional(),
  attestation: z.enum(['none', 'indirect', 'direct', 'enterprise']).optional(),
});
export type RegistrationOptions = z.infer<typeof registrationOptionsSchema>;

export const assertionOptionsSchema = z.object({
  challenge: challengeTextSchema,
  rpId: z.string().optional(),
  timeout: z.number().optional(),
  userVerification: requirementSchema.optional(),
});
export type AssertionOptions = z.infer<typeof assertionOptionsSchema>;

export const attestationSchema = z.object({
  id: credentialIdSchema,
  response: z.object({ clientDataJSON: binarySchema, attestationObject: binarySchema }),
});
export type Attestation = z.infer<typeof attestationSchema>;

export const assertionSchema = z.object({
  id: credentialIdSchema,
  response: z.object({
    clientDataJSON: binarySchema,
    authenticatorData: binarySchema,
    signature: binarySchema,
  }),
});
export type Assertion = z.infer<typeof assertionSchema>;
