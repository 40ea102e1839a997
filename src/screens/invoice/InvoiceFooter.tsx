import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { FooterButton } from "../../components/FooterButton";
import { ScreenFooter } from "../../components/Screen";
import { useFeedback } from "../../context/FeedbackProvider";
import { usePaywall } from "../../context/PaywallProvider";
import { useCurrentMember, useShop } from "../../context/ShopProvider";
import { canInvoice, isPdfIncluded } from "../../domain/invoices";
import { useInvoiceActions, useInvoiceEmails } from "../../hooks/useInvoices";
import { useIsNarrowLayout } from "../../hooks/useIsNarrowLayout";
import { useIsReadOnly } from "../../hooks/useIsReadOnly";
import { useJobDetails } from "../../hooks/useJobs";
import type { Invoice } from "../../types/api";
import { SendInvoiceSheet } from "./SendInvoiceSheet";

export function InvoiceFooter({ invoice }: { invoice: Invoice }) {
  const shop = useShop();
  const member = useCurrentMember();
  const isNarrow = useIsNarrowLayout();
  const isReadOnly = useIsReadOnly();
  const customer = useJobDetails(invoice.jobId).data?.customer;
  const { data: emails = [] } = useInvoiceEmails(invoice.id);
  const { requirePro } = usePaywall();
  const { showError } = useFeedback();
  const { shareInvoice } = useInvoiceActions();
  const sharing = useMutation({
    mutationFn: () => shareInvoice(invoice),
    onError: showError,
  });
  const [isSendSheetOpen, setIsSendSheetOpen] = useState(false);
  if (!canInvoice(member)) return null;

  function requirePdfAccess(action: () => void): void {
    if (isPdfIncluded(invoice, shop)) action();
    else requirePro("invoicePdf", action);
  }

  return (
    <>
      <ScreenFooter>
        <FooterButton
          variant="secondary"
          icon={isNarrow ? undefined : "share-outline"}
          label="Share PDF"
          isLoading={sharing.isPending}
          onPress={() => requirePdfAccess(() => sharing.mutate())}
        />
        {!invoice.supersededAt && !isReadOnly && (
          <FooterButton
            icon={isNarrow ? undefined : "mail"}
            label={emails.length > 0 ? "Send again" : "Send"}
            onPress={() => requirePdfAccess(() => setIsSendSheetOpen(true))}
          />
        )}
      </ScreenFooter>
      {isSendSheetOpen && customer && (
        <SendInvoiceSheet
          invoice={invoice}
          customer={customer}
          onClose={() => setIsSendSheetOpen(false)}
        />
      )}
    </>
  );
}
