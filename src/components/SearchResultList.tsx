import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from "@shopify/flash-list";
import type { UseQueryResult } from "@tanstack/react-query";
import { type ReactNode, useEffect, useRef } from "react";
import { StyleSheet } from "react-native";

import { useManualSync } from "../hooks/useSync";
import { spacing } from "../theme/tokens";
import { QueryContent } from "./QueryContent";
import { ScreenContent } from "./Screen";

export const PAGE_SIZE = 30;

interface Props<Item> extends Omit<FlashListProps<Item>, "data"> {
  /** The first `limit` matches of `searchText`. */
  query: UseQueryResult<Item[]>;
  searchText: string;
  limit: number;
  onChangeLimit(limit: number): void;
  emptyState: ReactNode;
}

/** A paginated list that syncs on a pull, and scrolls to the top for each new search. */
export function SearchResultList<Item>({
  query,
  searchText,
  limit,
  onChangeLimit,
  emptyState,
  ...listProps
}: Props<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const { isSyncing, syncNow } = useManualSync();
  const items = query.data ?? [];

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchText]);

  function loadNextPage(): void {
    if (items.length === limit) onChangeLimit(limit + PAGE_SIZE);
  }

  if (items.length === 0) {
    return (
      <ScreenContent>
        <QueryContent query={query}>{() => emptyState}</QueryContent>
      </ScreenContent>
    );
  }
  return (
    <FlashList
      ref={listRef}
      data={items}
      onEndReached={loadNextPage}
      refreshing={isSyncing}
      onRefresh={syncNow}
      // Otherwise a new first item would be inserted above the visible rows.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.lg },
});
