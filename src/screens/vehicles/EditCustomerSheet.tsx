import { object } from "yup";

import { EmailField } from "../../components/form/EmailField";
import { TextField } from "../../components/form/TextField";
import { FormSheet } from "../../components/sheet/FormSheet";
import { useShop } from "../../context/ShopProvider";
import {
  createPhoneSchema,
  emailSchema,
  longTextSchema,
  shortTextSchema,
} from "../../domain/fieldSchemas";
import { formatPhoneNumber } from "../../domain/phoneNumber";
import { useCustomerActions } from "../../hooks/useCustomers";
import { useDraftForm } from "../../hooks/useDraftForm";
import type { Customer } from "../../types/api";

function createCustomerSchema(country: string) {
  return object({
    name: shortTextSchema.required("Enter the customer’s name."),
    phone: createPhoneSchema(country),
    email: emailSchema,
    address: longTextSchema,
  });
}

export function EditCustomerSheet({
  customer,
  onClose,
}: {
  customer: Customer;
  onClose(): void;
}) {
  const { country } = useShop();
  const { updateCustomer } = useCustomerActions();
  const form = useDraftForm({
    draftKey: `customer/${customer.id}`,
    initialValues: {
      name: customer.name,
      phone: formatPhoneNumber(customer.phone ?? "", country),
      email: customer.email ?? "",
      address: customer.address ?? "",
    },
    schema: createCustomerSchema(country),
    async onSubmit(_, changes) {
      if (changes) await updateCustomer(customer.id, changes);
    },
  });
  return (
    <FormSheet
      title="Edit customer"
      form={form}
      submitLabel="Save"
      onClose={onClose}
    >
      <TextField
        name="name"
        label="Customer name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField name="phone" label="Phone" inputMode="tel" />
      <EmailField name="email" label="E-mail" />
      <TextField
        name="address"
        label="Address"
        hint="Printed on this customer’s next invoices."
        autoCapitalize="words"
        multiline
      />
    </FormSheet>
  );
}
