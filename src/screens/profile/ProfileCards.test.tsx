import { screen } from "@testing-library/react-native";

import { buildJobCard } from "../../../test/builders/jobs";
import { buildLocalImage } from "../../../test/builders/photos";
import { renderApp } from "../../../test/renderApp";
import { renderJobCard } from "../../../test/renderJobCard";
import { pressButton, pressTab } from "../../../test/userActions";

test("Profile shows the member's name and role", async () => {
  await renderApp({ role: "mechanic" });

  await pressTab("Profile");

  expect(screen.getByText("Mick Taylor")).toBeOnTheScreen();
  expect(screen.getByText("Mechanic")).toBeOnTheScreen();
});

test("a read-only member is not offered Edit name", async () => {
  await renderApp({ role: "mechanic", shop: { plan: "free" } });

  await pressTab("Profile");

  expect(screen.queryByText("Edit name")).not.toBeOnTheScreen();
});

test("Sync now reports an unreachable server", async () => {
  const { network } = await renderApp({ role: "mechanic" });
  await pressTab("Profile");

  network.isOffline = true;
  await pressButton("Sync now");

  expect(screen.getByText(/Can’t reach Hoistbook/)).toBeOnTheScreen();
});

test("Sign out warns about pending changes", async () => {
  const { network } = await renderJobCard(buildJobCard(), { role: "mechanic" });
  network.isOffline = true;
  await pressButton("Complete");
  await pressButton("Back");
  await pressTab("Profile");

  await pressButton("Sign out");

  expect(screen.getByText(/You have 1 change waiting/)).toBeOnTheScreen();
});

test("Sign out warns about a photo that is not uploaded", async () => {
  const app = await renderJobCard(buildJobCard(), { role: "mechanic" });
  app.network.failingPath = "/photos";
  app.adapters.images.selection = [buildLocalImage()];
  await pressButton("Add photo");
  await pressButton("Choose from library");
  await pressButton("Back");
  await pressTab("Profile");

  await pressButton("Sign out");

  expect(screen.getByText(/You have 1 photo waiting/)).toBeOnTheScreen();
});

test("confirming Sign out ends the session", async () => {
  const { server } = await renderApp({ role: "mechanic" });
  await pressTab("Profile");

  await pressButton("Sign out");
  await pressButton("Sign out");

  expect(
    screen.getByRole("button", { name: "Sign in with Apple" }),
  ).toBeOnTheScreen();
  expect(server.userIdsBySessionToken.size).toBe(0);
});
