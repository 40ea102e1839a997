/** Validates and reads the values that `CustomerSection` edits. */
import { type InferType, object, string } from "yup";

import {
  createPhoneSchema,
  emailSchema,
  shortTextSchema,
} from "../../domain/fieldSchemas";
import type { CustomerSelection } from "../../services/customerService";

export function createCustomerSelectionSchema(country: string) {
  return object({
    customerId: string().nullable().defined(),
    customerName: shortTextSchema.required("Enter the customer’s name."),
    phone: createPhoneSchema(country),
    email: emailSchema,
  });
}

export function buildCustomerSelection({
  customerId,
  customerName,
  phone,
  email,
}: InferType<
  ReturnType<typeof createCustomerSelectionSchema>
>): CustomerSelection {
  return customerId
    ? { id: customerId }
    : { name: customerName, phone, email, address: null };
}
