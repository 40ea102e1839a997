import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { Button } from "../../../components/Button";
import { FooterButton } from "../../../components/FooterButton";
import { ScreenFooter } from "../../../components/Screen";
import { usePaywall } from "../../../context/PaywallProvider";
import { useCurrentMember, useShop } from "../../../context/ShopProvider";
import { canInvoice } from "../../../domain/invoices";
import { hasJobCapacity } from "../../../domain/planLimits";
import { useCurrentInvoice } from "../../../hooks/useInvoices";
import { useIsReadOnly } from "../../../hooks/useIsReadOnly";
import { useActiveJobCount } from "../../../hooks/useJobs";
import type { Job } from "../../../types/api";
import type { SheetRequest } from "../sectionProps";

interface Props {
  job: Job;
  onOpenSheet(request: SheetRequest): void;
}

export function InvoicedJobFooter({ job, onOpenSheet }: Props) {
  const navigation = useNavigation();
  const member = useCurrentMember();
  const isReadOnly = useIsReadOnly();
  const invoice = useCurrentInvoice(job);
  const hasCapacity = hasJobCapacity(useShop(), useActiveJobCount());
  const { openPaywall } = usePaywall();
  if (!invoice || !canInvoice(member)) return null;

  const confirmReopen = () =>
    onOpenSheet({ kind: "reopenInvoicedJob", invoice });
  return (
    <ScreenFooter>
      {!isReadOnly && (
        <Button
          variant="secondary"
          icon="arrow-undo"
          label="Reopen"
          onPress={
            hasCapacity
              ? confirmReopen
              : () => openPaywall("jobLimit", confirmReopen)
          }
          style={styles.reopenButton}
        />
      )}
      <FooterButton
        icon="document-text"
        label="View invoice"
        onPress={() =>
          navigation.navigate("Invoice", { invoiceId: invoice.id })
        }
      />
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  reopenButton: { minWidth: "34%", maxWidth: "50%" },
});
