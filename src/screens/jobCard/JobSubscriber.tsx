import type { ReactNode } from "react";

import { useJobDetails } from "../../hooks/useJobs";
import type { Job } from "../../types/api";

interface Props {
  jobId: string;
  children(job: Job): ReactNode;
}

/** Renders `children` with each new version of the job, without rendering its parent. */
export function JobSubscriber({ jobId, children }: Props) {
  const job = useJobDetails(jobId).data?.job;
  return job ? children(job) : null;
}
