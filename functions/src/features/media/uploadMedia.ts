import type { uploadMediaContract } from '@domain/media/contracts';
import { buildMediaUrl, isMediaAvailable, type MediaContent } from '@domain/media/media';
import { parseMediaPath } from '@domain/media/mediaPath';
import { addMilliseconds, DAY_MS, HOUR_MS } from '@domain/time/durations';
import type { Handler } from '@server/lib/callable';
import { deriveDocumentId } from '@server/lib/crypto';
import { enforceRateLimit, type RateLimit } from '@server/lib/rateLimiter';
import { createRefusal } from '@server/lib/refusal';

import { canViewMedia } from './mediaAccess';
import { readMedia, writeMediaDocuments } from './mediaDocuments';

export const UPLOAD_RATE_LIMIT: RateLimit = { name: 'uploadMedia', maxCount: 60, windowMs: HOUR_MS };
const UNATTACHED_RETENTION_MS = 7 * DAY_MS;

const FILE_SIGNATURES = [
  { mimeType: 'image/jpeg', hexPrefix: 'ffd8ff' },
  { mimeType: 'image/png', hexPrefix: '89504e470d0a1a0a' },
] as const;

function detectMimeType(bytes: Buffer): MediaContent['mimeType'] {
  const header = bytes.toString('hex', 0, 8);
  const signature = FILE_SIGNATURES.find(({ hexPrefix }) => header.startsWith(hexPrefix));
  if (signature === undefined) {
    throw createRefusal('unsupported_image', `File header 0x${header} is neither JPEG nor PNG.`);
  }
  return signature.mimeType;
}

export const uploadMedia: Handler<typeof uploadMediaContract> = async (
  context,
  { requestId, path, base64 },
) => {
  const { firestore, caller } = context;
  const target = parseMediaPath(path);
  if (target.purpose === 'cover' && caller.role !== 'admin') {
    throw createRefusal(
      'admin_required',
      `Member ${caller.id} with role ${caller.role} cannot upload a cover.`,
    );
  }
  if (!(await canViewMedia(firestore, caller, target))) {
    throw createRefusal('image_not_allowed', `Member ${caller.id} has no access to path ${path}.`);
  }
  const bytes = Buffer.from(base64, 'base64');
  const mimeType = detectMimeType(bytes);
  await enforceRateLimit(context, UPLOAD_RATE_LIMIT, caller.id);

  const id = deriveDocumentId(caller.id, path, requestId);
  const url = buildMediaUrl(id);
  await firestore.runTransaction(async (transaction) => {
    const now = context.getCurrentTime();
    if (isMediaAvailable(await readMedia(firestore, transaction, url), now)) return;
    const expiresAt = addMilliseconds(now, UNATTACHED_RETENTION_MS);
    const media = { ...target, id, ownerId: caller.id, createdAt: now, expiresAt };
    writeMediaDocuments(firestore, transaction, media, { mimeType, bytes });
  });
  return { url };
};
