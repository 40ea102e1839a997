import { useIsMutating } from "@tanstack/react-query";

import { Card } from "../../../components/Card";
import { TextField } from "../../../components/form/TextField";
import { useShop } from "../../../context/ShopProvider";
import { useUpdateShop } from "../../../hooks/useShopSettings";
import { SettingsFormPage } from "../SettingsFormPage";
import { SettingsNote } from "../SettingsNote";
import { brandingSchema } from "./brandingForm";
import { BrandingPreview } from "./BrandingPreview";
import { ColorSliders } from "./ColorSliders";
import { ColorSwatches } from "./ColorSwatches";
import { LOGO_UPLOAD_KEY, LogoField } from "./LogoField";

export function BrandingPage() {
  const { brandColor, logoKey } = useShop();
  const updateShop = useUpdateShop();
  const isUploadingLogo = useIsMutating({ mutationKey: LOGO_UPLOAD_KEY }) > 0;
  return (
    <SettingsFormPage
      title="Branding"
      draftKey="settings/branding"
      initialValues={{ brandColor, logoKey }}
      schema={brandingSchema}
      isSaveDisabled={isUploadingLogo}
      onSave={updateShop}
    >
      <BrandingPreview />
      <LogoField />
      <Card isPadded>
        <ColorSwatches />
        <ColorSliders />
        <TextField
          name="brandColor"
          label="Colour code"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Card>
      <SettingsNote>
        Your colour and logo appear on everyone’s device and on new invoices.
        Some shades are deepened to keep text readable.
      </SettingsNote>
    </SettingsFormPage>
  );
}
