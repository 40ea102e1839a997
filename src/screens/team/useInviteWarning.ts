import { useCurrentMember } from "../../context/ShopProvider";
import { useMembersWithStatus } from "../../hooks/useTeam";
import type { Member } from "../../types/api";
import { formatCount } from "../../utils/formatText";

/** Describes the invites that removing or demoting `member` revokes. Empty if there are none. */
export function useInviteWarning(member: Member): string {
  const sender = useCurrentMember().id === member.id ? "you" : "they";
  const inviteCount = useMembersWithStatus("invited").filter(
    (invite) => invite.createdBy === member.id,
  ).length;
  return inviteCount > 0
    ? `${formatCount(inviteCount, "open invite")} ${sender} sent will be revoked.`
    : "";
}
