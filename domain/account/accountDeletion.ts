import { z } from 'zod';

import { defineCollection } from '../collection';
import { idSchema, instantSchema } from '../fields';
import { memberSchema } from '../members/member';

/** Replaces a deleted member's document, under the same id, until all her data is erased. */
const accountDeletionSchema = z.object({ id: idSchema, member: memberSchema, finalPassAt: instantSchema });
export type AccountDeletion = z.infer<typeof accountDeletionSchema>;
export const accountDeletionCollection = defineCollection('accountDeletions', accountDeletionSchema);
