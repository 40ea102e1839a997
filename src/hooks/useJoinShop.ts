import { useEffect } from "react";

import { useAdapters } from "../context/AdaptersContext";
import { useSessionManager } from "../context/SessionProvider";
import { acceptInvite, acceptInviteCode } from "../services/api/accountApi";
import { logUnexpectedError } from "../services/logUnexpectedError";
import type { SignedInState } from "../services/SessionManager";
import type { Schemas } from "../types/api";

interface JoinActions {
  joinByInvite(
    inviteId: string,
    request: Schemas["MemberNameRequest"],
  ): Promise<void>;
  joinByCode(request: Schemas["InviteCodeRequest"]): Promise<void>;
}

export function useJoinShop({ http }: SignedInState): JoinActions {
  const sessionManager = useSessionManager();
  return {
    joinByInvite: async (inviteId, request) =>
      sessionManager.updateAccount(await acceptInvite(http, inviteId, request)),
    joinByCode: async (request) =>
      sessionManager.updateAccount(await acceptInviteCode(http, request)),
  };
}

/** Reloads the account's invites when the user returns, such as from their mail app. */
export function useInviteRefresh(): void {
  const { device } = useAdapters();
  const sessionManager = useSessionManager();
  useEffect(
    () =>
      device.onForeground(() =>
        sessionManager.refreshAccount().catch(logUnexpectedError),
      ),
    [device, sessionManager],
  );
}
