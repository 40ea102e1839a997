/** The form values that `VehicleSection` and `CustomerSection` edit. */
import type { VehicleWithOwner } from "../../services/vehicleService";

export interface VehicleValues {
  /** True once the user has picked a suggested vehicle. */
  isVehicleSelected: boolean;
  registration: string;
  make: string;
  model: string;
  year: string;
}

export interface CustomerValues {
  /** Null until the user picks a suggested customer. */
  customerId: string | null;
  customerName: string;
  phone: string;
  email: string;
}

export const EMPTY_VEHICLE_VALUES: VehicleValues = {
  isVehicleSelected: false,
  registration: "",
  make: "",
  model: "",
  year: "",
};

export const EMPTY_CUSTOMER_VALUES: CustomerValues = {
  customerId: null,
  customerName: "",
  phone: "",
  email: "",
};

export function getSelectedVehicleValues(
  vehicle: VehicleWithOwner,
): VehicleValues & CustomerValues {
  return {
    isVehicleSelected: true,
    registration: vehicle.registration,
    make: vehicle.make ?? "",
    model: vehicle.model ?? "",
    year: String(vehicle.year ?? ""),
    customerId: vehicle.customerId,
    customerName: vehicle.customerName,
    phone: vehicle.customerPhone ?? "",
    email: "",
  };
}
