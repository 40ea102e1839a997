import { useElapsedMs } from "../hooks/useTimer";
import type { LabourEntry } from "../types/api";
import { formatElapsedTime } from "../utils/formatText";
import { AppText, type AppTextProps } from "./AppText";

export function ElapsedTime({
  timer,
  ...textProps
}: AppTextProps & { timer: LabourEntry }) {
  const elapsedMs = useElapsedMs(timer);
  return (
    <AppText role="timer" isTabular {...textProps}>
      {formatElapsedTime(elapsedMs)}
    </AppText>
  );
}
