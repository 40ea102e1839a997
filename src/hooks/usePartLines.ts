import type { UseQueryResult } from "@tanstack/react-query";

import type { WithPendingState } from "../services/database/expressions";
import {
  addPartLine,
  listPartLines,
  updatePartLine,
} from "../services/partLineService";
import type { PartLine } from "../types/api";
import { useLocalQuery } from "./useLocalQuery";
import { type Bound, useServiceFunction } from "./useServiceFunction";

export function usePartLines(
  jobId: string,
): UseQueryResult<WithPendingState<PartLine>[]> {
  return useLocalQuery({
    queryKey: ["partLines", jobId],
    tableNames: ["partLines"],
    queryFn: (services) => listPartLines(services, jobId),
  });
}

interface PartLineActions {
  addPartLine: Bound<typeof addPartLine>;
  updatePartLine: Bound<typeof updatePartLine>;
}

export function usePartLineActions(): PartLineActions {
  return {
    addPartLine: useServiceFunction(addPartLine),
    updatePartLine: useServiceFunction(updatePartLine),
  };
}
