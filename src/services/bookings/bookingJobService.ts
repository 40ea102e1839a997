import { deriveJobId } from "../../domain/bookingIds";
import { getOccurrenceId, type Occurrence } from "../../domain/occurrences";
import type { Job } from "../../types/api";
import { resolveCustomer } from "../customerService";
import type { NewJob } from "../newJobService";
import type { ShopServices } from "../shopServices";
import { resolveVehicle } from "../vehicleService";
import { buildDetachMutations, buildUpdateMutations } from "./bookingMutations";

const DEFAULT_JOB_DESCRIPTION = "Booked in";

/** Creates the occurrence's job and links the two. Resolves to the job's id. */
export async function convertToJob(
  { replica }: ShopServices,
  occurrence: Occurrence,
  { vehicleId, customerId }: Pick<Job, "vehicleId" | "customerId">,
): Promise<string> {
  const bookingId = getOccurrenceId(occurrence);
  const jobId = deriveJobId(bookingId, occurrence.jobId);
  await replica.enqueueMutations(
    ...buildDetachMutations(occurrence),
    {
      type: "bookingJob.create",
      recordId: jobId,
      fields: {
        vehicleId,
        customerId,
        assignedMemberId: occurrence.memberId,
        description: occurrence.notes ?? DEFAULT_JOB_DESCRIPTION,
        odometer: null,
      },
    },
    { type: "booking.linkJob", recordId: bookingId, fields: { jobId } },
  );
  return jobId;
}

/** Converts an occurrence that has no vehicle yet. Resolves to the job's id. */
export async function convertToJobWithVehicle(
  services: ShopServices,
  occurrence: Occurrence,
  selection: Pick<NewJob, "customer" | "vehicle">,
): Promise<string> {
  const customer = resolveCustomer(services, selection.customer);
  const vehicle = await resolveVehicle(
    services,
    selection.vehicle,
    customer.customerId,
  );
  const ids = { customerId: customer.customerId, vehicleId: vehicle.vehicleId };
  await services.replica.enqueueMutations(
    ...customer.mutations,
    ...vehicle.mutations,
    ...buildUpdateMutations(occurrence, ids),
  );
  return convertToJob(services, occurrence, ids);
}
