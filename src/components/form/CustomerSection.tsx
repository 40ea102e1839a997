import { useFormikContext } from "formik";

import { useShop } from "../../context/ShopProvider";
import { formatPhoneNumber } from "../../domain/phoneNumber";
import { useCustomerSuggestions } from "../../hooks/useCustomers";
import type { Customer } from "../../types/api";
import { joinDetails } from "../../utils/formatText";
import { IconTile } from "../IconTile";
import { ListRow } from "../ListRow";
import { SectionCard, SectionContent } from "../SectionCard";
import { TextButton } from "../TextButton";
import { EmailField } from "./EmailField";
import { SuggestionList } from "./SuggestionList";
import { TextField } from "./TextField";
import {
  type CustomerValues,
  EMPTY_CUSTOMER_VALUES,
} from "./vehicleAndCustomerValues";

export function CustomerSection({ isInSheet }: { isInSheet?: boolean }) {
  const { country } = useShop();
  const { values, setValues } = useFormikContext<CustomerValues>();
  const suggestions = useCustomerSuggestions(values.customerName);

  function selectCustomer({ id, name, phone }: Customer): void {
    void setValues({
      ...values,
      customerId: id,
      customerName: name,
      phone: phone ?? "",
      email: "",
    });
  }

  function clearCustomer(): void {
    void setValues({ ...values, ...EMPTY_CUSTOMER_VALUES });
  }

  return (
    <SectionCard icon="person" title="Customer" isInSheet={isInSheet}>
      {values.customerId ? (
        <ListRow
          title={values.customerName}
          subtitle={formatPhoneNumber(values.phone, country)}
          control={
            <TextButton
              label="Change"
              accessibilityLabel="Change customer"
              onPress={clearCustomer}
            />
          }
        />
      ) : (
        <SectionContent>
          <TextField
            name="customerName"
            label="Customer name"
            autoCapitalize="words"
            autoCorrect={false}
          />
          <SuggestionList title="Your customers">
            {suggestions.map((customer) => (
              <ListRow
                key={customer.id}
                leading={<IconTile icon="person" />}
                title={customer.name}
                subtitle={joinDetails(
                  customer.phone && formatPhoneNumber(customer.phone, country),
                  customer.email,
                )}
                onPress={() => selectCustomer(customer)}
              />
            ))}
          </SuggestionList>
          <TextField
            name="phone"
            label="Phone"
            placeholder="Optional"
            inputMode="tel"
          />
          <EmailField name="email" label="E-mail" placeholder="Optional" />
        </SectionContent>
      )}
    </SectionCard>
  );
}
