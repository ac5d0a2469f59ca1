import { randomUUID } from 'node:crypto';

import { onTestFinished } from 'vitest';

import { DEV_FEATURES } from '@dev/functions/devFeatures';
import { runScheduledJobContract } from '@dev/functions/scheduler';
import { buildEvent, buildMember } from '@dev/seed/factories';
import { writeDocuments, writeMembers } from '@dev/seed/seeder';
import { clearEmulators, connectToEmulators } from '@dev/stack/emulatorClient';
import type { CallableContract, CallableRequest, CallableResponse } from '@domain/callable';
import type { CollectionDefinition, StoredDocument } from '@domain/collection';
import { eventCollection, type ClubEvent } from '@domain/events/event';
import type { Member } from '@domain/members/member';
import type { Dependencies } from '@server/lib/dependencies';
import { getCollection, getReference } from '@server/lib/firestore';
import type { MailMessage } from '@server/lib/providers/mailer';

import { testEnvironment } from '../environment';

/** The real handlers on an empty emulator project, with a settable clock and a recording mailer. */
export function createTestServer(overrides: Partial<Dependencies> = {}, projectId = `demo-${randomUUID()}`) {
  const sentMail: MailMessage[] = [];
  let clockOffsetMs = 0;
  const dependencies: Dependencies = {
    ...connectToEmulators(testEnvironment, projectId),
    getCurrentTime: () => new Date(Date.now() + clockOffsetMs),
    mailer: {
      sendMail: async (message) => {
        sentMail.push(message);
      },
    },
    ...overrides,
  };
  const { firestore } = dependencies;
  onTestFinished(async () => {
    await firestore.terminate();
    await clearEmulators(testEnvironment, projectId);
  });

  /** Goes through the callable wrapper and JSON, as a request from `caller` (`null` for a guest) would. */
  async function callFunction<Contract extends CallableContract>(
    contract: Contract,
    caller: { id: string } | null,
    input: CallableRequest<Contract>,
    { signedInAt = dependencies.getCurrentTime(), ipAddress = '127.0.0.1' } = {},
  ) {
    const definition = DEV_FEATURES.flatMap(({ callables = [] }) => callables).find(
      (candidate) => candidate.contract.name === contract.name,
    );
    if (definition === undefined) throw new Error(`Callable ${contract.name} is not registered.`);
    const auth = caller && { uid: caller.id, signedInAt };
    const data = JSON.parse(JSON.stringify(input));
    const output = await definition.invoke(dependencies, { data, auth, ipAddress });
    return contract.output.parse(JSON.parse(JSON.stringify(output))) as CallableResponse<Contract>;
  }

  return {
    projectId,
    dependencies,
    firestore,
    sentMail,
    callFunction,
    runJob: (jobName: string) => callFunction(runScheduledJobContract, null, { jobName }),
    advanceClock(durationMs: number) {
      clockOffsetMs += durationMs;
    },
    async addMember(memberOverrides?: Partial<Member>) {
      const member = buildMember(memberOverrides);
      await writeMembers(firestore, [member]);
      return member;
    },
    async addEvent(eventOverrides?: Partial<ClubEvent>) {
      const event = buildEvent(eventOverrides);
      await writeDocuments(firestore, eventCollection, [event]);
      return event;
    },
    addDocuments: <Model extends StoredDocument>(
      collection: CollectionDefinition<Model>,
      documents: Model[],
    ) => writeDocuments(firestore, collection, documents),
    readDocument: async <Model extends StoredDocument>(collection: CollectionDefinition<Model>, id: string) =>
      (await getReference(firestore, collection, id).get()).data(),
    readCollection: async <Model extends StoredDocument>(collection: CollectionDefinition<Model>) =>
      (await getCollection(firestore, collection).get()).docs.map((document) => document.data()),
  };
}

export type TestServer = ReturnType<typeof createTestServer>;
