import { object, string } from "yup";

import type { Member } from "../types/api";
import { hasRole } from "./permissions";

type NotificationTarget =
  { type: "job"; jobId: string } | { type: "smsThread"; customerPhone: string };

export type NotificationTopic = "jobAssigned" | "jobCompleted" | "smsReceived";

const DATA_SCHEMA = object({
  memberId: string().required(),
  jobId: string(),
  customerPhone: string(),
})
  .required()
  .strict();

/** Returns null if `data` is unrecognised, or is addressed to a member other than `memberId`. */
export function parseNotificationTarget(
  data: unknown,
  memberId: string,
): NotificationTarget | null {
  if (!DATA_SCHEMA.isValidSync(data) || data.memberId !== memberId) return null;
  const { jobId, customerPhone } = data;
  if (jobId) return { type: "job", jobId };
  return customerPhone ? { type: "smsThread", customerPhone } : null;
}

interface ShopActivity {
  hasColleagues: boolean;
  hasSmsAddon: boolean;
  openJobCount: number;
}

/** Returns why notifications are now useful to `member`, or null if they are not yet. */
export function findUsefulTopic(
  member: Member,
  activity: ShopActivity,
): NotificationTopic | null {
  // A mechanic needs a token before the first assignment, or it notifies nobody.
  if (!hasRole(member, "front_desk")) return "jobAssigned";
  if (activity.hasSmsAddon) return "smsReceived";
  return activity.hasColleagues && activity.openJobCount > 0
    ? "jobCompleted"
    : null;
}
