import { randomUUID } from 'expo-crypto';
import { ImageManipulator, SaveFormat, type ImageRef, type ImageResult } from 'expo-image-manipulator';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';

import { RefusalError } from '@/lib/errors';
import type { PickedImage } from '@/lib/services/mediaStore';
import { runSystemPrompt } from '@/lib/systemPrompt';
import { storeImage } from '@/platform/imageFiles';
import { MAX_IMAGE_BASE64_LENGTH, type UploadPurpose } from '@domain/media/media';

const MAX_EDGE_LENGTHS: Record<UploadPurpose, number> = { photo: 512, logo: 512, cover: 1440, chat: 1600 };

/** Tried in order until the image fits the upload limit. */
const ENCODING_STEPS = [
  { scale: 1, quality: 0.8 },
  { scale: 0.75, quality: 0.7 },
  { scale: 0.5, quality: 0.6 },
];

async function renderImage(
  source: string | ImageRef,
  size?: Pick<ImageRef, 'width' | 'height'>,
): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    return await (size === undefined ? context : context.resize(size)).renderAsync();
  } catch (cause) {
    throw new RefusalError('unsupported_image', {}, { cause });
  } finally {
    context.release();
  }
}

/** Encodes the decoded pixels, so the result has none of the original's metadata, such as its location. */
async function encodeImage(
  original: ImageRef,
  scale: number,
  quality: number,
  format: SaveFormat,
): Promise<ImageResult> {
  const scaleLength = (length: number): number => Math.max(1, Math.round(length * scale));
  const image = await renderImage(original, {
    width: scaleLength(original.width),
    height: scaleLength(original.height),
  });
  return image.saveAsync({ format, compress: quality, base64: true }).finally(() => image.release());
}

async function compressImage(
  original: ImageRef,
  maxEdgeLength: number,
  format: SaveFormat,
): Promise<PickedImage> {
  const baseScale = Math.min(1, maxEdgeLength / Math.max(original.width, original.height));
  for (const { scale, quality } of ENCODING_STEPS) {
    const { base64, width, height } = await encodeImage(original, baseScale * scale, quality, format);
    if (base64 !== undefined && base64.length <= MAX_IMAGE_BASE64_LENGTH) {
      const id = randomUUID();
      return { id, uri: storeImage(id, base64, `image/${format}`), width, height };
    }
  }
  throw new RefusalError('image_too_large');
}

/** Opens the system's photo picker, and resolves to `null` when the member cancels. */
export async function selectAsset(purpose: UploadPurpose): Promise<ImagePickerAsset | null> {
  const { assets } = await runSystemPrompt(() =>
    launchImageLibraryAsync({ mediaTypes: 'images', allowsEditing: purpose === 'photo', aspect: [1, 1] }),
  ).catch((cause: unknown) => {
    throw new RefusalError('unsupported_image', {}, { cause });
  });
  return assets?.[0] ?? null;
}

export async function prepareImage(asset: ImagePickerAsset, purpose: UploadPurpose): Promise<PickedImage> {
  // JPEG would fill a logo's transparent background with black.
  const format = purpose === 'logo' && asset.mimeType !== 'image/jpeg' ? SaveFormat.PNG : SaveFormat.JPEG;
  const original = await renderImage(asset.uri);
  return compressImage(original, MAX_EDGE_LENGTHS[purpose], format).finally(() => original.release());
}

/** Resolves to `null` when the member cancels. Discard the result after use. */
export async function pickImage(purpose: UploadPurpose): Promise<PickedImage | null> {
  const asset = await selectAsset(purpose);
  return asset && prepareImage(asset, purpose);
}
