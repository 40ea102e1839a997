import { object } from "yup";

import { EmailField } from "../../../components/form/EmailField";
import { TextField } from "../../../components/form/TextField";
import { SectionCard, SectionContent } from "../../../components/SectionCard";
import { useShop } from "../../../context/ShopProvider";
import {
  createPhoneSchema,
  emailSchema,
  longTextSchema,
} from "../../../domain/fieldSchemas";
import { formatPhoneNumber } from "../../../domain/phoneNumber";
import { shopNameSchema } from "../../../domain/shopFields";
import { useUpdateShop } from "../../../hooks/useShopSettings";
import { SettingsFormPage } from "../SettingsFormPage";
import { SettingsNote } from "../SettingsNote";

function createShopDetailsSchema(country: string) {
  return object({
    name: shopNameSchema,
    address: longTextSchema,
    phone: createPhoneSchema(country),
    email: emailSchema,
  });
}

export function ShopDetailsPage() {
  const shop = useShop();
  const updateShop = useUpdateShop();
  return (
    <SettingsFormPage
      title="Shop details"
      draftKey="settings/shopDetails"
      initialValues={{
        name: shop.name,
        address: shop.address ?? "",
        phone: shop.phone ? formatPhoneNumber(shop.phone, shop.country) : "",
        email: shop.email ?? "",
      }}
      schema={createShopDetailsSchema(shop.country)}
      onSave={updateShop}
    >
      <SectionCard icon="storefront" title="Your workshop">
        <SectionContent>
          <TextField
            name="name"
            label="Shop name"
            autoCapitalize="words"
            textContentType="organizationName"
          />
          <TextField
            name="address"
            label="Address"
            placeholder="Street, town and postcode"
            autoCapitalize="words"
            multiline
          />
        </SectionContent>
      </SectionCard>
      <SectionCard icon="call" title="Contact">
        <SectionContent>
          <TextField
            name="phone"
            label="Phone"
            placeholder="Optional"
            inputMode="tel"
          />
          <EmailField name="email" label="E-mail" placeholder="Optional" />
        </SectionContent>
      </SectionCard>
      <SettingsNote>These are printed at the top of new invoices.</SettingsNote>
    </SettingsFormPage>
  );
}
