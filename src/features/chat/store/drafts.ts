import { z } from 'zod';
import { useShallow } from 'zustand/react/shallow';

import { pickedImageSchema, type PickedImage } from '@/lib/services/mediaStore';
import { useDeviceStorage } from '@/lib/storage/deviceStorage';
import { defineDurableMemberValue } from '@/lib/storage/memberStorage';
import { discardPickedImage } from '@/platform/imageFiles';

interface Draft {
  text: string;
  image: PickedImage | null;
}

/** By conversation id. */
const draftTexts = defineDurableMemberValue('chatDraftTexts', z.record(z.string(), z.string()), {});
/** Apart from the texts, so that a keystroke does not write the images again. */
const draftImages = defineDurableMemberValue('chatDraftImages', z.record(z.string(), pickedImageSchema), {});

export function getDraft(conversationId: string): Draft {
  return {
    text: draftTexts.getValue()[conversationId] ?? '',
    image: draftImages.getValue()[conversationId] ?? null,
  };
}

export function useDraft(conversationId: string): Draft {
  return useDeviceStorage(useShallow(() => getDraft(conversationId)));
}

function listDraftConversationIds(): string[] {
  const textIds = Object.entries(draftTexts.getValue()).flatMap(([id, text]) =>
    text.trim() === '' ? [] : [id],
  );
  return [...new Set([...textIds, ...Object.keys(draftImages.getValue())])].sort();
}

export function useDraftConversationIds(): string[] {
  return useDeviceStorage(useShallow(listDraftConversationIds));
}

export function saveDraftText(conversationId: string, text: string): Promise<void> {
  return draftTexts.updateValue(({ [conversationId]: _previous, ...otherTexts }) =>
    text === '' ? otherTexts : { ...otherTexts, [conversationId]: text },
  );
}

function saveDraftImage(conversationId: string, image: PickedImage | null): Promise<void> {
  return draftImages.updateValue(({ [conversationId]: _previous, ...otherImages }) =>
    image === null ? otherImages : { ...otherImages, [conversationId]: image },
  );
}

/** Deletes the file of the previous image. */
export async function replaceDraftImage(conversationId: string, image: PickedImage | null): Promise<void> {
  const previousImage = getDraft(conversationId).image;
  await saveDraftImage(conversationId, image);
  if (previousImage !== null) discardPickedImage(previousImage);
}

/** Keeps the image's file, which the outbox still has to upload. */
export async function clearSentDraft(conversationId: string): Promise<void> {
  await Promise.all([saveDraftText(conversationId, ''), saveDraftImage(conversationId, null)]);
}

export async function discardDraft(conversationId: string): Promise<void> {
  await Promise.all([saveDraftText(conversationId, ''), replaceDraftImage(conversationId, null)]);
}
