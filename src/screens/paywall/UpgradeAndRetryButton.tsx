import { Button } from "../../components/Button";
import { useFeedback } from "../../context/FeedbackProvider";
import { type PaywallReason, usePaywall } from "../../context/PaywallProvider";
import { useShop } from "../../context/ShopProvider";
import { useRejectedMutationActions } from "../../hooks/useRejectedMutations";
import type { RejectedMutation } from "../../services/database/schema";

const REASONS_BY_ERROR_CODE: Partial<
  Record<RejectedMutation["errorCode"], PaywallReason>
> = {
  job_limit_reached: "jobLimit",
  member_read_only: "readOnly",
  pro_plan_required: "upgrade",
};

interface Props {
  rejections: readonly RejectedMutation[];
}

/** Renders only while the free plan is the cause of the first of `rejections`. */
export function UpgradeAndRetryButton({ rejections }: Props) {
  const { plan } = useShop();
  const { openPaywall } = usePaywall();
  const { showError } = useFeedback();
  const { retryRejectedMutations } = useRejectedMutationActions();
  const [firstRejection] = rejections;
  const reason =
    firstRejection && REASONS_BY_ERROR_CODE[firstRejection.errorCode];
  if (plan === "pro" || !reason) return null;

  function retryMutations(): void {
    retryRejectedMutations(rejections).catch(showError);
  }

  return (
    <Button
      variant="secondary"
      icon="ribbon"
      label="Go Pro and save it"
      onPress={() => openPaywall(reason, retryMutations)}
    />
  );
}
