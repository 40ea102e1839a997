import { object } from "yup";

import { Card } from "../../../components/Card";
import { TextField } from "../../../components/form/TextField";
import { useAdapters } from "../../../context/AdaptersContext";
import { useShop } from "../../../context/ShopProvider";
import { formatDecimalInput } from "../../../domain/decimalInput";
import { createMoneySchema } from "../../../domain/fieldSchemas";
import { useUpdateShop } from "../../../hooks/useShopSettings";
import { SettingsFormPage } from "../SettingsFormPage";

export function RatesPage() {
  const shop = useShop();
  const { locale } = useAdapters().device;
  const updateShop = useUpdateShop();
  return (
    <SettingsFormPage
      title="Rates and tax"
      draftKey="settings/rates"
      initialValues={{
        labourRate: formatDecimalInput(shop.labourRate, locale),
      }}
      schema={object({
        labourRate: createMoneySchema(locale).required(
          "Enter your hourly rate.",
        ),
      })}
      onSave={updateShop}
    >
      <Card isPadded>
        <TextField
          name="labourRate"
          label="Labour rate"
          hint="Per hour, before tax"
          inputMode="decimal"
        />
      </Card>
    </SettingsFormPage>
  );
}
