import { Banner } from "../../components/Banner";
import { useFormatters } from "../../context/ShopProvider";
import { useJobInvoices } from "../../hooks/useInvoices";
import type { Invoice } from "../../types/api";

export function SupersededBanner({ invoice }: { invoice: Invoice }) {
  const { formatDate } = useFormatters();
  const replacement = useJobInvoices(invoice.jobId).data?.find(
    ({ replacedInvoiceNo }) => replacedInvoiceNo === invoice.invoiceNo,
  );
  if (!invoice.supersededAt) return null;
  return (
    <Banner
      tone="warning"
      icon="arrow-undo"
      title={
        replacement ? `Superseded by ${replacement.invoiceNo}` : "Superseded"
      }
      message={`The job was reopened on ${formatDate(invoice.supersededAt)}, so this invoice is no longer valid.`}
    />
  );
}
