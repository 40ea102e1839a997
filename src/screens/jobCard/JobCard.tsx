import { useState } from "react";

import { AppText } from "../../components/AppText";
import { ReadOnlyBanner } from "../../components/ReadOnlyBanner";
import { RejectedMutationBanner } from "../../components/RejectedMutationBanner";
import { Screen } from "../../components/Screen";
import { isJobLocked } from "../../domain/permissions";
import { useIsReadOnly } from "../../hooks/useIsReadOnly";
import { useRejectedMutations } from "../../hooks/useRejectedMutations";
import type { UnversionedJobDetails } from "../../services/jobService";
import { JobBookingLink } from "../booking/JobBookingLink";
import { ActivityCard } from "./activity/ActivityCard";
import { CompletedBanner } from "./CompletedBanner";
import { DynoSection } from "./dyno/DynoSection";
import { InvoiceHistorySection } from "./invoicing/InvoiceHistorySection";
import { LockBanner } from "./invoicing/LockBanner";
import { LockNoticeProvider } from "./invoicing/LockNoticeProvider";
import { JobCardFooter } from "./JobCardFooter";
import { JobCardLayout } from "./JobCardLayout";
import { JobCardSheet } from "./JobCardSheet";
import { JobSubscriber } from "./JobSubscriber";
import { LabourSection } from "./labour/LabourSection";
import { TimerCard } from "./labour/TimerCard";
import { NotesSection } from "./notes/NotesSection";
import { PartsSection } from "./parts/PartsSection";
import { usePriceFocus } from "./parts/usePriceFocus";
import { PhotosSection } from "./photos/PhotosSection";
import type { SectionProps, SheetRequest } from "./sectionProps";
import { TotalsCard } from "./TotalsCard";
import { useFrozenValue } from "./useFrozenValue";
import { useSectionPositions } from "./useSectionPositions";

interface Props {
  details: UnversionedJobDetails;
  /** True beside the job list, where the card has no back button. */
  isEmbedded?: boolean;
  onClose(): void;
}

export function JobCard({ details, isEmbedded, onClose }: Props) {
  const { job } = details;
  const isReadOnly = useIsReadOnly();
  const priceFocusState = usePriceFocus();
  // Content above the parts is frozen, so that a colleague's change cannot move the input.
  const isPriceFocused = priceFocusState.focusedLineId !== null;
  const frozenDetails = useFrozenValue(details, isPriceFocused);
  const rejections =
    useFrozenValue(useRejectedMutations().data, isPriceFocused) ?? [];
  const { timerPosition, totalsPosition } = useSectionPositions(
    frozenDetails.job,
  );
  const [sheetRequest, setSheetRequest] = useState<SheetRequest | null>(null);
  const sectionProps: SectionProps = {
    jobId: job.id,
    isEditable: !isJobLocked(job) && !isReadOnly,
    onOpenSheet: setSheetRequest,
  };
  const timer = (
    <TimerCard
      jobId={job.id}
      canStart={frozenDetails.job.status === "open" && !isReadOnly}
      isCompact={timerPosition === "afterParts"}
    />
  );
  const totals = (
    <JobSubscriber jobId={job.id}>
      {(currentJob) => <TotalsCard job={currentJob} />}
    </JobSubscriber>
  );

  return (
    <Screen>
      <JobCardLayout
        details={frozenDetails}
        status={job.status}
        onBack={isEmbedded ? undefined : onClose}
        onOpenMenu={
          sectionProps.isEditable
            ? () => setSheetRequest({ kind: "menu" })
            : undefined
        }
        sideColumn={
          <>
            {totalsPosition === "sideColumn" && totals}
            <JobSubscriber jobId={job.id}>
              {(currentJob) => <ActivityCard job={currentJob} />}
            </JobSubscriber>
          </>
        }
      >
        <ReadOnlyBanner />
        <RejectedMutationBanner
          rejections={rejections.filter(({ jobId }) => jobId === job.id)}
        />
        <JobSubscriber jobId={job.id}>
          {(currentJob) => <LockBanner job={currentJob} />}
        </JobSubscriber>
        {!isReadOnly && <CompletedBanner job={job} />}
        <AppText selectable>{frozenDetails.job.description}</AppText>
        {timerPosition === "beforeParts" && timer}
        {totalsPosition === "beforeParts" && totals}
        <PartsSection {...sectionProps} {...priceFocusState} />
        {totalsPosition === "afterParts" && totals}
        {timerPosition === "afterParts" && timer}
        <LabourSection {...sectionProps} />
        <DynoSection {...sectionProps} />
        <NotesSection {...sectionProps} />
        <PhotosSection {...sectionProps} />
        <InvoiceHistorySection jobId={job.id} />
        <JobBookingLink jobId={job.id} />
      </JobCardLayout>
      <JobCardFooter job={job} onOpenSheet={setSheetRequest} />
      {sheetRequest && (
        <JobSubscriber jobId={job.id}>
          {(currentJob) => (
            <LockNoticeProvider job={currentJob}>
              <JobCardSheet
                job={currentJob}
                request={sheetRequest}
                onChangeSheet={setSheetRequest}
                onJobDeleted={onClose}
              />
            </LockNoticeProvider>
          )}
        </JobSubscriber>
      )}
    </Screen>
  );
}
