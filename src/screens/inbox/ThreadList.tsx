import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { QueryContent } from "../../components/QueryContent";
import { ScreenContent } from "../../components/Screen";
import { useShop } from "../../context/ShopProvider";
import { isSmsEnabled } from "../../domain/sms";
import { useSmsThreads } from "../../hooks/useSms";
import { useManualSync } from "../../hooks/useSync";
import { spacing } from "../../theme/tokens";
import { InboxEmptyState } from "./InboxEmptyState";
import { SmsDisabledBanner } from "./SmsDisabledBanner";
import { ThreadRow } from "./ThreadRow";

const PAGE_SIZE = 30;

interface Props {
  searchText: string;
  selectedPhone: string | null;
  onOpenThread(customerPhone: string): void;
}

export function ThreadList({ searchText, selectedPhone, onOpenThread }: Props) {
  const shop = useShop();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useSmsThreads(searchText, limit);
  const { isSyncing, syncNow } = useManualSync();
  const threads = query.data ?? [];

  if (threads.length === 0) {
    return (
      <ScreenContent>
        <QueryContent query={query}>
          {() => <InboxEmptyState isSearching={searchText.trim() !== ""} />}
        </QueryContent>
      </ScreenContent>
    );
  }
  return (
    <FlashList
      data={threads}
      keyExtractor={({ customerPhone }) => customerPhone}
      renderItem={({ item }) => (
        <ThreadRow
          thread={item}
          isSelected={item.customerPhone === selectedPhone}
          onPress={() => onOpenThread(item.customerPhone)}
        />
      )}
      ListHeaderComponent={isSmsEnabled(shop) ? null : SmsDisabledBanner}
      ListHeaderComponentStyle={styles.banner}
      refreshing={isSyncing}
      onRefresh={syncNow}
      onEndReached={() => {
        if (threads.length === limit) setLimit(limit + PAGE_SIZE);
      }}
      // Otherwise a new reply would arrive above the visible rows.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.lg },
  banner: { marginBottom: spacing.md },
});
