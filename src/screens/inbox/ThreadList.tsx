import { useState } from "react";
import { StyleSheet } from "react-native";

import { PAGE_SIZE, SearchResultList } from "../../components/SearchResultList";
import { useShop } from "../../context/ShopProvider";
import { isSmsEnabled } from "../../domain/sms";
import { useSmsThreads } from "../../hooks/useSms";
import { spacing } from "../../theme/tokens";
import { InboxEmptyState } from "./InboxEmptyState";
import { SmsDisabledBanner } from "./SmsDisabledBanner";
import { ThreadRow } from "./ThreadRow";

interface Props {
  searchText: string;
  selectedPhone: string | null;
  onOpenThread(customerPhone: string): void;
}

export function ThreadList({ searchText, selectedPhone, onOpenThread }: Props) {
  const shop = useShop();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useSmsThreads(searchText, limit);
  return (
    <SearchResultList
      query={query}
      searchText={searchText}
      limit={limit}
      onChangeLimit={setLimit}
      emptyState={<InboxEmptyState isSearching={searchText.trim() !== ""} />}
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
    />
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.lg },
  banner: { marginBottom: spacing.md },
});
