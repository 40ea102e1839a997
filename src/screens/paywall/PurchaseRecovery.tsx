import { usePurchaseRecovery } from "../../hooks/useBilling";

/** Stays mounted while the shop is open, whether or not the paywall is. */
export function PurchaseRecovery() {
  usePurchaseRecovery();
  return null;
}
