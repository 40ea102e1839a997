import {
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useId,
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
  | "readOnly"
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

interface PaywallOutlets {
  paywall: ReactNode;
  activeOutletId: string | undefined;
  setOutletIds(update: (outletIds: string[]) => string[]): void;
}

const PaywallActionsContext = createContext<PaywallActions | null>(null);
const PaywallRequestContext = createContext<PaywallRequest | null>(null);
const PaywallOutletsContext = createContext<PaywallOutlets | null>(null);

interface Props {
  /** Rendered in the latest mounted `PaywallOutlet`, or here if there is none. */
  paywall: ReactNode;
  children: ReactNode;
}

export function PaywallProvider({ paywall, children }: Props) {
  const { plan } = useShop();
  const [request, setRequest] = useState<PaywallRequest | null>(null);
  const [outletIds, setOutletIds] = useState<string[]>([]);
  const activeOutletId = outletIds.at(-1);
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
      <PaywallRequestContext value={request}>
        <PaywallOutletsContext
          value={{ paywall, activeOutletId, setOutletIds }}
        >
          {children}
        </PaywallOutletsContext>
        {activeOutletId === undefined && paywall}
      </PaywallRequestContext>
    </PaywallActionsContext>
  );
}

/** Render it inside each `Modal`: iOS presents a second modal only as a child of the first. */
export function PaywallOutlet() {
  const outletId = useId();
  const outlets = useContext(PaywallOutletsContext);
  const setOutletIds = outlets?.setOutletIds;

  useEffect(() => {
    setOutletIds?.((ids) => [...ids, outletId]);
    return () => setOutletIds?.((ids) => ids.filter((id) => id !== outletId));
  }, [outletId, setOutletIds]);

  return outlets?.activeOutletId === outletId ? outlets.paywall : null;
}

export function usePaywall(): PaywallActions {
  return useRequiredContext(PaywallActionsContext, "PaywallProvider");
}

export function usePaywallRequest(): PaywallRequest | null {
  return useContext(PaywallRequestContext);
}
