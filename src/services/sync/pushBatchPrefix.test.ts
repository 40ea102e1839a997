import { type AxiosAdapter, AxiosError } from "axios";

import type { Mutation } from "../../types/api";
import { createHttpClient, type HttpClient } from "../api/httpClient";
import { pushBatchPrefix } from "./pushBatchPrefix";

const MEBIBYTE = 1024 * 1024;

let requestByteCounts: number[];

beforeEach(() => {
  requestByteCounts = [];
});

function buildNoteUpdates(count: number, body: string): Mutation[] {
  return Array.from({ length: count }, (_, index) => ({
    id: `mutation-${index}`,
    type: "note.update",
    recordId: "note",
    updatedAt: "2027-01-12T12:00:00.000Z",
    fields: { body },
  }));
}

function createLimitedClient(maxByteCount: number): HttpClient {
  const transport: AxiosAdapter = async (config) => {
    const response = { config, headers: {}, statusText: "" };
    const byteCount = new TextEncoder().encode(config.data).length;
    requestByteCounts.push(byteCount);
    if (byteCount > maxByteCount) {
      throw new AxiosError("Too large", undefined, config, null, {
        ...response,
        status: 413,
        data: { code: "payload_too_large" },
      });
    }
    const mutations: Mutation[] = JSON.parse(config.data).mutations;
    const results = mutations.map(({ id }) => ({ mutationId: id }));
    return { ...response, status: 200, data: { results } };
  };
  return createHttpClient({ baseUrl: "", transport, pullIntervalMs: null });
}

test("a batch of short mutations is pushed whole", async () => {
  const batch = buildNoteUpdates(250, "Rear tyres are worn");

  const results = await pushBatchPrefix(createLimitedClient(Infinity), batch);

  expect(results).toHaveLength(250);
});

test("a batch of maximum-length notes is cut to under 1 MiB", async () => {
  const batch = buildNoteUpdates(250, "車".repeat(5000));

  await pushBatchPrefix(createLimitedClient(Infinity), batch);

  expect(requestByteCounts[0]).toBeLessThan(MEBIBYTE);
});

test("a batch that the server finds too large is halved until it fits", async () => {
  const batch = buildNoteUpdates(8, "a".repeat(1000));

  const results = await pushBatchPrefix(createLimitedClient(3000), batch);

  expect(results).toEqual([
    { mutationId: "mutation-0" },
    { mutationId: "mutation-1" },
  ]);
});

test("a mutation that is too large by itself is rejected", async () => {
  const batch = buildNoteUpdates(2, "a".repeat(1000));

  const results = await pushBatchPrefix(createLimitedClient(500), batch);

  expect(results).toMatchObject([
    { mutationId: "mutation-0", error: { code: "payload_too_large" } },
  ]);
});
