import { getMediaCacheKey } from '@/lib/backend/serverMediaStore';
import { getServices } from '@/lib/services';
import type { MediaSource } from '@/lib/services/mediaStore';
import { useIsAuthenticated } from '@/lib/session/sessionStore';
import { clearImageCache } from '@/platform/imageCache';
import { isMediaUrl } from '@domain/media/media';

import { useRemoteValue, type RemoteValue } from './useRemoteValue';

/** Lets a recycled list row show its image in the first frame. */
const resolvedSources = new Map<string, MediaSource>();
/** Lets the avatars of one member share a download. */
const pendingSources = new Map<string, Promise<MediaSource>>();

async function loadSource(url: string): Promise<MediaSource> {
  const cacheKey = getMediaCacheKey(url);
  const pendingSource = pendingSources.get(cacheKey) ?? getServices().mediaStore.resolveSource(url);
  pendingSources.set(cacheKey, pendingSource);
  const source = await pendingSource.finally(() => pendingSources.delete(cacheKey));
  resolvedSources.set(cacheKey, source);
  return source;
}

export function clearMediaCache(): void {
  resolvedSources.clear();
  clearImageCache();
}

/** `url` is a `media://` URL, or the URI of a picked image. */
export function useMediaSource(url: string): RemoteValue<MediaSource> {
  const isRemote = isMediaUrl(url);
  return useRemoteValue({
    valueKey: isRemote ? url : null,
    subscriptionKey: String(useIsAuthenticated()),
    cachedValue: isRemote ? resolvedSources.get(getMediaCacheKey(url)) : { uri: url },
    subscribeToValue(onValue, onError) {
      let isCurrent = true;
      loadSource(url).then((source) => isCurrent && onValue(source), onError);
      return () => (isCurrent = false);
    },
  });
}
