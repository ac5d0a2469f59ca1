import { randomUUID } from 'node:crypto';

import { describe, expect, it, vi } from 'vitest';

import { buildConversation } from '@dev/seed/chatFactories';
import { conversationCollection } from '@domain/chat/conversation';
import { removeMediaContract, uploadMediaContract } from '@domain/media/contracts';
import { getMediaId, mediaCollection, mediaContentCollection } from '@domain/media/media';
import { DAY_MS, HOUR_MS } from '@domain/time/durations';
import { enforceRateLimit } from '@server/lib/rateLimiter';
import { expectRefusal } from '@test/server/expectRefusal';
import { createTestServer } from '@test/server/testServer';

import { attachMedia, deleteMedia, mediaFeature, prepareEvidenceCopy } from '.';
import { serveMedia } from './serveMedia';
import { UPLOAD_RATE_LIMIT } from './uploadMedia';

const createJpeg = (byteCount = 64) => Buffer.concat([Buffer.from('ffd8ffe0', 'hex')], byteCount);

async function setUpClub() {
  const server = createTestServer();
  const { dependencies } = server;
  const [owner, participant, admin] = await Promise.all([
    server.addMember(),
    server.addMember(),
    server.addMember({ role: 'admin' }),
  ]);
  const setParticipants = (participantIds: string[]) =>
    server.addDocuments(conversationCollection, [buildConversation({ id: 'table', participantIds })]);
  await setParticipants([owner.id, participant.id]);

  const uploadImage = async (caller, path, bytes = createJpeg(), requestId = randomUUID()) =>
    (
      await server.callFunction(uploadMediaContract, caller, {
        requestId,
        path,
        base64: bytes.toString('base64'),
      })
    ).url;

  const attachImage = (caller, purpose, url, previousUrl = null) =>
    server.firestore.runTransaction(async (transaction) =>
      (await attachMedia(dependencies, transaction, { ownerId: caller.id, purpose, url, previousUrl }))(),
    );

  /** A guest sends a malformed token, which the real verifier refuses. */
  async function requestImage(caller, url: string, method = 'GET') {
    const verifyIdToken = vi.spyOn(dependencies.auth, 'verifyIdToken');
    if (caller !== null) verifyIdToken.mockResolvedValue({ uid: caller.id } as never);
    const result: { status?: number; mimeType?: string; body?: Buffer } = {};
    const response = {
      set: () => response,
      type: (mimeType) => Object.assign(result, { mimeType }) && response,
      send: (body) => Object.assign(result, { status: 200, body }),
      sendStatus: (status) => Object.assign(result, { status }),
    };
    const request = { method, query: { id: getMediaId(url) }, get: () => 'Bearer token' };
    await serveMedia(dependencies, request as never, response as never);
    verifyIdToken.mockRestore();
    return result;
  }
  const getStatus = async (caller, url: string) => (await requestImage(caller, url)).status;

  return {
    server,
    owner,
    participant,
    admin,
    setParticipants,
    uploadImage,
    attachImage,
    requestImage,
    getStatus,
  };
}

