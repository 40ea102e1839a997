import { useSyncExternalStore } from "react";

import { useFeedback } from "../context/FeedbackProvider";
import { useServices } from "../context/ServicesProvider";
import { LONG_TIMER_THRESHOLD_MS } from "../domain/labour";
import {
  findRunningTimer,
  type RunningTimer,
  startTimer,
  stopTimer,
} from "../services/timerService";
import type { Unsubscribe } from "../types/adapters";
import type { LabourEntry } from "../types/api";
import { useLocalQuery } from "./useLocalQuery";

// Shorter than a second, so that the display never skips one.
const TICK_INTERVAL_MS = 500;

type Timer = Pick<LabourEntry, "id" | "startedAt">;

/** The signed-in member's running timer: null if there is none, undefined while loading. */
export function useRunningTimer(): RunningTimer | null | undefined {
  return useLocalQuery({
    queryKey: ["runningTimer"],
    tableNames: ["labourEntries", "jobs", "vehicles"],
    queryFn: findRunningTimer,
  }).data;
}

function subscribeToTicks(onTick: () => void): Unsubscribe {
  const interval = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(interval);
}

/** Renders its component again every second, so call it in a leaf. */
export function useElapsedMs(timer: Timer): number {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToTicks, () => {
    const elapsedMs = clock.getTimerTimeMs(timer) - Date.parse(timer.startedAt);
    return Math.floor(elapsedMs / 1000) * 1000;
  });
}

/** Renders its component again only when the timer passes 12 hours. */
export function useIsLongTimer(timer: Timer): boolean {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToTicks, () => {
    const elapsedMs = clock.getTimerTimeMs(timer) - Date.parse(timer.startedAt);
    return elapsedMs > LONG_TIMER_THRESHOLD_MS;
  });
}

interface TimerActions {
  startTimer(jobId: string): Promise<void>;
  stopTimer(timer: LabourEntry): Promise<void>;
  /** Stops a timer of over 12 hours at `endTimeMs`, or now. */
  confirmTimer(timer: LabourEntry, endTimeMs?: number): Promise<void>;
}

/** The actions give haptic feedback and report their own failures. */
export function useTimerActions(): TimerActions {
  const services = useServices();
  const { showError } = useFeedback();
  const { haptics } = services.adapters;
  return {
    startTimer(jobId) {
      haptics.playFeedback("impact");
      return startTimer(services, jobId).catch(showError);
    },
    stopTimer(timer) {
      haptics.playFeedback("success");
      return stopTimer(services, timer).catch(showError);
    },
    confirmTimer(timer, endTimeMs = services.clock.getTimerTimeMs(timer)) {
      haptics.playFeedback("success");
      return stopTimer(services, timer, endTimeMs).catch(showError);
    },
  };
}
