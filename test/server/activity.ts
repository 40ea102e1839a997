import { randomUUID } from "node:crypto";

import type {
  ActivityEntry,
  Mutation,
  SyncedRecord,
} from "../../src/types/api";
import { getTimestamp } from "../clock";
import type { FakeServer } from "./FakeServer";

interface JobChange {
  jobId: string;
  actorId: string;
  action: string;
  /** The job or its line, just after the change. */
  record: SyncedRecord;
}

function hasOnlyField(fields: object, fieldName: string): boolean {
  return Object.keys(fields).join() === fieldName;
}

export function getActivityAction(mutation: Mutation): string {
  const { type } = mutation;
  if (
    type === "job.update" &&
    hasOnlyField(mutation.fields, "assignedMemberId")
  )
    return "job.assign";
  if (type === "partLine.update" && hasOnlyField(mutation.fields, "unitPrice"))
    return "partLine.price";
  return type;
}

function buildDetails(record: SyncedRecord): ActivityEntry["details"] {
  if ("assignedMemberId" in record) {
    const { assignedMemberId, invoiceNo } = record;
    return { assignedMemberId, invoiceNo };
  }
  if ("qty" in record) {
    const { description, qty, unitPrice } = record;
    return { description, qty, unitPrice };
  }
  if ("minutes" in record) return { minutes: record.minutes };
  return "runNo" in record ? { runNo: record.runNo } : {};
}

export function recordActivity(
  { activityByJobId }: FakeServer,
  { jobId, actorId, action, record }: JobChange,
): void {
  const entry: ActivityEntry = {
    id: randomUUID(),
    actorId,
    action,
    changedAt: getTimestamp(),
    details: buildDetails(record),
  };
  activityByJobId.set(jobId, [entry, ...(activityByJobId.get(jobId) ?? [])]);
}
