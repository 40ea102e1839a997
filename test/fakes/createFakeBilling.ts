import type {
  Billing,
  PurchaseResult,
  StorePlan,
  StorePurchase,
} from "../../src/types/billing";
import { EventChannel } from "../../src/utils/EventChannel";
import type { PurchaseToken } from "../server/routes/billingRoutes";

export function buildPurchase(token: PurchaseToken = "valid"): StorePurchase {
  return { transactionId: "1", token };
}

/** A store account that owns nothing, and whose purchases succeed. */
export function createFakeBilling() {
  const changes = new EventChannel();
  const billing = {
    store: "app_store",
    getOffer: jest.fn(async () => ({
      displayPrice: "$49.00",
      billingPeriod: "P1M",
    })),
    getPlan: jest.fn(async (): Promise<StorePlan> => ({ plan: "free" })),
    purchase: jest.fn(async (): Promise<PurchaseResult> => ({
      status: "purchased",
      purchase: buildPurchase(),
    })),
    restore: jest.fn(async (): Promise<StorePlan> => ({ plan: "free" })),
    onChange: changes.addListener,
    finishPurchase: jest.fn(async () => {}),
    openManagementPage: jest.fn(async () => {}),
  } satisfies Billing;
  return { ...billing, changes };
}
