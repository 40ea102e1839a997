import { FormikProvider } from "formik";

import { Button } from "../../components/Button";
import { SubmitError } from "../../components/form/SubmitError";
import { TextField } from "../../components/form/TextField";
import { SectionCard, SectionContent } from "../../components/SectionCard";
import { inviteCodeSchema } from "../../domain/teamSchemas";
import { useJoinShop } from "../../hooks/useJoinShop";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import type { SignedInState } from "../../services/SessionManager";
import { OwnNameField } from "../account/OwnNameField";

export function InviteCodeCard({ session }: { session: SignedInState }) {
  const { joinByCode } = useJoinShop(session);
  const { formik, submitForm } = useValidatedForm({
    initialValues: { code: "", name: session.account.name ?? "" },
    schema: inviteCodeSchema,
    onSubmit: joinByCode,
  });
  return (
    <FormikProvider value={formik}>
      <SectionCard icon="key" title="Enter your code">
        <SectionContent>
          <TextField
            name="code"
            label="Invite code"
            placeholder="XXXXX-XXXXX"
            hint="It’s in the e-mail from your shop’s admin."
            autoCapitalize="characters"
            autoComplete="one-time-code"
            autoCorrect={false}
          />
          <OwnNameField />
          <SubmitError />
          <Button
            label="Join shop"
            isLoading={formik.isSubmitting}
            onPress={submitForm}
          />
        </SectionContent>
      </SectionCard>
    </FormikProvider>
  );
}
