import { useField } from "formik";
import type { InferType } from "yup";

import { Banner } from "../../../components/Banner";
import { FieldRow } from "../../../components/form/FieldLayout";
import { ReadOnlyField } from "../../../components/form/ReadOnlyField";
import { SelectField } from "../../../components/form/SelectField";
import { TextField } from "../../../components/form/TextField";
import { SectionCard, SectionContent } from "../../../components/SectionCard";
import { useAdapters } from "../../../context/AdaptersContext";
import { useShop } from "../../../context/ShopProvider";
import { formatDecimalInput } from "../../../domain/decimalInput";
import { shortTextSchema } from "../../../domain/fieldSchemas";
import {
  convertFractionToPercent,
  convertPercentToFraction,
  createRatesSchema,
} from "../../../domain/shopFields";
import {
  useHasIssuedInvoice,
  useUpdateShop,
} from "../../../hooks/useShopSettings";
import type { ShopPatch } from "../../../services/shopService";
import { CURRENCY_OPTIONS } from "../../../utils/regionOptions";
import { SettingsFormPage } from "../SettingsFormPage";
import { SettingsNote } from "../SettingsNote";

function createRatesAndTaxSchema(locale: string) {
  return createRatesSchema(locale).shape({
    taxName: shortTextSchema.required("Enter a name, such as VAT."),
    taxNumber: shortTextSchema,
  });
}

type RatesAndTax = InferType<ReturnType<typeof createRatesAndTaxSchema>>;

export function RatesPage() {
  const shop = useShop();
  const { locale } = useAdapters().device;
  const updateShop = useUpdateShop();
  const isCurrencyLocked = useHasIssuedInvoice().data;

  function saveChanges(changes: Partial<RatesAndTax>): Promise<void> {
    const { currency, taxPercent, ...otherFields } = changes;
    const patch: ShopPatch = otherFields;
    if (taxPercent !== undefined)
      patch.taxRate = convertPercentToFraction(taxPercent);
    // A draft can predate the lock, and the server would refuse the whole patch.
    if (currency !== undefined && !isCurrencyLocked) patch.currency = currency;
    return updateShop(patch);
  }

  return (
    <SettingsFormPage
      title="Rates and tax"
      draftKey="settings/rates"
      initialValues={{
        labourRate: formatDecimalInput(shop.labourRate, locale),
        currency: shop.currency,
        taxName: shop.taxName,
        taxPercent: formatDecimalInput(
          convertFractionToPercent(shop.taxRate),
          locale,
        ),
        taxNumber: shop.taxNumber ?? "",
      }}
      schema={createRatesAndTaxSchema(locale)}
      onSave={saveChanges}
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
            <CurrencyField />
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

function CurrencyField() {
  const savedCurrency = useShop().currency;
  const [{ value: selectedCurrency }] = useField<string>("currency");
  return (
    <>
      <SelectField
        name="currency"
        label="Currency"
        options={CURRENCY_OPTIONS}
      />
      {selectedCurrency !== savedCurrency && (
        <Banner
          tone="warning"
          icon="warning"
          title="Saved prices won’t be converted"
          message={`100 ${savedCurrency} will show as 100 ${selectedCurrency}.`}
        />
      )}
    </>
  );
}
