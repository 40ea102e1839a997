import dayjs from "dayjs";

import { MINUTE_MS } from "./localDate";

/** A timer that runs for longer than this needs its user's confirmation. */
export const LONG_TIMER_THRESHOLD_MS = 12 * 60 * MINUTE_MS;

/** Rounds the duration up to whole minutes; a negative duration gives zero. */
export function calculateLabourMinutes(
  startedAt: string,
  endedAt: string,
): number {
  const durationMs = Date.parse(endedAt) - Date.parse(startedAt);
  return Math.max(0, Math.ceil(durationMs / MINUTE_MS));
}

export function addMinutes(timestamp: string, minutes: number): string {
  return dayjs(timestamp).add(minutes, "minute").toISOString();
}

export function sumMinutes(entries: readonly { minutes: number }[]): number {
  return entries.reduce((sum, entry) => sum + entry.minutes, 0);
}
