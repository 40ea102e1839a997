import { buildShop } from "../../test/builders/shops";
import { createTestDevice, type TestDevice } from "../../test/createTestDevice";
import { buildPurchase } from "../../test/fakes/createFakeBilling";
import { createShopServer } from "../../test/server/createShopServer";
import type { FakeServer } from "../../test/server/FakeServer";
import { purchasePro } from "./billingService";

let server: FakeServer;
let device: TestDevice;
let billing: TestDevice["adapters"]["billing"];

beforeEach(async () => {
  server = createShopServer({ shop: { plan: "free" } });
  device = await createTestDevice(server, "admin");
  billing = device.adapters.billing;
});

test("finishes a purchase that the server accepts", async () => {
  await purchasePro(device.services);

  expect(billing.finishPurchase).toHaveBeenCalledWith(buildPurchase());
});

test("leaves an unverified purchase unfinished", async () => {
  billing.purchase.mockResolvedValue({
    status: "purchased",
    purchase: buildPurchase("storeOutage"),
  });

  expect(await purchasePro(device.services)).toBe("unconfirmed");
  expect(billing.finishPurchase).not.toHaveBeenCalled();
});

test("takes no payment while the server is unreachable", async () => {
  device.network.isOffline = true;

  await expect(purchasePro(device.services)).rejects.toMatchObject({
    code: "unreachable",
  });
  expect(billing.purchase).not.toHaveBeenCalled();
});

test("takes no payment if another admin has just upgraded", async () => {
  server.records.saveRecord("shops", buildShop({ plan: "pro" }));

  await purchasePro(device.services);

  expect(billing.purchase).not.toHaveBeenCalled();
});

test("redeems an owned subscription instead of buying another", async () => {
  billing.getPlan.mockResolvedValue({ plan: "pro", purchase: buildPurchase() });

  expect(await purchasePro(device.services)).toBe("activated");
  expect(billing.purchase).not.toHaveBeenCalled();
});

test("buys again if the owned subscription has expired", async () => {
  billing.getPlan.mockResolvedValue({
    plan: "pro",
    purchase: buildPurchase("expired"),
  });

  await purchasePro(device.services);

  expect(billing.purchase).toHaveBeenCalledWith("pro", device.services.shopId);
});
