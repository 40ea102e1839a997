import {
  searchVehiclesByRegistration,
  type VehicleWithOwner,
} from "../services/vehicleService";
import { useLocalQuery } from "./useLocalQuery";

const SUGGESTION_LIMIT = 3;

export function useVehicleSuggestions(
  registrationText: string,
): VehicleWithOwner[] {
  const { data = [] } = useLocalQuery({
    queryKey: ["vehicleSuggestions", registrationText],
    tableNames: ["vehicles", "customers"],
    queryFn: (services) =>
      searchVehiclesByRegistration(
        services,
        registrationText,
        SUGGESTION_LIMIT,
      ),
    keepsPreviousData: true,
  });
  return data;
}
