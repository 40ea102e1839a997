import { Badge, type BadgeProps } from "../../components/Badge";
import { Card } from "../../components/Card";
import { DividedList } from "../../components/Divider";
import { ListRow } from "../../components/ListRow";
import { useFormatters } from "../../context/ShopProvider";
import { useInvoiceEmails } from "../../hooks/useInvoices";
import type { InvoiceEmail } from "../../types/api";
import { joinDetails } from "../../utils/formatText";

type MailStatus = InvoiceEmail["mailStatus"];

const BADGES: Record<MailStatus, BadgeProps> = {
  queued: { label: "Queued", tone: "warning", icon: "time" },
  sent: { label: "Sent", tone: "success", icon: "checkmark-circle" },
  failed: { label: "Failed", tone: "danger", icon: "alert-circle" },
};

const HINTS: Record<MailStatus, string | null> = {
  queued: "Sends automatically",
  sent: null,
  failed: "Check the address, then send again",
};

export function InvoiceEmailList({ invoiceId }: { invoiceId: string }) {
  const { formatDayAndTime } = useFormatters();
  const { data: emails = [] } = useInvoiceEmails(invoiceId);
  if (emails.length === 0) return null;
  return (
    <Card aria-live="polite">
      <DividedList>
        {emails.map(({ id, recipient, createdAt, mailStatus }) => (
          <ListRow
            key={id}
            title={joinDetails("E-mail", formatDayAndTime(createdAt))}
            subtitle={joinDetails(recipient, HINTS[mailStatus])}
            trailing={<Badge {...BADGES[mailStatus]} />}
          />
        ))}
      </DividedList>
    </Card>
  );
}
