import { render, screen } from "@testing-library/react-native";

import { App } from "../App";
import { saveSession } from "../src/services/sessionService";
import type { Role } from "../src/types/api";
import { MEMBERS } from "./builders/members";
import { flushPromises } from "./clock";
import {
  createFakeAdapters,
  type FakeAdapters,
} from "./fakes/createFakeAdapters";
import { FakeNetwork } from "./fakes/FakeNetwork";
import { createShopServer, type ShopOptions } from "./server/createShopServer";
import type { FakeServer } from "./server/FakeServer";
import { flushUpdates } from "./userActions";

export interface RenderAppOptions extends ShopOptions {
  /** Null starts signed out. */
  role?: Role | null;
  /** Replaces the server that `shop` and `records` describe. */
  server?: FakeServer;
  isOffline?: boolean;
}

export interface TestApp {
  adapters: FakeAdapters;
  network: FakeNetwork;
  server: FakeServer;
  /** Unmounts the app and launches it again on the same storage. */
  restartApp(): Promise<void>;
}

/** Renders the whole app on fakes, and resolves once its first screen has loaded. */
export async function renderApp(
  options: RenderAppOptions = {},
): Promise<TestApp> {
  const { role = "admin", server = createShopServer(options) } = options;
  const network = new FakeNetwork(server);
  network.isOffline = options.isOffline ?? false;
  const adapters = await createFakeAdapters(server, network);
  if (role) {
    const session = server.createSession(MEMBERS[role].userId);
    await saveSession(adapters.secureStore, session);
  }

  async function launchApp(): Promise<void> {
    render(<App adapters={adapters} />);
    await flushUpdates();
  }

  async function restartApp(): Promise<void> {
    screen.unmount();
    await flushPromises();
    await launchApp();
  }

  await launchApp();
  return { adapters, network, server, restartApp };
}
