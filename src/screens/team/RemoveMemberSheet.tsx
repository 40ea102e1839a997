import { ConfirmSheet } from "../../components/sheet/ConfirmSheet";
import { useCurrentMember, useShop } from "../../context/ShopProvider";
import { useTeamActions } from "../../hooks/useTeam";
import type { Member } from "../../types/api";
import { useInviteWarning } from "./useInviteWarning";

interface Props {
  member: Member;
  onClose(): void;
}

export function RemoveMemberSheet({ member, onClose }: Props) {
  const shop = useShop();
  const isSelf = useCurrentMember().id === member.id;
  const { removeMember } = useTeamActions();
  const inviteWarning = useInviteWarning(member);
  const accessWarning = isSelf
    ? "You lose access and any unsent changes straight away, and need a new invite to come back. Your name stays on past work."
    : "They lose access straight away and their timer stops. Anything their phone hasn’t sent yet is lost. Their name stays on past work.";
  return (
    <ConfirmSheet
      title={isSelf ? `Leave ${shop.name}?` : `Remove ${member.name}?`}
      message={`${accessWarning} ${inviteWarning}`.trim()}
      confirmLabel={isSelf ? "Leave shop" : "Remove"}
      isDestructive
      onConfirm={() => removeMember(member.id)}
      onClose={onClose}
    />
  );
}
