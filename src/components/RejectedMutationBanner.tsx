import type { ReactNode } from "react";

import { useAdapters } from "../context/AdaptersContext";
import { useFeedback } from "../context/FeedbackProvider";
import { useFormatters } from "../context/ShopProvider";
import { isJobLocked } from "../domain/permissions";
import { useJobDeletion, useJobDetails } from "../hooks/useJobs";
import { useRejectedMutationActions } from "../hooks/useRejectedMutations";
import type { RejectedMutation } from "../services/database/schema";
import { describeMutation } from "../utils/describeMutation";
import { describeRejectionCauses } from "../utils/errorMessages";
import { ErrorBanner } from "./ErrorBanner";
import { TextButton } from "./TextButton";

/** Shows related rejections together, because the later ones may depend on the first. */
export function RejectedMutationBanner({
  rejections,
}: {
  rejections: readonly RejectedMutation[];
}) {
  const { device } = useAdapters();
  const formatters = useFormatters();
  const { showToast, showError } = useFeedback();
  const { dismissRejectedMutations, retryRejectedMutations } =
    useRejectedMutationActions();
  const [firstRejection] = rejections;
  if (!firstRejection) return null;

  const details = rejections
    .map(({ mutation, record }) =>
      describeMutation(mutation, record, formatters),
    )
    .join("\n");

  async function copyDetails(): Promise<void> {
    await device.copyText(details);
    showToast({ message: "Details copied" });
  }

  const retryButton = (
    <TextButton
      color="danger"
      label="Try again"
      onPress={() => retryRejectedMutations(rejections).catch(showError)}
    />
  );
  return (
    <ErrorBanner title={describeRejectionCauses(rejections)} message={details}>
      {firstRejection.jobId ? (
        <UnlessJobLockedOrDeleted jobId={firstRejection.jobId}>
          {retryButton}
        </UnlessJobLockedOrDeleted>
      ) : (
        retryButton
      )}
      <TextButton
        color="danger"
        label="Copy details"
        onPress={() => copyDetails().catch(showError)}
      />
      <TextButton
        color="danger"
        label="Dismiss"
        onPress={() => dismissRejectedMutations(rejections).catch(showError)}
      />
    </ErrorBanner>
  );
}

/** A retry on an invoiced or deleted job would only be rejected again. */
function UnlessJobLockedOrDeleted({
  jobId,
  children,
}: {
  jobId: string;
  children: ReactNode;
}) {
  const { data: details, isPending } = useJobDetails(jobId);
  const deletion = useJobDeletion(jobId);
  const isLocked = details && isJobLocked(details.job);
  return isPending || isLocked || deletion ? null : children;
}
