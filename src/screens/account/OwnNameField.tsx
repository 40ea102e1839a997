import { TextField } from "../../components/form/TextField";

/** Edits the Formik field `name`. */
export function OwnNameField({ autoFocus }: { autoFocus?: boolean }) {
  return (
    <TextField
      name="name"
      label="Your name"
      hint="Your team sees it beside your work."
      autoCapitalize="words"
      autoComplete="name"
      autoFocus={autoFocus}
    />
  );
}
