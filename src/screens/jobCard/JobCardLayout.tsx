import type { ReactNode } from "react";

import { ScreenContent } from "../../components/Screen";
import type { JobDetails } from "../../services/jobService";
import { JobCardHeader } from "./JobCardHeader";

interface Props {
  details: JobDetails;
  onBack?(): void;
  onOpenMenu?(): void;
  sideColumn: ReactNode;
  children: ReactNode;
}

export function JobCardLayout({ sideColumn, children, ...headerProps }: Props) {
  return (
    <>
      <JobCardHeader {...headerProps} />
      <ScreenContent>
        {children}
        {sideColumn}
      </ScreenContent>
    </>
  );
}
