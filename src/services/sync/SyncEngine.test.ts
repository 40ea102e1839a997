import { buildJobCard } from "../../../test/builders/jobs";
import { flushSync } from "../../../test/clock";
import { PULL_INTERVAL_MS } from "../../../test/fakes/createFakeAdapters";
import { buildPartLine } from "../../../test/builders/jobLines";
import {
  createTestDevice,
  type TestDevice,
} from "../../../test/createTestDevice";
import { createShopServer } from "../../../test/server/createShopServer";
import type { FakeServer } from "../../../test/server/FakeServer";
import type { MutationInput } from "../../types/api";
import { listPartLines, updatePartLine } from "../partLineService";

const MAX_RETRY_DELAY_MS = 10_000;

const { job, records } = buildJobCard();
const line = buildPartLine(job, { qty: "1" });

let server: FakeServer;
let device: TestDevice;

beforeEach(async () => {
  server = createShopServer({ records: { ...records, partLines: [line] } });
  device = await createTestDevice(server);
});

async function editQuantity(qty: string): Promise<void> {
  await updatePartLine(device.services, line.id, { qty });
  await flushSync();
}

async function loadLocalLine() {
  const [localLine] = await listPartLines(device.services, job.id);
  return localLine;
}

function getServerLine() {
  return server.records.findRecord("partLines", line.id);
}

describe("push", () => {
  test("an edit reaches another device through a live update", async () => {
    const frontDesk = await createTestDevice(server, "front_desk");

    await editQuantity("2");

    expect(await listPartLines(frontDesk.services, job.id)).toMatchObject([
      { qty: "2" },
    ]);
  });

  test("an accepted edit leaves the queue", async () => {
    await editQuantity("2");

    expect(await loadLocalLine()).toMatchObject({ qty: "2", isPending: false });
  });

  test("a push and its event cause one pull on the writer", async () => {
    const getRequest = jest.spyOn(device.services.http, "get");

    await editQuantity("2");

    expect(getRequest).toHaveBeenCalledTimes(1);
  });

  test("the status counts edits made offline", async () => {
    device.network.isOffline = true;

    await editQuantity("2");

    expect(device.services.syncEngine.getStatus()).toMatchObject({
      connection: "offline",
      pendingCount: 1,
    });
  });

  test("a failed push is retried", async () => {
    device.network.isOffline = true;
    await editQuantity("2");

    device.network.isOffline = false;
    await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

    expect(getServerLine()?.qty).toBe("2");
  });

  test("more than nine queued edits keep their order across a restart", async () => {
    device.network.isOffline = true;
    for (let qty = 1; qty <= 12; qty += 1) await editQuantity(String(qty));

    device.network.isOffline = false;
    await device.restartApp();

    expect(getServerLine()?.qty).toBe("12");
  });

  test("a long queue drains although large requests time out", async () => {
    const { http, replica, syncEngine } = device.services;
    http.interceptors.request.use((request) => {
      if (request.data?.mutations?.length > 50) throw new Error("Timeout");
      return request;
    });

    await replica.enqueueMutations(
      ...Array<MutationInput>(120).fill({
        type: "partLine.update",
        recordId: line.id,
        fields: { qty: "2" },
      }),
    );
    await jest.advanceTimersByTimeAsync(2 * MAX_RETRY_DELAY_MS);

    expect(syncEngine.getStatus().pendingCount).toBe(0);
  });

  test("an edit whose response was lost is not applied twice", async () => {
    device.network.dropsResponses = true;
    await editQuantity("2");
    server.records.saveRecord("partLines", { ...line, qty: "3" });

    device.network.dropsResponses = false;
    await device.services.syncEngine.syncNow();

    expect(await loadLocalLine()).toMatchObject({ qty: "3", isPending: false });
  });

  test("an accepted edit stays queued until a pull delivers it", async () => {
    device.network.failingPath = "/sync/pull";

    await editQuantity("2");

    expect(getServerLine()?.qty).toBe("2");
    expect(await loadLocalLine()).toMatchObject({ qty: "2", isPending: true });
  });

  test("a 401 keeps the queue", async () => {
    server.userIdsBySessionToken.clear();

    await editQuantity("2");

    expect(await loadLocalLine()).toMatchObject({ qty: "2", isPending: true });
  });
});

describe("a change whose live update was lost", () => {
  beforeEach(() => {
    device.adapters.liveUpdates.dropsEvents = true;
    server.records.saveRecord("partLines", { ...line, qty: "5" });
  });

  test("is absent before the next pull", async () => {
    await flushSync();

    expect(await loadLocalLine()).toMatchObject({ qty: "1" });
  });

  test("arrives with the periodic pull", async () => {
    await jest.advanceTimersByTimeAsync(PULL_INTERVAL_MS);

    expect(await loadLocalLine()).toMatchObject({ qty: "5" });
  });

  test("arrives when the app returns to the foreground", async () => {
    device.adapters.device.foregroundEvents.emitEvent();
    await flushSync();

    expect(await loadLocalLine()).toMatchObject({ qty: "5" });
  });

  test("arrives when the broker connection drops", async () => {
    device.adapters.liveUpdates.closeConnections();
    await flushSync();

    expect(await loadLocalLine()).toMatchObject({ qty: "5" });
  });
});

test("an event during a pull schedules one more pull", async () => {
  device.network.latencyMs = 100;
  server.records.saveRecord("partLines", { ...line, qty: "2" });
  await flushSync();

  server.records.saveRecord("partLines", { ...line, qty: "3" });
  await jest.advanceTimersByTimeAsync(2 * device.network.latencyMs);

  expect(await loadLocalLine()).toMatchObject({ qty: "3" });
});

test("a change made while unsubscribed arrives on resubscribing", async () => {
  device.adapters.liveUpdates.closeConnections();
  await flushSync();

  server.records.saveRecord("partLines", { ...line, qty: "5" });
  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

  expect(await loadLocalLine()).toMatchObject({ qty: "5" });
});

test("the first sync reads every page, with a line before its job", async () => {
  server.pageSize = 1;
  server.records.saveRecord("jobs", job);

  const { services } = await createTestDevice(server);

  expect(await listPartLines(services, job.id)).toHaveLength(1);
  expect(
    await services.database.selectFrom("jobs").selectAll().execute(),
  ).toEqual([job]);
});

test("a page that fails to apply is not skipped by the prefetched page", async () => {
  const { replica, syncEngine } = device.services;
  server.pageSize = 1;
  device.network.isOffline = true;
  server.records.saveRecord("partLines", buildPartLine(job));
  server.records.saveRecord("partLines", buildPartLine(job));
  await flushSync();
  device.network.isOffline = false;
  jest
    .spyOn(replica, "applyPage")
    .mockRejectedValueOnce(new Error("I/O error"));
  await expect(syncEngine.syncNow()).rejects.toThrow("I/O error");

  await syncEngine.syncNow();

  expect(await listPartLines(device.services, job.id)).toHaveLength(3);
});

test.each(["/sync/push", "/sync/pull"])(
  "a request to %s names the member whose data the device holds",
  async (path) => {
    const { http, memberId } = device.services;
    const sentMemberIds: unknown[] = [];
    http.interceptors.request.use((request) => {
      if (request.url === path)
        sentMemberIds.push(request.headers.get("X-Member-ID"));
      return request;
    });

    await editQuantity("2");

    expect(sentMemberIds).toEqual([memberId]);
  },
);
