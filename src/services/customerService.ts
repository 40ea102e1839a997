import { normaliseSearchText } from "../domain/searchText";
import type { Customer, MutationInput, Schemas } from "../types/api";
import { matchSubstring } from "./database/expressions";
import type { ShopServices } from "./shopServices";

/** An existing customer's id, or a new customer's fields. */
export type CustomerSelection = { id: string } | Schemas["CustomerFields"];

export async function searchCustomersByName(
  { database }: ShopServices,
  text: string,
  limit: number,
): Promise<Customer[]> {
  const searchText = normaliseSearchText(text);
  if (!searchText) return [];
  return database
    .selectFrom("customers")
    .selectAll()
    .where(matchSubstring("searchText", searchText))
    .where("deletedAt", "is", null)
    .orderBy(({ fn, val }) => fn("instr", ["searchText", val(searchText)]))
    .orderBy("searchText")
    .limit(limit)
    .execute();
}

/** Returns the customer's id, and the mutation that creates the customer if it is new. */
export function resolveCustomer(
  { adapters }: ShopServices,
  selection: CustomerSelection,
): { customerId: string; mutations: MutationInput[] } {
  if ("id" in selection) return { customerId: selection.id, mutations: [] };
  const customerId = adapters.device.generateUuid();
  return {
    customerId,
    mutations: [
      { type: "customer.create", recordId: customerId, fields: selection },
    ],
  };
}

export function updateCustomer(
  { replica }: ShopServices,
  recordId: string,
  fields: Schemas["CustomerPatch"],
): Promise<void> {
  return replica.enqueueMutations({
    type: "customer.update",
    recordId,
    fields,
  });
}
