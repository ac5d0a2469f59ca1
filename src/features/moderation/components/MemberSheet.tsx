import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Badge, VipBadge } from '@/components/Badge';
import { RowGroup } from '@/components/Card';
import { Column, layoutStyles, Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { MutationButton } from '@/components/MutationButton';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Skeleton } from '@/components/Skeleton';
import { useMutation } from '@/hooks/useMutation';
import { useProfile } from '@/hooks/useProfile';
import { useIsOffline } from '@/lib/connection';
import { openPrivateConversation } from '@/lib/routes/privateConversation';
import { useMember } from '@/lib/session/sessionStore';
import type { Profile } from '@domain/members/member';
import { formatMemberNumber } from '@domain/members/memberNumber';

import { useBlockedMemberIds } from '../core/useBlocks';
import { confirmBlockChange } from '../services/blockActions';
import { ReportSheet } from './ReportSheet';

function MemberDetails({ profile, onReport }: { profile: Profile; onReport: () => void }): ReactNode {
  const { t } = useTranslation();
  const isSelf = useMember().id === profile.id;
  const isBlocked = useBlockedMemberIds().has(profile.id);
  const blockAction = isBlocked ? 'unblock' : 'block';
  const blockChange = useMutation(() => confirmBlockChange(blockAction, profile.id, profile.firstName));
  const messaging = useMutation(() => openPrivateConversation(profile.id));

  return (
    <>
      <Column gap="sm" style={layoutStyles.centered}>
        <Avatar name={profile.firstName} photoUrl={profile.photoUrl} size={88} />
        <AppText variant="title" isCentered style={styles.name}>
          {profile.firstName}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t('common.memberNumber', { number: formatMemberNumber(profile.id) })}
        </AppText>
        <Row>
          {profile.isVip && <VipBadge />}
          {isBlocked && <Badge label={t('moderation.member.blocked')} tone="error" icon={Ban} />}
        </Row>
      </Column>
      {!isSelf && !isBlocked && (
        <MutationButton mutation={messaging} label={t('moderation.member.message')} icon={MessageCircle} />
      )}
      {!isSelf && (
        <RowGroup>
          <ListRow
            icon={isBlocked ? UserRoundCheck : Ban}
            title={t(`moderation.${blockAction}.action`)}
            hasChevron={false}
            isDisabled={blockChange.isDisabled}
            onPress={blockChange.runMutation}
          />
          <ListRow
            icon={Flag}
            tone="error"
            title={t('moderation.report.action')}
            hasChevron={false}
            isDisabled={blockChange.isDisabled}
            onPress={onReport}
          />
        </RowGroup>
      )}
    </>
  );
}

/** Another member's public profile, with Message, Block or Unblock, and Report. */
export function MemberSheet({ memberId, onClose }: { memberId: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile(memberId);
  const isOffline = useIsOffline();
  const [isReporting, setIsReporting] = useState(false);
  if (isReporting)
    return <ReportSheet target={{ targetType: 'member', targetId: memberId }} onClose={onClose} />;
  return (
    <Sheet
      title={t(profile === null ? 'common.formerMember' : 'moderation.targets.member')}
      onClose={onClose}
    >
      {profile && <MemberDetails profile={profile} onReport={() => setIsReporting(true)} />}
      {profile === null && <AppText color="textSecondary">{t('moderation.member.deleted')}</AppText>}
      {profile === undefined &&
        (isOffline ? (
          <Notice tone="warning" message={t('common.offline.message')} />
        ) : (
          <Skeleton cardCount={2} />
        ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ name: { maxWidth: '100%' } });
