import { useMember } from "../../hooks/useMembers";
import { getFirstName } from "../../utils/formatText";

/** `memberId` is the mechanic filter. */
export function useEmptyPeriodTitle(memberId: string | null): string {
  const member = useMember(memberId);
  return member
    ? `Nothing booked for ${getFirstName(member.name)}`
    : "Nothing booked";
}
