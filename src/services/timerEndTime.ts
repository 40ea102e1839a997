import { LONG_TIMER_THRESHOLD_MS } from "../domain/labour";
import type { LabourEntry } from "../types/api";
import { UnconfirmedTimerError } from "../types/UnconfirmedTimerError";
import type { ShopServices } from "./shopServices";

/** Returns the current time, or throws if the member must first confirm their own long timer. */
export function getDefaultEndTimeMs(
  { clock, memberId }: ShopServices,
  timer: LabourEntry,
): number {
  const timeMs = clock.getTimerTimeMs(timer);
  const elapsedMs = timeMs - Date.parse(timer.startedAt);
  if (timer.memberId === memberId && elapsedMs > LONG_TIMER_THRESHOLD_MS)
    throw new UnconfirmedTimerError(timer.id);
  return timeMs;
}
