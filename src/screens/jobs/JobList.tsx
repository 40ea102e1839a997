import { type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { FLOATING_BUTTON_CLEARANCE } from "../../components/FloatingButton";
import { SearchResultList } from "../../components/SearchResultList";
import { useJobSummaries } from "../../hooks/useJobs";
import { usePagination } from "../../hooks/usePagination";
import type { JobFilter } from "../../services/jobListService";
import type { JobStatus } from "../../types/api";
import { JobListNotices } from "./JobListNotices";
import { JobRow } from "./JobRow";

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
  const query = useJobSummaries(status, filter, pagination.limit);
  return (
    <SearchResultList
      query={query}
      pagination={pagination}
      header={<JobListNotices />}
      emptyState={emptyState}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <JobRow
          job={item}
          isSelected={item.id === selectedJobId}
          onPress={onOpenJob}
        />
      )}
      contentStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0, paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
