import {
  createContext,
  type ReactNode,
  useEffect,
  useState,
  useSyncExternalStore,
} from "react";

import { SessionManager, type SessionState } from "../services/SessionManager";
import { useAdapters } from "./AdaptersContext";
import { useRequiredContext } from "./useRequiredContext";

const SessionContext = createContext<SessionManager | null>(null);

export function SessionProvider({ children }: { children: ReactNode }) {
  const adapters = useAdapters();
  const [sessionManager] = useState(() => new SessionManager(adapters));

  useEffect(() => {
    void sessionManager.restoreSession();
  }, [sessionManager]);

  return <SessionContext value={sessionManager}>{children}</SessionContext>;
}

export function useSessionManager(): SessionManager {
  return useRequiredContext(SessionContext, "SessionProvider");
}

export function useSessionState(): SessionState {
  const { stateChanges, getState } = useSessionManager();
  return useSyncExternalStore(stateChanges.addListener, getState);
}
