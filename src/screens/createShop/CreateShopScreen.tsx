import { FormikProvider } from "formik";

import { AppText } from "../../components/AppText";
import { FooterButton } from "../../components/FooterButton";
import { FieldRow } from "../../components/form/FieldLayout";
import { SelectField } from "../../components/form/SelectField";
import { SubmitError } from "../../components/form/SubmitError";
import { TextField } from "../../components/form/TextField";
import { Screen, ScreenContent, ScreenFooter } from "../../components/Screen";
import { HeaderTitle, ScreenHeader } from "../../components/ScreenHeader";
import { SectionCard, SectionContent } from "../../components/SectionCard";
import { TextButton } from "../../components/TextButton";
import { useAdapters } from "../../context/AdaptersContext";
import { useFeedback } from "../../context/FeedbackProvider";
import { useSessionManager } from "../../context/SessionProvider";
import { getCountryDefaults } from "../../domain/countries";
import { useCreateShop } from "../../hooks/useCreateShop";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import type { SignedInState } from "../../services/SessionManager";
import { COUNTRY_OPTIONS, CURRENCY_OPTIONS } from "../../utils/regionOptions";
import {
  buildCreateShopRequest,
  createShopSchema,
  getCountryValues,
  getInitialValues,
} from "./createShopForm";

export function CreateShopScreen({ session }: { session: SignedInState }) {
  const { device } = useAdapters();
  const sessionManager = useSessionManager();
  const { showError } = useFeedback();
  const createShop = useCreateShop(session);
  const { formik, submitForm } = useValidatedForm({
    initialValues: getInitialValues(session.account, device),
    schema: createShopSchema(device.locale),
    onSubmit: (output) =>
      createShop(buildCreateShopRequest(output, device.timeZone)),
  });

  function selectCountry(country: string): void {
    void formik.setValues({
      ...formik.values,
      ...getCountryValues(country, device.locale),
    });
  }

  return (
    <Screen>
      <ScreenHeader>
        <HeaderTitle overline="Welcome to Hoistbook" title="Set up your shop">
          <TextButton
            color="onBrand"
            label="Sign out"
            onPress={() => sessionManager.signOut().catch(showError)}
          />
        </HeaderTitle>
      </ScreenHeader>
      <FormikProvider value={formik}>
        <ScreenContent>
          <SectionCard icon="storefront" title="Your workshop">
            <SectionContent>
              <TextField
                name="name"
                label="Shop name"
                autoCapitalize="words"
                textContentType="organizationName"
              />
              <TextField
                name="adminName"
                label="Your name"
                autoCapitalize="words"
                autoComplete="name"
              />
              <SelectField
                name="country"
                label="Country"
                options={COUNTRY_OPTIONS}
                onSelect={selectCountry}
              />
            </SectionContent>
          </SectionCard>
          <SectionCard icon="cash" title="What you charge">
            <SectionContent>
              <SelectField
                name="currency"
                label="Currency"
                options={CURRENCY_OPTIONS}
              />
              <FieldRow>
                <TextField
                  name="taxPercent"
                  label="Tax rate (%)"
                  hint={getCountryDefaults(formik.values.country).taxName}
                  inputMode="decimal"
                />
                <TextField
                  name="labourRate"
                  label="Labour rate"
                  hint="Per hour, before tax"
                  inputMode="decimal"
                />
              </FieldRow>
            </SectionContent>
          </SectionCard>
          <SubmitError />
          <AppText variant="caption" color="muted">
            You start on the free plan, with up to 5 jobs at a time.
          </AppText>
        </ScreenContent>
      </FormikProvider>
      <ScreenFooter>
        <FooterButton
          label="Create shop"
          isLoading={formik.isSubmitting}
          onPress={submitForm}
        />
      </ScreenFooter>
    </Screen>
  );
}
