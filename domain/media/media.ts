import { z } from 'zod';

import { defineCollection } from '../collection';
import { idSchema, instantSchema, makeNullable } from '../fields';

/** Keeps an image below Firestore's 1 MiB document limit. */
const MAX_IMAGE_KILOBYTES = 700;
export const MAX_IMAGE_BASE64_LENGTH = Math.floor((MAX_IMAGE_KILOBYTES * 1000) / 3) * 4;

/** The HTTP function that serves images. */
export const MEDIA_ENDPOINT_NAME = 'serveMedia';

const MEDIA_URL_PREFIX = 'media://';

const mediaSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  purpose: z.enum(['photo', 'cover', 'logo', 'chat', 'evidence']),
  conversationId: makeNullable(idSchema),
  createdAt: instantSchema,
  /** `null` once a document refers to the image. */
  expiresAt: makeNullable(instantSchema),
});
export type Media = z.infer<typeof mediaSchema>;
export type UploadPurpose = Exclude<Media['purpose'], 'evidence'>;
export const mediaCollection = defineCollection('media', mediaSchema);

/** The bytes of the media document with the same id, stored apart so that rules and transactions never load them. */
const mediaContentSchema = z.object({
  id: idSchema,
  mimeType: z.enum(['image/jpeg', 'image/png']),
  bytes: z.custom<Uint8Array>((value) => value instanceof Uint8Array),
  expiresAt: makeNullable(instantSchema),
});
export type MediaContent = z.infer<typeof mediaContentSchema>;
export const mediaContentCollection = defineCollection('mediaContents', mediaContentSchema);

export function buildMediaUrl(mediaId: string): string {
  return MEDIA_URL_PREFIX + mediaId;
}

export function isMediaUrl(url: string): boolean {
  return url.startsWith(MEDIA_URL_PREFIX);
}

/** Precondition: `url` matches `mediaUrlSchema`. */
export function getMediaId(url: string): string {
  return url.slice(MEDIA_URL_PREFIX.length);
}

/** A TTL policy deletes a document some time after its expiry, so readers check the expiry themselves. */
export function isMediaAvailable(media: Media | undefined, now: Date): media is Media {
  return media !== undefined && (media.expiresAt === null || media.expiresAt > now);
}
