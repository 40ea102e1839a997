import type { Customer, Job, Schemas, Vehicle } from "../types/api";
import type { ShopServices } from "./shopServices";
import { buildStopMutation, findRunningTimer } from "./timerService";

export interface JobDetails {
  job: Job;
  vehicle: Vehicle;
  customer: Customer;
}

/** A job without the fields that the server updates with every change to one of its lines. */
export type UnversionedJob = Omit<Job, "version" | "updatedAt" | "updatedBy">;

export interface UnversionedJobDetails extends Omit<JobDetails, "job"> {
  job: UnversionedJob;
}

export function omitVersionFields({
  version,
  updatedAt,
  updatedBy,
  ...unversionedJob
}: Job): UnversionedJob {
  return unversionedJob;
}

/** Resolves to null for a job that is deleted or not on this device. */
export async function findJobDetails(
  { database }: ShopServices,
  jobId: string,
): Promise<JobDetails | null> {
  const job = await database
    .selectFrom("jobs")
    .selectAll()
    .where("id", "=", jobId)
    .executeTakeFirst();
  if (!job || job.deletedAt) return null;
  const vehicle = await database
    .selectFrom("vehicles")
    .selectAll()
    .where("id", "=", job.vehicleId)
    .executeTakeFirst();
  const customer = await database
    .selectFrom("customers")
    .selectAll()
    .where("id", "=", job.customerId)
    .executeTakeFirst();
  return vehicle && customer ? { job, vehicle, customer } : null;
}

export function updateJob(
  { replica }: ShopServices,
  jobId: string,
  fields: Schemas["JobPatch"],
): Promise<void> {
  return replica.enqueueMutations({
    type: "job.update",
    recordId: jobId,
    fields,
  });
}

/** Stops the member's own timer on the job at once; the server stops colleagues' timers. */
export async function completeJob(
  services: ShopServices,
  jobId: string,
): Promise<void> {
  const timer = await findRunningTimer(services);
  const stopMutations =
    timer?.jobId === jobId ? [buildStopMutation(services, timer)] : [];
  await services.replica.enqueueMutations(...stopMutations, {
    type: "job.complete",
    recordId: jobId,
  });
}

export function reopenJob(
  { replica }: ShopServices,
  jobId: string,
): Promise<void> {
  return replica.enqueueMutations({ type: "job.reopen", recordId: jobId });
}

export function deleteJob(
  { replica }: ShopServices,
  jobId: string,
): Promise<void> {
  return replica.enqueueMutations({ type: "job.delete", recordId: jobId });
}