describe('uploadMedia', () => {
  it('stores one image per request id and member', async () => {
    const { server, owner, participant, uploadImage, requestImage } = await setUpClub();
    const requestId = randomUUID();
    const url = await uploadImage(owner, 'conversations/table', createJpeg(), requestId);

    expect(await uploadImage(owner, 'conversations/table', createJpeg(99), requestId)).toBe(url);
    expect(await uploadImage(participant, 'conversations/table', createJpeg(99), requestId)).not.toBe(url);
    expect(await requestImage(participant, url)).toEqual({
      status: 200,
      mimeType: 'image/jpeg',
      body: createJpeg(),
    });
    expect(await server.readDocument(mediaCollection, getMediaId(url))).toMatchObject({
      ownerId: owner.id,
      purpose: 'chat',
      conversationId: 'table',
    });
  });

  it('accepts a PNG and an image just below 700 KB', async () => {
    const { owner, uploadImage, requestImage } = await setUpClub();
    const logoUrl = await uploadImage(owner, 'logos', Buffer.from('89504e470d0a1a0a00', 'hex'));
    const photoUrl = await uploadImage(owner, 'photos', createJpeg(699_999));
    expect((await requestImage(owner, logoUrl)).mimeType).toBe('image/png');
    expect((await requestImage(owner, photoUrl)).body).toHaveLength(699_999);
  });

  it('refuses a wrong size, type, path or caller, and stores nothing', async () => {
    const { server, owner, admin, uploadImage } = await setUpClub();
    await expectRefusal(uploadImage(owner, 'photos', createJpeg(700_001)), 'image_too_large');
    await expectRefusal(uploadImage(owner, 'photos', Buffer.from('<svg></svg>')), 'unsupported_image');
    await expectRefusal(uploadImage(owner, 'photos', Buffer.alloc(0)), 'unsupported_image');
    await expectRefusal(uploadImage(owner, 'conversations/table/messages'), 'invalid_input');
    await expectRefusal(uploadImage(owner, 'covers'), 'admin_required');
    await expectRefusal(uploadImage(owner, 'conversations/missing'), 'image_not_allowed');
    await expectRefusal(uploadImage(admin, 'conversations/table'), 'image_not_allowed');
    await expectRefusal(uploadImage(null, 'photos'), 'sign_in_required');
    expect(await server.readCollection(mediaContentCollection)).toEqual([]);
  });

  it('limits uploads per member and hour', async () => {
    const { server, owner, participant, uploadImage } = await setUpClub();
    for (let count = 0; count < UPLOAD_RATE_LIMIT.maxCount; count += 1) {
      await enforceRateLimit(server.dependencies, UPLOAD_RATE_LIMIT, owner.id);
    }
    await expectRefusal(uploadImage(owner, 'photos'), 'rate_limited');
    await expect(uploadImage(participant, 'photos')).resolves.toMatch(/^media:/);
    server.advanceClock(HOUR_MS);
    await expect(uploadImage(owner, 'photos')).resolves.toMatch(/^media:/);
  });
});

describe('serveMedia', () => {
  it('serves a photo to active members only', async () => {
    const { server, owner, participant, uploadImage, requestImage, getStatus } = await setUpClub();
    const url = await uploadImage(owner, 'photos');
    expect(await getStatus(participant, url)).toBe(200);
    expect(await getStatus(null, url)).toBe(401);
    expect(await getStatus({ id: 'user-without-member' }, url)).toBe(403);
    expect(await getStatus(await server.addMember({ status: 'pending' }), url)).toBe(403);
    expect(await getStatus(await server.addMember({ status: 'suspended' }), url)).toBe(403);
    expect(await getStatus(owner, 'media://missing')).toBe(404);
    expect(await getStatus(owner, 'media://a/b')).toBe(404);
    expect((await requestImage(owner, url, 'POST')).status).toBe(405);
  });

  it('refuses a chat image to an admin outside the conversation and to a member who left', async () => {
    const { owner, participant, admin, setParticipants, uploadImage, getStatus } = await setUpClub();
    const url = await uploadImage(owner, 'conversations/table');
    expect(await getStatus(admin, url)).toBe(403);
    expect(await getStatus(participant, url)).toBe(200);
    await setParticipants([owner.id]);
    expect(await getStatus(participant, url)).toBe(403);
  });

  it('serves evidence to admins only, also after the original is deleted', async () => {
    const { server, owner, admin, uploadImage, getStatus } = await setUpClub();
    const url = await uploadImage(owner, 'conversations/table');
    const copyAsEvidence = () =>
      server.firestore.runTransaction(async (transaction) => {
        const imageCopy = await prepareEvidenceCopy(server.dependencies, transaction, url);
        imageCopy?.writeCopy();
        return imageCopy?.url ?? null;
      });
    const evidenceUrl = await copyAsEvidence();
    await deleteMedia(server.dependencies, url);
    await server.callFunction(removeMediaContract, owner, { url: evidenceUrl });

    expect(await getStatus(owner, url)).toBe(404);
    expect(await getStatus(owner, evidenceUrl)).toBe(403);
    expect(await getStatus(admin, evidenceUrl)).toBe(200);
    expect(await copyAsEvidence()).toBeNull();
  });
});

