import { z } from 'zod';

import { idSchema } from '../fields';
import type { UploadPurpose } from './media';

const CONVERSATION_PREFIX = 'conversations/';

export const mediaPathSchema = z.union([
  z.enum(['photos', 'covers', 'logos']),
  z.templateLiteral([CONVERSATION_PREFIX, idSchema]),
]);
export type MediaPath = z.infer<typeof mediaPathSchema>;

export function parseMediaPath(path: MediaPath): { purpose: UploadPurpose; conversationId: string | null } {
  switch (path) {
    case 'photos':
      return { purpose: 'photo', conversationId: null };
    case 'covers':
      return { purpose: 'cover', conversationId: null };
    case 'logos':
      return { purpose: 'logo', conversationId: null };
    default:
      return { purpose: 'chat', conversationId: path.slice(CONVERSATION_PREFIX.length) };
  }
}
