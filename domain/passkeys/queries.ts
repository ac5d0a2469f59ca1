import type { QuerySpec } from '../collection';
import { MAX_PASSKEY_COUNT, passkeyCollection, type Passkey } from './passkey';

export function buildMemberPasskeysQuery(memberId: string): QuerySpec<Passkey> {
  return {
    collection: passkeyCollection,
    filters: [['memberId', '==', memberId]],
    orderBy: [['createdAt', 'asc']],
    limit: MAX_PASSKEY_COUNT,
  };
}
