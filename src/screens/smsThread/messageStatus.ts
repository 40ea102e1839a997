import type { WithPendingState } from "../../services/database/expressions";
import type { Schemas, SmsMessage } from "../../types/api";

export const FAILURE_MESSAGES: Record<Schemas["SmsFailureReason"], string> = {
  addon_disabled: "Texts were turned off.",
  gateway_unavailable: "The text service couldn’t be reached.",
  no_sender_number:
    "No sending number is free for this customer. Call them instead.",
  opted_out: "The customer had opted out.",
  rejected: "The text service refused it.",
  reminder_outdated:
    "The booking has passed, or its time or phone number changed.",
  undelivered: "It didn’t reach their phone. Check the number.",
  unknown_outcome: "It may have been sent. Retrying could send it twice.",
};

export function getStatusLabel(
  message: WithPendingState<SmsMessage>,
): string | null {
  switch (message.status) {
    case "queued":
      return message.isPending ? "Queued" : "Sending";
    case "sent":
      return message.deliveredAt ? "Delivered" : "Sent";
    case "failed":
      return "Failed";
    case "received":
      return null;
  }
}
