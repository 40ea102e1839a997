import type { JobStatus } from "../types/api";
import { Badge, type BadgeProps } from "./Badge";

const BADGES: Record<JobStatus, BadgeProps> = {
  open: { label: "Open", tone: "brand", icon: "construct" },
  complete: { label: "Complete", tone: "success", icon: "checkmark-circle" },
  invoiced: { label: "Invoiced", tone: "neutral", icon: "lock-closed" },
};

export function JobStatusBadge({ status }: { status: JobStatus }) {
  return <Badge {...BADGES[status]} />;
}
