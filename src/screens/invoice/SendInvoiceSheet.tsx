import { useRef } from "react";
import { object } from "yup";

import { AppText } from "../../components/AppText";
import { EmailField } from "../../components/form/EmailField";
import { FormSheet } from "../../components/sheet/FormSheet";
import { useAdapters } from "../../context/AdaptersContext";
import { useFeedback } from "../../context/FeedbackProvider";
import { useShop } from "../../context/ShopProvider";
import { emailSchema } from "../../domain/fieldSchemas";
import { useDraftForm } from "../../hooks/useDraftForm";
import { useInvoiceActions } from "../../hooks/useInvoices";
import type { InvoiceEmailRequest } from "../../services/api/invoiceApi";
import type { Customer, Invoice } from "../../types/api";

const sendInvoiceSchema = object({
  recipient: emailSchema.required("Enter the customer’s e-mail address."),
});

interface Props {
  invoice: Invoice;
  customer: Customer;
  onClose(): void;
}

export function SendInvoiceSheet({ invoice, customer, onClose }: Props) {
  const { device } = useAdapters();
  const shop = useShop();
  const { showToast } = useFeedback();
  const { sendInvoice } = useInvoiceActions();
  const requestRef = useRef<InvoiceEmailRequest>(null);
  const form = useDraftForm({
    draftKey: `invoiceEmail/${invoice.id}`,
    initialValues: { recipient: customer.email ?? "" },
    schema: sendInvoiceSchema,
    async onSubmit({ recipient }) {
      // A retry keeps its emailId, so that a lost response cannot cause a second mail.
      if (requestRef.current?.recipient !== recipient) {
        requestRef.current = { emailId: device.generateUuid(), recipient };
      }
      await sendInvoice(invoice, requestRef.current);
      showToast({ message: `Sending to ${recipient}` });
    },
  });

  return (
    <FormSheet
      title={`Send ${invoice.invoiceNo}`}
      form={form}
      submitLabel="Send invoice"
      onClose={onClose}
    >
      <AppText color="muted">
        {customer.email
          ? `${customer.name} gets the invoice as a PDF.`
          : `${customer.name} has no e-mail address yet. Enter one, and it’s saved for next time.`}
      </AppText>
      <EmailField
        name="recipient"
        label="Customer’s e-mail"
        hint={
          shop.email
            ? `Replies go to ${shop.email}`
            : "To get replies, an admin can add the shop’s e-mail in Settings."
        }
        placeholder="name@example.com"
        autoFocus={!customer.email}
      />
    </FormSheet>
  );
}
