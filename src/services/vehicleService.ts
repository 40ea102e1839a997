import { normaliseRegistration } from "../domain/registration";
import type { MutationInput, Vehicle } from "../types/api";
import { pickChangedFields } from "../utils/changedFields";
import { matchPrefix } from "./database/expressions";
import type { ShopServices } from "./shopServices";

export type VehicleDescription = Pick<
  Vehicle,
  "registration" | "make" | "model" | "year"
>;

export interface VehicleWithOwner extends Vehicle {
  customerName: string;
  customerPhone: string | null;
}

/** Lists the most recently changed vehicle for each registration that starts with `text`. */
export async function searchVehiclesByRegistration(
  { database }: ShopServices,
  text: string,
  limit: number,
): Promise<VehicleWithOwner[]> {
  const prefix = normaliseRegistration(text);
  if (!prefix) return [];
  return (
    database
      .selectFrom("vehicles")
      .innerJoin("customers", "customers.id", "vehicles.customerId")
      .selectAll("vehicles")
      .select([
        "customers.name as customerName",
        "customers.phone as customerPhone",
      ])
      // With max(), SQLite takes a group's other columns from the row that has the maximum.
      .select(({ fn }) => fn.max("vehicles.updatedAt").as("updatedAt"))
      .where(matchPrefix("registration", prefix))
      .where("vehicles.deletedAt", "is", null)
      .groupBy("registration")
      .orderBy("registration")
      .limit(limit)
      .execute()
  );
}

/**
 * Returns the id of the vehicle with this registration, and the mutation that creates it
 * or records its new details and owner. A blank detail keeps its stored value.
 */
export async function resolveVehicle(
  services: ShopServices,
  description: VehicleDescription,
  customerId: string,
): Promise<{ vehicleId: string; mutations: MutationInput[] }> {
  const [vehicle] = await searchVehiclesByRegistration(
    services,
    description.registration,
    1,
  );
  if (vehicle?.registration !== description.registration) {
    const vehicleId = services.adapters.device.generateUuid();
    const fields = { ...description, customerId, odometer: null };
    return {
      vehicleId,
      mutations: [{ type: "vehicle.create", recordId: vehicleId, fields }],
    };
  }
  const fields = pickChangedFields(vehicle, {
    customerId,
    make: description.make ?? vehicle.make,
    model: description.model ?? vehicle.model,
    year: description.year ?? vehicle.year,
  });
  return {
    vehicleId: vehicle.id,
    mutations: fields
      ? [{ type: "vehicle.update", recordId: vehicle.id, fields }]
      : [],
  };
}
