import {
  createContext,
  type ReactNode,
  useContext,
  useMemo,
  useState,
} from "react";

import { useShop } from "./ShopProvider";
import { useRequiredContext } from "./useRequiredContext";

export type PaywallReason =
  | "branding"
  | "calendar"
  | "catalogue"
  | "invoicePdf"
  | "jobLimit"
  | "photos"
  | "smsAddon"
  | "team"
  | "upgrade";

export interface PaywallRequest {
  reason: PaywallReason;
  /** Resumes what the user was doing, once the shop is on Pro. */
  onUpgrade?(): void;
}

interface PaywallActions {
  openPaywall(reason: PaywallReason, onUpgrade?: () => void): void;
  closePaywall(): void;
  /** Runs `action` at once on Pro, and otherwise after an upgrade. */
  requirePro(reason: PaywallReason, action: () => void): void;
}

const PaywallActionsContext = createContext<PaywallActions | null>(null);
const PaywallRequestContext = createContext<PaywallRequest | null>(null);

export function PaywallProvider({ children }: { children: ReactNode }) {
  const { plan } = useShop();
  const [request, setRequest] = useState<PaywallRequest | null>(null);
  const actions = useMemo<PaywallActions>(
    () => ({
      openPaywall: (reason, onUpgrade) => setRequest({ reason, onUpgrade }),
      closePaywall: () => setRequest(null),
      requirePro: (reason, action) =>
        plan === "pro" ? action() : setRequest({ reason, onUpgrade: action }),
    }),
    [plan],
  );
  return (
    <PaywallActionsContext value={actions}>
      <PaywallRequestContext value={request}>{children}</PaywallRequestContext>
    </PaywallActionsContext>
  );
}

export function usePaywall(): PaywallActions {
  return useRequiredContext(PaywallActionsContext, "PaywallProvider");
}

export function usePaywallRequest(): PaywallRequest | null {
  return useContext(PaywallRequestContext);
}
