import { useNavigation } from "@react-navigation/native";

import { Badge } from "../../../components/Badge";
import { DisclosureIcon } from "../../../components/DisclosureIcon";
import { ListRow } from "../../../components/ListRow";
import { SectionCard } from "../../../components/SectionCard";
import { useCurrentMember, useFormatters } from "../../../context/ShopProvider";
import { canInvoice } from "../../../domain/invoices";
import { useJobInvoices } from "../../../hooks/useInvoices";
import { joinDetails } from "../../../utils/formatText";

/** Appears once a job has been reopened. Until then, the footer opens its only invoice. */
export function InvoiceHistorySection({ jobId }: { jobId: string }) {
  const navigation = useNavigation();
  const member = useCurrentMember();
  const { formatDate, formatMoney } = useFormatters();
  const { data: invoices = [] } = useJobInvoices(jobId);
  const hasHistory = invoices.some(({ supersededAt }) => supersededAt);
  if (!hasHistory || !canInvoice(member)) return null;

  return (
    <SectionCard
      icon="receipt"
      title="Invoices"
      summary={String(invoices.length)}
    >
      {invoices.map(({ id, invoiceNo, createdAt, snapshot, supersededAt }) => (
        <ListRow
          key={id}
          title={invoiceNo}
          subtitle={joinDetails(
            formatDate(createdAt),
            formatMoney(snapshot.totals.total),
          )}
          trailing={
            <>
              {supersededAt ? (
                <Badge tone="neutral" label="Superseded" />
              ) : (
                <Badge tone="success" label="Current" />
              )}
              <DisclosureIcon />
            </>
          }
          onPress={() => navigation.navigate("Invoice", { invoiceId: id })}
        />
      ))}
    </SectionCard>
  );
}
