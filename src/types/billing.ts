import type { Unsubscribe } from "./adapters";
import type { Schemas } from "./api";

export type Store = Schemas["Store"];
export type Subscription = Schemas["SubscriptionSummary"];
export type PaidPlan = Exclude<Schemas["Plan"], "free">;

export interface PlanOffer {
  /** Formatted by the store, in the account's currency. */
  displayPrice: string;
  /** An ISO 8601 duration, such as `P1M`. */
  billingPeriod: string;
}

export interface StorePurchase {
  transactionId: string;
  /** The proof of purchase that the server verifies. */
  token: string;
}

/** What the device's store account owns. The shop's plan is the server's decision. */
export type StorePlan =
  { plan: "free" } | { plan: PaidPlan; purchase: StorePurchase };

export type PurchaseResult =
  | { status: "purchased"; purchase: StorePurchase }
  | { status: "pending" | "cancelled" };

/** The device's app store. Methods reject if the store fails. */
export interface Billing {
  store: Store;
  getOffer(plan: PaidPlan): Promise<PlanOffer>;
  getPlan(): Promise<StorePlan>;
  purchase(plan: PaidPlan, shopId: string): Promise<PurchaseResult>;
  /** May prompt for credentials, so call it only on the user's request. */
  restore(): Promise<StorePlan>;
  /** Reports a renewal, an approval or a purchase made outside the app. */
  onChange(listener: () => void): Unsubscribe;
  /** Call it once the server has accepted `purchase`. */
  finishPurchase(purchase: StorePurchase): Promise<void>;
  /** `store` sold the shop's subscription, and may not be this device's store. */
  openManagementPage(store: Store, shopId: string): Promise<void>;
}

export interface LegalUrls {
  termsUrl: string;
  privacyUrl: string;
}
