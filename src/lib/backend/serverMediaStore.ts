import { cacheImage, downloadImage, findCachedImage } from '@/platform/imageCache';
import { readImageBase64 } from '@/platform/imageFiles';
import { removeMediaContract, uploadMediaContract } from '@domain/media/contracts';
import { getMediaId, MEDIA_ENDPOINT_NAME } from '@domain/media/media';

import { RefusalError } from '../errors';
import { logError } from '../logging';
import { getServices } from '../services';
import type { MediaStore } from '../services/mediaStore';
import { getMember } from '../session/sessionStore';
import { callFunction } from './callFunction';

/** Allows the largest image at about 64 kbit/s. */
const UPLOAD_TIMEOUT_MS = 120_000;

/** Names the member, because a download can finish after her sign-out has cleared the cache. */
export function getMediaCacheKey(url: string): string {
  return `${getMember()?.id}.${getMediaId(url)}`;
}

export const serverMediaStore: MediaStore = {
  async upload(file, path) {
    const request = { requestId: file.id, path, base64: await readImageBase64(file) };
    const { url } = await callFunction(uploadMediaContract, request, { timeoutMs: UPLOAD_TIMEOUT_MS });
    await cacheImage(getMediaCacheKey(url), file).catch((error: unknown) =>
      logError(`Caching ${url}`, error),
    );
    return url;
  },
  async remove(url) {
    await callFunction(removeMediaContract, { url });
  },
  async resolveSource(url) {
    const cacheKey = getMediaCacheKey(url);
    const cachedUri = findCachedImage(cacheKey);
    if (cachedUri !== null) return { uri: cachedUri };

    const { backend, settings } = getServices();
    const idToken = await backend.getIdToken();
    if (idToken === null) throw new RefusalError('sign_in_required');
    const downloadUrl = `${settings.functionsOrigin}/${MEDIA_ENDPOINT_NAME}?id=${getMediaId(url)}`;
    return { uri: await downloadImage(cacheKey, downloadUrl, { Authorization: `Bearer ${idToken}` }) };
  },
};
