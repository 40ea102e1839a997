import type { FormikValues } from "formik";
import { useEffect, useState } from "react";

import { useServices } from "../context/ServicesProvider";
import type { DraftStore } from "../services/DraftStore";
import { logUnexpectedError } from "../services/logUnexpectedError";
import { pickChangedFields } from "../utils/changedFields";
import {
  type FormSchema,
  useValidatedForm,
  type ValidatedForm,
} from "./useValidatedForm";

interface DraftFormOptions<Values, Output> {
  /** Identifies the form and its subject, such as `note/new/<jobId>`. */
  draftKey: string;
  /** Flat JSON values. Read once, so a colleague's change never overwrites typing. */
  initialValues: Values;
  schema: FormSchema<Output>;
  /** `changes` holds only the fields that the user edited, or is null if there are none. */
  onSubmit(output: Output, changes: Partial<Output> | null): Promise<void>;
}

export interface DraftForm<
  Values extends FormikValues,
> extends ValidatedForm<Values> {
  hasRestoredDraft: boolean;
  /** Returns the form to `initialValues`. */
  discardDraft(): void;
  /** Replaces `initialValues`. Only the fields that the user has not edited change. */
  rebaseDraft(initialValues: Values): void;
}

/** A validated form whose unsent edits survive closing it and restarting the app. */
export function useDraftForm<
  Values extends FormikValues,
  Output extends object,
>(options: DraftFormOptions<Values, Output>): DraftForm<Values> {
  return useDraftFormWithStore(useServices().drafts, options);
}

/** `useDraftForm` with an explicit store, which a form outside `ServicesProvider` needs. */
export function useDraftFormWithStore<
  Values extends FormikValues,
  Output extends object,
>(
  drafts: DraftStore,
  options: DraftFormOptions<Values, Output>,
): DraftForm<Values> {
  const { draftKey } = options;
  const [originalValues, setOriginalValues] = useState(options.initialValues);
  const [restoredDraft, setRestoredDraft] = useState(() =>
    drafts.getDraft(draftKey),
  );

  const form = useValidatedForm<Values, Output>({
    initialValues: { ...originalValues, ...restoredDraft },
    schema: options.schema,
    async onSubmit(output) {
      const draft = drafts.getDraft(draftKey) ?? {};
      const editedEntries = Object.entries(output).filter(
        ([name]) => name in draft,
      );
      const changes = Object.fromEntries(editedEntries) as Partial<Output>;
      await options.onSubmit(output, editedEntries.length > 0 ? changes : null);
      await drafts.deleteDraft(draftKey);
    },
  });

  const { values, resetForm } = form.formik;
  useEffect(() => {
    const draft = pickChangedFields(originalValues, values);
    const write = draft
      ? drafts.saveDraft(draftKey, draft)
      : drafts.deleteDraft(draftKey);
    write.catch(logUnexpectedError);
  }, [drafts, draftKey, originalValues, values]);

  function discardDraft(): void {
    setRestoredDraft(undefined);
    resetForm({ values: originalValues });
  }

  function rebaseDraft(initialValues: Values): void {
    const draft = drafts.getDraft(draftKey);
    if (!draft) setRestoredDraft(undefined);
    setOriginalValues(initialValues);
    resetForm({ values: { ...initialValues, ...draft } });
  }

  return {
    ...form,
    hasRestoredDraft: restoredDraft !== undefined,
    discardDraft,
    rebaseDraft,
  };
}
