import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';
import type { QueryResult } from '@/hooks/useCachedQuery';
import { useIsOffline } from '@/lib/connection';
import { LIST_KEYBOARD_PROPS } from '@/platform/keyboard';

import { Button } from './Button';
import { Column } from './Layout';
import { ListCell } from './ListCell';
import { LoadPlaceholder } from './LoadPlaceholder';
import { Notice } from './Notice';
import type { SkeletonProps } from './Skeleton';

/** Without this, a row inserted at the top would be scrolled out of view. */
const UNANCHORED_POSITION = { disabled: true };

interface QueryListProps<Item> extends SkeletonProps {
  result: QueryResult<Item>;
  renderItem: (item: Item) => ReactElement;
  /** Scrolls with the rows. */
  header?: ReactNode;
  emptyState: ReactElement;
}

/** A full-screen, paginated list of cards, with its loading, empty, offline and error states. */
export function QueryList<Item extends { id: string }>({
  result,
  renderItem,
  header,
  emptyState,
  ...skeletonProps
}: QueryListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  // In a browser a covered screen has zero size, so its list is always at its end.
  const isFocused = useIsFocused();
  const hasRefreshFailed = result.status === 'ready' && result.errorMessage !== null;
  const isLoadingMore = result.hasMore && result.items.length > 0 && !isOffline && !hasRefreshFailed;
  return (
    <FlashList
      // Covered rows measure zero in a browser. If all of them are removed, nothing corrects FlashList's
      // height estimate, and it never renders a row again.
      key={String(!isFocused && result.items.length === 0)}
      data={result.items}
      CellRendererComponent={ListCell}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <View style={styles.row}>{renderItem(item)}</View>}
      ListHeaderComponent={
        <Column style={(Boolean(header) || hasRefreshFailed) && styles.row}>
          {header}
          {hasRefreshFailed && <Notice message={result.errorMessage} tone="warning" />}
          {hasRefreshFailed && (
            <Button label={t('common.retry')} variant="secondary" onPress={result.retryLoad} />
          )}
        </Column>
      }
      ListEmptyComponent={
        result.status === 'ready' ? emptyState : <LoadPlaceholder state={result} {...skeletonProps} />
      }
      ListFooterComponent={
        isLoadingMore ? <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} /> : null
      }
      onEndReached={isFocused ? result.loadMore : undefined}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={UNANCHORED_POSITION}
      keyboardShouldPersistTaps="handled"
      {...LIST_KEYBOARD_PROPS}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { padding: spacing.lg }, row: { paddingBottom: spacing.md } });
