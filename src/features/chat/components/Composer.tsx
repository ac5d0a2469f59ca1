import Plus from 'lucide-react-native/icons/plus';
import Send from 'lucide-react-native/icons/send';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Column, layoutStyles, Row } from '@/components/Layout';
import { MediaImage } from '@/components/MediaImage';
import { Notice } from '@/components/Notice';
import { Touchable } from '@/components/Touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { pickImage } from '@/features/media';
import { useMutation } from '@/hooks/useMutation';
import { runInBackground } from '@/lib/logging';
import { useMember } from '@/lib/session/sessionStore';
import { useStoredValue } from '@/lib/storage/storedValue';
import { MAX_MESSAGE_LENGTH } from '@domain/chat/message';

import { sendDraft } from '../services/outboxActions';
import { replaceDraftImage, saveDraftText, useDraft } from '../store/drafts';
import { MAX_OUTBOX_SIZE, outboxEntries } from '../store/outboxStore';
import { ComposerInput } from './ComposerInput';

const MIN_COUNTED_LENGTH = MAX_MESSAGE_LENGTH - 200;

export function Composer({
  conversationId,
  onSend,
}: {
  conversationId: string;
  onSend: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const memberId = useMember().id;
  const { text, image: pickedImage } = useDraft(conversationId);
  const isOutboxFull = useStoredValue(outboxEntries).length >= MAX_OUTBOX_SIZE;
  const { length } = text.trim();
  const isTooLong = length > MAX_MESSAGE_LENGTH;

  const imageSelection = useMutation(
    async () => {
      const image = await pickImage('chat');
      if (image !== null) await replaceDraftImage(conversationId, image);
    },
    { allowsOffline: true },
  );

  function sendMessage(): void {
    runInBackground('Queueing the message', sendDraft(memberId, conversationId));
    onSend();
  }

  return (
    <Column gap="sm">
      {isOutboxFull && (
        <Notice tone="warning" message={t('chat.composer.outboxFull', { maximum: MAX_OUTBOX_SIZE })} />
      )}
      {pickedImage !== null && (
        <Row gap="md">
          <MediaImage url={pickedImage.uri} label={t('chat.photo')} style={styles.thumbnail} />
          <AppText variant="caption" color="textMuted" style={layoutStyles.fill}>
            {t('chat.composer.photoHint')}
          </AppText>
          <IconButton
            icon={X}
            label={t('chat.composer.removePhoto')}
            onPress={() =>
              runInBackground('Removing the draft image', replaceDraftImage(conversationId, null))
            }
          />
        </Row>
      )}
      {length >= MIN_COUNTED_LENGTH && (
        <AppText
          variant="small"
          color={isTooLong ? 'error' : 'textMuted'}
          aria-live="polite"
          style={styles.counter}
        >
          {t(isTooLong ? 'chat.composer.tooLong' : 'chat.composer.counter', {
            length,
            maximum: MAX_MESSAGE_LENGTH,
          })}
        </AppText>
      )}
      <Row gap="none" style={styles.controls}>
        <Touchable
          aria-label={t('chat.composer.addPhoto')}
          isDisabled={imageSelection.isDisabled}
          onPress={imageSelection.runMutation}
          style={styles.addButton}
        >
          <View style={[layoutStyles.centered, styles.addCircle]}>
            <Icon icon={Plus} size={22} color="onAccent" />
          </View>
        </Touchable>
        <ComposerInput
          value={text}
          onChangeText={(value) => runInBackground('Saving the draft', saveDraftText(conversationId, value))}
        />
        <IconButton
          icon={Send}
          label={t('chat.composer.send')}
          isDisabled={(length === 0 && pickedImage === null) || isTooLong || isOutboxFull}
          onPress={sendMessage}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { alignItems: 'flex-end', marginRight: -spacing.sm },
  addButton: { width: sizes.touchTarget + 2, height: sizes.touchTarget, justifyContent: 'center' },
  addCircle: { width: 38, height: 38, borderRadius: radii.pill, backgroundColor: colors.accent },
  thumbnail: { width: 56, height: 56, borderRadius: radii.control },
  counter: { textAlign: 'right' },
});
