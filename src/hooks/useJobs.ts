import type { UseQueryResult } from "@tanstack/react-query";

import { useShop } from "../context/ShopProvider";
import { sumMinutes } from "../domain/labour";
import { calculateTotals } from "../domain/totals";
import {
  findJobDeletion,
  type JobDeletion,
} from "../services/deletedJobService";
import { countJobsByStatus, type JobFilter } from "../services/jobListService";
import {
  completeJob,
  deleteJob,
  findJobDetails,
  type JobDetails,
  omitVersionFields,
  reopenJob,
  type UnversionedJobDetails,
  updateJob,
} from "../services/jobService";
import { createJob } from "../services/newJobService";
import type { Job, JobStatus, Totals } from "../types/api";
import { useLabourEntries } from "./useLabourEntries";
import { useLocalQuery } from "./useLocalQuery";
import { usePartLines } from "./usePartLines";
import { type Bound, useServiceFunction } from "./useServiceFunction";

const NO_FILTER: JobFilter = { searchText: "", assignedMemberId: null };

export function useJobCounts(
  filter: JobFilter = NO_FILTER,
): UseQueryResult<Record<JobStatus, number>> {
  return useLocalQuery({
    queryKey: ["jobCounts", filter],
    tableNames: ["jobs", "vehicles", "customers"],
    queryFn: (services) => countJobsByStatus(services, filter),
    keepsPreviousData: true,
  });
}

/** Counts the jobs that the free plan limits. */
export function useActiveJobCount(): number {
  const counts = useJobCounts().data;
  return counts ? counts.open + counts.complete : 0;
}

function useJobDetailsQuery<Selection>(
  jobId: string,
  select?: (details: JobDetails | null) => Selection,
): UseQueryResult<Selection> {
  return useLocalQuery({
    queryKey: ["jobDetails", jobId],
    tableNames: ["jobs", "vehicles", "customers"],
    queryFn: (services) => findJobDetails(services, jobId),
    select,
  });
}

export function useJobDetails(
  jobId: string,
): UseQueryResult<JobDetails | null> {
  return useJobDetailsQuery(jobId);
}

/** Shares the query of `useJobDetails`, but does not change when one of the job's lines does. */
export function useUnversionedJobDetails(
  jobId: string,
): UseQueryResult<UnversionedJobDetails | null> {
  return useJobDetailsQuery(
    jobId,
    (details) => details && { ...details, job: omitVersionFields(details.job) },
  );
}

export function useJobDeletion(jobId: string): JobDeletion | null | undefined {
  return useLocalQuery({
    queryKey: ["jobDeletion", jobId],
    tableNames: ["jobs"],
    queryFn: (services) => findJobDeletion(services, jobId),
  }).data;
}

/** Returns the locked totals of an invoiced job, or else the running totals once loaded. */
export function useJobTotals(job: Job): Totals | undefined {
  const shop = useShop();
  const partLines = usePartLines(job.id).data;
  const labourEntries = useLabourEntries(job.id).data;
  if (job.lockedTotals) return job.lockedTotals;
  return (
    partLines &&
    labourEntries &&
    calculateTotals(shop, partLines, sumMinutes(labourEntries))
  );
}

interface JobActions {
  createJob: Bound<typeof createJob>;
  updateJob: Bound<typeof updateJob>;
  completeJob: Bound<typeof completeJob>;
  reopenJob: Bound<typeof reopenJob>;
  deleteJob: Bound<typeof deleteJob>;
}

export function useJobActions(): JobActions {
  return {
    createJob: useServiceFunction(createJob),
    updateJob: useServiceFunction(updateJob),
    completeJob: useServiceFunction(completeJob),
    reopenJob: useServiceFunction(reopenJob),
    deleteJob: useServiceFunction(deleteJob),
  };
}
