import type { ReactNode } from "react";

import { Banner } from "../../../components/Banner";
import { FormNoticeContext } from "../../../components/form/FormNotice";
import { isJobLocked } from "../../../domain/permissions";
import type { Job } from "../../../types/api";

interface Props {
  job: Job;
  children: ReactNode;
}

/** Tells the user of a form that was already open when the lock arrived. */
export function LockNoticeProvider({ job, children }: Props) {
  const notice = isJobLocked(job) && (
    <Banner
      tone="warning"
      icon="lock-closed"
      title="This job has just been invoiced."
      message="What you’ve typed is kept, and can be saved once the job is reopened."
    />
  );
  return <FormNoticeContext value={notice}>{children}</FormNoticeContext>;
}
