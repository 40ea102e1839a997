import { FakeKeyValueStore } from "../../test/fakes/FakeKeyValueStore";
import { scopeToInstallation } from "./scopeToInstallation";

let keychain: FakeKeyValueStore;
let keyValueStore: FakeKeyValueStore;

beforeEach(async () => {
  keychain = new FakeKeyValueStore();
  keyValueStore = new FakeKeyValueStore();
  await scopeToInstallation(keychain, keyValueStore).setItem(
    "session",
    "token",
  );
});

test("a value survives a restart", async () => {
  const store = scopeToInstallation(keychain, keyValueStore);

  expect(await store.getItem("session")).toBe("token");
});

test("a reinstalled app reads no earlier value", async () => {
  const store = scopeToInstallation(keychain, new FakeKeyValueStore());

  expect(await store.getItem("session")).toBeNull();
});

test("a reinstalled app deletes the earlier value from the keychain", async () => {
  const store = scopeToInstallation(keychain, new FakeKeyValueStore());

  await store.getItem("session");

  expect(await keychain.getItem("session")).toBeNull();
});

test("a removed value reads as null", async () => {
  const store = scopeToInstallation(keychain, keyValueStore);

  await store.removeItem("session");

  expect(await store.getItem("session")).toBeNull();
});
