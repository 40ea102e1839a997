import { EmailField } from "../../components/form/EmailField";
import { FormSheet } from "../../components/sheet/FormSheet";
import { inviteSchema } from "../../domain/teamSchemas";
import { useDraftForm } from "../../hooks/useDraftForm";
import { useTeamActions } from "../../hooks/useTeam";
import { RoleField } from "./RoleField";

export function NewInviteSheet({ onClose }: { onClose(): void }) {
  const { createInvite } = useTeamActions();
  const form = useDraftForm({
    draftKey: "invite/new",
    initialValues: { email: "", role: "mechanic" },
    schema: inviteSchema,
    onSubmit: createInvite,
  });
  return (
    <FormSheet
      title="Invite someone"
      form={form}
      submitLabel="Send invite"
      onClose={onClose}
    >
      <EmailField
        name="email"
        label="E-mail"
        placeholder="name@example.com"
        hint="Any address works. The invite includes a code."
        autoFocus
      />
      <RoleField />
    </FormSheet>
  );
}
