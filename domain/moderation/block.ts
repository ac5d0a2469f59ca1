import { z } from 'zod';

import { defineCollection } from '../collection';
import { idSchema, instantSchema } from '../fields';

/** The app loads a member's blocks in one query, so that no message of a blocked member can show. */
export const MAX_BLOCK_COUNT = 200;

const blockSchema = z.object({
  id: z.string(),
  memberId: idSchema,
  blockedMemberId: idSchema,
  createdAt: instantSchema,
});
export type Block = z.infer<typeof blockSchema>;
export const blockCollection = defineCollection('blocks', blockSchema);

export function getBlockId(memberId: string, blockedMemberId: string): string {
  return `${memberId}_${blockedMemberId}`;
}
