import { useFormikContext } from "formik";

import { normaliseRegistration } from "../../domain/registration";
import { useVehicleSuggestions } from "../../hooks/useVehicles";
import { Banner } from "../Banner";
import type { CustomerValues, VehicleValues } from "./vehicleAndCustomerValues";

/** Warns that saving a known vehicle with another customer changes its owner. */
export function OwnerChangeNotice() {
  const { values } = useFormikContext<VehicleValues & CustomerValues>();
  const registration = normaliseRegistration(values.registration);
  const vehicle = useVehicleSuggestions(values.registration).find(
    (suggestion) => suggestion.registration === registration,
  );
  const customerName = values.customerName.trim();
  if (!vehicle || !customerName || vehicle.customerId === values.customerId)
    return null;
  return (
    <Banner
      tone="warning"
      icon="swap-horizontal"
      title={`This changes the owner of ${registration}`}
      message={`It moves from ${vehicle.customerName} to ${customerName}. Existing jobs and invoices keep their customer.`}
    />
  );
}
