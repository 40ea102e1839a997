import { ConfirmSheet } from "../../../components/sheet/ConfirmSheet";
import { useFeedback } from "../../../context/FeedbackProvider";
import { useInvoiceActions } from "../../../hooks/useInvoices";
import type { Invoice } from "../../../types/api";

interface Props {
  invoice: Invoice;
  onClose(): void;
}

export function ReopenInvoicedJobSheet({ invoice, onClose }: Props) {
  const { reopenInvoicedJob } = useInvoiceActions();
  const { showToast } = useFeedback();

  async function handleConfirm(): Promise<void> {
    await reopenInvoicedJob(invoice);
    showToast({ message: "Job reopened" });
  }

  return (
    <ConfirmSheet
      title="Reopen this job?"
      message={`${invoice.invoiceNo} stays in the job’s history, marked as superseded. Invoicing again issues a new number.`}
      confirmLabel="Reopen job"
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
