import { FormikProvider, type FormikValues } from "formik";
import type { ReactNode } from "react";

import { useFeedback } from "../../context/FeedbackProvider";
import type { DraftForm } from "../../hooks/useDraftForm";
import type { ValidatedForm } from "../../hooks/useValidatedForm";
import { FooterButton } from "../FooterButton";
import { DraftNotice } from "../form/DraftNotice";
import { FormNotice } from "../form/FormNotice";
import { SubmitError } from "../form/SubmitError";
import { IconButton } from "../IconButton";
import { Sheet } from "./Sheet";

interface Props<Values extends FormikValues> {
  title: string;
  form: ValidatedForm<Values> | DraftForm<Values>;
  submitLabel: string;
  submitVariant?: "primary" | "destructive";
  /** A button before the submit button. */
  secondaryAction?: ReactNode;
  deleteAction?: { label: string; onDelete(): Promise<void> };
  onClose(): void;
  children: ReactNode;
}

/** A form in a sheet that closes once it is saved. Closing it earlier keeps a draft. */
export function FormSheet<Values extends FormikValues>({
  title,
  form,
  submitLabel,
  submitVariant,
  secondaryAction,
  deleteAction,
  onClose,
  children,
}: Props<Values>) {
  const { showError } = useFeedback();

  async function handleSubmit(): Promise<void> {
    if (await form.submitForm()) onClose();
  }

  function handleDelete(): void {
    onClose();
    deleteAction?.onDelete().catch(showError);
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      headerAction={
        deleteAction && (
          <IconButton
            icon="trash-outline"
            size={22}
            color="danger"
            accessibilityLabel={deleteAction.label}
            onPress={handleDelete}
          />
        )
      }
      footer={
        <>
          {secondaryAction}
          <FooterButton
            variant={submitVariant}
            label={submitLabel}
            isLoading={form.formik.isSubmitting}
            onPress={handleSubmit}
          />
        </>
      }
    >
      <FormikProvider value={form.formik}>
        {"hasRestoredDraft" in form && form.hasRestoredDraft && (
          <DraftNotice onDiscard={form.discardDraft} />
        )}
        <FormNotice />
        <SubmitError />
        {children}
      </FormikProvider>
    </Sheet>
  );
}
