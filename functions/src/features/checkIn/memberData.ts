import { buildHolderScansQuery } from '@domain/checkIn/queries';
import { scanCollection } from '@domain/checkIn/scan';
import type { Member } from '@domain/members/member';
import type { Dependencies } from '@server/lib/dependencies';
import { getReference, iteratePages, readAllPages } from '@server/lib/firestore';

export async function exportMemberData(
  { firestore }: Dependencies,
  member: Member,
): Promise<Record<string, unknown>> {
  const scans = await readAllPages(firestore, buildHolderScansQuery(member.id));
  return {
    doorScans: scans.map(({ eventId, reference, outcome, category, scannedAt }) => ({
      eventId,
      reference,
      outcome,
      category,
      scannedAt,
    })),
  };
}

export async function eraseMemberData({ firestore }: Dependencies, member: Member): Promise<void> {
  for await (const scans of iteratePages(firestore, buildHolderScansQuery(member.id))) {
    const batch = firestore.batch();
    for (const { id } of scans) {
      batch.update(getReference(firestore, scanCollection, id), {
        holderId: null,
        holderName: null,
        hostName: null,
      });
    }
    await batch.commit();
  }
}
