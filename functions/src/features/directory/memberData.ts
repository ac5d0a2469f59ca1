import { businessCollection } from '@domain/directory/business';
import { buildOwnBusinessQuery } from '@domain/directory/queries';
import { deleteMedia } from '@server/features/media';
import type { ServerFeature } from '@server/lib/feature';
import { getReference, readAllPages } from '@server/lib/firestore';
import { redactAuditEntries } from '@server/lib/redactAuditEntries';

export const exportMemberData: ServerFeature['exportMemberData'] = async ({ firestore }, member) => {
  const businesses = await readAllPages(firestore, buildOwnBusinessQuery(member.id));
  return { businesses: businesses.map(({ searchTokens, sortKey, revision, ...business }) => business) };
};

export const eraseMemberData: ServerFeature['eraseMemberData'] = async (dependencies, member) => {
  const { firestore } = dependencies;
  for (const { id, logoUrl } of await readAllPages(firestore, buildOwnBusinessQuery(member.id))) {
    // A logo that an admin uploaded is not among the member's own media.
    await deleteMedia(dependencies, logoUrl);
    await redactAuditEntries(firestore, id);
    await getReference(firestore, businessCollection, id).delete();
  }
};
