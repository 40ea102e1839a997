import { useServices } from "../context/ServicesProvider";
import { useMembers } from "../context/ShopProvider";
import {
  createInvite,
  removeMember,
  resendInvite,
  revokeInvite,
  setMemberRole,
  setOwnName,
} from "../services/teamService";
import type { Member } from "../types/api";
import { type Bound, useServiceFunction } from "./useServiceFunction";

/** Omits revoked invites, which are tombstones. */
export function useMembersWithStatus(status: Member["status"]): Member[] {
  return useMembers().filter(
    (member) => member.status === status && !member.deletedAt,
  );
}

export function useIsOnlyAdmin(member: Member): boolean {
  const admins = useMembersWithStatus("active").filter(
    ({ role }) => role === "admin",
  );
  return admins.length === 1 && admins[0]?.id === member.id;
}

export function useIsInviteExpired({ inviteExpiresAt }: Member): boolean {
  const { clock } = useServices();
  return (
    inviteExpiresAt !== null && Date.parse(inviteExpiresAt) <= clock.getTimeMs()
  );
}

interface TeamActions {
  createInvite: Bound<typeof createInvite>;
  removeMember: Bound<typeof removeMember>;
  resendInvite: Bound<typeof resendInvite>;
  revokeInvite: Bound<typeof revokeInvite>;
  setMemberRole: Bound<typeof setMemberRole>;
  setOwnName: Bound<typeof setOwnName>;
}

export function useTeamActions(): TeamActions {
  return {
    createInvite: useServiceFunction(createInvite),
    removeMember: useServiceFunction(removeMember),
    resendInvite: useServiceFunction(resendInvite),
    revokeInvite: useServiceFunction(revokeInvite),
    setMemberRole: useServiceFunction(setMemberRole),
    setOwnName: useServiceFunction(setOwnName),
  };
}
