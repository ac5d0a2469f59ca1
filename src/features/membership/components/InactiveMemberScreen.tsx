import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { RowGroup } from '@/components/Card';
import { CoverArt } from '@/components/CoverArt';
import { layoutStyles, Row } from '@/components/Layout';
import { Logo } from '@/components/Logo';
import { OfflineBanner } from '@/components/OfflineBanner';
import { ScrollContent } from '@/components/Screen';
import { Section } from '@/components/Section';
import { spacing } from '@/constants/theme';
import { AccountSection } from '@/features/account';
import { LegalSection } from '@/features/links';
import { LanguageRow, SignOutButton } from '@/features/profile';

const HERO_ART_HEIGHT = 120;

/** The home screen of a member who is not active: her status, then the controls that every account has. */
export function InactiveMemberScreen({
  title,
  message,
  children,
}: PropsWithChildren<{ title: string; message: string }>): ReactNode {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={[layoutStyles.fill, { paddingBottom: bottom }]}>
      <ScrollContent>
        <CoverArt
          seed="membership"
          isBranded
          fade="background"
          style={[styles.hero, { paddingTop: top + HERO_ART_HEIGHT }]}
        >
          <Row>
            <Logo size={48} />
          </Row>
          <AppText role="heading" variant="display">
            {title}
          </AppText>
        </CoverArt>
        <AppText color="textSecondary">{message}</AppText>
        {children}
        <Section title={t('profile.preferences')}>
          <RowGroup>
            <LanguageRow />
          </RowGroup>
        </Section>
        <LegalSection />
        <AccountSection />
        <SignOutButton />
      </ScrollContent>
      <OfflineBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.sm, margin: -spacing.lg, marginBottom: 0, paddingHorizontal: spacing.lg },
});
