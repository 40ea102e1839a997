import { MEMBERS } from "../../../test/builders/members";
import { flushPromises } from "../../../test/clock";
import { createFakeAdapters } from "../../../test/fakes/createFakeAdapters";
import { FakeNetwork } from "../../../test/fakes/FakeNetwork";
import { createShopServer } from "../../../test/server/createShopServer";
import type { FakeServer } from "../../../test/server/FakeServer";
import type { Role } from "../../types/api";
import type { PushPermission } from "../../types/push";
import { SessionManager } from "../SessionManager";
import { PushRegistration } from "./PushRegistration";

const RETRY_DELAY_MS = 60_000;

afterEach(() => jest.clearAllTimers());

async function startMechanicDevice(permission: PushPermission = "granted") {
  const server = createShopServer();
  const network = new FakeNetwork(server);
  const adapters = await createFakeAdapters(server, network);
  adapters.push.permission = permission;
  const sessionManager = new SessionManager(adapters);
  const registration = new PushRegistration(adapters, sessionManager);
  const stopRegistration = registration.start();

  async function signIn(role: Role): Promise<void> {
    adapters.appleSignIn.userId = MEMBERS[role].userId;
    await sessionManager.signIn();
    await flushPromises();
  }

  async function signOutOffline(): Promise<void> {
    network.isOffline = true;
    await sessionManager.signOut();
    await flushPromises();
    network.isOffline = false;
  }

  await signIn("mechanic");
  return {
    adapters,
    network,
    registration,
    server,
    sessionManager,
    signIn,
    signOutOffline,
    stopRegistration,
  };
}

function findOwnerUserId(
  server: FakeServer,
  pushToken = "device-token",
): string | undefined {
  const sessionToken = server.sessionTokensByPushToken.get(pushToken);
  return sessionToken && server.userIdsBySessionToken.get(sessionToken);
}

test("sign-in registers the token when permission is granted", async () => {
  const { server } = await startMechanicDevice();

  expect(findOwnerUserId(server)).toBe(MEMBERS.mechanic.userId);
});

test("sign-in registers no token without permission", async () => {
  const { server } = await startMechanicDevice("undetermined");

  expect(findOwnerUserId(server)).toBeUndefined();
});

test("permission granted offline registers the token on reconnection", async () => {
  const { network, registration, server } =
    await startMechanicDevice("undetermined");
  network.isOffline = true;
  await registration.requestPermission();
  await flushPromises();

  network.isOffline = false;
  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

  expect(findOwnerUserId(server)).toBe(MEMBERS.mechanic.userId);
});

test("a rotated token is registered on foreground", async () => {
  const { adapters, server } = await startMechanicDevice();

  adapters.push.token = "rotated";
  adapters.device.foregroundEvents.emitEvent();
  await flushPromises();

  expect(findOwnerUserId(server, "rotated")).toBe(MEMBERS.mechanic.userId);
});

test("an offline sign-out unregisters the device", async () => {
  const { adapters, signOutOffline } = await startMechanicDevice();

  await signOutOffline();

  expect(adapters.push.unregister).toHaveBeenCalled();
});

test("an offline sign-out removes the server's token on reconnection", async () => {
  const { server, signOutOffline } = await startMechanicDevice();
  await signOutOffline();

  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

  expect(findOwnerUserId(server)).toBeUndefined();
});

test("an offline sign-out removes the server's token after a restart", async () => {
  const device = await startMechanicDevice();
  await device.signOutOffline();
  device.stopRegistration();

  new PushRegistration(device.adapters, device.sessionManager).start();
  await flushPromises();

  expect(findOwnerUserId(device.server)).toBeUndefined();
});

test("the device's next user becomes the token's owner", async () => {
  const { server, sessionManager, signIn } = await startMechanicDevice();
  await sessionManager.signOut();

  await signIn("front_desk");

  expect(findOwnerUserId(server)).toBe(MEMBERS.front_desk.userId);
});
