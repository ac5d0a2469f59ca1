import type { Member } from '@domain/members/member';
import { splitSearchWords } from '@domain/search';
import { addMilliseconds, DAY_MS } from '@domain/time/durations';

import { TEST_LOGINS, TEST_PASSWORD } from '../testLogins';
import { buildMember } from './factories';
import { writeMembers, type Seeder } from './seeder';

const ISTANBUL_NAMES =
  'Ayşe Koçak,Ayşe Aydın,Ayşegül Tan,Çağla Şen,İpek Erdem,Işıl Yurt,Melis Akın,Nil Özer,Özge Bulut,Pınar Ateş,Selin Kaya,Şebnem Uslu,Ece Demir,Gizem Polat,Burcu Güneş,Ceren Aksoy,Deniz Ekin,Esra Toprak,Nazlı Ergin,Yasemin Işık';
const LONDON_NAMES =
  'Amara Okafor,Charlotte Reed,Freya Lund,Grace Whitfield,Imogen Hale,Maya Patel,Niamh Byrne,Priya Nair,Rosa Marín,Sophie Clarke';

function createIdentities(
  names: string,
  locale: Member['locale'],
): Pick<Member, 'id' | 'firstName' | 'email' | 'locale'>[] {
  return names.split(',').map((fullName) => {
    const words = splitSearchWords(fullName);
    const [firstName = ''] = fullName.split(' ');
    return { id: words.join('-'), firstName, email: `${words.join('.')}@example.com`, locale };
  });
}

/** Active members without a password, with ids such as `ayse-kocak`. */
export const SAMPLE_MEMBERS = [
  ...createIdentities(ISTANBUL_NAMES, 'tr'),
  ...createIdentities(LONDON_NAMES, 'en'),
];

export const seedMembers: Seeder = async ({ auth, firestore, getCurrentTime }) => {
  const subtractDays = (dayCount: number): Date => addMilliseconds(getCurrentTime(), -dayCount * DAY_MS);
  const loginMembers = [
    buildMember({ ...TEST_LOGINS.admin, role: 'admin', createdAt: subtractDays(700) }),
    buildMember({ ...TEST_LOGINS.standard, referralCode: 'H7RK29MD' }),
    buildMember({ ...TEST_LOGINS.vip, tier: 'vip', createdAt: subtractDays(500) }),
    buildMember({ ...TEST_LOGINS.newcomer, createdAt: subtractDays(3) }),
    buildMember({ ...TEST_LOGINS.pending, status: 'pending', createdAt: subtractDays(1) }),
    buildMember({
      ...TEST_LOGINS.suspended,
      status: 'suspended',
      statusReason: 'Repeated advertising in group chats.',
    }),
  ].map((member) => ({ ...member, hasPassword: true }));
  const sampleMembers = SAMPLE_MEMBERS.map((identity, index) =>
    buildMember({
      ...identity,
      tier: index % 6 === 4 ? 'vip' : 'standard',
      createdAt: subtractDays(60 + index * 17),
    }),
  );

  await Promise.all([
    writeMembers(firestore, [...loginMembers, ...sampleMembers]),
    ...loginMembers.map(({ id, email }) =>
      auth.createUser({ uid: id, email, emailVerified: true, password: TEST_PASSWORD }),
    ),
  ]);
};
