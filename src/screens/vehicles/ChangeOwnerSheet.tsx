import { AppText } from "../../components/AppText";
import { CustomerSection } from "../../components/form/CustomerSection";
import {
  buildCustomerSelection,
  createCustomerSelectionSchema,
} from "../../components/form/customerSelectionForm";
import { EMPTY_CUSTOMER_VALUES } from "../../components/form/vehicleAndCustomerValues";
import { FormSheet } from "../../components/sheet/FormSheet";
import { useShop } from "../../context/ShopProvider";
import { useDraftForm } from "../../hooks/useDraftForm";
import { useVehicleActions } from "../../hooks/useVehicles";
import type { Vehicle } from "../../types/api";

export function ChangeOwnerSheet({
  vehicle,
  onClose,
}: {
  vehicle: Vehicle;
  onClose(): void;
}) {
  const { country } = useShop();
  const { changeVehicleOwner } = useVehicleActions();
  const form = useDraftForm({
    draftKey: `vehicleOwner/${vehicle.id}`,
    initialValues: EMPTY_CUSTOMER_VALUES,
    schema: createCustomerSelectionSchema(country),
    onSubmit: (output) =>
      changeVehicleOwner(vehicle, buildCustomerSelection(output)),
  });
  return (
    <FormSheet
      title="Change owner"
      form={form}
      submitLabel="Change owner"
      onClose={onClose}
    >
      <AppText variant="detail" color="muted">
        New jobs for {vehicle.registration} go to this customer. Existing jobs
        and invoices keep theirs.
      </AppText>
      <CustomerSection isInSheet />
    </FormSheet>
  );
}
