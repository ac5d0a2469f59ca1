import { Directory, File, Paths } from 'expo-file-system';

import type { PickedImage } from '@/lib/services/mediaStore';

/** Located by id, because iOS moves the document directory when the app is updated. */
export function getImageFile(imageId: string): File {
  return new File(new Directory(Paths.document, 'pickedImages'), imageId);
}

/** Returns a URI that outlives the process. */
export function storeImage(imageId: string, base64: string, _mimeType: string): string {
  const file = getImageFile(imageId);
  file.create({ intermediates: true, overwrite: true });
  file.write(base64, { encoding: 'base64' });
  return file.uri;
}

export function readImageBase64({ id }: PickedImage): Promise<string> {
  return getImageFile(id).base64();
}

export function discardPickedImage({ id }: PickedImage): void {
  const file = getImageFile(id);
  if (file.exists) file.delete();
}
