import type {
  NativePurchase,
  StoreBillingModule,
} from "../../modules/store-billing";
import { createStoreBilling } from "./storeBilling";

const PURCHASE: NativePurchase = {
  productId: "hoistbook_pro",
  transactionId: "7",
  token: "signed",
  isPending: false,
};

function createAdapter(purchases: NativePurchase[] = []) {
  const nativeModule: StoreBillingModule = {
    getProducts: async () => [],
    purchaseProduct: jest.fn(),
    getActivePurchases: async () => purchases,
    restorePurchases: jest.fn(),
    finishTransaction: jest.fn(),
    addListener: jest.fn(),
  };
  const openUrl = jest.fn();
  const billing = createStoreBilling({
    store: "app_store",
    loadModule: () => nativeModule,
    openUrl,
  });
  return { billing, nativeModule, openUrl };
}

test.each([
  [{}, "pro"],
  [{ isPending: true }, "free"],
  [{ productId: "other" }, "free"],
])("a purchase with %j gives plan=%s", async (overrides, expectedPlan) => {
  const { billing } = createAdapter([{ ...PURCHASE, ...overrides }]);

  expect(await billing.getPlan()).toMatchObject({ plan: expectedPlan });
});

test("attaches the shop id to a purchase", async () => {
  const { billing, nativeModule } = createAdapter();

  await billing.purchase("pro", "shop-1");

  expect(nativeModule.purchaseProduct).toHaveBeenCalledWith(
    "hoistbook_pro",
    "shop-1",
  );
});

test("starts no second purchase while one is pending", async () => {
  const { billing } = createAdapter([{ ...PURCHASE, isPending: true }]);

  expect(await billing.purchase("pro", "shop-1")).toEqual({
    status: "pending",
  });
});

test("rejects if the store does not list the product", async () => {
  await expect(createAdapter().billing.getOffer("pro")).rejects.toThrow(
    "productId=hoistbook_pro",
  );
});

test("opens the management page of the store that sold the subscription", async () => {
  const { billing, openUrl } = createAdapter();

  await billing.openManagementPage("play_store", "shop-1");

  expect(openUrl).toHaveBeenCalledWith(
    expect.stringContaining("play.google.com"),
  );
});
