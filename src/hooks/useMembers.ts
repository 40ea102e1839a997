import { useMembers } from "../context/ShopProvider";
import { MEMBER_COLORS } from "../theme/palette";
import type { Member } from "../types/api";

export function useMember(memberId: string | null): Member | undefined {
  return useMembers().find(({ id }) => id === memberId);
}

/** Colours follow joining order, so they are stable and distinct in a small team. */
export function useMemberColor(memberId: string | null): string {
  const index = useMembers().findIndex(({ id }) => id === memberId);
  return MEMBER_COLORS[index % MEMBER_COLORS.length] ?? MEMBER_COLORS[0];
}

/** Lists the members who can be given work, mechanics first. */
export function useAssignableMembers(): Member[] {
  const activeMembers = useMembers().filter(
    ({ status }) => status === "active",
  );
  return [
    ...activeMembers.filter(({ role }) => role === "mechanic"),
    ...activeMembers.filter(({ role }) => role !== "mechanic"),
  ];
}
