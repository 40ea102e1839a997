import { useField, useFormikContext } from "formik";
import { type RefObject, useEffect, useEffectEvent, useRef } from "react";
import type { TextInput } from "react-native";

import { AppTextInput, type AppTextInputProps } from "./AppTextInput";
import { FieldLayout } from "./FieldLayout";
import { useIsFormReadOnly } from "./ReadOnlyFormContext";

export interface TextFieldProps extends Omit<AppTextInputProps, "ref"> {
  /** The Formik field that it edits. */
  name: string;
  label: string;
  hint?: string;
  ref?: RefObject<TextInput | null>;
}

/** Its error appears on submit, then follows the text as it is corrected. */
export function TextField({
  name,
  label,
  hint,
  ref,
  ...inputProps
}: TextFieldProps) {
  const { values, errors, isSubmitting, submitCount } =
    useFormikContext<Record<string, unknown>>();
  const [{ value }, meta, { setValue }] = useField<string>(name);
  const isReadOnly = useIsFormReadOnly();
  const fallbackRef = useRef<TextInput>(null);
  const inputRef = ref ?? fallbackRef;
  const error = meta.touched ? meta.error : undefined;

  // Focusing the first invalid field scrolls its error into view.
  const focusIfFirstInvalid = useEffectEvent(() => {
    if (Object.keys(values).find((key) => key in errors) === name)
      inputRef.current?.focus();
  });
  useEffect(() => {
    if (submitCount > 0 && !isSubmitting) focusIfFirstInvalid();
  }, [submitCount, isSubmitting]);

  return (
    <FieldLayout label={label} hint={hint} error={error}>
      <AppTextInput
        ref={inputRef}
        accessibilityLabel={label}
        value={value}
        onChangeText={setValue}
        readOnly={isReadOnly}
        isInvalid={error !== undefined}
        {...inputProps}
      />
    </FieldLayout>
  );
}
