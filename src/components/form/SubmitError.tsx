import { useFormikContext } from "formik";

import { ErrorBanner } from "../ErrorBanner";

export function SubmitError() {
  const { status } = useFormikContext();
  return status ? <ErrorBanner title={status} /> : null;
}
