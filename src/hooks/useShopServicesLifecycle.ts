import { Mutex } from "async-mutex";
import { useEffect, useState } from "react";

import { useAdapters } from "../context/AdaptersContext";
import { logUnexpectedError } from "../services/logUnexpectedError";
import { deleteOnboardingDrafts } from "../services/onboardingDraftService";
import type { SignedInState } from "../services/SessionManager";
import {
  closeShopServices,
  openShopServices,
  type ShopServices,
} from "../services/shopServices";
import { deleteFormerShopData } from "../services/shopStorage";

// A database must be closed before it is deleted or opened again. The mutex outlives
// the component, because Android remounts the app when the font size changes.
const mutex = new Mutex();

/** Opens the services of the session's membership, and closes them when that ends. */
export function useShopServicesLifecycle(
  session: SignedInState | null,
  deletedUserId?: string,
): ShopServices | null {
  const adapters = useAdapters();
  const [services, setServices] = useState<ShopServices | null>(null);
  const [error, setError] = useState<unknown>(null);
  const http = session?.http;
  const userId = session?.account.userId;
  const shopId = session?.account.membership?.shopId;
  const memberId = session?.account.membership?.memberId;

  useEffect(() => {
    if (!http || !userId) return;
    let openedServices: ShopServices | undefined;
    mutex
      .runExclusive(async () => {
        await deleteFormerShopData(adapters, userId, memberId);
        if (!shopId || !memberId) return;
        await deleteOnboardingDrafts(adapters, userId);
        openedServices = await openShopServices(adapters, http, {
          userId,
          shopId,
          memberId,
        });
        openedServices.syncEngine.start();
        setServices(openedServices);
      })
      .catch(setError);
    return () => {
      mutex
        .runExclusive(() => openedServices && closeShopServices(openedServices))
        .catch(logUnexpectedError);
    };
  }, [adapters, http, userId, shopId, memberId]);

  useEffect(() => {
    if (!deletedUserId) return;
    mutex
      .runExclusive(async () => {
        await deleteFormerShopData(adapters, deletedUserId, undefined);
        await deleteOnboardingDrafts(adapters, deletedUserId);
      })
      .catch(logUnexpectedError);
  }, [adapters, deletedUserId]);

  if (error) throw error;
  return services?.http === http && services?.memberId === memberId
    ? services
    : null;
}
