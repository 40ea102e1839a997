import { type ReactNode, useEffect, useState } from "react";

import { useTopModalId } from "../context/ModalStackProvider";

// Longer than the native fade of a closing modal, during which iOS presents no other.
const DISMISSAL_DELAY_MS = 600;

/**
 * Mounts a modal that opens without a user action once no other modal is open.
 * iOS refuses to present a sibling of an open modal, and React Native does not retry.
 */
export function DeferredModal({ children }: { children: ReactNode }) {
  const isAnyModalOpen = useTopModalId() !== undefined;
  const [isMounted, setIsMounted] = useState(!isAnyModalOpen);

  useEffect(() => {
    if (isMounted || isAnyModalOpen) return;
    const timeout = setTimeout(() => setIsMounted(true), DISMISSAL_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [isMounted, isAnyModalOpen]);

  return isMounted ? children : null;
}
