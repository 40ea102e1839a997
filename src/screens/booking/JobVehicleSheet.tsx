import dayjs from "dayjs";

import { CustomerSection } from "../../components/form/CustomerSection";
import { buildCustomerSelection } from "../../components/form/customerSelectionForm";
import { OwnerChangeNotice } from "../../components/form/OwnerChangeNotice";
import { VehicleSection } from "../../components/form/VehicleSection";
import { FormSheet } from "../../components/sheet/FormSheet";
import { useShop } from "../../context/ShopProvider";
import { getOccurrenceKey } from "../../domain/occurrences";
import { useBookingActions } from "../../hooks/useBookings";
import { useDraftForm } from "../../hooks/useDraftForm";
import type { BookingDetails } from "../../services/bookings/bookingDetailsService";
import {
  buildVehicleAndCustomerValues,
  createVehicleAndCustomerSchema,
} from "../bookingEditor/vehicleAndCustomerForm";

interface Props {
  details: BookingDetails;
  onCreated(jobId: string): void;
  onClose(): void;
}

/** Asks for the vehicle that a job needs and its booking lacks. */
export function JobVehicleSheet({ details, onCreated, onClose }: Props) {
  const { occurrence, job } = details;
  const { country } = useShop();
  const { convertToJobWithVehicle } = useBookingActions();
  const form = useDraftForm({
    draftKey: `booking/job/${getOccurrenceKey(occurrence)}`,
    initialValues: buildVehicleAndCustomerValues(details),
    schema: createVehicleAndCustomerSchema(country, dayjs().year()),
    async onSubmit({ registration, make, model, year, ...customerOutput }) {
      // A colleague can convert the booking while this sheet is open.
      const jobId =
        job?.id ??
        (await convertToJobWithVehicle(occurrence, {
          vehicle: { registration, make, model, year },
          customer: buildCustomerSelection(customerOutput),
        }));
      onCreated(jobId);
    },
  });
  return (
    <FormSheet
      title="Which vehicle?"
      form={form}
      submitLabel="Create job"
      onClose={onClose}
    >
      <VehicleSection isInSheet />
      <CustomerSection isInSheet />
      <OwnerChangeNotice />
    </FormSheet>
  );
}
