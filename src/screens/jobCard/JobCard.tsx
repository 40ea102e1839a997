import { useState } from "react";

import { AppText } from "../../components/AppText";
import { RejectedMutationBanner } from "../../components/RejectedMutationBanner";
import { Screen, ScreenContent } from "../../components/Screen";
import { isJobLocked } from "../../domain/permissions";
import { useRejectedMutations } from "../../hooks/useRejectedMutations";
import type { JobDetails } from "../../services/jobService";
import { JobCardFooter } from "./JobCardFooter";
import { JobCardHeader } from "./JobCardHeader";
import { JobCardSheet } from "./JobCardSheet";
import { LabourSection } from "./labour/LabourSection";
import { TimerCard } from "./labour/TimerCard";
import { NotesSection } from "./notes/NotesSection";
import { PartsSection } from "./parts/PartsSection";
import type { SectionProps, SheetRequest } from "./sectionProps";
import { TotalsCard } from "./TotalsCard";

export function JobCard({
  details,
  onClose,
}: {
  details: JobDetails;
  onClose(): void;
}) {
  const { job } = details;
  const { data: rejections = [] } = useRejectedMutations();
  const [sheetRequest, setSheetRequest] = useState<SheetRequest | null>(null);
  const sectionProps: SectionProps = {
    jobId: job.id,
    isEditable: !isJobLocked(job),
    onOpenSheet: setSheetRequest,
  };

  return (
    <Screen>
      <JobCardHeader
        details={details}
        onBack={onClose}
        onOpenMenu={() => setSheetRequest({ kind: "menu" })}
      />
      <ScreenContent>
        <RejectedMutationBanner
          rejections={rejections.filter(({ jobId }) => jobId === job.id)}
        />
        <AppText selectable>{job.description}</AppText>
        <TimerCard jobId={job.id} canStart={job.status === "open"} />
        <PartsSection {...sectionProps} />
        <LabourSection {...sectionProps} />
        <NotesSection {...sectionProps} />
        <TotalsCard job={job} />
      </ScreenContent>
      <JobCardFooter job={job} onOpenSheet={setSheetRequest} />
      {sheetRequest && (
        <JobCardSheet
          job={job}
          request={sheetRequest}
          onChangeSheet={setSheetRequest}
          onJobDeleted={onClose}
        />
      )}
    </Screen>
  );
}
