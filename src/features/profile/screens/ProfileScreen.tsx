import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { ScrollContent, TabScreen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { AccountSection } from '@/features/account';
import { InviteCodeCard, LegalSection } from '@/features/links';
import type { ScreenProps } from '@/lib/routes';
import { openScreen } from '@/lib/routes/navigation';
import { useMember } from '@/lib/session/sessionStore';

import { LanguageRow } from '../components/LanguageRow';
import { MemberCard } from '../components/MemberCard';
import { SignOutButton } from '../components/SignOutButton';

export function ProfileScreen({ renderSlot }: ScreenProps<'Profile'>): ReactNode {
  const { t } = useTranslation();
  const { role } = useMember();
  return (
    <TabScreen>
      <ScrollContent>
        <MemberCard
          action={
            <IconButton
              icon={Pencil}
              label={t('profile.edit.title')}
              hasBackground
              onPress={() => openScreen('EditProfile')}
            />
          }
        />
        <InviteCodeCard />
        {role === 'admin' && (
          <RowGroup>
            <ListRow
              icon={ShieldCheck}
              title={t('admin.title')}
              subtitle={t('admin.summary')}
              onPress={() => openScreen('AdminHome')}
            />
          </RowGroup>
        )}
        {renderSlot('profileSections', {})}
        <Section title={t('profile.security')}>
          <RowGroup>{renderSlot('securityRows', {})}</RowGroup>
        </Section>
        <Section title={t('profile.preferences')}>
          <RowGroup>
            <LanguageRow />
            {renderSlot('preferenceRows', {})}
          </RowGroup>
        </Section>
        <LegalSection />
        <AccountSection />
        <SignOutButton />
      </ScrollContent>
    </TabScreen>
  );
}
