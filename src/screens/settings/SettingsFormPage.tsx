import { FormikProvider, type FormikValues } from "formik";
import { type ReactNode, useEffect, useEffectEvent } from "react";
import { Keyboard } from "react-native";

import { FooterButton } from "../../components/FooterButton";
import { DraftNotice } from "../../components/form/DraftNotice";
import { ReadOnlyFormContext } from "../../components/form/ReadOnlyFormContext";
import { SubmitError } from "../../components/form/SubmitError";
import { ReadOnlyBanner } from "../../components/ReadOnlyBanner";
import { useFeedback } from "../../context/FeedbackProvider";
import { useDraftForm } from "../../hooks/useDraftForm";
import { useIsReadOnly } from "../../hooks/useIsReadOnly";
import type { FormSchema } from "../../hooks/useValidatedForm";
import { useSettingsNavigation } from "./SettingsNavigationContext";
import { SettingsPage } from "./SettingsPage";

interface Props<Values, Output> {
  title: string;
  draftKey: string;
  /** The shop's current values. Unedited fields follow their changes. */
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
>({
  title,
  isSaveDisabled,
  onSave,
  children,
  ...formOptions
}: Props<Values, Output>) {
  const { closePage } = useSettingsNavigation();
  const { showToast } = useFeedback();
  const isReadOnly = useIsReadOnly();
  const form = useDraftForm({
    ...formOptions,
    async onSubmit(_, changes) {
      if (changes) await onSave(changes);
    },
  });

  const applySyncedValues = useEffectEvent(() =>
    form.rebaseDraft(formOptions.initialValues),
  );
  const syncedValuesJson = JSON.stringify(formOptions.initialValues);
  useEffect(() => applySyncedValues(), [syncedValuesJson]);

  async function handleSubmit(): Promise<void> {
    if (!(await form.submitForm())) return;
    Keyboard.dismiss();
    showToast({ message: `${title} saved` });
    if (closePage) return closePage();
    // The page stays open beside the list, so later edits are relative to this save.
    form.rebaseDraft(form.formik.values);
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
        <ReadOnlyFormContext value={isReadOnly}>{children}</ReadOnlyFormContext>
      </SettingsPage>
    </FormikProvider>
  );
}
