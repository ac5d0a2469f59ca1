import { LinearGradient } from 'expo-linear-gradient';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Globe from 'lucide-react-native/icons/globe';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { cardStyles, RowGroup } from '@/components/Card';
import { CoverCard } from '@/components/CoverCard';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Section, SectionLabel } from '@/components/Section';
import { gradients, spacing } from '@/constants/theme';
import { MemberRow } from '@/features/moderation';
import { useFormatters } from '@/hooks/useFormatters';
import { openExternalUrl } from '@/platform/externalUrl';
import type { Business } from '@domain/directory/business';
import { CATEGORY_NAMES } from '@domain/directory/categories';
import { createMailUrl, formatHostname } from '@domain/externalUrl';

import { BusinessLogo } from './BusinessLogo';

function ContactSection({ business: { website, contactEmail, ownerId } }: { business: Business }): ReactNode {
  const { t } = useTranslation();
  if (website === null && contactEmail === null && ownerId === null) return null;
  return (
    <Section title={t('directory.detail.contact')}>
      <RowGroup>
        {website !== null && (
          <ListRow
            icon={Globe}
            title={t('directory.detail.website')}
            subtitle={formatHostname(website)}
            onPress={() => void openExternalUrl(website)}
          />
        )}
        {contactEmail !== null && (
          <ListRow
            icon={Mail}
            title={t('directory.detail.email')}
            subtitle={contactEmail}
            onPress={() =>
              void openExternalUrl(createMailUrl(contactEmail, t('directory.detail.mailSubject')))
            }
          />
        )}
        {ownerId !== null && <MemberRow memberId={ownerId} subtitle={t('directory.detail.owner')} />}
      </RowGroup>
    </Section>
  );
}

/** The listing as every member sees it. */
export function BusinessProfile({ business }: { business: Business }): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  return (
    <>
      <CoverCard
        seed={business.id}
        title={business.name}
        subtitle={CATEGORY_NAMES[business.category][locale]}
        leading={business.logoUrl !== null && <BusinessLogo business={business} size={64} />}
      />
      {business.offer !== null && (
        <LinearGradient colors={gradients.ticket} style={[cardStyles.frame, cardStyles.highlighted]}>
          <Row gap="md" style={styles.offer}>
            <Icon icon={BadgePercent} size={28} color="accentSelected" />
            <Column gap="xs" isFilling>
              <SectionLabel title={t('directory.detail.offer')} />
              <AppText variant="bodyStrong" selectable>
                {business.offer}
              </AppText>
            </Column>
          </Row>
        </LinearGradient>
      )}
      <Section title={t('directory.detail.about')}>
        <AppText color="textSecondary" selectable>
          {business.description}
        </AppText>
      </Section>
      <ContactSection business={business} />
    </>
  );
}

const styles = StyleSheet.create({ offer: { padding: spacing.lg } });
