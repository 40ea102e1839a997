import type { Schemas } from "../types/api";
import { type CustomerSelection, resolveCustomer } from "./customerService";
import type { ShopServices } from "./shopServices";
import { resolveVehicle, type VehicleDescription } from "./vehicleService";

export interface NewJob extends Omit<
  Schemas["JobFields"],
  "customerId" | "vehicleId"
> {
  customer: CustomerSelection;
  vehicle: VehicleDescription;
}

/** Creates the job, with its customer and vehicle if they are new. Resolves to its id. */
export async function createJob(
  services: ShopServices,
  { customer, vehicle, ...jobFields }: NewJob,
): Promise<string> {
  const jobId = services.adapters.device.generateUuid();
  const { customerId, mutations: customerMutations } = resolveCustomer(
    services,
    customer,
  );
  const { vehicleId, mutations: vehicleMutations } = await resolveVehicle(
    services,
    vehicle,
    customerId,
  );
  await services.replica.enqueueMutations(
    ...customerMutations,
    ...vehicleMutations,
    {
      type: "job.create",
      recordId: jobId,
      fields: { ...jobFields, customerId, vehicleId },
    },
  );
  return jobId;
}
