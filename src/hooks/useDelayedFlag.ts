import { useEffect, useState } from "react";

const DEFAULT_DELAY_MS = 600;

/** Becomes true only once `flag` has stayed true, so that a brief state does not flicker. */
export function useDelayedFlag(
  flag: boolean,
  delayMs = DEFAULT_DELAY_MS,
): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);

  useEffect(() => {
    if (!flag) return;
    const timeout = setTimeout(() => setHasElapsed(true), delayMs);
    return () => {
      clearTimeout(timeout);
      setHasElapsed(false);
    };
  }, [flag, delayMs]);

  return flag && hasElapsed;
}
