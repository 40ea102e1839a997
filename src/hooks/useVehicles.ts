import type { UseQueryResult } from "@tanstack/react-query";

import {
  findVehicleHistory,
  type VehicleHistory,
} from "../services/vehicleHistoryService";
import {
  listVehicleSummaries,
  type VehicleSummary,
} from "../services/vehicleListService";
import {
  changeVehicleOwner,
  searchVehiclesByRegistration,
  updateVehicle,
  type VehicleWithOwner,
} from "../services/vehicleService";
import { useLocalQuery } from "./useLocalQuery";
import { type Bound, useServiceFunction } from "./useServiceFunction";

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

export function useVehicleSummaries(
  searchText: string,
  limit: number,
): UseQueryResult<VehicleSummary[]> {
  return useLocalQuery({
    queryKey: ["vehicleSummaries", searchText, limit],
    tableNames: ["vehicles", "customers", "jobs"],
    queryFn: (services) => listVehicleSummaries(services, searchText, limit),
    keepsPreviousData: true,
  });
}

export function useVehicleHistory(
  vehicleId: string,
): UseQueryResult<VehicleHistory | null> {
  return useLocalQuery({
    queryKey: ["vehicleHistory", vehicleId],
    tableNames: [
      "vehicles",
      "customers",
      "jobs",
      "partLines",
      "labourEntries",
      "dynoRuns",
    ],
    queryFn: (services) => findVehicleHistory(services, vehicleId),
  });
}

interface VehicleActions {
  updateVehicle: Bound<typeof updateVehicle>;
  changeVehicleOwner: Bound<typeof changeVehicleOwner>;
}

export function useVehicleActions(): VehicleActions {
  return {
    updateVehicle: useServiceFunction(updateVehicle),
    changeVehicleOwner: useServiceFunction(changeVehicleOwner),
  };
}
