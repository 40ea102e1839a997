import { useEffect, useReducer } from "react";

import { useServices } from "../context/ServicesProvider";

const JUST_NOW_MAX_AGE_MS = 60_000;

/** True while `timestamp` is under a minute old. Renders its component again when that ends. */
export function useIsJustNow(timestamp: string | undefined): boolean {
  const { clock } = useServices();
  const [, forceRender] = useReducer((count: number) => count + 1, 0);
  const remainingMs = timestamp
    ? Math.max(
        0,
        Date.parse(timestamp) + JUST_NOW_MAX_AGE_MS - clock.getTimeMs(),
      )
    : 0;

  useEffect(() => {
    if (remainingMs === 0) return;
    const timeout = setTimeout(forceRender, remainingMs);
    return () => clearTimeout(timeout);
  }, [remainingMs]);

  return remainingMs > 0;
}
