import { Directory, File, Paths } from 'expo-file-system';

import type { PickedImage } from '@/lib/services/mediaStore';

import { getImageFile } from './imageFiles';

/** The operating system evicts from this directory when storage is low. */
function openCacheDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'media');
  directory.create({ idempotent: true, intermediates: true });
  return directory;
}

export function findCachedImage(cacheKey: string): string | null {
  const file = new File(openCacheDirectory(), cacheKey);
  return file.exists ? file.uri : null;
}

export async function cacheImage(cacheKey: string, image: PickedImage): Promise<void> {
  await getImageFile(image.id).copy(new File(openCacheDirectory(), cacheKey), { overwrite: true });
}

export async function downloadImage(
  cacheKey: string,
  url: string,
  headers: Record<string, string>,
): Promise<string> {
  // Android leaves a partial file behind when a download fails.
  const partialFile = new File(openCacheDirectory(), `${cacheKey}.partial`);
  const file = new File(openCacheDirectory(), cacheKey);
  await File.downloadFileAsync(url, partialFile, { headers, idempotent: true });
  await partialFile.move(file, { overwrite: true });
  return file.uri;
}

export function clearImageCache(): void {
  openCacheDirectory().delete();
}
