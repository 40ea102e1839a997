import { useState } from "react";

import { FloatingButton } from "../../components/FloatingButton";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { ShopHeaderTitle } from "../../components/ShopHeaderTitle";
import { useCurrentMember } from "../../context/ShopProvider";
import { canCreateJob } from "../../domain/permissions";
import { useIsReadOnly } from "../../hooks/useIsReadOnly";
import { useActiveJobCount, useJobCounts } from "../../hooks/useJobs";
import { useStartNewJob } from "../../hooks/useStartNewJob";
import type { JobFilter } from "../../services/jobListService";
import type { JobStatus } from "../../types/api";
import { JobFilterBar } from "./JobFilterBar";
import { JobList } from "./JobList";
import { JobListEmptyState } from "./JobListEmptyState";
import { JobStatusTabs } from "./JobStatusTabs";

interface Props {
  selectedJobId: string | null;
  onOpenJob(jobId: string): void;
}

export function JobListPane({ selectedJobId, onOpenJob }: Props) {
  const member = useCurrentMember();
  const activeJobCount = useActiveJobCount();
  const invoicedJobCount = useJobCounts().data?.invoiced;
  const [status, setStatus] = useState<JobStatus>("open");
  const [filter, setFilter] = useState<JobFilter>({
    searchText: "",
    assignedMemberId: null,
  });
  const startNewJob = useStartNewJob();
  const isNewJobAllowed = !useIsReadOnly() && canCreateJob(member);
  const isShopEmpty = activeJobCount === 0 && invoicedJobCount === 0;

  return (
    <Screen>
      <ScreenHeader>
        <ShopHeaderTitle title="Jobs" />
        <JobFilterBar filter={filter} onChange={setFilter} />
      </ScreenHeader>
      <JobStatusTabs status={status} filter={filter} onChange={setStatus} />
      <JobList
        key={status}
        status={status}
        filter={filter}
        selectedJobId={selectedJobId}
        onOpenJob={onOpenJob}
        emptyState={
          <JobListEmptyState
            status={status}
            filter={filter}
            isShopEmpty={isShopEmpty}
            onNewJob={isNewJobAllowed ? startNewJob : undefined}
          />
        }
      />
      {isNewJobAllowed && !isShopEmpty && (
        <FloatingButton label="New job" onPress={startNewJob} />
      )}
    </Screen>
  );
}
