import type { Expression, ExpressionBuilder, SqlBool } from "kysely";

import { normaliseRegistration } from "../domain/registration";
import type { MutationInput, Schemas, Vehicle } from "../types/api";
import { pickChangedFields } from "../utils/changedFields";
import { type CustomerSelection, resolveCustomer } from "./customerService";
import { matchPrefix } from "./database/expressions";
import type { DatabaseSchema } from "./database/schema";
import type { ShopServices } from "./shopServices";

export type VehicleDescription = Pick<
  Vehicle,
  "registration" | "make" | "model" | "year"
>;

export interface VehicleWithOwner extends Vehicle {
  customerName: string;
  customerPhone: string | null;
}

export const OWNER_COLUMNS = [
  "customers.name as customerName",
  "customers.phone as customerPhone",
] as const;

/**
 * Matches the most recently changed vehicle of each registration.
 * Two offline devices can create the same registration.
 */
export function matchLatestVehicle(
  builder: ExpressionBuilder<DatabaseSchema, "vehicles" | "customers">,
): Expression<SqlBool> {
  const latestVehicleId = builder
    .selectFrom("vehicles as candidates")
    .select("candidates.id")
    .whereRef("candidates.registration", "=", "vehicles.registration")
    .where("candidates.deletedAt", "is", null)
    .orderBy("candidates.updatedAt", "desc")
    .orderBy("candidates.id")
    .limit(1);
  return builder("vehicles.id", "=", latestVehicleId);
}

export function selectLatestVehicles({ database }: ShopServices) {
  return database
    .selectFrom("vehicles")
    .innerJoin("customers", "customers.id", "vehicles.customerId")
    .selectAll("vehicles")
    .select(OWNER_COLUMNS)
    .where(matchLatestVehicle);
}

/** Lists the most recently changed vehicle for each registration that starts with `text`. */
export async function searchVehiclesByRegistration(
  services: ShopServices,
  text: string,
  limit: number,
): Promise<VehicleWithOwner[]> {
  const prefix = normaliseRegistration(text);
  if (!prefix) return [];
  return selectLatestVehicles(services)
    .where(matchPrefix("vehicles.registration", prefix))
    .orderBy("vehicles.registration")
    .limit(limit)
    .execute();
}

/** Finds the most recently changed vehicle that has the registration of `vehicleId`. */
export function findLatestVehicle(
  services: ShopServices,
  vehicleId: string,
): Promise<VehicleWithOwner | undefined> {
  const registration = services.database
    .selectFrom("vehicles")
    .select("registration")
    .where("id", "=", vehicleId);
  return selectLatestVehicles(services)
    .where("vehicles.registration", "=", registration)
    .executeTakeFirst();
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

/**
 * Builds an update for each vehicle with this registration, so that a new registration
 * keeps the whole history. Duplicates also adopt the other details of `vehicle`,
 * because any of them can become the most recently changed.
 */
async function buildVehicleUpdates(
  { database }: ShopServices,
  vehicle: Vehicle,
  patch: Schemas["VehiclePatch"],
): Promise<MutationInput[]> {
  const { customerId, make, model, year, odometer } = vehicle;
  const duplicatePatch = { customerId, make, model, year, odometer, ...patch };
  const vehicles = await database
    .selectFrom("vehicles")
    .select("id")
    .where("registration", "=", vehicle.registration)
    .where("deletedAt", "is", null)
    .execute();
  return vehicles.map(({ id }) => ({
    type: "vehicle.update",
    recordId: id,
    fields: id === vehicle.id ? patch : duplicatePatch,
  }));
}

export async function updateVehicle(
  services: ShopServices,
  vehicle: Vehicle,
  patch: Schemas["VehiclePatch"],
): Promise<void> {
  const updates = await buildVehicleUpdates(services, vehicle, patch);
  await services.replica.enqueueMutations(...updates);
}

/** Creates the customer if it is new. Existing jobs keep their own customer. */
export async function changeVehicleOwner(
  services: ShopServices,
  vehicle: Vehicle,
  owner: CustomerSelection,
): Promise<void> {
  const { customerId, mutations } = resolveCustomer(services, owner);
  const updates = await buildVehicleUpdates(services, vehicle, { customerId });
  await services.replica.enqueueMutations(...mutations, ...updates);
}
