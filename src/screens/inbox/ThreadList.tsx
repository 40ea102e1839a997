import { StyleSheet, View } from "react-native";

import { SearchResultList } from "../../components/SearchResultList";
import { useShop } from "../../context/ShopProvider";
import { isSmsEnabled } from "../../domain/sms";
import { usePagination } from "../../hooks/usePagination";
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
  const pagination = usePagination(searchText);
  const query = useSmsThreads(searchText, pagination.limit);
  // Without threads, the empty state shows the same notice.
  const isBannerVisible = !isSmsEnabled(shop) && Boolean(query.data?.length);
  return (
    <SearchResultList
      query={query}
      pagination={pagination}
      emptyState={<InboxEmptyState isSearching={searchText.trim() !== ""} />}
      keyExtractor={({ customerPhone }) => customerPhone}
      renderItem={({ item }) => (
        <ThreadRow
          thread={item}
          isSelected={item.customerPhone === selectedPhone}
          onPress={() => onOpenThread(item.customerPhone)}
        />
      )}
      header={
        isBannerVisible ? (
          <View style={styles.banner}>
            <SmsDisabledBanner />
          </View>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.md },
});
