import { useSessionManager } from "../context/SessionProvider";
import { createShop } from "../services/api/accountApi";
import type { SignedInState } from "../services/SessionManager";
import type { Schemas } from "../types/api";

export function useCreateShop({
  http,
}: SignedInState): (request: Schemas["CreateShopRequest"]) => Promise<void> {
  const sessionManager = useSessionManager();
  return async (request) =>
    sessionManager.updateAccount(await createShop(http, request));
}
