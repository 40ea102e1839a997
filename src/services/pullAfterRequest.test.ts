import { createTestDevice } from "../../test/createTestDevice";
import { createShopServer } from "../../test/server/createShopServer";
import { type FailureCode, HttpRequestError } from "../types/HttpRequestError";
import { pullAfterRequest } from "./pullAfterRequest";
import type { ShopServices } from "./shopServices";

let services: ShopServices;
let syncNow: jest.SpyInstance;

beforeEach(async () => {
  ({ services } = await createTestDevice(createShopServer()));
  syncNow = jest.spyOn(services.syncEngine, "syncNow");
});

function buildError(code: FailureCode): HttpRequestError {
  return new HttpRequestError(code, `code=${code}`);
}

test("an accepted request is followed by a pull", async () => {
  await pullAfterRequest(services, Promise.resolve());

  expect(syncNow).toHaveBeenCalledTimes(1);
});

test.each([
  ["invite_not_pending", 1],
  ["unreachable", 0],
] as const)(
  "a failure with code=%s is rethrown after %i pulls",
  async (code, expectedPullCount) => {
    const error = buildError(code);

    await expect(
      pullAfterRequest(services, Promise.reject(error)),
    ).rejects.toBe(error);

    expect(syncNow).toHaveBeenCalledTimes(expectedPullCount);
  },
);

test("a failed pull does not fail an accepted request", async () => {
  syncNow.mockRejectedValue(buildError("unreachable"));

  await expect(
    pullAfterRequest(services, Promise.resolve()),
  ).resolves.toBeUndefined();
});
