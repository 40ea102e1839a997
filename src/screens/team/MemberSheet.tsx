import { useState } from "react";

import { AppText } from "../../components/AppText";
import { FooterButton } from "../../components/FooterButton";
import { ConfirmSheet } from "../../components/sheet/ConfirmSheet";
import { FormSheet } from "../../components/sheet/FormSheet";
import { useCurrentMember, useShop } from "../../context/ShopProvider";
import { memberRoleSchema } from "../../domain/teamSchemas";
import { useTeamActions } from "../../hooks/useTeam";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import type { Member } from "../../types/api";
import { RoleField } from "./RoleField";

interface Props {
  member: Member;
  onClose(): void;
}

export function MemberSheet({ member, onClose }: Props) {
  const shop = useShop();
  const isSelf = useCurrentMember().id === member.id;
  const { removeMember, setMemberRole } = useTeamActions();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const form = useValidatedForm({
    initialValues: { role: member.role },
    schema: memberRoleSchema,
    onSubmit: (request) => setMemberRole(member.id, request),
  });
  const removeLabel = isSelf ? "Leave shop" : "Remove";

  if (isConfirmingRemoval) {
    return (
      <ConfirmSheet
        title={isSelf ? `Leave ${shop.name}?` : `Remove ${member.name}?`}
        message={
          isSelf
            ? "You lose access straight away, and need a new invite to come back. Your name stays on past work."
            : "They lose access straight away and their timer stops. Anything their phone hasn’t sent yet is lost. Their name stays on past work."
        }
        confirmLabel={removeLabel}
        isDestructive
        onConfirm={() => removeMember(member.id)}
        onClose={onClose}
      />
    );
  }
  return (
    <FormSheet
      title={member.name}
      form={form}
      submitLabel="Save role"
      secondaryAction={
        <FooterButton
          variant="destructive"
          label={removeLabel}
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
      <RoleField />
    </FormSheet>
  );
}
