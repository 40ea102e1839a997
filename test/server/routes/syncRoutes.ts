import { SYNCED_TABLE_NAMES } from "../../../src/services/database/schema";
import { getJobId } from "../../../src/services/sync/rebuildRecords";
import {
  getMutationTarget,
  replayMutation,
} from "../../../src/services/sync/replay";
import type {
  ChangedRecords,
  ErrorCode,
  Member,
  Mutation,
  MutationResult,
  PullResponse,
  Schemas,
} from "../../../src/types/api";
import { getTimestamp } from "../../clock";
import { getActivityAction, recordActivity } from "../activity";
import type { FakeServer } from "../FakeServer";
import {
  ApiError,
  type FakeRequest,
  type FakeResponse,
  type Route,
} from "../http";

/** Applies `mutation` with the app's own replay functions, or returns why it cannot. */
function applyMutation(
  server: FakeServer,
  member: Member,
  mutation: Mutation,
): ErrorCode | null {
  const { records } = server;
  const target = getMutationTarget(mutation);
  const author = { shopId: member.shopId, memberId: member.id };
  const storedRecord = records.findRecord(target.tableName, target.recordId);
  const record = replayMutation(storedRecord, mutation, author);
  const jobId = getJobId(target, record);
  if (!record) return "not_found";
  if (records.findRecord("jobs", jobId)?.status === "invoiced")
    return "job_invoiced";
  if (jobId) {
    const action = getActivityAction(mutation);
    recordActivity(server, { jobId, actorId: member.id, action, record });
  }
  records.saveRecord(target.tableName, record);
  return null;
}

function createReceipt(
  server: FakeServer,
  member: Member,
  mutation: Mutation,
): MutationResult {
  const code =
    server.getRejectionCode(mutation) ??
    applyMutation(server, member, mutation);
  const receipt = {
    mutationId: mutation.id,
    syncVersion: server.records.syncVersion,
    error: code && { code, message: `mutationId=${mutation.id} is rejected` },
  };
  server.receipts.set(mutation.id, receipt);
  return receipt;
}

function getPushStatus(results: MutationResult[]): number {
  const codes = results.map(({ error }) => error?.code);
  if (codes.includes("job_invoiced")) return 409;
  return codes.includes("forbidden") ? 403 : 200;
}

function resolveCursor(server: FakeServer, request: FakeRequest) {
  const scope = `${server.records.epoch}.${server.requireMember(request).role}`;
  const since = String(request.query.since ?? `${scope}:0`);
  const [cursorScope, cursorVersion] = since.split(":");
  if (cursorScope !== scope) throw new ApiError(410, "sync_reset_required");
  return { scope, cursorVersion };
}

function pushMutations(server: FakeServer, request: FakeRequest): FakeResponse {
  const member = server.requireMember(request);
  resolveCursor(server, request);
  const { mutations } = request.body as Schemas["PushRequest"];
  const results = mutations.map(
    (mutation) =>
      server.receipts.get(mutation.id) ??
      createReceipt(server, member, mutation),
  );
  return { status: getPushStatus(results), body: { results } };
}

function pullChanges(server: FakeServer, request: FakeRequest): FakeResponse {
  const { records, pageSize } = server;
  const { scope, cursorVersion } = resolveCursor(server, request);
  const member = server.requireMember(request);
  server.lastSyncedAtByMemberId.set(member.id, getTimestamp());

  const unreadChanges = records.listChangesAfter(Number(cursorVersion));
  const page = unreadChanges.slice(0, Number(request.query.limit ?? pageSize));
  const tables = SYNCED_TABLE_NAMES.map((name) => [
    name,
    page
      .filter(({ tableName }) => tableName === name)
      .map(({ record }) => record),
  ]);
  const body: PullResponse = {
    changes: Object.fromEntries(tables) as ChangedRecords,
    cursor: `${scope}:${page.at(-1)?.syncVersion ?? cursorVersion}`,
    remainingCount: unreadChanges.length - page.length,
    syncVersion: records.syncVersion,
    serverTime: getTimestamp(),
  };
  return { status: 200, body };
}

export const syncRoutes: Route[] = [
  { method: "POST", path: "/sync/push", handleRequest: pushMutations },
  { method: "GET", path: "/sync/pull", handleRequest: pullChanges },
];
