import { removeMediaContract, uploadMediaContract } from '@domain/media/contracts';
import { MEDIA_ENDPOINT_NAME } from '@domain/media/media';
import { implementCallable } from '@server/lib/callable';
import type { ServerFeature } from '@server/lib/feature';

import { eraseMemberData, exportMemberData } from './memberData';
import { removeMedia } from './removeMedia';
import { serveMedia } from './serveMedia';
import { uploadMedia } from './uploadMedia';

export { attachMedia } from './attachMedia';
export { deleteMedia } from './mediaDocuments';
export { prepareEvidenceCopy } from './prepareEvidenceCopy';

export const mediaFeature: ServerFeature = {
  callables: [
    // Each request holds several copies of its image in memory.
    implementCallable(uploadMediaContract, uploadMedia, { memory: '512MiB', concurrency: 40 }),
    implementCallable(removeMediaContract, removeMedia),
  ],
  httpEndpoints: [
    { name: MEDIA_ENDPOINT_NAME, options: { cors: true, memory: '512MiB' }, handleRequest: serveMedia },
  ],
  exportMemberData,
  eraseMemberData,
};
