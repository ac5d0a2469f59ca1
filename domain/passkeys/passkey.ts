import { z } from 'zod';

import { defineCollection } from '../collection';
import {
  countSchema,
  createLineSchema,
  idSchema,
  instantSchema,
  makeNullable,
  MAX_NAME_LENGTH,
} from '../fields';

export const MAX_PASSKEY_COUNT = 10;

export const passkeyNameSchema = z.object({ name: createLineSchema(MAX_NAME_LENGTH) });

/** The document id is a hash of `credentialId`, which can be longer than an id may be. */
const passkeySchema = z.object({
  id: idSchema,
  memberId: idSchema,
  name: z.string(),
  credentialId: z.string(),
  /** A COSE key in base64url. */
  publicKey: z.string(),
  signatureCount: countSchema,
  createdAt: instantSchema,
  lastUsedAt: makeNullable(instantSchema),
});
export type Passkey = z.infer<typeof passkeySchema>;
export const passkeyCollection = defineCollection('passkeys', passkeySchema);

/** The document id is a hash of the challenge. */
const challengeSchema = z.object({
  id: idSchema,
  /** The registering member, or `null` for a sign-in. */
  memberId: makeNullable(idSchema),
  expiresAt: instantSchema,
});
export const passkeyChallengeCollection = defineCollection('passkeyChallenges', challengeSchema);
