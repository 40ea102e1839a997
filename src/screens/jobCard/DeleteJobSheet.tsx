import { ConfirmSheet } from "../../components/sheet/ConfirmSheet";
import { useFeedback } from "../../context/FeedbackProvider";
import { useJobActions } from "../../hooks/useJobs";

export function DeleteJobSheet({
  jobId,
  onDeleted,
  onClose,
}: {
  jobId: string;
  onDeleted(): void;
  onClose(): void;
}) {
  const { deleteJob } = useJobActions();
  const { showToast } = useFeedback();

  async function handleConfirm(): Promise<void> {
    await deleteJob(jobId);
    showToast({ message: "Job deleted" });
    onDeleted();
  }

  return (
    <ConfirmSheet
      title="Delete this job?"
      message="Everything on its card goes too, on every device. This can’t be undone."
      confirmLabel="Delete job"
      isDestructive
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
