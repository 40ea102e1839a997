import type { UseQueryResult } from "@tanstack/react-query";

import { useShop } from "../context/ShopProvider";
import { DYNO_UNITS, type DynoUnits } from "../domain/dyno";
import type { WithPendingState } from "../services/database/expressions";
import {
  addDynoRun,
  listDynoRuns,
  updateDynoRun,
} from "../services/dynoRunService";
import type { DynoRun } from "../types/api";
import { useLocalQuery } from "./useLocalQuery";
import { type Bound, useServiceFunction } from "./useServiceFunction";

export function useDynoRuns(
  jobId: string,
): UseQueryResult<WithPendingState<DynoRun>[]> {
  return useLocalQuery({
    queryKey: ["dynoRuns", jobId],
    tableNames: ["dynoRuns"],
    queryFn: (services) => listDynoRuns(services, jobId),
  });
}

export function useDynoUnits(): DynoUnits {
  return DYNO_UNITS[useShop().powerUnit];
}

interface DynoRunActions {
  addDynoRun: Bound<typeof addDynoRun>;
  updateDynoRun: Bound<typeof updateDynoRun>;
}

export function useDynoRunActions(): DynoRunActions {
  return {
    addDynoRun: useServiceFunction(addDynoRun),
    updateDynoRun: useServiceFunction(updateDynoRun),
  };
}
