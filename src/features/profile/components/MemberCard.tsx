import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { VipBadge } from '@/components/Badge';
import { cardStyles } from '@/components/Card';
import { CoverArt } from '@/components/CoverArt';
import { Column, Row } from '@/components/Layout';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsVip } from '@/hooks/useIsVip';
import { useMember } from '@/lib/session/sessionStore';
import type { Member } from '@domain/members/member';
import { formatMemberNumber } from '@domain/members/memberNumber';

interface MemberCardProps {
  /** Shown instead of the stored values. */
  draft?: Pick<Member, 'firstName' | 'photoUrl'>;
  action?: ReactNode;
}

export function MemberCard({ draft, action }: MemberCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { id, firstName, photoUrl, activatedAt, createdAt } = { ...useMember(), ...draft };
  const isVip = useIsVip();
  return (
    <CoverArt
      seed={id}
      isBranded
      fade="scrim"
      style={[cardStyles.frame, cardStyles.highlighted, styles.card]}
    >
      <Row>
        {isVip && <VipBadge />}
        <AppText variant="captionStrong" color="accentPale">
          {t('common.memberNumber', { number: formatMemberNumber(id) })}
        </AppText>
      </Row>
      <Row gap="md">
        <Avatar name={firstName} photoUrl={photoUrl} size={56} />
        <Column gap="none" isFilling>
          <AppText role="heading" variant="title" numberOfLines={2}>
            {firstName}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t('profile.memberSince', { date: formatDate(activatedAt ?? createdAt, 'monthYear') })}
          </AppText>
        </Column>
        {action}
      </Row>
    </CoverArt>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 176, gap: spacing.md, justifyContent: 'space-between', padding: spacing.lg },
});
