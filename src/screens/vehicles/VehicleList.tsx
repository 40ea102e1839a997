import { useState } from "react";

import { EmptyState } from "../../components/EmptyState";
import { PAGE_SIZE, SearchResultList } from "../../components/SearchResultList";
import { useVehicleSummaries } from "../../hooks/useVehicles";
import { VehicleRow } from "./VehicleRow";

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
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useVehicleSummaries(searchText, limit);
  return (
    <SearchResultList
      query={query}
      searchText={searchText}
      limit={limit}
      onChangeLimit={setLimit}
      emptyState={<VehicleListEmptyState searchText={searchText} />}
      keyExtractor={({ registration }) => registration}
      renderItem={({ item }) => (
        <VehicleRow
          vehicle={item}
          isSelected={item.id === selectedVehicleId}
          onPress={() => onOpenVehicle(item.id)}
        />
      )}
    />
  );
}
