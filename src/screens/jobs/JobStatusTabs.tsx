import { ScrollView, StyleSheet, View } from "react-native";

import { FilterPill } from "../../components/FilterPill";
import { useJobCounts } from "../../hooks/useJobs";
import type { JobFilter } from "../../services/jobListService";
import { spacing } from "../../theme/tokens";
import type { JobStatus } from "../../types/api";

const TABS: { status: JobStatus; label: string }[] = [
  { status: "open", label: "Open" },
  { status: "complete", label: "Complete" },
  { status: "invoiced", label: "Invoiced" },
];

interface Props {
  status: JobStatus;
  filter: JobFilter;
  onChange(status: JobStatus): void;
}

export function JobStatusTabs({ status, filter, onChange }: Props) {
  const counts = useJobCounts(filter).data;
  // The number of all invoiced jobs only grows, and is of use only during a search.
  const isSearching = filter.searchText.trim() !== "";
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View role="tablist" style={styles.tabs}>
          {TABS.map((tab) => (
            <FilterPill
              key={tab.status}
              role="tab"
              label={tab.label}
              count={
                tab.status !== "invoiced" || isSearching
                  ? counts?.[tab.status]
                  : undefined
              }
              isSelected={tab.status === status}
              onPress={() => onChange(tab.status)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: "row",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
