import type { UseQueryResult } from "@tanstack/react-query";

import type { WithPendingState } from "../services/database/expressions";
import {
  addManualLabour,
  listLabourEntries,
  updateLabourEntry,
} from "../services/labourService";
import type { LabourEntry } from "../types/api";
import { useLocalQuery } from "./useLocalQuery";
import { useServiceFunction } from "./useServiceFunction";

export function useLabourEntries(
  jobId: string,
): UseQueryResult<WithPendingState<LabourEntry>[]> {
  return useLocalQuery({
    queryKey: ["labourEntries", jobId],
    tableNames: ["labourEntries"],
    queryFn: (services) => listLabourEntries(services, jobId),
  });
}

export function useLabourActions() {
  return {
    addManualLabour: useServiceFunction(addManualLabour),
    updateLabourEntry: useServiceFunction(updateLabourEntry),
  };
}
