/** The behaviour that app tests rely on, checked on both servers through the app's own client. */
import { randomUUID } from "node:crypto";

import {
  createShop,
  exchangeIdentityToken,
  fetchAccount,
  requestNonce,
  revokeSession,
} from "../../src/services/api/accountApi";
import {
  createHttpClient,
  type HttpClient,
} from "../../src/services/api/httpClient";
import {
  fetchChangePage,
  pushMutations,
  requestBrokerCredentials,
} from "../../src/services/api/syncApi";
import type { Schemas } from "../../src/types/api";
import {
  getMutationTarget,
  replayMutation,
} from "../../src/services/sync/replay";
import type {
  Mutation,
  MutationInput,
  PullResponse,
  SyncedRecord,
} from "../../src/types/api";
import { buildMutation } from "../builders/mutations";
import { SHOP_REQUEST } from "../builders/shopRequest";
import { getTimestamp, MINUTE_MS } from "../clock";
import {
  type Backend,
  startInMemoryBackend,
  startRealBackend,
} from "./backends";

const BACKEND_TIMEOUT_MS = 120_000;

function buildCreateCustomer(): Mutation {
  const fields = {
    name: "Priya Shah",
    phone: null,
    email: null,
    address: null,
  };
  return buildMutation({
    type: "customer.create",
    recordId: randomUUID(),
    fields,
  });
}

function buildRenameCustomer(recordId: string, name: string): Mutation {
  return buildMutation({ type: "customer.update", recordId, fields: { name } });
}

/** Builds mutations that create and then change each kind of record on a job card. */
function buildJobCardMutations(): Mutation[] {
  const createCustomer = buildCreateCustomer();
  const customerId = createCustomer.recordId;
  const vehicleId = randomUUID();
  const jobId = randomUUID();
  const lineId = randomUUID();
  const timerId = randomUUID();
  const noteId = randomUUID();
  const startedAt = getTimestamp(-10 * MINUTE_MS);
  const inputs: MutationInput[] = [
    {
      type: "vehicle.create",
      recordId: vehicleId,
      fields: {
        customerId,
        registration: "AB12CD",
        make: null,
        model: null,
        year: null,
        odometer: null,
      },
    },
    {
      type: "job.create",
      recordId: jobId,
      fields: {
        customerId,
        vehicleId,
        description: "Service",
        assignedMemberId: null,
        odometer: null,
      },
    },
    {
      type: "partLine.create",
      recordId: lineId,
      fields: {
        jobId,
        description: "Oil",
        partNo: null,
        qty: "4.5",
        unitPrice: null,
      },
    },
    {
      type: "partLine.update",
      recordId: lineId,
      fields: { unitPrice: "12.25" },
    },
    {
      type: "labourEntry.start",
      recordId: timerId,
      fields: { jobId, startedAt },
    },
    {
      type: "labourEntry.stop",
      recordId: timerId,
      fields: { endedAt: getTimestamp() },
    },
    { type: "note.create", recordId: noteId, fields: { jobId, body: "Leaks" } },
    { type: "note.delete", recordId: noteId },
    { type: "job.complete", recordId: jobId },
  ];
  return [createCustomer, ...inputs.map(buildMutation)];
}

describe.each([
  { name: "in-memory", startBackend: startInMemoryBackend },
  { name: "real", startBackend: startRealBackend },
])("the $name server", ({ startBackend }) => {
  let backend: Backend;
  let http: HttpClient;

  beforeAll(async () => {
    jest.useRealTimers();
    backend = await startBackend();
  }, BACKEND_TIMEOUT_MS);

  afterAll(() => backend?.stop(), BACKEND_TIMEOUT_MS);

  beforeEach(async () => {
    const config = backend.createApiConfig();
    const anonymousHttp = createHttpClient(config);
    const identityToken = await backend.createIdentityToken(
      await requestNonce(anonymousHttp),
    );
    const { sessionToken } = await exchangeIdentityToken(anonymousHttp, {
      identityToken,
    });
    http = createHttpClient(config, { sessionToken, onError() {} });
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
      const mutations = buildJobCardMutations();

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
