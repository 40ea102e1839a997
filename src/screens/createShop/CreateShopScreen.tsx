import { FormikProvider } from "formik";
import { useEffect, useRef } from "react";
import { Keyboard } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { DisclosureIcon } from "../../components/DisclosureIcon";
import { FooterButton } from "../../components/FooterButton";
import { DraftNotice } from "../../components/form/DraftNotice";
import { FieldRow } from "../../components/form/FieldLayout";
import { SelectField } from "../../components/form/SelectField";
import { SubmitError } from "../../components/form/SubmitError";
import { TextField } from "../../components/form/TextField";
import { IconTile } from "../../components/IconTile";
import { ListRow } from "../../components/ListRow";
import { Screen, ScreenContent, ScreenFooter } from "../../components/Screen";
import { SectionCard, SectionContent } from "../../components/SectionCard";
import { useAdapters } from "../../context/AdaptersContext";
import { getCountryDefaults } from "../../domain/countries";
import { FREE_JOB_LIMIT } from "../../domain/planLimits";
import { useCreateShop } from "../../hooks/useCreateShop";
import { useDraftFormWithStore } from "../../hooks/useDraftForm";
import type { DraftStore } from "../../services/DraftStore";
import type { SignedInState } from "../../services/SessionManager";
import { COUNTRY_OPTIONS, CURRENCY_OPTIONS } from "../../utils/regionOptions";
import { DeleteAccountButton } from "../account/DeleteAccountButton";
import { WelcomeHeader } from "../account/WelcomeHeader";
import {
  buildCreateShopRequest,
  createShopSchema,
  getCountryValues,
  getInitialValues,
} from "./createShopForm";

interface Props {
  session: SignedInState;
  drafts: DraftStore;
  onJoinShop(): void;
}

export function CreateShopScreen({ session, drafts, onJoinShop }: Props) {
  const { device } = useAdapters();
  const createShop = useCreateShop(session);
  const { formik, submitForm, hasRestoredDraft, discardDraft } =
    useDraftFormWithStore(drafts, {
      draftKey: "shop/new",
      initialValues: getInitialValues(session.account, device),
      schema: createShopSchema(device.locale),
      onSubmit: (output) =>
        createShop(buildCreateShopRequest(output, device.timeZone)),
    });
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);

  // The form is taller than a phone, so its submit error can be out of view.
  useEffect(() => {
    if (!formik.status) return;
    Keyboard.dismiss();
    scrollViewRef.current?.scrollTo({ y: 0 });
  }, [formik.status]);

  function selectCountry(country: string): void {
    void formik.setValues({
      ...formik.values,
      ...getCountryValues(country, device.locale),
    });
  }

  return (
    <Screen>
      <WelcomeHeader title="Your new shop" />
      <FormikProvider value={formik}>
        <ScreenContent ref={scrollViewRef}>
          {hasRestoredDraft && <DraftNotice onDiscard={discardDraft} />}
          <SubmitError />
          <Card>
            <ListRow
              leading={<IconTile icon="people" />}
              title="Joining a team?"
              subtitle="Enter the code from your invite e-mail"
              trailing={<DisclosureIcon />}
              onPress={onJoinShop}
            />
          </Card>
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
          <AppText variant="caption" color="muted">
            You start on the free plan, with up to {FREE_JOB_LIMIT} jobs at a
            time.
          </AppText>
          <DeleteAccountButton />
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
