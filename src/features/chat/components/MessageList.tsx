import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import { useState, type ReactElement, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { layoutStyles } from '@/components/Layout';
import { ListCell } from '@/components/ListCell';
import { MutationButton } from '@/components/MutationButton';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import type { Mutation } from '@/hooks/useMutation';
import { useMember } from '@/lib/session/sessionStore';

import type { ThreadOverlay } from '../core/threadOverlay';
import type { ThreadRow } from '../core/threadRows';
import { IncomingMessageRow, OwnMessageRow } from './MessageRow';
import { DaySeparator, UnreadSeparator } from './ThreadSeparators';

/** Follows new messages within this fraction of the viewport from the end. An animation would lose a burst. */
const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

interface MessageListProps {
  listRef: RefObject<FlashListRef<ThreadRow> | null>;
  rows: readonly ThreadRow[];
  /** `null` opens at the newest message. */
  initialRowIndex: number | null;
  isGroup: boolean;
  hasOlderMessages: boolean;
  olderPageLoad: Mutation;
  onOpenOverlay: (overlay: ThreadOverlay) => void;
}

export function MessageList({
  listRef,
  rows,
  initialRowIndex,
  isGroup,
  hasOlderMessages,
  olderPageLoad,
  onOpenOverlay,
}: MessageListProps): ReactNode {
  const { t } = useTranslation();
  const memberId = useMember().id;
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);

  function renderRow({ item: row }: { item: ThreadRow }): ReactElement {
    if (row.type === 'day') return <DaySeparator date={row.date} />;
    if (row.type === 'unread') return <UnreadSeparator />;
    if (row.message.senderId === memberId) return <OwnMessageRow row={row} onOpenOverlay={onOpenOverlay} />;
    return <IncomingMessageRow row={row} isGroup={isGroup} onOpenOverlay={onOpenOverlay} />;
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const viewportHeight = nativeEvent.layoutMeasurement.height;
    const endDistance = nativeEvent.contentSize.height - nativeEvent.contentOffset.y - viewportHeight;
    setIsFarFromEnd(endDistance > viewportHeight * SCROLL_ANCHORING.autoscrollToBottomThreshold);
  }

  return (
    <View style={layoutStyles.fill}>
      <FlashList
        ref={listRef}
        testID="message-list"
        data={rows}
        keyExtractor={({ key }) => key}
        getItemType={(row) =>
          row.type === 'message' && row.message.senderId === memberId ? 'own' : row.type
        }
        renderItem={renderRow}
        CellRendererComponent={ListCell}
        initialScrollIndex={initialRowIndex}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onStartReached={hasOlderMessages ? olderPageLoad.runMutation : null}
        onStartReachedThreshold={0.5}
        onScroll={handleScroll}
        ListHeaderComponent={
          <View style={styles.header}>
            {hasOlderMessages && (
              <MutationButton
                label={t(
                  olderPageLoad.errorMessage === null ? 'chat.thread.showOlder' : 'chat.thread.retryOlder',
                )}
                variant="text"
                mutation={olderPageLoad}
              />
            )}
          </View>
        }
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.content}
      />
      {isFarFromEnd && (
        <View style={styles.endButton}>
          <IconButton
            icon={ChevronsDown}
            label={t('chat.thread.scrollToEnd')}
            onPress={() => listRef.current?.scrollToEnd({ animated: false })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // It keeps its height after the last page, so that the rows below do not move.
  header: { minHeight: sizes.touchTarget },
  content: { paddingBottom: spacing.md },
  endButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.surface,
  },
});
