import type { MutationOf, SmsMessage } from "../../../types/api";
import { type Author, createCommonFields } from "./recordFields";

export function replaySmsMessage(
  message: SmsMessage | null,
  mutation: MutationOf<"smsMessage">,
  author: Author,
): SmsMessage | null {
  switch (mutation.type) {
    case "smsMessage.create":
      return (
        message ?? {
          ...createCommonFields(mutation, author),
          ...mutation.fields,
          direction: "out",
          status: "queued",
          read: true,
          isReminder: false,
          sentAt: null,
          deliveredAt: null,
          failureReason: null,
          consentChange: null,
        }
      );
    case "smsMessage.markRead":
      return message && { ...message, read: true };
    case "smsMessage.retry":
      return message?.status === "failed"
        ? { ...message, status: "queued", failureReason: null }
        : message;
  }
}
