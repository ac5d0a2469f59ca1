import { z } from 'zod';
import { create } from 'zustand';

import { isOffline } from '@/lib/connection';
import { getServices } from '@/lib/services';
import { getMember, isAuthenticated } from '@/lib/session/sessionStore';
import { defineDurableMemberValue } from '@/lib/storage/memberStorage';
import { discardPickedImage } from '@/platform/imageFiles';

import { Outbox } from '../core/Outbox';
import { outboxEntrySchema } from '../core/outboxEntry';

/** Keeps the stored value below Android's 2 MB limit for one AsyncStorage entry. */
export const MAX_OUTBOX_SIZE = 200;

export const outboxEntries = defineDurableMemberValue('chatOutbox', z.array(outboxEntrySchema), []);

/** By member id. An outbox outlives a sign-out, as does the pending write that Firestore holds for it. */
const useOutboxStore = create<Record<string, Outbox | undefined>>(() => ({}));

export function getOutbox(senderId: string): Outbox {
  const existingOutbox = useOutboxStore.getState()[senderId];
  if (existingOutbox !== undefined) return existingOutbox;
  const outbox = new Outbox({
    senderId,
    backend: getServices().backend,
    storedEntries: outboxEntries,
    isSenderSignedIn: () => getMember()?.id === senderId,
    isConnected: () => isAuthenticated() && !isOffline(),
    uploadImage: (image, conversationId) =>
      getServices().mediaStore.upload(image, `conversations/${conversationId}`),
    discardImage: discardPickedImage,
  });
  useOutboxStore.setState({ [senderId]: outbox });
  return outbox;
}
