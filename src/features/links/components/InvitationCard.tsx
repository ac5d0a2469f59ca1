import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { cardStyles, Divider } from '@/components/Card';
import { CoverArt } from '@/components/CoverArt';
import { Column } from '@/components/Layout';
import { radii, spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { CallableResponse } from '@domain/callable';
import type { getInvitationContract } from '@domain/links/contracts';

import { InviteCode } from './InviteCode';

interface InvitationCardProps extends Partial<CallableResponse<typeof getInvitationContract>> {
  referralCode: string | null;
}

export function InvitationCard({ inviterName, event, referralCode }: InvitationCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <View style={[cardStyles.frame, cardStyles.highlighted, styles.card]}>
      <CoverArt seed="invitation" isBranded fade="scrim" style={styles.cover}>
        <AppText variant="bodyStrong" color="accentPale">
          {inviterName ? t('links.invitation.from', { name: inviterName }) : t('links.invitation.anonymous')}
        </AppText>
        <AppText role="heading" aria-level={2} variant="display">
          {event?.title ?? t('links.invitation.clubTitle')}
        </AppText>
        {event && (
          <AppText color="textSecondary">{formatDate(event.startsAt, 'longDate', event.timeZone)}</AppText>
        )}
      </CoverArt>
      <Column style={styles.details}>
        <AppText color="textSecondary">{t('links.invitation.aboutClub')}</AppText>
        {referralCode !== null && (
          <>
            <Divider />
            <View>
              <InviteCode label={t('links.code.label')} referralCode={referralCode} />
            </View>
          </>
        )}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderRadius: radii.ticket },
  cover: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.xs, padding: spacing.lg, paddingTop: 180 },
  details: { padding: spacing.lg },
});
