import type { ReactNode } from "react";

import { useAdapters } from "../context/AdaptersContext";
import { useFeedback } from "../context/FeedbackProvider";
import { useFormatters } from "../context/ShopProvider";
import { isJobLocked } from "../domain/permissions";
import { useJobDetails } from "../hooks/useJobs";
import { useRejectedMutationActions } from "../hooks/useRejectedMutations";
import type { RejectedMutation } from "../services/database/schema";
import { describeMutation } from "../utils/describeMutation";
import { getFailureMessage } from "../utils/errorMessages";
import { ErrorBanner } from "./ErrorBanner";
import { TextButton } from "./TextButton";

/** Shows related rejections under the cause of the first, on which the others may depend. */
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
    <ErrorBanner
      title={getFailureMessage(firstRejection.errorCode)}
      message={details}
    >
      {firstRejection.jobId ? (
        <UnlessJobLocked jobId={firstRejection.jobId}>
          {retryButton}
        </UnlessJobLocked>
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

/** A retry on an invoiced job would only be rejected again. */
function UnlessJobLocked({
  jobId,
  children,
}: {
  jobId: string;
  children: ReactNode;
}) {
  const { data: details, isPending } = useJobDetails(jobId);
  return isPending || (details && isJobLocked(details.job)) ? null : children;
}
