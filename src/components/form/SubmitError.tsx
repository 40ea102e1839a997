import { useFormikContext } from "formik";

import { Banner } from "../Banner";

export function SubmitError() {
  const { status } = useFormikContext();
  return status ? (
    <Banner tone="danger" icon="alert-circle" title={status} />
  ) : null;
}
