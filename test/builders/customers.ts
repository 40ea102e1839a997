import type { Customer } from "../../src/types/api";
import { buildCommonFields } from "./commonFields";

export function buildCustomer(overrides: Partial<Customer> = {}): Customer {
  return {
    ...buildCommonFields(),
    name: "Priya Shah",
    phone: null,
    email: null,
    address: null,
    ...overrides,
  };
}
