import { screen } from "@testing-library/react-native";

import { renderApp } from "../../../../test/renderApp";
import { pressButton, pressTab } from "../../../../test/userActions";
import type { Subscription } from "../../../types/billing";

const SUBSCRIPTION: Subscription = {
  store: "play_store",
  status: "active",
  expiresAt: "2026-04-10T02:00:00.000Z",
  isAutoRenewing: true,
};

async function openSubscriptionPage(): Promise<void> {
  await pressTab("Settings");
  await pressButton(/Subscription/);
}

test.each<[Partial<Subscription>, string]>([
  [{}, "Renews"],
  [{ isAutoRenewing: false }, "Not renewing"],
  [{ status: "grace_period" }, "Payment failed"],
  [{ status: "on_hold" }, "On hold"],
  [{ status: "expired" }, "Pro ended"],
  [{ status: "revoked" }, "Refunded"],
])("describes a subscription with %j", async (overrides, expectedText) => {
  const { server } = await renderApp();
  server.subscription = { ...SUBSCRIPTION, ...overrides };

  await openSubscriptionPage();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("links to the store that sold the subscription", async () => {
  const { adapters, server } = await renderApp();
  server.subscription = SUBSCRIPTION;
  await openSubscriptionPage();

  await pressButton("Manage subscription");

  expect(adapters.billing.openManagementPage).toHaveBeenCalledWith(
    "play_store",
    expect.any(String),
  );
});

test("shows the plan without billing details while offline", async () => {
  const { network } = await renderApp();
  network.isOffline = true;

  await openSubscriptionPage();

  expect(
    screen.getByRole("heading", { name: "Hoistbook Pro" }),
  ).toBeOnTheScreen();
  expect(screen.getByText("Billing details didn’t load")).toBeOnTheScreen();
});
