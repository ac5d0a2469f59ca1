import type { Member } from '@domain/members/member';
import type { listPasskeysContract } from '@domain/passkeys/contracts';
import { buildMemberPasskeysQuery } from '@domain/passkeys/queries';
import type { HandlerOutput } from '@server/lib/callable';
import type { Dependencies } from '@server/lib/dependencies';
import { readAllPages } from '@server/lib/firestore';

export async function listPasskeys(
  { firestore }: Dependencies,
  member: Member,
): Promise<HandlerOutput<typeof listPasskeysContract>> {
  const passkeys = await readAllPages(firestore, buildMemberPasskeysQuery(member.id));
  return {
    passkeys: passkeys.map(({ id, name, createdAt, lastUsedAt }) => ({
      id,
      name,
      createdAt: createdAt.toISOString(),
      lastUsedAt: lastUsedAt?.toISOString() ?? null,
    })),
  };
}
