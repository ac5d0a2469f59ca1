import { z } from 'zod';

import { defineCallable } from '../callable';
import { createIssue, emptySchema, mediaUrlSchema, requestIdSchema } from '../fields';
import { MAX_IMAGE_BASE64_LENGTH } from './media';
import { mediaPathSchema } from './mediaPath';

export const uploadMediaContract = defineCallable({
  name: 'uploadMedia',
  access: 'member',
  input: z.object({
    requestId: requestIdSchema,
    path: mediaPathSchema,
    base64: z
      .string()
      .refine((text) => text.length <= MAX_IMAGE_BASE64_LENGTH, createIssue('image_too_large'))
      .pipe(z.base64()),
  }),
  output: z.object({ url: mediaUrlSchema }),
});

/** Deletes the caller's upload, unless a document already refers to it. */
export const removeMediaContract = defineCallable({
  name: 'removeMedia',
  access: 'member',
  input: z.object({ url: mediaUrlSchema }),
  output: emptySchema,
});
