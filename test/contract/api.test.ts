/** The behaviour that app tests rely on, checked on both servers through the app's own client. */
import { randomUUID } from "node:crypto";

import {
  createShop,
  fetchAccount,
  revokeSession,
} from "../../src/services/api/accountApi";
import type { HttpClient } from "../../src/services/api/httpClient";
import {
  fetchChangePage,
  pushMutations,
  requestBrokerCredentials,
} from "../../src/services/api/syncApi";
import {
  getMutationTarget,
  replayMutation,
} from "../../src/services/sync/replay";
import type { PullResponse, Schemas, SyncedRecord } from "../../src/types/api";
import { SHOP_REQUEST } from "../builders/shopRequest";
import { describeBackends } from "./backends";
import {
  buildCreateCustomer,
  buildJobCardMutations,
  buildRenameCustomer,
} from "./mutationBuilders";
import { signInNewUser } from "./signInNewUser";

describeBackends((getBackend) => {
  let http: HttpClient;

  beforeEach(async () => {
    const backend = getBackend();
    ({ http } = await signInNewUser(backend, backend.createApiConfig()));
  });

  test("gives a new user no membership", async () => {
    expect(await fetchAccount(http)).toMatchObject({ membership: null });
  });

  test("refuses a pull without a membership", async () => {
    await expect(fetchChangePage(http, null)).rejects.toMatchObject({
      code: "not_a_member",
    });
  });

  test("refuses a revoked session", async () => {
    await revokeSession(http);

    await expect(fetchAccount(http)).rejects.toMatchObject({
      code: "unauthenticated",
    });
  });

  describe("with a new shop", () => {
    let membership: Schemas["Membership"];

    beforeEach(async () => {
      membership = (await createShop(http, SHOP_REQUEST)).membership!;
    });

    test("returns the free shop and its admin in the first pull", async () => {
      const { changes } = await fetchChangePage(http, null);

      expect(changes).toMatchObject({
        shops: [{ id: membership.shopId, plan: "free" }],
        members: [{ id: membership.memberId, role: "admin" }],
      });
    });

    test("refuses a second shop", async () => {
      await expect(createShop(http, SHOP_REQUEST)).rejects.toMatchObject({
        code: "already_a_member",
      });
    });

    test("issues broker credentials for the shop's jobs topic", async () => {
      const { topics } = await requestBrokerCredentials(http);

      expect(topics).toContain(`shop/${membership.shopId}/jobs`);
    });

    test("returns only the changes after the cursor", async () => {
      const { cursor } = await fetchChangePage(http, null);
      const [result] = await pushMutations(http, [buildCreateCustomer()]);

      expect(await fetchChangePage(http, cursor)).toMatchObject({
        changes: { customers: [{ name: "Priya Shah" }], shops: [] },
        syncVersion: result?.syncVersion,
      });
    });

    test("counts the changes that remain after a page", async () => {
      const { data } = await http.get<PullResponse>("/sync/pull", {
        params: { limit: 1 },
      });

      expect(data.remainingCount).toBe(1);
    });

    test("returns the original receipt for a resent mutation", async () => {
      const mutations = [buildCreateCustomer()];
      const results = await pushMutations(http, mutations);

      expect(await pushMutations(http, mutations)).toEqual(results);
    });

    test("rejects one mutation and applies the next", async () => {
      const results = await pushMutations(http, [
        buildRenameCustomer(randomUUID(), "Nobody"),
        buildCreateCustomer(),
      ]);

      expect(results).toMatchObject([
        { error: { code: "not_found" } },
        { error: null },
      ]);
    });

    test("stores the records that the app's replay predicts", async () => {
      const mutations = buildJobCardMutations(randomUUID());

      await pushMutations(http, mutations);

      const { changes } = await fetchChangePage(http, null);
      for (const { tableName, recordId } of mutations.map(getMutationTarget)) {
        const expectedRecord = mutations
          .filter((mutation) => mutation.recordId === recordId)
          .reduce<SyncedRecord | null>(
            (record, mutation) => replayMutation(record, mutation, membership),
            null,
          );
        // Only the real server increments a job's version.
        expect({ ...changes[tableName][0], version: 0 }).toEqual({
          ...expectedRecord,
          version: 0,
        });
      }
    });
  });
});
