import { buildHolderScansQuery } from '@domain/checkIn/queries';
import type { Member } from '@domain/members/member';
import type { Dependencies } from '@server/lib/dependencies';
import { readAllPages } from '@server/lib/firestore';
import { updateAllPages } from '@server/lib/updateAllPages';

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
  await updateAllPages(firestore, buildHolderScansQuery(member.id), {
    holderId: null,
    holderName: null,
    hostName: null,
  });
}
