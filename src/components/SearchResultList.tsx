import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from "@shopify/flash-list";
import type { UseQueryResult } from "@tanstack/react-query";
import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import {
  RefreshControl,
  ScrollView,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import type { Pagination } from "../hooks/usePagination";
import { useManualSync } from "../hooks/useSync";
import { spacing } from "../theme/tokens";
import { QueryContent } from "./QueryContent";

interface Props<Item> extends Pick<
  FlashListProps<Item>,
  "keyExtractor" | "renderItem"
> {
  /** The first `pagination.limit` matches of `pagination.filter`. */
  query: UseQueryResult<Item[]>;
  pagination: Pagination;
  /** Shown above the items, and above the loading, error and empty states. */
  header?: ReactElement | null;
  emptyState: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}

/** A paginated list that syncs on a pull, and scrolls to the top for each new filter. */
export function SearchResultList<Item>({
  query,
  pagination: { filter, limit, loadNextPage },
  header,
  emptyState,
  contentStyle,
  ...listProps
}: Props<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const { isSyncing, syncNow } = useManualSync();
  const items = query.data ?? [];

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  function handleEndReached(): void {
    if (items.length === limit) loadNextPage();
  }

  if (items.length === 0) {
    return (
      <ScrollView
        refreshControl={
          <RefreshControl refreshing={isSyncing} onRefresh={syncNow} />
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          contentStyle,
          styles.emptyContent,
        ]}
      >
        {header}
        <QueryContent query={query}>{() => emptyState}</QueryContent>
      </ScrollView>
    );
  }
  return (
    <FlashList
      ref={listRef}
      data={items}
      ListHeaderComponent={header}
      onEndReached={handleEndReached}
      refreshing={isSyncing}
      onRefresh={syncNow}
      // Otherwise a new first item would be inserted above the visible rows.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentStyle]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  emptyContent: { flexGrow: 1, paddingBottom: 0 },
});
