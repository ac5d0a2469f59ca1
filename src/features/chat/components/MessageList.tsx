import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import { useRef, useState, type ReactElement, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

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
  const [isCollapsed, setIsCollapsed] = useState(false);
  /** The row at the top when the list mounts. `undefined` mounts it at the end. */
  const [mountRowKey, setMountRowKey] = useState(
    initialRowIndex === null ? undefined : rows[initialRowIndex]?.key,
  );
  const topRowKeyRef = useRef(mountRowKey);
  const mountRowIndex = rows.findIndex(({ key }) => key === mountRowKey);

  function renderRow({ item: row }: { item: ThreadRow }): ReactElement {
    if (row.type === 'day') return <DaySeparator date={row.date} />;
    if (row.type === 'unread') return <UnreadSeparator />;
    if (row.message.senderId === memberId) return <OwnMessageRow row={row} onOpenOverlay={onOpenOverlay} />;
    return <IncomingMessageRow row={row} isGroup={isGroup} onOpenOverlay={onOpenOverlay} />;
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const viewportHeight = nativeEvent.layoutMeasurement.height;
    if (viewportHeight === 0) return;
    const endDistance = nativeEvent.contentSize.height - nativeEvent.contentOffset.y - viewportHeight;
    const isNearEnd = endDistance <= viewportHeight * SCROLL_ANCHORING.autoscrollToBottomThreshold;
    setIsFarFromEnd(!isNearEnd);
    topRowKeyRef.current = isNearEnd ? undefined : rows[listRef.current?.getFirstVisibleIndex() ?? 0]?.key;
  }

  /** A covered screen has no size on web. FlashList would measure each row as empty and lose its position. */
  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const hasZeroWidth = nativeEvent.layout.width === 0;
    setIsCollapsed(hasZeroWidth);
    if (hasZeroWidth) setMountRowKey(topRowKeyRef.current);
  }

  if (isCollapsed) return <View style={layoutStyles.fill} onLayout={handleLayout} />;
  return (
    <View style={layoutStyles.fill} onLayout={handleLayout}>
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
        initialScrollIndex={mountRowIndex === -1 ? null : mountRowIndex}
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
