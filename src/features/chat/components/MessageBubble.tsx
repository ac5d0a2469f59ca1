import Clock from 'lucide-react-native/icons/clock';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { MediaImage } from '@/components/MediaImage';
import { Touchable } from '@/components/Touchable';
import { colors, radii, spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';

import { splitLinks } from '../core/messageLinks';
import type { ThreadOverlay } from '../core/threadOverlay';
import type { ThreadMessage } from '../core/threadRows';

/** Figure spaces as wide as the time, which is drawn over the end of the last line. */
const TIME_SPACER = ` ${'\u2007'.repeat(4)}`;
const IMAGE_WIDTH = 228;

interface MessageBubbleProps {
  message: ThreadMessage;
  isOwn: boolean;
  /** Names the sender for screen readers. */
  senderName: string;
  header?: ReactNode;
  onOpenOverlay: (overlay: ThreadOverlay) => void;
}

function LinkedText({
  text,
  isOwn,
  onLongPress,
}: {
  text: string;
  isOwn: boolean;
  onLongPress: () => void;
}): ReactNode {
  const segments = useMemo(() => splitLinks(text), [text]);
  return segments.map(({ text: segmentText, openLink }, index) =>
    openLink === null ? (
      segmentText
    ) : (
      <Text
        key={index}
        role="link"
        onPress={openLink}
        onLongPress={onLongPress}
        style={[styles.link, !isOwn && styles.incomingLink]}
      >
        {segmentText}
      </Text>
    ),
  );
}

export function MessageBubble({
  message,
  isOwn,
  senderName,
  header,
  onOpenOverlay,
}: MessageBubbleProps): ReactNode {
  const { t } = useTranslation();
  const time = useFormatters().formatDate(message.createdAt, 'time');
  const { body, imageUrl, status } = message;
  const isDeleted = status === 'deleted';
  const isGold = isOwn && !isDeleted;
  const hasImage = imageUrl !== null;
  const isImageOnly = hasImage && body === '';
  const timeColor = isGold && !isImageOnly ? 'onAccent' : 'textSecondary';
  const openOptions = (): void => onOpenOverlay({ type: 'message', messageKey: message.key });

  return (
    <View
      testID="message-bubble"
      style={[
        styles.bubble,
        isGold && styles.ownBubble,
        status === 'unsent' && styles.unsentBubble,
        isDeleted && styles.deletedBubble,
        hasImage && styles.imageBubble,
      ]}
    >
      {/* A sibling behind the content, so that links and the image are not nested in it. */}
      {!isDeleted && (
        <Touchable
          aria-label={t('chat.message.options', { name: senderName, time })}
          hitSlop={spacing.xs}
          onPress={openOptions}
          style={StyleSheet.absoluteFill}
        />
      )}
      {header}
      {hasImage && (
        <Touchable
          aria-label={t('chat.message.openPhoto')}
          onPress={() => onOpenOverlay({ type: 'image', imageUrl })}
          onLongPress={openOptions}
          style={styles.imageFrame}
        >
          <MediaImage url={imageUrl} style={styles.image} />
        </Touchable>
      )}
      {!isImageOnly && (
        <AppText
          color={isDeleted ? 'textMuted' : isOwn ? 'onAccent' : 'textPrimary'}
          // React Native announces pressable text as a link by default.
          accessibilityRole="text"
          suppressHighlighting
          onPress={isDeleted ? undefined : openOptions}
          onLongPress={isDeleted ? undefined : openOptions}
          style={[styles.body, (Boolean(header) || hasImage) && styles.continuedBody]}
        >
          {isDeleted ? (
            t('chat.message.deleted')
          ) : (
            <LinkedText text={body} isOwn={isOwn} onLongPress={openOptions} />
          )}
          {status !== 'unsent' && TIME_SPACER}
        </AppText>
      )}
      {status !== 'unsent' && (
        <View style={[styles.time, isImageOnly && styles.timeOnImage]}>
          {status === 'sending' ? (
            <View role="img" aria-label={t('chat.message.sending')}>
              <Icon icon={Clock} size={14} color={timeColor} />
            </View>
          ) : (
            <AppText variant="small" color={timeColor}>
              {time}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '80%', borderRadius: radii.bubble, backgroundColor: colors.surfaceRaised },
  ownBubble: { backgroundColor: colors.accent },
  unsentBubble: { backgroundColor: colors.accentDim },
  deletedBubble: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.background },
  imageBubble: { width: IMAGE_WIDTH },
  imageFrame: { margin: spacing.xs },
  // A fixed ratio keeps the row's height constant while the image loads.
  image: { width: '100%', aspectRatio: 4 / 3, borderRadius: radii.control },
  body: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm + 1 },
  continuedBody: { paddingTop: 2 },
  link: { textDecorationLine: 'underline' },
  incomingLink: { color: colors.accentPale },
  time: { position: 'absolute', right: spacing.md, bottom: spacing.sm + 2, pointerEvents: 'none' },
  timeOnImage: {
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
});
