import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Badge, type BadgeProps } from "../../components/Badge";
import { Card } from "../../components/Card";
import { DividedList } from "../../components/Divider";
import { useFormatters } from "../../context/ShopProvider";
import { useInvoiceEmails } from "../../hooks/useInvoices";
import { spacing } from "../../theme/tokens";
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
          <View key={id} accessible style={styles.email}>
            <View style={styles.header}>
              <AppText variant="bodyMedium" style={styles.title}>
                {joinDetails("E-mail", formatDayAndTime(createdAt))}
              </AppText>
              <Badge {...BADGES[mailStatus]} />
            </View>
            <AppText variant="detail" color="muted">
              {recipient}
            </AppText>
            {HINTS[mailStatus] && (
              <AppText
                variant="captionStrong"
                color={mailStatus === "failed" ? "danger" : "muted"}
              >
                {HINTS[mailStatus]}
              </AppText>
            )}
          </View>
        ))}
      </DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  email: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  title: { flex: 1 },
});
