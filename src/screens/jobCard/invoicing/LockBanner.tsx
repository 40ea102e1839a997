import { Banner } from "../../../components/Banner";
import { useFormatters } from "../../../context/ShopProvider";
import { useCurrentInvoice } from "../../../hooks/useInvoices";
import { useMember } from "../../../hooks/useMembers";
import type { Job } from "../../../types/api";
import { abbreviateName, joinDetails } from "../../../utils/formatText";

/** Renders nothing unless `job` is invoiced. */
export function LockBanner({ job }: { job: Job }) {
  const { formatDayAndTime } = useFormatters();
  const issuer = useMember(useCurrentInvoice(job)?.createdBy ?? null);
  if (!job.invoicedAt) return null;
  return (
    <Banner
      tone="inverse"
      icon="lock-closed"
      title={joinDetails("Locked", job.invoiceNo)}
      message={joinDetails(
        issuer ? `Invoiced by ${abbreviateName(issuer.name)}` : "Invoiced",
        formatDayAndTime(job.invoicedAt),
      )}
    />
  );
}
