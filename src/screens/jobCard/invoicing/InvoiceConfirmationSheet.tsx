import { useNavigation } from "@react-navigation/native";

import { AppText } from "../../../components/AppText";
import type { ButtonProps } from "../../../components/Button";
import { FooterButton } from "../../../components/FooterButton";
import { Sheet } from "../../../components/sheet/Sheet";
import { useShop } from "../../../context/ShopProvider";
import type { Job } from "../../../types/api";
import type { SheetRequest } from "../sectionProps";
import { TotalsBreakdown } from "../TotalsCard";
import { ConfirmationNotices } from "./ConfirmationNotices";
import { LongTimerNotice } from "./LongTimerNotice";
import { MissingAddressNotice } from "./MissingAddressNotice";
import { useInvoiceConfirmation } from "./useInvoiceConfirmation";

interface Props {
  job: Job;
  onOpenSheet(request: SheetRequest): void;
  onClose(): void;
}

export function InvoiceConfirmationSheet({ job, onOpenSheet, onClose }: Props) {
  const navigation = useNavigation();
  const { invoicePrefix, nextInvoiceNo } = useShop();
  const confirmation = useInvoiceConfirmation(job, (invoiceId) => {
    onClose();
    navigation.navigate("Invoice", { invoiceId });
  });
  const { step, isBusy: isLoading } = confirmation;

  function getMainAction(): ButtonProps {
    switch (step.kind) {
      case "invoiced":
        return { label: "Done", onPress: onClose };
      case "unpriced":
        return {
          icon: "pricetag",
          label: "Price next part",
          onPress: () => onOpenSheet({ kind: "partLine", line: step.lines[0] }),
        };
      case "offline":
        return {
          icon: "refresh",
          label: "Try again",
          isLoading,
          onPress: confirmation.retryConnection,
        };
      case "timersRunning":
        return {
          icon: "stop",
          label: step.timers.length === 1 ? "Stop timer" : "Stop timers",
          isLoading,
          onPress: confirmation.stopTimers,
        };
      case "ready":
        return {
          icon: "receipt",
          label: "Issue invoice",
          isLoading,
          onPress: confirmation.confirmInvoice,
        };
    }
  }

  return (
    <Sheet
      title={
        step.kind === "invoiced" ? "This job is invoiced" : "Invoice this job?"
      }
      onClose={onClose}
      footer={<FooterButton {...getMainAction()} />}
    >
      <ConfirmationNotices job={job} confirmation={confirmation} />
      {step.kind === "ready" && (
        <>
          <LongTimerNotice jobId={job.id} onOpenSheet={onOpenSheet} />
          <MissingAddressNotice onCloseSheet={onClose} />
        </>
      )}
      <TotalsBreakdown
        job={job}
        isFinal={step.kind !== "unpriced" && step.kind !== "timersRunning"}
      />
      {step.kind === "ready" && (
        <AppText variant="caption" color="muted">
          This issues {job.invoiceNo ?? `${invoicePrefix}${nextInvoiceNo}`} and
          locks the job card on every device.
        </AppText>
      )}
    </Sheet>
  );
}
