import { z } from 'zod';

import { requestIdSchema } from '@domain/fields';
import type { MediaPath } from '@domain/media/mediaPath';

/** A resized image on the device. It can be stored as JSON, and stays valid until it is discarded. */
export const pickedImageSchema = z.object({
  id: requestIdSchema,
  uri: z.string(),
  width: z.number(),
  height: z.number(),
});
export type PickedImage = z.infer<typeof pickedImageSchema>;

export interface MediaSource {
  uri: string;
}

export interface MediaStore {
  /** Resolves to a `media://` URL, which is the same for each upload of `file` to `path`. */
  upload: (file: PickedImage, path: MediaPath) => Promise<string>;
  /** Deletes an upload that no document refers to. */
  remove: (url: string) => Promise<void>;
  /** Resolves to a copy on the device. */
  resolveSource: (url: string) => Promise<MediaSource>;
}
