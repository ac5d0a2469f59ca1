import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { VipBadge } from '@/components/Badge';
import { cardStyles } from '@/components/Card';
import { CoverArt } from '@/components/CoverArt';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsVip } from '@/hooks/useIsVip';
import { openScreen } from '@/lib/routes/navigation';
import { useMember } from '@/lib/session/sessionStore';

export function MemberCard(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const member = useMember();
  const isVip = useIsVip();
  return (
    <CoverArt
      seed={member.id}
      isBranded
      fade="scrim"
      style={[cardStyles.frame, cardStyles.highlighted, styles.card]}
    >
      <Row>{isVip && <VipBadge />}</Row>
      <Row gap="md">
        <Avatar name={member.firstName} photoUrl={member.photoUrl} size={56} />
        <Column gap="none" isFilling>
          <AppText role="heading" variant="title">
            {member.firstName}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t('profile.memberSince', {
              date: formatDate(member.activatedAt ?? member.createdAt, 'monthYear'),
            })}
          </AppText>
        </Column>
        <IconButton
          icon={Pencil}
          label={t('profile.edit.title')}
          hasBackground
          onPress={() => openScreen('EditProfile')}
        />
      </Row>
    </CoverArt>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 176, justifyContent: 'space-between', padding: spacing.lg },
});
