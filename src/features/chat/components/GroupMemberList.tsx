import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { VipBadge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { layoutStyles } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { colors } from '@/constants/theme';
import { useBlockedMemberIds } from '@/features/moderation';
import { useMutation } from '@/hooks/useMutation';
import { callFunction } from '@/lib/backend/callFunction';
import { requestConfirmation } from '@/lib/overlays/confirmation';
import { useMember } from '@/lib/session/sessionStore';
import { removeGroupMemberContract } from '@domain/chat/contracts';
import { getGroupOwnerId, type Conversation } from '@domain/chat/conversation';
import { PAGE_SIZE } from '@domain/collection';

import { useMemberIdentity } from '../core/useIdentity';

interface GroupMemberListProps {
  group: Conversation;
  onOpenMember: (memberId: string) => void;
}

function GroupMemberRow({
  group,
  memberId,
  isBlocked,
  onOpenMember,
}: GroupMemberListProps & { memberId: string; isBlocked: boolean }): ReactNode {
  const { t } = useTranslation();
  const viewerId = useMember().id;
  const ownerId = getGroupOwnerId(group);
  const isViewer = memberId === viewerId;
  const { name, photoUrl, isVip } = useMemberIdentity(memberId);
  const removal = useMutation(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('chat.group.removeTitle', { name }),
      message: t('chat.group.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await callFunction(removeGroupMemberContract, { conversationId: group.id, memberId });
  });
  const labels = [
    isViewer && t('chat.you'),
    memberId === ownerId && t('chat.group.owner'),
    isBlocked && t('chat.group.blocked'),
  ].filter(Boolean);

  return (
    <View style={styles.row}>
      <View style={layoutStyles.fill}>
        <ListRow
          title={name}
          titleAccessory={isVip && <VipBadge />}
          subtitle={labels.join(' · ') || undefined}
          leading={<Avatar name={name} photoUrl={photoUrl} />}
          hasChevron={viewerId !== ownerId}
          onPress={isViewer ? undefined : () => onOpenMember(memberId)}
        />
      </View>
      {viewerId === ownerId && !isViewer && (
        <View style={styles.action}>
          <IconButton
            icon={UserRoundMinus}
            label={t('chat.group.removeMember', { name })}
            isDisabled={removal.isDisabled}
            onPress={removal.runMutation}
          />
        </View>
      )}
    </View>
  );
}

/** Each row reads a profile, so a large group shows them a page at a time. */
export function GroupMemberList(props: GroupMemberListProps): ReactNode {
  const { t } = useTranslation();
  const { participantIds } = props.group;
  const blockedMemberIds = useBlockedMemberIds();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <Section title={t('chat.memberCount', { count: participantIds.length })}>
      <RowGroup>
        {participantIds.slice(0, visibleCount).map((memberId) => (
          <GroupMemberRow
            key={memberId}
            {...props}
            memberId={memberId}
            isBlocked={blockedMemberIds.has(memberId)}
          />
        ))}
      </RowGroup>
      {participantIds.length > visibleCount && (
        <Button
          label={t('common.showMore')}
          variant="text"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  action: { justifyContent: 'center', borderTopWidth: 1, borderColor: colors.border },
});
