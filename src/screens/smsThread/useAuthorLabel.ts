import { useMember } from "../../hooks/useMembers";
import type { SmsMessage } from "../../types/api";
import { getFirstName } from "../../utils/formatText";

/** Names the source of an outbound message. Null for one from the customer. */
export function useAuthorLabel(message: SmsMessage): string | null {
  const author = useMember(message.createdBy);
  if (message.isReminder) return "Reminder";
  return author && message.direction === "out"
    ? getFirstName(author.name)
    : null;
}
