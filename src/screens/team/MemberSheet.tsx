import { useState } from "react";

import { AppText } from "../../components/AppText";
import { Banner } from "../../components/Banner";
import { FooterButton } from "../../components/FooterButton";
import { ConfirmSheet } from "../../components/sheet/ConfirmSheet";
import { FormSheet } from "../../components/sheet/FormSheet";
import { useCurrentMember, useShop } from "../../context/ShopProvider";
import { memberRoleSchema } from "../../domain/teamSchemas";
import { useMembersWithStatus, useTeamActions } from "../../hooks/useTeam";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import type { Member } from "../../types/api";
import { formatCount } from "../../utils/formatText";
import { RoleField } from "./RoleField";

interface Props {
  member: Member;
  onClose(): void;
}

export function MemberSheet({ member, onClose }: Props) {
  const shop = useShop();
  const isSelf = useCurrentMember().id === member.id;
  const { removeMember, setMemberRole } = useTeamActions();
  const inviteCount = useMembersWithStatus("invited").filter(
    (invite) => invite.createdBy === member.id,
  ).length;
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const form = useValidatedForm({
    initialValues: { role: member.role },
    schema: memberRoleSchema,
    onSubmit: (request) => setMemberRole(member.id, request),
  });
  const removeLabel = isSelf ? "Leave shop" : "Remove";
  const removalWarning = isSelf
    ? "You lose access and any unsent changes straight away, and need a new invite to come back. Your name stays on past work."
    : "They lose access straight away and their timer stops. Anything their phone hasn’t sent yet is lost. Their name stays on past work.";
  const inviteWarning =
    inviteCount > 0
      ? `${formatCount(inviteCount, "open invite")} ${isSelf ? "you" : "they"} sent will be revoked.`
      : "";
  const isDemotion =
    member.role === "admin" && form.formik.values.role !== "admin";

  if (isConfirmingRemoval) {
    return (
      <ConfirmSheet
        title={isSelf ? `Leave ${shop.name}?` : `Remove ${member.name}?`}
        message={`${removalWarning} ${inviteWarning}`.trim()}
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
