import {
  useMutation,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useEffect } from "react";

import { useServices } from "../context/ServicesProvider";
import { useCurrentMember, useShop } from "../context/ShopProvider";
import { hasRole } from "../domain/permissions";
import { fetchSubscription } from "../services/api/billingApi";
import {
  type BillingOutcome,
  purchasePro,
  redeemOwnedPurchase,
  restorePurchase,
} from "../services/billingService";
import type { PlanOffer, Subscription } from "../types/billing";
import { useSyncStatus } from "./useSync";

type BillingOperation = "purchase" | "restore";

export interface PurchaseFlow {
  /** The running operation, or else the latest. */
  operation: BillingOperation | undefined;
  isRunning: boolean;
  outcome: BillingOutcome | undefined;
  error: Error | null;
  startOperation(operation: BillingOperation): void;
}

export function usePurchaseFlow(): PurchaseFlow {
  const services = useServices();
  const { variables, isPending, data, error, mutate } = useMutation({
    mutationFn: (operation: BillingOperation) =>
      operation === "purchase"
        ? purchasePro(services)
        : restorePurchase(services),
  });
  return {
    operation: variables,
    isRunning: isPending,
    outcome: data,
    error,
    startOperation: mutate,
  };
}

export function useProOffer(): UseQueryResult<PlanOffer> {
  const { billing } = useServices().adapters;
  const isOffline = useSyncStatus("connection") === "offline";
  return useQuery({
    queryKey: ["proOffer"],
    queryFn: () => billing.getOffer("pro"),
    enabled: !isOffline,
    staleTime: 0,
  });
}

/** Reloads when the plan changes, and when the user returns from the store. */
export function useSubscription(): UseQueryResult<Subscription | null> {
  const { adapters, http } = useServices();
  const { plan } = useShop();
  const query = useQuery({
    queryKey: ["subscription", plan],
    queryFn: () => fetchSubscription(http),
    gcTime: 0,
  });
  const { refetch } = query;
  useEffect(
    () => adapters.device.onForeground(() => void refetch()),
    [adapters, refetch],
  );
  return query;
}

/** Submits purchases that complete outside the paywall, such as late approvals. */
export function usePurchaseRecovery(): void {
  const services = useServices();
  const { plan } = useShop();
  const isAdmin = hasRole(useCurrentMember(), "admin");
  const isOnline = useSyncStatus("connection") === "online";

  useEffect(() => {
    if (!isAdmin || !isOnline) return;
    const { billing, device } = services.adapters;
    // The next trigger retries a failure, and Restore purchase shows its cause.
    const redeemPurchase = () =>
      void redeemOwnedPurchase(services).catch(() => {});
    const cleanups = [billing.onChange(redeemPurchase)];
    if (plan === "free") {
      redeemPurchase();
      cleanups.push(device.onForeground(redeemPurchase));
    }
    return () => cleanups.forEach((cleanup) => cleanup());
  }, [services, plan, isAdmin, isOnline]);
}
