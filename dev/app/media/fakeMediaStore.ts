import { z } from 'zod';

import { ConnectionError, RefusalError } from '@/lib/errors';
import { pickedImageSchema, type MediaStore } from '@/lib/services/mediaStore';
import { defineDeviceValue } from '@/lib/storage/storedValue';
import { buildMediaUrl } from '@domain/media/media';

const storedImages = defineDeviceValue('dev/fakeMedia', z.record(z.string(), pickedImageSchema), {});

interface FakeMediaOptions {
  /** While it returns true, uploads reject. */
  shouldFail?: () => boolean;
  createUrl?: MediaStore['upload'];
}

/** Keeps images on the device. */
export function createFakeMediaStore({
  shouldFail = () => false,
  createUrl = (file) => Promise.resolve(buildMediaUrl(file.id)),
}: FakeMediaOptions = {}): MediaStore {
  return {
    async upload(file, path) {
      if (shouldFail()) throw new ConnectionError('The fake media store is set to fail.');
      const url = await createUrl(file, path);
      await storedImages.updateValue((images) => ({ ...images, [url]: file }));
      return url;
    },
    remove: (url) => storedImages.updateValue(({ [url]: _removedImage, ...images }) => images),
    resolveSource(url) {
      const image = storedImages.getValue()[url];
      return image
        ? Promise.resolve({ uri: image.uri })
        : Promise.reject(new RefusalError('image_not_found'));
    },
  };
}

export function isStoredOnDevice(url: string): boolean {
  return url in storedImages.getValue();
}
