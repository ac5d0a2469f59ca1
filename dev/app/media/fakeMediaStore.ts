import { z } from 'zod';

import { ConnectionError, RefusalError } from '@/lib/errors';
import type { MediaStore, PickedImage } from '@/lib/services/mediaStore';
import { defineDeviceValue } from '@/lib/storage/storedValue';
import { buildMediaUrl } from '@domain/media/media';
import type { MediaPath } from '@domain/media/mediaPath';

const urisByUrl = defineDeviceValue('dev/fakeMedia', z.record(z.string(), z.string()), {});

export type StoreFile = (file: PickedImage, path: MediaPath) => Promise<{ url: string; uri: string }>;

interface FakeMediaOptions {
  /** While it returns true, uploads reject. */
  shouldFail?: () => boolean;
  /** The default refers to the picked file without copying it. */
  storeFile?: StoreFile;
}

/** Keeps images on the device. */
export function createFakeMediaStore({
  shouldFail = () => false,
  storeFile = ({ id, uri }) => Promise.resolve({ url: buildMediaUrl(id), uri }),
}: FakeMediaOptions = {}): MediaStore {
  return {
    async upload(file, path) {
      if (shouldFail()) throw new ConnectionError('The fake media store is set to fail.');
      const { url, uri } = await storeFile(file, path);
      await urisByUrl.updateValue((uris) => ({ ...uris, [url]: uri }));
      return url;
    },
    remove: (url) => urisByUrl.updateValue(({ [url]: _removedUri, ...uris }) => uris),
    resolveSource(url) {
      const uri = urisByUrl.getValue()[url];
      return uri === undefined
        ? Promise.reject(new RefusalError('image_not_found'))
        : Promise.resolve({ uri });
    },
  };
}

export function isStoredOnDevice(url: string): boolean {
  return url in urisByUrl.getValue();
}
