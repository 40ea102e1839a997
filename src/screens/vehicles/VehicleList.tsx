import { EmptyState } from "../../components/EmptyState";
import { SearchResultList } from "../../components/SearchResultList";
import { usePagination } from "../../hooks/usePagination";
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
  const pagination = usePagination(searchText);
  const query = useVehicleSummaries(searchText, pagination.limit);
  return (
    <SearchResultList
      query={query}
      pagination={pagination}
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
