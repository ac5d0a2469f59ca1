import type { PickedImage } from '@/lib/services/mediaStore';

/** Returns a data URI, because an object URL ends with the page. */
export function storeImage(_imageId: string, base64: string, mimeType: string): string {
  return `data:${mimeType};base64,${base64}`;
}

export function readImageBase64({ uri }: PickedImage): Promise<string> {
  return Promise.resolve(uri.slice(uri.indexOf(',') + 1));
}

export function discardPickedImage(_image: PickedImage): void {
  // A data URI holds no resource.
}
