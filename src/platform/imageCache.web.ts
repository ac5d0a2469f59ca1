import type { PickedImage } from '@/lib/services/mediaStore';

/** In memory only, so that a shared computer keeps no member's images. */
const cachedUris = new Map<string, string>();

export function findCachedImage(cacheKey: string): string | null {
  return cachedUris.get(cacheKey) ?? null;
}

export function cacheImage(cacheKey: string, image: PickedImage): Promise<void> {
  cachedUris.set(cacheKey, image.uri);
  return Promise.resolve();
}

export async function downloadImage(
  cacheKey: string,
  url: string,
  headers: Record<string, string>,
): Promise<string> {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}.`);
  const uri = URL.createObjectURL(await response.blob());
  cachedUris.set(cacheKey, uri);
  return uri;
}

export function clearImageCache(): void {
  for (const uri of cachedUris.values()) URL.revokeObjectURL(uri);
  cachedUris.clear();
}
