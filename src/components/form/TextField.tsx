import { useField } from "formik";

import { AppTextInput, type AppTextInputProps } from "./AppTextInput";
import { FieldLayout } from "./FieldLayout";

interface Props extends AppTextInputProps {
  /** The Formik field that it edits. */
  name: string;
  label: string;
  hint?: string;
}

/** Its error appears on submit, then follows the text as it is corrected. */
export function TextField({ name, label, hint, ...inputProps }: Props) {
  const [{ value }, meta, { setValue }] = useField<string>(name);
  const error = meta.touched ? meta.error : undefined;
  return (
    <FieldLayout label={label} hint={hint} error={error}>
      <AppTextInput
        accessibilityLabel={label}
        value={value}
        onChangeText={setValue}
        isInvalid={error !== undefined}
        {...inputProps}
      />
    </FieldLayout>
  );
}
