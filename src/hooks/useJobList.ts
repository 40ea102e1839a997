import type { UseQueryResult } from "@tanstack/react-query";

import {
  type JobFilter,
  type JobSummary,
  listJobSummaries,
} from "../services/jobListService";
import type { JobStatus } from "../types/api";
import { useLocalQuery } from "./useLocalQuery";

export interface JobListOptions {
  status: JobStatus;
  filter: JobFilter;
  limit: number;
}

function useJobListQuery<Selection>(
  { status, filter, limit }: JobListOptions,
  select?: (jobs: JobSummary[]) => Selection,
): UseQueryResult<Selection> {
  return useLocalQuery({
    queryKey: ["jobSummaries", status, filter, limit],
    tableNames: [
      "jobs",
      "vehicles",
      "customers",
      "partLines",
      "labourEntries",
      "serverCopies",
    ],
    queryFn: (services) => listJobSummaries(services, status, filter, limit),
    select,
    keepsPreviousData: true,
  });
}

export function useJobSummaries(
  options: JobListOptions,
): UseQueryResult<JobSummary[]> {
  return useJobListQuery(options);
}

/** Shares the query of `useJobSummaries`, and changes only when a job is added, removed or moved. */
export function useJobIds(options: JobListOptions): UseQueryResult<string[]> {
  return useJobListQuery(options, (jobs) => jobs.map(({ id }) => id));
}
