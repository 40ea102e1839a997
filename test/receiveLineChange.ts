import type { Job, PartLine } from "../src/types/api";
import { MEMBERS } from "./builders/members";
import { getTimestamp } from "./clock";
import type { FakeServer } from "./server/FakeServer";
import { flushUpdates } from "./userActions";

export function buildAdminEdit(): Pick<PartLine, "updatedAt" | "updatedBy"> {
  return { updatedAt: getTimestamp(), updatedBy: MEMBERS.admin.id };
}

/** Saves `line` as the admin, and increments the version of `job` as the server does. */
export async function receiveLineChange(
  server: FakeServer,
  job: Job,
  line: PartLine,
): Promise<void> {
  const editFields = buildAdminEdit();
  server.records.saveRecords({
    partLines: [{ ...line, ...editFields }],
    jobs: [{ ...job, ...editFields, version: job.version + 1 }],
  });
  await flushUpdates();
}
