import dayjs from "dayjs";

import type { Member, Shop } from "../types/api";
import { longTextSchema } from "./fieldSchemas";
import { hasRole } from "./permissions";
import { convertToLocalTime } from "./timeZone";

const MAX_REPLY_LENGTH = 1000;

export const replyBodySchema = longTextSchema
  .required("Type a reply.")
  .max(
    MAX_REPLY_LENGTH,
    `Keep a text to ${MAX_REPLY_LENGTH} characters or fewer.`,
  );

interface ReminderFields {
  shopName: string;
  registration: string | null;
  start: string;
  timeZone: string;
}

export function canUseInbox(member: Member): boolean {
  return hasRole(member, "front_desk");
}

export function isSmsEnabled(shop: Shop): boolean {
  return shop.plan === "pro" && shop.smsAddon;
}

/** The text that the server sends, for the preview in Settings. */
export function formatReminder({
  shopName,
  registration,
  start,
  timeZone,
}: ReminderFields): string {
  const { date, minuteOfDay } = convertToLocalTime(Date.parse(start), timeZone);
  const minutes = String(minuteOfDay % 60).padStart(2, "0");
  const startText = `${dayjs(date).format("ddd D MMM")} at ${Math.floor(minuteOfDay / 60)}:${minutes}`;
  return `${shopName}: ${registration ?? "Your vehicle"} is booked in for ${startText}. Reply to change it, or STOP to opt out.`;
}
