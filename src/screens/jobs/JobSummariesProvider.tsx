import { createContext, type ReactNode, use } from "react";

import { type JobListOptions, useJobSummaries } from "../../hooks/useJobList";
import type { JobSummary } from "../../services/jobListService";

const JobSummariesContext = createContext<JobSummary[] | undefined>(undefined);

/** Passes the list's data directly to its rows, so that a changed job does not render the list. */
export function JobSummariesProvider({
  options,
  children,
}: {
  options: JobListOptions;
  children: ReactNode;
}) {
  const { data: jobs } = useJobSummaries(options);
  return <JobSummariesContext value={jobs}>{children}</JobSummariesContext>;
}

export function useJobSummary(jobId: string): JobSummary | undefined {
  return use(JobSummariesContext)?.find(({ id }) => id === jobId);
}
