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

function useLabourEntriesQuery<Selection>(
  jobId: string,
  select?: (entries: WithPendingState<LabourEntry>[]) => Selection,
): UseQueryResult<Selection> {
  return useLocalQuery({
    queryKey: ["labourEntries", jobId],
    tableNames: ["labourEntries"],
    queryFn: (services) => listLabourEntries(services, jobId),
    select,
  });
}

export function useLabourEntries(
  jobId: string,
): UseQueryResult<WithPendingState<LabourEntry>[]> {
  return useLabourEntriesQuery(jobId);
}

/** Lists the members whose timers are running on the job. */
export function useRunningTimerMemberIds(jobId: string): string[] {
  const query = useLabourEntriesQuery(jobId, (entries) =>
    entries
      .filter(({ endedAt }) => endedAt === null)
      .map(({ memberId }) => memberId),
  );
  return query.data ?? [];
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
