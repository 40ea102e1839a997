import { FooterButton } from "../../components/FooterButton";
import { ScreenFooter } from "../../components/Screen";
import { useFeedback } from "../../context/FeedbackProvider";
import { useCurrentMember } from "../../context/ShopProvider";
import { canReopenJob, isJobLocked } from "../../domain/permissions";
import { useIsReadOnly } from "../../hooks/useIsReadOnly";
import { useJobActions } from "../../hooks/useJobs";
import type { Job } from "../../types/api";
import { CompleteJobButton } from "./CompleteJobButton";
import { InvoiceButton } from "./invoicing/InvoiceButton";
import { InvoicedJobFooter } from "./invoicing/InvoicedJobFooter";
import { QuickPhotoButton } from "./photos/QuickPhotoButton";
import { QuickAddButton } from "./QuickAddButton";
import type { SheetRequest } from "./sectionProps";

export function JobCardFooter({
  job,
  onOpenSheet,
}: {
  job: Job;
  onOpenSheet(request: SheetRequest): void;
}) {
  const member = useCurrentMember();
  const isReadOnly = useIsReadOnly();
  const { reopenJob } = useJobActions();
  const { showError } = useFeedback();
  if (isJobLocked(job))
    return <InvoicedJobFooter job={job} onOpenSheet={onOpenSheet} />;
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
