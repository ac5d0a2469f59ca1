import { buildMediaUrl } from '@domain/media/media';
import { buildPersonalMediaQuery } from '@domain/media/queries';
import type { ServerFeature } from '@server/lib/feature';
import { iteratePages, readAllPages } from '@server/lib/firestore';

import { deleteMedia } from './mediaDocuments';

/** Lists her images without their bytes, which could exceed the size limit of a callable's response. */
export const exportMemberData: ServerFeature['exportMemberData'] = async ({ firestore }, member) => ({
  images: (await readAllPages(firestore, buildPersonalMediaQuery(member.id))).map(
    ({ id, purpose, conversationId, createdAt }) => ({
      url: buildMediaUrl(id),
      purpose,
      conversationId,
      createdAt,
    }),
  ),
});

export const eraseMemberData: ServerFeature['eraseMemberData'] = async (dependencies, member) => {
  for await (const page of iteratePages(dependencies.firestore, buildPersonalMediaQuery(member.id))) {
    await Promise.all(page.map(({ id }) => deleteMedia(dependencies, buildMediaUrl(id))));
  }
};
