/** Takes purchases from the store to the server. The new plan arrives with a pull. */
import type { StorePlan, StorePurchase } from "../types/billing";
import { hasFailureCode } from "../types/HttpRequestError";
import { submitPurchase } from "./api/billingApi";
import type { ShopServices } from "./shopServices";

export type BillingOutcome =
  | "activated"
  | "cancelled"
  | "noSubscription"
  | "pending"
  /** The store has taken the payment, but the server has not verified it yet. */
  | "unconfirmed";

const TRANSIENT_FAILURE_CODES = [
  "internal_error",
  "service_unavailable",
  "unreachable",
] as const;

export async function purchasePro(
  services: ShopServices,
): Promise<BillingOutcome> {
  const { adapters, database, shopId, syncEngine } = services;
  // Take no payment while the server is unreachable, or if Pro is already paid for.
  await syncEngine.syncNow();
  const { plan } = await database
    .selectFrom("shops")
    .select("plan")
    .executeTakeFirstOrThrow();
  if (plan === "pro") return "activated";
  const outcome = await redeemOwnedPurchase(services);
  if (outcome !== "noSubscription") return outcome;

  const result = await adapters.billing.purchase("pro", shopId);
  return result.status === "purchased"
    ? redeemPurchase(services, result.purchase)
    : result.status;
}

export async function restorePurchase(
  services: ShopServices,
): Promise<BillingOutcome> {
  return redeemStorePlan(services, await services.adapters.billing.restore());
}

/** Submits a purchase that the store account already owns, without any prompt. */
export async function redeemOwnedPurchase(
  services: ShopServices,
): Promise<BillingOutcome> {
  return redeemStorePlan(services, await services.adapters.billing.getPlan());
}

async function redeemStorePlan(
  services: ShopServices,
  storePlan: StorePlan,
): Promise<BillingOutcome> {
  if (storePlan.plan === "free") return "noSubscription";
  return redeemPurchase(services, storePlan.purchase);
}

async function redeemPurchase(
  { adapters: { billing }, http, syncEngine }: ShopServices,
  purchase: StorePurchase,
): Promise<BillingOutcome> {
  try {
    await submitPurchase(http, { store: billing.store, token: purchase.token });
    await billing.finishPurchase(purchase);
    await syncEngine.syncNow();
    return "activated";
  } catch (error) {
    if (hasFailureCode(error, "purchase_inactive")) return "noSubscription";
    if (TRANSIENT_FAILURE_CODES.some((code) => hasFailureCode(error, code)))
      return "unconfirmed";
    throw error;
  }
}
