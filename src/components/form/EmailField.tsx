import { TextField, type TextFieldProps } from "./TextField";

export function EmailField(fieldProps: TextFieldProps) {
  return (
    <TextField
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
