import type { Customer, MutationOf } from "../../../types/api";
import { type Author, createCommonFields } from "./recordFields";

export function replayCustomer(
  customer: Customer | null,
  mutation: MutationOf<"customer">,
  author: Author,
): Customer | null {
  switch (mutation.type) {
    case "customer.create":
      return (
        customer ?? {
          ...createCommonFields(mutation, author),
          ...mutation.fields,
        }
      );
    case "customer.update":
      return customer && { ...customer, ...mutation.fields };
  }
}
