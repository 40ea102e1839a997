import type { ErrorCode, Mutation } from "../../../src/types/api";
import {
  getFields,
  isInsertion,
  isJobInsertion,
  type ShopModel,
} from "./ShopModel";

const FREE_JOB_LIMIT = 5;
const PRO_MUTATION_PATTERN =
  /^(booking|photo\.create|smsMessage\.(create|retry))/;

function countActiveJobs({ records }: ShopModel): number {
  return [...records.values()].filter(
    ({ fields, isDeleted }) =>
      !isDeleted && (fields.status === "open" || fields.status === "complete"),
  ).length;
}

/** The job that `mutation` needs, if any. */
function findJobId({ records }: ShopModel, mutation: Mutation): unknown {
  const { type, recordId } = mutation;
  if (isJobInsertion(mutation)) return undefined;
  if (type.startsWith("job.")) return recordId;
  if (type.startsWith("booking.")) return getFields(mutation).jobId;
  return getFields(mutation).jobId ?? records.get(recordId)?.fields.jobId;
}

/**
 * Lists every reason for which the server must reject `mutation` now. Actions send
 * only valid input that their role permits, so no other error code is ever correct.
 */
export function listRejectionCauses(
  model: ShopModel,
  mutation: Mutation,
): ErrorCode[] {
  const { records, plan } = model;
  const { type, recordId } = mutation;
  const { customerId, seriesId, vehicleId } = getFields(mutation);
  const jobId = findJobId(model, mutation);
  const job = records.get(jobId);
  const record = records.get(recordId);
  const requiredIds = [
    customerId,
    jobId,
    seriesId,
    vehicleId,
    isInsertion(mutation) ? null : recordId,
  ];

  const causes: ErrorCode[] = [];
  if (requiredIds.some((id) => id && !records.has(id)))
    causes.push("not_found");
  if (job?.isDeleted || (record?.isDeleted && type.endsWith(".update")))
    causes.push("record_deleted");
  if (job?.fields.status === "invoiced" && type !== "booking.linkJob")
    causes.push("job_invoiced");
  if (plan === "free" && PRO_MUTATION_PATTERN.test(type))
    causes.push("pro_plan_required");
  if (
    plan === "free" &&
    isJobInsertion(mutation) &&
    countActiveJobs(model) >= FREE_JOB_LIMIT
  )
    causes.push("job_limit_reached");
  return causes;
}
