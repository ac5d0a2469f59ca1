import { z } from 'zod';

import { pickedImageSchema, type PickedImage } from '@/lib/services/mediaStore';
import { defineDurableMemberValue } from '@/lib/storage/memberStorage';
import type { StoredValue } from '@/lib/storage/storedValue';

const draftTextSchema = z.string();

export function getDraftText(conversationId: string): StoredValue<string> {
  return defineDurableMemberValue(`chatDrafts/${conversationId}/text`, draftTextSchema, '');
}

/** Apart from the text, so that a keystroke does not write the image again. */
export function getDraftImage(conversationId: string): StoredValue<PickedImage | null> {
  return defineDurableMemberValue<PickedImage | null>(
    `chatDrafts/${conversationId}/image`,
    pickedImageSchema,
    null,
  );
}
