import { createHttpClient } from "../src/services/api/httpClient";
import {
  closeShopServices,
  openShopServices,
  type ShopServices,
} from "../src/services/shopServices";
import type { Role } from "../src/types/api";
import { MEMBERS } from "./builders/members";
import { flushPromises } from "./clock";
import {
  createFakeAdapters,
  type FakeAdapters,
} from "./fakes/createFakeAdapters";
import { FakeNetwork } from "./fakes/FakeNetwork";
import type { FakeServer } from "./server/FakeServer";

export interface TestDevice {
  adapters: FakeAdapters;
  network: FakeNetwork;
  services: ShopServices;
  /** Replaces `services` with new ones on the same storage. */
  restartApp(): Promise<void>;
}

// Cancels the retries and periodic pulls of the finished test's devices.
afterEach(() => jest.clearAllTimers());

/** Runs the real services on fakes, signed in as `role`, with the first sync complete. */
export async function createTestDevice(
  server: FakeServer,
  role: Role = "mechanic",
): Promise<TestDevice> {
  const network = new FakeNetwork(server);
  const adapters = await createFakeAdapters(server, network);
  const { id: memberId, shopId, userId } = MEMBERS[role];
  const { sessionToken } = server.createSession(userId);
  const http = createHttpClient(adapters.api, { sessionToken, onError() {} });

  async function startServices(): Promise<ShopServices> {
    const identity = { memberId, shopId, userId };
    const services = await openShopServices(adapters, http, identity);
    services.syncEngine.start();
    await flushPromises();
    return services;
  }

  const device: TestDevice = {
    adapters,
    network,
    services: await startServices(),
    async restartApp() {
      await closeShopServices(device.services);
      device.services = await startServices();
    },
  };
  return device;
}
