import { MEMBERS } from "../../test/builders/members";
import { createFakeAdapters } from "../../test/fakes/createFakeAdapters";
import { FakeNetwork } from "../../test/fakes/FakeNetwork";
import { FakeServer } from "../../test/server/FakeServer";
import { SessionManager } from "./SessionManager";
import { loadSession, saveSession } from "./sessionService";

const LATENCY_MS = 1000;

async function signInUserWithoutShop() {
  const server = new FakeServer();
  const network = new FakeNetwork(server);
  const adapters = await createFakeAdapters(server, network);
  const session = server.createSession(MEMBERS.mechanic.userId);
  await saveSession(adapters.secureStore, session);
  const sessionManager = new SessionManager(adapters);
  await sessionManager.restoreSession();
  return { account: session.account, adapters, network, sessionManager };
}

test("an account update during sign-out does not store the session again", async () => {
  const { account, adapters, sessionManager } = await signInUserWithoutShop();

  await Promise.all([
    sessionManager.signOut(),
    sessionManager.updateAccount(account),
  ]);

  expect(await loadSession(adapters.secureStore)).toBeNull();
});

test("a slow refresh does not undo a newer membership", async () => {
  const { account, network, sessionManager } = await signInUserWithoutShop();
  const membership = { shopId: "shop-id", memberId: "member-id" };
  network.latencyMs = LATENCY_MS;
  const refresh = sessionManager.refreshAccount();

  await sessionManager.updateAccount({ ...account, membership });
  await jest.advanceTimersByTimeAsync(LATENCY_MS);
  await refresh;

  expect(sessionManager.getState()).toMatchObject({ account: { membership } });
});
