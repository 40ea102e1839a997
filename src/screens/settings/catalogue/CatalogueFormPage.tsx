import { FormikProvider } from "formik";
import { Keyboard } from "react-native";

import { AppText } from "../../../components/AppText";
import { FooterButton } from "../../../components/FooterButton";
import { SubmitError } from "../../../components/form/SubmitError";
import { TextField } from "../../../components/form/TextField";
import { SectionCard, SectionContent } from "../../../components/SectionCard";
import { usePaywall } from "../../../context/PaywallProvider";
import { useCatalogueActions } from "../../../hooks/useCatalogue";
import { useValidatedForm } from "../../../hooks/useValidatedForm";
import { SettingsNote } from "../SettingsNote";
import { SettingsPage } from "../SettingsPage";
import { catalogueSchema } from "./catalogueForm";

interface Props {
  /** The address of the connection to replace, if there is one. */
  catalogueUrl: string | null;
  onClose(): void;
}

export function CatalogueFormPage({ catalogueUrl, onClose }: Props) {
  const { connectCatalogue } = useCatalogueActions();
  const { requirePro } = usePaywall();
  // It keeps no draft, which would store the key unencrypted on the device.
  const { formik, submitForm } = useValidatedForm({
    initialValues: { baseUrl: catalogueUrl ?? "", apiKey: "" },
    schema: catalogueSchema,
    async onSubmit(request) {
      // Brings the top of the page, where a refusal appears, back into view.
      Keyboard.dismiss();
      await connectCatalogue(request);
      onClose();
    },
  });

  return (
    <FormikProvider value={formik}>
      <SettingsPage
        title="Parts catalogue"
        footer={
          <>
            {catalogueUrl && (
              <FooterButton
                variant="secondary"
                label="Cancel"
                onPress={onClose}
              />
            )}
            <FooterButton
              label="Connect"
              isLoading={formik.isSubmitting}
              onPress={() => requirePro("catalogue", submitForm)}
            />
          </>
        }
      >
        <SubmitError />
        <SectionCard icon="library" title="InvenTree">
          <SectionContent>
            <AppText variant="detail" color="muted">
              Connect your parts system to see part numbers and stock as you add
              a part.
            </AppText>
            <TextField
              name="baseUrl"
              label="Address"
              placeholder="https://parts.example.com"
              inputMode="url"
              autoCapitalize="none"
              autoCorrect={false}
            />
            <TextField
              name="apiKey"
              label="API key"
              hint="The access token of a user who can view parts"
              secureTextEntry
              autoCapitalize="none"
              autoComplete="off"
              autoCorrect={false}
            />
          </SectionContent>
        </SectionCard>
        <SettingsNote>
          The connection is tested before it’s saved. Your key is stored
          encrypted and never shown again.
        </SettingsNote>
      </SettingsPage>
    </FormikProvider>
  );
}
