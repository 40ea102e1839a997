import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { FLOATING_BUTTON_CLEARANCE } from "../../components/FloatingButton";
import { SearchResultList } from "../../components/SearchResultList";
import { useJobIds } from "../../hooks/useJobList";
import { usePagination } from "../../hooks/usePagination";
import type { JobFilter } from "../../services/jobListService";
import type { JobStatus } from "../../types/api";
import { JobListNotices } from "./JobListNotices";
import { JobRow } from "./JobRow";
import { JobSummariesProvider } from "./JobSummariesProvider";

interface Props {
  status: JobStatus;
  filter: JobFilter;
  emptyState: ReactElement;
  selectedJobId: string | null;
  onOpenJob(jobId: string): void;
}

export function JobList({
  status,
  filter,
  emptyState,
  selectedJobId,
  onOpenJob,
}: Props) {
  const pagination = usePagination(filter);
  const options = { status, filter, limit: pagination.limit };
  const jobIdsQuery = useJobIds(options);
  return (
    <JobSummariesProvider options={options}>
      <SearchResultList
        query={jobIdsQuery}
        pagination={pagination}
        header={<JobListNotices />}
        emptyState={emptyState}
        keyExtractor={(jobId) => jobId}
        renderItem={({ item: jobId }) => (
          <JobRow
            jobId={jobId}
            isSelected={jobId === selectedJobId}
            onPress={onOpenJob}
          />
        )}
        contentStyle={styles.content}
      />
    </JobSummariesProvider>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0, paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
