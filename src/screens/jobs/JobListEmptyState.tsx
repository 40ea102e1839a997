import { EmptyState } from "../../components/EmptyState";
import { useJobCounts } from "../../hooks/useJobs";
import type { JobFilter } from "../../services/jobListService";
import type { JobStatus } from "../../types/api";

const STATES_BY_STATUS = {
  open: {
    icon: "checkmark-done",
    title: "No open jobs",
    message: "New jobs appear here as soon as they are created.",
  },
  complete: {
    icon: "checkmark-circle-outline",
    title: "No completed jobs",
    message: "Finished jobs wait here to be priced and invoiced.",
  },
  invoiced: {
    icon: "receipt-outline",
    title: "No invoiced jobs",
    message: "Jobs move here, locked, once they are invoiced.",
  },
} as const;

interface Props {
  status: JobStatus;
  filter: JobFilter;
  isShopEmpty: boolean;
  /** Absent for a member who cannot create jobs. */
  onNewJob?(): void;
}

export function JobListEmptyState({
  status,
  filter,
  isShopEmpty,
  onNewJob,
}: Props) {
  const counts = useJobCounts(filter).data ?? {};
  if (isShopEmpty) {
    return onNewJob ? (
      <EmptyState
        title="No jobs yet – create your first job."
        message="Start with a registration. Parts, time and notes all go on the card."
        action={{ icon: "add", label: "New job", onPress: onNewJob }}
      />
    ) : (
      <EmptyState
        title="No jobs yet"
        message="Jobs appear here as soon as the front desk creates them."
      />
    );
  }
  if (filter.searchText.trim() !== "") {
    const hasOtherMatches = Object.values(counts).some((count) => count !== 0);
    return (
      <EmptyState
        icon="search"
        title={`No ${status} jobs match`}
        message={
          hasOtherMatches
            ? "There are matches under another tab above."
            : "Try the start of the registration, or part of the customer’s name."
        }
      />
    );
  }
  if (filter.assignedMemberId) {
    return (
      <EmptyState
        icon="person-outline"
        title={`You have no ${status} jobs`}
        message="Turn off Mine to see everyone’s jobs."
      />
    );
  }
  return <EmptyState {...STATES_BY_STATUS[status]} />;
}
