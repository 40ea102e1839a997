import { SearchResultList } from "../../components/SearchResultList";
import { usePagination } from "../../hooks/usePagination";
import { useVehicleSummaries } from "../../hooks/useVehicles";
import { VehicleListEmptyState } from "./VehicleListEmptyState";
import { VehicleRow } from "./VehicleRow";

interface Props {
  searchText: string;
  selectedVehicleId: string | null;
  onOpenVehicle(vehicleId: string): void;
}

export function VehicleList({
  searchText,
  selectedVehicleId,
  onOpenVehicle,
}: Props) {
  const pagination = usePagination(searchText);
  const query = useVehicleSummaries(searchText, pagination.limit);
  return (
    <SearchResultList
      query={query}
      pagination={pagination}
      emptyState={
        <VehicleListEmptyState isSearching={searchText.trim() !== ""} />
      }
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
