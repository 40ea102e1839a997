import { FooterButton } from "../../components/FooterButton";
import { ScreenFooter } from "../../components/Screen";
import { useFeedback } from "../../context/FeedbackProvider";
import { useCurrentMember } from "../../context/ShopProvider";
import { canReopenJob, isJobLocked } from "../../domain/permissions";
import { useIsReadOnly } from "../../hooks/useIsReadOnly";
import { useJobActions } from "../../hooks/useJobs";
import type { UnversionedJob } from "../../services/jobService";
import { CompleteJobButton } from "./CompleteJobButton";
import { InvoiceButton } from "./invoicing/InvoiceButton";
import { InvoicedJobFooter } from "./invoicing/InvoicedJobFooter";
import { JobSubscriber } from "./JobSubscriber";
import { QuickPhotoButton } from "./photos/QuickPhotoButton";
import { QuickAddButton } from "./QuickAddButton";
import type { SheetRequest } from "./sectionProps";

export function JobCardFooter({
  job,
  onOpenSheet,
}: {
  job: UnversionedJob;
  onOpenSheet(request: SheetRequest): void;
}) {
  const member = useCurrentMember();
  const isReadOnly = useIsReadOnly();
  const { reopenJob } = useJobActions();
  const { showError } = useFeedback();
  if (isJobLocked(job))
    return (
      <JobSubscriber jobId={job.id}>
        {(currentJob) => (
          <InvoicedJobFooter job={currentJob} onOpenSheet={onOpenSheet} />
        )}
      </JobSubscriber>
    );
  if (isReadOnly) return null;
  const isReviewing = job.status === "complete" && canReopenJob(member);
  return (
    <ScreenFooter>
      {!isReviewing && (
        <>
          <QuickAddButton
            icon="cube"
            label="Part"
            onPress={() => onOpenSheet({ kind: "partLine" })}
          />
          <QuickAddButton
            icon="create"
            label="Note"
            onPress={() => onOpenSheet({ kind: "note" })}
          />
          <QuickPhotoButton onOpenSheet={onOpenSheet} />
        </>
      )}
      {job.status === "open" && <CompleteJobButton jobId={job.id} />}
      {isReviewing && (
        <FooterButton
          variant="secondary"
          icon="arrow-undo"
          label="Reopen"
          onPress={() => reopenJob(job.id).catch(showError)}
        />
      )}
      {isReviewing && <InvoiceButton onOpenSheet={onOpenSheet} />}
    </ScreenFooter>
  );
}
