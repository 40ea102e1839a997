import { FormikProvider, type FormikValues } from "formik";
import { type ReactNode, useState } from "react";
import { Keyboard } from "react-native";

import { FooterButton } from "../../components/FooterButton";
import { DraftNotice } from "../../components/form/DraftNotice";
import { SubmitError } from "../../components/form/SubmitError";
import { ReadOnlyBanner } from "../../components/ReadOnlyBanner";
import { useFeedback } from "../../context/FeedbackProvider";
import { useServices } from "../../context/ServicesProvider";
import { useDraftForm } from "../../hooks/useDraftForm";
import { useIsReadOnly } from "../../hooks/useIsReadOnly";
import type { FormSchema } from "../../hooks/useValidatedForm";
import { pickChangedFields } from "../../utils/changedFields";
import { useSettingsNavigation } from "./SettingsNavigationContext";
import { SettingsPage } from "./SettingsPage";

interface Props<Values, Output> {
  title: string;
  draftKey: string;
  initialValues: Values;
  schema: FormSchema<Output>;
  isSaveDisabled?: boolean;
  /** Receives only the edited fields, and is not called if there are none. */
  onSave(changes: Partial<Output>): Promise<void>;
  /** Cards of Formik fields. */
  children: ReactNode;
}

/** A settings page with a Save button. Leaving it earlier keeps a draft. */
export function SettingsFormPage<
  Values extends FormikValues,
  Output extends object,
>(props: Props<Values, Output>) {
  const { closePage } = useSettingsNavigation();
  const { showToast } = useFeedback();
  const { drafts } = useServices();
  const [savedValues, setSavedValues] = useState(props.initialValues);
  const [syncedValues, setSyncedValues] = useState(props.initialValues);

  // A page can stay open for hours, so an unedited form follows synced changes.
  if (pickChangedFields(syncedValues, props.initialValues)) {
    setSyncedValues(props.initialValues);
    if (!drafts.getDraft(props.draftKey)) setSavedValues(props.initialValues);
  }

  function handleSaved(values: Values): void {
    Keyboard.dismiss();
    showToast({ message: `${props.title} saved` });
    if (closePage) return closePage();
    // The page stays open beside the list, so later edits are relative to this save.
    setSavedValues(values);
  }

  return (
    <SettingsForm
      key={JSON.stringify(savedValues)}
      {...props}
      initialValues={savedValues}
      onSaved={handleSaved}
    />
  );
}

function SettingsForm<Values extends FormikValues, Output extends object>({
  title,
  isSaveDisabled,
  onSave,
  onSaved,
  children,
  ...formOptions
}: Props<Values, Output> & { onSaved(values: Values): void }) {
  const isReadOnly = useIsReadOnly();
  const form = useDraftForm({
    ...formOptions,
    async onSubmit(_, changes) {
      if (changes) await onSave(changes);
    },
  });

  async function handleSubmit(): Promise<void> {
    if (await form.submitForm()) onSaved(form.formik.values);
  }

  return (
    <FormikProvider value={form.formik}>
      <SettingsPage
        title={title}
        footer={
          <FooterButton
            label="Save"
            disabled={isSaveDisabled || isReadOnly}
            isLoading={form.formik.isSubmitting}
            onPress={handleSubmit}
          />
        }
      >
        {form.hasRestoredDraft && <DraftNotice onDiscard={form.discardDraft} />}
        <ReadOnlyBanner />
        <SubmitError />
        {children}
      </SettingsPage>
    </FormikProvider>
  );
}
