import { FirebaseAuthError } from 'firebase-admin/auth';

import { idSchema } from '@domain/fields';
import {
  isMediaAvailable,
  mediaCollection,
  mediaContentCollection,
  type MediaContent,
} from '@domain/media/media';
import { memberCollection } from '@domain/members/member';
import type { Dependencies } from '@server/lib/dependencies';
import type { HttpEndpoint } from '@server/lib/feature';
import { getReference } from '@server/lib/firestore';

import { canViewMedia } from './mediaAccess';

type RefusalStatus = 401 | 403 | 404;

async function verifyUserId({ auth }: Dependencies, authorization = ''): Promise<string | null> {
  const idToken = /^Bearer (\S+)$/.exec(authorization)?.[1];
  if (idToken === undefined) return null;
  try {
    return (await auth.verifyIdToken(idToken)).uid;
  } catch (error) {
    if (error instanceof FirebaseAuthError && !error.hasCode('internal-error')) return null;
    throw error;
  }
}

async function loadContent(
  { firestore, getCurrentTime }: Dependencies,
  userId: string | null,
  mediaId: string | undefined,
): Promise<MediaContent | RefusalStatus> {
  if (userId === null) return 401;
  if (mediaId === undefined) return 404;
  const [memberSnapshot, mediaSnapshot] = await Promise.all([
    getReference(firestore, memberCollection, userId).get(),
    getReference(firestore, mediaCollection, mediaId).get(),
  ]);
  const member = memberSnapshot.data();
  const media = mediaSnapshot.data();
  if (member === undefined) return 403;
  if (!isMediaAvailable(media, getCurrentTime())) return 404;
  if (!(await canViewMedia(firestore, member, media))) return 403;
  return (await getReference(firestore, mediaContentCollection, mediaId).get()).data() ?? 404;
}

/** `GET ?id=<media id>`, with the member's ID token as a bearer token. */
export const serveMedia: HttpEndpoint['handleRequest'] = async (dependencies, request, response) => {
  // The app keeps its own cache, which it can erase at sign-out; an HTTP cache would outlive the session.
  response.set({ 'Cache-Control': 'private, no-store', 'X-Content-Type-Options': 'nosniff' });
  if (request.method !== 'GET') {
    response.set('Allow', 'GET').sendStatus(405);
    return;
  }
  const userId = await verifyUserId(dependencies, request.get('authorization'));
  const result = await loadContent(dependencies, userId, idSchema.safeParse(request.query.id).data);
  if (typeof result === 'number') response.sendStatus(result);
  else response.type(result.mimeType).send(Buffer.from(result.bytes));
};
