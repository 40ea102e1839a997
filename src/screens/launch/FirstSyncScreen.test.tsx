import { screen } from "@testing-library/react-native";

import { renderApp } from "../../../test/renderApp";
import { advanceTimers, pressButton } from "../../../test/userActions";

test("the progress bar follows the pages that have arrived", async () => {
  const { network, server, restartApp } = await renderApp({ isOffline: true });
  server.pageSize = server.records.syncVersion / 2;
  network.isOffline = false;
  network.latencyMs = 5000;

  await restartApp();
  await advanceTimers(network.latencyMs);

  expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 50 });
});

test("an offline first sync asks for a connection", async () => {
  await renderApp({ isOffline: true });

  expect(
    screen.getByRole("heading", { name: "Connect to finish setting up" }),
  ).toBeOnTheScreen();
});

test("Try again completes the first sync", async () => {
  const { network } = await renderApp({ isOffline: true });

  network.isOffline = false;
  await pressButton("Try again");

  expect(screen.getByRole("heading", { name: "Jobs" })).toBeOnTheScreen();
});
