import type {
  CustomerValues,
  VehicleValues,
} from "../../components/form/vehicleAndCustomerValues";
import type { BookingDetails } from "../../services/bookings/bookingDetailsService";
import { createNewJobSchema } from "../newJob/newJobForm";

/** The rules that a new job has for its vehicle and customer. */
export function createVehicleAndCustomerSchema(
  country: string,
  currentYear: number,
) {
  return createNewJobSchema(country, currentYear).omit([
    "description",
    "odometer",
    "assignedMemberId",
  ]);
}

export function buildVehicleAndCustomerValues({
  vehicle,
  customer,
}: Pick<BookingDetails, "vehicle" | "customer">): VehicleValues &
  CustomerValues {
  return {
    isVehicleSelected: vehicle !== null,
    registration: vehicle?.registration ?? "",
    make: vehicle?.make ?? "",
    model: vehicle?.model ?? "",
    year: String(vehicle?.year ?? ""),
    customerId: customer?.id ?? null,
    customerName: customer?.name ?? "",
    phone: customer?.phone ?? "",
    email: "",
  };
}
