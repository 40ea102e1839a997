import {
  type FormikErrors,
  type FormikValues,
  useFormik,
  yupToFormErrors,
} from "formik";
import { useRef } from "react";

import { logUnexpectedError } from "../services/logUnexpectedError";
import { getErrorMessage } from "../utils/errorMessages";

/** A Yup object schema that reads a form's text into `Output`. */
export interface FormSchema<Output> {
  validateSync(values: unknown, options?: { abortEarly: boolean }): Output;
}

interface FormOptions<Values, Output> {
  initialValues: Values;
  schema: FormSchema<Output>;
  onSubmit(output: Output): Promise<void>;
}

export interface ValidatedForm<Values extends FormikValues> {
  /** Its `status` holds the message of a failed submission. */
  formik: ReturnType<typeof useFormik<Values>>;
  /** Resolves to whether the values were valid and saved. */
  submitForm(): Promise<boolean>;
}

export function useValidatedForm<Values extends FormikValues, Output>({
  initialValues,
  schema,
  onSubmit,
}: FormOptions<Values, Output>): ValidatedForm<Values> {
  // Formik's isSubmitting changes on the next render, too late to stop a double tap.
  const isSubmittingRef = useRef(false);

  // Formik's own validationSchema option would replace blank text with undefined.
  function validateValues(values: Values): FormikErrors<Values> {
    try {
      schema.validateSync(values, { abortEarly: false });
      return {};
    } catch (error) {
      return yupToFormErrors(error);
    }
  }

  const formik = useFormik<Values>({
    initialValues,
    validate: validateValues,
    async onSubmit(values) {
      await onSubmit(schema.validateSync(values));
      return true;
    },
  });

  async function submitForm(): Promise<boolean> {
    if (isSubmittingRef.current) return false;
    isSubmittingRef.current = true;
    formik.setStatus(undefined);
    try {
      return (await formik.submitForm()) === true;
    } catch (error) {
      logUnexpectedError(error);
      formik.setStatus(getErrorMessage(error));
      return false;
    } finally {
      isSubmittingRef.current = false;
    }
  }

  return { formik, submitForm };
}
