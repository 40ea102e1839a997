import { screen } from "@testing-library/react-native";

import { buildInboundSms } from "../../../test/builders/smsMessages";
import { renderApp } from "../../../test/renderApp";
import { fillField, flushUpdates, pressTab } from "../../../test/userActions";

const shop = { smsAddon: true };

test("a mechanic has no Inbox tab", async () => {
  await renderApp({ role: "mechanic", shop });

  expect(screen.queryByLabelText(/Inbox/)).toBeNull();
});

test("the tab counts a reply as it arrives", async () => {
  const { server } = await renderApp({ shop });

  server.records.saveRecord("smsMessages", buildInboundSms());
  await flushUpdates();

  expect(screen.getByLabelText("Inbox, 1 unread")).toBeOnTheScreen();
});

test("an inbox without messages shows its empty state", async () => {
  await renderApp({ shop });

  await pressTab("Inbox");

  expect(screen.getByText("No texts yet")).toBeOnTheScreen();
});

test("a search without matches shows the no-result state", async () => {
  await renderApp({ shop, records: { smsMessages: [buildInboundSms()] } });
  await pressTab(/Inbox/);

  await fillField("Search conversations", "nobody");

  expect(screen.getByText("No conversations found")).toBeOnTheScreen();
});

test("the front desk is referred to an admin while the add-on is off", async () => {
  await renderApp({ role: "front_desk" });

  await pressTab("Inbox");

  expect(screen.getByText(/Ask your shop’s admin/)).toBeOnTheScreen();
});

test("the free plan is offered Pro", async () => {
  await renderApp({ shop: { plan: "free" } });

  await pressTab("Inbox");

  expect(screen.getByText("Texts come with Pro")).toBeOnTheScreen();
});

test("a failed query shows the error state", async () => {
  const { adapters } = await renderApp({ shop });
  adapters.sqlite.failurePattern = /smsMessages/;

  await pressTab("Inbox");

  expect(screen.getByText("This didn’t load")).toBeOnTheScreen();
});
