import { useSyncExternalStore } from "react";

import { useServices } from "../context/ServicesProvider";
import { useShop } from "../context/ShopProvider";
import type { LocalDate } from "../domain/localDate";
import { convertToLocalTime, type LocalTime } from "../domain/timeZone";
import type { Unsubscribe } from "../types/adapters";

const POLL_INTERVAL_MS = 10_000;

function subscribeToClock(onChange: () => void): Unsubscribe {
  const interval = setInterval(onChange, POLL_INTERVAL_MS);
  return () => clearInterval(interval);
}

/** Returns a function that reads the shop's wall-clock time. */
export function useShopClock(): () => LocalTime {
  const { clock } = useServices();
  const { timeZone } = useShop();
  return () => convertToLocalTime(clock.getTimeMs(), timeZone);
}

/** Renders its component again at the shop's midnight. */
export function useToday(): LocalDate {
  const getLocalTime = useShopClock();
  return useSyncExternalStore(subscribeToClock, () => getLocalTime().date);
}

/** Renders its component again every minute, so call it in a leaf. */
export function useMinuteOfDay(): number {
  const getLocalTime = useShopClock();
  return useSyncExternalStore(
    subscribeToClock,
    () => getLocalTime().minuteOfDay,
  );
}
