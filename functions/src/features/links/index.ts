import { getInvitationContract } from '@domain/links/contracts';
import { implementCallable } from '@server/lib/callable';
import type { ServerFeature } from '@server/lib/feature';

import { getInvitation } from './getInvitation';
import { serveLinks } from './serveLinks';

export const linksFeature: ServerFeature = {
  callables: [implementCallable(getInvitationContract, getInvitation)],
  httpEndpoints: [{ name: 'serveLinks', handleRequest: serveLinks }],
};
