import type { BookingReminder, SmsMessage } from "../../src/types/api";
import { buildCommonFields } from "./commonFields";

export const CUSTOMER_PHONE = "+61491570156";

/** An unread message from the customer. */
export function buildInboundSms(
  overrides: Partial<SmsMessage> = {},
): SmsMessage {
  const commonFields = buildCommonFields();
  return {
    ...commonFields,
    customerPhone: CUSTOMER_PHONE,
    direction: "in",
    body: "Can I come at 8?",
    status: "received",
    read: false,
    isReminder: false,
    sentAt: commonFields.createdAt,
    deliveredAt: null,
    failureReason: null,
    consentChange: null,
    ...overrides,
  };
}

export function buildOutboundSms(
  overrides: Partial<SmsMessage> = {},
): SmsMessage {
  return buildInboundSms({
    direction: "out",
    body: "Your car is ready.",
    status: "sent",
    read: true,
    ...overrides,
  });
}

export function buildSentReminder(occurrenceId: string): BookingReminder {
  const commonFields = buildCommonFields();
  return {
    ...commonFields,
    occurrenceId,
    status: "sent",
    reminderSentAt: commonFields.createdAt,
  };
}
