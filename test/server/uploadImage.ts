import { randomUUID } from 'node:crypto';

import { uploadMediaContract } from '@domain/media/contracts';
import type { MediaPath } from '@domain/media/mediaPath';

import type { TestServer } from './testServer';

const JPEG_HEADER_BASE64 = Buffer.from('ffd8ffe0', 'hex').toString('base64');

/** Returns the `media://` URL of a new upload by `owner`. */
export async function uploadImage(server: TestServer, owner: { id: string }, path: MediaPath) {
  const input = { requestId: randomUUID(), path, base64: JPEG_HEADER_BASE64 };
  return (await server.callFunction(uploadMediaContract, owner, input)).url;
}
