import type { Mutation } from "../../types/api";
import { HttpRequestError } from "../../types/HttpRequestError";
import { pushBatchPrefix } from "./pushBatchPrefix";

const MEBIBYTE = 1024 * 1024;

function buildNoteUpdates(count: number, body: string): Mutation[] {
  return Array.from({ length: count }, (_, index) => ({
    id: `mutation-${index}`,
    type: "note.update",
    recordId: "note",
    updatedAt: "2027-01-12T12:00:00.000Z",
    fields: { body },
  }));
}

function countBytes(mutations: Mutation[]): number {
  return new TextEncoder().encode(JSON.stringify({ mutations })).length;
}

function createLimitedPush(maxByteCount: number) {
  return jest.fn(async (mutations: Mutation[]) => {
    if (countBytes(mutations) > maxByteCount) {
      throw new HttpRequestError("payload_too_large", "Too large", undefined);
    }
    return mutations.map(({ id }) => ({
      mutationId: id,
      syncVersion: 1,
      error: null,
    }));
  });
}

test("a batch of short mutations is pushed whole", async () => {
  const batch = buildNoteUpdates(250, "Rear tyres are worn");

  const results = await pushBatchPrefix(batch, createLimitedPush(Infinity));

  expect(results).toHaveLength(250);
});

test("a batch of maximum-length notes is cut to 1 MiB before it is sent", async () => {
  const batch = buildNoteUpdates(250, "車".repeat(5000));
  const pushMutations = createLimitedPush(MEBIBYTE);

  await pushBatchPrefix(batch, pushMutations);

  expect(pushMutations).toHaveBeenCalledTimes(1);
});

test("a batch that the server finds too large is halved until it fits", async () => {
  const batch = buildNoteUpdates(8, "a".repeat(1000));

  const results = await pushBatchPrefix(batch, createLimitedPush(3000));

  expect(results).toMatchObject([
    { mutationId: "mutation-0" },
    { mutationId: "mutation-1" },
  ]);
});

test("a mutation that is too large by itself is rejected", async () => {
  const batch = buildNoteUpdates(2, "a".repeat(1000));

  const results = await pushBatchPrefix(batch, createLimitedPush(500));

  expect(results).toMatchObject([
    { mutationId: "mutation-0", error: { code: "payload_too_large" } },
  ]);
});
