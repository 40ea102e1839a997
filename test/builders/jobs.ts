import type { Customer, Job, Vehicle } from "../../src/types/api";
import { getTimestamp } from "../clock";
import { buildCommonFields } from "./commonFields";
import { buildCustomer } from "./customers";
import { buildVehicle } from "./vehicles";

export function buildJob(vehicle: Vehicle, overrides: Partial<Job> = {}): Job {
  return {
    ...buildCommonFields(),
    vehicleId: vehicle.id,
    customerId: vehicle.customerId,
    assignedMemberId: null,
    description: "Front brakes squeal",
    odometer: null,
    status: "open",
    completedAt: null,
    invoiceNo: null,
    invoicedAt: null,
    lockedTotals: null,
    version: 1,
    ...overrides,
  };
}

/** The fields that invoicing sets on a job. */
export function buildInvoicedFields(): Partial<Job> {
  return {
    status: "invoiced",
    invoiceNo: "INV-1",
    invoicedAt: getTimestamp(),
    lockedTotals: {
      parts: "100.00",
      labour: "80.00",
      subtotal: "180.00",
      tax: "18.00",
      total: "198.00",
    },
  };
}

interface JobCardOverrides {
  customer?: Partial<Customer>;
  vehicle?: Partial<Vehicle>;
  job?: Partial<Job>;
}

/** Builds a job with its own customer and vehicle. `records` holds all three. */
export function buildJobCard(overrides: JobCardOverrides = {}) {
  const customer = buildCustomer(overrides.customer);
  const vehicle = buildVehicle(customer, overrides.vehicle);
  const job = buildJob(vehicle, overrides.job);
  const records = { customers: [customer], vehicles: [vehicle], jobs: [job] };
  return { customer, vehicle, job, records };
}
