import {
  createContext,
  type ReactNode,
  useEffect,
  useState,
  useSyncExternalStore,
} from "react";

import {
  PushRegistration,
  type PushStatus,
} from "../services/notifications/PushRegistration";
import { useAdapters } from "./AdaptersContext";
import { useSessionManager } from "./SessionProvider";
import { useRequiredContext } from "./useRequiredContext";

const PushContext = createContext<PushRegistration | null>(null);

/** Stays mounted while signed out, to finish removing the previous member's token. */
export function PushProvider({ children }: { children: ReactNode }) {
  const adapters = useAdapters();
  const sessionManager = useSessionManager();
  const [registration] = useState(
    () => new PushRegistration(adapters, sessionManager),
  );

  useEffect(() => registration.start(), [registration]);

  return <PushContext value={registration}>{children}</PushContext>;
}

export function usePushRegistration(): PushRegistration {
  return useRequiredContext(PushContext, "PushProvider");
}

export function usePushStatus(): PushStatus {
  const { statusChanges, getStatus } = usePushRegistration();
  return useSyncExternalStore(statusChanges.addListener, getStatus);
}
