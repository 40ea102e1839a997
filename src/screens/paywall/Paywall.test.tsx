import { act, screen } from "@testing-library/react-native";

import { buildPurchase } from "../../../test/fakes/createFakeBilling";
import { renderApp, type TestApp } from "../../../test/renderApp";
import {
  flushUpdates,
  pressButton,
  pressControl,
} from "../../../test/userActions";

const TITLE = "Run the whole workshop with Pro";
const PURCHASE_LABEL = "Go Pro · $49.00 a month";

let app: TestApp;

beforeEach(async () => {
  app = await renderApp({ shop: { plan: "free" } });
});

async function purchasePro(): Promise<void> {
  await pressButton("Go Pro");
  await pressButton(PURCHASE_LABEL);
}

test("shows the store's price in the renewal terms", async () => {
  await pressButton("Go Pro");

  expect(
    screen.getByText(/Renews automatically at \$49.00 a month/),
  ).toBeOnTheScreen();
});

test.each([
  ["Terms", "termsUrl"],
  ["Privacy", "privacyUrl"],
] as const)("%s opens the configured page", async (label, urlName) => {
  await pressButton("Go Pro");

  await pressControl("link", label);

  expect(app.adapters.device.openUrl).toHaveBeenCalledWith(
    app.adapters.legalUrls[urlName],
  );
});

test("shows that the price is loading", async () => {
  app.adapters.billing.getOffer.mockReturnValue(new Promise(() => {}));

  await pressButton("Go Pro");

  expect(screen.getByRole("button", { name: "Getting the price…" })).toBeBusy();
});

test("retries a price that failed to load", async () => {
  app.adapters.billing.getOffer.mockRejectedValueOnce(
    new Error("responseCode=2"),
  );
  await pressButton("Go Pro");

  await pressButton("Try again");

  expect(screen.getByText(PURCHASE_LABEL)).toBeOnTheScreen();
});

test("closes after a purchase", async () => {
  await purchasePro();

  expect(screen.getByText("Your shop is now on Pro.")).toBeOnTheScreen();
  expect(screen.queryByText(TITLE)).toBeNull();
});

test.each([
  ["cancelled", "Purchase cancelled"],
  ["pending", "Waiting for the payment to be approved"],
] as const)("explains a %s purchase", async (status, expectedText) => {
  app.adapters.billing.purchase.mockResolvedValue({ status });

  await purchasePro();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("explains a failed purchase", async () => {
  app.adapters.billing.purchase.mockRejectedValue(new Error("responseCode=6"));

  await purchasePro();

  expect(screen.getByText("The purchase didn’t go through")).toBeOnTheScreen();
});

test.each([
  ["storeOutage", /Paid, but not confirmed yet/],
  ["otherShop", /already pays for another shop/],
] as const)(
  "explains the verification result %s",
  async (token, expectedText) => {
    app.adapters.billing.purchase.mockResolvedValue({
      status: "purchased",
      purchase: buildPurchase(token),
    });

    await purchasePro();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test("restores a purchase", async () => {
  app.adapters.billing.restore.mockResolvedValue({
    plan: "pro",
    purchase: buildPurchase(),
  });
  await pressButton("Go Pro");

  await pressButton("Restore purchase");

  expect(screen.getByText(/Purchase restored/)).toBeOnTheScreen();
});

test("explains that there is nothing to restore", async () => {
  await pressButton("Go Pro");

  await pressButton("Restore purchase");

  expect(screen.getByText("No active subscription found")).toBeOnTheScreen();
});

test("explains that a purchase needs a connection", async () => {
  app.network.isOffline = true;

  await purchasePro();

  expect(screen.getByText("You’re offline")).toBeOnTheScreen();
});

test("a purchase approved while the paywall is closed upgrades the shop", async () => {
  app.adapters.billing.getPlan.mockResolvedValue({
    plan: "pro",
    purchase: buildPurchase(),
  });

  act(() => app.adapters.billing.changes.emitEvent());
  await flushUpdates();

  expect(screen.queryByText("0 of 5 open")).toBeNull();
});
