import type { Member } from '@domain/members/member';
import type { Dependencies } from '@server/lib/dependencies';
import type { ServerFeature } from '@server/lib/feature';

/** Unlike `deleteUser`, `deleteUsers` accepts a user that no longer exists. */
async function eraseAuthUser({ auth }: Dependencies, { id }: Member): Promise<void> {
  const [failure] = (await auth.deleteUsers([id])).errors;
  if (failure !== undefined) throw new Error(`Deleting Auth user ${id} failed.`, { cause: failure.error });
}

/** One erasure pass. A step that fails does not stop the others; the pass rejects at its end. */
export async function eraseAccountData(
  dependencies: Dependencies,
  features: readonly ServerFeature[],
  member: Member,
): Promise<void> {
  const errors: unknown[] = [];
  // Sequential, because several features write the same events and conversations.
  for (const eraseData of [
    eraseAuthUser,
    ...features.flatMap(({ eraseMemberData }) => eraseMemberData ?? []),
  ]) {
    await eraseData(dependencies, member).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) throw new AggregateError(errors, `Erasing the data of member ${member.id} failed.`);
}
