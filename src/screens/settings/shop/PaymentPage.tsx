import { object } from "yup";

import { TextField } from "../../../components/form/TextField";
import { SectionCard, SectionContent } from "../../../components/SectionCard";
import { useShop } from "../../../context/ShopProvider";
import { longTextSchema } from "../../../domain/fieldSchemas";
import { useUpdateShop } from "../../../hooks/useShopSettings";
import { SettingsFormPage } from "../SettingsFormPage";
import { SettingsNote } from "../SettingsNote";

const paymentSchema = object({ paymentInstructions: longTextSchema });

export function PaymentPage() {
  const shop = useShop();
  const updateShop = useUpdateShop();
  return (
    <SettingsFormPage
      title="Payment instructions"
      draftKey="settings/payment"
      initialValues={{ paymentInstructions: shop.paymentInstructions ?? "" }}
      schema={paymentSchema}
      onSave={updateShop}
    >
      <SectionCard icon="card" title="Getting paid">
        <SectionContent>
          <TextField
            name="paymentInstructions"
            label="How customers pay"
            placeholder="Bank details, and when payment is due"
            multiline
          />
        </SectionContent>
      </SectionCard>
      <SettingsNote>This is printed at the foot of new invoices.</SettingsNote>
    </SettingsFormPage>
  );
}
