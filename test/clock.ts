import { WRITER_PULL_DELAY_MS } from "../src/services/sync/SyncEngine";

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

/** The current time plus `offsetMs`, in the API's format. */
export function getTimestamp(offsetMs = 0): string {
  return new Date(Date.now() + offsetMs).toISOString();
}

/** Advances the time of every device and the server without firing timers. */
export function advanceClock(durationMs: number): void {
  jest.setSystemTime(Date.now() + durationMs);
}

/** Completes all background work that is not waiting for a timer. */
export function flushPromises(): Promise<void> {
  return jest.advanceTimersByTimeAsync(0);
}

/** Completes a push and the delayed pull that follows it. */
export function flushSync(): Promise<void> {
  return jest.advanceTimersByTimeAsync(WRITER_PULL_DELAY_MS);
}
