import { callFunction } from '@/lib/backend/callFunction';
import type { MediaStore } from '@/lib/services/mediaStore';
import { readImageBase64, storeImage } from '@/platform/imageFiles';
import { uploadMediaContract } from '@domain/media/contracts';

import type { StandIn } from '../standIn';
import { createFakeMediaStore, isStoredOnDevice, type StoreFile } from './fakeMediaStore';
import { failsUploads, usesFakeMediaStore } from './mediaOptions';
import { MediaPanel } from './MediaPanel';

const SINGLE_PIXEL_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR4AWPwko37DwADPwHFlDr9pAAAAABJRU5ErkJggg==';

const storeFile: StoreFile = async (file, path) => {
  // The server accepts only URLs that it has issued, so a placeholder is uploaded instead of the image.
  const { url } = await callFunction(uploadMediaContract, {
    requestId: file.id,
    path,
    base64: SINGLE_PIXEL_PNG,
  });
  // A copy, because the caller discards its file after the upload.
  return { url, uri: storeImage(`fake-${file.id}`, await readImageBase64(file), 'image/jpeg') };
};

function createSelectableStore(serverStore: MediaStore): MediaStore {
  const fakeStore = createFakeMediaStore({ shouldFail: failsUploads.getValue, storeFile });
  const selectStore = (isFake: boolean): MediaStore => (isFake ? fakeStore : serverStore);
  return {
    upload: (file, path) =>
      selectStore(usesFakeMediaStore.getValue() || failsUploads.getValue()).upload(file, path),
    remove: (url) => selectStore(isStoredOnDevice(url)).remove(url),
    resolveSource: (url) => selectStore(isStoredOnDevice(url)).resolveSource(url),
  };
}

export const mediaStandIn: StandIn = {
  overrideServices: (services) => ({ ...services, mediaStore: createSelectableStore(services.mediaStore) }),
  getPanelSection: () => MediaPanel,
};
