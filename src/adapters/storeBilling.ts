import type {
  NativePurchase,
  StoreBillingModule,
} from "../../modules/store-billing";
import type { Billing, PaidPlan, Store, StorePlan } from "../types/billing";

const PRODUCT_IDS: Record<PaidPlan, string> = { pro: "hoistbook_pro" };

const MANAGEMENT_URLS: Record<Store, string> = {
  app_store: "https://apps.apple.com/account/subscriptions",
  play_store: "https://play.google.com/store/account/subscriptions",
};

interface Dependencies {
  store: Store;
  loadModule(): StoreBillingModule;
  openUrl(url: string): Promise<unknown>;
}

export function createStoreBilling({
  store,
  loadModule,
  openUrl,
}: Dependencies): Billing {
  return {
    store,
    async getOffer(plan) {
      const productId = PRODUCT_IDS[plan];
      const [product] = await loadModule().getProducts([productId]);
      if (!product) throw new Error(`productId=${productId} is not available`);
      return product;
    },
    getPlan: async () =>
      deriveStorePlan(await loadModule().getActivePurchases()),
    async purchase(plan, shopId) {
      // Google Play reports a second purchase as a failure while one is pending.
      const purchases = await loadModule().getActivePurchases();
      if (purchases.some(({ isPending }) => isPending))
        return { status: "pending" };
      return loadModule().purchaseProduct(PRODUCT_IDS[plan], shopId);
    },
    restore: async () => deriveStorePlan(await loadModule().restorePurchases()),
    onChange(listener) {
      const subscription = loadModule().addListener(
        "onPurchasesUpdated",
        listener,
      );
      return () => subscription.remove();
    },
    finishPurchase: ({ transactionId }) =>
      loadModule().finishTransaction(transactionId),
    async openManagementPage(subscriptionStore) {
      await openUrl(MANAGEMENT_URLS[subscriptionStore]);
    },
  };
}

function deriveStorePlan(purchases: NativePurchase[]): StorePlan {
  const purchase = purchases.find(
    ({ productId, isPending }) => productId === PRODUCT_IDS.pro && !isPending,
  );
  return purchase ? { plan: "pro", purchase } : { plan: "free" };
}
