import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { FLOATING_BUTTON_CLEARANCE } from "../../components/FloatingButton";
import { QueryContent } from "../../components/QueryContent";
import { useJobSummaries } from "../../hooks/useJobs";
import { useManualSync } from "../../hooks/useSync";
import type { JobFilter, JobSummary } from "../../services/jobListService";
import { spacing } from "../../theme/tokens";
import type { JobStatus } from "../../types/api";
import { JobListNotices } from "./JobListNotices";
import { JobRow } from "./JobRow";

const PAGE_SIZE = 30;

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
  const listRef = useRef<FlashListRef<JobSummary>>(null);
  const [paging, setPaging] = useState({ filter, limit: PAGE_SIZE });
  const limit = paging.filter === filter ? paging.limit : PAGE_SIZE;
  const query = useJobSummaries(status, filter, limit);
  const { isSyncing, syncNow } = useManualSync();

  // A new filter starts at its first match.
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  function loadNextPage(): void {
    if (query.data?.length === limit)
      setPaging({ filter, limit: limit + PAGE_SIZE });
  }

  if (!query.data?.length) {
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.emptyContent}
      >
        <JobListNotices />
        <QueryContent query={query}>{() => emptyState}</QueryContent>
      </ScrollView>
    );
  }
  return (
    <FlashList
      ref={listRef}
      data={query.data}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <JobRow
          job={item}
          isSelected={item.id === selectedJobId}
          onPress={onOpenJob}
        />
      )}
      ListHeaderComponent={JobListNotices}
      onEndReached={loadNextPage}
      refreshing={isSyncing}
      onRefresh={syncNow}
      // Otherwise a colleague's new job would arrive above the visible rows.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.lg,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
  emptyContent: { flexGrow: 1, paddingHorizontal: spacing.lg },
});
