import { auditCollection, type AuditEntry } from '@domain/audit/auditEntry';
import { memberCollection, type Member } from '@domain/members/member';
import { referralCollection, type Referral } from '@domain/membership/referral';
import { addMilliseconds, DAY_MS } from '@domain/time/durations';
import { getReference } from '@server/lib/firestore';

import { TEST_LOGINS } from '../testLogins';
import { SAMPLE_EVENTS } from './events';
import { buildMember } from './factories';
import { writeDocuments, writeMembers, type Seeder } from './seeder';

const { admin, newcomer, standard, suspended, vip } = TEST_LOGINS;

/** The sample members who joined with the standard login's code. */
const REFEREE_IDS = ['melis-akin', 'nil-ozer', 'ece-demir', 'maya-patel'];

const APPLICANTS: (Partial<Member> & { ageDays: number })[] = [
  {
    id: 'bahar-sezer',
    firstName: 'Bahar',
    email: 'bahar.sezer@example.com',
    locale: 'tr',
    referredBy: vip.id,
    ageDays: 3,
  },
  {
    id: 'nadia-rahman',
    firstName: 'Nadia',
    email: 'nadia.rahman@example.com',
    referredBy: 'priya-nair',
    ageDays: 2,
  },
  { id: 'irem-cetin', firstName: 'İrem', email: 'irem.cetin@example.com', locale: 'tr', ageDays: 0.2 },
];

const AUDIT_ENTRIES: (Partial<AuditEntry> & Pick<AuditEntry, 'action' | 'targetId'> & { ageDays: number })[] =
  [
    {
      action: 'event_saved',
      targetId: SAMPLE_EVENTS.retreat.id,
      targetLabel: SAMPLE_EVENTS.retreat.title,
      ageDays: 1.1,
    },
    { action: 'member_approved', targetId: newcomer.id, ageDays: 3 },
    {
      action: 'member_suspended',
      targetId: suspended.id,
      reason: 'Repeated advertising in group chats.',
      ageDays: 5.3,
    },
    {
      action: 'event_saved',
      targetId: SAMPLE_EVENTS.gala.id,
      targetLabel: SAMPLE_EVENTS.gala.title,
      ageDays: 21.2,
    },
  ];

function buildReferral(
  referrerId: string,
  refereeId: string,
  createdAt: Date,
  creditedAt: Date | null,
): Referral {
  return { id: refereeId, referrerId, refereeId, source: 'code', eventId: null, createdAt, creditedAt };
}

export const seedMembership: Seeder = async ({ firestore, getCurrentTime }) => {
  const subtractDays = (dayCount: number): Date => addMilliseconds(getCurrentTime(), -dayCount * DAY_MS);
  const applicants = APPLICANTS.map(({ ageDays, ...fields }) =>
    buildMember({ ...fields, status: 'pending', createdAt: subtractDays(ageDays) }),
  );
  const referrals = [
    ...REFEREE_IDS.map((id) => buildReferral(standard.id, id, subtractDays(60), subtractDays(60))),
    ...applicants.flatMap(({ id, referredBy, createdAt }) =>
      referredBy === null ? [] : buildReferral(referredBy, id, createdAt, null),
    ),
  ];
  const auditEntries = AUDIT_ENTRIES.map(({ ageDays, ...fields }, index) =>
    auditCollection.schema.parse({
      ...fields,
      id: `audit-${index}`,
      actorId: admin.id,
      createdAt: subtractDays(ageDays),
    }),
  );
  const batch = firestore.batch();
  batch.update(getReference(firestore, memberCollection, standard.id), { referralCount: REFEREE_IDS.length });
  for (const id of REFEREE_IDS)
    batch.update(getReference(firestore, memberCollection, id), { referredBy: standard.id });

  await Promise.all([
    batch.commit(),
    writeMembers(firestore, applicants),
    writeDocuments(firestore, referralCollection, referrals),
    writeDocuments(firestore, auditCollection, auditEntries),
  ]);
};
