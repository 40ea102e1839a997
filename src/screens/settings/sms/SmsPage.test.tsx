import { screen } from "@testing-library/react-native";

import type { TestApp } from "../../../../test/renderApp";
import {
  getServerShop,
  renderSettingsPage,
} from "../../../../test/renderSettings";
import { fillField, pressButton } from "../../../../test/userActions";

let app: TestApp;

beforeEach(async () => {
  app = await renderSettingsPage(/Text reminders/);
});

test("Save stores the add-on and its lead time", async () => {
  await pressButton(/Text customers/);
  await fillField("Hours before the booking", "48");

  await pressButton("Save");

  expect(getServerShop(app)).toMatchObject({
    smsAddon: true,
    reminderHours: 48,
  });
});

test.each(["", "0", "169"])("a lead time of %p is refused", async (text) => {
  await fillField("Hours before the booking", text);

  await pressButton("Save");

  expect(screen.getByText("Enter 1 to 168 hours.")).toBeOnTheScreen();
});

test("the preview names the shop", () => {
  expect(
    screen.getByText(/^Harbour Motors: ABC123 is booked in/),
  ).toBeOnTheScreen();
});
