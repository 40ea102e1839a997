import type { UseQueryResult } from "@tanstack/react-query";

import type { WithPendingState } from "../services/database/expressions";
import {
  addManualLabour,
  listLabourEntries,
  updateLabourEntry,
} from "../services/labourService";
import type { LabourEntry } from "../types/api";
import { useLocalQuery } from "./useLocalQuery";
import { type Bound, useServiceFunction } from "./useServiceFunction";

export function useLabourEntries(
  jobId: string,
): UseQueryResult<WithPendingState<LabourEntry>[]> {
  return useLocalQuery({
    queryKey: ["labourEntries", jobId],
    tableNames: ["labourEntries"],
    queryFn: (services) => listLabourEntries(services, jobId),
  });
}

interface LabourActions {
  addManualLabour: Bound<typeof addManualLabour>;
  updateLabourEntry: Bound<typeof updateLabourEntry>;
}

export function useLabourActions(): LabourActions {
  return {
    addManualLabour: useServiceFunction(addManualLabour),
    updateLabourEntry: useServiceFunction(updateLabourEntry),
  };
}
