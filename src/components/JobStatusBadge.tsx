import type { JobStatus } from "../types/api";
import { Badge, type BadgeProps } from "./Badge";

const BADGES: Record<JobStatus, BadgeProps> = {
  open: { label: "Open", tone: "brand", icon: "construct" },
  complete: { label: "Complete", tone: "success", icon: "checkmark-circle" },
  invoiced: { label: "Invoiced", tone: "neutral", icon: "lock-closed" },
};

interface Props extends Pick<BadgeProps, "isIconOnly"> {
  status: JobStatus;
}

export function JobStatusBadge({ status, isIconOnly }: Props) {
  return <Badge {...BADGES[status]} isIconOnly={isIconOnly} />;
}
