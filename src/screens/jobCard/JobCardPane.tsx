import { memo } from "react";

import { EmptyState } from "../../components/EmptyState";
import { QueryContent } from "../../components/QueryContent";
import {
  MaxContentWidthContext,
  Screen,
  ScreenContent,
} from "../../components/Screen";
import { HeaderBar, ScreenHeader } from "../../components/ScreenHeader";
import { useFormatters } from "../../context/ShopProvider";
import { useJobDeletion, useUnversionedJobDetails } from "../../hooks/useJobs";
import { useMember } from "../../hooks/useMembers";
import { sizes } from "../../theme/tokens";
import { JobCard } from "./JobCard";
import { useHasSideColumn } from "./useHasSideColumn";

const MAX_TWO_COLUMN_WIDTH = 1100;

interface Props {
  jobId: string;
  /** True beside a list, where the card has no back button. */
  isEmbedded?: boolean;
  onClose(): void;
}

/** Loads a job and shows its card, or its loading, error or deleted state. */
export const JobCardPane = memo(function JobCardPane({
  jobId,
  isEmbedded,
  onClose,
}: Props) {
  const query = useUnversionedJobDetails(jobId);
  const hasSideColumn = useHasSideColumn();
  if (query.data)
    return (
      <MaxContentWidthContext
        value={hasSideColumn ? MAX_TWO_COLUMN_WIDTH : sizes.maxContentWidth}
      >
        <JobCard
          key={jobId}
          details={query.data}
          isEmbedded={isEmbedded}
          onClose={onClose}
        />
      </MaxContentWidthContext>
    );
  return (
    <Screen>
      <ScreenHeader isBesideList={isEmbedded}>
        {!isEmbedded && <HeaderBar title="Job card" onBack={onClose} />}
      </ScreenHeader>
      <ScreenContent>
        <QueryContent query={query}>
          {() => <MissingJobState jobId={jobId} onClose={onClose} />}
        </QueryContent>
      </ScreenContent>
    </Screen>
  );
});

function MissingJobState({ jobId, onClose }: Omit<Props, "isEmbedded">) {
  const { formatDayAndTime } = useFormatters();
  const deletion = useJobDeletion(jobId);
  const member = useMember(deletion?.deletedBy ?? null);
  return (
    <EmptyState
      icon="trash-outline"
      title="This job is no longer here"
      message={
        deletion && member
          ? `${member.name} deleted it (${formatDayAndTime(deletion.deletedAt)}).`
          : "It was deleted, or could not be saved."
      }
      action={{ label: "Back to jobs", onPress: onClose }}
    />
  );
}
