import Crown from 'lucide-react-native/icons/crown';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { layoutStyles, Row } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import { sizes, spacing } from '@/constants/theme';

import type { ThreadOverlay } from '../core/threadOverlay';
import type { MessageRowModel } from '../core/threadRows';
import { useMemberIdentity } from '../core/useIdentity';
import { retryMessage } from '../services/outboxActions';
import { MessageBubble } from './MessageBubble';

interface MessageRowProps {
  row: MessageRowModel;
  onOpenOverlay: (overlay: ThreadOverlay) => void;
}

export function OwnMessageRow({ row: { message, isFirstInRun }, onOpenOverlay }: MessageRowProps): ReactNode {
  const { t } = useTranslation();
  const { outboxEntry } = message;
  return (
    <View style={[styles.row, styles.ownRow, isFirstInRun && styles.runStart]}>
      <MessageBubble message={message} isOwn senderName={t('chat.you')} onOpenOverlay={onOpenOverlay} />
      {message.status === 'unsent' && outboxEntry !== null && (
        <Touchable onPress={() => retryMessage(message.senderId, outboxEntry)} style={styles.retry}>
          <AppText variant="captionStrong" color="error">
            {t('chat.message.notSentRetry')}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

export function IncomingMessageRow({
  row: { message, isFirstInRun, isLastInRun },
  isGroup,
  onOpenOverlay,
}: MessageRowProps & { isGroup: boolean }): ReactNode {
  const { t } = useTranslation();
  const { name, photoUrl, isVip } = useMemberIdentity(message.senderId);
  const header = isGroup && isFirstInRun && (
    <Row gap="xs" style={styles.sender}>
      <AppText variant="captionStrong" color="accent" numberOfLines={1} style={layoutStyles.shrink}>
        {name}
      </AppText>
      {isVip && (
        <View role="img" aria-label={t('common.vip')}>
          <Icon icon={Crown} size={13} color="accentSelected" />
        </View>
      )}
    </Row>
  );
  return (
    <View style={[styles.row, styles.incomingRow, isFirstInRun && styles.runStart]}>
      {isGroup && !isLastInRun && <View style={styles.avatarColumn} />}
      {isGroup && isLastInRun && (
        <Touchable
          aria-label={t('common.openProfile', { name })}
          onPress={() => onOpenOverlay({ type: 'member', memberId: message.senderId })}
          style={[styles.avatarColumn, styles.avatarButton]}
        >
          <Avatar name={name} photoUrl={photoUrl} size={32} />
        </Touchable>
      )}
      <MessageBubble
        message={message}
        isOwn={false}
        senderName={name}
        header={header}
        onOpenOverlay={onOpenOverlay}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  runStart: { paddingTop: spacing.sm + 2 },
  ownRow: { alignItems: 'flex-end' },
  incomingRow: { flexDirection: 'row', alignItems: 'flex-end' },
  avatarColumn: { width: sizes.touchTarget, marginLeft: -spacing.xs },
  // The target may overlap the row above, so that it adds no height to a one-line bubble.
  avatarButton: {
    height: sizes.touchTarget,
    marginTop: -spacing.xs,
    paddingLeft: spacing.xs,
    justifyContent: 'flex-end',
  },
  sender: { paddingHorizontal: spacing.md, paddingTop: spacing.sm + 1, pointerEvents: 'none' },
  retry: { minHeight: sizes.touchTarget, marginVertical: -spacing.xs, justifyContent: 'center' },
});
