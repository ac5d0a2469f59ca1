import { initializeApp } from 'firebase-admin/app';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { buildEmailOwnerQuery } from '@domain/auth/queries';
import { emailSchema } from '@domain/fields';
import { memberCollection, memberSchema, type Member } from '@domain/members/member';
import { profileFormSchema } from '@domain/profile/contracts';
import { writeMember } from '@server/features/members';
import { generateReferralCode } from '@server/features/membership';
import { recordAuditEntry } from '@server/lib/auditLog';
import { createQuery, getCollection } from '@server/lib/firestore';

import { runScript } from './runScript';

const USAGE = 'Usage: GOOGLE_CLOUD_PROJECT=<project id> npm run admin:create -- <email> <first name>';

const argumentsSchema = z.object({
  // Required, so that the credentials' default project is never changed by accident.
  GOOGLE_CLOUD_PROJECT: z.string().min(1),
  email: emailSchema,
  firstName: profileFormSchema.shape.firstName,
});

/** Makes the owner of `email` an active admin, and creates her if needed. Her first sign-in creates her Auth user. */
function createAdmin(firestore: Firestore, email: string, firstName: string): Promise<Member> {
  return firestore.runTransaction(async (transaction) => {
    const now = new Date();
    const { docs } = await transaction.get(createQuery(firestore, buildEmailOwnerQuery(email)));
    const storedMember = docs[0]?.data();
    if (storedMember?.role === 'admin' && storedMember.status === 'active') return storedMember;

    const { id } = getCollection(firestore, memberCollection).doc();
    const referralCode = await generateReferralCode(firestore, transaction);
    const newMember = {
      id,
      authSubject: id,
      email,
      firstName,
      tier: 'standard',
      referralCode,
      locale: 'en',
      createdAt: now,
    };
    const admin = memberSchema.parse({
      ...(storedMember ?? newMember),
      role: 'admin',
      status: 'active',
      statusReason: null,
      activatedAt: storedMember?.activatedAt ?? now,
    });
    writeMember(firestore, transaction, admin);
    recordAuditEntry({ firestore, caller: admin, getCurrentTime: () => now }, transaction, {
      action: 'admin_granted',
      targetId: admin.id,
    });
    return admin;
  });
}

runScript(async () => {
  const [email, ...nameWords] = process.argv.slice(2);
  const { data, error } = argumentsSchema.safeParse({
    ...process.env,
    email,
    firstName: nameWords.join(' '),
  });
  if (error !== undefined) throw new Error(`${z.prettifyError(error)}\n${USAGE}`);

  const projectId = data.GOOGLE_CLOUD_PROJECT;
  const admin = await createAdmin(getFirestore(initializeApp({ projectId })), data.email, data.firstName);
  console.log(
    `${admin.firstName} <${admin.email}> is an admin of ${projectId}. Sign in with "Email me a code".`,
  );
});
