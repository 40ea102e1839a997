import { fireEvent, screen } from "@testing-library/react-native";

import { buildJobCard } from "../../../test/builders/jobs";
import { renderApp } from "../../../test/renderApp";
import { renderJobCard } from "../../../test/renderJobCard";
import { flushUpdates, pressButton } from "../../../test/userActions";

// The tab's role is "button" on iOS and "tab" on Android.
async function openProfile(): Promise<void> {
  fireEvent.press(screen.getByLabelText("Profile"));
  await flushUpdates();
}

test("Profile shows the member's name and role", async () => {
  await renderApp({ role: "mechanic" });

  await openProfile();

  expect(screen.getByText("Mick Taylor")).toBeOnTheScreen();
  expect(screen.getByText("Mechanic")).toBeOnTheScreen();
});

test("Sync now reports an unreachable server", async () => {
  const { network } = await renderApp({ role: "mechanic" });
  await openProfile();

  network.isOffline = true;
  await pressButton("Sync now");

  expect(screen.getByText(/Can’t reach Hoistbook/)).toBeOnTheScreen();
});

test("Sign out warns about pending changes", async () => {
  const { network } = await renderJobCard(buildJobCard(), { role: "mechanic" });
  network.isOffline = true;
  await pressButton("Complete");
  await pressButton("Back");
  await openProfile();

  await pressButton("Sign out");

  expect(screen.getByText(/You have 1 unsent change/)).toBeOnTheScreen();
});

test("confirming Sign out ends the session", async () => {
  const { server } = await renderApp({ role: "mechanic" });
  await openProfile();

  await pressButton("Sign out");
  await pressButton("Sign out");

  expect(
    screen.getByRole("button", { name: "Sign in with Apple" }),
  ).toBeOnTheScreen();
  expect(server.userIdsBySessionToken.size).toBe(0);
});
