import { useState } from "react";

import { AppText } from "../../components/AppText";
import { Banner } from "../../components/Banner";
import { FooterButton } from "../../components/FooterButton";
import { FormSheet } from "../../components/sheet/FormSheet";
import { useCurrentMember } from "../../context/ShopProvider";
import { memberRoleSchema } from "../../domain/teamSchemas";
import { useIsOnlyAdmin, useTeamActions } from "../../hooks/useTeam";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import type { Member } from "../../types/api";
import { OnlyAdminSheet } from "./OnlyAdminSheet";
import { RemoveMemberSheet } from "./RemoveMemberSheet";
import { RoleField } from "./RoleField";
import { useInviteWarning } from "./useInviteWarning";

interface Props {
  member: Member;
  onClose(): void;
}

export function MemberSheet({ member, onClose }: Props) {
  const isSelf = useCurrentMember().id === member.id;
  const isOnlyAdmin = useIsOnlyAdmin(member);
  const inviteWarning = useInviteWarning(member);
  const { setMemberRole } = useTeamActions();
  const [originalRole] = useState(member.role);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const form = useValidatedForm({
    initialValues: { role: originalRole },
    schema: memberRoleSchema,
    async onSubmit({ role }) {
      // Sending an unedited role would undo another admin's change.
      if (role !== originalRole) await setMemberRole(member.id, { role });
    },
  });
  const isDemotion =
    originalRole === "admin" && form.formik.values.role !== "admin";

  if (isOnlyAdmin) return <OnlyAdminSheet onClose={onClose} />;
  if (isConfirmingRemoval)
    return <RemoveMemberSheet member={member} onClose={onClose} />;
  return (
    <FormSheet
      title={member.name}
      form={form}
      submitLabel="Save role"
      secondaryAction={
        <FooterButton
          variant="destructive"
          label={isSelf ? "Leave shop" : "Remove"}
          onPress={() => setIsConfirmingRemoval(true)}
        />
      }
      onClose={onClose}
    >
      {member.email && (
        <AppText variant="detail" color="muted">
          {member.email}
        </AppText>
      )}
      {isDemotion && (
        <Banner
          tone="warning"
          icon="warning"
          title={`${isSelf ? "You" : "They"} won’t be able to manage the team or shop settings.`}
          message={inviteWarning}
        />
      )}
      <RoleField />
    </FormSheet>
  );
}
