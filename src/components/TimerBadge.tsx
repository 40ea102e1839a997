import { useElapsedMs } from "../hooks/useTimer";
import type { LabourEntry } from "../types/api";
import { formatElapsedTime } from "../utils/formatText";
import { Badge } from "./Badge";

export function TimerBadge({
  timer,
}: {
  timer: Pick<LabourEntry, "id" | "startedAt">;
}) {
  const label = formatElapsedTime(useElapsedMs(timer)).replace(/^0:/, "");
  return <Badge tone="success" icon="stopwatch" label={label} />;
}
