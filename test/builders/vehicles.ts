import type { Customer, Vehicle } from "../../src/types/api";
import { buildCommonFields } from "./commonFields";

export function buildVehicle(
  customer: Customer,
  overrides: Partial<Vehicle> = {},
): Vehicle {
  return {
    ...buildCommonFields(),
    customerId: customer.id,
    registration: "AB12CD",
    make: "Toyota",
    model: "Hilux",
    year: 2019,
    odometer: null,
    ...overrides,
  };
}
