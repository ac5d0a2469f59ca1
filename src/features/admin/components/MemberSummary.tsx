import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { VipBadge } from '@/components/Badge';
import { Card, Divider } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { useFormatters } from '@/hooks/useFormatters';
import { LANGUAGE_NAMES } from '@domain/locale';
import type { Member } from '@domain/members/member';
import { formatMemberNumber } from '@domain/members/memberNumber';

import { useMemberName } from '../core/useMemberName';
import { AdminBadge, StateBadge } from './MemberBadges';

function FactRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Row isWrapping style={styles.fact}>
      <AppText color="textMuted">{label}</AppText>
      <AppText>{value}</AppText>
    </Row>
  );
}

export function MemberSummary({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const referrerName = useMemberName(member.referredBy);
  return (
    <Card>
      <Row gap="md">
        <Avatar name={member.firstName} photoUrl={member.photoUrl} size={56} />
        <Column gap="none" isFilling>
          <AppText role="heading" aria-level={2} variant="title">
            {member.firstName}
          </AppText>
          <AppText variant="caption" color="textSecondary" selectable>
            {member.email}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {t('common.memberNumber', { number: formatMemberNumber(member.id) })}
          </AppText>
        </Column>
      </Row>
      <Row isWrapping>
        <StateBadge member={member} />
        {member.role === 'admin' && <AdminBadge />}
        {member.tier === 'vip' && <VipBadge />}
      </Row>
      <Divider />
      <FactRow label={t('admin.member.appliedAt')} value={formatDate(member.createdAt, 'dateWithYear')} />
      {member.referredBy !== null && <FactRow label={t('admin.member.referredBy')} value={referrerName} />}
      {member.activatedAt !== null && (
        <>
          <FactRow
            label={t('admin.member.activatedAt')}
            value={formatDate(member.activatedAt, 'dateWithYear')}
          />
          <FactRow label={t('admin.member.referralCount')} value={formatNumber(member.referralCount)} />
        </>
      )}
      <FactRow label={t('profile.language')} value={LANGUAGE_NAMES[member.locale]} />
    </Card>
  );
}

const styles = StyleSheet.create({ fact: { justifyContent: 'space-between' } });
