import { screen } from "@testing-library/react-native";

import { buildInboundSms } from "../../../test/builders/smsMessages";
import { renderApp } from "../../../test/renderApp";
import {
  fillField,
  flushUpdates,
  pressButton,
} from "../../../test/userActions";

const shop = { smsAddon: true };

test("a mechanic has no Inbox tab", async () => {
  await renderApp({ role: "mechanic", shop });

  expect(screen.queryByRole("button", { name: /Inbox/ })).toBeNull();
});

test("the tab counts a reply as it arrives", async () => {
  const { server } = await renderApp({ shop });

  server.records.saveRecord("smsMessages", buildInboundSms());
  await flushUpdates();

  expect(screen.getByLabelText("Inbox, 1 unread")).toBeOnTheScreen();
});

test("an inbox without messages shows its empty state", async () => {
  await renderApp({ shop });

  await pressButton("Inbox");

  expect(screen.getByText("No texts yet")).toBeOnTheScreen();
});

test("a search without matches shows the no-result state", async () => {
  await renderApp({ shop, records: { smsMessages: [buildInboundSms()] } });
  await pressButton(/Inbox/);

  await fillField("Search conversations", "nobody");

  expect(screen.getByText("No conversations found")).toBeOnTheScreen();
});

test("the front desk is referred to an admin while the add-on is off", async () => {
  await renderApp({ role: "front_desk" });

  await pressButton("Inbox");

  expect(screen.getByText(/Ask your shop’s admin/)).toBeOnTheScreen();
});

test("the free plan is offered Pro", async () => {
  await renderApp({ shop: { plan: "free" } });

  await pressButton("Inbox");

  expect(screen.getByText("Texts come with Pro")).toBeOnTheScreen();
});
