import Big from "big.js";
import { type InferType, object, string } from "yup";

import { FieldRow } from "../../../components/form/FieldLayout";
import { ReadOnlyField } from "../../../components/form/ReadOnlyField";
import { SelectField } from "../../../components/form/SelectField";
import { TextField } from "../../../components/form/TextField";
import { SectionCard, SectionContent } from "../../../components/SectionCard";
import { useAdapters } from "../../../context/AdaptersContext";
import { useShop } from "../../../context/ShopProvider";
import { formatDecimalInput } from "../../../domain/decimalInput";
import {
  createMoneySchema,
  createPercentSchema,
  shortTextSchema,
} from "../../../domain/fieldSchemas";
import {
  useHasIssuedInvoice,
  useUpdateShop,
} from "../../../hooks/useShopSettings";
import type { ShopPatch } from "../../../services/shopService";
import { CURRENCY_OPTIONS } from "../../../utils/regionOptions";
import { SettingsFormPage } from "../SettingsFormPage";
import { SettingsNote } from "../SettingsNote";

function createRatesSchema(locale: string) {
  return object({
    labourRate: createMoneySchema(locale).required("Enter your hourly rate."),
    currency: string().required(),
    taxName: shortTextSchema.required("Enter a name, such as VAT."),
    taxPercent: createPercentSchema(locale).required(
      "Enter the rate, or 0 for none.",
    ),
    taxNumber: shortTextSchema,
  });
}

type Rates = InferType<ReturnType<typeof createRatesSchema>>;

function buildShopPatch({ taxPercent, ...fields }: Partial<Rates>): ShopPatch {
  if (taxPercent === undefined) return fields;
  return { ...fields, taxRate: Big(taxPercent).div(100).toFixed() };
}

export function RatesPage() {
  const shop = useShop();
  const { locale } = useAdapters().device;
  const updateShop = useUpdateShop();
  const isCurrencyLocked = useHasIssuedInvoice().data;
  const taxPercent = Big(shop.taxRate).times(100).toFixed();
  return (
    <SettingsFormPage
      title="Rates and tax"
      draftKey="settings/rates"
      initialValues={{
        labourRate: formatDecimalInput(shop.labourRate, locale),
        currency: shop.currency,
        taxName: shop.taxName,
        taxPercent: formatDecimalInput(taxPercent, locale),
        taxNumber: shop.taxNumber ?? "",
      }}
      schema={createRatesSchema(locale)}
      onSave={(changes) => updateShop(buildShopPatch(changes))}
    >
      <SectionCard icon="cash" title="What you charge">
        <SectionContent>
          <TextField
            name="labourRate"
            label="Labour rate"
            hint="Per hour, before tax"
            inputMode="decimal"
          />
          {isCurrencyLocked ? (
            <ReadOnlyField
              label="Currency"
              value={`${shop.currency} · Fixed once invoiced`}
            />
          ) : (
            <SelectField
              name="currency"
              label="Currency"
              options={CURRENCY_OPTIONS}
            />
          )}
        </SectionContent>
      </SectionCard>
      <SectionCard icon="calculator" title="Tax">
        <SectionContent>
          <FieldRow>
            <TextField name="taxName" label="Tax name" autoCorrect={false} />
            <TextField
              name="taxPercent"
              label="Tax rate (%)"
              inputMode="decimal"
            />
          </FieldRow>
          <TextField
            name="taxNumber"
            label="Tax number"
            placeholder="Optional"
            hint="Printed on invoices"
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </SectionContent>
      </SectionCard>
      <SettingsNote>
        New rates apply to every job that isn’t invoiced yet. Issued invoices
        never change.
      </SettingsNote>
    </SettingsFormPage>
  );
}
