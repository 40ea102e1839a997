import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";

import { EmptyState } from "../../components/EmptyState";
import { QueryContent } from "../../components/QueryContent";
import { ScreenContent } from "../../components/Screen";
import { useManualSync } from "../../hooks/useSync";
import { useVehicleSummaries } from "../../hooks/useVehicles";
import type { VehicleSummary } from "../../services/vehicleListService";
import { spacing } from "../../theme/tokens";
import { VehicleRow } from "./VehicleRow";

const PAGE_SIZE = 30;

interface Props {
  searchText: string;
  selectedVehicleId: string | null;
  onOpenVehicle(vehicleId: string): void;
}

function VehicleListEmptyState({ searchText }: Pick<Props, "searchText">) {
  return searchText.trim() === "" ? (
    <EmptyState
      icon="car-sport-outline"
      title="No vehicles yet"
      message="A vehicle is added with its first job, and its history builds up here."
    />
  ) : (
    <EmptyState
      icon="search"
      title="No vehicles match"
      message="Try the start of the registration, or part of the owner’s name or phone number."
    />
  );
}

export function VehicleList({
  searchText,
  selectedVehicleId,
  onOpenVehicle,
}: Props) {
  const listRef = useRef<FlashListRef<VehicleSummary>>(null);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useVehicleSummaries(searchText, limit);
  const { isSyncing, syncNow } = useManualSync();
  const vehicles = query.data ?? [];

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchText]);

  function loadNextPage(): void {
    if (vehicles.length === limit) setLimit(limit + PAGE_SIZE);
  }

  if (vehicles.length === 0) {
    return (
      <ScreenContent>
        <QueryContent query={query}>
          {() => <VehicleListEmptyState searchText={searchText} />}
        </QueryContent>
      </ScreenContent>
    );
  }
  return (
    <FlashList
      ref={listRef}
      data={vehicles}
      keyExtractor={({ registration }) => registration}
      renderItem={({ item }) => (
        <VehicleRow
          vehicle={item}
          isSelected={item.id === selectedVehicleId}
          onPress={() => onOpenVehicle(item.id)}
        />
      )}
      onEndReached={loadNextPage}
      refreshing={isSyncing}
      onRefresh={syncNow}
      // Otherwise a broader search would add its matches above the visible rows.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.lg },
});