describe('attachMedia', () => {
  it('keeps an attached image, also when its upload is repeated, and lets the others expire', async () => {
    const { server, owner, uploadImage, attachImage, getStatus } = await setUpClub();
    const requestId = randomUUID();
    const attachedUrl = await uploadImage(owner, 'photos', createJpeg(), requestId);
    const unattachedUrl = await uploadImage(owner, 'photos');
    await attachImage(owner, 'photo', attachedUrl);
    await uploadImage(owner, 'photos', createJpeg(), requestId);
    server.advanceClock(8 * DAY_MS);

    expect(await getStatus(owner, attachedUrl)).toBe(200);
    expect(await server.readDocument(mediaContentCollection, getMediaId(attachedUrl))).toMatchObject({
      expiresAt: null,
    });
    expect(await getStatus(owner, unattachedUrl)).toBe(404);
    await expectRefusal(attachImage(owner, 'photo', unattachedUrl), 'image_not_found');
  });

  it('refuses another member’s image and another purpose, but passes an unchanged URL', async () => {
    const { owner, participant, uploadImage, attachImage } = await setUpClub();
    const photoUrl = await uploadImage(owner, 'photos');
    const chatUrl = await uploadImage(owner, 'conversations/table');
    await expectRefusal(attachImage(participant, 'photo', photoUrl), 'image_not_allowed');
    await expectRefusal(attachImage(owner, 'cover', chatUrl), 'image_not_allowed');
    await expect(attachImage(participant, 'photo', photoUrl, photoUrl)).resolves.toBeUndefined();
  });

  it('deletes a replaced logo, and keeps a cover that another admin may share', async () => {
    const { server, owner, admin, uploadImage, attachImage } = await setUpClub();
    const logoUrl = await uploadImage(owner, 'logos');
    const coverUrl = await uploadImage(admin, 'covers');
    await attachImage(await server.addMember({ role: 'admin' }), 'cover', coverUrl);
    await attachImage(admin, 'cover', null, coverUrl);
    await attachImage(owner, 'logo', null, logoUrl);

    expect(await server.readCollection(mediaCollection)).toMatchObject([
      { purpose: 'cover', expiresAt: null },
    ]);
    expect(await server.readCollection(mediaContentCollection)).toHaveLength(1);
  });
});

it('removeMedia deletes only the caller’s unattached upload', async () => {
  const { server, owner, admin, uploadImage, attachImage, getStatus } = await setUpClub();
  const attachedUrl = await uploadImage(owner, 'photos');
  const unattachedUrl = await uploadImage(owner, 'photos');
  await attachImage(owner, 'photo', attachedUrl);

  await expectRefusal(
    server.callFunction(removeMediaContract, admin, { url: unattachedUrl }),
    'owner_required',
  );
  for (const url of [attachedUrl, unattachedUrl, unattachedUrl])
    await server.callFunction(removeMediaContract, owner, { url });
  expect(await getStatus(owner, attachedUrl)).toBe(200);
  expect(await getStatus(owner, unattachedUrl)).toBe(404);
});

it('exports and erases a member’s own images, but not the club’s covers', async () => {
  const { server, owner, admin, uploadImage } = await setUpClub();
  const photoUrl = await uploadImage(admin, 'photos');
  const remainingUrls = [await uploadImage(admin, 'covers'), await uploadImage(owner, 'photos')];

  expect(await mediaFeature.exportMemberData(server.dependencies, admin)).toMatchObject({
    images: [{ url: photoUrl, purpose: 'photo' }],
  });
  await mediaFeature.eraseMemberData(server.dependencies, admin);
  const remainingIds = (await server.readCollection(mediaContentCollection)).map(({ id }) => id);
  expect(remainingIds.sort()).toEqual(remainingUrls.map(getMediaId).sort());
});
